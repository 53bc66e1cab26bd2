import type { BridgeModules } from '../../src/shared/native/bridgeModules';

type ModuleName = keyof BridgeModules;

type MethodNameOf<Name extends ModuleName> = Exclude<
  keyof BridgeModules[Name] & string,
  `on${Capitalize<string>}` | 'getConstants'
>;

export type MethodName = {
  [Name in ModuleName]: MethodNameOf<Name>;
}[ModuleName];

/** Selects one module's method where several share a name: `battery.startEvents`. */
type QualifiedMethodName = {
  [Name in ModuleName]: `${Name}.${MethodNameOf<Name>}`;
}[ModuleName];

type NativeMethod = (...args: unknown[]) => Promise<unknown>;

export type RecordedCall = { method: string; args: unknown[] };

export type CallRecorderControls = {
  getRecordedCalls(): RecordedCall[];
  clearRecordedCalls(): void;
  /** Calls are still recorded, but reject without any effect until restoreMethod. */
  rejectMethod(name: MethodName | QualifiedMethodName, error?: Error): void;
  restoreMethod(name: MethodName | QualifiedMethodName): void;
};

type CallRecorder = {
  /** Once isProcessAlive returns false, a call is not recorded and never settles. */
  wrapModules(
    modules: BridgeModules,
    isProcessAlive: () => boolean,
  ): BridgeModules;
  controls: CallRecorderControls;
};

const EVENT_NAME_PATTERN = /^on[A-Z]/;

export const createCallRecorder = (): CallRecorder => {
  let calls: RecordedCall[] = [];
  const errorsByName = new Map<string, Error>();

  const wrapModule = (
    moduleName: string,
    module: object,
    isProcessAlive: () => boolean,
  ): object => {
    const wrapMethod =
      (method: string, implementation: NativeMethod): NativeMethod =>
      (...args) => {
        if (!isProcessAlive()) {
          return new Promise(() => {});
        }
        calls.push({ method, args });
        const error =
          errorsByName.get(`${moduleName}.${method}`) ??
          errorsByName.get(method);
        return error ? Promise.reject(error) : implementation(...args);
      };

    return Object.fromEntries(
      Object.entries(module).map(([name, member]) => [
        name,
        EVENT_NAME_PATTERN.test(name) ? member : wrapMethod(name, member),
      ]),
    );
  };

  return {
    wrapModules: (modules, isProcessAlive) =>
      Object.fromEntries(
        Object.entries(modules).map(([name, module]) => [
          name,
          wrapModule(name, module, isProcessAlive),
        ]),
      ) as BridgeModules,
    controls: {
      getRecordedCalls: () => [...calls],
      clearRecordedCalls: () => {
        calls = [];
      },
      rejectMethod: (name, error = new Error(`${name} failed`)) => {
        errorsByName.set(name, error);
      },
      restoreMethod: name => {
        errorsByName.delete(name);
      },
    },
  };
};
