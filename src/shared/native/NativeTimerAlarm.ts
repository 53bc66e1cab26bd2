import type { CodegenTypes, TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

export type TimerAlarm = { timerId: string };

export interface Spec extends TurboModule {
  readonly onAlarm: CodegenTypes.EventEmitter<TimerAlarm>;

  startEvents(): Promise<void>;
  /**
   * Replaces the one exact alarm. triggerAtMs is epoch ms. The alarm vibrates for at most 30 s,
   * even when JavaScript is not running.
   */
  scheduleAlarm(timerId: string, triggerAtMs: number): Promise<void>;
  /** Cancels the alarm and stops its vibration. */
  cancelAlarm(): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('LozengeTimerAlarm');
