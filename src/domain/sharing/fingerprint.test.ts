import { buildSong } from '../../../dev/samples/buildSong'
import { createDisplayedDraft } from './displayedDraft'
import { getSheetFingerprint } from './fingerprint'

function getFingerprint(text, options = {}) {
  return getSheetFingerprint(createDisplayedDraft(buildSong(text, options)))
}

const SHEET = '[Bb]Hello there\n[F]friend'

test.each([
  ['chord spelling', '[A#]Hello there\n[F]friend', {}],
  ['a blank line', '[Bb]Hello there\n\n[F]friend', {}],
  ['key and tempo', SHEET, { key: 'F', tempo: 90 }],
])('ignores %s', (_name, text, options) => {
  expect(getFingerprint(text, options)).toBe(getFingerprint(SHEET))
})

test.each([
  ['a chord', '[Bb7]Hello there\n[F]friend', {}],
  ["a chord's word", 'Hello [Bb]there\n[F]friend', {}],
  ['a word', '[Bb]Hello here\n[F]friend', {}],
  ['the capo', SHEET, { capo: 1 }],
  ['the title', SHEET, { title: 'Other' }],
])('changes with %s', (_name, text, options) => {
  expect(getFingerprint(text, options)).not.toBe(getFingerprint(SHEET))
})
