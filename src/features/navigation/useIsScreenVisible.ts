import { useIsFocused } from '@react-navigation/native';

import { useAppSelector } from '../redux/hooks';

/** Everything that ticks or loops on a screen must stop while this is false. */
export const useIsScreenVisible = (): boolean => {
  const isFocused = useIsFocused();
  return useAppSelector(state => isFocused && state.status.isActivityResumed);
};
