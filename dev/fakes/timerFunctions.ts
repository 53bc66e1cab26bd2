export type TimerHandle = ReturnType<typeof setTimeout>;

export type TimerFunctions = {
  setTimeout(callback: () => void, delayMs: number): TimerHandle;
  clearTimeout(handle: TimerHandle | undefined): void;
};

/** Reads the globals on each call, so that fake timers installed later also apply. */
export const GLOBAL_TIMERS: TimerFunctions = {
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs),
  clearTimeout: handle => clearTimeout(handle),
};
