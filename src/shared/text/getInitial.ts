/** The first letter with its combining marks. Returns null for a name without letters. */
export const getInitial = (name: string): string | null =>
  name.match(/\p{L}\p{M}*/u)?.[0].toUpperCase() ?? null;
