import BatteryWarningIcon from 'lucide-static/icons/battery-warning.svg';
import CopyIcon from 'lucide-static/icons/copy.svg';
import ShieldAlertIcon from 'lucide-static/icons/shield-alert.svg';

import type { HelpTopic } from '../../features/navigation/routes';
import type { IconSource } from '../../shared/ui/Icon';

export const HELP_ICONS: Record<HelpTopic, IconSource> = {
  popUps: CopyIcon,
  background: BatteryWarningIcon,
  restricted: ShieldAlertIcon,
};
