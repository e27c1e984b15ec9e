// Rewrites the app's table of guitar and ukulele shapes: npm run generate:shapes
import { writeFileSync } from 'node:fs'
import { buildShapeTable } from './buildShapeTable'

writeFileSync(
  'src/domain/music/voicings/shapeTable.json',
  `${JSON.stringify(buildShapeTable(), null, 2)}\n`,
)
