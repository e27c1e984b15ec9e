import type { AudioDecoder } from './audioDecoder'
import type { MediaPicker } from './mediaPicker'
import type { Microphone } from './microphone'

export interface CaptureServices {
  audioDecoder: AudioDecoder
  mediaPicker: MediaPicker
  microphone: Microphone
}
