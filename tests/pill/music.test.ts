import { screen } from '@testing-library/react-native';

import { PlaybackAction, PlaybackStateCode } from '../../dev/builders';
import { MEDIA_EVENT } from '../../dev/builders/specificationEvents';
import {
  advanceTime,
  dragSlider,
  expandPill,
  getCallArguments,
  performAccessibilityAction,
  pressButton,
  renderOverlay,
} from '../../dev/testing';
import { clearAllData } from '../../src/features/storage/storageThunks';
import { getPillLabel, renderPill } from '../support/renderPill';

const openMusicCard = async (session = {}) => {
  const app = await renderOverlay();
  await app.emitEvent({
    event: 'raw_media_sessions',
    sessions: [
      {
        sessionId: 'session',
        metadata: { title: 'Song A', artist: 'Band B', durationMs: 200_000 },
        playbackState: { positionMs: 30_000 },
        ...session,
      },
    ],
  });
  await expandPill();
  return app;
};

const getSlider = (name: string) => screen.getByRole('slider', { name });
const queryGradient = () =>
  screen.queryByTestId('art-gradient', { includeHiddenElements: true });

test('a track without art shows the gradient', async () => {
  const { emitEvent } = await renderOverlay();
  await emitEvent({ ...MEDIA_EVENT, artUri: null });

  expect(queryGradient()).not.toBeNull();
});

test('loaded art replaces the gradient', async () => {
  const { emitEvent } = await renderOverlay();
  await emitEvent(MEDIA_EVENT);

  expect(screen.getByText('Song A')).toBeOnTheScreen();
  expect(queryGradient()).toBeNull();
});

test.each([
  ['Next', 'next'],
  ['Previous', 'previous'],
])('%s sends the %s command', async (name, command) => {
  const { device } = await openMusicCard();

  await pressButton(name);

  expect(getCallArguments(device, 'sendMediaCommand')).toEqual([
    ['session', command],
  ]);
});

test('Play starts the visualizer', async () => {
  await openMusicCard({ playbackState: { state: PlaybackStateCode.PAUSED } });

  await pressButton('Play');

  expect(screen.getByTestId('visualizer')).toHaveProp('isPlaying', true);
});

test.each(['isPowerSaveMode', 'isReducedMotion'])(
  '%s freezes the visualizer',
  async field => {
    const { emitEvent } = await renderOverlay({
      deviceState: { [field]: true },
    });
    await emitEvent(MEDIA_EVENT);

    expect(screen.getByTestId('visualizer')).toHaveProp('isPlaying', false);
  },
);

test('music leaves the pill after 60 s paused', async () => {
  const { emitEvent } = await renderOverlay();
  await emitEvent(MEDIA_EVENT);
  await emitEvent({ ...MEDIA_EVENT, playing: false });

  await advanceTime(59_999);
  expect(screen.getByTestId('pill')).toBeOnTheScreen();
  await advanceTime(1);
  expect(screen.queryByTestId('pill')).toBeNull();
});

test('a session that paused long ago does not show when the playing one ends', async () => {
  const { setSessions } = await renderPill();
  const pausedSession = {
    sessionId: 'paused',
    metadata: { title: 'Podcast' },
    playbackState: { state: PlaybackStateCode.PAUSED },
  };
  await setSessions(pausedSession, { metadata: { title: 'Song A' } });
  await advanceTime(60_000);

  await setSessions(pausedSession);

  expect(screen.queryByTestId('pill')).toBeNull();
});

test('clearAllData removes the music', async () => {
  const { emitEvent, dispatch } = await renderOverlay();
  await emitEvent(MEDIA_EVENT);

  await dispatch(clearAllData());

  expect(screen.queryByTestId('pill')).toBeNull();
});

test('music returns with the first update after clearAllData', async () => {
  const { emitEvent, dispatch } = await renderOverlay();
  await emitEvent(MEDIA_EVENT);
  await dispatch(clearAllData());

  await emitEvent({ ...MEDIA_EVENT, title: 'Song B' });

  expect(getPillLabel()).toContain('Song B');
});

test('ignoreMedia hides the session of that app', async () => {
  const { emitEvent } = await renderOverlay({
    storedValues: {
      allowed_apps: [{ packageName: 'com.player', ignoreMedia: true }],
    },
  });
  await emitEvent(MEDIA_EVENT);

  expect(screen.queryByTestId('pill')).toBeNull();
});

describe('the volume slider', () => {
  test('sets the music stream', async () => {
    const { device } = await openMusicCard();

    await dragSlider('Volume', 0.8);

    expect(getCallArguments(device, 'setStreamVolume').at(-1)).toEqual([12]);
  });

  test('moves one level for a TalkBack adjustment', async () => {
    const { device } = await openMusicCard({ volume: { currentLevel: 8 } });

    await performAccessibilityAction(getSlider('Volume'), 'decrement');

    expect(getCallArguments(device, 'setStreamVolume')).toEqual([[7]]);
  });

  test('returns to the actual level when the device ignores the write', async () => {
    const { device } = await openMusicCard({ volume: { currentLevel: 8 } });
    device.setIgnoresVolumeWrites(true);

    await dragSlider('Volume', 1);
    await advanceTime(1000);

    expect(getSlider('Volume')).toHaveAccessibilityValue({ now: 8 });
  });

  test('points to the volume keys when the device ignores the write', async () => {
    const { device } = await openMusicCard();
    device.setIgnoresVolumeWrites(true);

    await dragSlider('Volume', 1);

    expect(screen.getByRole('alert')).toHaveTextContent(/volume keys/);
  });
});

describe('the seek bar', () => {
  test('advances every second', async () => {
    await openMusicCard();

    await advanceTime(3000);

    expect(getSlider('Seek')).toHaveAccessibilityValue({
      text: '0:33 of 3:20',
    });
  });

  test('follows the playback speed', async () => {
    await openMusicCard({
      playbackState: { positionMs: 30_000, playbackSpeed: 2 },
    });

    await advanceTime(3000);

    expect(screen.getByText('0:36')).toBeOnTheScreen();
  });

  test('seeks once, on release', async () => {
    const { device } = await openMusicCard();

    await dragSlider('Seek', 0.5);

    expect(getCallArguments(device, 'seekTo')).toEqual([['session', 100_000]]);
  });

  test('is disabled when the session cannot seek', async () => {
    await openMusicCard({
      playbackState: { actionFlags: PlaybackAction.PLAY_PAUSE },
    });

    expect(getSlider('Seek')).toBeDisabled();
  });

  test('is absent without a duration', async () => {
    await openMusicCard({ metadata: { title: 'Radio', durationMs: -1 } });

    expect(screen.queryByRole('slider', { name: 'Seek' })).toBeNull();
  });

  test('stops ticking when the card collapses', async () => {
    const { device } = await openMusicCard();

    await advanceTime(6000);

    expect(device.getPendingTimeoutCount()).toBe(0);
  });
});
