import fc from 'fast-check'
import { draftArbitrary } from '../../../test/fixtures/links/draftArbitrary'
import { buildRisingSun } from '../../../dev/samples/exportSongs'
import { importText } from '../import/importText'
import { createDisplayedDraft } from '../sharing/displayedDraft'
import { createPayload } from '../sharing/payload'
import { writeChordProSong } from './chordPro'
import { joinChordProSongs } from './chordProFiles'

/** The payload spells each sheet one way, whichever defaults a draft leaves out. */
function expectRoundTrip(drafts, instrument = null) {
  const [file] = joinChordProSongs(
    drafts.map((draft) => writeChordProSong(draft, instrument)),
  )
  const sheets = importText(file)
  expect(sheets.map(({ draft }) => createPayload(draft))).toEqual(
    drafts.map(createPayload),
  )
}

test('any sheet imports from its ChordPro export unchanged', () => {
  fc.assert(
    fc.property(draftArbitrary, (draft) => expectRoundTrip([draft])),
    { seed: 1, numRuns: 300 },
  )
})

test('a file of several songs imports as those songs', () => {
  fc.assert(
    fc.property(
      fc.array(draftArbitrary, { minLength: 2, maxLength: 4 }),
      (drafts) => expectRoundTrip(drafts),
    ),
    { seed: 2, numRuns: 30 },
  )
})

test.each(['guitar', 'ukulele', 'piano'])(
  '%s diagrams add nothing to the imported song',
  (instrument) => {
    expectRoundTrip(
      [createDisplayedDraft(buildRisingSun({ capo: 2, transpose: 3 }))],
      instrument,
    )
  },
)
