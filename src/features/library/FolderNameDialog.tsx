import { useMutation } from '@tanstack/react-query'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Dialog } from '@/components/Dialog'
import { TextField } from '@/components/TextField'
import { showError } from '@/components/toast'
import { saveFolder } from '@/database/folders'
import { findFolderNameProblem } from '@/domain/library/folderName'
import { type Folder, MAX_FOLDER_NAME_LENGTH } from '@/domain/sheet/model'
import { useRuntime } from '@/runtime/hooks'
import { generateId } from '@/services/generateId'
import { useFolders } from './queries'

interface FolderNameDialogProps {
  /** The folder to rename. Without one, the dialog creates a folder. */
  folder?: Folder
  onSaved?: (folderId: string) => void
  onClose: () => void
}

export function FolderNameDialog({
  folder,
  onSaved,
  onClose,
}: FolderNameDialogProps): ReactElement {
  const { t } = useTranslation(['library', 'common'])
  const { database } = useRuntime()
  const [savedFolder] = useState(
    () =>
      folder ?? {
        id: generateId(),
        name: '',
        createdAt: new Date().toISOString(),
      },
  )
  const [name, setName] = useState(savedFolder.name)
  const [hasSubmitted, setHasSubmitted] = useState(false)
  const otherFolders = useFolders().filter(({ id }) => id !== savedFolder.id)
  const problem = findFolderNameProblem(name, otherFolders)

  const save = useMutation({
    mutationFn: () =>
      database.write((transaction) =>
        saveFolder(transaction, { ...savedFolder, name: name.trim() }),
      ),
    onSuccess() {
      onSaved?.(savedFolder.id)
      onClose()
    },
    onError: (error) => showError(error),
  })

  function submitName(): void {
    setHasSubmitted(true)
    if (!problem) save.mutate()
  }

  const isProblemShown =
    problem === 'tooLong' || (problem !== null && hasSubmitted)
  return (
    <Dialog
      title={folder ? t('folder.rename') : t('folder.new')}
      onClose={onClose}
      actions={[
        { label: t('common:cancel'), variant: 'secondary', onPress: onClose },
        {
          label: folder ? t('common:save') : t('folder.create'),
          isBusy: save.isPending,
          onPress: submitName,
        },
      ]}
    >
      <TextField
        label={t('folder.name')}
        value={name}
        error={
          isProblemShown
            ? t(`folder.problems.${problem}`, {
                maxLength: MAX_FOLDER_NAME_LENGTH,
              })
            : null
        }
        autoFocus
        returnKeyType="done"
        onChangeText={setName}
        onSubmitEditing={submitName}
      />
    </Dialog>
  )
}
