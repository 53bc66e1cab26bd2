import type { Spec } from '../../src/shared/native/NativeImages';
import type { FakeApps } from './fakeApps';
import { drawAppIcon, drawArtwork } from './svgImages';

export const createFakeImages = (apps: FakeApps): Spec => ({
  loadImage: async imageId => drawArtwork(imageId),
  loadAppIcon: async packageName => {
    const app = apps.findApp(packageName);
    return app ? drawAppIcon(packageName, app.label) : null;
  },
});
