import { memo, type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import type { Glow } from '../../../features/pill/pillSlice';
import { useAppSelector } from '../../../features/redux/hooks';
import { getPulseLevel, useProgress } from '../animation/useProgress';
import { CARD_RADIUS_DP } from '../layout/cardLayout';
import { LOW_BATTERY_COLOR } from '../theme/pillPalette';
import { usePillTheme } from '../theme/usePillTheme';

/** How far a glow, or the spring's overshoot, reaches beyond the pill. */
export const GLOW_MARGIN_DP = 18;

const PULSE_MS = 800;
const PULSE_COUNTS = { alert: 1, lowBattery: 3 };

type GlowPulseProps = { kind: Glow['kind']; color: string };

const GlowPulse = ({ kind, color }: GlowPulseProps): ReactElement => {
  const pulseCount = PULSE_COUNTS[kind];
  const progress = useProgress(pulseCount * PULSE_MS);
  const opacityStyle = useAnimatedStyle(() => ({
    opacity: getPulseLevel(progress.value, pulseCount),
  }));

  return (
    <Animated.View
      testID={`glow-${kind}`}
      style={[
        styles.glow,
        { boxShadow: `0 0 14px 3px ${color}` },
        opacityStyle,
      ]}
    />
  );
};

export const PillGlow = memo((): ReactElement | null => {
  const { palette } = usePillTheme();
  const glow = useAppSelector(state => state.pill.glow);
  // A glow from before the pill was last hidden must not play again.
  const [expiredGlow] = useState(() =>
    glow && Date.now() - glow.startedAt > PULSE_MS ? glow : null,
  );

  if (
    glow === null ||
    glow === expiredGlow ||
    (glow.kind === 'alert' && !palette.hasAlertGlow)
  ) {
    return null;
  }
  return (
    <GlowPulse
      key={glow.kind + glow.startedAt}
      kind={glow.kind}
      color={glow.kind === 'alert' ? palette.glow : LOW_BATTERY_COLOR}
    />
  );
});

const styles = StyleSheet.create({
  glow: { position: 'absolute', inset: 0, borderRadius: CARD_RADIUS_DP },
});
