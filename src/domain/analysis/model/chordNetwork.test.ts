import { PITCH_BIN_COUNT } from '../pitchFeatures'
import { createChordNetwork } from './chordNetwork'
import { REFERENCE_OUTPUTS } from './referenceOutputs.generated'

/** Uses the input that tools/chord-model/export_chords.py gives to PyTorch. */
function runNetwork(frameCount: number) {
  const outputs = { live: [] as Float64Array[], final: [] as Float64Array[] }
  const network = createChordNetwork({
    onLiveOutput: (output) => outputs.live.push(output),
    onFinalOutput: (output) => outputs.final.push(output),
  })
  for (let frame = 0; frame < frameCount; frame++) {
    network.push(
      Float64Array.from(
        { length: PITCH_BIN_COUNT },
        (_, bin) => (((frame * PITCH_BIN_COUNT + bin) ** 2 % 101) / 101) ** 2,
      ),
    )
  }
  network.flush()
  return outputs
}

it.each(['live', 'final'] as const)(
  'matches PyTorch in its %s output',
  (head) => {
    const outputs = runNetwork(REFERENCE_OUTPUTS.frameCount)[head]
    for (const frame of REFERENCE_OUTPUTS.frames) {
      expect([...outputs[frame.index]]).toEqual(
        frame[head].map((value) => expect.closeTo(value, 2)),
      )
    }
  },
)

it.each([0, 1, 2, 25, 26])(
  'emits one final output for each of %i frames',
  (frameCount) => {
    expect(runNetwork(frameCount).final).toHaveLength(frameCount)
  },
)
