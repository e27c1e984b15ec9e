import { createBatchPacker } from './batches'

function packGroups(groups, limits = {}) {
  const packer = createBatchPacker({
    maxRecordCount: 3,
    maxLength: 100,
    ...limits,
  })
  return [...groups.flatMap(packer.addGroup), ...packer.finish()]
}

test('small groups share a batch', () => {
  expect(packGroups([[1], [2, 3]])).toEqual([[1, 2, 3]])
})

test('a group that fits one batch is not split', () => {
  expect(
    packGroups([
      [1, 2],
      [3, 4],
    ]),
  ).toEqual([
    [1, 2],
    [3, 4],
  ])
})

test('a group over the record limit is split', () => {
  expect(packGroups([[1, 2, 3, 4]])).toEqual([[1, 2, 3], [4]])
})

test('a record over the length limit stands alone', () => {
  expect(packGroups([[1, 123456, 2]], { maxLength: 4 })).toEqual([
    [1],
    [123456],
    [2],
  ])
})

test('no records make no batch', () => {
  expect(packGroups([[]])).toEqual([])
})
