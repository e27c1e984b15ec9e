import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader'
import wasmUrl from 'zxing-wasm/reader/zxing_reader.wasm?url'

// The library would otherwise download its WebAssembly from a CDN.
prepareZXingModule({ overrides: { locateFile: () => wasmUrl } })

export async function readCodes(
  image: Uint8Array | ImageData,
): Promise<string[]> {
  const results = await readBarcodes(image, { formats: ['QRCode'] })
  return results.map((result) => result.text)
}
