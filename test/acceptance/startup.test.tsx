import { render, screen } from '@testing-library/react-native'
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
