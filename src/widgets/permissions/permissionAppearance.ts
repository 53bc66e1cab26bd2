import BellIcon from 'lucide-static/icons/bell.svg';
import LayersIcon from 'lucide-static/icons/layers.svg';
import PhoneIcon from 'lucide-static/icons/phone.svg';

import type {
  Permission,
  PermissionState,
} from '../../features/permissions/permissions';
import type { ColorName } from '../../shared/theme/tokens';
import type { IconSource } from '../../shared/ui/Icon';

export const PERMISSION_ICONS: Record<Permission, IconSource> = {
  accessibility: LayersIcon,
  notifications: BellIcon,
  phone: PhoneIcon,
};

export const PERMISSION_STATE_COLORS: Record<PermissionState, ColorName> = {
  granted: 'success',
  disconnected: 'error',
  missing: 'error',
};
