import fc from 'fast-check'
import { draftArbitrary } from '../../../../test/fixtures/links/draftArbitrary'
import {
  buildGeneratedSong,
  buildRisingSun,
} from '../../../../dev/samples/exportSongs'
import { buildSong } from '../../../../dev/samples/buildSong'
import { createDisplayedDraft } from '../../sharing/displayedDraft'
import { encodeSongLink } from '../../sharing/songLink'
import { createSongDocument } from '../../sheet/draft'
import { generateId } from '@/services/generateId'
import { A4, LETTER } from '../options'
import { layOutPdf } from './layOutPdf'
import { renderHtml } from './renderHtml'

const POINTS_PER_MILLIMETER = 72 / 25.4

function layOutSong(document, options = {}) {
  return layOutPdf(document, {
    paper: A4,
    details: 'Key C',
    diagrams: null,
    link: encodeSongLink(createDisplayedDraft(document), 'https://example.com'),
    linkLabels: {
      scanCaption: 'Scan',
      openLink: 'Open',
      tooLongForCode: 'No code',
      tooLongForLink: 'No link',
    },
    ...options,
  })
}

function getItems(pages, type) {
  return pages.flatMap((page) =>
    page.items.filter((item) => item.type === type),
  )
}

function getTexts(pages, style) {
  return getItems(pages, 'text')
    .filter((item) => item.style === style)
    .map((item) => item.text)
}

function getCells(pages) {
  return getItems(pages, 'lyric').flatMap((item) => item.cells)
}

function expectWithinMargins(pages) {
  for (const { width, height, items } of pages) {
    const outside = items.filter(
      (item) =>
        item.x < 30 ||
        item.y < 30 ||
        item.x + item.width > width - 30 ||
        item.y + item.height > height - 28,
    )
    expect(outside).toEqual([])
  }
}

test('each chord opens the cell of its word', () => {
  expect(getCells(layOutSong(buildSong('Oh [C]hello my [G]friend')))).toEqual([
    { label: '', text: 'Oh ' },
    { label: 'C', text: 'hello my ' },
    { label: 'G', text: 'friend ' },
  ])
})

test.each([
  [{ transpose: 1 }, 'D♭maj7'],
  [{ simplify: true }, 'C'],
  [{ showNumbers: true }, '1maj7'],
])('prints what the screen shows with %j', (settings, expected) => {
  expect(
    getCells(layOutSong(buildSong('[Cmaj7]Hello', settings)))[0].label,
  ).toBe(expected)
})

test('prints the bars of a chord-only line, with a sign where a chord is held', () => {
  const document = buildSong('[C] [G] [F]')
  document.lines[0].placements.forEach((placement, index) => {
    placement.barIndex = [0, 0, 2][index]
  })

  expect(getTexts(layOutSong(document), 'chord')).toEqual(['C   G', '%', 'F'])
})

test('prints the held bars after the last chord', () => {
  const document = buildSong('[C]')
  document.lines[0].placements[0].barIndex = 0
  document.lines[0].barCount = 3

  expect(getTexts(layOutSong(document), 'chord')).toEqual(['C', '%', '%'])
})

test('prints one diagram for each distinct chord', () => {
  const pages = layOutSong(buildSong('[C]a [G]b [C]c [N.C.]d'), {
    diagrams: { instrument: 'guitar', isLeftHanded: false },
    link: null,
  })

  expect(getItems(pages, 'svg')).toHaveLength(2)
})

test('a short song is enlarged to fill its page', () => {
  const [page] = layOutSong(buildSong('[C]Hello'))

  expect(A4.width / page.width).toBeCloseTo(1.3)
})

test('numbers every page', () => {
  const pageNumbers = getTexts(
    layOutSong(buildGeneratedSong(50)),
    'footer',
  ).filter((text) => text.includes('/'))

  expect(pageNumbers).toEqual(['1 / 2', '2 / 2'])
})

test('a wrapped line is never split across pages', () => {
  const line = `[C]Begin ${'and on we go '.repeat(20)}[G]end`
  const pages = layOutSong(buildSong(Array(60).fill(line).join('\n')))

  expect(pages.length).toBeGreaterThan(2)
  for (const page of pages.filter((each) => getCells([each]).length > 0)) {
    expect(getCells([page])[0].text).toMatch(/^Begin/)
  }
})

test('a section label stays with the line after it', () => {
  for (let lineCount = 20; lineCount < 28; lineCount++) {
    const verse = Array(lineCount)
      .fill(`[C]${'long line '.repeat(8)}`)
      .join('\n')
    const pages = layOutSong(
      buildSong(`${verse}\n# Chorus\n[G]Refrain\n${verse}`),
      { link: null },
    )
    const page = pages.find((each) => getTexts([each], 'section').length > 0)

    expect(getCells([page])).toContainEqual({ label: 'G', text: 'Refrain ' })
  }
})

test('wrapping keeps every word and chord, in order', () => {
  const document = buildGeneratedSong(120)
  const cells = getCells(layOutSong(document, { paper: LETTER }))

  expect(
    cells
      .map((cell) => cell.text)
      .join('')
      .trim()
      .split(' '),
  ).toEqual(
    document.lines.flatMap((line) => line.words.map((word) => word.text)),
  )
  expect(cells.flatMap((cell) => cell.label || [])).toHaveLength(360)
})

