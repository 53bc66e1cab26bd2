import { renderWithCounters } from '../benchmarks/counts/renderWithCounters';
import {
  countWorkPerMinute,
  STEADY_STATES,
} from '../benchmarks/counts/steadyStates';
import {
  MEDIA_EVENT,
  MESSAGE_EVENT,
} from '../dev/builders/specificationEvents';
import {
  advanceTime,
  expandPill,
  getCallArguments,
  openHub,
  renderOverlay,
  startApp,
} from '../dev/testing';
import { VISUALIZER_FRAME_INTERVAL_MS } from '../src/features/media/visualizerKeyframes';

test.each(STEADY_STATES)(
  '$name stays within its budget for a minute',
  async state => {
    const { maxTickCount = 0 } = state;

    expect(await countWorkPerMinute(state)).toEqual({
      wakeUpCount: maxTickCount,
      commitCount: maxTickCount,
      frameRequestCount: 0,
    });
  },
);

test.each(STEADY_STATES.filter(state => !state.action))(
  '$name leaves no timer or animation frame pending',
  async state => {
    await countWorkPerMinute(state);

    expect(jest.getTimerCount()).toBe(0);
  },
);

test('the visualizer draws at most 1,800 frames a minute', () => {
  expect(60_000 / VISUALIZER_FRAME_INTERVAL_MS).toBeLessThanOrEqual(1800);
});

test.each([
  ['an unchanged repost', MESSAGE_EVENT, MESSAGE_EVENT],
  [
    'a position-only media update',
    MEDIA_EVENT,
    { ...MEDIA_EVENT, positionMs: 90_000 },
  ],
])('%s causes no commit', async (_name, firstEvent, secondEvent) => {
  const { emitEvent, countWork } = await renderWithCounters();
  await emitEvent(firstEvent);

  const { commitCount } = await countWork(() => emitEvent(secondEvent));

  expect(commitCount).toBe(0);
});

describe('expanding', () => {
  const expandMessage = async () => {
    const { device, emitEvent, countWork } = await renderWithCounters();
    await emitEvent(MESSAGE_EVENT);
    const counts = await countWork(async () => {
      await expandPill();
      await advanceTime(2000);
    });
    return { device, ...counts };
  };

  test('takes one window update', async () => {
    const { device } = await expandMessage();

    expect(getCallArguments(device, 'setWindowLayout')).toHaveLength(1);
  });

  test('takes three commits: mount, measurement and the end of the cross-fade', async () => {
    const { commitCount } = await expandMessage();

    expect(commitCount).toBe(3);
  });
});

test('an image crosses the bridge once for the pill, the card and the hub', async () => {
  const { device, emitEvent } = await renderOverlay();
  await emitEvent(MEDIA_EVENT);

  await expandPill();
  await openHub();

  expect(getCallArguments(device, 'loadImage')).toHaveLength(1);
});

test('200 messages in two seconds alert twice', async () => {
  const { store, emitEvent } = await startApp();
  const glows = new Set();

  for (let index = 0; index < 200; index++) {
    await emitEvent({ ...MESSAGE_EVENT, text: `Message ${index}` });
    glows.add(store.getState().pill.glow);
    await advanceTime(10);
  }

  expect(glows.size).toBe(2);
});
