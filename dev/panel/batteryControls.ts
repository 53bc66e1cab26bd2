import { buildBattery } from '../builders';
import { convertBatterySample } from '../builders/sampleEvents';
import type { ButtonControl, ControlGroup } from './controlTypes';
import { createEventButton } from './eventButtons';

const MINUTE_MS = 60_000;

const createChargerButton = (
  label: string,
  isFast: boolean,
): ButtonControl => ({
  label,
  onClick: ({ device }) =>
    device.setBattery(
      buildBattery({
        ...convertBatterySample({ level: 54, charging: true, fast: isFast }),
        chargeTimeRemainingMs: (isFast ? 35 : 110) * MINUTE_MS,
      }),
    ),
});

export const BATTERY_CONTROLS: ControlGroup = {
  title: 'Power',
  buttons: [
    createChargerButton('5 W charger', false),
    createChargerButton('15 W charger', true),
    createEventButton('Nearly empty', { event: 'battery', level: 5 }),
    createEventButton('Unplugged', { event: 'battery', level: 80 }),
  ],
};
