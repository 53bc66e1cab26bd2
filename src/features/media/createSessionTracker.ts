import type { RawMediaSession } from '../../shared/native/NativeMediaSessions';
import type { OverlayEventListener } from '../overlay/overlayEvents';
import { parseMediaSession } from './parseMediaSession';

/** Turns each full session list into `media` and `media_removed` events. */
type SessionTracker = {
  applySessions(rawSessions: RawMediaSession[]): void;
};

export const createSessionTracker = (
  emitEvent: OverlayEventListener,
): SessionTracker => {
  let activeIds: string[] = [];

  return {
    applySessions: rawSessions => {
      const sessions = rawSessions.flatMap(raw => parseMediaSession(raw) ?? []);
      const previousIds = activeIds;
      activeIds = sessions.map(session => session.sessionId);

      // Removals come last, so that replacing a session does not close the music card.
      sessions.forEach(session => emitEvent({ event: 'media', ...session }));
      previousIds
        .filter(sessionId => !activeIds.includes(sessionId))
        .forEach(sessionId => emitEvent({ event: 'media_removed', sessionId }));
    },
  };
};
