import FileDown from 'lucide-react-native/icons/file-down'
import Pencil from 'lucide-react-native/icons/pencil'
import Trash from 'lucide-react-native/icons/trash'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator, View } from 'react-native'
import { BottomSheet } from '@/components/BottomSheet'
import { ConfirmationDialog } from '@/components/ConfirmationDialog'
import { ListRow } from '@/components/ListRow'
import { Section } from '@/components/Section'
import { SegmentedControl } from '@/components/SegmentedControl'
import { showError } from '@/components/toast'
import { deleteFolder } from '@/database/folders'
import { SORT_ORDERS } from '@/domain/library/sortOrder'
import type { Folder } from '@/domain/sheet/model'
import { useExportSongs } from '@/features/export/useExportSongs'
import { useRuntime, useSetting } from '@/runtime/hooks'
import { useColors } from '@/theme/useTheme'
import { FolderNameDialog } from './FolderNameDialog'

interface ListOptionsProps {
  /** The folder on show, or null for the whole library. */
  folder: Folder | null
  onClose: () => void
}

/** The order of the list, and what can be done with all of it. */
export function ListOptions({
  folder,
  onClose,
}: ListOptionsProps): ReactElement {
  const { t } = useTranslation('library')
  const colors = useColors()
  const { settings } = useRuntime()
  const sortOrder = useSetting('sortOrder')
  const { exportSongs, isExporting } = useExportSongs()
  const [action, setAction] = useState<'rename' | 'delete' | null>(null)

  if (folder && action === 'rename')
    return <FolderNameDialog folder={folder} onClose={onClose} />
  if (folder && action === 'delete')
    return <DeleteFolderDialog folder={folder} onClose={onClose} />
  return (
    <BottomSheet title={folder?.name ?? t('options.title')} onClose={onClose}>
      <Section title={t('options.sortBy')}>
        <SegmentedControl
          label={t('options.sortBy')}
          values={SORT_ORDERS}
          selectedValue={sortOrder}
          getLabel={(order) => t(`options.orders.${order}`)}
          onChange={(order) =>
            void settings.update({ sortOrder: order }).catch(showError)
          }
        />
      </Section>
      <View>
        <ListRow
          icon={FileDown}
          title={folder ? t('folder.export') : t('options.exportAll')}
          subtitle={t('options.exportHint')}
          trailing={isExporting && <ActivityIndicator color={colors.accent} />}
          onPress={() => exportSongs(folder)}
        />
        {folder && (
          <ListRow
            icon={Pencil}
            title={t('folder.rename')}
            onPress={() => setAction('rename')}
          />
        )}
        {folder && (
          <ListRow
            icon={Trash}
            isDestructive
            title={t('folder.delete')}
            onPress={() => setAction('delete')}
          />
        )}
      </View>
    </BottomSheet>
  )
}

function DeleteFolderDialog({
  folder,
  onClose,
}: {
  folder: Folder
  onClose: () => void
}): ReactElement {
  const { t } = useTranslation('library')
  const { database } = useRuntime()
  function confirmDeletion(): void {
    database
      .write((transaction) => deleteFolder(transaction, folder.id))
      .then(onClose, showError)
  }
  return (
    <ConfirmationDialog
      title={t('folder.deleteTitle', { name: folder.name })}
      message={t('folder.deleteMessage')}
      onClose={onClose}
      onConfirm={confirmDeletion}
    />
  )
}
