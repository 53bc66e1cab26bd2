export type NumberRange = { min: number; max: number };

export const clampNumber = (value: number, { min, max }: NumberRange): number =>
  Math.min(max, Math.max(min, value));
