import type { RawServiceStatus } from '../../shared/native/NativeServiceStatus';
import type { ServiceStatus } from '../overlay/overlayEvents';

export const parseServiceStatus = ({
  isOverlayConnected,
  isListenerConnected,
  ...status
}: RawServiceStatus): ServiceStatus => ({
  ...status,
  overlay: status.isAccessibilityGranted && isOverlayConnected,
  listener: status.isNotificationAccessGranted && isListenerConnected,
});
