"""Renders every note of each soundfont once, so that a clip is only a sum of array slices."""

import ctypes
import ctypes.util
from collections.abc import Iterator
from pathlib import Path

import numpy as np
from scipy.signal import resample_poly

from common import SAMPLE_RATE, Audio, Random, add_at, choose

# General MIDI program numbers, from 0.
FAMILIES = {
    "guitar": (24, 25, 26, 27, 28, 105),
    "distorted": (29, 30),
    "piano": (0, 1, 2),
    "keys": (4, 5, 7, 11, 46),
    "pad": (16, 17, 18, 21, 48, 49, 50, 52, 61, 62, 81, 89, 90),
    "bass": (32, 33, 34, 35, 36, 38, 39),
    "lead": (22, 40, 56, 65, 73, 80),
    "drums": (0, 8, 16, 24, 25, 32, 40),
}
LOWEST_NOTE = 26
HIGHEST_NOTE = 91
NOTE_SAMPLE_COUNT = 3 * SAMPLE_RATE
OVERSAMPLING = 4
DRUM_CHANNEL = 9


def render_programs(soundfont: Path) -> Iterator[tuple[str, Audio]]:
    """Yield a name and an array of (note, sample) for each program in FAMILIES."""
    library = ctypes.CDLL(ctypes.util.find_library("fluidsynth"))
    library.new_fluid_settings.restype = library.new_fluid_synth.restype = ctypes.c_void_p
    settings = ctypes.c_void_p(library.new_fluid_settings())
    library.fluid_settings_setnum(settings, b"synth.sample-rate", ctypes.c_double(SAMPLE_RATE * OVERSAMPLING))
    library.fluid_settings_setint(settings, b"synth.reverb.active", 0)
    library.fluid_settings_setint(settings, b"synth.chorus.active", 0)
    synth = ctypes.c_void_p(library.new_fluid_synth(settings))
    if library.fluid_synth_sfload(synth, bytes(soundfont), 1) < 0:
        raise ValueError(f"Cannot load soundfont {soundfont}")
    stereo = np.zeros((2, NOTE_SAMPLE_COUNT * OVERSAMPLING), np.float32)
    left, right = (channel.ctypes.data_as(ctypes.c_void_p) for channel in stereo)
    for family, programs in FAMILIES.items():
        channel = DRUM_CHANNEL if family == "drums" else 0
        for program in programs:
            library.fluid_synth_program_change(synth, channel, program)
            notes = []
            for note in range(LOWEST_NOTE, HIGHEST_NOTE + 1):
                library.fluid_synth_noteon(synth, channel, note, 70 + program * 7 % 45)
                library.fluid_synth_write_float(synth, stereo.shape[1], left, 0, 1, right, 0, 1)
                notes.append(resample_poly(stereo.sum(0), 1, OVERSAMPLING))
                library.fluid_synth_all_sounds_off(synth, channel)
                # Discards the block that the synthesizer has already buffered.
                library.fluid_synth_write_float(synth, 256, left, 0, 1, right, 0, 1)
            yield f"{family}-{program}-{soundfont.stem}", np.array(notes, np.float32)


def build_note_bank(soundfonts: list[Path], directory: Path) -> None:
    directory.mkdir(parents=True)
    for soundfont in soundfonts:
        for name, notes in render_programs(soundfont):
            np.save(directory / name, notes)


class Track:
    """One instrument of a family, and the audio that it has played."""

    def __init__(self, bank_directory: Path, family: str, sample_count: int, random: Random) -> None:
        path = choose(random, sorted(bank_directory.glob(f"{family}-*.npy")))
        self.notes = np.asarray(np.load(path, mmap_mode="r"))
        self.audio: Audio = np.zeros(sample_count, np.float32)
        release_count = int(random.uniform(0.03, 0.25 if family == "pad" else 0.1) * SAMPLE_RATE)
        self.release = np.linspace(1, 0, release_count, dtype=np.float32) ** 2
        self.note_gains = 10 ** (random.normal(0, 2, len(self.notes)) / 20)

    def play(self, note: int, start_sec: float, duration_sec: float, gain: float) -> None:
        while note > HIGHEST_NOTE:
            note -= 12
        index = note - LOWEST_NOTE
        sample_count = max(0, int(duration_sec * SAMPLE_RATE)) + len(self.release)
        audio = self.notes[index, :sample_count] * np.float32(gain * self.note_gains[index])
        audio[-len(self.release) :] *= self.release
        add_at(self.audio, audio, start_sec)
