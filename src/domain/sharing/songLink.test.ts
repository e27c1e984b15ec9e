import { deflateSync, inflateSync } from 'node:zlib'
import fc from 'fast-check'
import { generateId } from '@/services/generateId'
import { draftArbitrary } from '../../../test/fixtures/links/draftArbitrary'
import {
  buildGeneratedSong,
  buildRisingSun,
} from '../../../dev/samples/exportSongs'
import goldenCases from '../../../test/fixtures/links/version1.json'
import { buildSong } from '../../../dev/samples/buildSong'
import { createSongDocument } from '../sheet/draft'
import { createDisplayedDraft } from './displayedDraft'
import { createQrCode } from './qrCode'
import {
  decodeSongLink,
  encodeSongLink,
  findPrintedSongLink,
  findSongLink,
  MAX_PAYLOAD_BYTES,
} from './songLink'

const BASE_URL = 'https://example.com'
const VALID_PAYLOAD = goldenCases[0].payload

function createLink(document) {
  return encodeSongLink(createDisplayedDraft(document), BASE_URL)
}

/** Node's zlib and base64 are independent of the codec's. */
function readPayload(link) {
  return JSON.parse(
    inflateSync(Buffer.from(link.split('#')[1], 'base64url')).toString(),
  )
}

function wrapPayload(payload) {
  return `earsheet://s#${deflateSync(JSON.stringify(payload)).toString('base64url')}`
}

function receiveSong(draft) {
  return createSongDocument(draft, {
    source: 'shared',
    createdAt: '',
    generateId,
  })
}

// Printed codes hold these links: never change or remove a case of version1.json.
describe.each(goldenCases)(
  'version 1 with $name',
  ({ link, payload, draft }) => {
    test('decodes', () => {
      expect(decodeSongLink(link)).toEqual({ status: 'decoded', draft })
    })

    test('encodes', () => {
      expect(readPayload(encodeSongLink(draft, BASE_URL))).toEqual(payload)
    })
  },
)

describe('encoding', () => {
  test('any sheet decodes unchanged', () => {
    fc.assert(
      fc.property(draftArbitrary, (draft) => {
        expect(decodeSongLink(encodeSongLink(draft, BASE_URL)).draft).toEqual(
          draft,
        )
      }),
      { seed: 1, numRuns: 200 },
    )
  })

  test('the recipient sees the same chords at any transposition and capo', () => {
    fc.assert(
      fc.property(
        draftArbitrary,
        fc.integer({ min: -11, max: 11 }),
        fc.nat(11),
        (draft, transpose, capo) => {
          const { song, lines } = receiveSong(draft)
          const sent = { song: { ...song, transpose, capo }, lines }
          const received = receiveSong(decodeSongLink(createLink(sent)).draft)

          expect(createDisplayedDraft(received)).toEqual(
            createDisplayedDraft(sent),
          )
        },
      ),
      { seed: 2, numRuns: 100 },
    )
  })

  test('applies the transposition, keeps the capo and does not simplify', () => {
    const document = buildSong('[Gmaj7]Hello', {
      key: 'G',
      capo: 3,
      transpose: 2,
      simplify: true,
      showNumbers: true,
    })

    expect(readPayload(createLink(document))).toMatchObject({
      key: 'A',
      capo: 3,
      lines: [{ chords: [[0, 'Amaj7']] }],
    })
  })

  test('carries nothing of the recording', () => {
    const document = buildSong('[C]Hello', {
      recordingId: 'recording',
      durationSec: 60,
    })
    document.lines[0].words[0].startSec = 1.5
    document.lines[0].placements[0].timeSec = 1.4

    expect(readPayload(createLink(document))).toEqual({
      v: 1,
      title: 'Test song',
      artist: '',
      key: 'C',
      capo: 0,
      lines: [{ words: ['Hello'], chords: [[0, 'C']] }],
    })
  })

  test('a song of 350 words and 150 chords fits one QR code', () => {
    expect(createQrCode(createLink(buildGeneratedSong(50)))).not.toBeNull()
  })

  test('makes no link that a recipient would refuse for its size', () => {
    expect(createLink(buildSong('x'.repeat(MAX_PAYLOAD_BYTES)))).toBeNull()
  })

  test('makes no link that a recipient would refuse for a long line', () => {
    expect(createLink(buildSong('la '.repeat(301)))).toBeNull()
  })

  test('no link ends in a character that chat apps take for punctuation', () => {
    const links = Array.from({ length: 1000 }, (_, index) =>
      createLink(buildSong(`[C]Take ${index} ${'a'.repeat(index % 64)}`)),
    )

    expect(links.filter((link) => /[-_]$/.test(link))).toEqual([])
  })
})

