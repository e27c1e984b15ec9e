import { createZeros } from './model/linear'
import { ONSET_FRAME_RATE } from './onsetFeatures'
import { CHORD_FRAME_RATE } from './pitchFeatures'
import { findBestPath } from './viterbi'

const REGISTER_WEIGHTS = [1, 1, 0.6]
/** Chord changes fall on beats, which keeps the tracker off a loud off-beat. */
const CHANGE_WEIGHT = 20
/** The cost of a beat interval is this times its squared log ratio to the tempo's interval. */
const TEMPO_TIGHTNESS = 300
const MAX_INTERVAL_RATIO = 1.3
/** A recording that opens on a beat shows that onset up to this frame. */
const LAST_OPENING_FRAME = 2
const BAR_PHASE_PENALTY = 2.5
/** Triple meter must fit the chord changes this much better than common time. */
const TRIPLE_METER_MARGIN = 1.2

function computeBeatSalience(
  onsets: number[][],
  changeProbabilities: number[],
): number[] {
  const [bass, middle, treble] = onsets
  const [bassWeight, middleWeight, trebleWeight] = REGISTER_WEIGHTS
  const strengths = bass.map(
    (value, frame) =>
      bassWeight * value +
      middleWeight * middle[frame] +
      trebleWeight * treble[frame],
  )
  const power = strengths.reduce(
    (sum, strength) => sum + strength * strength,
    0,
  )
  const deviation = Math.sqrt(power / strengths.length) || 1
  return strengths.map((strength, frame) => {
    const changeFrame = Math.ceil((frame * CHORD_FRAME_RATE) / ONSET_FRAME_RATE)
    const neighbors = (strengths[frame - 1] ?? 0) + (strengths[frame + 1] ?? 0)
    return (
      (strength + neighbors / 2) / deviation +
      CHANGE_WEIGHT * (changeProbabilities[changeFrame] ?? 0)
    )
  })
}

/** Dynamic-programming beat tracker (Ellis, 2007). Returns beat times in seconds. */
export function trackBeats(
  onsets: number[][],
  changeProbabilities: number[],
  tempo: number,
): number[] {
  const totals = computeBeatSalience(onsets, changeProbabilities)
  const period = (60 * ONSET_FRAME_RATE) / tempo
  const minInterval = Math.round(period / MAX_INTERVAL_RATIO)
  const maxInterval = Math.round(period * MAX_INTERVAL_RATIO)
  const costs = createZeros(maxInterval + 1).map(
    (_, interval) => TEMPO_TIGHTNESS * Math.log(interval / period) ** 2,
  )
  const predecessors = new Array<number>(totals.length).fill(-1)
  for (let frame = minInterval; frame < totals.length; frame++) {
    // A frame within the first period may be the first beat.
    let best = frame < period ? 0 : -Infinity
    for (
      let interval = minInterval, end = Math.min(maxInterval, frame);
      interval <= end;
      interval++
    ) {
      const total = totals[frame - interval] - costs[interval]
      if (total > best) {
        best = total
        predecessors[frame] = frame - interval
      }
    }
    totals[frame] += best
  }
  const lastTotal = Math.max(...totals.slice(-Math.ceil(period)))
  const timesSec: number[] = []
  for (
    let frame = totals.lastIndexOf(lastTotal);
    frame >= 0;
    frame = predecessors[frame]
  ) {
    timesSec.push(frame <= LAST_OPENING_FRAME ? 0 : frame / ONSET_FRAME_RATE)
  }
  return timesSec.reverse()
}

/** The median tempo over spans of up to eight beats; null for fewer than four beats. */
export function measureTempo(beatTimesSec: number[]): number | null {
  if (beatTimesSec.length < 4) return null
  const span = Math.min(8, beatTimesSec.length - 1)
  const tempos = beatTimesSec
    .slice(span)
    .map((timeSec, index) => (60 * span) / (timeSec - beatTimesSec[index]))
    .sort((a, b) => a - b)
  return Math.round(tempos[Math.floor(tempos.length / 2)])
}

/** Chooses three or four beats a bar, and the phase that puts most chord changes on downbeats. */
export function findBarTimes(
  beatTimesSec: number[],
  changeTimesSec: number[],
): number[] {
  const changeTimes = new Set(changeTimesSec)
  const [triple, common] = [3, 4].map((beatsPerBar) => {
    const scores = beatTimesSec.map((timeSec, beat) =>
      createZeros(beatsPerBar).map((_, phase) =>
        changeTimes.has(timeSec)
          ? Number(beat % beatsPerBar === phase) - 1 / beatsPerBar
          : 0,
      ),
    )
    const { states, total } = findBestPath(scores, () => BAR_PHASE_PENALTY)
    return {
      total,
      timesSec: beatTimesSec.filter(
        (_, beat) => beat % beatsPerBar === states[beat],
      ),
    }
  })
  return (triple.total > TRIPLE_METER_MARGIN * common.total ? triple : common)
    .timesSec
}
