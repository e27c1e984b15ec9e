import { changeChords, deleteChord } from '@/domain/editing/chords'
import { deleteLine, joinNextLine } from '@/domain/editing/lines'
import { changeWord, removeWord } from '@/domain/editing/words'
import { generateId } from '@/services/generateId'
import { buildSong } from '../../../dev/samples/buildSong'
import {
  formatSheet,
  getPlacement,
  getWordId,
} from '../../../test/support/formatSheet'
import { applyDraft, isStale } from './activity'
import { createEditorController } from './editorController'

const song = buildSong('[C]one two\n[G]three')
const placementId = getPlacement(song, 'G').id

/** Returns the activity that `operateEditor` leaves open on `song`. */
function createActivity(operateEditor) {
  const editor = createEditorController(
    { store: { getState: () => ({ document: song }) } },
    null,
  )
  operateEditor(editor)
  return editor.store.getState().activity
}

const typeWord = (word, text) =>
  createActivity((editor) => {
    editor.openWord(getWordId(song, word))
    editor.updateDraft({ text })
  })
const openChord = (changes = {}) =>
  createActivity((editor) => {
    editor.openChord(placementId)
    editor.updateDraft(changes)
  })
const transposedSong = { ...song, song: { ...song.song, transpose: 2 } }

describe('when the song changes under an open editor', () => {
  test.each([
    [
      'an untouched word keeps the new text',
      typeWord('two', 'two'),
      changeWord(song, getWordId(song, 'two'), 'too', generateId),
      '[C]one too\n[G]three',
    ],
    [
      'an untouched chord keeps the new chord',
      openChord(),
      changeChords(song, [placementId], 'Em'),
      '[C]one two\n[Em]three',
    ],
    [
      'a picked chord keeps its pitch through a transposition',
      openChord({ symbol: 'Am', isChosen: true }),
      transposedSong,
      '[C]one two\n[Am]three',
    ],
    [
      'text typed over a removed word takes its position',
      typeWord('two', 'too'),
      removeWord(song, getWordId(song, 'two')),
      '[C]one too\n[G]three',
    ],
    [
      'text typed on a deleted line becomes the last line',
      typeWord('two', 'too'),
      deleteLine(song, song.lines[0].id),
      '[G]three\ntoo',
    ],
  ])('%s', (_name, activity, changedSong, expected) => {
    expect(formatSheet(applyDraft(changedSong, activity))).toBe(expected)
  })

  test.each([
    ['its chord is deleted', openChord(), deleteChord(song, placementId), true],
    ['its chord is transposed', openChord(), transposedSong, true],
    [
      'its word joins another line',
      typeWord('three', 'tree'),
      joinNextLine(song, song.lines[0].id),
      true,
    ],
    [
      'another line is deleted',
      openChord(),
      deleteLine(song, song.lines[0].id),
      false,
    ],
  ])(
    'staleness of an editor when %s',
    (_name, activity, changedSong, expected) => {
      expect(isStale(changedSong, activity)).toBe(expected)
    },
  )
})
