import type { ModelTransfer } from './modelTransfer'
import type { SpeechEngine } from './speechEngine'

export interface SpeechServices {
  modelTransfer: ModelTransfer
  speechEngine: SpeechEngine
}
