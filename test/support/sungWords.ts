/** Words that follow each other with no pause, from `startSec`. The first begins a phrase. */
export function singPhrase(text, startSec, wordSec = 0.5) {
  return text.split(' ').map((word, index) => ({
    text: word,
    startSec: startSec + index * wordSec,
    endSec: startSec + (index + 1) * wordSec,
    startsPhrase: index === 0,
  }))
}

export function buildTranscript(...phrases) {
  return { language: 'en', segments: phrases.map((words) => ({ words })) }
}

export function joinWords(words) {
  return words.map(({ text }) => text).join(' ')
}
