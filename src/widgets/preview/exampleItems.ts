import type { TFunction } from 'i18next';

import type { HubItem } from '../../features/pill/itemTypes';
import { MINUTE_MS, SECOND_MS } from '../../shared/time/units';

export type ExampleName = 'music' | 'message' | 'timer';

/** The examples are drawn as of this time. */
export const EXAMPLE_TIME_MS = 0;

const BASE_FIELDS = {
  id: 'example',
  priority: 0,
  postedAt: EXAMPLE_TIME_MS,
  isHubOnly: false,
};

export const createExampleItem = (
  name: ExampleName,
  t: TFunction<'pill'>,
  isPlaying: boolean,
): HubItem => {
  switch (name) {
    case 'music':
      return {
        ...BASE_FIELDS,
        type: 'music',
        sessionId: '',
        appLabel: '',
        title: t('example.track'),
        artist: '',
        artUri: null,
        playing: isPlaying,
      };
    case 'message':
      return {
        ...BASE_FIELDS,
        type: 'message',
        key: '',
        package: '',
        appLabel: '',
        title: t('example.sender'),
        senderName: '',
        text: t('example.message'),
        expandedText: '',
        iconUri: null,
        unread: 3,
        hasReply: false,
        actions: [],
        suggestedReplies: [],
        lockScreen: { visibility: 'public', publicVersion: null },
      };
    case 'timer':
      return {
        ...BASE_FIELDS,
        type: 'timer',
        timer: {
          id: '',
          kind: 'timer',
          label: '',
          state: 'running',
          durationMs: 6 * MINUTE_MS,
          accumulatedMs: 108 * SECOND_MS,
          startedAt: EXAMPLE_TIME_MS,
          changedAt: EXAMPLE_TIME_MS,
          laps: [],
          clock: null,
        },
      };
  }
};
