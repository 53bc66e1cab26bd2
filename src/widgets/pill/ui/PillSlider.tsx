import { type ReactElement, useEffect, useRef, useState } from 'react';
import { type AccessibilityActionEvent, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { useServices } from '../../../features/services/useServices';
import { clampNumber } from '../../../shared/math/clampNumber';
import { CONTROL_SIZE_DP } from '../../../shared/theme/tokens';
import { usePillTheme } from '../theme/usePillTheme';
import { ProgressBar } from './ProgressBar';
import { useDragReporter } from './useDragReporter';

// How long the chosen value stays on screen while the player reports it back.
const READ_BACK_TIMEOUT_MS = 600;
const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

type PillSliderProps = {
  label: string;
  /** An integer from 0 to maxValue. */
  value: number;
  maxValue: number;
  /** The change for one TalkBack adjustment. */
  accessibilityStep: number;
  valueText?: string;
  isDisabled: boolean;
  /** Called for each new value during a drag. */
  onChange?: (value: number) => void;
  onRelease?: (value: number) => void;
};

export const PillSlider = ({
  label,
  value,
  maxValue,
  accessibilityStep,
  valueText,
  isDisabled,
  onChange,
  onRelease,
}: PillSliderProps): ReactElement => {
  const reportDragging = useDragReporter();
  const { scheduler } = useServices();
  const { palette } = usePillTheme();
  const widthRef = useRef(1);
  const [input, setInput] = useState<{
    value: number;
    isReleased: boolean;
  } | null>(null);
  const shownValue = input?.value ?? value;

  useEffect(
    () =>
      input?.isReleased
        ? scheduler.startTimeout(() => setInput(null), READ_BACK_TIMEOUT_MS)
        : undefined,
    [scheduler, input],
  );

  const applyValue = (rawValue: number, isReleased: boolean): void => {
    const newValue = clampNumber(Math.round(rawValue), {
      min: 0,
      max: maxValue,
    });
    if (newValue === input?.value && !input.isReleased && !isReleased) {
      return;
    }
    setInput({ value: newValue, isReleased });
    if (newValue !== shownValue) {
      onChange?.(newValue);
    }
    if (isReleased) {
      onRelease?.(newValue);
    }
  };

  const applyTouch = (xDp: number, isReleased: boolean): void =>
    applyValue((xDp / widthRef.current) * maxValue, isReleased);

  const handleAccessibilityAction = ({
    nativeEvent,
  }: AccessibilityActionEvent): void => {
    const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
    applyValue(shownValue + direction * accessibilityStep, true);
  };

  const drag = Gesture.Pan()
    .withTestId(`slider-${label}`)
    .enabled(!isDisabled)
    .runOnJS(true)
    .activeOffsetX([-4, 4])
    .onStart(() => reportDragging(true))
    .onUpdate(({ x }) => applyTouch(x, false))
    .onEnd(({ x }) => {
      applyTouch(x, true);
      reportDragging(false);
    });
  const tap = Gesture.Tap()
    .enabled(!isDisabled)
    .runOnJS(true)
    .onStart(({ x }) => applyTouch(x, true));

  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)}>
      <View
        accessible
        role="slider"
        // Android announces the value after an adjustment only with this prop.
        accessibilityRole="adjustable"
        aria-label={label}
        aria-disabled={isDisabled}
        aria-valuemin={0}
        aria-valuemax={maxValue}
        aria-valuenow={shownValue}
        aria-valuetext={valueText}
        accessibilityActions={isDisabled ? undefined : ADJUST_ACTIONS}
        onAccessibilityAction={handleAccessibilityAction}
        onLayout={({ nativeEvent }) => {
          widthRef.current = nativeEvent.layout.width;
        }}
        style={[styles.touchArea, isDisabled && styles.disabled]}
      >
        <ProgressBar
          progress={maxValue > 0 ? Math.min(1, shownValue / maxValue) : 0}
          color={palette.text}
        />
      </View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({
  touchArea: { flex: 1, height: CONTROL_SIZE_DP, justifyContent: 'center' },
  disabled: { opacity: 0.6 },
});
