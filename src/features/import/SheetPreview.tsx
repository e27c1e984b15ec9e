import PencilLine from 'lucide-react-native/icons/pencil-line'
import { type ReactElement, type ReactNode, useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native'
import { Touchable } from '@/components/Touchable'
import { listSymbols } from '@/domain/import/buildSheet'
import {
  type LineRange,
  listLineRanges,
  replaceLines,
  toCorrection,
} from '@/domain/import/correctLine'
import type { DraftLine } from '@/domain/sheet/draft'
import { SheetHeader } from '@/features/sheet/SheetHeader'
import { SheetLines } from '@/features/sheet/SheetLines'
import { layout, spacing } from '@/theme/tokens'
import { createPreviewDocument } from './createPreviewDocument'
import { Hint } from './Hint'
import type { Candidate } from './importSession'
import { LineEditor } from './LineEditor'
import { OriginalPane } from './OriginalPane'
import { useImportSession } from './useImportSession'

interface SheetPreviewProps {
  candidate: Candidate
  /** Stands between the song's header and its lines. */
  notice?: ReactNode
}

const SIDE_BY_SIDE_MIN_WIDTH = 640

/** A sheet as it will be saved, beside its original. Tapping a line corrects it. */
export function SheetPreview({
  candidate,
  notice,
}: SheetPreviewProps): ReactElement {
  const { t } = useTranslation(['import', 'common'])
  const session = useImportSession()
  const isSideBySide = useWindowDimensions().width >= SIDE_BY_SIDE_MIN_WIDTH
  const [editedRange, setEditedRange] = useState<LineRange | null>(null)
  const { id, draft, originals } = candidate
  const untitled = t('common:untitled')
  const { song, lines } = useMemo(
    () => createPreviewDocument({ ...draft, title: draft.title || untitled }),
    [draft, untitled],
  )
  const chordCount = listSymbols(draft.lines).length

  function replaceEditedLine(range: LineRange, replacement: DraftLine[]): void {
    session.updateCandidate(id, {
      draft: replaceLines(draft, range, replacement),
      isCorrected: true,
    })
    setEditedRange(null)
  }

  return (
    <View style={[styles.preview, isSideBySide && styles.sideBySide]}>
      {originals.length > 0 && (
        <View
          style={isSideBySide ? styles.originalBeside : styles.originalAbove}
        >
          <OriginalPane originals={originals} />
        </View>
      )}
      <FlatList
        data={listLineRanges(draft.lines)}
        keyExtractor={({ start }) => String(start)}
        initialNumToRender={20}
        style={styles.list}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <View style={styles.header}>
            <SheetHeader song={song} />
            {notice}
            <Hint
              icon={PencilLine}
              text={
                chordCount > 0
                  ? t('preview.hint', { count: chordCount })
                  : t('preview.hintWithoutChords')
              }
            />
          </View>
        }
        renderItem={({ item: range }) => {
          const view = (
            <SheetLines
              document={{ song, lines: lines.slice(range.start, range.end) }}
            />
          )
          if (lines[range.start].kind === 'blank') return view
          return (
            <Touchable
              aria-label={t('preview.correctLine', {
                line: toCorrection(draft, range).text,
              })}
              onPress={() => setEditedRange(range)}
              style={styles.line}
            >
              {view}
            </Touchable>
          )
        }}
      />
      {editedRange !== null && (
        <LineEditor
          draft={draft}
          range={editedRange}
          onReplace={(replacement) =>
            replaceEditedLine(editedRange, replacement)
          }
          onClose={() => setEditedRange(null)}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  preview: { flex: 1 },
  sideBySide: { flexDirection: 'row' },
  originalAbove: {
    height: '32%',
    paddingHorizontal: layout.gutter,
    paddingBottom: spacing.md,
  },
  originalBeside: {
    width: '45%',
    paddingLeft: layout.gutter,
    paddingBottom: spacing.md,
  },
  list: { flex: 1 },
  content: { paddingHorizontal: layout.gutter, paddingBottom: spacing.xxl },
  header: { gap: spacing.md, paddingBottom: spacing.sm },
  line: { minHeight: layout.minTouchTarget, justifyContent: 'flex-end' },
})
