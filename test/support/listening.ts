import { act, screen } from '@testing-library/react-native'
import { listRecordings } from '@/database/recordings'
import { loadSongDocument } from '@/database/songs'
import { createRuntime } from '@/runtime/runtime'
import { synthesizeSampleAudio } from '../../dev/samples/sampleAudio'
import { synthesizeProgression } from '../../dev/samples/synthesizeProgression'
import { enterText, pressControl } from './renderApp'

const SAMPLE_RATE = 32_000
const LOOP = synthesizeSampleAudio(8, SAMPLE_RATE)

export async function startListening() {
  await pressControl('Listen', 'tab')
  await pressControl('Start listening')
  await screen.findByRole('timer')
}

/** Loops `audio` for as long as the microphone is open. */
async function playLoop({ microphone }, audio, durationSec) {
  await act(async () => {
    for (let second = 0; second < durationSec; second++) {
      const start = (second * SAMPLE_RATE) % audio.length
      microphone.listener?.onBlock({
        samples: audio.subarray(start, start + SAMPLE_RATE),
        sampleRate: SAMPLE_RATE,
      })
    }
  })
}

/** G, D, Em and C, two seconds each. */
export const playMusic = (services, durationSec) =>
  playLoop(services, LOOP, durationSec)

/** Two seconds each. */
export const playChords = (services, chords) =>
  playLoop(
    services,
    synthesizeProgression({
      chords,
      secondsPerChord: 2,
      sampleRate: SAMPLE_RATE,
    }),
    2 * chords.length,
  )

export const playSilence = (services, durationSec) =>
  playLoop(services, new Float32Array(SAMPLE_RATE), durationSec)

export async function recordMusic(services, durationSec) {
  await startListening()
  await playMusic(services, durationSec)
  await pressControl('Stop listening')
}

export async function saveWithTitle(title) {
  await enterText('Title', title)
  await pressControl('Save song')
  await screen.findByRole('heading', { name: title })
}

/** Reads what the device holds, apart from the running app. */
export async function loadDeviceState(services) {
  const { database, entitlement } = await createRuntime(services)
  const recordings = await database.read(listRecordings)
  const documents = await database.read((connection) =>
    Promise.all(
      recordings.map(({ songId }) => loadSongDocument(connection, songId)),
    ),
  )
  return {
    songs: documents.filter(Boolean).map(({ song }) => song),
    songsCreated: entitlement.getState().songsCreated,
    fileNames: await services.fileSystem.listDirectory('/documents/recordings'),
  }
}
