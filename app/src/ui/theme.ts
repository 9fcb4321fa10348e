import { Platform, useColorScheme, type TextStyle } from 'react-native';

export const LIGHT = {
  ground: '#f2f2f7',
  surface: '#ffffff',
  fill: '#e4e4ea',
  line: '#d1d1d6',
  outline: '#85858c',
  text: '#111114',
  muted: '#5c5c63',
  accent: '#0a5fd0',
  accentFill: '#e1ecfc',
  onAccent: '#ffffff',
  danger: '#c0261d',
  dangerFill: '#fde8e6',
  warning: '#7d4a00',
  warningFill: '#fff1d6',
  success: '#196b34',
  successFill: '#e0f3e5',
};

export type Theme = typeof LIGHT;
export type Colour = keyof Theme;

export const DARK: Theme = {
  ground: '#000000',
  surface: '#1c1c1e',
  fill: '#303034',
  line: '#3a3a3c',
  outline: '#7c7c83',
  text: '#f5f5f7',
  muted: '#a9a9b0',
  accent: '#6cb0ff',
  accentFill: '#14283f',
  onAccent: '#00142e',
  danger: '#ff8a80',
  dangerFill: '#3b1613',
  warning: '#ffc45c',
  warningFill: '#35270c',
  success: '#6fd68c',
  successFill: '#12301b',
};

export const useTheme = (): Theme => (useColorScheme() === 'dark' ? DARK : LIGHT);

export const TARGET = 44;
export const RADIUS = 12;
export const CONTENT_WIDTH = 640;

/** A phone scales points by the resident's text size; a browser does that for rem only. */
export const scalable = (points: number): number =>
  Platform.OS === 'web' ? (`${points / 16}rem` as never) : points;

const font = (size: number, line: number, fontWeight: TextStyle['fontWeight'] = '400'): TextStyle => ({
  fontSize: scalable(size),
  lineHeight: scalable(line),
  fontWeight,
});

export const FONTS = {
  display: font(40, 46, '700'),
  title: font(28, 34, '700'),
  heading: font(20, 26, '600'),
  body: font(17, 23),
  strong: font(17, 23, '600'),
  small: font(15, 20),
  caption: font(13, 18),
};
