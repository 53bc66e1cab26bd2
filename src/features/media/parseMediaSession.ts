import { hasBit } from '../../shared/math/hasBit';
import type { RawMediaSession } from '../../shared/native/NativeMediaSessions';
import { cleanLine } from '../../shared/text/cleanText';
import { KNOWN_PACKAGES } from '../apps/knownPackages';
import { getImageUri } from '../images/imageUri';
import type { MediaSession } from '../overlay/overlayEvents';

// Values of android.media.session.PlaybackState.
const STATES = { none: 0, stopped: 1, paused: 2, playing: 3, error: 7 };
const ACTIONS = {
  pause: 0x2,
  play: 0x4,
  skipToPrevious: 0x10,
  skipToNext: 0x20,
  seekTo: 0x100,
  playPause: 0x200,
};

const INACTIVE_STATES = [STATES.none, STATES.stopped, STATES.error];

/** Returns null for a session with nothing to show. */
export const parseMediaSession = (
  raw: RawMediaSession,
): MediaSession | null => {
  const { playbackState, metadata, volume } = raw;
  const title = cleanLine(metadata?.title);
  if (
    playbackState === null ||
    metadata === null ||
    title === '' ||
    INACTIVE_STATES.includes(playbackState.state) ||
    KNOWN_PACKAGES.ignoredMedia.includes(raw.packageName)
  ) {
    return null;
  }

  const hasAction = (name: keyof typeof ACTIONS): boolean =>
    hasBit(playbackState.actionFlags, ACTIONS[name]);
  const playing = playbackState.state !== STATES.paused;
  const isAdvancing =
    playbackState.state === STATES.playing &&
    playbackState.positionMs >= 0 &&
    playbackState.positionUpdatedAtMs > 0;

  return {
    sessionId: raw.sessionId,
    package: raw.packageName,
    appLabel: cleanLine(raw.appLabel),
    title,
    artist: cleanLine(metadata.artist),
    artUri: getImageUri(metadata.art),
    playing,
    positionMs: Math.max(0, playbackState.positionMs),
    positionUpdatedAtMs: playbackState.positionUpdatedAtMs,
    playbackSpeed: isAdvancing ? Math.max(0, playbackState.playbackSpeed) : 0,
    durationMs: Math.max(0, metadata.durationMs),
    canTogglePlayback:
      hasAction('playPause') || hasAction(playing ? 'pause' : 'play'),
    canSkipToPrevious: hasAction('skipToPrevious'),
    canSkipToNext: hasAction('skipToNext'),
    canSeek: hasAction('seekTo'),
    volume: {
      isRemote: volume.isRemote,
      isAdjustable: !volume.isFixed && volume.maxLevel > 0,
      level: volume.currentLevel,
      maxLevel: volume.maxLevel,
    },
  };
};
