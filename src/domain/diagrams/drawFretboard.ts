import { spellChordNote } from '../music/chordTones'
import { toTypographicSymbol } from '../music/pitch'
import {
  findBarres,
  FRETBOARDS,
  getFretRange,
  MUTED,
} from '../music/voicings/fretboard'
import type { FrettedVoicing } from '../music/voicings/voicings'
import {
  centerLabel,
  type Drawing,
  type DrawingLabel,
  type DrawingOptions,
  traceCapsule,
  traceLine,
} from './drawing'

export const FRETBOARD_SIZE = { width: 68, height: 60 }

const STRING_SPACING = { guitar: 8.4, ukulele: 11.5 }
const MIN_ROW_COUNT = 4
const MARKER_Y = 4
const GRID_TOP = 10
const GRID_HEIGHT = 48
const NOTE_ROW_HEIGHT = 8
const DOT_RADIUS = 3.5

export function drawFretboard(
  symbol: string,
  voicing: FrettedVoicing,
  { isLeftHanded, isDetailed }: DrawingOptions,
): Drawing {
  const { instrument, frets, fingers } = voicing
  const [lowestFret, highestFret] = getFretRange(frets)
  const firstFret = highestFret <= MIN_ROW_COUNT ? 1 : lowestFret
  const rowCount = Math.max(MIN_ROW_COUNT, highestFret - firstFret + 1)
  const rowHeight = GRID_HEIGHT / rowCount
  const spacing = STRING_SPACING[instrument]
  const gridWidth = spacing * (frets.length - 1)
  const left = (FRETBOARD_SIZE.width - gridWidth) / 2
  const right = left + gridWidth
  const bottom = GRID_TOP + GRID_HEIGHT
  const getX = (string: number): number =>
    isLeftHanded ? right - string * spacing : left + string * spacing
  const getY = (fret: number): number =>
    GRID_TOP + (fret - firstFret + 0.5) * rowHeight
  const gridStrokeWidth = isDetailed ? 0.4 : 0.7
  const markerRadius = isDetailed ? 1.8 : 2.1

  const grid = frets.map((_, string) =>
    traceLine(getX(string), GRID_TOP, getX(string), bottom),
  )
  for (let row = 0; row <= rowCount; row += 1) {
    const y = GRID_TOP + row * rowHeight
    grid.push(traceLine(left, y, right, y))
  }

  const markers: string[] = []
  const dots: string[] = []
  const labels: DrawingLabel[] = []
  const barres = findBarres(voicing)
  for (const { fret, firstString, lastString } of barres) {
    dots.push(
      traceCapsule(getX(firstString), getX(lastString), getY(fret), DOT_RADIUS),
    )
  }
  frets.forEach((fret, string) => {
    const x = getX(string)
    if (fret === MUTED) {
      const offset = markerRadius * 0.9
      markers.push(
        traceLine(x - offset, MARKER_Y - offset, x + offset, MARKER_Y + offset),
        traceLine(x - offset, MARKER_Y + offset, x + offset, MARKER_Y - offset),
      )
      return
    }
    if (fret === 0) markers.push(traceCapsule(x, x, MARKER_Y, markerRadius))
    else dots.push(traceCapsule(x, x, getY(fret), DOT_RADIUS))
    if (!isDetailed) return
    const pitch = FRETBOARDS[instrument].tuning[string] + fret
    const noteName = toTypographicSymbol(spellChordNote(symbol, pitch))
    labels.push(centerLabel(noteName, x, bottom + 5.5, 4.4, 'ink'))
    if (fret > 0) {
      labels.push(
        centerLabel(String(fingers[string]), x, getY(fret), 4.6, 'onInk'),
      )
    }
  })

  if (firstFret === 1) {
    const nutRadius = isDetailed ? 0.8 : 1.1
    dots.push(traceCapsule(left + 0.5, right - 0.5, GRID_TOP - 0.4, nutRadius))
  } else {
    const fontSize = isDetailed ? 5 : firstFret < 10 ? 9.5 : 7.5
    const x = (left - DOT_RADIUS) / 2
    labels.push(
      centerLabel(String(firstFret), x, getY(firstFret), fontSize, 'ink'),
    )
  }

  return {
    top: 0,
    width: FRETBOARD_SIZE.width,
    height: FRETBOARD_SIZE.height + (isDetailed ? NOTE_ROW_HEIGHT : 0),
    paths: [
      { data: grid.join(''), stroke: 'grid', strokeWidth: gridStrokeWidth },
      {
        data: markers.join(''),
        stroke: 'ink',
        strokeWidth: gridStrokeWidth + 0.15,
      },
      { data: dots.join(''), fill: 'ink' },
    ],
    labels,
  }
}
