import { render, screen, waitFor } from '@testing-library/react-native'
import { App } from '@/App'
import { createFakeServices } from '../fakes/createFakeServices'
import { pressControl, renderApp } from '../support/renderApp'

test('each tab opens its screen', async () => {
  await renderApp()
  for (const name of ['Listen', 'Import', 'Settings', 'Library']) {
    await pressControl(name, 'tab')
    expect(await screen.findByRole('heading', { name })).toBeOnTheScreen()
  }
})

test('a database that cannot open offers a retry', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined)
  const services = createFakeServices()
  jest
    .spyOn(services, 'openSqlConnection')
    .mockRejectedValueOnce(new Error('unable to open database file'))
  await render(<App services={services} />)

  expect(await screen.findByText('Your library won’t open')).toBeOnTheScreen()
  await pressControl('Try again')

  expect(
    await screen.findByRole('heading', { name: 'Library' }),
  ).toBeOnTheScreen()
})

describe('the splash screen', () => {
  test('stays until the library has loaded its songs', async () => {
    const services = createFakeServices()
    const connection = await services.openSqlConnection()
    const events = []
    services.openSqlConnection = async () => ({
      async execute(sql, parameters) {
        const rows = await connection.execute(sql, parameters)
        if (sql.startsWith('SELECT songs.*')) events.push('songsLoaded')
        return rows
      },
    })
    services.appLifecycle.hideSplashScreen = async () =>
      events.push('splashHidden')

    await renderApp({ services })

    await waitFor(() => expect(events).toContain('splashHidden'))
    expect(events[0]).toBe('songsLoaded')
  })

  test('goes when the database cannot open', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined)
    const services = createFakeServices()
    services.openSqlConnection = () =>
      Promise.reject(new Error('not a database'))
    await render(<App services={services} />)
    await screen.findByText('Your library won’t open')
    expect(services.appLifecycle.hideSplashScreen).toHaveBeenCalled()
  })
})

test('a screen that fails to render offers a way back to the library', async () => {
  const logError = jest.spyOn(console, 'error').mockImplementation()
  const { deviceInfo } = await renderApp()
  Object.defineProperty(deviceInfo, 'appVersion', {
    get() {
      throw new Error('Settings cannot render')
    },
  })

  await pressControl('Settings', 'tab')
  await pressControl('Back to Library')

  expect(await screen.findByText('No songs yet')).toBeOnTheScreen()
  logError.mockRestore()
})
