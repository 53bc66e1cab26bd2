// Bidi and C0/C1 controls only: all of \p{C} would include U+200D, which joins emoji.
const CONTROL_CHARACTERS =
  /[\u061C\u200E\u200F\u202A-\u202E\u2066-\u2069]|[^\P{Cc}\n\t]/gu;
const LINE_BREAKS = /\r\n|[\r\v\f\u0085\u2028\u2029]/g;
// Left when Android or an app truncates text between the two code units of an emoji.
const UNPAIRED_HIGH_SURROGATES = /[\uD800-\uDBFF](?![\uDC00-\uDFFF])/g;

/** Removes the characters that would draw as placeholder glyphs or reorder adjacent text. */
export const cleanText = (text: string | null | undefined): string =>
  (text ?? '')
    .replace(LINE_BREAKS, '\n')
    .replace(CONTROL_CHARACTERS, '')
    .replace(UNPAIRED_HIGH_SURROGATES, '')
    .trim();

export const cleanLine = (text: string | null | undefined): string =>
  cleanText(text).replace(/\s+/g, ' ');

export const joinNonEmpty = (parts: string[], separator: string): string =>
  parts.filter(part => part !== '').join(separator);
