import type { ReactElement } from 'react'
import { findLine } from '@/domain/editing/document'
import type { SongDocument } from '@/domain/sheet/model'
import type { Activity } from './activity'
import type { EditorController } from './editorController'
import { LineMenu } from './LineMenu'
import { LineTextDialog } from './LineTextDialog'

interface LineLayerProps {
  document: SongDocument
  activity: Activity
  editor: EditorController
}

/** The menu or dialog of an activity on a whole line; nothing for any other activity. */
export function LineLayer({
  document,
  activity,
  editor,
}: LineLayerProps): ReactElement | null {
  if (activity.kind === 'lineText') {
    return <LineTextDialog draft={activity} editor={editor} />
  }
  const line =
    activity.kind === 'lineMenu' && findLine(document, activity.lineId)
  return line ? (
    <LineMenu document={document} line={line} editor={editor} />
  ) : null
}
