import { execFileSync } from 'node:child_process'

/** The rate at which the app records and decodes. */
export const DECODED_SAMPLE_RATE = 16000

/** Decodes any audio or video file to mono samples with ffmpeg. */
export function decodeAudioFile(path: string): Float32Array {
  const format = ['-ac', '1', '-ar', String(DECODED_SAMPLE_RATE), '-f', 'f32le']
  const bytes = execFileSync(
    'ffmpeg',
    ['-nostdin', '-v', 'error', '-i', `file:${path}`, ...format, '-'],
    {
      maxBuffer: Infinity,
      stdio: 'pipe',
    },
  )
  return new Float32Array(new Uint8Array(bytes).buffer)
}
