/** Data and models that are not npm packages. Citations are not translated. */
export const CREDITS = [
  {
    name: 'GuitarSet',
    credit:
      'Recordings and labels used to train the chord model. Qingyang Xi, Rachel M. Bittner, Johan Pauwels, Xuzhou Ye and Juan P. Bello. CC BY 4.0.',
  },
  {
    name: 'McGill Billboard',
    credit:
      'Chord progressions used to train the chord model. John Ashley Burgoyne, Jonathan Wild and Ichiro Fujinaga. CC0.',
  },
  {
    name: 'FluidR3 GM, MuseScore General and TimGM6mb',
    credit:
      'Soundfonts that rendered the training audio. TimGM6mb is GPL-2.0, and the others are MIT.',
  },
  {
    name: 'Whisper and whisper.cpp',
    credit: 'Speech recognition for lyrics. OpenAI, and the ggml authors. MIT.',
  },
]
