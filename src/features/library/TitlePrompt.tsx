import { useMutation } from '@tanstack/react-query'
import { type ReactElement, type ReactNode, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import type { TextInput } from 'react-native'
import { BottomSheet } from '@/components/BottomSheet'
import { Button } from '@/components/Button'
import { ButtonRow } from '@/components/ButtonRow'
import { TextField } from '@/components/TextField'
import { showError } from '@/components/toast'
import { MAX_TITLE_LENGTH, type Song } from '@/domain/sheet/model'
import { FolderPicker } from './FolderPicker'

export type SongNaming = Pick<Song, 'title' | 'artist' | 'folderId'>

interface TitlePromptProps {
  initialNaming: SongNaming
  /** An empty title arrives as "Untitled". When it rejects, the prompt says so and stays. */
  onSave: (naming: SongNaming) => Promise<void>
  /** Receives what was typed so far, so that the caller can keep it. */
  onClose: (naming: SongNaming) => void
  /** Stands beside Save. */
  secondaryButton?: ReactNode
  /** Stands above the fields. */
  children?: ReactNode
}

/** Asks for the title, artist and folder of a new song. */
export function TitlePrompt({
  initialNaming,
  onSave,
  onClose,
  secondaryButton,
  children,
}: TitlePromptProps): ReactElement {
  const { t } = useTranslation(['library', 'common'])
  const untitled = t('common:untitled')
  const [title, setTitle] = useState(
    initialNaming.title === untitled ? '' : initialNaming.title,
  )
  const [artist, setArtist] = useState(initialNaming.artist)
  const [folderId, setFolderId] = useState(initialNaming.folderId)
  const artistInput = useRef<TextInput>(null)
  const naming = {
    title: title.trim() || untitled,
    artist: artist.trim(),
    folderId,
  }
  const save = useMutation({
    mutationFn: () => onSave(naming),
    onError: (error) => showError(error),
  })

  function submitNaming(): void {
    if (!save.isPending) save.mutate()
  }

  return (
    <BottomSheet
      title={t('naming.heading')}
      onClose={() => !save.isPending && onClose(naming)}
      footer={
        <ButtonRow>
          {secondaryButton}
          <Button
            label={t('naming.save')}
            isBusy={save.isPending}
            onPress={submitNaming}
          />
        </ButtonRow>
      }
    >
      {children}
      <TextField
        label={t('naming.title')}
        placeholder={untitled}
        value={title}
        maxLength={MAX_TITLE_LENGTH}
        autoCapitalize="words"
        returnKeyType="next"
        submitBehavior="submit"
        onChangeText={setTitle}
        onSubmitEditing={() => artistInput.current?.focus()}
      />
      <TextField
        ref={artistInput}
        label={t('naming.artist')}
        placeholder={t('naming.optional')}
        value={artist}
        maxLength={MAX_TITLE_LENGTH}
        autoCapitalize="words"
        returnKeyType="done"
        onChangeText={setArtist}
        onSubmitEditing={submitNaming}
      />
      <FolderPicker folderId={folderId} onChange={setFolderId} />
    </BottomSheet>
  )
}
