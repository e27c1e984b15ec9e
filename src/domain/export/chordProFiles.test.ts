import { buildSong } from '../../../dev/samples/buildSong'
import { importText } from '../import/importText'
import { LIMITS } from '../import/limits'
import { createDisplayedDraft } from '../sharing/displayedDraft'
import { writeChordProSong } from './chordPro'
import { joinChordProSongs } from './chordProFiles'

function repeatSong(text, count) {
  return Array(count).fill(
    writeChordProSong(createDisplayedDraft(buildSong(text))),
  )
}

test('more songs than one import takes continue in a second file', () => {
  const files = joinChordProSongs(repeatSong('[C]la', LIMITS.songCount.max + 1))

  expect(files.map((file) => importText(file).length)).toEqual([
    LIMITS.songCount.max,
    1,
  ])
})

test('a file ends before its bytes exceed what one import takes', () => {
  // Each character has three bytes, so two songs fit and three do not.
  const word = '夜'.repeat(LIMITS.exportLength.max / 8)
  const files = joinChordProSongs(repeatSong(word, 3))

  expect(files.map((file) => file.split('{new_song}').length)).toEqual([2, 1])
})
