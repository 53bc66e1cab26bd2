import type {
  CodegenTypes,
  ColorValue,
  HostComponent,
  ViewProps,
} from 'react-native';
import { codegenNativeComponent } from 'react-native';

/**
 * Draws barCount vertically centred bars with round ends. Each bar takes 60% of its column.
 * While isPlaying is false the view draws the first frame and schedules nothing.
 */
export interface VisualizerProps extends ViewProps {
  /** Bar heights as fractions of the view's height: barCount values for each frame of the loop. */
  keyframes: ReadonlyArray<CodegenTypes.Double>;
  barCount: CodegenTypes.Int32;
  frameIntervalMs: CodegenTypes.Int32;
  barColor: ColorValue;
  isPlaying: boolean;
}

export default codegenNativeComponent<VisualizerProps>(
  'LozengeVisualizer',
) as HostComponent<VisualizerProps>;
