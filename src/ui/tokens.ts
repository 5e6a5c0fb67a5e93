// The only source of colours and type. tailwind.config.js turns each token into a class, such as `bg-accent-subtle`.

const LIGHT_COLORS = {
  background: '#F4F5F8',
  surface: '#FFFFFF',
  /** A selected segment or a key, on `muted` or `surface`. */
  raised: '#FFFFFF',
  muted: '#EBEDF2',
  border: '#E2E5EC',
  /** A bar or mark that carries no meaning of its own. */
  neutral: '#C5CAD6',
  scrim: '#0A0E1880',
  thumb: '#FFFFFF',
  /** Visible on both `thumb` and `surface`, in both themes. */
  marker: '#737E94',
  primary: '#101828',
  secondary: '#566074',
  accent: '#2447D6',
  'accent-subtle': '#E8EDFF',
  /** Text on a fill of `accent` or `danger`. */
  inverse: '#FFFFFF',
  danger: '#B42318',
  'danger-subtle': '#FEECEB',
  success: '#12683A',
  'success-subtle': '#E1F6E9',
  warning: '#7A4B00',
  'warning-subtle': '#FFF3D6',
  cash: '#E69F00',
  cpf: '#56B4E9',
  loan: '#2447D6',
  // The summary card is dark in both themes.
  summary: '#121C36',
  'summary-primary': '#FFFFFF',
  'summary-secondary': '#AEB9D2',
  'summary-accent': '#B4C4FF',
  'summary-track': '#36415F',
  'summary-success': '#8DEBB4',
  'summary-success-subtle': '#17452F',
  'summary-danger': '#FFC1BA',
  'summary-danger-subtle': '#5C2022',
  'summary-warning': '#FFD98A',
  'summary-warning-subtle': '#4D3910',
};

export type ColorToken = keyof typeof LIGHT_COLORS;
export type Colors = Record<ColorToken, string>;

const DARK_COLORS: Colors = {
  ...LIGHT_COLORS,
  background: '#0A0E18',
  surface: '#151B2A',
  raised: '#3A4560',
  muted: '#232B3E',
  border: '#262F44',
  neutral: '#4A556F',
  scrim: '#000000A6',
  primary: '#F2F4F8',
  secondary: '#9DA8BD',
  accent: '#93ABFF',
  'accent-subtle': '#202C55',
  inverse: '#0A0E18',
  danger: '#FF9C92',
  'danger-subtle': '#3A1A1C',
  success: '#7EE2A8',
  'success-subtle': '#123424',
  warning: '#FFD07A',
  'warning-subtle': '#372A0F',
  loan: '#7C97FF',
  summary: '#1A2646',
};

export const COLORS = { light: LIGHT_COLORS, dark: DARK_COLORS };

export type ThemeName = keyof typeof COLORS;

/** Each weight is a family of its own: Android ignores `fontWeight` on a font loaded at run time. */
export const FONT_FAMILIES = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
};

export const TEXT_SIZES = {
  display: { fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
  title: { fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
  heading: { fontSize: 16, lineHeight: 22, letterSpacing: -0.15 },
  body: { fontSize: 15, lineHeight: 20, letterSpacing: -0.1 },
  label: { fontSize: 13, lineHeight: 18, letterSpacing: 0 },
  caption: { fontSize: 12, lineHeight: 16, letterSpacing: 0 },
};

export type FontWeight = keyof typeof FONT_FAMILIES;
export type TextSize = keyof typeof TEXT_SIZES;

export const MAX_FONT_SCALE = 1.6;
/** For pinned parts and tables, which would otherwise leave no room for the content. */
export const MAX_COMPACT_FONT_SCALE = 1.3;

export const SCREEN_MARGIN = 16;
export const CARD_PADDING = 16;
export const TRANSITION_DURATION_MS = 200;

export const SHADOWS = {
  control: '0 1px 3px rgba(16, 24, 40, 0.16)',
  thumb: '0 1px 4px rgba(16, 24, 40, 0.34)',
  floating: '0 4px 24px rgba(10, 14, 24, 0.22)',
};
