import { type ReactElement, useEffect, useEffectEvent, useRef } from 'react'
import type { ScannerCameraProps } from '@/services/sharing/codeScanner'
import { readCodes } from './readCodes'

const SCAN_INTERVAL_MS = 250

export function openCamera(): Promise<MediaStream> {
  return navigator.mediaDevices.getUserMedia({
    video: { facingMode: 'environment', width: 1920, height: 1080 },
  })
}

export function closeCamera(stream: MediaStream): void {
  for (const track of stream.getTracks()) track.stop()
}

function captureFrame(video: HTMLVideoElement): ImageData {
  const canvas = new OffscreenCanvas(video.videoWidth, video.videoHeight)
  const context = canvas.getContext('2d')
  if (!context) throw new Error('The canvas has no 2D context')
  context.drawImage(video, 0, 0)
  return context.getImageData(0, 0, canvas.width, canvas.height)
}

export function ScannerCamera({
  isActive,
  onCodeScanned,
  onError,
}: ScannerCameraProps): ReactElement {
  const videoRef = useRef<HTMLVideoElement>(null)
  const reportCode = useEffectEvent(onCodeScanned)
  const reportError = useEffectEvent(onError)

  useEffect(() => {
    const video = videoRef.current
    if (!isActive || !video) return
    let isStopped = false

    const scanUntilStopped = async (): Promise<void> => {
      const stream = await openCamera()
      try {
        video.srcObject = stream
        await video.play()
        while (!isStopped) {
          for (const text of await readCodes(captureFrame(video))) {
            reportCode(text)
          }
          await new Promise((resolve) => setTimeout(resolve, SCAN_INTERVAL_MS))
        }
      } finally {
        closeCamera(stream)
      }
    }
    scanUntilStopped().catch(() => {
      if (!isStopped) reportError()
    })
    return () => {
      isStopped = true
    }
  }, [isActive])

  return (
    <video
      ref={videoRef}
      muted
      playsInline
      style={{
        position: 'absolute',
        inset: 0,
        width: '100%',
        height: '100%',
        objectFit: 'cover',
      }}
    />
  )
}
