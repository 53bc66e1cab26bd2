export const hasBit = (bitField: number, bit: number): boolean =>
  // eslint-disable-next-line no-bitwise -- Android reports flags as bit fields.
  (bitField & bit) !== 0;
