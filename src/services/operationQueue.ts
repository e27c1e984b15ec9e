export type EnqueueOperation = <Result>(
  operation: () => Promise<Result>,
) => Promise<Result>

/** Runs operations one at a time, in order. A failure rejects only its own caller. */
export function createOperationQueue(): EnqueueOperation {
  let lastOperation: Promise<unknown> = Promise.resolve()
  return (operation) => {
    const result = lastOperation.then(operation)
    lastOperation = result.catch(() => undefined)
    return result
  }
}
