import type { Instrument } from '../music/instrument'

export const EXPORT_FORMATS = ['pdf', 'chordPro', 'image'] as const
export type ExportFormat = (typeof EXPORT_FORMATS)[number]

export interface DiagramOptions {
  instrument: Instrument
  isLeftHanded: boolean
}

/** In points. */
export interface PaperSize {
  width: number
  height: number
}

export const A4: PaperSize = { width: 595, height: 842 }
export const LETTER: PaperSize = { width: 612, height: 792 }

/** The regions for which Unicode CLDR lists US Letter. */
const LETTER_REGIONS = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ')

export function getPaperSize(regionCode: string): PaperSize {
  return LETTER_REGIONS.includes(regionCode) ? LETTER : A4
}
