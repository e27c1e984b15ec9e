export const createLyricsTables: string[] = []
