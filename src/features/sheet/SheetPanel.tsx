import FolderInput from 'lucide-react-native/icons/folder-input'
import Info from 'lucide-react-native/icons/info'
import Trash from 'lucide-react-native/icons/trash'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { BottomSheet } from '@/components/BottomSheet'
import { ListRow } from '@/components/ListRow'
import { changeSongDetails } from '@/domain/editing/songDetails'
import type { DiagramMode } from '@/domain/music/instrument'
import type { SongDocument } from '@/domain/sheet/model'
import { SongDetailsSheet } from '@/features/editing/SongDetailsSheet'
import type { SongSession } from '@/features/editing/songSession'
import { ExportSheet } from '@/features/export/ExportSheet'
import { DeleteSongDialog } from '@/features/library/DeleteSongDialog'
import { MoveSongSheet } from '@/features/library/MoveSongSheet'
import { ShareSheet } from '@/features/sharing/ShareSheet'
import { CapoSheet } from './CapoSheet'
import { DisplaySheet } from './DisplaySheet'

export type Panel =
  | 'capo'
  | 'display'
  | 'share'
  | 'export'
  | 'menu'
  | 'details'
  | 'move'
  | 'delete'

interface SheetPanelProps {
  panel: Panel
  document: SongDocument
  diagramMode: DiagramMode
  session: SongSession
  onChangePanel: (panel: Panel | null) => void
  onSongDeleted: () => void
}

/** Whatever a button of the top bar or the toolbar has opened over the song. */
export function SheetPanel({
  panel,
  document,
  diagramMode,
  session,
  onChangePanel,
  onSongDeleted,
}: SheetPanelProps): ReactElement {
  const { t } = useTranslation('sheet')
  const { song } = document
  const closePanel = (): void => onChangePanel(null)

  switch (panel) {
    case 'capo':
      return (
        <CapoSheet
          document={document}
          instrument={diagramMode === 'off' ? 'guitar' : diagramMode}
          onSelect={(capo) => {
            session.updateSettings(() => ({ capo }))
            closePanel()
          }}
          onClose={closePanel}
        />
      )
    case 'display':
      return (
        <DisplaySheet
          song={song}
          diagramMode={diagramMode}
          updateSettings={session.updateSettings}
          onClose={closePanel}
        />
      )
    case 'share':
      return <ShareSheet document={document} onClose={closePanel} />
    case 'export':
      return <ExportSheet document={document} onClose={closePanel} />
    case 'details':
      return (
        <SongDetailsSheet
          song={song}
          onSave={(changes) =>
            session.applyEdit((current) => changeSongDetails(current, changes))
          }
          onClose={closePanel}
        />
      )
    case 'move':
      return <MoveSongSheet song={song} onClose={closePanel} />
    case 'delete':
      return (
        <DeleteSongDialog
          song={song}
          onDeleted={onSongDeleted}
          onClose={closePanel}
        />
      )
    case 'menu':
      return (
        <BottomSheet title={song.title} onClose={closePanel}>
          <View>
            <ListRow
              icon={Info}
              title={t('actions.details')}
              onPress={() => onChangePanel('details')}
            />
            <ListRow
              icon={FolderInput}
              title={t('actions.move')}
              onPress={() => onChangePanel('move')}
            />
            <ListRow
              icon={Trash}
              isDestructive
              title={t('actions.delete')}
              onPress={() => onChangePanel('delete')}
            />
          </View>
        </BottomSheet>
      )
  }
}
