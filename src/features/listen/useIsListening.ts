import { createContext, useContext } from 'react'

export const IsListeningContext = createContext(false)

/** True from the start of a recording or a file's analysis until its song is named or discarded. */
export function useIsListening(): boolean {
  return useContext(IsListeningContext)
}
