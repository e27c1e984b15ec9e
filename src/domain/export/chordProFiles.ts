import { utf8fromStringLoose } from '@exodus/bytes/utf8.js'
import { LIMITS } from '../import/limits'

const SONG_SEPARATOR = '{new_song}\n'

/**
 * Joins songs from `writeChordProSong` into the text of one file, or of several
 * when one would be too large to import again.
 */
export function joinChordProSongs(songTexts: string[]): string[] {
  const files: string[][] = []
  let fileByteCount = 0
  for (const songText of songTexts) {
    const byteCount = utf8fromStringLoose(songText + SONG_SEPARATOR).length
    const file = files[files.length - 1]
    if (
      file &&
      file.length < LIMITS.songCount.max &&
      fileByteCount + byteCount <= LIMITS.exportLength.max
    ) {
      file.push(songText)
      fileByteCount += byteCount
    } else {
      files.push([songText])
      fileByteCount = byteCount
    }
  }
  return files.map((file) => file.join(SONG_SEPARATOR))
}
