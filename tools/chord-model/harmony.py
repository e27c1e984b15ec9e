"""Chord labels, the model's classes, and the McGill Billboard songs."""

import json
import re
from dataclasses import dataclass, replace
from functools import cache, cached_property
from pathlib import Path

import mir_eval

# The order of TRIADS and SEVENTHS mirrors src/domain/analysis/chordClasses.ts.
TRIADS = {
    "maj": (4, 7),
    "min": (3, 7),
    "dim": (3, 6),
    "aug": (4, 8),
    "sus2": (2, 7),
    "sus4": (5, 7),
}
SEVENTHS = (None, 10, 11)
NO_CHORD_CLASS = 12 * len(TRIADS)
IGNORED_CLASS = -1


@dataclass(frozen=True)
class Chord:
    root: int
    intervals: tuple[int, ...]
    bass_interval: int = 0

    @cached_property
    def triad_index(self) -> int | None:
        """Index in TRIADS, or None for a chord with no third or suspension."""
        for name in ("maj", "min", "dim", "aug", "sus4", "sus2"):
            if set(TRIADS[name]) <= set(self.intervals):
                return list(TRIADS).index(name)
        return 0 if 4 in self.intervals else 1 if 3 in self.intervals else None

    @property
    def triad_class(self) -> int:
        index = self.triad_index
        return IGNORED_CLASS if index is None else self.root * len(TRIADS) + index

    @property
    def seventh_index(self) -> int:
        return next((index for index, tone in enumerate(SEVENTHS) if tone in self.intervals), 0)

    @property
    def bass(self) -> int:
        return (self.root + self.bass_interval) % 12

    @cached_property
    def pitch_classes(self) -> list[int]:
        return [(self.root + interval) % 12 for interval in self.intervals]

    def transpose(self, semitones: int) -> "Chord":
        return replace(self, root=(self.root + semitones) % 12)


@cache
def parse_label(label: str) -> Chord | None:
    """Parse Harte syntax. Returns None for no chord and for anything that is not a chord."""
    try:
        root, bitmap, _ = mir_eval.chord.encode(label.split("/")[0], reduce_extended_chords=True)
        bass_interval = mir_eval.chord.encode(label)[2]
    except mir_eval.chord.InvalidChordException:
        return None
    if root < 0:
        return None
    return Chord(int(root), tuple(int(tone) for tone in bitmap.nonzero()[0]), int(bass_interval))


@dataclass(frozen=True)
class Song:
    title: str
    tonic: int
    beats_per_bar: int
    is_compound_meter: bool
    tempo: float
    beat_chords: list[Chord | None]
    section_start_beats: list[int]

    @cached_property
    def is_minor(self) -> bool:
        triads = [chord.triad_index for chord in self.beat_chords if chord and chord.root == self.tonic]
        return triads.count(1) > triads.count(0)


def parse_bar(text: str, beats_per_bar: int) -> list[Chord | None]:
    chords: list[Chord | None] = []
    for token in re.sub(r"\(\d+/\d+\)", "", text).split():
        chords.append(chords[-1] if token == "." and chords else parse_label(token))
    return [chords[beat * len(chords) // beats_per_bar] for beat in range(beats_per_bar)] if chords else []


def parse_song(text: str) -> Song | None:
    """Parse a salami_chords file up to its first change of key or meter."""
    header, _, body = text.partition("\n\n")
    fields = dict(re.findall(r"# (\w+): *(.*)", header))
    beats_per_bar = {"4/4": 4, "3/4": 3, "12/8": 4, "6/8": 2}.get(fields.get("metre", ""))
    if beats_per_bar is None or "tonic" not in fields:
        return None
    rows = [line.split("\t", 1) for line in body.split("\n#")[0].splitlines() if "\t" in line]
    beat_chords: list[Chord | None] = []
    section_start_beats, tempos = [], []
    for (start, content), (end, _) in zip(rows, rows[1:], strict=False):
        chords = [chord for bar in content.split("|")[1:-1] for chord in parse_bar(bar, beats_per_bar)]
        if repeat := re.search(r"\| *x(\d+)", content):
            chords *= int(repeat[1])
        if not chords:
            continue
        if not content.startswith("|") or not beat_chords:
            section_start_beats.append(len(beat_chords))
        beat_chords += chords
        tempos.append(60 * len(chords) / (float(end) - float(start)))
    if sum(chord is not None for chord in beat_chords) < 48:
        return None
    return Song(
        title=fields.get("title", ""),
        tonic=mir_eval.chord.pitch_class_to_semitone(fields["tonic"].strip()),
        beats_per_bar=beats_per_bar,
        is_compound_meter=fields["metre"].endswith("/8"),
        tempo=sorted(tempos)[len(tempos) // 2],
        beat_chords=beat_chords,
        section_start_beats=section_start_beats,
    )


def load_songs(data_directory: Path) -> list[Song]:
    lines = (data_directory / "progressions/billboard-bars.jsonl").read_text().splitlines()
    return [song for line in lines if (song := parse_song(json.loads(line)["salamiChords"]))]
