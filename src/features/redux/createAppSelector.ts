import { createSelectorCreator, lruMemoize } from '@reduxjs/toolkit';

import type { RootState } from './store';

/** Caches one result. The default memoizer keeps a result for every primitive input it has seen. */
export const createAppSelector = createSelectorCreator({
  memoize: lruMemoize,
  argsMemoize: lruMemoize,
}).withTypes<RootState>();
