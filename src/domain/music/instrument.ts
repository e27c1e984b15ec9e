export const INSTRUMENTS = ['guitar', 'ukulele', 'piano'] as const
export type Instrument = (typeof INSTRUMENTS)[number]

/** Which chord diagrams a sheet shows. */
export const DIAGRAM_MODES = [...INSTRUMENTS, 'off'] as const
export type DiagramMode = (typeof DIAGRAM_MODES)[number]
