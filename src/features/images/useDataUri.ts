import { useEffect, useMemo, useState } from 'react';

import { useServices } from '../services/useServices';

type LoadedImage = { imageUri: string; dataUri: string };

/** Resolves an `image:` or `app-icon:` URI. Returns null while it loads or is unavailable. */
export const useDataUri = (imageUri: string | null): string | null => {
  const { imageLoader } = useServices();
  const [loadedImage, setLoadedImage] = useState<LoadedImage | null>(null);
  const cachedDataUri = useMemo(
    () => imageUri && imageLoader.getCachedDataUri(imageUri),
    [imageLoader, imageUri],
  );

  useEffect(() => {
    if (imageUri === null || cachedDataUri !== null) {
      return undefined;
    }
    let isCurrent = true;
    imageLoader.loadDataUri(imageUri).then(dataUri => {
      if (isCurrent && dataUri !== null) {
        setLoadedImage({ imageUri, dataUri });
      }
    });
    return () => {
      isCurrent = false;
    };
  }, [imageLoader, imageUri, cachedDataUri]);

  return loadedImage?.imageUri === imageUri
    ? loadedImage.dataUri
    : cachedDataUri;
};
