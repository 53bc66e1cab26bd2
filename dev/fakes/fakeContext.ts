import type { EventQueue } from './eventQueue';
import type { TimerFunctions } from './timerFunctions';

/** What the fake modules of one device share. */
export type FakeContext = {
  timers: TimerFunctions;
  eventQueue: EventQueue;
  /** Registers the reset of state that the phone keeps in the app's process. */
  onProcessDeath(listener: () => void): void;
  /** Reports a change of the status, device state or window to the browser preview. */
  notifyChange(): void;
};
