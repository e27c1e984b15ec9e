export interface DetectedChord {
  startSec: number
  endSec: number
  /** ASCII symbol spelled for the key, such as 'F#m7' or 'Bb/D'. */
  chord: string
  /** Runner-up symbols, most probable first. */
  alternatives: string[]
}

export interface AnalysisResult {
  durationSec: number
  /** In time order. Spans with no chord are omitted. */
  chords: DetectedChord[]
  /** Such as 'G' or 'F#m'; null when no chord was detected. */
  key: string | null
  /** Beats per minute; null when no chord was detected or the audio is too short. */
  tempo: number | null
  beatTimesSec: number[]
  /** The subset of beatTimesSec at which a bar begins. */
  barTimesSec: number[]
}

export interface LiveState {
  chord: string | null
  key: string | null
  tempo: number | null
}

export interface Analyzer {
  /** Accepts mono blocks of any size. sampleRate may change between calls. */
  pushSamples(samples: Float32Array, sampleRate: number): void
  getLiveState(): LiveState
  /** The live chord changes so far; the last one may still be sounding. */
  getLiveChords(): DetectedChord[]
  /** Ends the stream and decodes the whole recording. */
  finish(): AnalysisResult
}
