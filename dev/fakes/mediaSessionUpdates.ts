import type { RawMediaSession } from '../../src/shared/native/NativeMediaSessions';
import { PlaybackStateCode } from '../builders/androidConstants';
import type { RawPlaybackState } from '../builders/buildMediaSession';

const PLAYLIST = [
  { title: 'Song A', artist: 'Band B', durationMs: 210_000 },
  { title: 'Low Tide', artist: 'Marlo', durationMs: 187_000 },
  { title: 'Night Train', artist: 'The Signals', durationMs: 243_000 },
];

const getCurrentPositionMs = ({
  state,
  positionMs,
  positionUpdatedAtMs,
  playbackSpeed,
}: RawPlaybackState): number => {
  const isAdvancing =
    state === PlaybackStateCode.PLAYING &&
    positionMs >= 0 &&
    positionUpdatedAtMs > 0;
  return isAdvancing
    ? positionMs + (Date.now() - positionUpdatedAtMs) * playbackSpeed
    : positionMs;
};

/** A player publishes its current position with every change of its state. */
export const updatePlayback = (
  session: RawMediaSession,
  changes: Partial<RawPlaybackState>,
): RawMediaSession => ({
  ...session,
  playbackState: session.playbackState && {
    ...session.playbackState,
    positionMs: getCurrentPositionMs(session.playbackState),
    positionUpdatedAtMs: Date.now(),
    ...changes,
  },
});

/** A title that is not in PLAYLIST counts as its first track. */
export const skipTrack = (
  session: RawMediaSession,
  offset: 1 | -1,
): RawMediaSession => {
  const { metadata } = session;
  const currentIndex = Math.max(
    PLAYLIST.findIndex(track => track.title === metadata?.title),
    0,
  );
  const nextIndex = (currentIndex + offset + PLAYLIST.length) % PLAYLIST.length;

  return {
    ...updatePlayback(session, { positionMs: 0 }),
    metadata: metadata && {
      ...metadata,
      ...PLAYLIST[nextIndex],
      art: metadata.art && { ...metadata.art, id: `track-art-${nextIndex}` },
    },
  };
};

export const updateVolume = (
  session: RawMediaSession,
  level: number,
): RawMediaSession => {
  const { volume } = session;
  const currentLevel = Math.min(
    Math.max(Math.round(level), 0),
    volume.maxLevel,
  );
  return volume.isFixed
    ? session
    : { ...session, volume: { ...volume, currentLevel } };
};
