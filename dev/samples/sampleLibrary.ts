import { subDays } from 'date-fns/subDays'
import { buildSong } from './buildSong'
import type { Seed } from './seed'

export const RISING_SUN_TEXT = `# Intro
  [Am] [C] [D] [F]
  # Verse 1
  There [Am]is a [C]house in [D]New [F]Orleans
  They [Am]call the [C]Rising [E]Sun
  And it’s [Am]been the [C]ruin of [D]many a poor [F]boy
  And [Am]God, I [E]know I’m [Am]one
  # Verse 2
  My [Am]mother [C]was a [D]tailor
  She [Am]sewed my [C]new blue [E]jeans
  My [Am]father [C]was a [D]gambling [F]man
  [Am]Down in [E]New [Am]Orleans
  # Verse 3
  Oh [Am]mother, [C]tell your [D]children
  Not to [Am]do what [C]I have [E]done
  [Am]Spend your [C]lives in [D]sin and [F]misery
  In the [Am]house of the [E]Rising [Am]Sun`

/** Traditional songs, all in the public domain. */
const SAMPLE_SONGS = [
  {
    song: {
      title: 'House of the Rising Sun',
      artist: 'Traditional',
      key: 'Am',
      tempo: 116,
      folderId: 'sample-gig',
    },
    ageInDays: 0,
    text: RISING_SUN_TEXT,
  },
  {
    song: {
      title: 'Amazing Grace',
      artist: 'John Newton',
      key: 'G',
      tempo: 80,
      folderId: 'sample-lessons',
    },
    ageInDays: 1,
    text: `# Verse 1
      [G]Amazing [G7]grace, how [C]sweet the [G]sound
      That saved a [Em]wretch like [D]me
      I [G]once was [G7]lost, but [C]now am [G]found
      Was [Em]blind, but [D7]now I [G]see`,
  },
  {
    song: {
      title: 'Scarborough Fair',
      artist: 'Traditional',
      key: 'Em',
      folderId: 'sample-gig',
    },
    ageInDays: 4,
    text: `[Em]Are you going to [D]Scarborough [Em]Fair?
      [G]Parsley, [Em]sage, [G]rosemary [A]and [Em]thyme
      Remember [G]me to one who lives [D]there
      [Em]She once [D]was a true love of [Em]mine`,
  },
  {
    song: {
      title: 'Shenandoah',
      artist: 'Traditional',
      key: 'D',
      capo: 1,
      folderId: 'sample-gig',
    },
    ageInDays: 9,
    text: `Oh [D]Shenandoah, I long to hear you
      [G]Away, you rolling [D]river
      Oh [Bm]Shenandoah, I [F#m]long to [G]hear you
      [D]Away, I’m bound [Bm]away
      Across the [D/A]wide [A7][D]Missouri`,
  },
  {
    song: {
      title: 'Oh! Susanna',
      artist: 'Stephen Foster',
      key: 'F',
      folderId: 'sample-campfire',
    },
    ageInDays: 13,
    text: `I [F]come from Alabama with a banjo on my [C7]knee
      I’m [F]going to Louisiana, my true love [C7]for to [F]see
      # Chorus
      [Bb]Oh! Susanna, oh [F]don’t you cry for [C7]me
      For I [F]come from Alabama with a banjo [C7]on my [F]knee`,
  },
  {
    song: { title: 'Wayfaring Stranger', artist: 'Traditional', key: 'Dm' },
    ageInDays: 20,
    text: `I am a [Dm]poor wayfaring stranger
      While travelling [Gm]through this world of [Dm]woe
      Yet there’s no sickness, toil or danger
      In that bright [Gm]land to [A7]which I [Dm]go`,
  },
  {
    song: {
      title: 'Sur le pont d’Avignon',
      artist: 'Traditional',
      key: 'C',
      folderId: 'sample-lessons',
    },
    ageInDays: 400,
    text: `[C]Sur le pont [G7]d’Avignon
      [C]On y danse, [G7]on y danse
      [C]Sur le pont [G7]d’Avignon
      [C]On y danse [G7]tous en [C]rond`,
  },
]

export function buildSampleLibrary(): Seed {
  const now = new Date()
  const createdAt = now.toISOString()
  return {
    folders: [
      { id: 'sample-gig', name: 'Friday gig', createdAt },
      { id: 'sample-lessons', name: 'Lessons', createdAt },
      { id: 'sample-campfire', name: 'Campfire', createdAt },
    ],
    songs: SAMPLE_SONGS.map(({ text, song, ageInDays }) =>
      buildSong(text, {
        ...song,
        createdAt: subDays(now, ageInDays).toISOString(),
      }),
    ),
  }
}
