import type { BridgeModules } from '../../shared/native/bridgeModules';
import {
  createImageLoader,
  type ImageLoader,
} from '../images/createImageLoader';
import { createNativeOverlay } from '../overlay/createNativeOverlay';
import {
  createWindowController,
  type WindowController,
} from '../overlay/createWindowController';
import type { NativeOverlay } from '../overlay/NativeOverlay';
import { createScheduler, type Scheduler } from '../scheduler/createScheduler';
import {
  createPersistence,
  type Persistence,
} from '../storage/createPersistence';
import { type CommandRunner, createCommandRunner } from './createCommandRunner';
import { createLogger, type Logger } from './createLogger';
import type { AppDependencies } from './dependencies';

/** What thunks, observers and components use to cause side effects. */
export type Services = CommandRunner &
  Omit<AppDependencies, 'nativeModules' | 'storage' | 'writeLog'> & {
    overlay: NativeOverlay;
    overlayWindow: BridgeModules['overlayWindow'];
    windowController: WindowController;
    scheduler: Scheduler;
    imageLoader: ImageLoader;
    persistence: Persistence;
    logger: Logger;
  };

export const createServices = ({
  nativeModules,
  storage,
  writeLog,
  ...otherDependencies
}: AppDependencies): Services => {
  const logger = createLogger(writeLog);
  const scheduler = createScheduler(nativeModules.scheduler, logger);
  const commandRunner = createCommandRunner(logger, scheduler);
  const { overlayWindow } = nativeModules;
  return {
    ...otherDependencies,
    ...commandRunner,
    overlay: createNativeOverlay(nativeModules, scheduler, logger),
    overlayWindow,
    windowController: createWindowController(
      overlayWindow,
      scheduler,
      commandRunner,
    ),
    scheduler,
    imageLoader: createImageLoader(nativeModules.images, logger),
    persistence: createPersistence(storage, logger),
    logger,
  };
};
