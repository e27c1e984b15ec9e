/** Arabic letters join, so such a word is never cut at a chord. */
const JOINING_LETTER = /[\u0600-\u08FF]/

/** Cutting before one of these would break a character in two. */
const CHARACTER_CONTINUATION = /[\p{M}\uDC00-\uDFFF]/u

/** The nearest offset, at or before `characterOffset`, where a drawn word can be cut for a chord. */
export function getCutOffset(text: string, characterOffset: number): number {
  if (characterOffset === 0) return 0
  if (characterOffset >= text.length) return text.length
  if (JOINING_LETTER.test(text)) return 0
  let offset = characterOffset
  while (offset > 0 && CHARACTER_CONTINUATION.test(text[offset])) offset--
  return offset
}
