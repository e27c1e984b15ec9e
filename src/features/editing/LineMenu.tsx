import Heading from 'lucide-react-native/icons/heading'
import ListPlus from 'lucide-react-native/icons/list-plus'
import Merge from 'lucide-react-native/icons/merge'
import MessageSquarePlus from 'lucide-react-native/icons/message-square-plus'
import TextCursorInput from 'lucide-react-native/icons/text-cursor-input'
import Trash from 'lucide-react-native/icons/trash'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { BottomSheet } from '@/components/BottomSheet'
import { ListRow } from '@/components/ListRow'
import {
  canJoinNextLine,
  deleteLine,
  findNextLine,
  joinNextLine,
  type NewLine,
} from '@/domain/editing/lines'
import type { Line, SongDocument } from '@/domain/sheet/model'
import { getLyricText } from '@/features/sheet/lyricUnits'
import { createLineInsertion, createWordInsertion } from './activity'
import type { EditorController } from './editorController'

interface LineMenuProps {
  document: SongDocument
  line: Line
  editor: EditorController
}

export function LineMenu({
  document,
  line,
  editor,
}: LineMenuProps): ReactElement {
  const { t } = useTranslation('editing')
  const lineId = line.id
  const nextLineId = findNextLine(document, lineId)?.id ?? null
  const text = line.kind === 'section' ? line.text : getLyricText(line)
  const startNewLine = (newLine: NewLine): void =>
    editor.startActivity(createLineInsertion(newLine))

  return (
    <BottomSheet
      title={text || t('line.title')}
      onClose={() => editor.endActivity()}
    >
      <View>
        {(line.kind === 'lyric' || line.kind === 'chords') && (
          <ListRow
            icon={TextCursorInput}
            title={t('line.addWords')}
            onPress={() =>
              editor.startActivity(
                createWordInsertion({ lineId, nextWordId: null }),
              )
            }
          />
        )}
        {canJoinNextLine(document, lineId) && (
          <ListRow
            icon={Merge}
            title={t('line.join')}
            onPress={() =>
              editor.endActivity((current) => joinNextLine(current, lineId))
            }
          />
        )}
        <ListRow
          icon={Heading}
          title={t('line.addSectionAbove')}
          onPress={() => startNewLine({ kind: 'section', nextLineId: lineId })}
        />
        <ListRow
          icon={ListPlus}
          title={t('line.addLyricBelow')}
          onPress={() => startNewLine({ kind: 'lyric', nextLineId })}
        />
        <ListRow
          icon={MessageSquarePlus}
          title={t('line.addCommentBelow')}
          onPress={() => startNewLine({ kind: 'comment', nextLineId })}
        />
        <ListRow
          icon={Trash}
          isDestructive
          title={t('line.delete')}
          onPress={() =>
            editor.endActivity((current) => deleteLine(current, lineId))
          }
        />
      </View>
    </BottomSheet>
  )
}
