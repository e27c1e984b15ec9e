export const SORT_ORDERS = ['date', 'title', 'artist'] as const
export type SortOrder = (typeof SORT_ORDERS)[number]
