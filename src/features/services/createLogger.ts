export type Logger = {
  logError(operationName: string, error: unknown): void;
};

// error.message is left out, because it can quote another app's text.
const describeError = (error: unknown): string => {
  if (!(error instanceof Error)) {
    return typeof error;
  }
  return 'code' in error ? `${error.name} (${error.code})` : error.name;
};

export const createLogger = (writeLog: (line: string) => void): Logger => ({
  logError: (operationName, error) =>
    writeLog(`${operationName} failed: ${describeError(error)}`),
});
