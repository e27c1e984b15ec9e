import { useFocusEffect } from '@react-navigation/native'
import { useQuery } from '@tanstack/react-query'
import { useCallback, useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { showError } from '@/components/toast'
import { loadRecording } from '@/database/recordings'
import {
  createTimeline,
  getPreviewRange,
  type Timeline,
} from '@/domain/playback/timeline'
import type { SongDocument } from '@/domain/sheet/model'
import { useIsListening } from '@/features/listen/useIsListening'
import { useRuntime } from '@/runtime/hooks'
import { queryKeys } from '@/runtime/queryClient'
import {
  createPlaybackController,
  type PlaybackController,
} from './playbackController'

export interface SongPlayback {
  controller: PlaybackController
  timeline: Timeline
  durationSec: number
  hasRecording: boolean
  /** The song has a recording, but this device does not. */
  isRecordingElsewhere: boolean
  playRecording: () => void
  /** Strums `pitches`, over the recording from `timeSec` when that is given. */
  playChord: (pitches: number[], timeSec?: number) => void
}

interface RecordingFile {
  path: string
  durationSec: number
}

/** Null also when the row has no file, as after restoring a phone from its backup. */
function useRecordingFile(songId: string): RecordingFile | null | undefined {
  const { database, services } = useRuntime()
  const { fileSystem } = services
  return useQuery({
    queryKey: [...queryKeys.getSongKey(songId), 'recordingFile'],
    async queryFn() {
      const recording = await database.read((connection) =>
        loadRecording(connection, songId),
      )
      if (!recording) return null
      const path = `${fileSystem.documentsDirectory}/${recording.relativePath}`
      return (await fileSystem.exists(path))
        ? { path, durationSec: recording.durationSec }
        : null
    },
  }).data
}

/** The sound of one open song. It stops when the screen is left. */
export function useSongPlayback({ song, lines }: SongDocument): SongPlayback {
  const { t } = useTranslation('sheet')
  const { services } = useRuntime()
  const isListening = useIsListening()
  const file = useRecordingFile(song.id)
  const durationSec = file?.durationSec ?? 0
  const timeline = useMemo(
    () => createTimeline(lines, durationSec),
    [lines, durationSec],
  )
  const [controller] = useState(() =>
    createPlaybackController(services.createAudioPlayer(), (error) =>
      showError(error, t('playback.failed')),
    ),
  )
  useFocusEffect(useCallback(() => controller.close, [controller]))

  /** Taking the audio session for playback would end the capture. */
  function playUnlessListening(play: () => void): void {
    if (!isListening) return play()
    showError(
      new Error('Playback refused during capture'),
      t('playback.listening'),
    )
  }

  return {
    controller,
    timeline,
    durationSec,
    hasRecording: Boolean(file),
    isRecordingElsewhere: song.recordingId !== null && file === null,
    playRecording: () =>
      playUnlessListening(() => file && controller.play(file.path)),
    playChord(pitches, timeSec) {
      const excerpt =
        file && timeSec !== undefined
          ? { path: file.path, ...getPreviewRange(timeline, timeSec) }
          : undefined
      playUnlessListening(() => controller.playChord(pitches, excerpt))
    },
  }
}
