const MAX_NAME_LENGTH = 80

/** Shortens a file name or web address for display. */
export function shortenName(name: string): string {
  const text = name.replace(/^https?:\/\/(?:www\.)?/i, '')
  return text.length > MAX_NAME_LENGTH
    ? `${text.slice(0, MAX_NAME_LENGTH - 1)}…`
    : text
}
