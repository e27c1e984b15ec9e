import { act, render } from '@testing-library/react-native'
import { I18nextProvider } from 'react-i18next'
import { View } from 'react-native'
import { createTimeline } from '@/domain/playback/timeline'
import { createEditorController } from '@/features/editing/editorController'
import { createPlaybackController } from '@/features/playback/playbackController'
import { i18n } from '@/i18n'
import { lightColors } from '@/theme/tokens'
import { buildTimedSong } from '../../../dev/samples/recordedSong'
import { createLineStyles } from './lineStyles'
import { SheetList } from './SheetList'
import { useSheetScroll } from './useSheetScroll'

function TestList(props) {
  return (
    <SheetList
      {...props}
      header={<View />}
      scroll={useSheetScroll()}
      coveredHeight={0}
    />
  )
}

/** Returns a function that moves playback, and gives the chords whose lines rendered. */
async function renderPlayingList(text) {
  const { lines } = buildTimedSong(text)
  const formatChord = jest.fn(({ chord }) => ({ symbol: chord, label: chord }))
  const controller = createPlaybackController(null, null)
  controller.store.setState({ status: 'playing' })
  await render(
    <I18nextProvider i18n={i18n}>
      <TestList
        lines={lines}
        appearance={{
          styles: createLineStyles(lightColors, 18),
          formatChord,
          describePlacement: ({ chord }) => chord,
        }}
        editor={createEditorController(null, null)}
        playback={{ controller, timeline: createTimeline(lines, 60) }}
      />
    </I18nextProvider>,
  )
  return async (positionSec) => {
    formatChord.mockClear()
    await act(async () => controller.store.setState({ positionSec }))
    return [...new Set(formatChord.mock.calls.map(([{ chord }]) => chord))]
  }
}

test.each([
  ['within a chord renders no line', 1, []],
  ['to the next chord renders its line', 2, ['C', 'F']],
  ['to another line renders the two whose mark changes', 6, ['C', 'F', 'Am']],
])('playback that moves %s', async (_name, positionSec, expected) => {
  const movePlayback = await renderPlayingList(
    '[C]one [F]two\n[G]three\n[Am]four\n[E]five',
  )
  expect(await movePlayback(positionSec)).toEqual(expected)
})
