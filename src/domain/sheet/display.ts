import { isSameChord, simplifySymbol, transposeSymbol } from '../music/chord'
import { transposeKey } from '../music/key'
import { toNashvilleNumber } from '../music/nashville'
import { toTypographicSymbol } from '../music/pitch'
import type { ChordPlacement, Song } from './model'

export type PitchSettings = Pick<Song, 'key' | 'capo' | 'transpose'>
export type DisplaySettings = PitchSettings &
  Pick<Song, 'simplify' | 'showNumbers'>

type StoredChord = Pick<ChordPlacement, 'chord' | 'writtenChord'>

export interface DisplayedChord {
  /** The ASCII chord to play, after capo, transposition and simplification. */
  symbol: string
  /** What the sheet prints: the symbol or its number, with ♯ and ♭. */
  label: string
}

/** Semitones from stored to displayed pitch. */
export function getDisplayShift({ capo, transpose }: PitchSettings): number {
  return transpose - capo
}

/** The key of the shapes on the sheet. */
export function getDisplayedKey(settings: PitchSettings): string | null {
  return settings.key && transposeKey(settings.key, getDisplayShift(settings))
}

/** The key that a listener hears when the sheet is played with its capo. */
export function getSoundingKey(settings: PitchSettings): string | null {
  return settings.key && transposeKey(settings.key, settings.transpose)
}

/** The full chord at displayed pitch: never simplified, never a number. */
export function getDisplayedSymbol(
  { chord, writtenChord }: StoredChord,
  settings: PitchSettings,
): string {
  const symbol = transposeSymbol(
    chord,
    getDisplayShift(settings),
    getDisplayedKey(settings),
  )
  return writtenChord && isSameChord(writtenChord, symbol)
    ? writtenChord
    : symbol
}

/** The inverse of `getDisplayedSymbol`, for a chord chosen on the sheet. */
export function getStoredSymbol(
  displayedSymbol: string,
  settings: PitchSettings,
): string {
  return transposeSymbol(
    displayedSymbol,
    -getDisplayShift(settings),
    settings.key,
  )
}

/** Returns a formatter that computes each distinct chord of a song once. */
export function createChordFormatter(
  settings: DisplaySettings,
): (placement: StoredChord) => DisplayedChord {
  const key = getDisplayedKey(settings)
  const cache = new Map<string, DisplayedChord>()
  return (placement) => {
    const cacheKey = `${placement.chord} ${placement.writtenChord ?? ''}`
    const cached = cache.get(cacheKey)
    if (cached) return cached
    const fullSymbol = getDisplayedSymbol(placement, settings)
    const symbol = settings.simplify ? simplifySymbol(fullSymbol) : fullSymbol
    const label = toTypographicSymbol(
      settings.showNumbers && key ? toNashvilleNumber(symbol, key) : symbol,
    )
    const displayed = { symbol, label }
    cache.set(cacheKey, displayed)
    return displayed
  }
}