test.each([
  ['a line longer than a page', '[C]word '.repeat(3000)],
  ['a word wider than a page', `[C]${'夜'.repeat(400)}`],
  ['many chords on one word', `${'[Cmaj7]'.repeat(80)}word`],
  [
    'many different chords',
    ['', 'm', '7', 'm7', 'maj7', 'sus4', '6', '9']
      .flatMap((quality) =>
        [...'ABCDEFG'].map((root) => `[${root}${quality}]la`),
      )
      .join(' '),
  ],
])('%s stays within the margins', (_name, text) => {
  const diagrams = { instrument: 'piano', isLeftHanded: false }

  expectWithinMargins(
    layOutSong(buildSong(text, { title: 'W'.repeat(200) }), { diagrams }),
  )
})

test('any sheet stays within the margins', () => {
  const options = { source: 'paste', createdAt: '', generateId }
  fc.assert(
    fc.property(draftArbitrary, (draft) => {
      expectWithinMargins(
        layOutSong(createSongDocument(draft, options), { link: null }),
      )
    }),
    { seed: 1, numRuns: 50 },
  )
})

test('a right-to-left line ends at the right margin', () => {
  const [page] = layOutSong(buildSong('[Am]שלום [C]עולם'))
  const [row] = getItems([page], 'lyric')

  expect(row.isRightToLeft).toBe(true)
  expect(row.x + row.width).toBeCloseTo(page.width - 42)
})

describe('in a right-to-left song', () => {
  test('a label and a chord-only line end at the right margin', () => {
    const [page] = layOutSong(buildSong('# Intro\n[Am]\n[Am]שלום'))
    const items = getItems([page], 'text').filter(
      ({ style }) => style === 'section' || style === 'chord',
    )

    expect(items.map((item) => item.x + item.width)).toEqual([
      expect.closeTo(page.width - 42),
      expect.closeTo(page.width - 42),
    ])
  })

  test('the bars of a chord-only line read from the right', () => {
    const document = buildSong('[C] [G] [F]\n[Am]שלום')
    document.lines[0].placements.forEach((placement, index) => {
      placement.barIndex = [0, 0, 1][index]
    })
    const bars = getItems(layOutSong(document), 'text').filter(
      ({ style }) => style === 'chord',
    )
    bars.sort((first, second) => first.x - second.x)

    expect(bars.map((item) => item.text)).toEqual(['F', 'G   C'])
  })

  test('the first column is on the right', () => {
    const [page] = layOutSong(buildSong(Array(40).fill('[Am]שלום').join('\n')))
    const rows = getItems([page], 'lyric')

    expect(rows[0].x).toBeGreaterThan(page.width / 2)
    expect(rows[39].x).toBeLessThan(page.width / 2)
  })
})

test('a chord inside a character does not part a letter from its vowel sign', () => {
  const document = buildSong('[C]मेरा')
  document.lines[0].placements[0].characterOffset = 3

  expect(getCells(layOutSong(document))).toEqual([
    { label: '', text: 'मे' },
    { label: 'C', text: 'रा ' },
  ])
})

test('no row of a Japanese line begins with punctuation', () => {
  for (const prefix of ['', '夜']) {
    const rows = getItems(
      layOutSong(buildSong(prefix + '空、'.repeat(60))),
      'lyric',
    )

    expect(new Set(rows.slice(1).map((row) => row.cells[0].text[0]))).toEqual(
      new Set(['空']),
    )
  }
})

describe('the QR code', () => {
  test('is on the last page only', () => {
    const pages = layOutSong(buildGeneratedSong(50))

    expect(pages.map((page) => getItems([page], 'svg').length)).toEqual([0, 1])
  })

  test.each([
    ['a short song', buildRisingSun()],
    ['a long song', buildGeneratedSong(65)],
  ])('of %s has modules of at least 0.6 mm', (_name, document) => {
    const [code] = getItems(layOutSong(document), 'svg')
    const moduleCount = Number(/viewBox="0 0 (\d+)/.exec(code.svg)[1])

    expect(
      code.width / moduleCount / POINTS_PER_MILLIMETER,
    ).toBeGreaterThanOrEqual(0.6)
  })

  test('gives way to the link and a note when the song exceeds a code', () => {
    const pages = layOutSong(buildGeneratedSong(120))
    const hyperlink = getItems(pages, 'text').find((item) => item.url)

    expect(getItems(pages, 'svg')).toEqual([])
    expect(hyperlink.url).toMatch(/^https:\/\/example\.com\/s#/)
    expect(getTexts(pages, 'footer')).toContain('No code')
  })
})

test('title, artist, labels and lyrics stay text in the HTML', () => {
  const markup = '</title><img/src="x"><script>alert(1)</script>'
  const document = buildSong(`# ${markup}\n[C]${markup}`, {
    title: markup,
    artist: markup,
  })

  expect(renderHtml(markup, layOutSong(document), A4)).not.toMatch(
    /<img|<script/i,
  )
})
