import { lru } from 'tiny-lru';

import type { BridgeModules } from '../../shared/native/bridgeModules';
import type { Logger } from '../services/createLogger';
import { APP_ICON_SCHEME, IMAGE_SCHEME } from './imageUri';

const MAX_CACHED_IMAGE_COUNT = 150;

export type ImageLoader = {
  /** null while the image is not loaded. */
  getCachedDataUri(imageUri: string): string | null;
  /** Resolves null when the image is unavailable. */
  loadDataUri(imageUri: string): Promise<string | null>;
};

export const createImageLoader = (
  images: BridgeModules['images'],
  logger: Logger,
): ImageLoader => {
  const cache = lru<string>(MAX_CACHED_IMAGE_COUNT);
  const pendingRequests = new Map<string, Promise<string | null>>();

  const getCachedDataUri = (imageUri: string): string | null =>
    cache.get(imageUri) ?? null;

  const requestDataUri = async (imageUri: string): Promise<string | null> => {
    try {
      const dataUri = await (imageUri.startsWith(APP_ICON_SCHEME)
        ? images.loadAppIcon(imageUri.slice(APP_ICON_SCHEME.length))
        : images.loadImage(imageUri.slice(IMAGE_SCHEME.length)));
      if (dataUri !== null) {
        cache.set(imageUri, dataUri);
      }
      return dataUri;
    } catch (error) {
      logger.logError('loadImage', error);
      return null;
    } finally {
      pendingRequests.delete(imageUri);
    }
  };

  const loadDataUri = async (imageUri: string): Promise<string | null> => {
    if (cache.has(imageUri)) {
      return getCachedDataUri(imageUri);
    }
    const request = pendingRequests.get(imageUri) ?? requestDataUri(imageUri);
    pendingRequests.set(imageUri, request);
    return request;
  };

  return { getCachedDataUri, loadDataUri };
};
