import { removeInvisible } from '../text/readText'
import {
  LINE_NAME_PATTERN,
  readChordCells,
  readChordElement,
  readSegment,
} from './chordElements'
import {
  getChildElements,
  getTextContent,
  type HtmlDocument,
  type HtmlElement,
  type HtmlNode,
} from './parseHtml'

/** One visual line of the page, with marked chords in `[ch]` tags. */
export interface HtmlLine {
  text: string
  /** The innermost block that holds the line. */
  block: HtmlElement
  /** All of its words are in links, as a menu's are. */
  isLink: boolean
}

const SKIPPED_TAGS = new Set(
  'head title script style template noscript nav aside footer button select svg iframe dialog rp'.split(
    ' ',
  ),
)
const BLOCK_TAGS = new Set(
  'html body main article section header div p pre textarea blockquote h1 h2 h3 h4 h5 h6 ul ol li dl dt dd table tbody tr form hr center figure address'.split(
    ' ',
  ),
)
const SKIPPED_NAME_PATTERN =
  /(?:^|\s)(?:comments|comment-list|sidebar|breadcrumbs?|ads?|advert\w*|tooltip|cookie\S*|consent|nav|navbar|menu|wp-block-button)(?:\s|$)/
const FIELD_NAME_PATTERN = /_(?:tom|capo)\b|\b(?:artist|song-?title)\b/
const PARAGRAPH_NAME_PATTERN = /paragraph|verse|chorus|stanza/
const PREFORMATTED_STYLE_PATTERN = /white-space: ?(?:pre|break-spaces)/
const HIDDEN_STYLE_PATTERN = /display: ?none/

function isSkipped({ tag, names, attributes }: HtmlElement): boolean {
  if (tag === 'html' || tag === 'body') return false
  return (
    SKIPPED_TAGS.has(tag) ||
    SKIPPED_NAME_PATTERN.test(names) ||
    'hidden' in attributes ||
    HIDDEN_STYLE_PATTERN.test(attributes.style ?? '')
  )
}

function countWords(text: string): number {
  return text.split(/[\s|·•/-]+/).filter(Boolean).length
}

function findPreformattedNames({ elements }: HtmlDocument): Set<string> {
  const rules = elements
    .filter(({ tag }) => tag === 'style')
    .flatMap((style) => getTextContent(style).split('}'))
  return new Set(
    rules
      .filter((rule) => PREFORMATTED_STYLE_PATTERN.test(rule))
      .flatMap(
        (rule) =>
          rule
            .split('{')[0]
            .toLowerCase()
            .match(/[.#][\w-]+/g) ?? [],
      )
      .map((selector) => selector.slice(1)),
  )
}

/**
 * Lays the page out as lines of text. `keepsLineBreaks` treats all of it as
 * preformatted, which an external style sheet may have asked for.
 */
export function renderLines(
  document: HtmlDocument,
  keepsLineBreaks: boolean,
): HtmlLine[] {
  const preformattedNames = findPreformattedNames(document)
  const lines: HtmlLine[] = []
  let block = document.root
  let text = ''
  let linkText = ''

  function endLine(isForced: boolean): void {
    const isLink = linkText !== '' && countWords(linkText) >= countWords(text)
    if (isForced || text.trim() !== '')
      lines.push({ text: removeInvisible(text), block, isLink })
    text = ''
    linkText = ''
  }

  function renderText(content: string, isPreformatted: boolean): void {
    if (isPreformatted) {
      content.split(/\r\n|[\n\r]/).forEach((part, index) => {
        if (index > 0) endLine(true)
        text += part
      })
      return
    }
    // Spaces beside a line break indent the HTML; other spaces may align chords.
    text += content.replace(/[ \t\r\n]+/g, (space, offset: number) => {
      if (!/[\r\n]/.test(space)) return space
      return offset === 0 && text === '' ? '' : ' '
    })
  }

  function renderChordsAbove(
    chordCells: string[],
    lyricRow: HtmlElement,
  ): void {
    const lyricCells = getChildElements(lyricRow)
    for (
      let index = 0;
      index < Math.max(chordCells.length, lyricCells.length);
      index += 1
    ) {
      for (const symbol of chordCells[index]?.match(/\S+/g) ?? [])
        text += `[${symbol}]`
      text += getTextContent(lyricCells[index] ?? '').replace(/\s+/g, ' ')
    }
    lines.push({ text, block: lyricRow, isLink: false })
    text = ''
  }

  function renderChildren(children: HtmlNode[], isPreformatted: boolean): void {
    const elements = children.filter((child) => typeof child !== 'string')
    const hasSegments = elements.some(
      (element) => readSegment(element) !== null,
    )
    let position = 0
    let renderedRow: HtmlElement | undefined
    for (const child of children) {
      if (typeof child === 'string') {
        const isIndentation =
          hasSegments && child.trim() === '' && child.includes('\n')
        if (!isIndentation) renderText(child, isPreformatted)
        continue
      }
      position += 1
      if (child === renderedRow) continue
      const chordCells = readChordCells(child, elements[position])
      if (chordCells) {
        renderedRow = elements[position]
        endLine(false)
        renderChordsAbove(chordCells, renderedRow)
      } else {
        renderElement(child, isPreformatted)
      }
    }
  }

  function renderElement(
    element: HtmlElement,
    isParentPreformatted: boolean,
  ): void {
    const { tag, names, attributes, children } = element
    if (isSkipped(element)) return
    if (tag === 'br') return endLine(true)
    const segment = readSegment(element)
    if (segment !== null) {
      text += segment
      return
    }
    const isBlock =
      BLOCK_TAGS.has(tag) ||
      (tag === 'span' &&
        !isParentPreformatted &&
        (LINE_NAME_PATTERN.test(names) || FIELD_NAME_PATTERN.test(names)))
    const symbol = readChordElement(element)
    if (symbol && !isBlock) {
      text += getTextContent(element).replace(
        symbol,
        () => `[ch]${symbol}[/ch]`,
      )
      if (tag === 'td') text += ' '

      return
    }
    if (symbol === null && attributes['data-chord'])
      text += `[${attributes['data-chord']}]`
    const isPreformatted =
      isParentPreformatted ||
      tag === 'pre' ||
      tag === 'textarea' ||
      PREFORMATTED_STYLE_PATTERN.test(attributes.style ?? '') ||
      names.split(' ').some((name) => preformattedNames.has(name))
    if (!isBlock) {
      // Ruby text follows the syllable that it stands above.
      const isChordNode = (node: HtmlNode): boolean =>
        typeof node !== 'string' && node.tag === 'rt'
      const ordered =
        tag === 'ruby'
          ? [
              ...children.filter(isChordNode),
              ...children.filter((node) => !isChordNode(node)),
            ]
          : children
      renderChildren(ordered, isPreformatted)
      if (tag === 'a' && attributes.href && !isPreformatted)
        linkText += ` ${getTextContent(element)}`
      if (tag === 'td' && !/lyric/.test(names + element.parent?.names))
        text += ' '
      return
    }
    const outerBlock = block
    endLine(false)
    block = element
    const lineCount = lines.length
    renderChildren(children, isPreformatted)
    endLine(lines.length === lineCount && /\u00a0/.test(text))
    const isParagraph =
      PARAGRAPH_NAME_PATTERN.test(names) || tag === 'p' || tag === 'pre'
    if (isParagraph && lines.length > lineCount + 1) endLine(true)
    block = outerBlock
  }

  renderChildren(document.root.children, keepsLineBreaks)
  endLine(false)
  return lines
}
