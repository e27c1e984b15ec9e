import BlobUtil from 'react-native-blob-util'
import ReactNativeFs from 'react-native-fs'
import { initWhisper } from 'whisper.rn/index'
import type { SpeechServices } from '@/services/speech'
import type { CoreServices } from '@/services/types'
import { createModelTransfer } from './modelTransfer'
import { createSpeechEngine } from './speechEngine'

export function createNativeSpeechServices(
  _core: CoreServices,
): SpeechServices {
  return {
    modelTransfer: createModelTransfer(BlobUtil, ReactNativeFs),
    speechEngine: createSpeechEngine(initWhisper),
  }
}
