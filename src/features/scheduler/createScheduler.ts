import type { BridgeModules } from '../../shared/native/bridgeModules';
import type { Logger } from '../services/createLogger';

export type Cancel = () => void;

/** Replaces setTimeout, which stops while the ReactHost is paused. */
export type Scheduler = {
  startTimeout(callback: () => void, delayMs: number): Cancel;
};

export const createScheduler = (
  nativeScheduler: BridgeModules['scheduler'],
  logger: Logger,
): Scheduler => {
  let nextTimeoutId = 1;

  return {
    startTimeout: (callback, delayMs) => {
      const timeoutId = nextTimeoutId++;
      let isPending = true;

      nativeScheduler
        .startTimeout(timeoutId, Math.max(0, Math.ceil(delayMs)))
        .then(hasFired => {
          if (hasFired && isPending) {
            isPending = false;
            callback();
          }
        })
        .catch(error => logger.logError('startTimeout', error));

      return () => {
        if (isPending) {
          isPending = false;
          nativeScheduler
            .cancelTimeout(timeoutId)
            .catch(error => logger.logError('cancelTimeout', error));
        }
      };
    },
  };
};
