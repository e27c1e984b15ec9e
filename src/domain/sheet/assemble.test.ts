import { arrangeSheet } from '../transcription/arrangeSheet'
import { createTranscription } from '../transcription/createTranscription'
import { assembleLines } from './assemble'

const CHORDS = ['G', 'D', 'Em', 'C', 'Am', 'F', 'Bm', 'A', 'E', 'B', 'Dm', 'Gm']
const barTimesSec = CHORDS.map((_, position) => position * 2)
// An intro, two lines that begin off the beat, and an outro.
const words = [4.2, 5, 6.1, 6.3, 7.1, 8.4].map((startSec, position) => ({
  text: `word${position}`,
  startSec,
  endSec: startSec + 0.15,
  startsPhrase: position % 3 === 0,
}))

let idCount = 0
const generateId = () => `id-${idCount++}`

const recorded = createTranscription(
  {
    chords: CHORDS.map((chord, position) => ({
      chord,
      startSec: position * 2,
      endSec: position * 2 + 2,
      alternatives: [],
    })),
    key: 'G',
    tempo: 120,
    barTimesSec,
    durationSec: 24,
  },
  { title: '', words: [], source: 'listen', createdAt: '', generateId },
)
const withLyrics = arrangeSheet(recorded, { words, barTimesSec, generateId })

const listPlacementRecords = ({ lines }) =>
  lines.flatMap(({ id, placements }) =>
    placements.map((placement) => ({ placement, lineId: id })),
  )

/** The records after late lyrics, with `chords` as another device's edit left them. */
function assembleWithEditedChords(chords) {
  const isEdited = ({ placement }) => chords.includes(placement.chord)
  return assembleLines(
    [...withLyrics.lines, ...recorded.lines].map((line) => ({
      line: { ...line, words: [], placements: [] },
      isDeleted: recorded.lines.includes(line),
    })),
    withLyrics.lines.flatMap((line) =>
      line.words.map((word) => ({ word, lineId: line.id, isDeleted: false })),
    ),
    [
      ...listPlacementRecords(recorded).filter(isEdited).reverse(),
      ...listPlacementRecords(withLyrics).filter((record) => !isEdited(record)),
    ],
  )
}

const describeChords = (lines) =>
  lines.map(({ placements }) =>
    placements.map(({ chord, wordId, characterOffset, barIndex }) => ({
      chord,
      wordId,
      characterOffset,
      barIndex,
    })),
  )

describe('a chord whose edit beat late lyrics', () => {
  test.each(CHORDS)('%s stands where the lyrics put it', (chord) => {
    expect(describeChords(assembleWithEditedChords([chord]))).toEqual(
      describeChords(withLyrics.lines),
    )
  })

  test('stays in order when every chord was edited', () => {
    expect(describeChords(assembleWithEditedChords(CHORDS))).toEqual(
      describeChords(withLyrics.lines),
    )
  })
})
