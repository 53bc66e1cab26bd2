import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export const findChromium = (): string => {
  const { CHROMIUM_PATH, PATH = '' } = process.env;
  if (CHROMIUM_PATH) {
    if (!existsSync(CHROMIUM_PATH)) {
      throw new Error(
        `CHROMIUM_PATH must be an existing file, received ${CHROMIUM_PATH}`,
      );
    }
    return CHROMIUM_PATH;
  }

  const executablePath = EXECUTABLE_NAMES.flatMap(name =>
    PATH.split(delimiter).map(directory => join(directory, name)),
  ).find(existsSync);
  if (!executablePath) {
    throw new Error(
      `PATH contains none of ${EXECUTABLE_NAMES.join(', ')}. Install Chromium, or set CHROMIUM_PATH to its executable.`,
    );
  }
  return executablePath;
};
