import type { FakeDevice, MethodName } from '../fakes';

/** The argument list of each recorded call of method, oldest first. */
export const getCallArguments = (
  device: FakeDevice,
  method: MethodName,
): unknown[][] =>
  device
    .getRecordedCalls()
    .filter(call => call.method === method)
    .map(call => call.args);
