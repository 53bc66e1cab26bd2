const getHue = (seed: string): number =>
  Array.from(seed).reduce(
    (hue, character) => (hue * 31 + character.charCodeAt(0) * 47) % 360,
    0,
  );

// react-native-web encodes a `;utf8,` URI a second time, so the charset is spelt out.
const createDataUri = (content: string): string =>
  `data:image/svg+xml;charset=utf-8,${encodeURIComponent(
    `<svg xmlns="http://www.w3.org/2000/svg" width="96" height="96" viewBox="0 0 96 96">${content}</svg>`,
  )}`;

/** A sunset whose colours depend only on imageId. */
export const drawArtwork = (imageId: string): string => {
  const hue = getHue(imageId);

  return createDataUri(`
    <linearGradient id="sky" x2="0.4" y2="1">
      <stop stop-color="hsl(${hue},75%,52%)"/>
      <stop offset="1" stop-color="hsl(${hue + 70},90%,68%)"/>
    </linearGradient>
    <rect width="96" height="96" fill="url(#sky)"/>
    <circle cx="60" cy="44" r="16" fill="#FFF" opacity="0.85"/>
    <path d="M0 66Q24 46 50 64T96 60V96H0Z" fill="hsl(${hue},55%,30%)" opacity="0.7"/>
    <path d="M0 82Q30 66 58 78T96 74V96H0Z" fill="hsl(${hue},55%,18%)"/>`);
};

export const drawAppIcon = (packageName: string, label: string): string => {
  // A character reference keeps an initial such as & valid in XML.
  const initial = `&#${(label || '?').toUpperCase().codePointAt(0)};`;

  return createDataUri(`
    <circle cx="48" cy="48" r="48" fill="hsl(${getHue(packageName)},62%,44%)"/>
    <text x="48" y="64" text-anchor="middle" font-family="sans-serif" font-size="46" font-weight="600" fill="#FFF">${initial}</text>`);
};
