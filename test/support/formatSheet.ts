function formatWord(word, placements) {
  return placements
    .filter(({ wordId }) => wordId === word.id)
    .reduceRight(
      (text, { chord, characterOffset }) =>
        `${text.slice(0, characterOffset)}[${chord}]${text.slice(characterOffset)}`,
      word.text,
    )
}

function formatLine({ kind, text, words, placements }) {
  if (kind === 'lyric')
    return words.map((word) => formatWord(word, placements)).join(' ')
  if (kind === 'chords')
    return placements.map(({ chord }) => `[${chord}]`).join(' ')
  return kind === 'section' ? `# ${text}` : text
}

/** The stored sheet in the notation of `buildSong`. */
export function formatSheet({ lines }) {
  return lines.map(formatLine).join('\n')
}

export function getWordId({ lines }, text) {
  return lines.flatMap((line) => line.words).find((word) => word.text === text)
    .id
}

export function getPlacement({ lines }, chord) {
  return lines
    .flatMap((line) => line.placements)
    .find((placement) => placement.chord === chord)
}

export function getWordTarget(document, text) {
  const wordId = getWordId(document, text)
  const line = document.lines.find(({ words }) =>
    words.some(({ id }) => id === wordId),
  )
  return { lineId: line.id, wordId, characterOffset: 0, barIndex: null }
}
