import { act, screen, waitFor } from '@testing-library/react-native'
import { AccessibilityInfo, Keyboard } from 'react-native'
import { buildSong } from '../../dev/samples/buildSong'
import { pressControl, renderApp } from '../support/renderApp'

const seed = {
  songs: [buildSong('[C]Down in the valley', { title: 'Valley' })],
}

async function openSongMenu() {
  const services = await renderApp({ seed })
  await pressControl('More for Valley')
  await screen.findByRole('button', { name: 'Move to folder' })
  return services
}

test('opening a sheet closes the keyboard of the screen beneath', async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss')
  await openSongMenu()
  expect(dismissKeyboard).toHaveBeenCalled()
})

test('a screen reader hears the title of a sheet that opens', async () => {
  await openSongMenu()
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Valley',
  )
})

test('a sheet leaves with its screen when a share opens another', async () => {
  const { inbox } = await openSongMenu()
  await act(() => inbox.sendItems([{ kind: 'text', text: '[Am]Hello' }]))
  await waitFor(() => expect(screen.queryByText('Move to folder')).toBeNull())
  expect(await screen.findByText('Hello')).toBeOnTheScreen()
})
