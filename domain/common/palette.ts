// Shared with the server so that public pages and printouts match the app.
// A `-tint` is a background for its `-ink`; the fills carry `on-fill` text.

const fixedColors = {
  urgent: '#D32F2F',
  'urgent-deep': '#8E1B1B',
  warning: '#B45A1A',
  info: '#0973A8',
  good: '#206F3E',
  violet: '#6D44B8',
  neutral: '#475569',
  'on-fill': '#FFFFFF',
  'on-hero': '#FFFFFF',
  'on-hero-muted': '#CBD5E1',
  brass: '#E9B44C',
  scrim: '#030712',
};

const lightPalette = {
  ...fixedColors,
  page: '#F9FAFB',
  card: '#FFFFFF',
  hover: '#F7F8FA',
  divider: '#E5E7EB',
  outline: '#858D9B',
  title: '#101828',
  body: '#364153',
  meta: '#6A7282',
  primary: '#334155',
  'primary-hover': '#475569',
  'on-primary': '#FFFFFF',
  hero: '#334155',
  'hero-raised': '#475569',
  'hero-deep': '#273244',
  'neutral-tint': '#EBEFF4',
  'neutral-ink': '#334155',
  'urgent-tint': '#FDECEC',
  'urgent-ink': '#B42323',
  'warning-tint': '#FEF1DC',
  'warning-ink': '#92450F',
  'info-tint': '#E3F2FB',
  'info-ink': '#08628F',
  'good-tint': '#E4F4E9',
  'good-ink': '#206F3E',
  'violet-tint': '#F0EAFB',
  'violet-ink': '#6039A8',
};

export type ColorToken = keyof typeof lightPalette;
export type Palette = Record<ColorToken, string>;

const darkPalette: Palette = {
  ...fixedColors,
  page: '#101828',
  card: '#1E2939',
  hover: '#253246',
  divider: '#364153',
  outline: '#778296',
  title: '#F3F4F6',
  body: '#D1D5DC',
  meta: '#99A1AF',
  primary: '#E2E8F0',
  'primary-hover': '#CBD5E1',
  'on-primary': '#101828',
  hero: '#24324A',
  'hero-raised': '#364763',
  'hero-deep': '#1A2538',
  'neutral-tint': '#2E3B4F',
  'neutral-ink': '#DCE2EB',
  'urgent-tint': '#46232B',
  'urgent-ink': '#FFA8A8',
  'warning-tint': '#42321F',
  'warning-ink': '#F9C573',
  'info-tint': '#173851',
  'info-ink': '#8ED0F7',
  'good-tint': '#183B30',
  'good-ink': '#8ADDA8',
  'violet-tint': '#322B54',
  'violet-ink': '#CBB7F8',
};

export const palettes: Record<'light' | 'dark', Palette> = { light: lightPalette, dark: darkPalette };

/** The colour families that have a fill, a tint and an ink. */
export type Tone = 'neutral' | 'urgent' | 'warning' | 'info' | 'good' | 'violet';
