import { utf8fromString } from '@exodus/bytes/utf8.js'
import { type BitMatrix, create as createQrSymbol } from 'qrcode'

/** The capacity of the largest code, version 40, at error correction level L. */
const MAX_QR_BYTES = 2953

/** Eight for its bits, and at least two more for error correction and markers. */
const MIN_MODULES_PER_BYTE = 10

/**
 * Scoring all eight masks takes nine tenths of the time on Hermes. Compressed
 * data looks random under each, and this one scores best most often.
 */
const MASK_PATTERN = 4

export const QUIET_ZONE_MODULES = 4

export interface QrCode {
  /** Modules along one side, with the quiet zone on both ends. */
  moduleCount: number
  /** The dark modules as an SVG path, one unit a module. */
  path: string
}

export function fitsQrCode(text: string): boolean {
  return utf8fromString(text).length <= MAX_QR_BYTES
}

/** A lower bound on the modules along one side, without the cost of building the code. */
export function getMinModuleCount(text: string): number {
  return Math.sqrt(text.length * MIN_MODULES_PER_BYTE)
}

/** One rectangle for each horizontal run of dark modules. */
function traceModules({ data, size }: BitMatrix): string {
  const runs: string[] = []
  for (let row = 0; row < size; row++) {
    let runLength = 0
    for (let column = 0; column <= size; column++) {
      if (column < size && data[row * size + column]) {
        runLength++
      } else if (runLength > 0) {
        const x = column - runLength + QUIET_ZONE_MODULES
        const y = row + QUIET_ZONE_MODULES
        runs.push(`M${x} ${y}h${runLength}v1h-${runLength}z`)
        runLength = 0
      }
    }
  }
  return runs.join('')
}

/** Returns null when `text` exceeds the largest code. */
export function createQrCode(text: string): QrCode | null {
  if (!fitsQrCode(text)) return null
  const { modules } = createQrSymbol(
    [{ mode: 'byte', data: utf8fromString(text) }],
    {
      errorCorrectionLevel: 'L',
      maskPattern: MASK_PATTERN,
    },
  )
  return {
    moduleCount: modules.size + 2 * QUIET_ZONE_MODULES,
    path: traceModules(modules),
  }
}

export function renderQrCodeSvg({ moduleCount, path }: QrCode): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${moduleCount} ${moduleCount}"><rect width="${moduleCount}" height="${moduleCount}" fill="#FFFFFF"/><path d="${path}" fill="#000000"/></svg>`
}
