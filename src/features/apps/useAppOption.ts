import { useAppDispatch, useAppSelector } from '../redux/hooks';
import {
  type AppOptions,
  type AppReference,
  updateApps,
} from './allowedAppsSlice';

/** One option of one app and its setter, in the manner of useState. */
export const useAppOption = (
  app: AppReference,
  option: keyof AppOptions,
): [boolean, (isOn: boolean) => void] => {
  const dispatch = useAppDispatch();
  const value = useAppSelector(
    state => state.allowedApps[app.packageName]?.[option] ?? false,
  );
  return [value, isOn => dispatch(updateApps([app], { [option]: isOn }))];
};
