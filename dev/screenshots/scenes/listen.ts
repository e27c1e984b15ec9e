import type { Page } from '@playwright/test'
import type { MicrophoneOptions } from '@/services/capture/microphone'
import { setSwitches } from '../../browser/openApp'
import { buildSong } from '../../samples/buildSong'
import {
  encodeSampleWav,
  synthesizeSampleAudio,
} from '../../samples/sampleAudio'
import { pressButton } from '../pressButton'
import type { Scene } from '../scene'

declare global {
  interface Window {
    scriptedMicrophone: MicrophoneOptions
  }
}

const SAMPLE_RATE = 32_000
const LOOP = Array.from(synthesizeSampleAudio(8, SAMPLE_RATE))
const WITH_CONSENT = {
  settings: { onlineLyricsConsent: true },
  entitlement: { songsCreated: 18 },
}

async function openListen(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Listen' }).click()
}

/** Starts a recording whose time passes only in `playAudio`, so that every variant shows one moment. */
async function startListening(page: Page): Promise<void> {
  await page.evaluate(() => {
    window.preview.services.microphone.open = async (options) => {
      window.scriptedMicrophone = options
      return { async close() {} }
    }
  })
  await pressButton(page, 'Start listening')
  await page.getByRole('timer').waitFor()
}

async function playAudio(
  page: Page,
  durationSec: number,
  loop = LOOP,
): Promise<void> {
  await page.evaluate(
    ({ loop, durationSec, sampleRate }) => {
      const blockLength = sampleRate / 10
      for (
        let start = 0;
        start < durationSec * sampleRate;
        start += blockLength
      ) {
        const samples = Float32Array.from(
          { length: blockLength },
          (_, index) => loop[(start + index) % loop.length],
        )
        window.scriptedMicrophone.onBlock({ samples, sampleRate })
      }
    },
    { loop, durationSec, sampleRate: SAMPLE_RATE },
  )
}

async function openFile(
  page: Page,
  name: string,
  bytes: Uint8Array,
): Promise<void> {
  await pressButton(page, 'Open audio/video file')
  const chooser = page.waitForEvent('filechooser')
  await page.getByRole('button', { name: /^Files/ }).click()
  await (
    await chooser
  ).setFiles({ name, mimeType: 'audio/wav', buffer: Buffer.from(bytes) })
}

/** Stops the analysis at 40%, by dropping the timer on which it next yields. */
async function pauseAnalysis(page: Page): Promise<void> {
  await page.evaluate(() => {
    const { audioDecoder } = window.preview.services
    const { decodeFile } = audioDecoder
    const setTimeout = window.setTimeout.bind(window)
    audioDecoder.decodeFile = async (path, sampleRate) => {
      const audio = await decodeFile(path, sampleRate)
      return {
        ...audio,
        readSamples(startIndex, endIndex) {
          if (startIndex > 0.4 * audio.sampleCount) {
            Object.assign(window, {
              setTimeout() {
                Object.assign(window, { setTimeout })
              },
            })
          }
          return audio.readSamples(startIndex, endIndex)
        },
      }
    }
  })
}

async function recordSong(page: Page, durationSec: number): Promise<void> {
  await openListen(page)
  await startListening(page)
  await playAudio(page, durationSec)
  await pressButton(page, 'Stop listening')
  await page.getByRole('textbox', { name: 'Title' }).fill('Kitchen idea')
  await page.getByRole('button', { name: /^Save/ }).click()
}

