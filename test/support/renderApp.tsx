import {
  configure,
  fireEvent,
  render,
  screen,
} from '@testing-library/react-native'
import { Dimensions } from 'react-native'
import { App } from '@/App'
import { DEVICE_SIZES } from '../../dev/preview/deviceSizes'
import { applySeed } from '../../dev/samples/seed'
import { createFakeServices } from '../fakes/createFakeServices'

// The preset's window is as large as a tablet's.
Dimensions.set({ window: { ...DEVICE_SIZES.phone, scale: 3, fontScale: 1 } })
configure({ asyncUtilTimeout: 15_000 })

// The whole app also updates from timers and the database, outside any `act`.
// Tests wait for what they expect, so React's warning about that does not apply.
beforeAll(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false
})

/** Starts the whole app on a fake device that holds `seed`, and returns its services. */
export async function renderApp({
  seed = null,
  services = createFakeServices(),
} = {}) {
  if (seed) await applySeed(services, seed)
  await render(<App services={services} />)
  await screen.findByRole('tab', { name: 'Library' })
  return services
}

/** Ends the app, then starts it again on the same device. */
export async function restartApp(services) {
  await screen.unmount()
  await renderApp({ services })
}

/** Waits for a control, then presses it. */
export async function pressControl(name, role = 'button') {
  await fireEvent.press(await screen.findByRole(role, { name }))
}

export async function enterText(label, text) {
  await fireEvent.changeText(await screen.findByLabelText(label), text)
}
