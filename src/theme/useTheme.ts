import {
  type ImageStyle,
  StyleSheet,
  type TextStyle,
  useColorScheme,
  type ViewStyle,
} from 'react-native'
import { type Colors, darkColors, lightColors } from './tokens'

export function useIsDarkTheme(): boolean {
  return useColorScheme() === 'dark'
}

export function useColors(): Colors {
  return useIsDarkTheme() ? darkColors : lightColors
}

/** Builds a style sheet once per theme, and returns the hook that selects the current one. */
export function createUseStyles<
  Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>,
>(buildStyles: (colors: Colors) => Styles): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(lightColors))
  const darkStyles = StyleSheet.create(buildStyles(darkColors))
  return function useStyles() {
    return useIsDarkTheme() ? darkStyles : lightStyles
  }
}
