import type { TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

export interface Spec extends TurboModule {
  /** Resolves with a downscaled `data:` URI, or null when imageId is no longer cached. */
  loadImage(imageId: string): Promise<string | null>;
  /** Resolves with a `data:` URI, or null when packageName is not installed. */
  loadAppIcon(packageName: string): Promise<string | null>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('LozengeImages');
