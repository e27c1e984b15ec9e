import { TurboModuleRegistry, type TurboModule } from 'react-native'

export interface Spec extends TurboModule {
  /** Whether a call or another app has the microphone, so that this app records zeros. */
  isSilenced(): boolean
}

/** Null on iOS, which reports an interruption instead. */
export default TurboModuleRegistry.get<Spec>('MicrophoneStatus')
