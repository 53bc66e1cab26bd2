import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { MINUTE_MS } from '../../shared/time/units';
import { removeNotification } from '../notifications/notificationActions';
import type { MediaArt, MediaSession } from '../overlay/overlayEvents';

export const PAUSE_TIMEOUT_MS = MINUTE_MS;

export type TrackedSession = MediaSession & {
  /** When playback last started; 0 for a session that was never seen playing. */
  playStartedAt: number;
  /** null while playing. */
  pausedAt: number | null;
  hasPauseTimedOut: boolean;
};

type MediaState = {
  sessionsById: Record<string, TrackedSession>;
  notificationArtByKey: Record<string, MediaArt>;
};

const initialState: MediaState = { sessionsById: {}, notificationArtByKey: {} };

const trackNewSession = (
  session: MediaSession,
  nowMs: number,
): TrackedSession => {
  // A player last updates its position when it pauses.
  const pausedAt = session.playing ? null : session.positionUpdatedAtMs;
  return {
    ...session,
    playStartedAt: session.playing ? nowMs : 0,
    pausedAt,
    hasPauseTimedOut: pausedAt !== null && nowMs - pausedAt >= PAUSE_TIMEOUT_MS,
  };
};

const updateSession = (
  previous: TrackedSession,
  session: MediaSession,
  nowMs: number,
): TrackedSession => {
  // Players publish the same track again without its art or duration.
  const sameTrack =
    previous.title === session.title && previous.artist === session.artist
      ? previous
      : session;
  return {
    ...session,
    artUri: session.artUri ?? sameTrack.artUri,
    durationMs: session.durationMs || sameTrack.durationMs,
    playStartedAt:
      session.playing && !previous.playing ? nowMs : previous.playStartedAt,
    pausedAt: session.playing ? null : (previous.pausedAt ?? nowMs),
    hasPauseTimedOut: !session.playing && previous.hasPauseTimedOut,
  };
};

export const mediaSlice = createSlice({
  name: 'media',
  initialState,
  reducers: {
    upsertSession: (
      { sessionsById },
      { payload }: PayloadAction<{ session: MediaSession; nowMs: number }>,
    ) => {
      const { session, nowMs } = payload;
      const previous = sessionsById[session.sessionId];
      sessionsById[session.sessionId] = previous
        ? updateSession(previous, session, nowMs)
        : trackNewSession(session, nowMs);
    },
    removeSession: (state, { payload: sessionId }: PayloadAction<string>) => {
      delete state.sessionsById[sessionId];
    },
    /** Also applies to every session that paused before pausedAt. */
    expirePausedSessions: (
      state,
      { payload: pausedAt }: PayloadAction<number>,
    ) => {
      Object.values(state.sessionsById).forEach(session => {
        if (session.pausedAt !== null && session.pausedAt <= pausedAt) {
          session.hasPauseTimedOut = true;
        }
      });
    },
    setNotificationArt: (state, { payload: art }: PayloadAction<MediaArt>) => {
      state.notificationArtByKey[art.key] = art;
    },
  },
  extraReducers: builder =>
    builder.addCase(removeNotification, (state, { payload: key }) => {
      delete state.notificationArtByKey[key];
    }),
});

export const {
  upsertSession,
  removeSession,
  expirePausedSessions,
  setNotificationArt,
} = mediaSlice.actions;
