import type { NavigationAction } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { AppReference } from '../apps/allowedAppsSlice';
import type { Permission } from '../permissions/permissions';

export const HELP_TOPICS = ['popUps', 'background', 'restricted'] as const;

export type HelpTopic = (typeof HELP_TOPICS)[number];
type QuietHoursField = 'quietHoursStartMinute' | 'quietHoursEndMinute';

export type RouteParams = {
  Onboarding: { permission: Permission };
  Home: undefined;
  Customise: undefined;
  AppSelection: undefined;
  Timer: undefined;
  Shortcuts: undefined;
  Settings: undefined;

  AppOptionsSheet: AppReference;
  AppPickerSheet: undefined;
  ClearDataSheet: undefined;
  DiscardChangesSheet: { leaveAction: NavigationAction };
  HelpSheet: { topic: HelpTopic };
  PermissionSheet: { permission: Permission };
  QuietHoursSheet: { field: QuietHoursField };
  ResetSettingsSheet: undefined;
};

export type RouteProps<Name extends keyof RouteParams> = NativeStackScreenProps<
  RouteParams,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RouteParams {}
  }
}
