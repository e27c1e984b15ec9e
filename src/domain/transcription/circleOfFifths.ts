import { parseChord, simplifySymbol } from '../music/chord'
import { parseKey } from '../music/key'
import { type PitchClass, toPitchClass } from '../music/pitch'

export interface CircleSector {
  /** Clockwise from C and Am at the top, 0 to 11. */
  position: number
  /** Minor chords are on the inner ring. */
  isMinor: boolean
}

const MAJOR_LABELS = 'C G D A E B F# Db Ab Eb Bb F'.split(' ')
const MINOR_LABELS = 'Am Em Bm F#m C#m G#m D#m Bbm Fm Cm Gm Dm'.split(' ')

export const CIRCLE_SECTORS: CircleSector[] = [false, true].flatMap((isMinor) =>
  MAJOR_LABELS.map((_, position) => ({ position, isMinor })),
)

export function getSectorLabel({ position, isMinor }: CircleSector): string {
  return (isMinor ? MINOR_LABELS : MAJOR_LABELS)[position]
}

function getPosition(root: PitchClass, isMinor: boolean): number {
  return toPitchClass((root + (isMinor ? 3 : 0)) * 7)
}

/** A diminished chord has a minor third, so it is on the minor ring. */
export function findChordSector(symbol: string): CircleSector | null {
  const triad = parseChord(simplifySymbol(symbol))
  if (!triad) return null
  const isMinor = triad.quality === 'm' || triad.quality === 'dim'
  return { position: getPosition(triad.root, isMinor), isMinor }
}

/** A key's six major and minor triads are its own position and the two beside it. */
export function isSectorInKey(
  { position }: CircleSector,
  keyName: string | null,
): boolean {
  const key = keyName === null ? null : parseKey(keyName)
  return (
    key !== null &&
    toPitchClass(position - getPosition(key.tonic, key.isMinor) + 1) <= 2
  )
}
