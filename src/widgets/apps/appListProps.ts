import type { FlatListProps } from 'react-native';

import type { AppReference } from '../../features/apps/allowedAppsSlice';

export const getAppKey = (app: AppReference): string => app.packageName;

/** Shared by the searchable lists. The small window bounds the mounted rows and loaded icons. */
export const APP_LIST_PROPS = {
  keyExtractor: getAppKey,
  initialNumToRender: 12,
  windowSize: 5,
  keyboardDismissMode: 'on-drag',
  keyboardShouldPersistTaps: 'handled',
  contentContainerStyle: { paddingVertical: 8 },
} satisfies Partial<FlatListProps<AppReference>>;
