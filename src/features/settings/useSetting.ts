import { useAppDispatch, useAppSelector } from '../redux/hooks';
import type { PillSettings } from './pillSettings';
import { selectSettings, updateSettings } from './settingsSlice';

/** One setting and its setter, in the manner of useState. */
export const useSetting = <Field extends keyof PillSettings>(
  field: Field,
): [PillSettings[Field], (value: PillSettings[Field]) => void] => {
  const dispatch = useAppDispatch();
  const value = useAppSelector(state => selectSettings(state)[field]);
  return [value, nextValue => dispatch(updateSettings({ [field]: nextValue }))];
};
