import { z } from 'zod'
import { isChordSymbol } from '../music/chord'
import { parseKey } from '../music/key'
import type { DraftLine, SheetDraft } from '../sheet/draft'
import type { LineKind } from '../sheet/model'

/** Printouts outlive releases: every release must read every earlier version. */
const PAYLOAD_VERSION = 1

// These belong to the format, so they stay when the app's own limits change.
const MAX_TITLE_LENGTH = 200
const MAX_CAPO = 11
const MAX_TEMPO = 999
const LINE_KINDS = [
  'lyric',
  'chords',
  'section',
  'comment',
  'tablature',
  'blank',
] as const

// A line is drawn whole, so a few compressed bytes must not ask for thousands of views.
const MAX_BAR_INDEX = 99
const MAX_LINE_ITEM_COUNT = 300

const indexSchema = z.int().nonnegative()

/** `[wordIndex, symbol, characterOffset]`; an offset of 0 is omitted. */
const chordSchema = z.tuple([
  indexSchema.nullable(),
  z.string().refine(isChordSymbol),
  indexSchema.optional(),
])

const lineSchema = z
  .object({
    words: z.array(z.string()).max(MAX_LINE_ITEM_COUNT),
    chords: z.array(chordSchema).max(MAX_LINE_ITEM_COUNT),
    kind: z.enum(LINE_KINDS).optional(),
    text: z.string().optional(),
    bars: z.array(indexSchema.max(MAX_BAR_INDEX).nullable()).optional(),
    barCount: indexSchema.max(MAX_BAR_INDEX + 1).optional(),
  })
  .refine(({ words, chords }) =>
    chords.every(
      ([wordIndex]) => wordIndex === null || wordIndex < words.length,
    ),
  )

export const payloadSchema = z.object({
  v: z.literal(PAYLOAD_VERSION),
  title: z.string().max(MAX_TITLE_LENGTH),
  artist: z.string().max(MAX_TITLE_LENGTH),
  key: z
    .string()
    .refine((key) => parseKey(key) !== null)
    .nullable(),
  capo: indexSchema.max(MAX_CAPO),
  tempo: z.number().min(1).max(MAX_TEMPO).optional(),
  lines: z.array(lineSchema),
})

export const newerPayloadSchema = z.object({ v: z.int().gt(PAYLOAD_VERSION) })

type SharedPayload = z.infer<typeof payloadSchema>
type PayloadLine = SharedPayload['lines'][number]

/** A line states its kind only when its words and chords imply another. */
function getImpliedKind(line: {
  words: unknown[]
  chords: unknown[]
}): LineKind {
  if (line.words.length > 0) return 'lyric'
  return line.chords.length > 0 ? 'chords' : 'blank'
}

/** A line states its bar count only when held bars follow its last chord. */
function getStatedBarCount({
  chords,
  barCount = 0,
}: DraftLine): number | undefined {
  const barIndexes = chords.flatMap(({ barIndex }) => barIndex ?? [])
  const hasHeldEnding =
    barIndexes.length > 0 &&
    barIndexes.every((barIndex) => barIndex + 1 < barCount)
  return hasHeldEnding ? Math.min(barCount, MAX_BAR_INDEX + 1) : undefined
}

function toPayloadLine(line: DraftLine): PayloadLine {
  const hasBars = line.chords.some((chord) => chord.barIndex !== undefined)
  return {
    words: line.words.map((word) => word.text),
    chords: line.chords.map(({ wordIndex, symbol, characterOffset }) =>
      characterOffset
        ? [wordIndex, symbol, characterOffset]
        : [wordIndex, symbol],
    ),
    kind: line.kind === getImpliedKind(line) ? undefined : line.kind,
    text: line.text || undefined,
    bars: hasBars
      ? line.chords.map(({ barIndex }) =>
          barIndex === undefined ? null : Math.min(barIndex, MAX_BAR_INDEX),
        )
      : undefined,
    barCount: getStatedBarCount(line),
  }
}

/** Resolves what another writer may state in conflict, so that the saved song equals its preview. */
function toDraftLine(line: PayloadLine): DraftLine {
  const { words, chords, bars } = line
  const impliedKind = getImpliedKind(line)
  const isTextLine = impliedKind === 'blank'
  return {
    kind: isTextLine ? (line.kind ?? 'blank') : impliedKind,
    text: isTextLine ? (line.text ?? '') : '',
    barCount: line.barCount,
    words: words.map((text) => ({ text })),
    chords: chords.map(([wordIndex, symbol, characterOffset = 0], index) => ({
      symbol,
      wordIndex: words.length > 0 ? (wordIndex ?? 0) : null,
      characterOffset: Math.min(
        characterOffset,
        words[wordIndex ?? 0]?.length ?? 0,
      ),
      barIndex: bars?.[index] ?? undefined,
    })),
  }
}

export function createPayload(draft: SheetDraft): SharedPayload {
  return {
    v: PAYLOAD_VERSION,
    title: draft.title.slice(0, MAX_TITLE_LENGTH),
    artist: draft.artist.slice(0, MAX_TITLE_LENGTH),
    key: draft.key,
    capo: draft.capo,
    tempo: draft.tempo ? Math.min(draft.tempo, MAX_TEMPO) : undefined,
    lines: draft.lines.map(toPayloadLine),
  }
}

export function createDraftFromPayload(payload: SharedPayload): SheetDraft {
  return {
    title: payload.title,
    artist: payload.artist,
    key: payload.key,
    capo: payload.capo,
    tempo: payload.tempo ?? null,
    lines: payload.lines.map(toDraftLine),
  }
}
