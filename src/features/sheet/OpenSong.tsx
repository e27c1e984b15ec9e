import { useFocusEffect } from '@react-navigation/native'
import { type ReactElement, useEffect, useState } from 'react'
import { useWindowDimensions } from 'react-native'
import { useStore } from 'zustand'
import type { SongDocument } from '@/domain/sheet/model'
import type { ChordDraft } from '@/features/editing/activity'
import { ChordEditor } from '@/features/editing/ChordEditor'
import { getChordPreview } from '@/features/editing/chordPreview'
import { EditBar } from '@/features/editing/EditBar'
import { LineLayer } from '@/features/editing/LineLayer'
import type { SongSession } from '@/features/editing/songSession'
import { UnsavedChangeDialog } from '@/features/editing/UnsavedChangeDialog'
import { useEditor } from '@/features/editing/useEditor'
import { PlaybackBar } from '@/features/playback/PlaybackBar'
import { useSongPlayback } from '@/features/playback/useSongPlayback'
import { useServices, useSetting } from '@/runtime/hooks'
import { AutoscrollBar } from './AutoscrollBar'
import { DEFAULT_TEXT_SIZE } from './lineStyles'
import { SheetIntro } from './SheetIntro'
import { SheetList } from './SheetList'
import { type Panel, SheetPanel } from './SheetPanel'
import { SheetToolbar } from './SheetToolbar'
import { type FullScreen, SheetTopBar } from './SheetTopBar'
import { useAutoscroll } from './useAutoscroll'
import { useSheetAppearance } from './useSheetAppearance'
import { useSheetScroll } from './useSheetScroll'

interface OpenSongProps {
  document: SongDocument
  session: SongSession
  onClose: () => void
  fullScreen?: FullScreen
}

/** Below this width the bottom bars drop their margins and icons. */
const NARROW_WIDTH = 360

/** A loaded song with its bars and editors. */
export function OpenSong({
  document,
  session,
  onClose,
  fullScreen,
}: OpenSongProps): ReactElement {
  const { song, lines } = document
  const defaultInstrument = useSetting('defaultInstrument')
  const diagramMode = song.diagramMode ?? defaultInstrument
  const instrument = diagramMode === 'off' ? null : diagramMode
  const appearance = useSheetAppearance(song)
  const scroll = useSheetScroll()
  const autoscroll = useAutoscroll(scroll, song.textSize ?? DEFAULT_TEXT_SIZE)
  const playback = useSongPlayback(document)
  const editor = useEditor(session, song.id)
  const { isEditMode, activity } = useStore(editor.store)
  const isPlayerOpen = useStore(
    playback.controller.store,
    ({ status }) => status !== 'closed',
  )
  const canUndo = useStore(
    session.store,
    ({ undoStack }) => undoStack.length > 0,
  )
  const [panel, setPanel] = useState<Panel | null>(null)
  const [editorHeight, setEditorHeight] = useState(0)
  const isNarrow =
    scroll.viewport.width / useWindowDimensions().fontScale < NARROW_WIDTH
  const isEditing = isEditMode || activity !== null
  const chordDraft = activity?.kind === 'chord' ? activity : null

  useFocusEffect(useServices().wakeLock.acquire)

  // Opening an editor pauses the recording, and closing it ends a preview.
  const { controller } = playback
  useEffect(() => controller.pause(), [controller, isEditing])

  function openPanel(nextPanel: Panel): void {
    editor.startActivity(null)
    autoscroll.pause()
    setPanel(nextPanel)
  }

  function toggleEditMode(): void {
    autoscroll.close()
    editor.setEditMode(!isEditMode)
  }

  function playChordPreview(draft: ChordDraft): void {
    const { pitches, timeSec } = getChordPreview(
      document,
      draft,
      playback.hasRecording,
    )
    playback.playChord(pitches, timeSec)
  }

  function renderBottomBar(): ReactElement | null {
    if (chordDraft) return null
    if (isEditing)
      return (
        <EditBar
          document={document}
          session={session}
          editor={editor}
          activity={activity}
        />
      )
    if (isPlayerOpen)
      return <PlaybackBar playback={playback} isNarrow={isNarrow} />
    if (autoscroll.status !== 'off')
      return <AutoscrollBar autoscroll={autoscroll} />
    return (
      <SheetToolbar
        song={song}
        session={session}
        isNarrow={isNarrow}
        onOpenPanel={openPanel}
        onAutoscroll={autoscroll.start}
        onPlay={playback.hasRecording ? playback.playRecording : undefined}
      />
    )
  }

  return (
    <>
      <SheetTopBar
        title={song.title}
        scrollOffset={scroll.offset}
        isEditMode={isEditMode}
        onToggleEditMode={toggleEditMode}
        onOpenPanel={openPanel}
        onUndo={canUndo && !isEditing ? session.undo : undefined}
        onBack={onClose}
        fullScreen={fullScreen}
      />
      <SheetList
        lines={lines}
        appearance={appearance}
        header={
          <SheetIntro
            document={document}
            appearance={appearance}
            instrument={instrument}
            playback={playback}
          />
        }
        editor={editor}
        playback={playback}
        scroll={scroll}
        coveredHeight={chordDraft ? editorHeight : 0}
        autoscrollProps={
          autoscroll.status === 'off' ? undefined : autoscroll.touchProps
        }
      />
      {renderBottomBar()}
      {chordDraft && (
        <ChordEditor
          document={document}
          draft={chordDraft}
          editor={editor}
          instrument={instrument}
          columnWidth={scroll.viewport.width}
          onHear={playChordPreview}
          onHeightChange={setEditorHeight}
        />
      )}
      {activity && (
        <LineLayer document={document} activity={activity} editor={editor} />
      )}
      {panel && (
        <SheetPanel
          panel={panel}
          document={document}
          diagramMode={diagramMode}
          session={session}
          onChangePanel={setPanel}
          onSongDeleted={onClose}
        />
      )}
      <UnsavedChangeDialog session={session} />
    </>
  )
}
