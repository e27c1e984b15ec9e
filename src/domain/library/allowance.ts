export const FREE_SONG_COUNT = 25

/** How many more songs may be created. Unlimited once unlocked. */
export function getRemainingSongCount(
  songsCreated: number,
  isUnlocked: boolean,
): number {
  return isUnlocked ? Infinity : Math.max(0, FREE_SONG_COUNT - songsCreated)
}
