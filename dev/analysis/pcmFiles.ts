import { readdirSync, readFileSync } from 'node:fs'
import { join } from 'node:path'

export function listPcmFiles(directory: string): string[] {
  return readdirSync(directory)
    .filter((name) => name.endsWith('.pcm'))
    .map((name) => join(directory, name))
}

/** Reads headerless mono int16 samples. */
export function readPcmFile(path: string): Float32Array {
  const integers = new Int16Array(Uint8Array.from(readFileSync(path)).buffer)
  return new Float32Array(integers).map((sample) => sample / 32768)
}
