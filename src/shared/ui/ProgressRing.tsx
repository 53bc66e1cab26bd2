import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

type ProgressRingProps = {
  /** 0 to 1, clockwise from the top. */
  progress: number;
  sizeDp: number;
  color: string;
  children?: ReactNode;
};

export const ProgressRing = ({
  progress,
  sizeDp,
  color,
  children,
}: ProgressRingProps): ReactElement => {
  const center = sizeDp / 2;
  const strokeWidth = Math.max(2.5, sizeDp / 13);
  const radius = center - strokeWidth / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = {
    cx: center,
    cy: center,
    r: radius,
    fill: 'none',
    stroke: color,
    strokeWidth,
  };

  return (
    <View style={[styles.container, { width: sizeDp, height: sizeDp }]}>
      <View style={styles.ring}>
        <Svg width={sizeDp} height={sizeDp}>
          <Circle {...circleProps} strokeOpacity={0.25} />
          {progress > 0 && (
            <Circle
              {...circleProps}
              strokeLinecap="round"
              strokeDasharray={[circumference * progress, circumference]}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', inset: 0, transform: [{ rotate: '-90deg' }] },
});
