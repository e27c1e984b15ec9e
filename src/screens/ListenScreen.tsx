import type { ReactElement } from 'react'
import { useStore } from 'zustand'
import { Screen } from '@/components/Screen'
import { FileAnalysisView } from '@/features/listen/FileAnalysisView'
import { IdleView } from '@/features/listen/IdleView'
import { KeepSongPrompt } from '@/features/listen/KeepSongPrompt'
import { useListenController } from '@/features/listen/ListenProvider'
import { ProblemDialog } from '@/features/listen/ProblemDialog'
import { RecordingView } from '@/features/listen/RecordingView'
import { SaveFailedDialog } from '@/features/listen/SaveFailedDialog'
import { TabBar } from '@/navigation/TabBar'

export function ListenScreen(): ReactElement {
  const { store, returnToIdle } = useListenController()
  const state = useStore(store)

  if (state.phase === 'recording' || state.phase === 'stopping') {
    return (
      <Screen>
        <RecordingView isStopping={state.phase === 'stopping'} />
      </Screen>
    )
  }
  if (state.phase === 'analyzingFile') {
    return (
      <Screen>
        <FileAnalysisView fileName={state.fileName} fraction={state.fraction} />
      </Screen>
    )
  }
  return (
    <Screen bottomBar={<TabBar activeTab="Listen" />}>
      <IdleView isStarting={state.phase === 'starting'} />
      {state.phase === 'idle' && state.problem && (
        <ProblemDialog problem={state.problem} onClose={returnToIdle} />
      )}
      {state.phase === 'saveFailed' && (
        <SaveFailedDialog
          isStorageFull={state.isStorageFull}
          onRetry={state.retrySave}
          onClose={returnToIdle}
        />
      )}
      {state.phase === 'naming' && (
        <KeepSongPrompt
          song={state.song}
          suggestedTitle={state.suggestedTitle}
          stopReason={state.stopReason}
          onDone={returnToIdle}
        />
      )}
    </Screen>
  )
}
