import { screen } from '@testing-library/react-native';

import {
  NotificationTemplate,
  PlaybackAction,
  PlaybackStateCode,
  PLAYER_PACKAGE,
} from '../../dev/builders';
import { drawArtwork } from '../../dev/fakes/svgImages';
import {
  advanceTime,
  dragSlider,
  expandPill,
  getCallArguments,
  pressButton,
} from '../../dev/testing';
import {
  getImageUris,
  getPillLabel,
  queryButton,
  renderPill,
} from '../support/renderPill';

const { BUFFERING, PAUSED, STOPPED } = PlaybackStateCode;
const TRACK = { title: 'Low Tide', artist: 'Marlo' };
const MEDIA_NOTIFICATION = {
  packageName: PLAYER_PACKAGE,
  category: 'transport',
  template: NotificationTemplate.MEDIA,
  hasMediaSession: true,
  title: 'Low Tide',
};

describe('auxio-local-track', () => {
  test('shows one music item and no message item', async () => {
    const pill = await renderPill({ allowedPackages: [PLAYER_PACKAGE] });
    await pill.setSessions({ metadata: TRACK });
    await pill.postNotification(MEDIA_NOTIFICATION);

    expect(await pill.readHubLabels()).toEqual(['Low Tide, Marlo']);
  });

  test('a MediaStyle notification without a session token is not a message', async () => {
    const pill = await renderPill({ allowedPackages: [PLAYER_PACKAGE] });
    await pill.postNotification({
      ...MEDIA_NOTIFICATION,
      category: null,
      hasMediaSession: false,
    });

    expect(await pill.readHubLabels()).toEqual([]);
  });

  test('shows the gradient instead of a 1 × 1 icon', async () => {
    const pill = await renderPill();
    await pill.setSessions({ metadata: TRACK });
    await pill.postNotification({
      ...MEDIA_NOTIFICATION,
      largeIcon: { widthPx: 1, heightPx: 1 },
    });

    expect(
      screen.getByTestId('art-gradient', { includeHiddenElements: true }),
    ).toBeOnTheScreen();
    expect(getImageUris()).toEqual([]);
  });

  test('empty metadata removes the item', async () => {
    const pill = await renderPill();
    await pill.setSessions({ metadata: TRACK });
    await pill.setSessions({ metadata: {} });

    expect(await pill.readHubLabels()).toEqual([]);
  });
});

describe('vlc-uri-art-last-track', () => {
  test('shows art that loads after the metadata', async () => {
    const pill = await renderPill();
    await pill.setSessions({ metadata: TRACK });
    await pill.setSessions({ metadata: { ...TRACK, art: { id: 'cover' } } });

    expect(getImageUris()).toEqual([drawArtwork('cover')]);
  });

  test('shows no seek bar for a duration of -1', async () => {
    const pill = await renderPill();
    await pill.setSessions({ metadata: { ...TRACK, durationMs: -1 } });
    await expandPill();

    expect(screen.queryByRole('slider', { name: 'Seek' })).toBeNull();
  });

  test('disables Next on the last track', async () => {
    const pill = await renderPill();
    await pill.setSessions({
      metadata: TRACK,
      playbackState: {
        actionFlags: PlaybackAction.PAUSE + PlaybackAction.SKIP_TO_PREVIOUS,
      },
    });
    await expandPill();

    expect(queryButton('Next')).toBeDisabled();
    expect(queryButton('Previous')).toBeEnabled();
  });

  test('removes the item on stop', async () => {
    const pill = await renderPill();
    await pill.setSessions({ metadata: TRACK });
    await pill.setSessions({
      metadata: TRACK,
      playbackState: { state: STOPPED },
    });

    expect(await pill.readHubLabels()).toEqual([]);
  });
});

describe('playing-before-metadata', () => {
  test('shows the item once a title arrives', async () => {
    const pill = await renderPill();
    await pill.setSessions({ metadata: null });
    expect(screen.queryByTestId('pill')).toBeNull();

    await pill.setSessions({ metadata: TRACK });
    expect(await pill.readHubLabels()).toEqual(['Low Tide, Marlo']);
  });

  test.each([-1000, -1, 0])(
    'keeps the last positive duration after %d',
    async durationMs => {
      const pill = await renderPill();
      await pill.setSessions({ metadata: { ...TRACK, durationMs: 1_860_000 } });
      await pill.setSessions({ metadata: { ...TRACK, durationMs } });
      await expandPill();

      expect(screen.getByText('31:00')).toBeOnTheScreen();
    },
  );

  test('keeps the card open while buffering', async () => {
    const pill = await renderPill();
    await pill.setSessions({ metadata: TRACK });
    await expandPill();
    await pill.setSessions({
      metadata: TRACK,
      playbackState: { state: BUFFERING },
    });

    expect(queryButton('Pause')).toBeEnabled();
  });

  test.each([
    ['keeps the art for the same track', 'Low Tide', [drawArtwork('cover')]],
    ['drops the art for another track', 'High Tide', []],
  ])('%s', async (_name, title, expectedUris) => {
    const pill = await renderPill();
    await pill.setSessions({ metadata: { ...TRACK, art: { id: 'cover' } } });
    await pill.setSessions({ metadata: { ...TRACK, title } });

    expect(getImageUris()).toEqual(expectedUris);
  });
});

