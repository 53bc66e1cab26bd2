import type { TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

export interface Spec extends TurboModule {
  /**
   * Resolves true after delayMs of uptime, or false when cancelled. Unlike a JavaScript timer,
   * it fires while the ReactHost is paused.
   */
  startTimeout(timeoutId: number, delayMs: number): Promise<boolean>;
  cancelTimeout(timeoutId: number): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('LozengeScheduler');
