import type { Instrument } from '../music/instrument'
import type { Voicing } from '../music/voicings/voicings'
import { drawFretboard, FRETBOARD_SIZE } from './drawFretboard'
import type { Drawing, DrawingOptions } from './drawing'
import { drawKeyboard, KEYBOARD_SIZE } from './drawKeyboard'

export interface DiagramSize {
  width: number
  height: number
}

/**
 * The size of a small diagram without its label. The default width is the
 * natural one, which is greater for a keyboard than for a fretboard.
 */
export function getDiagramSize(
  instrument: Instrument,
  width?: number,
): DiagramSize {
  const size = instrument === 'piano' ? KEYBOARD_SIZE : FRETBOARD_SIZE
  return width === undefined
    ? size
    : { width, height: (width * size.height) / size.width }
}

/** The one source of diagram geometry, for the screen and for print. */
export function drawVoicing(
  symbol: string,
  voicing: Voicing,
  options: DrawingOptions,
): Drawing {
  const drawing =
    voicing.instrument === 'piano'
      ? drawKeyboard(symbol, voicing, options)
      : drawFretboard(symbol, voicing, options)
  return { ...drawing, paths: drawing.paths.filter((path) => path.data !== '') }
}

export function getViewBox({ top, width, height }: Drawing): string {
  return `0 ${top} ${width} ${height}`
}
