import type { Cancel, Scheduler } from '../scheduler/createScheduler';
import type { Logger } from './createLogger';

const RETRY_DELAYS_MS = [500, 5000, 30_000];

type Command = () => Promise<unknown>;

export type CommandRunner = {
  /** Resolves false, after logging, when command rejects. */
  tryCommand(name: string, command: Command): Promise<boolean>;
  /** For idempotent commands that copy state to Kotlin. Cancel it when that state changes. */
  runWithRetry(name: string, command: Command): Cancel;
};

export const createCommandRunner = (
  logger: Logger,
  scheduler: Scheduler,
): CommandRunner => {
  const tryCommand = async (
    name: string,
    command: Command,
  ): Promise<boolean> => {
    try {
      await command();
      return true;
    } catch (error) {
      logger.logError(name, error);
      return false;
    }
  };

  const runWithRetry = (name: string, command: Command): Cancel => {
    let isCancelled = false;
    let cancelRetry: Cancel | undefined;

    const runAttempt = async (attemptIndex: number): Promise<void> => {
      const hasSucceeded = await tryCommand(name, command);
      const delayMs = RETRY_DELAYS_MS[attemptIndex];
      if (!hasSucceeded && !isCancelled && delayMs !== undefined) {
        cancelRetry = scheduler.startTimeout(
          () => runAttempt(attemptIndex + 1),
          delayMs,
        );
      }
    };

    runAttempt(0);
    return () => {
      isCancelled = true;
      cancelRetry?.();
    };
  };

  return { tryCommand, runWithRetry };
};
