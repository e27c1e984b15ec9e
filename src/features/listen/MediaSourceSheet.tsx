import FolderOpen from 'lucide-react-native/icons/folder-open'
import Images from 'lucide-react-native/icons/images'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { BottomSheet } from '@/components/BottomSheet'
import { ListRow } from '@/components/ListRow'
import { useServices } from '@/runtime/hooks'
import { useListenController } from './ListenProvider'

const SOURCES = [
  { name: 'files', icon: FolderOpen, method: 'pickFromFiles' },
  { name: 'photoLibrary', icon: Images, method: 'pickFromPhotoLibrary' },
] as const

export function MediaSourceSheet({
  onClose,
}: {
  onClose: () => void
}): ReactElement {
  const { t } = useTranslation('listen')
  const { mediaPicker } = useServices()
  const controller = useListenController()
  return (
    <BottomSheet title={t('source.title')} onClose={onClose}>
      <View>
        {SOURCES.map(({ name, icon, method }) => (
          <ListRow
            key={name}
            icon={icon}
            iconColor="accent"
            title={t(`source.${name}.title`)}
            subtitle={t(`source.${name}.subtitle`)}
            hasChevron
            onPress={() => {
              onClose()
              void controller.openFile(mediaPicker[method])
            }}
          />
        ))}
      </View>
    </BottomSheet>
  )
}
