import { act, screen } from '@testing-library/react-native';
import { Image } from 'react-native';

import type { DeepPartial } from '../../dev/builders';
import {
  getHubLabels,
  getPillButton,
  measureCard,
  renderOverlay,
  type StartOptions,
} from '../../dev/testing';
import { collapsePill, openHub } from '../../src/features/pill/pillThunks';
import type { RawMediaSession } from '../../src/shared/native/NativeMediaSessions';
import type { RawNotification } from '../../src/shared/native/NativeNotifications';

export type NotificationFields = DeepPartial<RawNotification>;
type SessionFields = DeepPartial<RawMediaSession>;

/** Longer than the summary delay, a transition and the minimum interval between alerts. */
export const SETTLE_MS = 1100;

/** renderOverlay, with shorthands for raw events. */
export const renderPill = async (options: StartOptions = {}) => {
  const startedApp = await renderOverlay(options);
  const { store, emitEvent } = startedApp;

  const glows = new Set([store.getState().pill.glow]);
  store.subscribe(() => glows.add(store.getState().pill.glow));

  return {
    ...startedApp,
    postNotification: async (notification: NotificationFields) => {
      await emitEvent({ event: 'raw_notification', notification });
      await measureCard();
    },
    removeNotification: (key: string) =>
      emitEvent({ event: 'notification_removed', key }),
    setSessions: (...sessions: SessionFields[]) =>
      emitEvent({ event: 'raw_media_sessions', sessions }),
    getAlertCount: () => [...glows].filter(glow => glow !== null).length,
    /** Opens the hub through the store, because hub-only items draw no pill to press. */
    readHubLabels: async () => {
      await act(async () => store.dispatch(openHub()));
      const labels = getHubLabels();
      await act(async () => store.dispatch(collapsePill()));
      return labels;
    },
  };
};

export type RenderedPill = Awaited<ReturnType<typeof renderPill>>;

export const getPillLabel = (): string =>
  getPillButton().props.accessibilityLabel;

export const queryButton = (name: string) =>
  screen.queryByRole('button', { name });

export const queryReplyField = () => screen.queryByPlaceholderText('Reply');

export const getImageUris = (): string[] =>
  screen.UNSAFE_queryAllByType(Image).map(image => image.props.source.uri);

/** Every text, input value and accessibility label, including those of hidden elements. */
export const getRenderedText = (): string =>
  screen.root
    .findAll(element => typeof element.type === 'string')
    .flatMap(({ children, props }) => [
      ...children,
      props.value,
      props.accessibilityLabel,
      props.accessibilityHint,
      props['aria-label'],
    ])
    .filter(value => typeof value === 'string')
    .join('\n');
