import { NavigationContext } from '@react-navigation/native'
import { act, renderHook } from '@testing-library/react-native'
import { RuntimeContext } from '@/runtime/hooks'
import { createRuntime } from '@/runtime/runtime'
import { createFakeServices } from '../../../test/fakes/createFakeServices'
import { createSongSession } from './songSession'
import { useEditor } from './useEditor'

const focusedNavigation = {
  isFocused: () => true,
  addListener: () => () => undefined,
}

test('late lyrics are held back for as long as the song is being edited', async () => {
  const runtime = await createRuntime(createFakeServices())
  const session = createSongSession(runtime.database, 'song', jest.fn())
  const { result } = await renderHook(() => useEditor(session, 'song'), {
    wrapper: ({ children }) => (
      <RuntimeContext value={runtime}>
        <NavigationContext value={focusedNavigation}>
          {children}
        </NavigationContext>
      </RuntimeContext>
    ),
  })
  await act(async () => result.current.setEditMode(true))
  expect(runtime.editorLock.getState().songId).toBe('song')
  await act(async () => result.current.setEditMode(false))
  expect(runtime.editorLock.getState().songId).toBeNull()
})
