import { useMutation } from '@tanstack/react-query'
import { useRef, useState } from 'react'
import { findSongLink } from '@/domain/sharing/songLink'
import { useServices } from '@/runtime/hooks'

export type ScanProblem =
  'otherCode' | 'noCode' | 'imageFailed' | 'photosDenied'

interface SongScan {
  problem: ScanProblem | null
  isReadingImage: boolean
  handleCodes: (texts: string[]) => void
  pickImage: () => void
}

/** Looks for a song link among the codes of the camera or a picked image, and reports the first once. */
export function useSongScan(onLinkFound: (link: string) => void): SongScan {
  const { codeScanner, haptics, sheetPicker } = useServices()
  const [problem, setProblem] = useState<ScanProblem | null>(null)
  const hasFoundLinkRef = useRef(false)

  function handleCodes(texts: string[]): void {
    if (hasFoundLinkRef.current) return
    const link = findSongLink(texts.join('\n'))
    if (!link) return setProblem(texts.length > 0 ? 'otherCode' : 'noCode')
    hasFoundLinkRef.current = true
    haptics.trigger('success')
    onLinkFound(link)
  }

  /** Returns the picked image's codes, or null when there is no image. */
  async function scanPickedImage(): Promise<string[] | null> {
    setProblem(null)
    const result = await sheetPicker.pickImages(1)
    const [item] = result.status === 'picked' ? result.items : []
    if (item?.kind === 'file') return codeScanner.scanImage(item.file.path)
    if (result.status !== 'cancelled') {
      setProblem(result.status === 'denied' ? 'photosDenied' : 'imageFailed')
    }
    return null
  }

  const imageScan = useMutation({
    mutationFn: scanPickedImage,
    onError: () => setProblem('imageFailed'),
  })

  return {
    problem,
    isReadingImage: imageScan.isPending,
    handleCodes,
    // A callback given to `mutate` does not run once the user has left the screen.
    pickImage: () =>
      imageScan.mutate(undefined, {
        onSuccess: (texts) => texts && handleCodes(texts),
      }),
  }
}
