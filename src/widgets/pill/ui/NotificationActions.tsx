import type { ReactElement } from 'react';

import { sendNotificationAction } from '../../../features/notifications/notificationActions';
import type { NotificationAction } from '../../../features/overlay/overlayEvents';
import { useAppDispatch } from '../../../features/redux/hooks';
import { ChipRow } from './ChipRow';

type NotificationActionsProps = {
  item: { key: string; actions: NotificationAction[] };
};

export const NotificationActions = ({
  item,
}: NotificationActionsProps): ReactElement => {
  const dispatch = useAppDispatch();
  return (
    <ChipRow
      chips={item.actions.map(({ label, actionIndex }) => ({
        label,
        onPress: () => dispatch(sendNotificationAction(item.key, actionIndex)),
      }))}
    />
  );
};
