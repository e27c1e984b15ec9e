import { StackActions } from '@react-navigation/native'
import { createContext } from 'react'
import { useStore } from 'zustand'
import { findSongLink } from '@/domain/sharing/songLink'
import { useAppNavigation } from '@/navigation/routes'
import { useRequiredContext } from '@/runtime/useRequiredContext'
import type { ImportSession, ImportState } from './importSession'
import type { ImportItem } from './readInput'

export const ImportSessionContext = createContext<ImportSession | null>(null)

export function useImportSession(): ImportSession {
  return useRequiredContext(ImportSessionContext)
}

export function useImportState<Value>(
  select: (state: ImportState) => Value,
): Value {
  return useStore(useImportSession().store, select)
}

/** Returns the function that opens a song link, or reads any other items for review. */
export function useOpenItems(): (items: ImportItem[]) => void {
  const session = useImportSession()
  const navigation = useAppNavigation()
  return (items) => {
    const [first] = items
    const link =
      items.length === 1 && first.kind === 'text'
        ? findSongLink(first.text)
        : null
    if (link) {
      navigation.dispatch(StackActions.push('ReceivedSong', { link }))
    } else if (items.length > 0) {
      void session.addItems(items)
      navigation.navigate('ImportReview', undefined, { pop: true })
    }
  }
}
