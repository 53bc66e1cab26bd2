import { screen } from '@testing-library/react-native';

import { REPLY_ACTION } from '../dev/builders';
import {
  expandPill,
  getCallArguments,
  pressButton,
  typeReply,
} from '../dev/testing';
import { getPillLabel, queryButton, renderPill } from './support/renderPill';

const EXACT_TEXT = { normalizer: (text: string) => text };

describe.each([
  ['Arabic', 'مرحبا بالعالم'],
  ['Hebrew with Latin', 'שלום John 42'],
  ['Persian with a non-joiner', 'می\u200Cخواهم'],
  ['emoji sequences', '👨‍👩‍👧‍👦 👍🏽 🇳🇱 1️⃣ 🏴󠁧󠁢󠁳󠁣󠁴󠁿'],
  ['combining marks', 'Zoe\u0308 नमस्ते'],
  ['markup', '<b>bold</b> &amp; **stars**'],
  ['placeholders', '{{count}} $t(collapse) %s $&'],
])('%s', (_name, text) => {
  test('is unchanged in the pill, card and hub of a message', async () => {
    const pill = await renderPill();
    await pill.postNotification({ title: text, text });
    expect(screen.getAllByText(text, EXACT_TEXT)).toHaveLength(2);

    await expandPill();
    expect(screen.getAllByText(text, EXACT_TEXT)).toHaveLength(2);
    expect(await pill.readHubLabels()).toEqual([`${text}, ${text}, 1 unread`]);
  });

  test("is unchanged in a track's title and artist", async () => {
    const pill = await renderPill();
    await pill.setSessions({ metadata: { title: text, artist: text } });

    expect(getPillLabel()).toBe(`${text}, ${text}`);
  });

  test("is unchanged in a caller's name", async () => {
    const pill = await renderPill();
    await pill.emitEvent({ event: 'call', state: 'ringing', name: text });

    expect(screen.getByText(text, EXACT_TEXT)).toBeOnTheScreen();
  });
});

test.each([
  ['LF', '\n'],
  ['CRLF', '\r\n'],
  ['CR', '\r'],
  ['NEL', '\u0085'],
  ['U+2028', '\u2028'],
])(
  '%s is a space in the pill and a line break in the card',
  async (_name, lineBreak) => {
    const pill = await renderPill();
    await pill.postNotification({ title: 'Ada', text: `one${lineBreak}two` });
    expect(getPillLabel()).toBe('Ada, one two, 1 unread');

    await expandPill();
    expect(screen.getByText('one\ntwo', EXACT_TEXT)).toBeOnTheScreen();
  },
);

test('control characters and direction overrides are removed', async () => {
  const pill = await renderPill();
  await pill.postNotification({ title: '\u202EAda\u0000', text: 'Hi\u0007' });

  expect(getPillLabel()).toBe('Ada, Hi, 1 unread');
});

test.each([
  ['e\u0301mile', 'E\u0301'],
  ['🎉 party', 'P'],
  ['𠮷田', '𠮷'],
  ['مريم', 'م'],
])(
  'the initial of "%s" is the whole character "%s"',
  async (title, expectedInitial) => {
    const pill = await renderPill();
    await pill.postNotification({ title, text: 'Hi' });

    expect(
      screen.getByText(expectedInitial, { includeHiddenElements: true }),
    ).toBeOnTheScreen();
  },
);

test('long text is left whole, for the platform to truncate between characters', async () => {
  const pill = await renderPill();
  const text = '👨‍👩‍👧‍👦'.repeat(400);
  await pill.postNotification({ title: 'Ada', text });

  expect(screen.getByText(text, EXACT_TEXT)).toHaveProp('numberOfLines', 1);
});

test.each(['', '…'])(
  'half an emoji that the posting app cut before "%s" is removed',
  async ellipsis => {
    const pill = await renderPill();
    await pill.postNotification({
      title: 'Ada',
      text: `Hi🎉\uD83C${ellipsis}`,
    });

    expect(getPillLabel()).toBe(`Ada, Hi🎉${ellipsis}, 1 unread`);
  },
);

test('the reply limit counts an emoji as one character', async () => {
  const pill = await renderPill();
  await pill.postNotification({
    key: 'chat',
    title: 'Ada',
    actions: [REPLY_ACTION],
  });
  await expandPill();
  await typeReply('🎉'.repeat(1001));
  expect(queryButton('Send')).toBeDisabled();

  await typeReply('🎉'.repeat(1000));
  await pressButton('Send');
  expect(getCallArguments(pill.device, 'sendReply')).toEqual([
    ['chat', 0, '🎉'.repeat(1000)],
  ]);
});
