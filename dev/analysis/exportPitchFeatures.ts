// Usage: tsx dev/analysis/exportPitchFeatures.ts DIRECTORY
// Writes <name>.features (float32 frames) beside each <name>.pcm (int16 at the analysis rate),
// so that training reads exactly what the app computes.
import { writeFileSync } from 'node:fs'

import { createPitchFeatureExtractor } from '@/domain/analysis/pitchFeatures'

import { listPcmFiles, readPcmFile } from './pcmFiles'

for (const pcmPath of listPcmFiles(process.argv[2])) {
  const frames: Uint8Array[] = []
  const extractor = createPitchFeatureExtractor((features) =>
    frames.push(new Uint8Array(Float32Array.from(features).buffer)),
  )
  extractor.pushSamples(readPcmFile(pcmPath))
  writeFileSync(pcmPath.replace(/\.pcm$/, '.features'), Buffer.concat(frames))
}
