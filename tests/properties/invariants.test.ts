import { screen } from '@testing-library/react-native';
import fc from 'fast-check';

import {
  getCallArguments,
  measureCard,
  renderOverlay,
  startApp,
} from '../../dev/testing';
import { selectHubItems } from '../../src/features/pill/itemSelectors';
import { selectScene } from '../../src/features/pill/sceneSelectors';
import {
  createSequenceArbitrary,
  PACKAGE_NAMES,
  type Step,
  STEPS,
} from './steps';

const SEED = 20_260_101;
const RUN_COUNT = 60;
// A run that renders is far slower than one on the store alone.
const RENDERED_RUN_COUNT = 15;
const OPTIONS = { allowedPackages: PACKAGE_NAMES };

const assertProperty = (
  frequentSteps: fc.Arbitrary<Step>[],
  checkSequence: (steps: Step[]) => Promise<void>,
  numRuns = RUN_COUNT,
) =>
  fc.assert(
    fc
      .asyncProperty(createSequenceArbitrary(frequentSteps), checkSequence)
      .afterEach(() => {
        jest.clearAllTimers();
      }),
    { seed: SEED, numRuns },
  );

test('the primary item has the highest priority of those that are not hub-only', () =>
  assertProperty(
    [
      STEPS.postNotification,
      STEPS.setPlaying,
      STEPS.setBattery,
      STEPS.tapOutside,
    ],
    async steps => {
      const app = await startApp(OPTIONS);
      for (const step of steps) {
        await step.perform(app);

        const scene = selectScene(app.store.getState());
        const priorities = selectHubItems(app.store.getState())
          .filter(item => !item.isHubOnly)
          .map(item => item.priority);
        if (scene.kind === 'collapsed') {
          expect(scene.item.priority).toBe(Math.max(...priorities));
        }
      }
    },
  ));

test('the hub holds at most 20 items', () =>
  assertProperty([STEPS.postNotification, STEPS.setPlaying], async steps => {
    const app = await startApp(OPTIONS);
    for (const step of steps) {
      await step.perform(app);

      expect(selectHubItems(app.store.getState()).length).toBeLessThanOrEqual(
        20,
      );
    }
  }));

test('a removed or disallowed notification is never shown', () =>
  assertProperty(
    [
      STEPS.postDownload,
      STEPS.postSummary,
      STEPS.removeNotification,
      STEPS.advanceTime,
    ],
    async steps => {
      const app = await startApp(OPTIONS);
      for (const step of steps) {
        await step.perform(app);

        const state = app.store.getState();
        const allowedKeys = app.device
          .getActiveNotifications()
          .filter(({ packageName }) => state.allowedApps[packageName]?.enabled)
          .map(({ key }) => key);
        const shownKeys = selectHubItems(state).flatMap(item =>
          'key' in item ? item.key : [],
        );
        expect(allowedKeys).toEqual(expect.arrayContaining(shownKeys));
      }
    },
  ));

test('a reply goes only to the key and conversation that it was typed for', () =>
  assertProperty(
    [STEPS.postMessage, STEPS.typeReply, STEPS.sendReply],
    async steps => {
      const app = await startApp(OPTIONS);
      for (const step of steps) {
        const validReplies = app.device
          .getActiveNotifications()
          .map(({ key, title }) => [key, 0, `${key} ${title}`]);
        app.device.clearRecordedCalls();
        await step.perform(app);

        expect(validReplies).toEqual(
          expect.arrayContaining(getCallArguments(app.device, 'sendReply')),
        );
      }
    },
  ));

test('a hidden pill is neither touchable nor focusable', () =>
  assertProperty(
    [STEPS.postMessage, STEPS.typeReply, STEPS.setDeviceState],
    async steps => {
      const app = await renderOverlay(OPTIONS);
      for (const step of steps) {
        await step.perform(app);
        await measureCard();

        if (screen.queryByTestId('pill') === null) {
          expect(app.device.getWindowState()).toMatchObject({
            layout: { touchBounds: [] },
            isFocusable: false,
          });
        }
      }
      screen.unmount();
    },
    RENDERED_RUN_COUNT,
  ));
