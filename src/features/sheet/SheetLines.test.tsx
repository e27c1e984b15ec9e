import { render, screen } from '@testing-library/react-native'
import { I18nextProvider } from 'react-i18next'
import { i18n } from '@/i18n'
import { buildSong } from '../../../dev/samples/buildSong'
import { SheetLines } from './SheetLines'

function renderLines(document, showLyrics = true) {
  return render(
    <I18nextProvider i18n={i18n}>
      <SheetLines document={document} showLyrics={showLyrics} />
    </I18nextProvider>,
  )
}

const readTexts = () =>
  screen.getAllByText(/./).map((text) => text.props.children)

test('a mid-word chord stands over its syllable', async () => {
  const song = buildSong('[Bb]Amazing')
  song.lines[0].placements[0].characterOffset = 1
  await renderLines(song)
  expect(readTexts()).toEqual(['A', 'B♭', 'mazing'])
})

test('a bar in which a chord is held shows the repeat sign', async () => {
  const song = buildSong('[C] [G]')
  song.lines[0].placements[0].barIndex = 0
  song.lines[0].placements[1].barIndex = 2
  await renderLines(song)
  expect(readTexts()).toEqual(['C', '%', 'G'])
})

test('a chord that is held to the end of its line shows the repeat sign', async () => {
  const song = buildSong('[C]')
  song.lines[0].placements[0].barIndex = 0
  song.lines[0].barCount = 2
  await renderLines(song)
  expect(readTexts()).toEqual(['C', '%'])
})

test('the strings of tablature form one block', async () => {
  const song = buildSong('# e|-0-\n# B|-1-')
  song.lines[0].kind = song.lines[1].kind = 'tablature'
  await renderLines(song)
  expect(readTexts()).toEqual(['e|-0-\nB|-1-'])
})

test('without lyrics only the chords remain', async () => {
  await renderLines(buildSong('[C]one [G]two'), false)
  expect(readTexts()).toEqual(['C', 'G'])
})
