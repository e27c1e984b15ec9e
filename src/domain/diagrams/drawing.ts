/** Roles, so that the screen's themes and the printed page each bring their colors. */
export type DrawingColor =
  'ink' | 'onInk' | 'grid' | 'whiteKey' | 'blackKey' | 'pressedKey'

export type DrawingPalette = Record<DrawingColor, string>

/** The same in every theme. A pressed key contrasts with both kinds of key, in grey too. */
export const KEYBOARD_COLORS = {
  whiteKey: '#FFFFFF',
  blackKey: '#12162A',
  pressedKey: '#6B7DF5',
}

export interface DrawingPath {
  /** SVG path data. */
  data: string
  fill?: DrawingColor
  stroke?: DrawingColor
  strokeWidth?: number
}

export interface DrawingLabel {
  text: string
  /** The horizontal center of the text. */
  x: number
  /** The text's baseline. */
  y: number
  fontSize: number
  color: DrawingColor
}

/** A diagram in its own units. Labels are drawn over paths, and both in order. */
export interface Drawing {
  /** The y of the upper edge; the left edge is at 0. */
  top: number
  width: number
  height: number
  paths: DrawingPath[]
  labels: DrawingLabel[]
}

export interface DrawingOptions {
  isLeftHanded: boolean
  /** Adds finger numbers and note names, for a diagram that is shown large. */
  isDetailed: boolean
}

/** Inter's capitals and digits are this share of the font size tall. */
const CAP_HEIGHT = 0.73

function roundCoordinate(value: number): number {
  return Math.round(value * 100) / 100
}

export function traceLine(
  x1: number,
  y1: number,
  x2: number,
  y2: number,
): string {
  return `M${roundCoordinate(x1)} ${roundCoordinate(y1)}L${roundCoordinate(x2)} ${roundCoordinate(y2)}`
}

/** A horizontal bar with round ends centered on `x1` and `x2`; a circle when they are equal. */
export function traceCapsule(
  x1: number,
  x2: number,
  y: number,
  radius: number,
): string {
  const [left, right] = [
    roundCoordinate(Math.min(x1, x2)),
    roundCoordinate(Math.max(x1, x2)),
  ]
  const [top, bottom] = [
    roundCoordinate(y - radius),
    roundCoordinate(y + radius),
  ]
  const arc = `A${radius} ${radius} 0 0 1`
  return `M${left} ${top}H${right}${arc} ${right} ${bottom}H${left}${arc} ${left} ${top}Z`
}

/** A rectangle with rounded lower corners, like a piano key. */
export function traceKey(
  x: number,
  y: number,
  width: number,
  height: number,
  radius: number,
): string {
  const [left, right, bottom] = [x, x + width, y + height].map(roundCoordinate)
  const arc = `a${radius} ${radius} 0 0 1`
  return `M${left} ${y}H${right}V${roundCoordinate(bottom - radius)}${arc} ${-radius} ${radius}H${roundCoordinate(left + radius)}${arc} ${-radius} ${-radius}Z`
}

export function centerLabel(
  text: string,
  x: number,
  y: number,
  fontSize: number,
  color: DrawingColor,
): DrawingLabel {
  const baseline = roundCoordinate(y + (fontSize * CAP_HEIGHT) / 2)
  return { text, x: roundCoordinate(x), y: baseline, fontSize, color }
}