describe('decoding', () => {
  test('a link cut at any point is unreadable', () => {
    const link = createLink(buildRisingSun())
    for (let length = link.indexOf('#') + 1; length < link.length; length++) {
      expect(decodeSongLink(link.slice(0, length)).status).toBe('unreadable')
    }
  })

  test('a changed character never yields a different song', () => {
    const link = createLink(buildRisingSun())
    const expected = decodeSongLink(link)
    for (let index = link.indexOf('#') + 1; index < link.length; index++) {
      const result = decodeSongLink(
        `${link.slice(0, index)}A${link.slice(index + 1)}`,
      )
      expect([expected, { status: 'unreadable' }]).toContainEqual(result)
    }
  })

  test.each([
    ['no version', { v: undefined }],
    ['capo 12', { capo: 12 }],
    ['a tempo of 1000', { tempo: 1000 }],
    [
      '301 words in a line',
      { lines: [{ words: Array(301).fill('a'), chords: [] }] },
    ],
    [
      '301 chords in a line',
      { lines: [{ words: [], chords: Array(301).fill([null, 'C']) }] },
    ],
    ['an unknown key', { key: 'H' }],
    ['an overlong title', { title: 'x'.repeat(201) }],
    ['markup as a chord', { lines: [{ words: ['a'], chords: [[0, '<b>']] }] }],
    [
      'a chord on a missing word',
      { lines: [{ words: ['a'], chords: [[1, 'C']] }] },
    ],
    [
      'an enormous bar index',
      { lines: [{ words: [], chords: [[null, 'C']], bars: [1e9] }] },
    ],
    [
      'too large a size',
      { lines: [{ words: ['x'.repeat(MAX_PAYLOAD_BYTES)], chords: [] }] },
    ],
  ])('a payload with %s is unreadable', (_name, fields) => {
    expect(
      decodeSongLink(wrapPayload({ ...VALID_PAYLOAD, ...fields })),
    ).toEqual({ status: 'unreadable' })
  })

  test.each([
    [
      'words make a line a lyric, whatever its stated kind',
      { words: ['a'], chords: [], kind: 'section', text: 'Verse' },
      { kind: 'lyric', text: '' },
    ],
    [
      'a chord without a word index goes to the first word',
      { words: ['a'], chords: [[null, 'C']] },
      { chords: [{ wordIndex: 0 }] },
    ],
    [
      'an offset past the word is the end of the word',
      { words: ['ab'], chords: [[0, 'C', 9]] },
      { chords: [{ characterOffset: 2 }] },
    ],
  ])('%s', (_name, line, expected) => {
    const link = wrapPayload({ ...VALID_PAYLOAD, lines: [line] })

    expect(decodeSongLink(link).draft.lines).toMatchObject([expected])
  })

  test('a later version asks for an update', () => {
    expect(decodeSongLink(wrapPayload({ v: 2 }))).toEqual({
      status: 'newerVersion',
    })
  })

  test('ignores a field that it does not know', () => {
    expect(
      decodeSongLink(wrapPayload({ ...VALID_PAYLOAD, album: 'x' })).status,
    ).toBe('decoded')
  })
})

describe('findSongLink', () => {
  test.each([
    ['earsheet://s#eNq-_1', 'earsheet://s#eNq-_1'],
    ['Try this (https://example.com/s#eNq).', 'https://example.com/s#eNq'],
    [
      'http://localhost:8080/songs/s/#eNq',
      'http://localhost:8080/songs/s/#eNq',
    ],
    [
      'https://example.com/s?utm_source=chat#eNq',
      'https://example.com/s?utm_source=chat#eNq',
    ],
    ['https://example.com/s#', 'https://example.com/s#'],
    ['https://example.com/chords#verse', null],
    ['[F#]Hello', null],
  ])('in %j finds %j', (text, expected) => {
    expect(findSongLink(text)).toBe(expected)
  })
})

test('findPrintedSongLink joins the rows of a link and leaves out the text around it', () => {
  expect(
    findPrintedSongLink('a <3 b <https://example.com/s#eNq\nAB CD>Scan 1 / 1'),
  ).toBe('https://example.com/s#eNqABCD')
})
