import { readCapo, readTempo } from '../rows/fields'
import { readText } from '../text/readText'
import type { SheetSource } from '../types'
import { getTextContent, type HtmlDocument } from './parseHtml'

/** Reads the object in an attribute, or in a script's first statement. */
function parseJson(text: string): unknown {
  const statementEnd = text.search(/["\d\]}]\};/)
  const end = statementEnd < 0 ? text.lastIndexOf('}') : statementEnd + 1
  try {
    return JSON.parse(text.slice(text.indexOf('{'), end + 1))
  } catch {
    // An attribute or a script need not hold JSON.
    return null
  }
}

function hasName(value: unknown): value is { name: string } {
  return typeof (value as { name?: unknown } | null)?.name === 'string'
}

/**
 * Every scalar with its property name, shallowest first, outside arrays of other songs.
 * An object with a name, such as `artist: { name }`, also counts as that name.
 */
function listProperties(json: unknown): [string, string][] {
  const properties: [string, string][] = []
  const queue = [json]
  for (let index = 0; index < queue.length; index += 1) {
    const node = queue[index]
    if (typeof node !== 'object' || node === null) continue
    if (Array.isArray(node) && node.length > 1) continue
    for (const [name, value] of Object.entries(node)) {
      if (typeof value === 'object') queue.push(value)
      else if (value !== '') properties.push([name, String(value)])
      if (hasName(value)) properties.push([name, value.name])
    }
  }
  return properties
}

/** Reads the sheet of a page that draws itself from JSON: the text that matches `chordPattern`. */
export function readEmbeddedSheet(
  { elements }: HtmlDocument,
  chordPattern: RegExp,
): SheetSource | null {
  const candidates = elements.flatMap((element) =>
    element.tag === 'script'
      ? getTextContent(element)
      : Object.values(element.attributes),
  )
  for (const candidate of candidates.filter((text) =>
    chordPattern.test(text),
  )) {
    const properties = listProperties(parseJson(candidate))
    const content = properties.find(([, value]) =>
      chordPattern.test(value),
    )?.[1]
    if (!content) continue
    const findValue = (...names: string[]): string | undefined =>
      names
        .map((name) => properties.find(([key]) => key === name)?.[1])
        .find(Boolean)
    return {
      rows: readText(content)[0].rows,
      metadata: {
        title: findValue('song_name', 'songName', 'title'),
        artist: findValue('artist_name', 'artistName', 'artist'),
      },
      fallbackMetadata: {
        key: findValue('tonality', 'tonality_name', 'key'),
        capo: readCapo(findValue('capo') ?? ''),
        tempo: readTempo(findValue('bpm', 'tempo') ?? ''),
      },
    }
  }
  return null
}
