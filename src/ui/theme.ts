import { createContext, useContext } from 'react';
import { StyleSheet, type ImageStyle, type TextStyle, type ViewStyle } from 'react-native';

const LIGHT_COLORS = {
  background: '#F7F3EE',
  surface: '#FFFFFF',
  border: '#E3DBD2',
  inputBorder: '#968C94',
  track: '#E7DFD7',
  text: '#1F1A22',
  muted: '#665F6B',
  accent: '#6B2A5E',
  accentFill: '#6B2A5E',
  onAccent: '#FFFFFF',
  accentSoft: '#EEDFEA',
  success: '#17663A',
  successSoft: '#DFF2E4',
  warning: '#7A4A00',
  warningSoft: '#FDEBC3',
  warningFill: '#D98E04',
  danger: '#B0231B',
  dangerSoft: '#FCE1DE',
  dangerFill: '#B0231B',
  onDanger: '#FFFFFF',
  chartFill: '#C3A5BC',
  scrim: 'rgba(31, 26, 34, 0.5)',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

const DARK_COLORS: Colors = {
  background: '#05070F',
  surface: '#101626',
  border: '#2A3656',
  inputBorder: '#586795',
  track: '#242E4A',
  text: '#C5CEE8',
  muted: '#8D98B8',
  accent: '#8AA6F5',
  accentFill: '#2A3F80',
  onAccent: '#D9E1F8',
  accentSoft: '#1A2548',
  success: '#72C596',
  successSoft: '#10291F',
  warning: '#DDB25E',
  warningSoft: '#2E2410',
  warningFill: '#B98A2E',
  danger: '#F28F88',
  dangerSoft: '#36161B',
  dangerFill: '#A83631',
  onDanger: '#FDEDEB',
  chartFill: '#40538F',
  scrim: 'rgba(0, 0, 0, 0.7)',
};

const COLORS = { light: LIGHT_COLORS, dark: DARK_COLORS };

export type Tone = 'neutral' | 'accent' | 'success' | 'warning' | 'danger';
export const TONE_COLORS: Record<Tone, { foreground: ColorName; background: ColorName }> = {
  neutral: { foreground: 'text', background: 'track' },
  accent: { foreground: 'accent', background: 'accentSoft' },
  success: { foreground: 'success', background: 'successSoft' },
  warning: { foreground: 'warning', background: 'warningSoft' },
  danger: { foreground: 'danger', background: 'dangerSoft' },
};

export const SPACE = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };
export const RADIUS = { control: 12, card: 14, sheet: 22, pill: 22 };
export const MIN_TARGET_SIZE = 44;
export const MAX_CONTENT_WIDTH = 760;
/** Caps text scaling in bars and charts, whose geometry is fixed, as the platforms' own bars do. */
export const MAX_BAR_FONT_SCALE = 1.3;

export const TYPOGRAPHY = StyleSheet.create({
  clock: { fontSize: 64, fontWeight: '700' },
  display: { fontSize: 32, fontWeight: '700' },
  title: { fontSize: 21, fontWeight: '700' },
  large: { fontSize: 21 },
  heading: { fontSize: 17, fontWeight: '700' },
  input: { fontSize: 16 },
  body: { fontSize: 15 },
  strong: { fontSize: 15, fontWeight: '600' },
  chip: { fontSize: 14, fontWeight: '500' },
  label: { fontSize: 13, fontWeight: '600' },
  caption: { fontSize: 13 },
  badge: { fontSize: 12, fontWeight: '700' },
  footnote: { fontSize: 12 },
  small: { fontSize: 11, fontWeight: '600' },
});

export const ColorSchemeContext = createContext<keyof typeof COLORS>('light');

export function useColors(): Colors {
  return COLORS[useContext(ColorSchemeContext)];
}

/** Builds a style sheet for each color scheme and returns a hook that selects the current one. */
export function createStyleHook<Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>>(
  build: (colors: Colors) => Styles,
): () => Styles {
  const styleSheets = {
    light: StyleSheet.create(build(LIGHT_COLORS)),
    dark: StyleSheet.create(build(DARK_COLORS)),
  };
  return function useStyles() {
    return styleSheets[useContext(ColorSchemeContext)];
  };
}
