import {
  TurboModuleRegistry,
  type CodegenTypes,
  type TurboModule,
} from 'react-native'

/**
 * Native code queues each share as a subdirectory of the inbox directory, named
 * `<epoch milliseconds>-<UUID>` and moved there once complete. It holds the
 * shared files and `share.json`, whose schema is in ../inbox.ts.
 */
export interface Spec extends TurboModule {
  /** Call once. `onShareAdded` is silent until then. */
  startObserving(): void
  getDirectory(): Promise<string>
  /** Not emitted for the iOS Share Extension, which runs in another process. */
  readonly onShareAdded: CodegenTypes.EventEmitter<void>
}

export default TurboModuleRegistry.getEnforcing<Spec>('Inbox')
