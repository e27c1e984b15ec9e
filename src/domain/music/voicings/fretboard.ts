import type { Instrument } from '../instrument'

export type FrettedInstrument = Exclude<Instrument, 'piano'>

/** The fret of a string that is not played. */
export const MUTED = -1

export interface Fretboard {
  /** MIDI pitches of the open strings, from the left of a right-handed diagram. */
  tuning: number[]
  /** How many different notes one hand can be relied on to hold. */
  toneCapacity: number
  /** False on the ukulele, whose re-entrant tuning has no bass string. */
  hasBassStrings: boolean
  /** The largest distance between two fingered frets. */
  maxFretSpan: number
  /** Where the neck meets the body, beyond which chords are out of reach. */
  lastFret: number
}

export const FRETBOARDS: Record<FrettedInstrument, Fretboard> = {
  guitar: {
    tuning: [40, 45, 50, 55, 59, 64],
    toneCapacity: 5,
    hasBassStrings: true,
    maxFretSpan: 3,
    lastFret: 14,
  },
  ukulele: {
    tuning: [67, 60, 64, 69],
    toneCapacity: 4,
    hasBassStrings: false,
    maxFretSpan: 4,
    lastFret: 12,
  },
}

/** One entry a string in both arrays. */
export interface FretShape {
  /** 0 is an open string; see `MUTED`. */
  frets: number[]
  /** 1 (index) to 4 (little finger); 0 on an open or muted string. */
  fingers: number[]
}

export interface Barre {
  fret: number
  finger: number
  firstString: number
  lastString: number
}

export function getShapePitches(
  frets: number[],
  { tuning }: Fretboard,
): number[] {
  return frets.flatMap((fret, string) =>
    fret === MUTED ? [] : [tuning[string] + fret],
  )
}

/** The lowest and highest fingered frets; both 0 when no string is fingered. */
export function getFretRange(frets: number[]): [number, number] {
  const fingeredFrets = frets.filter((fret) => fret > 0)
  return fingeredFrets.length === 0
    ? [0, 0]
    : [Math.min(...fingeredFrets), Math.max(...fingeredFrets)]
}

/** A finger that holds several strings lies across all those between them. */
export function findBarres({ frets, fingers }: FretShape): Barre[] {
  return [1, 2, 3, 4].flatMap((finger) => {
    const firstString = fingers.indexOf(finger)
    const lastString = fingers.lastIndexOf(finger)
    return firstString === lastString
      ? []
      : [{ fret: frets[firstString], finger, firstString, lastString }]
  })
}

/** Writes frets as players do, `x32010`, with a for the 10th fret, b for the 11th. */
export function formatFrets(frets: number[]): string {
  return frets
    .map((fret) => (fret === MUTED ? 'x' : fret.toString(36)))
    .join('')
}

export function parseFrets(text: string): number[] {
  return Array.from(text, (digit) =>
    digit === 'x' ? MUTED : parseInt(digit, 36),
  )
}

/** Writes frets and fingers: the guitar's C is `x32010:032010`. */
export function formatShape({ frets, fingers }: FretShape): string {
  return `${formatFrets(frets)}:${fingers.join('')}`
}

export function parseShape(text: string): FretShape {
  const [fretsText, fingersText] = text.split(':')
  return {
    frets: parseFrets(fretsText),
    fingers: Array.from(fingersText, Number),
  }
}
