import { act, fireEvent, render, screen } from '@testing-library/react-native'
import { I18nextProvider } from 'react-i18next'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { OverlayHost, OverlayProvider } from '@/components/overlay/OverlayHost'
import { i18n } from '@/i18n'
import { RuntimeContext } from '@/runtime/hooks'
import { createRuntime } from '@/runtime/runtime'
import { createFakeServices } from '../../../test/fakes/createFakeServices'
import { DiagramDetails } from './DiagramDetails'
import { DiagramStrip } from './DiagramStrip'

const toChord = (symbol) => ({ symbol, label: symbol })

async function renderInApp(element) {
  const runtime = await createRuntime(createFakeServices())
  await render(
    <GestureHandlerRootView>
      <I18nextProvider i18n={i18n}>
        <RuntimeContext value={runtime}>
          <OverlayProvider>
            <OverlayHost>{element}</OverlayHost>
          </OverlayProvider>
        </RuntimeContext>
      </I18nextProvider>
    </GestureHandlerRootView>,
  )
  return runtime
}

function renderStrip(symbols, props = {}) {
  return renderInApp(
    <DiagramStrip
      chords={symbols.map(toChord)}
      instrument="guitar"
      {...props}
    />,
  )
}

async function renderDetails(chord, instrument) {
  const onPlayPitches = jest.fn()
  await renderInApp(
    <DiagramDetails
      chord={chord}
      instrument={instrument}
      onPlayPitches={onPlayPitches}
      onClose={() => {}}
    />,
  )
  return onPlayPitches
}

const readNoteNames = () =>
  screen.container
    .queryAll(
      (element) =>
        element.type === 'RNSVGTSpan' && /^[A-G]/.test(element.props.content),
    )
    .sort((first, second) => first.parent.props.x[0] - second.parent.props.x[0])
    .map((element) => element.props.content)

describe('the strip', () => {
  test('shows each chord once, in playing order, and skips N.C.', async () => {
    await renderStrip(['G', 'N.C.', 'Em', 'G', 'C'])
    const names = screen
      .getAllByRole('img')
      .map((image) => image.props['aria-label'].split(' on ')[0])
    expect(names).toEqual(['G major', 'E minor', 'C major'])
  })

  test('reports the chord that was tapped', async () => {
    const onPressChord = jest.fn()
    await renderStrip(['G', 'Em'], { onPressChord })
    await fireEvent.press(
      screen.getByRole('button', { name: /^E minor on guitar/ }),
    )
    expect(onPressChord).toHaveBeenCalledWith(toChord('Em'))
  })
})

describe('the enlarged diagram', () => {
  test('plays the strings of the shape that it shows', async () => {
    const onPlayPitches = await renderDetails(toChord('C'), 'guitar')
    await fireEvent.press(screen.getByRole('button', { name: 'Hear it' }))
    expect(onPlayPitches).toHaveBeenCalledWith([48, 52, 55, 60, 64])
  })

  test('plays another voicing once it is chosen', async () => {
    const onPlayPitches = await renderDetails(toChord('C'), 'piano')
    await fireEvent.press(screen.getByRole('radio', { name: /E, G, C\.$/ }))
    await fireEvent.press(screen.getByRole('button', { name: 'Hear it' }))
    expect(onPlayPitches).toHaveBeenCalledWith([64, 67, 72])
  })

  test('names the chord behind a Nashville number', async () => {
    await renderDetails({ symbol: 'F#m', label: '6m' }, 'guitar')
    expect(screen.getByRole('heading', { name: 'F♯m (6m)' })).toBeOnTheScreen()
  })

  test('says which note a ukulele leaves out', async () => {
    await renderDetails(toChord('C9'), 'ukulele')
    expect(screen.getByText('This shape leaves out C.')).toBeOnTheScreen()
  })

  test('is mirrored when Settings says left-handed', async () => {
    const { settings } = await renderInApp(
      <DiagramDetails
        chord={toChord('D')}
        instrument="guitar"
        onPlayPitches={() => {}}
        onClose={() => {}}
      />,
    )
    await act(() => settings.update({ isLeftHanded: true }))
    expect(readNoteNames()).toEqual(['F♯', 'D', 'A', 'D'])
  })
})
