import { act, fireEvent, screen } from '@testing-library/react-native'
import { getChordPitches } from '@/domain/music/chordTones'
import { synthesizeChord } from '@/domain/playback/synthesizeChord'
import { buildSong } from '../../dev/samples/buildSong'
import {
  buildTimedSong,
  createRecordingSeed,
} from '../../dev/samples/recordedSong'
import { openSheet, openSong } from '../support/openSheet'
import { pressControl, renderApp } from '../support/renderApp'

const SONG_TEXT = '[C]one [F]two\n[G]three\n[Am]four'
const seed = createRecordingSeed(buildTimedSong(SONG_TEXT))

async function playRecording() {
  const { audioOutput } = await openSheet(seed)
  await pressControl('Play recording')
  return audioOutput
}

function containsChord(samples, symbol) {
  return synthesizeChord(getChordPitches(symbol), 8000).every(
    (value, index) => value === samples[index],
  )
}

test('playback marks the sung line and the sounding chord', async () => {
  const audioOutput = await playRecording()
  await act(async () => audioOutput.request.onPosition(4.5))
  expect(screen.getByRole('button', { name: 'Play from 0:04' })).toBeSelected()
  expect(screen.getByRole('button', { name: 'G major' })).toBeSelected()
})

test('tapping a line plays from it', async () => {
  const audioOutput = await playRecording()
  await pressControl('Play from 0:06')
  expect(audioOutput.request.startSec).toBe(6)
})

test('the slider seeks', async () => {
  const audioOutput = await playRecording()
  await fireEvent(
    screen.getByLabelText('Position in the recording'),
    'slidingComplete',
    5,
  )
  expect(audioOutput.request.startSec).toBe(5)
})

test('a loop covers the current line, then stretches to a tapped one', async () => {
  const audioOutput = await playRecording()
  await pressControl('Loop line')
  expect(audioOutput.request.loop).toMatchObject({ startSec: 0, endSec: 4 })
  await pressControl('Play from 0:04')
  expect(audioOutput.request.loop).toEqual({ startSec: 0, endSec: 6 })
  expect(screen.getByRole('button', { name: 'Loop 2 lines' })).toBeOnTheScreen()
})

test('a slower speed continues from the same position', async () => {
  const audioOutput = await playRecording()
  await act(async () => audioOutput.request.onPosition(3))
  await pressControl('Playback speed 1×')
  expect(audioOutput.request).toMatchObject({ rate: 0.75, startSec: 3 })
})

test('opening a chord pauses the recording', async () => {
  const audioOutput = await playRecording()
  await pressControl('F major')
  expect(audioOutput.request).toBeNull()
})

test('leaving the sheet stops the recording', async () => {
  const audioOutput = await playRecording()
  await pressControl('Back')
  expect(audioOutput.request).toBeNull()
})

test('a sound that cannot start is reported', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined)
  const { audioOutput } = await openSheet(seed)
  audioOutput.isUnavailable = true
  await pressControl('Play recording')
  expect(await screen.findByText(/can’t be played/)).toBeOnTheScreen()
})

test('nothing plays when listening has started behind the sheet', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined)
  const { audioOutput, microphone } = await renderApp({
    seed: { ...seed, settings: { onlineLyricsConsent: false } },
  })
  const { open } = microphone
  let finishOpening
  microphone.open = (options) =>
    new Promise((resolve) => (finishOpening = () => resolve(open(options))))
  await pressControl('Listen', 'tab')
  await pressControl('Start listening')
  await pressControl('Library', 'tab')
  await openSong()
  await act(async () => finishOpening())
  await pressControl('Play recording')
  expect(await screen.findByText(/Stop listening first/)).toBeOnTheScreen()
  expect(audioOutput.request).toBeNull()
})

test('a chord is previewed over the recording at the recording’s pitch', async () => {
  const { audioOutput } = await openSheet(
    createRecordingSeed(buildTimedSong(SONG_TEXT, { transpose: 2 })),
  )
  await pressControl('A major')
  await pressControl('Hear it')
  expect(audioOutput.request.startSec).toBe(4)
  expect(containsChord(audioOutput.samples, 'G')).toBe(true)
})

test('without a recording there is no player, and a chord plays alone as it will sound', async () => {
  const { audioOutput } = await openSheet({
    songs: [buildSong('[G]one', { key: 'G', capo: 2, transpose: 1 })],
  })
  expect(screen.queryByRole('button', { name: 'Play recording' })).toBeNull()
  await pressControl('A flat major')
  await pressControl('Hear it')
  expect(audioOutput.request).toBeNull()
  expect(containsChord(audioOutput.samples, 'Bb')).toBe(true)
})

test.each([
  ['a synced song', { songs: seed.songs }],
  ['a song restored without its audio file', { ...seed, files: {} }],
])(
  '%s says that its recording is on another device',
  async (_name, deviceSeed) => {
    await openSheet(deviceSeed)
    expect(
      await screen.findByText(/recording is on another device/),
    ).toBeOnTheScreen()
    expect(screen.queryByRole('button', { name: 'Play recording' })).toBeNull()
  },
)
