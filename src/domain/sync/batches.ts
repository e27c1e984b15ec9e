export interface BatchLimits {
  maxRecordCount: number
  /** Of the records as JSON, in UTF-16 code units. */
  maxLength: number
}

export interface BatchPacker<Item> {
  /** Returns the batches that are now full. */
  addGroup: (records: Item[]) => Item[][]
  /** Returns the last batch, if it has records. */
  finish: () => Item[][]
}

/**
 * Packs groups of records into requests. A group, which is one song, is split
 * only when it alone exceeds the limits.
 */
export function createBatchPacker<Item>(
  limits: BatchLimits,
): BatchPacker<Item> {
  let batch: Item[] = []
  let batchLength = 0

  function flushBatch(): Item[][] {
    const batches = batch.length > 0 ? [batch] : []
    batch = []
    batchLength = 0
    return batches
  }

  function flushBatchIfFull(recordCount: number, length: number): Item[][] {
    const isWithinLimits =
      batch.length + recordCount <= limits.maxRecordCount &&
      batchLength + length <= limits.maxLength
    return isWithinLimits ? [] : flushBatch()
  }

  function addGroup(records: Item[]): Item[][] {
    const lengths = records.map((record) => JSON.stringify(record).length)
    const groupLength = lengths.reduce((sum, length) => sum + length, 0)
    const fullBatches = flushBatchIfFull(records.length, groupLength)
    records.forEach((record, index) => {
      fullBatches.push(...flushBatchIfFull(1, lengths[index]))
      batch.push(record)
      batchLength += lengths[index]
    })
    return fullBatches
  }

  return { addGroup, finish: flushBatch }
}
