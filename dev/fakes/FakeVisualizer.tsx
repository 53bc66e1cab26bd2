import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { VisualizerProps } from '../../src/shared/native/VisualizerNativeComponent';

/** Draws nothing. Tests read the props that the native view would receive. */
export const FakeVisualizer = (props: VisualizerProps): ReactElement => (
  <View {...props} testID="visualizer" />
);
