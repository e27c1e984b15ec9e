import { QueryClient } from '@tanstack/react-query'
import { queryKeys } from '@/runtime/queryClient'
import { waitForLibraryQueries } from './queries'

test('waits for a library query in flight, without repeating it', async () => {
  const queryClient = new QueryClient()
  const queryKey = [...queryKeys.library, 'songCount']
  const queryFn = jest.fn(
    () => new Promise((resolve) => setTimeout(() => resolve(3))),
  )
  void queryClient.prefetchQuery({ queryKey, queryFn, gcTime: Infinity })

  await waitForLibraryQueries(queryClient)

  expect(queryClient.getQueryData(queryKey)).toBe(3)
  expect(queryFn).toHaveBeenCalledTimes(1)
})
