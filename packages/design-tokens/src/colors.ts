/** The hero card and artwork look the same in both themes. */
const heroColors = {
  heroBackground: '#1E3A5F',
  heroSurface: 'rgba(252, 250, 245, 0.08)',
  heroBorder: 'rgba(252, 250, 245, 0.14)',
  heroText: '#FCFAF5',
  heroTextSecondary: '#E4E9F0',
  heroLabel: '#EBCB8B',
  heroAccent: '#E3BA6A',
  heroButton: '#F2E5C4',
  onHeroButton: '#1B2230',
};

export const lightColors = {
  background: '#F5F1E8',
  surface: '#FCFAF5',
  surfaceMuted: '#ECE6D8',
  text: '#1B2230',
  textSecondary: '#4B5364',
  textTertiary: '#5F6675',
  border: '#E0D9C8',
  borderStrong: '#8B877C',
  primary: '#1E3A5F',
  onPrimary: '#FCFAF5',
  primaryMuted: '#E1E7EF',
  accent: '#B07C22',
  accentText: '#7A5612',
  accentMuted: '#F2E5C4',
  danger: '#A03E2E',
  dangerMuted: '#F6E3DD',
  backdrop: 'rgba(14, 19, 28, 0.55)',
  snackbar: '#1B2230',
  shadow: 'rgba(14, 19, 28, 0.28)',
  ...heroColors,
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  background: '#0E131C',
  surface: '#161D29',
  surfaceMuted: '#1F2837',
  text: '#F1EDE3',
  textSecondary: '#C0C5CF',
  textTertiary: '#99A1B0',
  border: '#293344',
  borderStrong: '#66728A',
  primary: '#E3BA6A',
  onPrimary: '#1A1408',
  primaryMuted: '#2E2A20',
  accent: '#E3BA6A',
  accentText: '#E3BA6A',
  accentMuted: '#2E2A20',
  danger: '#EB9384',
  dangerMuted: '#38221F',
  backdrop: 'rgba(4, 6, 10, 0.66)',
  snackbar: '#2F3B50',
  shadow: 'rgba(4, 6, 10, 0.6)',
  ...heroColors,
};

/** Backgrounds for collection covers and avatars. */
export const coverColors = {
  blue: '#1E3A5F',
  red: '#5E2F2B',
  green: '#1F4A45',
  gray: '#2B303B',
  purple: '#43345A',
  brown: '#6A4420',
};

export const skylineColors = {
  morning: { skyTop: '#1B3559', skyBottom: '#3B5A80', backRow: '#27446B', frontRow: '#14273F' },
  midday: { skyTop: '#1E4470', skyBottom: '#2F6294', backRow: '#21507F', frontRow: '#15304F' },
  evening: { skyTop: '#0E131C', skyBottom: '#262F4D', backRow: '#1A2238', frontRow: '#0A0E16' },
};
