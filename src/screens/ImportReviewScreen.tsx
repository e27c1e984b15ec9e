import { useIsFocused } from '@react-navigation/native'
import { type ReactElement, useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ConfirmationDialog } from '@/components/ConfirmationDialog'
import { Screen } from '@/components/Screen'
import { ScreenHeader } from '@/components/ScreenHeader'
import { useBackButton } from '@/components/useBackButton'
import { BatchReview } from '@/features/import/BatchReview'
import { FailureState } from '@/features/import/FailureState'
import { ReadingState } from '@/features/import/ReadingState'
import { SongReview } from '@/features/import/SongReview'
import { useBatchSave } from '@/features/import/useBatchSave'
import {
  useImportSession,
  useImportState,
} from '@/features/import/useImportSession'
import type { ScreenProps } from '@/navigation/routes'

export function ImportReviewScreen({
  navigation,
}: ScreenProps<'ImportReview'>): ReactElement {
  const { t } = useTranslation('import')
  const session = useImportSession()
  const { progress, candidates, failures } = useImportState((state) => state)
  const batchSave = useBatchSave()
  const isFocused = useIsFocused()
  const [isConfirming, setIsConfirming] = useState(false)
  const isSaving = batchSave.fraction !== null
  const isBatch =
    candidates.length + failures.length > 1 ||
    batchSave.savedCount > 0 ||
    isSaving
  const hasUnsavedWork =
    batchSave.isBlockedByLimit ||
    candidates.some(({ isCorrected }) => isCorrected)
  const isGuarded = isSaving || hasUnsavedWork

  function requestLeave(): void {
    if (isSaving) return
    if (hasUnsavedWork) setIsConfirming(true)
    else navigation.goBack()
  }

  useBackButton(requestLeave, isGuarded && isFocused)
  useEffect(
    () => navigation.setOptions({ gestureEnabled: !isGuarded }),
    [navigation, isGuarded],
  )
  useEffect(
    () => navigation.addListener('beforeRemove', session.clear),
    [navigation, session],
  )

  function renderContent(): ReactElement {
    if (!progress && isBatch)
      return <BatchReview batchSave={batchSave} onBack={requestLeave} />
    if (!progress && candidates.length === 1) {
      return (
        <SongReview
          key={candidates[0].id}
          candidate={candidates[0]}
          onBack={requestLeave}
        />
      )
    }
    return (
      <Screen>
        <ScreenHeader title={t('heading')} onBack={requestLeave} />
        {progress && (
          <ReadingState progress={progress} onCancel={requestLeave} />
        )}
        {!progress && failures.length === 1 && (
          <FailureState failure={failures[0]} />
        )}
      </Screen>
    )
  }

  return (
    <>
      {renderContent()}
      {isConfirming && (
        <ConfirmationDialog
          title={t('discard.title')}
          message={t(
            batchSave.isBlockedByLimit
              ? 'discard.limitReachedMessage'
              : 'discard.message',
          )}
          cancelLabel={t('discard.keep')}
          confirmLabel={t('discard.confirm')}
          onConfirm={() => navigation.goBack()}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  )
}
