import type { View } from 'react-native'

export interface ViewRasterizer {
  /** Writes a PNG of the whole view at the screen's density, even where it is off screen. */
  writePng: (view: View, outputPath: string) => Promise<void>
}
