import { spawnSync } from 'node:child_process'

/** The rate at which the app records and decodes. */
export const DECODED_SAMPLE_RATE = 16000

/** Decodes any audio or video file to mono samples with ffmpeg. */
export function decodeAudioFile(path: string): Float32Array {
  const input = ['-nostdin', '-v', 'error', '-i', `file:${path}`]
  const output = [
    '-ac',
    '1',
    '-ar',
    String(DECODED_SAMPLE_RATE),
    '-f',
    'f32le',
    '-',
  ]
  const { error, status, stdout, stderr } = spawnSync(
    'ffmpeg',
    [...input, ...output],
    { maxBuffer: Infinity },
  )
  if (error) throw new Error(`ffmpeg must be on PATH: ${error.message}`)
  if (status !== 0) throw new Error(stderr.toString())
  return new Float32Array(new Uint8Array(stdout).buffer)
}
