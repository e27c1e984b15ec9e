import { act, fireEvent, screen } from '@testing-library/react-native'
import { pressControl, renderApp } from './renderApp'

/** Opens the library's song, whose title is the one that `buildSong` gives. */
export async function openSong() {
  await pressControl(/^Test song/)
  await screen.findByRole('button', { name: 'Display options' })
}

/** Starts the app on `seed`, and opens its song. */
export async function openSheet(seed) {
  const services = await renderApp({ seed })
  await openSong()
  return services
}

/** Each line as a screen reader hears it, every chord before its word. */
export function readLines() {
  return screen.queryAllByRole('group').map((line) => line.props['aria-label'])
}

export async function pressFirstControl(name) {
  await fireEvent.press((await screen.findAllByRole('button', { name }))[0])
}

/** Turns one of the chord editor's wheels to `option`, as iOS reports it. */
export async function turnWheel(label, option) {
  const wheel = screen.getByLabelText(label)
  const newIndex = wheel.props.items.findIndex((item) => item.label === option)
  await fireEvent(wheel, 'change', {
    nativeEvent: { newValue: option, newIndex },
  })
}

export function pressBackButton(services) {
  return act(async () => services.device.pressBackButton())
}
