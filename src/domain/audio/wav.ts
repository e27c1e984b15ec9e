// WAV is little-endian, as are the typed arrays of every supported processor.

export const WAV_HEADER_BYTE_COUNT = 44
export const BYTES_PER_SAMPLE = 2

/** The header of a mono 16-bit PCM file. */
export function encodeWavHeader(
  sampleCount: number,
  sampleRate: number,
): Uint8Array {
  const header = new Uint8Array(WAV_HEADER_BYTE_COUNT)
  const view = new DataView(header.buffer)
  const setTag = (offset: number, tag: string): void =>
    header.set(
      [...tag].map((character) => character.charCodeAt(0)),
      offset,
    )
  const dataByteCount = sampleCount * BYTES_PER_SAMPLE
  setTag(0, 'RIFF')
  view.setUint32(4, WAV_HEADER_BYTE_COUNT - 8 + dataByteCount, true)
  setTag(8, 'WAVEfmt ')
  view.setUint32(16, 16, true) // Length of the format fields
  view.setUint16(20, 1, true) // Integer PCM
  view.setUint16(22, 1, true) // Channel count
  view.setUint32(24, sampleRate, true)
  view.setUint32(28, sampleRate * BYTES_PER_SAMPLE, true)
  view.setUint16(32, BYTES_PER_SAMPLE, true)
  view.setUint16(34, 8 * BYTES_PER_SAMPLE, true)
  setTag(36, 'data')
  view.setUint32(40, dataByteCount, true)
  return header
}

/** A view of the same memory. */
export function getSampleBytes(samples: Int16Array): Uint8Array {
  return new Uint8Array(samples.buffer, samples.byteOffset, samples.byteLength)
}

/** A mono 16-bit PCM file. */
export function encodeWav(
  samples: Int16Array,
  sampleRate: number,
): Uint8Array<ArrayBuffer> {
  const bytes = new Uint8Array(WAV_HEADER_BYTE_COUNT + samples.byteLength)
  bytes.set(encodeWavHeader(samples.length, sampleRate))
  bytes.set(getSampleBytes(samples), WAV_HEADER_BYTE_COUNT)
  return bytes
}
