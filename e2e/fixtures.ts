import { type Locator, type Page, test as baseTest } from '@playwright/test';

import type { DeviceEvent, MethodName, RecordedCall } from '../dev/fakes';
import type { ScenarioName } from '../dev/scenarios/scenarios';

type PreviewOptions = {
  width?: number;
  language?: string;
  cutout?: 'none' | 'left' | 'notch';
};

type Fixtures = {
  /** Resolves once the app has started and received the device's initial events. */
  openScenario(scenario: ScenarioName, options?: PreviewOptions): Promise<void>;
  /** Resolves once the event has been delivered. */
  emitEvent(event: DeviceEvent): Promise<void>;
  getRecordedCalls(): Promise<RecordedCall[]>;
  /** The argument list of each recorded call of method, oldest first. */
  getCallArguments(method: MethodName): Promise<unknown[][]>;
  /** The whole display. Its top left corner is the origin of the display coordinates. */
  phone: Locator;
  app: Locator;
  overlay: Locator;
};

const readRecordedCalls = (page: Page): Promise<RecordedCall[]> =>
  page.evaluate(() => window.fakeDevice.getRecordedCalls());

export const test = baseTest.extend<Fixtures>({
  openScenario: ({ page }, provide) =>
    provide(async (scenario, options = {}) => {
      const query = new URLSearchParams({ scenario });
      for (const [name, value] of Object.entries(options)) {
        query.set(name, String(value));
      }
      await page.goto(`/?${query}`);
      await page.waitForFunction(() => 'fakeDevice' in window);
      await page.evaluate(() => window.fakeDevice.ready);
    }),
  emitEvent: ({ page }, provide) =>
    provide(event =>
      page.evaluate(deviceEvent => {
        window.fakeDevice.emitEvent(deviceEvent);
        return window.fakeDevice.waitForDelivery();
      }, event),
    ),
  getRecordedCalls: ({ page }, provide) =>
    provide(() => readRecordedCalls(page)),
  getCallArguments: ({ page }, provide) =>
    provide(async method => {
      const calls = await readRecordedCalls(page);
      return calls
        .filter(call => call.method === method)
        .map(call => call.args);
    }),
  phone: ({ page }, provide) => provide(page.getByTestId('phone')),
  app: ({ page }, provide) => provide(page.getByTestId('activity')),
  overlay: ({ page }, provide) => provide(page.getByTestId('overlay')),
});

export { expect } from '@playwright/test';
