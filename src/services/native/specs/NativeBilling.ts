import {
  TurboModuleRegistry,
  type CodegenTypes,
  type TurboModule,
} from 'react-native'

/** StoreKit 2 and Play Billing, for non-consumable products. */
export interface Spec extends TurboModule {
  /** Call once, before any other method. `onPurchasesChanged` is silent until then. */
  startObserving(): void
  getPrice(productId: string): Promise<string>
  /** Resolves with `purchased`, `pending` or `cancelled`. */
  purchase(productId: string): Promise<string>
  /** Rejects, rather than resolving with false, when the store cannot answer. */
  isOwned(productId: string): Promise<boolean>
  /** Refreshes the device's copy of the account's purchases. May ask for a password. */
  syncPurchases(): Promise<void>
  readonly onPurchasesChanged: CodegenTypes.EventEmitter<void>
}

export default TurboModuleRegistry.getEnforcing<Spec>('Billing')
