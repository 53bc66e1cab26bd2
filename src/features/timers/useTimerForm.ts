import { useState } from 'react';

import { cleanLine } from '../../shared/text/cleanText';
import { useAppDispatch, useAppSelector } from '../redux/hooks';
import {
  type DurationInput,
  type DurationResult,
  formatDurationInput,
  parseDurationInput,
} from './durationInput';
import { startTimer } from './timerThunks';

export type TimerForm = {
  input: DurationInput;
  label: string;
  durationMs: number | null;
  error: DurationResult['error'];
  setInput: (input: DurationInput) => void;
  setLabel: (label: string) => void;
  submitForm: () => void;
};

/** Starts with the duration and label of the last timer. */
export const useTimerForm = (): TimerForm => {
  const dispatch = useAppDispatch();
  const lastTimer = useAppSelector(state => state.timers.timer);
  const [input, setInput] = useState(() =>
    formatDurationInput(lastTimer?.durationMs ?? 0),
  );
  const [label, setLabel] = useState(lastTimer?.label ?? '');
  const [hasFailedSubmit, setHasFailedSubmit] = useState(false);

  const { durationMs, error } = parseDurationInput(input);
  // Empty fields and leading zeros are an entry in progress, not yet a mistake.
  const isBlank = Object.values(input).every(text => Number(text) === 0);

  return {
    input,
    label,
    durationMs,
    error: isBlank && !hasFailedSubmit ? null : error,
    setInput,
    setLabel,
    submitForm: () => {
      setHasFailedSubmit(durationMs === null);
      if (durationMs !== null) {
        dispatch(startTimer({ durationMs, label: cleanLine(label) }));
      }
    },
  };
};
