import { type ReactElement, useEffect, useRef, useState } from 'react';
import { type LayoutChangeEvent, View } from 'react-native';

import type { VisualizerProps } from '../../src/shared/native/VisualizerNativeComponent';

const BAR_WIDTH_RATIO = 0.6;

const drawBars = (
  context: CanvasRenderingContext2D,
  heightRatios: number[],
): void => {
  const { width, height } = context.canvas;
  const columnWidth = width / heightRatios.length;
  const barWidth = columnWidth * BAR_WIDTH_RATIO;

  context.clearRect(0, 0, width, height);
  context.beginPath();
  heightRatios.forEach((heightRatio, index) => {
    const barHeight = Math.max(heightRatio * height, barWidth);
    const left = index * columnWidth + (columnWidth - barWidth) / 2;
    context.roundRect(
      left,
      (height - barHeight) / 2,
      barWidth,
      barHeight,
      barWidth / 2,
    );
  });
  context.fill();
};

/** Stands in for the native view: it plays the keyframes without a React commit. */
export const CanvasVisualizer = ({
  keyframes,
  barCount,
  frameIntervalMs,
  barColor,
  isPlaying,
  ...viewProps
}: VisualizerProps): ReactElement => {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const [size, setSize] = useState({ width: 0, height: 0 });

  // Resizing clears the canvas, so size is a dependency.
  useEffect(() => {
    const context = canvasRef.current?.getContext('2d');
    if (!context) {
      return undefined;
    }
    let offset = 0;
    const drawNextFrame = (): void => {
      drawBars(context, keyframes.slice(offset, offset + barCount));
      offset = (offset + barCount) % keyframes.length;
    };

    context.fillStyle = String(barColor);
    drawNextFrame();
    const intervalId = isPlaying
      ? window.setInterval(drawNextFrame, frameIntervalMs)
      : undefined;
    return () => window.clearInterval(intervalId);
  }, [keyframes, barCount, frameIntervalMs, barColor, isPlaying, size]);

  const handleLayout = ({ nativeEvent }: LayoutChangeEvent): void =>
    setSize(nativeEvent.layout);

  return (
    <View {...viewProps} testID={undefined} onLayout={handleLayout}>
      <canvas
        ref={canvasRef}
        className="visualizer"
        width={size.width * window.devicePixelRatio}
        height={size.height * window.devicePixelRatio}
        data-testid="visualizer"
        data-playing={isPlaying}
      />
    </View>
  );
};
