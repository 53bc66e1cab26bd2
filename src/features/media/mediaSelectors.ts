import type { MediaSession } from '../overlay/overlayEvents';
import { type PillItemBase, PRIORITIES } from '../pill/pillItem';
import { createAppSelector } from '../redux/createAppSelector';
import type { TrackedSession } from './mediaSlice';

/** Has no position or volume, so that their updates do not render the collapsed pill. */
export type MusicItem = PillItemBase &
  Pick<
    MediaSession,
    'sessionId' | 'appLabel' | 'title' | 'artist' | 'artUri' | 'playing'
  > & { type: 'music' };

// Playing sessions first, then the most recently started or paused.
const compareSessions = (a: TrackedSession, b: TrackedSession): number =>
  Number(b.playing) - Number(a.playing) ||
  (b.pausedAt ?? 0) - (a.pausedAt ?? 0) ||
  b.playStartedAt - a.playStartedAt;

export const selectActiveSession = createAppSelector(
  [state => state.media.sessionsById, state => state.allowedApps],
  (sessionsById, allowedApps): TrackedSession | undefined =>
    Object.values(sessionsById)
      .filter(session => !allowedApps[session.package]?.ignoreMedia)
      .sort(compareSessions)[0],
);

export const selectMusicItems = createAppSelector(
  [selectActiveSession, state => state.media.notificationArtByKey],
  (session, notificationArtByKey): MusicItem[] => {
    if (session === undefined) {
      return [];
    }
    const notificationArt = Object.values(notificationArtByKey).find(
      art => art.package === session.package && art.artUri !== null,
    );
    return [
      {
        type: 'music',
        id: 'music',
        priority: PRIORITIES.music,
        postedAt: session.playStartedAt,
        isHubOnly: session.hasPauseTimedOut,
        sessionId: session.sessionId,
        appLabel: session.appLabel,
        title: session.title,
        artist: session.artist,
        artUri: session.artUri ?? notificationArt?.artUri ?? null,
        playing: session.playing,
      },
    ];
  },
);
