import type { PaperSize } from '../options'
import {
  type Box,
  CHORD_GAP,
  type EmbeddedLinkItem,
  INK_COLORS,
  type LyricItem,
  type Page,
  type PageItem,
  type PrintFont,
  TEXT_STYLES,
  type TextItem,
} from './page'

/** The printer resolves these names against the directory of the app's fonts. */
const FONT_FILES = {
  400: 'Inter-Regular.ttf',
  600: 'Inter-SemiBold.ttf',
  700: 'Inter-Bold.ttf',
}

const SANS_SERIF = 'Inter,system-ui,sans-serif'
const FONTS: Record<PrintFont, { weight: number; family: string }> = {
  regular: { weight: 400, family: SANS_SERIF },
  semiBold: { weight: 600, family: SANS_SERIF },
  bold: { weight: 700, family: SANS_SERIF },
  monospace: { weight: 400, family: 'Menlo,monospace' },
}

const JUSTIFICATIONS = {
  left: 'flex-start',
  center: 'center',
  right: 'flex-end',
}

/** A page of exactly the paper's height can round up and print a blank one after it. */
const PAGE_HEIGHT_TOLERANCE = 4

const LINK_ROW_LENGTH = 200
const LINK_FONT_SIZE = 10

function escapeHtml(text: string): string {
  return text.replace(
    /[&<>"']/g,
    (character) => `&#${character.charCodeAt(0)};`,
  )
}

function createStylesheet({ width, height }: PaperSize): string {
  const fontFaces = Object.entries(FONT_FILES).map(
    ([weight, fileName]) =>
      `@font-face{font-family:Inter;font-weight:${weight};font-display:swap;src:url(${fileName})}`,
  )
  const textStyles = Object.entries(TEXT_STYLES).map(([name, style]) => {
    const { weight, family } = FONTS[style.font]
    return `.${name}{font:${weight} ${style.size}pt/${style.lineHeight}pt ${family};height:${style.lineHeight}pt;color:${style.color}}`
  })
  return [
    ...fontFaces,
    `@page{size:${width}pt ${height}pt;margin:0}`,
    'body{margin:0;white-space:pre;-webkit-text-size-adjust:none;-webkit-print-color-adjust:exact;print-color-adjust:exact}',
    `.page{position:relative;overflow:hidden;width:${width}pt;height:${height - PAGE_HEIGHT_TOLERANCE}pt}`,
    '.page+.page{break-before:page;page-break-before:always}',
    '.content{transform-origin:0 0}',
    '.content>*{position:absolute;display:flex}',
    '.page svg{width:100%;height:100%}',
    '.cell{flex:none}',
    `.cell .chord{padding-inline-end:${CHORD_GAP}pt}`,
    'a{color:inherit;text-decoration:none}',
    ...textStyles,
  ].join('')
}

function formatBox({ x, y, width, height }: Box): string {
  return `left:${x.toFixed(2)}pt;top:${y.toFixed(2)}pt;width:${width.toFixed(2)}pt;height:${height.toFixed(2)}pt`
}

function renderText(item: TextItem): string {
  const text = `<bdi>${escapeHtml(item.text)}</bdi>`
  const content = item.url
    ? `<a href="${escapeHtml(item.url)}">${text}</a>`
    : text
  return `<div class="${item.style}" style="${formatBox(item)};justify-content:${JUSTIFICATIONS[item.alignment]}">${content}</div>`
}

function renderLyric(item: LyricItem): string {
  const cells = item.cells.map(({ label, text }) => {
    const chord = item.hasChords
      ? `<div class="chord"><bdi dir="ltr">${escapeHtml(label)}</bdi></div>`
      : ''
    return `<div class="cell">${chord}<div class="lyric">${escapeHtml(text)}</div></div>`
  })
  const direction = item.isRightToLeft ? 'rtl' : 'ltr'
  return `<div dir="${direction}" style="${formatBox(item)}">${cells.join('')}</div>`
}

/** Angle brackets delimit the link, which `findPrintedSongLink` reads back. */
function renderEmbeddedLink(item: EmbeddedLinkItem): string {
  const rows =
    `<${item.url}>`.match(new RegExp(`.{1,${LINK_ROW_LENGTH}}`, 'g')) ?? []
  const texts = rows.map(
    (row, index) =>
      `<text y="${(index + 1) * LINK_FONT_SIZE}">${escapeHtml(row)}</text>`,
  )
  const viewBox = `0 0 ${LINK_ROW_LENGTH * LINK_FONT_SIZE} ${(rows.length + 1) * LINK_FONT_SIZE}`
  return `<div aria-hidden="true" style="${formatBox(item)}"><svg viewBox="${viewBox}" font-family="monospace" font-size="${LINK_FONT_SIZE}" text-rendering="geometricPrecision" fill="${INK_COLORS.paper}">${texts.join('')}</svg></div>`
}

function renderItem(item: PageItem): string {
  switch (item.type) {
    case 'text':
      return renderText(item)
    case 'lyric':
      return renderLyric(item)
    case 'embeddedLink':
      return renderEmbeddedLink(item)
    case 'svg':
      return `<div style="${formatBox(item)}">${item.svg}</div>`
    case 'rule':
      return `<div style="${formatBox(item)};background:${INK_COLORS.rule}"></div>`
  }
}

function renderPage(page: Page, paper: PaperSize): string {
  const items = page.items.map(renderItem).join('')
  return `<div class="page"><div class="content" style="transform:scale(${paper.width / page.width})">${items}</div></div>`
}

/** A document that prints to exactly `pages`. It has no script and loads only fonts. */
export function renderHtml(
  title: string,
  pages: Page[],
  paper: PaperSize,
): string {
  const body = pages.map((page) => renderPage(page, paper)).join('')
  return `<!doctype html><html><head><meta charset="utf-8"><title>${escapeHtml(title)}</title><style>${createStylesheet(paper)}</style></head><body>${body}</body></html>`
}
