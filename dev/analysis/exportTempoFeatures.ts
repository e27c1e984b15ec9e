// Usage: tsx dev/analysis/exportTempoFeatures.ts DIRECTORY
// Writes <name>.tempo (float32, one row per candidate tempo) beside each <name>.pcm.
import { writeFileSync } from 'node:fs'

import { createFrontEnd } from '@/domain/analysis/frontEnd'

import { listPcmFiles, readPcmFile } from './pcmFiles'

for (const pcmPath of listPcmFiles(process.argv[2])) {
  const frontEnd = createFrontEnd(() => undefined)
  frontEnd.pushSamples(readPcmFile(pcmPath))
  frontEnd.finish()
  const features = Float32Array.from(frontEnd.tempoEstimator.getFeatures())
  writeFileSync(pcmPath.replace(/\.pcm$/, '.tempo'), features)
}
