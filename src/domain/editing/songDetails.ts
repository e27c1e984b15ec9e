import { z } from 'zod'
import { transposeKey } from '../music/key'
import { getDisplayedKey, getDisplayShift } from '../sheet/display'
import type { Song, SongDocument } from '../sheet/model'

export const MIN_TEMPO = 20
export const MAX_TEMPO = 400

/** Reads the tempo field, where empty text means no tempo. */
export const tempoTextSchema = z
  .string()
  .trim()
  .regex(/^\d*$/)
  .transform((text) => (text === '' ? null : Number(text)))
  .pipe(z.number().min(MIN_TEMPO).max(MAX_TEMPO).nullable())

/** The details as the header shows them: `key` is at displayed pitch. */
export type SongDetails = Pick<Song, 'title' | 'artist' | 'key' | 'tempo'>

export function getSongDetails(song: Song): SongDetails {
  const { title, artist, tempo } = song
  return {
    title,
    artist,
    key: getDisplayedKey(song),
    tempo: tempo && Math.round(tempo),
  }
}

/** A corrected key changes how chords are spelled, and never their pitch. */
export function changeSongDetails(
  document: SongDocument,
  changes: Partial<SongDetails>,
): SongDocument {
  const song = { ...document.song, ...changes }
  if (changes.key) song.key = transposeKey(changes.key, -getDisplayShift(song))
  return { ...document, song }
}
