import { startGlow } from '../pill/pillSlice';
import { selectScene } from '../pill/sceneSelectors';
import { observeStore } from '../redux/observeStore';
import type { AppStore, RootState } from '../redux/store';
import { selectSettings } from '../settings/settingsSlice';
import { selectBatteryLevel, selectIsBatteryLow } from './batterySelectors';
import { setLowBatteryLatch } from './lowBatteryLatchSlice';

const selectShouldGlow = (state: RootState): boolean =>
  !state.lowBatteryLatch.isSet &&
  state.modules.battery &&
  selectIsBatteryLow(state) &&
  ['collapsed', 'card', 'hub'].includes(selectScene(state).kind);

const selectShouldResetLatch = (state: RootState): boolean =>
  state.lowBatteryLatch.isSet &&
  (selectBatteryLevel(state) ?? 0) > selectSettings(state).lowBatteryPct;

/** Plays the low-battery glow once per discharge, when the pill is next visible. */
export const observeLowBattery = (store: AppStore): void => {
  observeStore(store, selectShouldGlow, shouldGlow => {
    if (shouldGlow) {
      store.dispatch(startGlow({ kind: 'lowBattery', startedAt: Date.now() }));
      store.dispatch(setLowBatteryLatch(true));
    }
  });

  observeStore(store, selectShouldResetLatch, shouldReset => {
    if (shouldReset) {
      store.dispatch(setLowBatteryLatch(false));
    }
  });
};
