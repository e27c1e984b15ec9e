import { useIsFocused } from '@react-navigation/native'
import { useEffect, useState } from 'react'
import { useStore } from 'zustand'
import { useBackButton } from '@/components/useBackButton'
import { useRuntime } from '@/runtime/hooks'
import { isStale } from './activity'
import {
  createEditorController,
  type EditorController,
} from './editorController'
import type { SongSession } from './songSession'

/** The editor of one open song. While it is in use, it holds late lyrics back and takes the back button. */
export function useEditor(
  session: SongSession,
  songId: string,
): EditorController {
  const { services, editorLock } = useRuntime()
  const [editor] = useState(() =>
    createEditorController(session, services.haptics),
  )
  const { isEditMode, activity } = useStore(editor.store)
  const isFocused = useIsFocused()
  const isInUse = isEditMode || activity !== null
  const hasStaleActivity = useStore(session.store, ({ document }) =>
    Boolean(document && activity && isStale(document, activity)),
  )

  useEffect(() => {
    if (hasStaleActivity) editor.startActivity(null)
  }, [editor, hasStaleActivity])

  // Leaving the screen saves the open draft.
  useEffect(() => {
    if (isFocused) return () => editor.setEditMode(false)
  }, [editor, isFocused])

  useEffect(() => {
    if (!isInUse) return
    editorLock.setState({ songId })
    return () => editorLock.setState({ songId: null })
  }, [editorLock, songId, isInUse])

  useBackButton(
    () => (activity ? editor.startActivity(null) : editor.setEditMode(false)),
    isEditMode || activity?.kind === 'move' || activity?.kind === 'word',
  )
  return editor
}
