export interface AppLifecycle {
  /** Calls `listener` on each return to the foreground. Returns the function that unsubscribes. */
  subscribeToForeground: (listener: () => void) => () => void
  /** Gives Android's back button to the newest listener alone. Returns the function that unsubscribes. */
  subscribeToBackButton: (listener: () => void) => () => void
  hideSplashScreen: () => Promise<void>
  /** Opens this app's page in the system settings, where permissions are granted. */
  openSystemSettings: () => Promise<void>
}
