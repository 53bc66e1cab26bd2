import type { ImageHandle } from '../../shared/native/NativeNotifications';

// The store holds these references. Only the image loader holds pixels.
export const IMAGE_SCHEME = 'image:';
export const APP_ICON_SCHEME = 'app-icon:';

// Players publish a transparent 1 × 1 bitmap for "no cover".
const MIN_IMAGE_SIZE_PX = 2;

export const getImageUri = (
  handle: ImageHandle | null | undefined,
): string | null =>
  handle && Math.min(handle.widthPx, handle.heightPx) >= MIN_IMAGE_SIZE_PX
    ? IMAGE_SCHEME + handle.id
    : null;

export const getAppIconUri = (packageName: string): string =>
  APP_ICON_SCHEME + packageName;
