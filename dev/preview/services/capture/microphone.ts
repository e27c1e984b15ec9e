import type {
  Microphone,
  MicrophoneOptions,
  MicrophoneStream,
} from '@/services/capture/microphone'
import { switches } from '../../switches'

/** Collects the audio thread's 128-sample quanta into blocks of a tenth of a second. */
const PROCESSOR_SOURCE = `registerProcessor('blocks', class extends AudioWorkletProcessor {
  samples = []
  process([[channel = []]]) {
    this.samples.push(...channel)
    if (this.samples.length >= sampleRate / 10) {
      this.port.postMessage(Float32Array.from(this.samples.splice(0)))
    }
    return true
  }
})`

async function openMicrophone({
  sampleRate,
  onBlock,
  onInterruption,
}: MicrophoneOptions): Promise<MicrophoneStream> {
  const stream = await navigator.mediaDevices.getUserMedia({
    audio: {
      echoCancellation: false,
      noiseSuppression: false,
      autoGainControl: false,
    },
  })
  const context = new AudioContext({ sampleRate })
  await context.audioWorklet.addModule(
    `data:text/javascript,${encodeURIComponent(PROCESSOR_SOURCE)}`,
  )
  const node = new AudioWorkletNode(context, 'blocks', {
    channelCount: 1,
    channelCountMode: 'explicit',
    numberOfOutputs: 0,
  })
  node.port.onmessage = ({ data }: MessageEvent<Float32Array>) =>
    onBlock({ samples: data, sampleRate: context.sampleRate })
  context.createMediaStreamSource(stream).connect(node)
  const [track] = stream.getTracks()
  track.onended = onInterruption
  // Denying the permission during a recording stands for a call.
  const unsubscribe = switches.subscribe(
    ({ permissions }) => permissions === 'denied' && onInterruption(),
  )
  return {
    async close() {
      unsubscribe()
      node.port.onmessage = null
      track.stop()
      await context.close()
    },
  }
}

export const microphone: Microphone = {
  async requestPermission() {
    const { state } = await navigator.permissions.query({ name: 'microphone' })
    return (
      switches.getState().permissions === 'granted' &&
      (state !== 'denied' || navigator.webdriver)
    )
  },
  open: openMicrophone,
}
