import { selectIsReducedMotion } from '../../features/device/deviceSlice';
import { useAppSelector } from '../../features/redux/hooks';

const TRANSITION_DURATION_MS = 180;

export const useTransitionDurationMs = (): number =>
  useAppSelector(selectIsReducedMotion) ? 0 : TRANSITION_DURATION_MS;
