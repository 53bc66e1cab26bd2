import type { CodegenTypes, TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

export type RawBattery = {
  level: number;
  scale: number;
  /** BatteryManager.BATTERY_STATUS_* */
  status: number;
  isPlugged: boolean;
  /** The charger's advertised limits; 0 when absent. */
  maxChargingMicroamps: number;
  maxChargingMicrovolts: number;
  /** BATTERY_PROPERTY_CURRENT_NOW: µA or mA, with either sign. null when unsupported. */
  currentNow: number | null;
  voltageMillivolts: number;
  /** -1 when unknown. */
  chargeTimeRemainingMs: number;
};

export interface Spec extends TurboModule {
  /**
   * Emitted when level, status, isPlugged or the advertised limits differ. A change of voltage
   * or temperature alone does not wake JavaScript.
   */
  readonly onBatteryChanged: CodegenTypes.EventEmitter<RawBattery>;

  /** Emits the current values, on every call. */
  startEvents(): Promise<void>;
  stopEvents(): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('LozengeBattery');
