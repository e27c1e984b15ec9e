import FolderIcon from 'lucide-react-native/icons/folder'
import Plus from 'lucide-react-native/icons/plus'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Chip } from '@/components/Chip'
import { ChipRow } from '@/components/ChipRow'
import { Section } from '@/components/Section'
import { FolderNameDialog } from './FolderNameDialog'
import { useFolders } from './queries'

interface FolderPickerProps {
  folderId: string | null
  onChange: (folderId: string | null) => void
}

/** A form field that chooses a folder, or creates one. */
export function FolderPicker({
  folderId,
  onChange,
}: FolderPickerProps): ReactElement {
  const { t } = useTranslation('library')
  const folders = useFolders()
  const [isCreating, setIsCreating] = useState(false)
  return (
    <Section title={t('folder.label')}>
      <ChipRow>
        <Chip
          label={t('folder.none')}
          isSelected={!folders.some(({ id }) => id === folderId)}
          onPress={() => onChange(null)}
        />
        {folders.map(({ id, name }) => (
          <Chip
            key={id}
            icon={FolderIcon}
            label={name}
            isSelected={id === folderId}
            onPress={() => onChange(id)}
          />
        ))}
        <Chip
          icon={Plus}
          label={t('folder.new')}
          onPress={() => setIsCreating(true)}
        />
      </ChipRow>
      {isCreating && (
        <FolderNameDialog
          onSaved={onChange}
          onClose={() => setIsCreating(false)}
        />
      )}
    </Section>
  )
}
