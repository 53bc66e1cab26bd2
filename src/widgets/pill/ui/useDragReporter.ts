import { useCallback, useEffect, useRef } from 'react';

import { setDragging } from '../../../features/pill/pillSlice';
import { useAppDispatch } from '../../../features/redux/hooks';

/** Reports a drag, which suspends auto-collapse. Unmounting ends it too. */
export const useDragReporter = (): ((isDragging: boolean) => void) => {
  const dispatch = useAppDispatch();
  const isDraggingRef = useRef(false);

  const reportDragging = useCallback(
    (isDragging: boolean): void => {
      if (isDragging !== isDraggingRef.current) {
        isDraggingRef.current = isDragging;
        dispatch(setDragging(isDragging));
      }
    },
    [dispatch],
  );

  useEffect(() => () => reportDragging(false), [reportDragging]);

  return reportDragging;
};
