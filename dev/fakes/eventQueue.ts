import type { TimerFunctions, TimerHandle } from './timerFunctions';

export type EventQueue = {
  enqueue(deliver: () => void): void;
  hasPendingEvents(): boolean;
  /** Delivers the oldest pending event now, so that a test need not advance the clock. */
  deliverNextEvent(): void;
  clear(): void;
};

/** Delivers each event in its own task and in order, as the bridge does. */
export const createEventQueue = (timers: TimerFunctions): EventQueue => {
  const pendingEvents: { deliver: () => void; handle: TimerHandle }[] = [];

  const deliverOldestEvent = (): void => pendingEvents.shift()?.deliver();

  return {
    enqueue: deliver => {
      pendingEvents.push({
        deliver,
        handle: timers.setTimeout(deliverOldestEvent, 0),
      });
    },
    hasPendingEvents: () => pendingEvents.length > 0,
    deliverNextEvent: () => {
      timers.clearTimeout(pendingEvents[0]?.handle);
      deliverOldestEvent();
    },
    clear: () => {
      pendingEvents
        .splice(0)
        .forEach(({ handle }) => timers.clearTimeout(handle));
    },
  };
};
