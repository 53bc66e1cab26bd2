import { LISTENER_MODULE_KEYS, type ModuleKey } from '../modules/modulesSlice';
import type { ServiceStatus } from '../overlay/overlayEvents';

/** The permissions that run a service. */
export const SERVICE_PERMISSIONS = ['accessibility', 'notifications'] as const;
/** In the order of the onboarding steps. */
export const PERMISSIONS = [...SERVICE_PERMISSIONS, 'phone'] as const;

export type ServicePermission = (typeof SERVICE_PERMISSIONS)[number];
export type Permission = (typeof PERMISSIONS)[number];

/** `disconnected` means granted, with a service that Android has not bound. */
export type PermissionState = 'granted' | 'disconnected' | 'missing';

type ServiceFault = {
  permission: ServicePermission;
  state: Exclude<PermissionState, 'granted'>;
};

const getServiceState = (
  isGranted: boolean,
  isConnected: boolean,
): PermissionState => {
  if (!isGranted) {
    return 'missing';
  }
  return isConnected ? 'granted' : 'disconnected';
};

export const getPermissionState = (
  status: ServiceStatus,
  permission: Permission,
): PermissionState => {
  switch (permission) {
    case 'accessibility':
      return getServiceState(status.isAccessibilityGranted, status.overlay);
    case 'notifications':
      return getServiceState(
        status.isNotificationAccessGranted,
        status.listener,
      );
    case 'phone':
      return status.isPhoneGranted ? 'granted' : 'missing';
  }
};

/** The first of permissions whose service is not running. */
export const findServiceFault = (
  status: ServiceStatus,
  permissions: readonly ServicePermission[] = SERVICE_PERMISSIONS,
): ServiceFault | null => {
  for (const permission of permissions) {
    const state = getPermissionState(status, permission);
    if (state !== 'granted') {
      return { permission, state };
    }
  }
  return null;
};

export const findModuleFault = (
  status: ServiceStatus,
  moduleKey: ModuleKey,
): ServiceFault | null =>
  findServiceFault(
    status,
    LISTENER_MODULE_KEYS.includes(moduleKey)
      ? ['notifications', 'accessibility']
      : ['accessibility'],
  );
