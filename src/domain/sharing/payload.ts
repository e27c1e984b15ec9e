import { z } from 'zod'
import { isChordSymbol } from '../music/chord'
import { parseKey } from '../music/key'
import type { DraftLine, SheetDraft } from '../sheet/draft'
import {
  LINE_KINDS,
  type LineKind,
  MAX_CAPO,
  MAX_TITLE_LENGTH,
} from '../sheet/model'

/** Printouts outlive releases: every release must read every earlier version. */
export const PAYLOAD_VERSION = 1

/** Every bar of a line is drawn, so a few bytes must not ask for thousands. */
const MAX_BAR_INDEX = 99

const indexSchema = z.int().nonnegative()

/** `[wordIndex, symbol, characterOffset]`; an offset of 0 is omitted. */
const chordSchema = z.tuple([
  indexSchema.nullable(),
  z.string().refine(isChordSymbol),
  indexSchema.optional(),
])

const lineSchema = z
  .object({
    words: z.array(z.string()),
    chords: z.array(chordSchema),
    kind: z.enum(LINE_KINDS).optional(),
    text: z.string().optional(),
    bars: z.array(indexSchema.max(MAX_BAR_INDEX).nullable()).optional(),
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
  tempo: z.number().positive().optional(),
  lines: z.array(lineSchema),
})

export const newerPayloadSchema = z.object({ v: z.int().gt(PAYLOAD_VERSION) })

export type SharedPayload = z.infer<typeof payloadSchema>
type PayloadLine = SharedPayload['lines'][number]

/** A line states its kind only when its words and chords imply another. */
function getImpliedKind(line: {
  words: unknown[]
  chords: unknown[]
}): LineKind {
  if (line.words.length > 0) return 'lyric'
  return line.chords.length > 0 ? 'chords' : 'blank'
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
  }
}

function toDraftLine(line: PayloadLine): DraftLine {
  return {
    kind: line.kind ?? getImpliedKind(line),
    text: line.text ?? '',
    words: line.words.map((text) => ({ text })),
    chords: line.chords.map(([wordIndex, symbol, characterOffset], index) => ({
      symbol,
      wordIndex,
      characterOffset: characterOffset ?? 0,
      barIndex: line.bars?.[index] ?? undefined,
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
    tempo: draft.tempo || undefined,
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
