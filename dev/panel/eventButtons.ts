import type { RawNotification } from '../../src/shared/native/NativeNotifications';
import type { DeepPartial } from '../builders';
import type { DeviceEvent } from '../fakes';
import type { ButtonControl } from './controlTypes';

export type NotificationFields = DeepPartial<RawNotification>;

export const createEventButton = (
  label: string,
  event: DeviceEvent,
): ButtonControl => ({
  label,
  onClick: ({ device }) => device.emitEvent(event),
});

export const createNotificationButton = (
  label: string,
  notification: NotificationFields,
): ButtonControl =>
  createEventButton(label, { event: 'raw_notification', notification });

export const createRemovalButton = (
  label: string,
  predicate: (notification: RawNotification) => boolean,
): ButtonControl => ({
  label,
  onClick: ({ device }) =>
    device
      .getActiveNotifications()
      .filter(predicate)
      .forEach(({ key }) => device.removeNotification(key)),
});
