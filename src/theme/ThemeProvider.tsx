import type { ReactElement, ReactNode } from 'react'
import { useColorScheme } from 'react-native'
import { darkColors, elevatedDarkColors, lightColors } from './tokens'
import { ColorsContext } from './useTheme'

interface ThemeProviderProps {
  /** For sheets and dialogs. */
  isElevated?: boolean
  children: ReactNode
}

/** Follows the system's theme for a whole tree, so that no text needs its own subscription. */
export function ThemeProvider({
  isElevated,
  children,
}: ThemeProviderProps): ReactElement {
  const darkPalette = isElevated ? elevatedDarkColors : darkColors
  const colors = useColorScheme() === 'dark' ? darkPalette : lightColors
  return <ColorsContext value={colors}>{children}</ColorsContext>
}
