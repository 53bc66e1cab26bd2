import type {
  MediaSessionList,
  RawMediaSession,
  Spec,
} from '../../src/shared/native/NativeMediaSessions';
import { PlaybackStateCode } from '../builders/androidConstants';
import { createEventSource } from './eventSource';
import type { FakeContext } from './fakeContext';
import type { FakeServiceStatus } from './fakeServiceStatus';
import { skipTrack, updatePlayback, updateVolume } from './mediaSessionUpdates';

type MediaCommand = Parameters<Spec['sendMediaCommand']>[1];
type SessionUpdate = (session: RawMediaSession) => RawMediaSession;

export type MediaControls = {
  getMediaSessions(): RawMediaSession[];
  setIgnoresVolumeWrites(isIgnored: boolean): void;
  setMediaSessions(sessions: RawMediaSession[]): void;
  /** Adds or replaces one session, and gives it the highest priority. */
  activateMediaSession(session: RawMediaSession): void;
};

const COMMAND_UPDATES: Record<MediaCommand, SessionUpdate> = {
  play: session =>
    updatePlayback(session, {
      state: PlaybackStateCode.PLAYING,
      playbackSpeed: 1,
    }),
  pause: session =>
    updatePlayback(session, { state: PlaybackStateCode.PAUSED }),
  next: session => skipTrack(session, 1),
  previous: session => skipTrack(session, -1),
};

const isLocal = (session: RawMediaSession): boolean => !session.volume.isRemote;

export const createFakeMediaSessions = (
  context: FakeContext,
  serviceStatus: FakeServiceStatus,
): { module: Spec; controls: MediaControls } => {
  const events = createEventSource(context, serviceStatus.isListenerConnected);
  const sessionsChanged = events.createEmitter<MediaSessionList>();
  let sessions: RawMediaSession[] = [];
  let ignoresVolumeWrites = false;

  const emitSessions = (): void => sessionsChanged.emit({ sessions });

  const setSessions = (nextSessions: RawMediaSession[]): void => {
    sessions = nextSessions;
    emitSessions();
  };

  const requireSession = (sessionId: string): RawMediaSession => {
    serviceStatus.assertListenerConnected();
    const match = sessions.find(session => session.sessionId === sessionId);
    if (!match) {
      throw new Error('sessionId matches no active media session');
    }
    return match;
  };

  const updateSession = (sessionId: string, update: SessionUpdate): void => {
    const target = requireSession(sessionId);
    setSessions(
      sessions.map(session => (session === target ? update(session) : session)),
    );
  };

  serviceStatus.onListenerConnected(emitSessions);

  return {
    module: {
      onSessionsChanged: sessionsChanged.subscribe,
      startEvents: async () => {
        events.start();
        emitSessions();
      },
      stopEvents: async () => events.stop(),
      sendMediaCommand: async (sessionId, command) =>
        updateSession(sessionId, COMMAND_UPDATES[command]),
      seekTo: async (sessionId, positionMs) =>
        updateSession(sessionId, session =>
          updatePlayback(session, { positionMs }),
        ),
      setStreamVolume: async level => {
        if (!ignoresVolumeWrites) {
          setSessions(
            sessions.map(session =>
              isLocal(session) ? updateVolume(session, level) : session,
            ),
          );
        }
        return sessions.find(isLocal)?.volume.currentLevel ?? level;
      },
      setSessionVolume: async (sessionId, level) => {
        requireSession(sessionId);
        if (!ignoresVolumeWrites) {
          updateSession(sessionId, session => updateVolume(session, level));
        }
      },
      openSession: async sessionId => {
        requireSession(sessionId);
      },
    },
    controls: {
      getMediaSessions: () => sessions,
      setIgnoresVolumeWrites: isIgnored => {
        ignoresVolumeWrites = isIgnored;
      },
      setMediaSessions: setSessions,
      activateMediaSession: session =>
        setSessions([
          session,
          ...sessions.filter(
            ({ sessionId }) => sessionId !== session.sessionId,
          ),
        ]),
    },
  };
};
