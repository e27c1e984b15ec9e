import type { TextStyle } from 'react-native'

export const lightColors = {
  background: '#FFFFFF',
  surface: '#F5F6FA',
  surfaceElevated: '#FFFFFF',
  border: '#E3E6EF',
  text: '#12162A',
  textMuted: '#596078',
  accent: '#3B4FE0',
  onAccent: '#FFFFFF',
  accentTint: '#E7EAFF',
  danger: '#D6283B',
  dangerTint: '#FFE6E7',
  /** Text on `dangerTint`, where `danger` falls short of a 4.5 contrast. */
  onDangerTint: '#B81D2E',
  warning: '#8F4A00',
  warningTint: '#FFF1DF',
  success: '#13774B',
  /** The selected segment of a control, and the thumb of a switch. */
  controlThumb: '#FFFFFF',
  controlTrack: '#C9CEDE',
  scrim: 'rgba(14, 17, 32, 0.45)',
  shadow: 'rgba(14, 17, 32, 0.16)',
}

export type Colors = typeof lightColors
export type ColorName = keyof Colors

export const darkColors: Colors = {
  background: '#0E1120',
  surface: '#191D31',
  surfaceElevated: '#1E2339',
  border: '#2B304A',
  text: '#F2F4FC',
  textMuted: '#A2A9C2',
  accent: '#9AA8FF',
  onAccent: '#0E1120',
  accentTint: '#252C58',
  danger: '#FF6B78',
  dangerTint: '#3D1B26',
  onDangerTint: '#FF6B78',
  warning: '#FFC27A',
  warningTint: '#382814',
  success: '#62D6A0',
  controlThumb: '#3A4166',
  controlTrack: '#4A5175',
  scrim: 'rgba(0, 0, 0, 0.6)',
  shadow: 'rgba(0, 0, 0, 0.5)',
}

/** Within a sheet or dialog, whose `surfaceElevated` is lighter than the screens' `surface`. */
export const elevatedDarkColors: Colors = {
  ...darkColors,
  surface: '#2B314E',
  border: '#3A4162',
  accentTint: '#2D3568',
  controlThumb: '#474F7A',
  controlTrack: '#565E86',
}

/** Each weight is its own family. Setting `fontWeight` makes Android drop the font. */
export const fonts = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
}

export const typography = {
  screenTitle: {
    fontFamily: fonts.bold,
    fontSize: 30,
    lineHeight: 36,
    letterSpacing: -0.6,
  },
  title: {
    fontFamily: fonts.bold,
    fontSize: 22,
    lineHeight: 28,
    letterSpacing: -0.3,
  },
  rowTitle: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 22 },
  rowText: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 20 },
  control: { fontFamily: fonts.medium, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  label: {
    fontFamily: fonts.semibold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.5,
    textTransform: 'uppercase',
  },
  lyric: { fontFamily: fonts.regular, fontSize: 18, lineHeight: 24 },
  chord: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 22 },
} satisfies Record<string, TextStyle>

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 }

export const radii = { control: 12, card: 16, sheet: 24, pill: 999 }

export const layout = {
  gutter: 20,
  buttonHeight: 50,
  minTouchTarget: 44,
  /** Caps line length on tablets and in landscape. */
  maxContentWidth: 680,
  /** A window at least this large both ways shows the library beside the sheet. */
  tabletMinSize: 700,
  /** Below this height, as on a phone in landscape, controls move side by side. */
  shortWindowHeight: 500,
  /** The text scale of bars whose controls must stay in one row. */
  maxBarFontScale: 1.3,
}

export const TRANSITION_MS = 200
