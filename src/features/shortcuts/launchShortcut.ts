import { collapsePill } from '../pill/pillThunks';
import type { AppThunk } from '../redux/store';

/** Resolves false when the app could not be launched, for example after an uninstall. */
export const launchShortcut =
  (packageName: string): AppThunk<Promise<boolean>> =>
  async (dispatch, _getState, { overlay, tryCommand }) => {
    const isLaunched = await tryCommand('launchApp', () =>
      overlay.launchApp(packageName),
    );
    if (isLaunched) {
      dispatch(collapsePill());
    }
    return isLaunched;
  };
