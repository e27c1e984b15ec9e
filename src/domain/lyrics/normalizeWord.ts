/** Drops case and punctuation, in which two hearings of one word differ. */
export function normalizeWord(text: string): string {
  return text.toLowerCase().replace(/[^\p{L}\p{M}\p{N}]/gu, '')
}
