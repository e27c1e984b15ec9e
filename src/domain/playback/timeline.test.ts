import { buildTimedSong } from '../../../dev/samples/recordedSong'
import { getPlacement } from '../../../test/support/formatSheet'
import { createTimeline, getMarkAt, getPreviewRange } from './timeline'

const song = buildTimedSong('# Verse\n[C]one [F]two\n[G]three')
const timeline = createTimeline(song.lines, 10)

test('the sung line and the sounding chord are marked', () => {
  expect(getMarkAt(timeline, 2.5)).toMatchObject({
    lineId: song.lines[1].id,
    placementId: getPlacement(song, 'F').id,
  })
})

test('a chord that is held into the next line stays marked', () => {
  const lines = [song.lines[1], { ...song.lines[2], startSec: 3 }]
  expect(getMarkAt(createTimeline(lines, 10), 3.5)).toMatchObject({
    lineId: lines[1].id,
    chordLineId: lines[0].id,
  })
})

test('nothing is marked before the first line', () => {
  expect(getMarkAt(createTimeline([song.lines[2]], 10), 1)).toEqual({})
})

test('a line lasts until the next begins', () => {
  const lines = [{ ...song.lines[1], endSec: 3 }, song.lines[2]]
  expect(createTimeline(lines, 10).lines[0]).toMatchObject({
    startSec: 0,
    endSec: 4,
  })
})

test('a preview ends at the next chord', () => {
  expect(getPreviewRange(timeline, 2)).toEqual({ startSec: 2, endSec: 4 })
})
