import { addShortcut } from '../../src/features/shortcuts/shortcutsSlice';
import {
  startStopwatch,
  startTimer,
} from '../../src/features/timers/timerThunks';
import type { ControlGroup } from './controlTypes';

const SHORTCUTS = [
  { packageName: 'com.camera', label: 'Camera' },
  { packageName: 'com.maps', label: 'Maps' },
  { packageName: 'com.mail', label: 'Mail' },
  { packageName: 'com.notes', label: 'Notes' },
];

export const STORE_CONTROLS: ControlGroup = {
  title: 'User data',
  buttons: [
    {
      label: '10 s countdown',
      onClick: ({ store }) =>
        store.dispatch(startTimer({ durationMs: 10_000, label: 'Plank' })),
    },
    {
      label: '300 s countdown',
      onClick: ({ store }) =>
        store.dispatch(startTimer({ durationMs: 300_000, label: 'Tea' })),
    },
    {
      label: 'Count up',
      onClick: ({ store }) => store.dispatch(startStopwatch()),
    },
    {
      label: 'Pin four apps',
      onClick: ({ store }) =>
        SHORTCUTS.forEach(shortcut => store.dispatch(addShortcut(shortcut))),
    },
  ],
};
