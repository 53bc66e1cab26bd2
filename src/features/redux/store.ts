import {
  configureStore,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';

import type { Services } from '../services/createServices';
import { rootReducer, type RootState } from './rootReducer';

export type { RootState };
export type AppDispatch = ThunkDispatch<RootState, Services, UnknownAction>;
export type AppStore = Omit<Store<RootState>, 'dispatch'> & {
  dispatch: AppDispatch;
};
export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  Services,
  UnknownAction
>;

export const createAppStore = (services: Services): AppStore =>
  configureStore({
    reducer: rootReducer,
    // The developer tools and both checks would print notification content.
    devTools: false,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        immutableCheck: false,
        serializableCheck: false,
      }),
    // Auto-batching waits for an animation frame, which never comes while the host is paused.
    enhancers: getDefaultEnhancers => getDefaultEnhancers({ autoBatch: false }),
  });
