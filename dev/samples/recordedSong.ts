import { Buffer } from 'buffer'
import { convertToInt16 } from '@/domain/audio/pcm'
import { encodeWav } from '@/domain/audio/wav'
import { listPlacements } from '@/domain/editing/document'
import type { Line, Song, SongDocument } from '@/domain/sheet/model'
import { synthesizeProgression } from './synthesizeProgression'
import { buildSong } from './buildSong'
import type { Seed } from './seed'

const SECONDS_PER_CHORD = 2
const SAMPLE_RATE = 8000

function addLineTimes(line: Line, startSec: number): Line {
  if (line.placements.length === 0) return line
  const placements = line.placements.map((placement, position) => ({
    ...placement,
    timeSec: startSec + position * SECONDS_PER_CHORD,
    barIndex: line.kind === 'chords' ? position : null,
  }))
  return {
    ...line,
    startSec,
    endSec: startSec + placements.length * SECONDS_PER_CHORD,
    placements,
    words: line.words.map((word) => ({
      ...word,
      startSec:
        placements.find(({ wordId }) => wordId === word.id)?.timeSec ?? null,
    })),
  }
}

/** A song in the notation of `buildSong`, as if transcribed: each chord lasts one bar of two seconds. */
export function buildTimedSong(
  text: string,
  overrides: Partial<Song> = {},
): SongDocument {
  const { song, lines } = buildSong(text, {
    source: 'listen',
    lyricsStatus: 'done',
    ...overrides,
  })
  let durationSec = 0
  const timedLines = lines.map((line) => {
    const timedLine = addLineTimes(line, durationSec)
    durationSec = timedLine.endSec ?? durationSec
    return timedLine
  })
  return {
    song: { ...song, durationSec, recordingId: `${song.id}-recording` },
    lines: timedLines,
  }
}

/** A device that holds a song from `buildTimedSong`, and a strummed recording of its chords. */
export function createRecordingSeed(document: SongDocument): Seed {
  const { id: songId, recordingId, durationSec } = document.song
  const relativePath = `recordings/${recordingId}.wav`
  const samples = synthesizeProgression({
    chords: listPlacements(document).map(({ chord }) => chord),
    secondsPerChord: SECONDS_PER_CHORD,
    sampleRate: SAMPLE_RATE,
  })
  const wav = encodeWav(convertToInt16(samples), SAMPLE_RATE)
  return {
    songs: [document],
    recordings: [
      {
        id: recordingId ?? '',
        songId,
        relativePath,
        durationSec: durationSec ?? 0,
      },
    ],
    files: { [relativePath]: Buffer.from(wav).toString('base64') },
  }
}
