import type { TextStyle } from 'react-native';

export const colors = {
  background: '#070B14',
  surface: '#101827',
  surfaceRaised: '#182338',
  /** Controls that float over a map. */
  surfaceOverlay: '#0A101CF2',
  scrim: '#000000A6',
  transparent: '#00000000',
  border: '#26344D',
  textPrimary: '#EAF0FA',
  textSecondary: '#93A5BF',
  accent: '#F5B335',
  accentFill: '#F5B3351F',
  textSelection: '#F5B33566',
  info: '#5CB8FF',
  infoFill: '#5CB8FF1F',
  success: '#55D394',
  successFill: '#55D3941F',
  danger: '#FF7A7A',
  dangerFill: '#FF7A7A1F',
} as const;

export type ColorName = keyof typeof colors;

export const fontFamilies = {
  display: 'Orbitron-Bold',
  monospace: 'SpaceMono-Regular',
  body: 'Exo2-Regular',
  bodyStrong: 'Exo2-SemiBold',
} as const;

export const textStyles = {
  screenTitle: { fontFamily: fontFamilies.display, fontSize: 22, lineHeight: 30 },
  stackTitle: { fontFamily: fontFamilies.display, fontSize: 17, lineHeight: 24 },
  button: {
    fontFamily: fontFamilies.display,
    fontSize: 14,
    lineHeight: 20,
    letterSpacing: 1.2,
    textTransform: 'uppercase',
  },
  label: {
    fontFamily: fontFamilies.monospace,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
  code: { fontFamily: fontFamilies.monospace, fontSize: 13, lineHeight: 20 },
  number: { fontFamily: fontFamilies.monospace, fontSize: 15, lineHeight: 22 },
  itemTitle: { fontFamily: fontFamilies.bodyStrong, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: fontFamilies.bodyStrong, fontSize: 15, lineHeight: 21 },
  body: { fontFamily: fontFamilies.body, fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: fontFamilies.body, fontSize: 13, lineHeight: 18 },
  toolLabel: { fontFamily: fontFamilies.body, fontSize: 11, lineHeight: 15 },
} as const satisfies Record<string, TextStyle>;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = {
  badge: 8,
  button: 12,
  card: 14,
  controlGroup: 16,
  sheet: 22,
  pill: 999,
} as const;

export const sizes = {
  screenMargin: spacing.lg,
  touchTarget: 44,
  button: 52,
  /** Forms and sheets stay this narrow on a tablet. */
  maximumContentWidth: 600,
  /** The limit for a screen that is built around a map or a gallery. */
  maximumWideContentWidth: 840,
  /** Pictures shrink in a window of at most this height, so that the actions stay in view. */
  shortWindowHeight: 760,
} as const;

export const opacities = { pressed: 0.65, disabled: 0.38 } as const;

export const TRANSITION_MILLISECONDS = 200;
