import shapeTable from '@/domain/music/voicings/shapeTable.json'
import { buildShapeTable } from './buildShapeTable'

test('the committed shape table is what the generator writes', () => {
  expect(shapeTable).toEqual(buildShapeTable())
})
