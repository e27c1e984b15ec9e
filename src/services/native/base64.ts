// Hermes implements these two in C++. React Native's types do not declare them.
declare function atob(base64: string): string
declare function btoa(binary: string): string

/** Keeps a call's arguments well within the engine's stack. */
const BLOCK_BYTE_COUNT = 8192

export function encodeBase64(bytes: Uint8Array): string {
  const blocks: string[] = []
  for (let offset = 0; offset < bytes.length; offset += BLOCK_BYTE_COUNT) {
    const block = bytes.subarray(offset, offset + BLOCK_BYTE_COUNT)
    // Spreading would run an iterator step for each byte.
    blocks.push(Reflect.apply(String.fromCharCode, null, block) as string)
  }
  return btoa(blocks.join(''))
}

export function decodeBase64(base64: string): Uint8Array {
  const binary = atob(base64)
  const bytes = new Uint8Array(binary.length)
  for (let index = 0; index < binary.length; index++) {
    bytes[index] = binary.charCodeAt(index)
  }
  return bytes
}
