export interface WakeLock {
  /** Keeps the screen on until every holder has called the returned function. */
  acquire: () => () => void
}

/** Shares a platform's single switch among any number of holders. */
export function createWakeLock(
  setIsAwake: (isAwake: boolean) => void,
): WakeLock {
  const holders = new Set<object>()
  return {
    acquire() {
      const holder = {}
      holders.add(holder)
      setIsAwake(true)
      return () => {
        holders.delete(holder)
        setIsAwake(holders.size > 0)
      }
    },
  }
}
