import type { Instrument } from '../music/instrument'
import { getDefaultVoicing } from '../music/voicings/voicings'
import {
  type DrawingLabel,
  type DrawingPalette,
  type DrawingPath,
  KEYBOARD_COLORS,
} from './drawing'
import { drawVoicing, getDiagramSize, getViewBox } from './layout'

export interface DiagramSvgOptions {
  symbol: string
  instrument: Instrument
  isLeftHanded: boolean
  /** In CSS pixels; see `getDiagramSize` for the default and the height. */
  width?: number
}

const PRINT_PALETTE: DrawingPalette = {
  ink: '#12162A',
  onInk: '#FFFFFF',
  grid: '#596078',
  ...KEYBOARD_COLORS,
}

function renderPath({ data, fill, stroke, strokeWidth }: DrawingPath): string {
  const strokeAttributes = stroke
    ? ` stroke="${PRINT_PALETTE[stroke]}" stroke-width="${strokeWidth}" stroke-linecap="round"`
    : ''
  return `<path d="${data}" fill="${fill ? PRINT_PALETTE[fill] : 'none'}"${strokeAttributes}/>`
}

function renderLabel({ text, x, y, fontSize, color }: DrawingLabel): string {
  return `<text x="${x}" y="${y}" font-size="${fontSize}" font-weight="600" text-anchor="middle" fill="${PRINT_PALETTE[color]}">${text}</text>`
}

/**
 * An SVG element to inline in HTML, dark on white and without the chord's name.
 * It holds none of the caller's text. Null for N.C.
 */
export function renderDiagramSvg(options: DiagramSvgOptions): string | null {
  const { symbol, instrument, isLeftHanded } = options
  const voicing = getDefaultVoicing(symbol, instrument)
  if (!voicing) return null
  const drawing = drawVoicing(symbol, voicing, {
    isLeftHanded,
    isDetailed: false,
  })
  const { width, height } = getDiagramSize(instrument, options.width)
  return [
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height.toFixed(2)}" viewBox="${getViewBox(drawing)}">`,
    ...drawing.paths.map(renderPath),
    ...drawing.labels.map(renderLabel),
    '</svg>',
  ].join('')
}