describe('spotify-https-art-uri', () => {
  const notification = { ...MEDIA_NOTIFICATION, largeIcon: { id: 'cover' } };

  test("uses the icon of the same package's notification", async () => {
    const pill = await renderPill();
    await pill.setSessions({
      metadata: { ...TRACK, artist: 'Marlo • Smart Shuffle' },
    });
    await pill.postNotification(notification);

    expect(getImageUris()).toEqual([drawArtwork('cover')]);
  });

  test('skips an earlier notification without an icon', async () => {
    const pill = await renderPill();
    await pill.postNotification({ ...MEDIA_NOTIFICATION, key: 'cast' });
    await pill.postNotification(notification);
    await pill.setSessions({ metadata: TRACK });

    expect(getImageUris()).toEqual([drawArtwork('cover')]);
  });

  test("ignores another package's notification", async () => {
    const pill = await renderPill();
    await pill.setSessions({ metadata: TRACK });
    await pill.postNotification({ ...notification, packageName: 'com.video' });

    expect(getImageUris()).toEqual([]);
  });
});

describe('spotify-connect-remote-volume', () => {
  test("the slider sets the session's volume, not the stream's", async () => {
    const pill = await renderPill();
    await pill.setSessions({
      sessionId: 'cast',
      metadata: TRACK,
      volume: { isRemote: true, maxLevel: 100 },
    });
    await expandPill();
    await dragSlider('Volume', 0.5);

    expect(getCallArguments(pill.device, 'setSessionVolume').at(-1)).toEqual([
      'cast',
      50,
    ]);
    expect(getCallArguments(pill.device, 'setStreamVolume')).toEqual([]);
  });

  test.each([{ isFixed: true }, { maxLevel: 0 }])(
    'the slider is disabled with %j',
    async volume => {
      const pill = await renderPill();
      await pill.setSessions({
        metadata: TRACK,
        volume: { isRemote: true, ...volume },
      });
      await expandPill();

      expect(screen.getByRole('slider', { name: 'Volume' })).toBeDisabled();
    },
  );
});

describe('multiple-media-sessions', () => {
  const telecom = {
    packageName: 'com.android.server.telecom',
    playbackState: null,
    metadata: null,
  };
  const podcast = {
    packageName: 'com.podcasts',
    metadata: { title: 'Episode 4' },
  };
  const pausedPodcast = { ...podcast, playbackState: { state: PAUSED } };

  test('shows the playing session that has a title', async () => {
    const pill = await renderPill();
    await pill.setSessions(telecom, pausedPodcast, { metadata: TRACK });

    expect(await pill.readHubLabels()).toEqual(['Low Tide, Marlo']);
  });

  test('stays on the session after Pause', async () => {
    const pill = await renderPill();
    await pill.setSessions(telecom, pausedPodcast, { metadata: TRACK });
    await expandPill();
    await pressButton('Pause');

    expect(queryButton('Low Tide, Marlo')).toBeOnTheScreen();
    expect(queryButton('Play')).toBeEnabled();
  });

  test('switches to a listed session that starts playing', async () => {
    const pill = await renderPill();
    await pill.setSessions({ metadata: TRACK }, pausedPodcast);
    await advanceTime(5);
    await pill.setSessions({ metadata: TRACK }, podcast);

    expect(getPillLabel()).toBe('Episode 4');
  });

  test('disables the controls of a session without actions', async () => {
    const pill = await renderPill();
    await pill.setSessions({
      metadata: TRACK,
      playbackState: { actionFlags: 0 },
    });
    await expandPill();

    expect(queryButton('Pause')).toBeDisabled();
  });
});

describe('non-music-media-session', () => {
  test('ignores the assistant', async () => {
    const pill = await renderPill();
    await pill.setSessions({
      packageName: 'com.google.android.googlequicksearchbox',
      metadata: { title: 'Chime' },
    });

    expect(await pill.readHubLabels()).toEqual([]);
  });

  test('ignores an app whose media the user excluded', async () => {
    const pill = await renderPill({
      storedValues: {
        allowed_apps: [{ packageName: 'com.video', ignoreMedia: true }],
      },
    });
    await pill.setSessions({ packageName: 'com.video', metadata: TRACK });

    expect(await pill.readHubLabels()).toEqual([]);
  });

  test('an empty artist leaves no separator', async () => {
    const pill = await renderPill();
    await pill.setSessions({
      metadata: { title: 'Advertisement', artist: '' },
    });

    expect(getPillLabel()).toBe('Advertisement');
  });
});