export const scenes: Scene[] = [
  {
    name: 'recording',
    setup: { seed: { entitlement: { songsCreated: 18 } } },
    async run(page, capture) {
      await openListen(page)
      await capture('listen-idle')
      await startListening(page)
      await playAudio(page, 4, [0])
      await capture('listen-consent')
      await pressButton(page, 'Allow')
      await capture('listen-no-sound')
      await playAudio(page, 16)
      await capture('listen-chords')
      await playAudio(page, 21.5)
      await page.getByText('sweet').waitFor()
      await capture('listen-lyrics')
      await pressButton(page, 'Discard recording')
      await capture('listen-discard')
      await pressButton(page, 'Keep listening')
      const lastChunk = page.waitForResponse(/index=9/)
      await playAudio(page, 247)
      await lastChunk
      await capture('listen-last-seconds')
      await pressButton(page, 'Stop listening')
      await page.getByRole('textbox', { name: 'Title' }).waitFor()
      await capture('listen-title-prompt')
    },
  },
  {
    name: 'problems',
    setup: { seed: WITH_CONSENT, switches: { permissions: 'denied' } },
    async run(page, capture) {
      await openListen(page)
      await pressButton(page, 'Start listening')
      await capture('listen-microphone-denied')
      await pressButton(page, 'Open Settings')
      await setSwitches(page, { storage: 'full' })
      await pressButton(page, 'Start listening')
      await capture('listen-storage-full')
      await pressButton(page, 'OK')
      await setSwitches(page, { storage: 'available' })
      await startListening(page)
      await playAudio(page, 6, [0])
      await pressButton(page, 'Stop listening')
      await page.getByText('No chords heard').waitFor()
      await capture('listen-no-chords')
      await pressButton(page, 'Discard')
      await startListening(page)
      await playAudio(page, 24)
      await page.evaluate(() => window.scriptedMicrophone.onInterruption())
      await page.getByText(/was kept/).waitFor()
      await capture('listen-interrupted')
      await page.reload()
      await page.getByText(/was recovered/).waitFor()
      await capture('library-recovered-recording')
      await openListen(page)
      await startListening(page)
      await playAudio(page, 8)
      await page.waitForTimeout(500)
      await setSwitches(page, { storage: 'full' })
      await pressButton(page, 'Stop listening')
      await page.getByText('The song isn’t saved yet').waitFor()
      await capture('listen-save-failed')
    },
  },
  {
    name: 'file',
    setup: { seed: WITH_CONSENT },
    async run(page, capture) {
      await openListen(page)
      await pressButton(page, 'Open audio/video file')
      await capture('listen-file-source')
      await page.keyboard.press('Escape')
      await openFile(page, 'Concert.wav', encodeSampleWav(302, 8000))
      await page.getByText('Songs can be up to 5 minutes').waitFor()
      await capture('listen-file-too-long')
      await pressButton(page, 'OK')
      await openFile(page, 'Notes.wav', Uint8Array.of(1, 2, 3))
      await page.getByText('This file can’t be read').waitFor()
      await capture('listen-file-unreadable')
      await pressButton(page, 'OK')
      await pauseAnalysis(page)
      await openFile(page, 'Rehearsal, Tuesday.wav', encodeSampleWav(300, 8000))
      await page.getByText(/^[4-9]\d%$/).waitFor()
      await capture('listen-file-progress')
    },
  },
  {
    name: 'lyrics',
    setup: {
      seed: { settings: { onlineLyricsConsent: false } },
      switches: { network: 'offline' },
    },
    async run(page, capture) {
      await recordSong(page, 64)
      await page.getByRole('button', { name: 'Add lyrics' }).waitFor()
      await capture('sheet-lyrics-need-consent')
      await pressButton(page, 'Add lyrics')
      await capture('sheet-lyrics-consent-question')
      await pressButton(page, 'Allow')
      await capture('sheet-lyrics-offline')
      await setSwitches(page, { network: 'wifi', recognizerMode: 'refusal' })
      await page.getByRole('button', { name: 'Try now' }).waitFor()
      await capture('sheet-lyrics-refused')
      await setSwitches(page, { recognizerMode: 'timeout' })
      await pressButton(page, 'Try now')
      await capture('sheet-lyrics-in-progress')
      await pressButton(page, 'Edit')
      await page.getByText('after you finish editing').waitFor()
      await capture('sheet-lyrics-while-editing')
      await setSwitches(page, { recognizerMode: 'normal' })
      await page.reload()
      await page.getByText('Kitchen idea').click()
      await page.getByText('sweet').first().waitFor()
      await capture('sheet-lyrics-added')
    },
  },
  {
    name: 'lyrics-failed',
    setup: { seed: WITH_CONSENT },
    async run(page, capture) {
      await page.route('**/lyrics/chunks*', (route) =>
        route.fulfill({ status: 400 }),
      )
      await recordSong(page, 24)
      await page.getByRole('button', { name: 'Retry' }).waitFor()
      await capture('sheet-lyrics-failed')
    },
  },
  {
    name: 'lyrics-device-failed',
    setup: { switches: { memory: '8 GB' } },
    async run(page, capture) {
      await page.evaluate(() => {
        window.preview.services.speechEngine.loadModel = () =>
          Promise.reject(new Error('Out of memory'))
      })
      await page.getByRole('tab', { name: 'Settings' }).click()
      await pressButton(page, 'Download lyrics model')
      await page.getByText('Ready ·').waitFor()
      await recordSong(page, 24)
      await page.getByRole('button', { name: 'Try now' }).waitFor()
      await capture('sheet-lyrics-device-failed')
    },
  },
  {
    name: 'lyrics-elsewhere',
    setup: {
      seed: {
        songs: [
          buildSong('[D] [G] [A] [D]', {
            title: 'Kitchen idea',
            key: 'D',
            source: 'listen',
            recordingId: 'elsewhere',
            lyricsStatus: 'pending',
          }),
        ],
      },
    },
    async run(page, capture) {
      await page.getByText('Kitchen idea').click()
      await capture('sheet-lyrics-on-other-device')
    },
  },
]
