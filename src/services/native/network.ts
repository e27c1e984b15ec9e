import type NetInfo from '@react-native-community/netinfo'
import type { NetInfoState } from '@react-native-community/netinfo'
import type { ConnectionType, Network } from '@/services/network'

function readConnectionType(state: NetInfoState): ConnectionType {
  if (!state.isConnected) return 'offline'
  const transport: string = state.type
  const isMetered =
    transport === 'cellular' || state.details?.isConnectionExpensive
  return isMetered ? 'cellular' : 'wifi'
}

export function createNetwork(
  netInfo: Pick<typeof NetInfo, 'configure' | 'addEventListener'>,
): Network {
  const listeners = new Set<(connectionType: ConnectionType) => void>()
  // Until the first event, which follows the subscription at once.
  let connectionType: ConnectionType = 'offline'

  // The library would otherwise poll a Google address to test reachability.
  netInfo.configure({ reachabilityShouldRun: () => false })
  netInfo.addEventListener((state) => {
    const nextConnectionType = readConnectionType(state)
    if (nextConnectionType === connectionType) return
    connectionType = nextConnectionType
    listeners.forEach((listener) => listener(nextConnectionType))
  })

  return {
    getConnectionType: () => connectionType,
    subscribe(listener) {
      listeners.add(listener)
      return () => listeners.delete(listener)
    },
  }
}
