import {
  TurboModuleRegistry,
  type CodegenTypes,
  type TurboModule,
} from 'react-native'

export interface Spec extends TurboModule {
  /** `onOutputDisconnected` is silent until the first call. Later calls do nothing. */
  startObserving(): void
  /** Wired or Bluetooth headphones are gone, and the sound is moving to the speaker. */
  readonly onOutputDisconnected: CodegenTypes.EventEmitter<void>
}

/** Null on iOS, where react-native-audio-api reports route changes. */
export default TurboModuleRegistry.get<Spec>('AudioRoute')
