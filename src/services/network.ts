/** `cellular` stands for any metered connection, a phone's hotspot included. */
export type ConnectionType = 'offline' | 'cellular' | 'wifi'

export interface Network {
  getConnectionType: () => ConnectionType
  /** Returns the function that unsubscribes. */
  subscribe: (listener: (connectionType: ConnectionType) => void) => () => void
}
