import { useEffect, useMemo, useRef } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';

import { useDragReporter } from './useDragReporter';

const ACTIVATION_DISTANCE_DP = 12;
// A fling counts as far as it would travel in this time.
const VELOCITY_PROJECTION_S = 0.1;
// Limited in time, because a TalkBack click arrives without a new touch.
const PRESS_SUPPRESSION_MS = 500;

export type Translation = { xDp: number; yDp: number };

type SwipeHandlers = {
  onPress: () => void;
  onMove?: (xDp: number) => void;
  /** translation is zero for a cancelled swipe. */
  onRelease: (translation: Translation) => void;
};

type Swipe = {
  gesture: PanGesture;
  /** For the Pressable inside the GestureDetector. A touch is a swipe or a press, never both. */
  handlePress: () => void;
};

export const useSwipe = (
  testId: string,
  axis: 'horizontal' | 'both',
  handlers: SwipeHandlers,
): Swipe => {
  const reportDragging = useDragReporter();
  const swipeEndedAtRef = useRef(0);
  // A new gesture object would cost a native update on every render.
  const handlersRef = useRef(handlers);
  useEffect(() => {
    handlersRef.current = handlers;
  });

  return useMemo(() => {
    const range: [number, number] = [
      -ACTIVATION_DISTANCE_DP,
      ACTIVATION_DISTANCE_DP,
    ];
    const pan = Gesture.Pan()
      .withTestId(testId)
      .runOnJS(true)
      .activeOffsetX(range)
      .onBegin(() => {
        swipeEndedAtRef.current = 0;
      })
      .onStart(() => reportDragging(true))
      .onUpdate(event => handlersRef.current.onMove?.(event.translationX))
      .onEnd((event, isCompleted) => {
        swipeEndedAtRef.current = Date.now();
        reportDragging(false);
        handlersRef.current.onRelease(
          isCompleted
            ? {
                xDp:
                  event.translationX + event.velocityX * VELOCITY_PROJECTION_S,
                yDp:
                  event.translationY + event.velocityY * VELOCITY_PROJECTION_S,
              }
            : { xDp: 0, yDp: 0 },
        );
      });
    return {
      gesture:
        axis === 'both' ? pan.activeOffsetY(range) : pan.failOffsetY(range),
      handlePress: () => {
        if (Date.now() - swipeEndedAtRef.current >= PRESS_SUPPRESSION_MS) {
          handlersRef.current.onPress();
        }
      },
    };
  }, [reportDragging, testId, axis]);
};
