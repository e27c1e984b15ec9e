import { Parser } from 'htmlparser2'
import { assertWithinLimit } from '../limits'

export interface HtmlElement {
  tag: string
  attributes: Record<string, string>
  /** The class and ID, in lower case. */
  names: string
  parent: HtmlElement | null
  children: HtmlNode[]
}

export type HtmlNode = HtmlElement | string

export interface HtmlDocument {
  root: HtmlElement
  /** In document order. */
  elements: HtmlElement[]
}

/** Deeper elements become siblings, so that recursion over the tree is safe. */
const MAX_TREE_DEPTH = 100

export function parseHtml(html: string): HtmlDocument {
  const root: HtmlElement = {
    tag: '',
    attributes: {},
    names: '',
    parent: null,
    children: [],
  }
  const elements: HtmlElement[] = []
  const openElements = [root]
  const parser = new Parser({
    onopentag(tag, attributes) {
      assertWithinLimit(openElements.length, 'htmlDepth')
      const parent =
        openElements[Math.min(openElements.length, MAX_TREE_DEPTH) - 1]
      const names =
        `${attributes.class ?? ''} ${attributes.id ?? ''}`.toLowerCase()
      const element = { tag, attributes, names, parent, children: [] }
      parent.children.push(element)
      elements.push(element)
      openElements.push(element)
    },
    onclosetag() {
      if (openElements.length > 1) openElements.pop()
    },
    ontext(text) {
      const { children } =
        openElements[Math.min(openElements.length, MAX_TREE_DEPTH) - 1]
      const previous = children[children.length - 1]
      if (typeof previous === 'string')
        children[children.length - 1] = previous + text
      else children.push(text)
    },
  })
  parser.end(html)
  return { root, elements }
}

export function getTextContent(node: HtmlNode): string {
  return typeof node === 'string'
    ? node
    : node.children.map(getTextContent).join('')
}

export function getChildElements({ children }: HtmlElement): HtmlElement[] {
  return children.filter((child) => typeof child !== 'string')
}

/** `element` and its ancestors, the root first. */
export function getAncestry(element: HtmlElement): HtmlElement[] {
  const ancestry: HtmlElement[] = []
  for (
    let current: HtmlElement | null = element;
    current;
    current = current.parent
  ) {
    ancestry.push(current)
  }
  return ancestry.reverse()
}
