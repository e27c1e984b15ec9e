import {
  keepPreviousData,
  type QueryClient,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
} from '@tanstack/react-query'
import { listFolders } from '@/database/folders'
import {
  countSongs,
  type LibraryEntry,
  type LibraryFilter,
  listLibraryEntries,
} from '@/database/library'
import type { Folder } from '@/domain/sheet/model'
import { useRuntime } from '@/runtime/hooks'
import { queryKeys } from '@/runtime/queryClient'

const LIBRARY_PAGE_SIZE = 50

const NO_FOLDERS: Folder[] = []

/** Resolves when the library's queries in flight have settled. */
export async function waitForLibraryQueries(
  queryClient: QueryClient,
): Promise<void> {
  const queries = queryClient
    .getQueryCache()
    .findAll({ queryKey: queryKeys.library })
  await Promise.allSettled(queries.flatMap(({ promise }) => promise ?? []))
}

export function useFolders(): Folder[] {
  const { database } = useRuntime()
  const { data } = useQuery({
    queryKey: [...queryKeys.library, 'folders'],
    queryFn: () => database.read(listFolders),
  })
  return data ?? NO_FOLDERS
}

/** Undefined while loading. */
export function useSongCount(): number | undefined {
  const { database } = useRuntime()
  return useQuery({
    queryKey: [...queryKeys.library, 'songCount'],
    queryFn: () => database.read(countSongs),
  }).data
}

export function useLibraryEntries(
  filter: LibraryFilter,
): UseInfiniteQueryResult<LibraryEntry[]> {
  const { database } = useRuntime()
  return useInfiniteQuery({
    queryKey: [...queryKeys.library, 'entries', filter],
    queryFn: ({ pageParam: offset }) =>
      database.read((connection) =>
        listLibraryEntries(connection, filter, {
          offset,
          limit: LIBRARY_PAGE_SIZE,
        }),
      ),
    initialPageParam: 0,
    getNextPageParam: (lastPage, _pages, lastOffset) =>
      lastPage.length === LIBRARY_PAGE_SIZE
        ? lastOffset + LIBRARY_PAGE_SIZE
        : null,
    select: ({ pages }) => pages.flat(),
    placeholderData: keepPreviousData,
    // Each keystroke is a query of its own, and none is worth keeping.
    gcTime: 0,
  })
}
