export type DeepPartial<T> = T extends readonly (infer Element)[]
  ? DeepPartial<Element>[]
  : T extends object
    ? { [Key in keyof T]?: DeepPartial<T[Key]> }
    : T;

/** A shallow merge in which undefined keeps the default and null replaces it. */
export const applyOverrides = <T extends object>(
  defaults: T,
  overrides: Partial<T> = {},
): T => ({
  ...defaults,
  ...Object.fromEntries(
    Object.entries(overrides).filter(([, value]) => value !== undefined),
  ),
});
