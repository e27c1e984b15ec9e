/** Drops case and punctuation, in which two transcripts of one word differ. */
export function normalizeWord(text: string): string {
  return text.toLowerCase().replace(/[^\p{L}\p{M}\p{N}]/gu, '')
}
