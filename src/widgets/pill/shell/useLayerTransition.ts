import { type ReactNode, useEffect, useRef, useState } from 'react';

import { useServices } from '../../../features/services/useServices';
import type { Rect } from '../../../shared/math/rect';

/** The content of the pill, at its final position on the display. */
export type Layer = {
  /** Content with the same key updates in place; a new key cross-fades. */
  key: string;
  frame: Rect;
  /** The content of a card or the hub decides the height, up to frame.heightDp. */
  isCard?: boolean;
  content: ReactNode;
};

type Transition = {
  key: string;
  /** Counts key changes, so that a key that returns is mounted and measured again. */
  sequence: number;
  outgoingLayer: Layer | null;
};

/** Keeps the previous layer for fadeOutMs after layer.key changes. */
export const useLayerTransition = (
  layer: Layer,
  fadeOutMs: number,
): Transition => {
  const { scheduler } = useServices();
  const committedLayerRef = useRef(layer);
  const [transition, setTransition] = useState<Transition>({
    key: layer.key,
    sequence: 0,
    outgoingLayer: null,
  });

  if (transition.key !== layer.key) {
    const previousLayer = committedLayerRef.current;
    setTransition({
      key: layer.key,
      sequence: transition.sequence + 1,
      outgoingLayer: previousLayer.content ? previousLayer : null,
    });
  }

  useEffect(() => {
    committedLayerRef.current = layer;
  });

  useEffect(
    () =>
      transition.outgoingLayer
        ? scheduler.startTimeout(
            () => setTransition({ ...transition, outgoingLayer: null }),
            fadeOutMs,
          )
        : undefined,
    [scheduler, transition, fadeOutMs],
  );

  return transition;
};
