/** The sign for "as in the bar before". */
export const HELD_BAR_SIGN = '%'

interface BarMember {
  barIndex?: number | null
}

/**
 * The chords of each bar, with an empty bar wherever a chord is held, up to the
 * line's `barCount`. A chord without a bar joins the one before it. Returns null
 * when no bar is known.
 */
export function groupByBar<Chord extends BarMember>(
  chords: Chord[],
  barCount: number | null | undefined,
): Chord[][] | null {
  if (chords.every((chord) => typeof chord.barIndex !== 'number')) return null
  const bars: Chord[][] = [[]]
  for (const chord of chords) {
    while (bars.length <= (chord.barIndex ?? 0)) bars.push([])
    bars[bars.length - 1].push(chord)
  }
  while (bars.length < (barCount ?? 0)) bars.push([])
  return bars
}
