import type { CodegenTypes, TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

export type TelephonyState = { isRinging: boolean };

export interface Spec extends TurboModule {
  /** Emitted only while the phone permission is granted. */
  readonly onTelephonyStateChanged: CodegenTypes.EventEmitter<TelephonyState>;

  /** Emits the current state. Does nothing without the phone permission; call it again after a grant. */
  startEvents(): Promise<void>;
  stopEvents(): Promise<void>;
  acceptRingingCall(): Promise<void>;
  /**
   * Rejects unless the call state equals expectedState immediately before the command, because
   * TelecomManager.endCall ends the active call when nothing rings.
   */
  endCall(expectedState: 'ringing' | 'offHook'): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('LozengeTelecom');
