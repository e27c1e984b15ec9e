import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { findLine } from '@/domain/editing/document'
import { changeLineText, insertLine } from '@/domain/editing/lines'
import type { SongDocument } from '@/domain/sheet/model'
import { generateId } from '@/services/generateId'
import type { Activity, EditorController } from './editorController'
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
  const { t } = useTranslation('editing')
  if (activity.kind === 'newLine') {
    const { newLine } = activity
    return (
      <LineTextDialog
        title={t(`line.newTitle.${newLine.kind}`)}
        kind={newLine.kind}
        initialText=""
        onSave={(text) =>
          editor.endActivity((current) =>
            insertLine(current, newLine, text, generateId),
          )
        }
        onCancel={() => editor.endActivity()}
      />
    )
  }

  const line = findLine(document, activity.lineId)
  if (!line) return null
  if (activity.kind === 'lineMenu') {
    return <LineMenu document={document} line={line} editor={editor} />
  }
  if (activity.kind !== 'lineText') return null
  const kind = line.kind === 'section' ? 'section' : 'comment'
  return (
    <LineTextDialog
      title={t(`line.editTitle.${kind}`)}
      kind={kind}
      initialText={line.text}
      onSave={(text) =>
        editor.endActivity((current) => changeLineText(current, line.id, text))
      }
      onCancel={() => editor.endActivity()}
    />
  )
}
