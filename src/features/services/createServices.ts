import type { BridgeModules } from '../../shared/native/bridgeModules';
import {
  createImageLoader,
  type ImageLoader,
} from '../images/createImageLoader';
import { createNativeOverlay } from '../overlay/createNativeOverlay';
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
  return {
    ...otherDependencies,
    ...createCommandRunner(logger, scheduler),
    overlay: createNativeOverlay(nativeModules, scheduler, logger),
    overlayWindow: nativeModules.overlayWindow,
    scheduler,
    imageLoader: createImageLoader(nativeModules.images, logger),
    persistence: createPersistence(storage, logger),
    logger,
  };
};
