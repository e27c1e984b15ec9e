import { spellChordNote } from '../music/chordTones'
import { toPitchClass, toTypographicSymbol } from '../music/pitch'
import type { PianoVoicing } from '../music/voicings/voicings'
import {
  centerLabel,
  type Drawing,
  type DrawingColor,
  type DrawingOptions,
  type DrawingPath,
  traceKey,
} from './drawing'

export const KEYBOARD_SIZE = { width: 104, height: 46 }

const MARGIN = 4
const KEY_TOP = 2
const WHITE_KEY_HEIGHT = 42
const BLACK_KEY_HEIGHT = 26
const BLACK_KEY_WIDTH_RATIO = 0.68
const NOTE_ROW_HEIGHT = 7
const MIN_SEMITONE_SPAN = 16
const BLACK_PITCH_CLASSES = [1, 3, 6, 8, 10]

interface Key {
  pitch: number
  isBlack: boolean
  centerX: number
  outline: string
}

function isBlackKey(pitch: number): boolean {
  return BLACK_PITCH_CLASSES.includes(toPitchClass(pitch))
}

/** From a C or F to an E or B, so that no group of black keys is cut. */
function listVisiblePitches(pitches: number[]): number[] {
  let first = Math.min(...pitches)
  while (![0, 5].includes(toPitchClass(first))) first -= 1
  let last = Math.max(...pitches, first + MIN_SEMITONE_SPAN)
  while (![4, 11].includes(toPitchClass(last))) last += 1
  return Array.from({ length: last - first + 1 }, (_, index) => first + index)
}

function layOutKeys(pitches: number[]): Key[] {
  const whiteCount = pitches.filter((pitch) => !isBlackKey(pitch)).length
  const whiteWidth = (KEYBOARD_SIZE.width - 2 * MARGIN) / whiteCount
  let edgeX = MARGIN
  return pitches.map((pitch) => {
    const isBlack = isBlackKey(pitch)
    const width = whiteWidth * (isBlack ? BLACK_KEY_WIDTH_RATIO : 1)
    const height = isBlack ? BLACK_KEY_HEIGHT : WHITE_KEY_HEIGHT
    const x = isBlack ? edgeX - width / 2 : edgeX
    if (!isBlack) edgeX += width
    const outline = traceKey(x, KEY_TOP, width, height, isBlack ? 1 : 1.5)
    return { pitch, isBlack, centerX: x + width / 2, outline }
  })
}

export function drawKeyboard(
  symbol: string,
  { pitches }: PianoVoicing,
  { isDetailed }: DrawingOptions,
): Drawing {
  const keys = layOutKeys(listVisiblePitches(pitches))
  const isPressed = (key: Key): boolean => pitches.includes(key.pitch)
  const drawKeys = (isBlack: boolean, fill: DrawingColor): DrawingPath => ({
    data: keys
      .filter((key) => key.isBlack === isBlack)
      .filter((key) => isPressed(key) === (fill === 'pressedKey'))
      .map((key) => key.outline)
      .join(''),
    fill,
    stroke: 'blackKey',
    strokeWidth: (isDetailed ? 0.3 : 0.5) * (isBlack ? 2 : 1),
  })

  // Neighbouring notes would overprint, so black keys are named above the keyboard.
  const noteLabels = keys.filter(isPressed).map((key) => {
    const noteName = toTypographicSymbol(spellChordNote(symbol, key.pitch))
    const y = key.isBlack
      ? KEY_TOP - NOTE_ROW_HEIGHT / 2 - 0.5
      : KEY_TOP + WHITE_KEY_HEIGHT + NOTE_ROW_HEIGHT / 2 + 0.5
    return centerLabel(noteName, key.centerX, y, 4.6, 'ink')
  })
  const noteRowHeight = isDetailed ? NOTE_ROW_HEIGHT : 0

  return {
    top: -noteRowHeight,
    width: KEYBOARD_SIZE.width,
    height: KEYBOARD_SIZE.height + 2 * noteRowHeight,
    paths: [
      drawKeys(false, 'whiteKey'),
      drawKeys(false, 'pressedKey'),
      drawKeys(true, 'blackKey'),
      drawKeys(true, 'pressedKey'),
    ],
    labels: isDetailed ? noteLabels : [],
  }
}
