import CopyCheck from 'lucide-react-native/icons/copy-check'
import SearchX from 'lucide-react-native/icons/search-x'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { BottomBar } from '@/components/BottomBar'
import { Button } from '@/components/Button'
import { EmptyState } from '@/components/EmptyState'
import { Notice } from '@/components/Notice'
import { Screen } from '@/components/Screen'
import { ScreenHeader } from '@/components/ScreenHeader'
import { showError } from '@/components/toast'
import { hasChords } from '@/domain/import/buildSheet'
import { type SongNaming, TitlePrompt } from '@/features/library/TitlePrompt'
import { useSongAllowance } from '@/features/unlock/useSongAllowance'
import { openSavedSong, useAppNavigation } from '@/navigation/routes'
import { useRuntime } from '@/runtime/hooks'
import type { Candidate } from './importSession'
import { saveCandidate } from './saveCandidates'
import { SheetPreview } from './SheetPreview'
import { useImportSession } from './useImportSession'

interface SongReviewProps {
  candidate: Candidate
  onBack: () => void
}

/** Reviews the only song of an import, and saves it through the Title prompt. */
export function SongReview({
  candidate,
  onBack,
}: SongReviewProps): ReactElement {
  const { t } = useTranslation(['import', 'common'])
  const runtime = useRuntime()
  const session = useImportSession()
  const navigation = useAppNavigation()
  const { requestAllowance } = useSongAllowance()
  const { id, draft, source, identicalSongId } = candidate
  const [isAccepted, setIsAccepted] = useState(() => hasChords(draft))
  const [isNaming, setIsNaming] = useState(false)
  const [folderId, setFolderId] = useState<string | null>(null)

  function startNaming(): void {
    requestAllowance().then(
      (allowance) => setIsNaming(allowance > 0),
      showError,
    )
  }

  function keepNaming({
    title,
    artist,
    folderId: chosenFolderId,
  }: SongNaming): void {
    session.updateCandidate(id, { draft: { ...draft, title, artist } })
    setFolderId(chosenFolderId)
    setIsNaming(false)
  }

  async function saveSong(naming: SongNaming): Promise<void> {
    const songId = await saveCandidate(runtime, candidate, naming)
    if (source === 'paste' || source === 'web')
      session.store.setState({ pastedText: '' })
    setIsNaming(false)
    openSavedSong(navigation, songId)
  }

  if (!isAccepted) {
    return (
      <Screen>
        <ScreenHeader title={t('heading')} onBack={onBack} />
        <EmptyState
          icon={SearchX}
          tone="warning"
          title={t('noChords.title')}
          message={t(
            source === 'photo' ? 'noChords.photoMessage' : 'noChords.message',
          )}
        >
          {draft.lines.length > 0 && (
            <Button
              label={t('noChords.keep')}
              onPress={() => setIsAccepted(true)}
            />
          )}
          <Button
            variant="secondary"
            label={t('tryAnother')}
            onPress={onBack}
          />
        </EmptyState>
      </Screen>
    )
  }

  return (
    <Screen
      isFullSize={candidate.originals.length > 0}
      bottomBar={
        <BottomBar>
          <Button label={t('common:save')} onPress={startNaming} />
        </BottomBar>
      }
    >
      <ScreenHeader title={t('preview.heading')} onBack={onBack} />
      <SheetPreview
        candidate={candidate}
        notice={
          identicalSongId && (
            <Notice
              icon={CopyCheck}
              message={t('preview.duplicate')}
              action={{
                label: t('preview.open'),
                onPress: () => openSavedSong(navigation, identicalSongId),
              }}
            />
          )
        }
      />
      {isNaming && (
        <TitlePrompt
          initialNaming={{ title: draft.title, artist: draft.artist, folderId }}
          onSave={saveSong}
          onClose={keepNaming}
        />
      )}
    </Screen>
  )
}
