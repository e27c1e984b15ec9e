import type { Analyzer, LiveState } from '@/domain/analysis/types'
import { measureLevel } from '@/domain/audio/pcm'
import type { SungWord } from '@/domain/lyrics/mergeTranscripts'
import type { SongDocument } from '@/domain/sheet/model'
import { createTranscription } from '@/domain/transcription/createTranscription'
import { generateId } from '@/services/generateId'

/** What the screen shows of a recording in progress. */
export interface LiveDisplay extends LiveState {
  elapsedSec: number
  /** From 0 to 1, newest first. */
  levels: number[]
  /** When the microphone last heard more than a quiet room. */
  lastSoundSec: number
  /** Oldest first. */
  recentChords: string[]
  /** The latest lyric lines. Null until a word is recognized. */
  sheet: SongDocument | null
}

const LEVEL_COUNT = 9
const RECENT_CHORD_COUNT = 4
const QUIET_LEVEL = 0.1
const LIVE_TEXT_SIZE = 16
/** About one chunk. Each result draws these lines anew, while capture needs the thread. */
const LIVE_LINE_COUNT = 10
/** More than those lines hold. Laying out only these keeps the cost steady as the song grows. */
const LIVE_WORD_COUNT = 120
/** The median by which a live chord begins after the same chord on the saved sheet. */
const LIVE_CHORD_LAG_SEC = 0.1

export const INITIAL_LIVE_DISPLAY: LiveDisplay = {
  chord: null,
  key: null,
  tempo: null,
  elapsedSec: 0,
  levels: Array<number>(LEVEL_COUNT).fill(0),
  lastSoundSec: 0,
  recentChords: [],
  sheet: null,
}

export function advanceLiveDisplay(
  display: LiveDisplay,
  liveState: LiveState,
  samples: Float32Array,
  elapsedSec: number,
): LiveDisplay {
  const { chord } = liveState
  const { recentChords, levels } = display
  const level = measureLevel(samples)
  const isNewChord =
    chord !== null && chord !== recentChords[recentChords.length - 1]
  return {
    ...display,
    ...liveState,
    elapsedSec,
    levels: [level, ...levels.slice(0, -1)],
    lastSoundSec: level > QUIET_LEVEL ? elapsedSec : display.lastSoundSec,
    recentChords: isNewChord
      ? [...recentChords, chord].slice(-RECENT_CHORD_COUNT)
      : recentChords,
  }
}

export function buildLiveSheet(
  analyzer: Pick<Analyzer, 'getLiveChords' | 'getLiveState'>,
  words: SungWord[],
  durationSec: number,
): SongDocument | null {
  if (words.length === 0) return null
  const { key, tempo } = analyzer.getLiveState()
  const latestWords = words.slice(-LIVE_WORD_COUNT)
  const chords = analyzer
    .getLiveChords()
    .filter(({ endSec }) => endSec > latestWords[0].startSec)
    .map((chord) => ({
      ...chord,
      startSec: chord.startSec - LIVE_CHORD_LAG_SEC,
    }))
  const { song, lines } = createTranscription(
    {
      chords,
      key,
      tempo,
      barTimesSec: [],
      durationSec,
    },
    {
      title: '',
      words: latestWords,
      source: 'listen',
      createdAt: '',
      generateId,
    },
  )
  return {
    song: { ...song, textSize: LIVE_TEXT_SIZE },
    lines: lines.filter(({ kind }) => kind === 'lyric').slice(-LIVE_LINE_COUNT),
  }
}
