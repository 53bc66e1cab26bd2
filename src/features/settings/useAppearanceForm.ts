import isEqual from 'fast-deep-equal';
import { useCallback, useState } from 'react';

import { useAppSelector } from '../redux/hooks';
import { parseColorInput, type PillAppearance } from './pillSettings';
import { selectSettings } from './settingsSlice';

export type ColorField = 'textColor' | 'glowColor';

export type AppearanceForm = {
  /** Always valid: a colour keeps its last valid value while its input is invalid. */
  appearance: PillAppearance;
  changes: Partial<PillAppearance>;
  colorInputs: Record<ColorField, string>;
  isValid: boolean;
  isDirty: boolean;
  applyChanges: (changes: Partial<PillAppearance>) => void;
  setColorInput: (field: ColorField, input: string) => void;
};

export const useAppearanceForm = (): AppearanceForm => {
  const settings = useAppSelector(selectSettings);
  const [changes, setChanges] = useState<Partial<PillAppearance>>({});
  const [colorInputs, setColorInputs] = useState({
    textColor: settings.textColor,
    glowColor: settings.glowColor,
  });

  const applyChanges = useCallback(
    (newChanges: Partial<PillAppearance>): void =>
      setChanges(current => ({ ...current, ...newChanges })),
    [],
  );

  const setColorInput = useCallback(
    (field: ColorField, input: string): void => {
      setColorInputs(current => ({ ...current, [field]: input }));
      const color = parseColorInput(input);
      if (color !== null) {
        applyChanges({ [field]: color });
      }
    },
    [applyChanges],
  );

  const appearance = { ...settings, ...changes };
  const isValid = Object.values(colorInputs).every(
    input => parseColorInput(input) !== null,
  );

  return {
    appearance,
    changes,
    colorInputs,
    isValid,
    isDirty: !isValid || !isEqual(appearance, settings),
    applyChanges,
    setColorInput,
  };
};
