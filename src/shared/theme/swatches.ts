/** The colours that Customise offers. Each text colour is readable on every pill theme. */
export const SWATCHES = {
  textColor: [
    { name: 'white', color: '#FFFFFF' },
    { name: 'blue', color: '#BFD8FF' },
    { name: 'violet', color: '#DCC9FF' },
    { name: 'pink', color: '#FFC7E6' },
    { name: 'amber', color: '#FFE2A8' },
    { name: 'green', color: '#B5F5D0' },
  ],
  glowColor: [
    { name: 'blue', color: '#8FB8FF' },
    { name: 'violet', color: '#B48CFF' },
    { name: 'pink', color: '#FF7AC6' },
    { name: 'red', color: '#FF5A5F' },
    { name: 'amber', color: '#FFB13D' },
    { name: 'green', color: '#3DDC84' },
  ],
} as const;
