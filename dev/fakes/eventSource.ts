import type { CodegenTypes } from 'react-native';

import type { FakeContext } from './fakeContext';

type Subscription = ReturnType<CodegenTypes.EventEmitter<void>>;

type Emitter<Payload> = {
  subscribe: CodegenTypes.EventEmitter<Payload>;
  emit(payload: Payload): void;
};

type EventSource = {
  start(): void;
  stop(): void;
  createEmitter<Payload = void>(): Emitter<Payload>;
};

// The bridge creates new objects for each event, so the app cannot rely on their identity.
const copyPayload = <Payload>(payload: Payload): Payload =>
  payload === undefined ? payload : JSON.parse(JSON.stringify(payload));

/** The events of one module. Nothing is emitted before start, after stop or while canEmit is false. */
export const createEventSource = (
  { eventQueue, onProcessDeath }: FakeContext,
  canEmit: () => boolean = () => true,
): EventSource => {
  let isStarted = false;

  const start = (): void => {
    isStarted = true;
  };

  const stop = (): void => {
    isStarted = false;
  };

  const createEmitter = <Payload>(): Emitter<Payload> => {
    const listeners = new Set<(payload: Payload) => void>();
    onProcessDeath(() => listeners.clear());

    const deliver = (payload: Payload): void => {
      if (isStarted) {
        [...listeners].forEach(listener => listener(payload));
      }
    };

    return {
      subscribe: listener => {
        listeners.add(listener);
        const remove = (): void => {
          listeners.delete(listener);
        };
        // The declared type has legacy members that a real subscription lacks too.
        return { remove } as Subscription;
      },
      emit: payload => {
        if (isStarted && canEmit()) {
          const payloadCopy = copyPayload(payload);
          eventQueue.enqueue(() => deliver(payloadCopy));
        }
      },
    };
  };

  onProcessDeath(stop);
  return { start, stop, createEmitter };
};
