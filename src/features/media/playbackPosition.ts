import { clampNumber } from '../../shared/math/clampNumber';
import type { MediaSession } from '../overlay/overlayEvents';

/** Extrapolated, because players report the position only when it jumps. */
export const getPositionMs = (session: MediaSession, nowMs: number): number =>
  clampNumber(
    session.positionMs +
      (nowMs - session.positionUpdatedAtMs) * session.playbackSpeed,
    { min: 0, max: session.durationMs },
  );

/** The epoch time at which the position would have been 0; null while it does not advance. */
export const getPlaybackOriginMs = (session: MediaSession): number | null =>
  session.playbackSpeed > 0
    ? session.positionUpdatedAtMs - session.positionMs / session.playbackSpeed
    : null;
