import * as v from 'valibot';

import type { NumberRange } from '../../shared/math/clampNumber';

export const POSITIONS = ['left', 'center', 'right'] as const;
export const THEMES = ['dark', 'neon', 'minimal'] as const;
export const ANIMATION_SPEEDS = ['slow', 'normal', 'fast'] as const;

export const SETTING_RANGES = {
  widthDp: { min: 90, max: 260 },
  heightDp: { min: 28, max: 48 },
  offsetDp: { min: 0, max: 80 },
  lowBatteryPct: { min: 5, max: 30 },
  autoCollapseSec: { min: 2, max: 10 },
};

export const createIntegerSchema = ({
  min,
  max,
}: NumberRange): v.GenericSchema<number> =>
  v.pipe(v.number(), v.integer(), v.minValue(min), v.maxValue(max));

const colorSchema = v.pipe(v.string(), v.regex(/^#[0-9A-F]{6}$/));
const minuteOfDaySchema = createIntegerSchema({ min: 0, max: 24 * 60 - 1 });

/** Shared by the forms and by storage. */
export const pillSettingsSchema = v.object({
  id: v.literal(1),
  enabled: v.boolean(),
  position: v.picklist(POSITIONS),
  widthDp: createIntegerSchema(SETTING_RANGES.widthDp),
  heightDp: createIntegerSchema(SETTING_RANGES.heightDp),
  offsetDp: createIntegerSchema(SETTING_RANGES.offsetDp),
  textColor: colorSchema,
  glowColor: colorSchema,
  theme: v.picklist(THEMES),
  animSpeed: v.picklist(ANIMATION_SPEEDS),
  lowBatteryPct: createIntegerSchema(SETTING_RANGES.lowBatteryPct),
  autoCollapseSec: createIntegerSchema(SETTING_RANGES.autoCollapseSec),
  hideOnLock: v.boolean(),
  crashReports: v.boolean(),
  quietHoursEnabled: v.boolean(),
  quietHoursStartMinute: minuteOfDaySchema,
  quietHoursEndMinute: minuteOfDaySchema,
  updatedAt: v.string(),
});

export type PillSettings = v.InferOutput<typeof pillSettingsSchema>;

/** The settings that the Customise screen edits and that a pill needs to draw itself. */
export type PillAppearance = Pick<
  PillSettings,
  | 'position'
  | 'widthDp'
  | 'heightDp'
  | 'offsetDp'
  | 'textColor'
  | 'glowColor'
  | 'theme'
  | 'animSpeed'
>;

/** On a display with a cutout, fitToCamera replaces position, heightDp and offsetDp. */
export const DEFAULT_SETTINGS: PillSettings = {
  id: 1,
  enabled: true,
  position: 'center',
  widthDp: 220,
  heightDp: 36,
  offsetDp: 8,
  textColor: '#FFFFFF',
  glowColor: '#8FB8FF',
  theme: 'dark',
  animSpeed: 'normal',
  lowBatteryPct: 15,
  autoCollapseSec: 5,
  hideOnLock: true,
  crashReports: false,
  quietHoursEnabled: false,
  quietHoursStartMinute: 22 * 60,
  quietHoursEndMinute: 7 * 60,
  updatedAt: new Date(0).toISOString(),
};

/** ` 12ab45` becomes `#12AB45`. Returns null when input is not a six-digit colour. */
export const parseColorInput = (input: string): string | null => {
  const color = `#${input.trim().replace(/^#/, '').toUpperCase()}`;
  return v.is(colorSchema, color) ? color : null;
};
