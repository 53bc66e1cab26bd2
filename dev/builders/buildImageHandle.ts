import type { ImageHandle } from '../../src/shared/native/NativeNotifications';
import { applyOverrides } from './deepPartial';

const DEFAULT_IMAGE: ImageHandle = { id: 'image', widthPx: 256, heightPx: 256 };

/** Every image field is nullable, so absent overrides give null. */
export const buildImageHandle = (
  overrides: Partial<ImageHandle> | null | undefined,
): ImageHandle | null =>
  overrides ? applyOverrides(DEFAULT_IMAGE, overrides) : null;
