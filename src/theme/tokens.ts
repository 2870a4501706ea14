const sharedColors = {
  primary: '#007B8E',
  onPrimary: '#FFFFFF',
  onPrimaryBorder: 'rgba(255, 255, 255, 0.7)',
  /** Decoration only: its contrast is too low for text. */
  accent: '#119FB3',
  /** Fill of a destructive button or a count badge, under `onPrimary` text. */
  danger: '#C62828',
  backdrop: 'rgba(0, 0, 0, 0.5)',
};

export const lightColors = {
  ...sharedColors,
  link: '#006E7F',
  tint: '#E8F6F8',
  background: '#F5F7FA',
  card: '#FFFFFF',
  cardBorder: '#FFFFFF',
  border: '#E2E8F0',
  control: '#8592A0',
  text: '#1F2A30',
  secondary: '#5B6770',
  success: '#2E7D32',
  successTint: '#E8F5E9',
  warning: '#9A4A08',
  warningTint: '#FFF4E0',
  error: '#C62828',
  errorTint: '#FDECEC',
};

export type Colors = typeof lightColors;

export const darkColors: Colors = {
  ...sharedColors,
  link: '#66D9E8',
  tint: '#1B3A41',
  background: '#161C24',
  card: '#272D36',
  cardBorder: '#3D4654',
  border: '#3D4654',
  control: '#77828F',
  text: '#F3F4F6',
  secondary: '#B8C0C8',
  success: '#81C784',
  successTint: '#1F3524',
  warning: '#FFB74D',
  warningTint: '#3A2E18',
  error: '#FF8A80',
  errorTint: '#3D2226',
};

export const spacing = {margin: 16, gap: 12, small: 8, tiny: 4} as const;

export const radii = {
  panel: 24,
  sheet: 20,
  card: 16,
  control: 12,
  slot: 8,
  pill: 999,
} as const;

export const minTouchSize = 44;

export const typography = {
  caption: {fontSize: 12, lineHeight: 16, fontWeight: '400'},
  small: {fontSize: 14, lineHeight: 20, fontWeight: '400'},
  body: {fontSize: 16, lineHeight: 22, fontWeight: '400'},
  title: {fontSize: 18, lineHeight: 24, fontWeight: '700'},
  heading: {fontSize: 22, lineHeight: 28, fontWeight: '700'},
  display: {fontSize: 26, lineHeight: 32, fontWeight: '700'},
} as const;

export const fontWeights = {
  regular: '400',
  medium: '500',
  bold: '700',
} as const;

export const shadows = {
  card: '0 1px 4px rgba(16, 24, 40, 0.08)',
  floating: '0 4px 16px rgba(16, 24, 40, 0.2)',
} as const;

export type Tone = 'info' | 'success' | 'warning' | 'error' | 'neutral';

/** The colour pair of each tone. Each pair has a contrast of at least 4.5. */
export const tones = {
  info: {foreground: 'link', background: 'tint'},
  success: {foreground: 'success', background: 'successTint'},
  warning: {foreground: 'warning', background: 'warningTint'},
  error: {foreground: 'error', background: 'errorTint'},
  neutral: {foreground: 'secondary', background: 'background'},
} as const satisfies Record<Tone, Record<string, keyof Colors>>;
