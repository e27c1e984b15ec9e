import { createContext, useContext } from 'react'
import {
  type ImageStyle,
  StyleSheet,
  type TextStyle,
  type ViewStyle,
} from 'react-native'
import { type Colors, lightColors } from './tokens'

export const ColorsContext = createContext(lightColors)

export function useColors(): Colors {
  return useContext(ColorsContext)
}

export function useIsDarkTheme(): boolean {
  return useColors() !== lightColors
}

/** Returns the hook for a style sheet that is built once per palette, on first use. */
export function createUseStyles<
  Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>,
>(buildStyles: (colors: Colors) => Styles): () => Styles {
  const stylesByPalette = new Map<Colors, Styles>()

  function getStyles(colors: Colors): Styles {
    const styles =
      stylesByPalette.get(colors) ?? StyleSheet.create(buildStyles(colors))
    stylesByPalette.set(colors, styles)
    return styles
  }

  return function useStyles() {
    return getStyles(useColors())
  }
}
