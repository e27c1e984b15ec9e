import { findBarres, type FretShape, getFretRange, MUTED } from './fretboard'

const FINGER_COUNT = 4

/**
 * Gives one finger to each note, or bars the lowest fret with the index finger
 * when that is needed or easier. Null when four fingers cannot hold `frets`.
 */
export function assignFingers(frets: number[]): number[] | null {
  const [lowestFret] = getFretRange(frets)
  const fingers = frets.map(() => 0)
  let strings = frets
    .map((_, string) => string)
    .filter((string) => frets[string] > 0)
    .sort((first, second) => frets[first] - frets[second] || first - second)
  let previousFinger = 0

  const barredFrets = frets.slice(strings[0])
  const canBarre = !barredFrets.includes(0)
  const isBarreEasier =
    canBarre &&
    !barredFrets.includes(MUTED) &&
    barredFrets.filter((fret) => fret === lowestFret).length >= 3
  if (strings.length > FINGER_COUNT || isBarreEasier) {
    if (!canBarre) return null
    for (const string of strings) {
      if (frets[string] === lowestFret) fingers[string] = 1
    }
    strings = strings.filter((string) => frets[string] > lowestFret)
    if (strings.length >= FINGER_COUNT) return null
    previousFinger = 1
  }

  strings.forEach((string, index) => {
    const naturalFinger = frets[string] - lowestFret + 1
    const lastAvailableFinger = FINGER_COUNT - (strings.length - 1 - index)
    previousFinger = Math.max(
      previousFinger + 1,
      Math.min(naturalFinger, lastAvailableFinger),
    )
    fingers[string] = previousFinger
  })
  return isFingeringPlayable({ frets, fingers }) ? fingers : null
}

/**
 * Whether each fingered string has a finger, no fingers cross, and no barre lies
 * over an open, muted or lower note.
 */
export function isFingeringPlayable(shape: FretShape): boolean {
  const { frets, fingers } = shape
  const hasFingers = frets.every((fret, string) =>
    fret > 0
      ? fingers[string] >= 1 && fingers[string] <= FINGER_COUNT
      : fingers[string] === 0,
  )
  const isInOrder = frets.every((fret, string) =>
    frets.every(
      (otherFret, otherString) =>
        fret <= 0 ||
        otherFret <= fret ||
        fingers[otherString] > fingers[string],
    ),
  )
  const areBarresClear = findBarres(shape).every((barre) =>
    frets
      .slice(barre.firstString, barre.lastString + 1)
      .every((fret) => fret >= barre.fret),
  )
  return hasFingers && isInOrder && areBarresClear
}

/** Counts the muted strings between the first and the last sounding one. */
export function countInnerMutedStrings(frets: number[]): number {
  let mutedCount = 0
  let pendingCount = 0
  let hasSounded = false
  for (const fret of frets) {
    if (fret === MUTED) {
      pendingCount += 1
    } else {
      if (hasSounded) mutedCount += pendingCount
      hasSounded = true
      pendingCount = 0
    }
  }
  return mutedCount
}

/** The effort of a shape: the guitar's Em scores 2, its C about 4, its F about 9. */
export function getShapeDifficulty(shape: FretShape): number {
  const [lowestFret, highestFret] = getFretRange(shape.frets)
  const fingerCount = new Set(shape.fingers.filter(Boolean)).size
  const barredStringCount = findBarres(shape).reduce(
    (count, barre) => count + barre.lastString - barre.firstString,
    0,
  )
  return (
    fingerCount +
    barredStringCount * 0.8 +
    (highestFret - lowestFret) ** 2 * 0.25 +
    Math.max(0, lowestFret - 2) * 0.3 +
    countInnerMutedStrings(shape.frets)
  )
}
