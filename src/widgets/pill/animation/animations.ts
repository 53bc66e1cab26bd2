import {
  Easing,
  ReduceMotion,
  withSpring,
  withTiming,
} from 'react-native-reanimated';

// A Reanimated spring runs for this multiple of its `duration`.
const SPRING_DURATION_FACTOR = 1.5;
const DAMPING_RATIO = 0.75;

// Reanimated reads the system setting only at start-up; the pill follows device.isReducedMotion.
const reduceMotion = ReduceMotion.Never;

export const createSpring = (target: number, durationMs: number): number =>
  withSpring(target, {
    duration: durationMs / SPRING_DURATION_FACTOR,
    dampingRatio: DAMPING_RATIO,
    reduceMotion,
  });

export const createLinearTiming = (
  target: number,
  durationMs: number,
): number =>
  withTiming(target, {
    duration: durationMs,
    easing: Easing.linear,
    reduceMotion,
  });
