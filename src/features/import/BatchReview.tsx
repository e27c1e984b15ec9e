import Layers from 'lucide-react-native/icons/layers'
import Lock from 'lucide-react-native/icons/lock'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { FlatList, StyleSheet, View } from 'react-native'
import { AppText } from '@/components/AppText'
import { BottomBar } from '@/components/BottomBar'
import { Button } from '@/components/Button'
import { Notice } from '@/components/Notice'
import { ProgressBar } from '@/components/ProgressBar'
import { Screen } from '@/components/Screen'
import { ScreenHeader } from '@/components/ScreenHeader'
import { Section } from '@/components/Section'
import { useBackButton } from '@/components/useBackButton'
import { FolderPicker } from '@/features/library/FolderPicker'
import { layout, spacing } from '@/theme/tokens'
import { CandidateRow, FailureRow } from './BatchRows'
import { SheetPreview } from './SheetPreview'
import type { BatchSave } from './useBatchSave'
import { useImportSession, useImportState } from './useImportSession'

interface BatchReviewProps {
  batchSave: BatchSave
  onBack: () => void
}

/** Reviews several songs, and saves the chosen ones into one folder. */
export function BatchReview({
  batchSave,
  onBack,
}: BatchReviewProps): ReactElement {
  const { t } = useTranslation(['import', 'common'])
  const session = useImportSession()
  const candidates = useImportState((state) => state.candidates)
  const failures = useImportState((state) => state.failures)
  const skippedFileCount = failures.filter(({ page }) => !page).length
  const [folderId, setFolderId] = useState<string | null>(null)
  const [openId, setOpenId] = useState<string | null>(null)
  const { saveSongs, fraction, savedCount, isBlockedByLimit } = batchSave
  const selected = candidates.filter(({ isSelected }) => isSelected)
  const openCandidate = candidates.find(({ id }) => id === openId)
  const canJoin =
    candidates.length > 1 &&
    savedCount === 0 &&
    fraction === null &&
    candidates.every(({ source }) => source === 'photo')
  const closePreview = (): void => setOpenId(null)
  useBackButton(closePreview, openCandidate !== undefined)

  if (openCandidate) {
    return (
      <Screen
        isFullSize={openCandidate.originals.length > 0}
        bottomBar={
          <BottomBar>
            <Button label={t('common:done')} onPress={closePreview} />
          </BottomBar>
        }
      >
        <ScreenHeader title={t('preview.heading')} onBack={closePreview} />
        <SheetPreview candidate={openCandidate} />
      </Screen>
    )
  }

  return (
    <Screen
      bottomBar={
        <BottomBar>
          {fraction !== null && (
            <ProgressBar fraction={fraction} label={t('batch.saving')} />
          )}
          {candidates.length === 0 && fraction === null ? (
            <Button label={t('tryAnother')} onPress={onBack} />
          ) : (
            <Button
              label={
                fraction === null
                  ? t('batch.save', { count: selected.length })
                  : t('batch.saving')
              }
              isBusy={fraction !== null}
              disabled={selected.length === 0 && fraction === null}
              onPress={() => saveSongs(selected, folderId)}
            />
          )}
        </BottomBar>
      }
    >
      <ScreenHeader
        title={t(savedCount > 0 ? 'batch.remaining' : 'batch.heading', {
          count: candidates.length,
        })}
        onBack={onBack}
      />
      <FlatList
        data={candidates}
        keyExtractor={({ id }) => id}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <View style={styles.header}>
            {isBlockedByLimit && (
              <Notice
                icon={Lock}
                tone="warning"
                message={t('batch.limitReached', { count: savedCount })}
              />
            )}
            {canJoin && (
              <Notice
                icon={Layers}
                message={t('batch.joinQuestion')}
                action={{
                  label: t('batch.join'),
                  onPress: session.joinCandidates,
                }}
              />
            )}
            {candidates.length > 0 && (
              <>
                <FolderPicker folderId={folderId} onChange={setFolderId} />
                <AppText role="heading" variant="label" color="textMuted">
                  {skippedFileCount > 0
                    ? t('batch.songsWithFailures', { count: skippedFileCount })
                    : t('batch.songs')}
                </AppText>
              </>
            )}
          </View>
        }
        renderItem={({ item }) => (
          <CandidateRow
            candidate={item}
            isDisabled={fraction !== null}
            onToggle={() =>
              session.updateCandidate(item.id, { isSelected: !item.isSelected })
            }
            onOpen={() => setOpenId(item.id)}
          />
        )}
        ListFooterComponent={
          failures.length > 0 ? (
            <View style={styles.footer}>
              <Section title={t('batch.failures')}>
                <View>
                  {failures.map((failure) => (
                    <FailureRow key={failure.id} failure={failure} />
                  ))}
                </View>
              </Section>
            </View>
          ) : null
        }
      />
    </Screen>
  )
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: layout.gutter, paddingBottom: spacing.xxl },
  header: { gap: spacing.lg, paddingTop: spacing.xs },
  footer: { paddingTop: spacing.xxl },
})
