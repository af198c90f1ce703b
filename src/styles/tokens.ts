import type { TextStyle } from 'react-native';

export const lightColors = {
  surface: '#FFFFFF',
  surfaceVariant: '#F7F4EF',
  onSurface: '#1B1A18',
  onSurfaceVariant: '#665F56',
  outline: '#E7E1D8',
  /** Borders that identify a control, such as a switch track. */
  outlineStrong: '#968E83',
  primary: '#C93D14',
  onPrimary: '#FFFFFF',
  primaryContainer: '#FFF1EB',
  inverseSurface: '#16203A',
  onInverseSurface: '#FFFFFF',
  onInverseSurfaceVariant: '#C3CBE0',
  inverseOutline: 'rgba(255, 255, 255, 0.2)',
  inversePrimary: '#FF8F6B',
  onInversePrimary: '#1B1A18',
  routeLine: '#2563EB',
  success: '#17794A',
  successContainer: '#E6F4EC',
  warning: '#8F5600',
  warningContainer: '#FFF3D9',
  error: '#B42318',
  errorContainer: '#FDECEA',
  scrim: 'rgba(14, 16, 20, 0.5)',
  /** Behind photos and video, and the text over them, in both schemes. */
  media: '#000000',
  onMedia: '#FFFFFF',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...lightColors,
  surface: '#181B20',
  surfaceVariant: '#22262D',
  onSurface: '#F4F5F7',
  onSurfaceVariant: '#AEB4BF',
  outline: '#2F343D',
  outlineStrong: '#6B7380',
  primary: '#FF8F6B',
  onPrimary: '#1B1A18',
  primaryContainer: '#3A221A',
  inverseSurface: '#2B3A63',
  routeLine: '#5B9BFF',
  success: '#5BD394',
  successContainer: '#173226',
  warning: '#F5B849',
  warningContainer: '#372B12',
  error: '#FF8A80',
  errorContainer: '#3F1F1E',
  scrim: 'rgba(0, 0, 0, 0.62)',
};

/** Identity colours of sections and avatars. `solid` carries white; `content` is readable on `container` and on surfaces. */
export interface Accent {
  solid: string;
  content: string;
  container: string;
}

export const lightAccents = {
  teal: { solid: '#0B7A82', content: '#0A7078', container: '#E4F2F3' },
  blue: { solid: '#2563EB', content: '#1F5AD9', container: '#E8EEFD' },
  amber: { solid: '#B45309', content: '#A34A07', container: '#F8EDE4' },
  pink: { solid: '#C2255C', content: '#B82056', container: '#FAE8EE' },
  purple: { solid: '#7048C4', content: '#7048C4', container: '#F0EBF9' },
  green: { solid: '#17794A', content: '#17794A', container: '#E6F2EC' },
  coral: { solid: '#C93D14', content: '#BC3810', container: '#FBECE7' },
  slate: { solid: '#475569', content: '#475569', container: '#ECEEF1' },
} satisfies Record<string, Accent>;

export type AccentName = keyof typeof lightAccents;

export const darkAccents: Record<AccentName, Accent> = {
  teal: { ...lightAccents.teal, content: '#5ACFD6', container: '#153034' },
  blue: { ...lightAccents.blue, content: '#86B2FF', container: '#1B2944' },
  amber: { ...lightAccents.amber, content: '#F2B06B', container: '#35281A' },
  pink: { ...lightAccents.pink, content: '#FF8FB5', container: '#391E2A' },
  purple: { ...lightAccents.purple, content: '#BFA3FA', container: '#2B2442' },
  green: { ...lightAccents.green, content: '#5BD394', container: '#173226' },
  coral: { ...lightAccents.coral, content: '#FF8F6B', container: '#3A221A' },
  slate: { ...lightAccents.slate, content: '#B4C0D3', container: '#282E38' },
};

export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  xxxl: 32,
};
export const radius = {
  sheet: 28,
  card: 22,
  image: 20,
  control: 16,
  tile: 12,
  full: 999,
};
export const MINIMUM_TOUCH_SIZE = 44;

/** For what floats over the map or a list. */
export const floatingShadow = {
  // The faint white ring is the edge on a dark map, where a shadow does not show.
  boxShadow:
    '0 0 0 1px rgba(255, 255, 255, 0.13), 0 2px 12px rgba(20, 20, 30, 0.16)',
};

export const fonts = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
};

export const typography = {
  display: {
    fontFamily: fonts.bold,
    fontSize: 28,
    lineHeight: 34,
    letterSpacing: -0.6,
  },
  title: {
    fontFamily: fonts.bold,
    fontSize: 20,
    lineHeight: 26,
    letterSpacing: -0.3,
  },
  heading: {
    fontFamily: fonts.semiBold,
    fontSize: 17,
    lineHeight: 22,
    letterSpacing: -0.2,
  },
  bodyLarge: { fontFamily: fonts.regular, fontSize: 17, lineHeight: 24 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: fonts.semiBold, fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: fonts.semiBold, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: fonts.medium, fontSize: 11, lineHeight: 14 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
