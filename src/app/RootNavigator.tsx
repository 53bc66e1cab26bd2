import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { selectIsReducedMotion } from '../features/device/deviceSlice';
import type { RouteParams } from '../features/navigation/routes';
import { PERMISSIONS } from '../features/permissions/permissions';
import { useAppSelector } from '../features/redux/hooks';
import { AppOptionsSheet } from '../screens/apps/AppOptionsSheet';
import { AppSelectionScreen } from '../screens/apps/AppSelectionScreen';
import { CustomiseScreen } from '../screens/customise/CustomiseScreen';
import { DiscardChangesSheet } from '../screens/customise/DiscardChangesSheet';
import { HomeScreen } from '../screens/home/HomeScreen';
import { OnboardingScreen } from '../screens/permissions/OnboardingScreen';
import { PermissionSheet } from '../screens/permissions/PermissionSheet';
import { ClearDataSheet } from '../screens/settings/ClearDataSheet';
import { HelpSheet } from '../screens/settings/HelpSheet';
import { QuietHoursSheet } from '../screens/settings/QuietHoursSheet';
import { ResetSettingsSheet } from '../screens/settings/ResetSettingsSheet';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { AppPickerSheet } from '../screens/shortcuts/AppPickerSheet';
import { ShortcutsScreen } from '../screens/shortcuts/ShortcutsScreen';
import { TimerScreen } from '../screens/timer/TimerScreen';
import { useNavigationTheme } from './useNavigationTheme';

const Stack = createNativeStackNavigator<RouteParams>();

export const RootNavigator = (): ReactElement | null => {
  const theme = useNavigationTheme();
  const isLoaded = useAppSelector(state => state.storage.isLoaded);
  const isSetUp = useAppSelector(state => state.onboarding.isComplete);
  const isReducedMotion = useAppSelector(selectIsReducedMotion);
  const fadeAnimation = isReducedMotion ? 'none' : 'fade';

  if (!isLoaded) {
    return null;
  }

  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          animation: isReducedMotion ? 'none' : 'default',
          statusBarStyle: theme.dark ? 'light' : 'dark',
        }}
      >
        <Stack.Group screenOptions={{ statusBarStyle: 'light' }}>
          {isSetUp ? (
            <Stack.Screen name="Home" component={HomeScreen} />
          ) : (
            <Stack.Screen
              name="Onboarding"
              component={OnboardingScreen}
              initialParams={{ permission: PERMISSIONS[0] }}
              getId={({ params }) => params.permission}
              options={{ animation: fadeAnimation }}
            />
          )}
        </Stack.Group>
        {/* A new navigationKey closes these routes when the set-up ends or starts again. */}
        <Stack.Group navigationKey={isSetUp ? 'home' : 'onboarding'}>
          <Stack.Screen name="Customise" component={CustomiseScreen} />
          <Stack.Screen name="AppSelection" component={AppSelectionScreen} />
          <Stack.Screen name="Timer" component={TimerScreen} />
          <Stack.Screen name="Shortcuts" component={ShortcutsScreen} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Group
            screenOptions={{
              presentation: 'transparentModal',
              animation: fadeAnimation,
              statusBarStyle: 'light',
            }}
          >
            <Stack.Screen name="AppOptionsSheet" component={AppOptionsSheet} />
            <Stack.Screen name="AppPickerSheet" component={AppPickerSheet} />
            <Stack.Screen name="ClearDataSheet" component={ClearDataSheet} />
            <Stack.Screen
              name="DiscardChangesSheet"
              component={DiscardChangesSheet}
            />
            <Stack.Screen name="HelpSheet" component={HelpSheet} />
            <Stack.Screen name="PermissionSheet" component={PermissionSheet} />
            <Stack.Screen name="QuietHoursSheet" component={QuietHoursSheet} />
            <Stack.Screen
              name="ResetSettingsSheet"
              component={ResetSettingsSheet}
            />
          </Stack.Group>
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
};
