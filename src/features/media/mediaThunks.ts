import type { MediaCommand } from '../overlay/NativeOverlay';
import type { MediaSession } from '../overlay/overlayEvents';
import type { AppThunk } from '../redux/store';

export const sendMediaCommand =
  (sessionId: string, command: MediaCommand): AppThunk<Promise<boolean>> =>
  (_dispatch, _getState, { overlay, tryCommand }) =>
    tryCommand('sendMediaCommand', () =>
      overlay.sendMediaCommand(sessionId, command),
    );

export const seekSession =
  (sessionId: string, positionMs: number): AppThunk<Promise<boolean>> =>
  (_dispatch, _getState, { overlay, tryCommand }) =>
    tryCommand('seekTo', () => overlay.seekTo(sessionId, positionMs));

/** Resolves false when the device rejected or ignored the level. */
export const setVolume =
  (session: MediaSession, level: number): AppThunk<Promise<boolean>> =>
  (_dispatch, _getState, { overlay, tryCommand }) =>
    tryCommand('setVolume', async () => {
      if (session.volume.isRemote) {
        await overlay.setSessionVolume(session.sessionId, level);
        return;
      }
      const actualLevel = await overlay.setStreamVolume(level);
      if (actualLevel !== level) {
        throw new RangeError(`Expected level ${level}, read ${actualLevel}`);
      }
    });
