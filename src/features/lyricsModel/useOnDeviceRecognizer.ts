import { createContext, useContext } from 'react'
import type { LyricsRecognizer } from '@/domain/lyrics/recognizer'

export const OnDeviceRecognizerContext = createContext<LyricsRecognizer | null>(
  null,
)

/** Null unless the phone has the memory and the model is ready. Stable while it stays so. */
export function useOnDeviceRecognizer(): LyricsRecognizer | null {
  return useContext(OnDeviceRecognizerContext)
}
