import LockOpenIcon from 'lucide-static/icons/lock-open.svg';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { selectIsReducedMotion } from '../../../features/device/deviceSlice';
import { useAppSelector } from '../../../features/redux/hooks';
import { UNLOCK_ANIMATION_MS } from '../../../features/unlock/unlockSlice';
import { Icon } from '../../../shared/ui/Icon';
import { getPulseLevel, useProgress } from '../animation/useProgress';
import { UNLOCK_SIZE_DP } from '../layout/cardLayout';
import { usePillTheme } from '../theme/usePillTheme';

const CENTER_DP = UNLOCK_SIZE_DP / 2;
const INNER_RING_RADIUS_DP = 24;
const OUTER_RADIUS_DP = 46;
const PARTICLE_COUNT = 12;

const PARTICLES = Array.from({ length: PARTICLE_COUNT }, (_, index) => {
  const angle = (2 * Math.PI * index) / PARTICLE_COUNT;
  const isLarge = index % 2 === 0;
  const distanceDp = OUTER_RADIUS_DP - (isLarge ? 5 : 0);
  return {
    cx: CENTER_DP + distanceDp * Math.cos(angle),
    cy: CENTER_DP + distanceDp * Math.sin(angle),
    r: isLarge ? 2.2 : 1.3,
  };
});

// Each wave lasts this fraction of the animation.
const WAVE_LENGTH = 0.65;
const RING_START_FRACTIONS = [0, 0.3];

type WaveProps = {
  progress: SharedValue<number>;
  startFraction: number;
  children: ReactElement | ReactElement[];
};

/** Scales a static drawing, because changing an SVG's props allocates a bitmap on every frame. */
const Wave = ({
  progress,
  startFraction,
  children,
}: WaveProps): ReactElement => {
  const waveStyle = useAnimatedStyle(() => {
    const elapsed = (progress.value - startFraction) / WAVE_LENGTH;
    const waveProgress = Math.min(1, Math.max(0, elapsed));
    return {
      opacity: getPulseLevel(waveProgress, 1),
      transform: [{ scale: 0.55 + 0.55 * waveProgress }],
    };
  });
  return (
    <Animated.View style={[styles.drawing, waveStyle]}>
      <Svg width={UNLOCK_SIZE_DP} height={UNLOCK_SIZE_DP}>
        {children}
      </Svg>
    </Animated.View>
  );
};

const RingsAndParticles = (): ReactElement => {
  const color = usePillTheme().palette.accent;
  const progress = useProgress(UNLOCK_ANIMATION_MS);
  return (
    <View testID="unlock-particles" style={styles.drawing}>
      {RING_START_FRACTIONS.map(startFraction => (
        <Wave
          key={startFraction}
          progress={progress}
          startFraction={startFraction}
        >
          <Circle
            cx={CENTER_DP}
            cy={CENTER_DP}
            r={OUTER_RADIUS_DP - 6}
            fill="none"
            stroke={color}
            strokeWidth={1.5}
          />
        </Wave>
      ))}
      <Wave progress={progress} startFraction={0.15}>
        {PARTICLES.map((particle, index) => (
          <Circle key={index} {...particle} fill={color} />
        ))}
      </Wave>
    </View>
  );
};

export const UnlockAnimation = (): ReactElement => {
  const { palette } = usePillTheme();
  const isReducedMotion = useAppSelector(selectIsReducedMotion);
  return (
    <View testID="unlock-animation" style={styles.square}>
      {!isReducedMotion && <RingsAndParticles />}
      <View style={[styles.innerRing, { borderColor: palette.accent }]}>
        <Icon source={LockOpenIcon} size={22} color={palette.text} />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  square: {
    height: UNLOCK_SIZE_DP,
    marginTop: 'auto',
    alignItems: 'center',
    justifyContent: 'center',
  },
  drawing: { position: 'absolute', inset: 0 },
  innerRing: {
    width: 2 * INNER_RING_RADIUS_DP,
    height: 2 * INNER_RING_RADIUS_DP,
    borderRadius: INNER_RING_RADIUS_DP,
    borderWidth: 1.5,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
