import Check from 'lucide-react-native/icons/check'
import Move from 'lucide-react-native/icons/move'
import Redo2 from 'lucide-react-native/icons/redo-2'
import Trash from 'lucide-react-native/icons/trash'
import Undo2 from 'lucide-react-native/icons/undo-2'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useStore } from 'zustand'
import { AppText } from '@/components/AppText'
import { BottomBar } from '@/components/BottomBar'
import { Button } from '@/components/Button'
import { Icon } from '@/components/Icon'
import { IconButton } from '@/components/IconButton'
import { findLine, findPlacement } from '@/domain/editing/document'
import { createChordFormatter } from '@/domain/sheet/display'
import type { SongDocument } from '@/domain/sheet/model'
import { layout, spacing } from '@/theme/tokens'
import { type Activity, createWordInsertion, type WordDraft } from './activity'
import type { EditorController } from './editorController'
import type { SongSession } from './songSession'

interface EditBarProps {
  document: SongDocument
  session: SongSession
  editor: EditorController
  activity: Activity | null
}

/** The bottom bar while editing: history, or the controls of a word or of a move. */
export function EditBar(props: EditBarProps): ReactElement {
  const { activity } = props
  return (
    <BottomBar contentStyle={styles.bar}>
      {activity?.kind === 'word' ? (
        <WordControls {...props} draft={activity} />
      ) : activity?.kind === 'move' ? (
        <MoveControls {...props} placementId={activity.placementId} />
      ) : (
        <HistoryControls {...props} />
      )}
    </BottomBar>
  )
}

function HistoryControls({ session, editor }: EditBarProps): ReactElement {
  const { t } = useTranslation(['editing', 'common'])
  const { undoStack, redoStack } = useStore(session.store)
  return (
    <>
      <IconButton
        variant="neutral"
        icon={Undo2}
        label={t('undo')}
        disabled={undoStack.length === 0}
        onPress={session.undo}
      />
      <IconButton
        variant="neutral"
        icon={Redo2}
        label={t('redo')}
        disabled={redoStack.length === 0}
        onPress={session.redo}
      />
      <AppText
        variant="caption"
        color="textMuted"
        isCentered
        maxFontSizeMultiplier={layout.maxBarFontScale}
        style={styles.fill}
      >
        {t('hint')}
      </AppText>
      <Button
        isCompact
        label={t('common:done')}
        aria-label={t('finish')}
        onPress={() => editor.setEditMode(false)}
      />
    </>
  )
}

function WordControls({
  document,
  editor,
  draft,
}: EditBarProps & { draft: WordDraft }): ReactElement {
  const { t } = useTranslation(['editing', 'common'])
  const { wordId } = draft
  const startsLine = findLine(document, draft.lineId)?.words[0]?.id === wordId
  return (
    <>
      <IconButton
        variant="dangerSecondary"
        icon={Trash}
        label={t('word.remove')}
        onPress={() =>
          wordId ? editor.removeWord(wordId) : editor.endActivity()
        }
      />
      <Button
        variant="neutral"
        isCompact
        label={t('word.insert')}
        onPress={() => editor.startActivity(createWordInsertion(draft))}
        style={styles.wordButton}
      />
      <Button
        variant="neutral"
        isCompact
        label={t('word.split')}
        disabled={!wordId || startsLine}
        onPress={() => wordId && editor.splitLine(wordId)}
        style={styles.wordButton}
      />
      <IconButton
        variant="primary"
        icon={Check}
        label={t('common:done')}
        onPress={() => editor.startActivity(null)}
      />
    </>
  )
}

function MoveControls({
  document,
  editor,
  placementId,
}: EditBarProps & { placementId: string }): ReactElement {
  const { t } = useTranslation(['editing', 'common'])
  const placement = findPlacement(document, placementId)?.placement
  const chord =
    placement && createChordFormatter(document.song)(placement).label
  return (
    <>
      <Icon icon={Move} color="accent" />
      <AppText
        role="alert"
        weight="medium"
        maxFontSizeMultiplier={layout.maxBarFontScale}
        style={styles.fill}
      >
        {t('move.hint', { chord })}
      </AppText>
      <Button
        variant="secondary"
        isCompact
        label={t('common:cancel')}
        onPress={() => editor.endActivity()}
      />
    </>
  )
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  wordButton: { flex: 1, paddingHorizontal: spacing.xs },
})
