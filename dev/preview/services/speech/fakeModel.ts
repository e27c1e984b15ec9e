import type { LyricsModelConfig } from '@/services/appConfig'

export const FAKE_MODEL_PATH = '/fake-lyrics-model.bin'
export const FAKE_MODEL_BYTE_COUNT = 12_000_000

/** The pattern's period is prime, so a range from the wrong offset changes the checksum. */
export function createFakeModelBytes(byteCount: number): Uint8Array {
  return new Uint8Array(byteCount).map((_, index) => index % 251)
}

export const FAKE_MODEL_CONFIG: LyricsModelConfig = {
  url: FAKE_MODEL_PATH,
  byteCount: FAKE_MODEL_BYTE_COUNT,
  sha256: '7d90115a4c444fb2ca50f4ec487c8ce99ae0bbddfdd4e88bf1de5d64070a4780',
}
