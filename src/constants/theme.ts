/** The summary card looks the same in both themes. */
const SUMMARY_COLORS = {
  summaryStart: '#0F6B60',
  summaryEnd: '#073531',
  onSummary: '#FFFFFF',
  onSummaryMuted: '#C4E4DC',
  summaryAccent: '#7FE0C3',
};

const LIGHT_COLORS = {
  ...SUMMARY_COLORS,
  background: '#F6F4EE',
  surface: '#FFFFFF',
  surfaceMuted: '#ECE9E0',
  border: '#E2DED2',
  inputBorder: '#7F8B88',
  text: '#10211F',
  textMuted: '#566461',
  primary: '#0B5D55',
  onPrimary: '#FFFFFF',
  primaryContainer: '#DDF0EA',
  warning: '#8A4B00',
  warningContainer: '#FDEBC8',
  error: '#B3261E',
  errorContainer: '#FCE4E1',
  salary: '#3B47A8',
  salaryContainer: '#E5E8FB',
  leave: '#9C3D66',
  leaveContainer: '#FAE4EE',
};

export type ColorName = keyof typeof LIGHT_COLORS;
export type Colors = Record<ColorName, string>;
export type ColorScheme = 'light' | 'dark';

export const COLORS: Record<ColorScheme, Colors> = {
  light: LIGHT_COLORS,
  dark: {
    ...SUMMARY_COLORS,
    background: '#0B1514',
    surface: '#152321',
    surfaceMuted: '#1E2F2C',
    border: '#273936',
    inputBorder: '#6D807C',
    text: '#EDF3F1',
    textMuted: '#9FB1AD',
    primary: '#7FE0C3',
    onPrimary: '#06211D',
    primaryContainer: '#163832',
    warning: '#F7C065',
    warningContainer: '#3A2B10',
    error: '#FF9B91',
    errorContainer: '#411C19',
    salary: '#B3BBFF',
    salaryContainer: '#232848',
    leave: '#F4A9C8',
    leaveContainer: '#3B1F2C',
  },
};

/** A foreground colour and the container colour that it is readable on. */
export const TONES = {
  primary: { foreground: 'primary', container: 'primaryContainer' },
  neutral: { foreground: 'textMuted', container: 'surfaceMuted' },
  warning: { foreground: 'warning', container: 'warningContainer' },
  error: { foreground: 'error', container: 'errorContainer' },
  salary: { foreground: 'salary', container: 'salaryContainer' },
  leave: { foreground: 'leave', container: 'leaveContainer' },
} as const satisfies Record<string, { foreground: ColorName; container: ColorName }>;

export type Tone = keyof typeof TONES;

export const FONT_FAMILIES = {
  regular: 'ReadexPro_400Regular',
  medium: 'ReadexPro_500Medium',
  semibold: 'ReadexPro_600SemiBold',
} as const;

export type FontWeight = keyof typeof FONT_FAMILIES;

/** `maxScale` bounds the system text size: larger styles need less growth to stay readable. */
export const TYPOGRAPHY = {
  display: { fontSize: 40, lineHeight: 52, weight: 'semibold', maxScale: 1 },
  title: { fontSize: 28, lineHeight: 38, weight: 'semibold', maxScale: 1.25 },
  heading: { fontSize: 18, lineHeight: 26, weight: 'semibold', maxScale: 1.75 },
  body: { fontSize: 16, lineHeight: 24, weight: 'regular', maxScale: 2 },
  input: { fontSize: 16, lineHeight: 25, weight: 'regular', maxScale: 1.75 },
  label: { fontSize: 14, lineHeight: 20, weight: 'medium', maxScale: 2 },
  toast: { fontSize: 14, lineHeight: 21, weight: 'medium', maxScale: 1.5 },
  caption: { fontSize: 13, lineHeight: 19, weight: 'regular', maxScale: 2 },
  tab: { fontSize: 12, lineHeight: 18, weight: 'regular', maxScale: 1.15 },
} as const;

export type TextVariant = keyof typeof TYPOGRAPHY;

export const RADII = { summary: '24px', card: '20px', button: '16px', field: '14px' };

export const SCREEN_PADDING = 20;
export const ICON_STROKE_WIDTH = 1.8;
