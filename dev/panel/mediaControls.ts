import type { ControlGroup } from './controlTypes';
import { createEventButton } from './eventButtons';

const TRACK = { title: 'Song A', artist: 'Band B', durationMs: 210_000 };

export const MEDIA_CONTROLS: ControlGroup = {
  title: 'Media session',
  buttons: [
    createEventButton('With art', {
      event: 'media',
      ...TRACK,
      artUri: 'file:///art.png',
      positionMs: 30_000,
    }),
    createEventButton('Without art', {
      event: 'media',
      ...TRACK,
      title: 'Demo Tape',
    }),
    createEventButton('Remote', {
      event: 'raw_media_sessions',
      sessions: [
        {
          metadata: {
            ...TRACK,
            title: 'Kitchen Radio',
            art: { id: 'remote-art' },
          },
          volume: { isRemote: true, currentLevel: 30, maxLevel: 100 },
        },
      ],
    }),
    createEventButton('End session', {
      event: 'raw_media_sessions',
      sessions: [],
    }),
  ],
  toggles: [
    {
      label: 'Ignore level writes',
      onChange: (device, isChecked) => device.setIgnoresVolumeWrites(isChecked),
    },
  ],
};
