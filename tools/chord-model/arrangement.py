"""Turns a chord per beat into randomized accompaniment, bass, drum and melody parts."""

from collections import Counter
from collections.abc import Iterator
from dataclasses import dataclass
from functools import cached_property

import numpy as np

from common import Random, choose
from harmony import Chord
from instruments import Track

STEPS_PER_BEAT = 4
GUITAR_STRINGS = (40, 45, 50, 55, 59, 64)
KICK, SIDE_STICK, SNARE, CLAP, CLOSED_HAT, CRASH, RIDE, TAMBOURINE = 36, 37, 38, 39, 42, 49, 51, 54
TOMS = (41, 43, 45, 47, 48, 50)
# Two-bar strumming and comping figures in eighth notes.
COMMON_RHYTHMS = (
    "x.xx.xxxx.xx.xxx",
    "x.xx.xx.x.xx.xx.",
    "x.x.x.x.x.x.x.x.",
    "xxxxxxxxxxxxxxxx",
    "x..x....x..x....",
    "x..x..x.x..x..x.",
    "x.x..x.x.x.x.x..",
    "x..x..x...x..x..",
    "x.xxx.xxx.xxx.xx",
    ".x.x.x.x.x.x.x.x",
    "..x...x...x...x.",
    "x...x...x...x...",
    "x.......x.......",
)


@dataclass(frozen=True)
class Score:
    beat_chords: list[Chord | None]
    beat_times_sec: list[float]  # one more than beat_chords
    beats_per_bar: int
    swing: float  # the fraction of a beat at which its second eighth note falls

    @property
    def step_count(self) -> int:
        return len(self.beat_chords) * STEPS_PER_BEAT

    @property
    def steps_per_bar(self) -> int:
        return self.beats_per_bar * STEPS_PER_BEAT

    @cached_property
    def step_times_sec(self) -> list[float]:
        fractions = (0, self.swing / 2, self.swing, (1 + self.swing) / 2)
        beats = [step // STEPS_PER_BEAT + fractions[step % 4] for step in range(self.step_count + 1)]
        return np.interp(beats, range(len(self.beat_times_sec)), self.beat_times_sec).tolist()

    def get_chord(self, step: int) -> Chord | None:
        return self.beat_chords[min(step, self.step_count - 1) // STEPS_PER_BEAT]

    def is_change(self, step: int) -> bool:
        return step == 0 or self.get_chord(step) != self.get_chord(step - 1)

    def find_chord_end(self, step: int) -> int:
        return next((end for end in range(step + 1, self.step_count) if self.is_change(end)), self.step_count)

    @cached_property
    def common_pitch_classes(self) -> list[int]:
        counts = Counter(tone for chord in self.beat_chords if chord for tone in chord.pitch_classes)
        return [tone for tone, _ in counts.most_common(7)]

    def get_scale(self, chord: Chord) -> list[int]:
        """The chord's tones, and the song's commonest tones that do not contradict its third."""
        other_third = (chord.root + (3 if 4 in chord.intervals else 4)) % 12
        return chord.pitch_classes + [tone for tone in self.common_pitch_classes if tone != other_third]


@dataclass(frozen=True)
class Note:
    pitch: int
    start_sec: float
    duration_sec: float


def find_note_from(lowest: int, pitch_class: int) -> int:
    return lowest + (pitch_class - lowest) % 12


def create_rhythm(score: Score, random: Random) -> list[bool]:
    """Whether each step of a repeating figure sounds."""
    has_sixteenths = score.step_times_sec[4] - score.step_times_sec[0] > 0.46 and score.swing < 0.6
    if score.beats_per_bar != 3 and random.random() < 0.55:
        figure = choose(random, COMMON_RHYTHMS)
        if has_sixteenths and random.random() < 0.3:
            return [mark == "x" for mark in figure]
        return [hit for mark in figure for hit in (mark == "x", False)]
    sixteenth = random.uniform(0, 0.7) if has_sixteenths and random.random() < 0.6 else 0
    probabilities = (random.uniform(0.5, 1.2), sixteenth, random.uniform(0.1, 1.1), sixteenth)
    return [step == 0 or random.random() < probabilities[step % 4] for step in range(score.steps_per_bar)]


def list_hits(score: Score, rhythm: list[bool], random: Random) -> Iterator[tuple[int, int, Chord]]:
    """Yield the step, end step and chord of each hit. Some parts anticipate a change by an eighth."""
    variation = random.uniform(0, 0.12)
    anticipation = 2 if random.random() < 0.12 else 0
    steps = [
        step
        for step in range(score.step_count)
        if score.is_change(step + anticipation)
        or rhythm[step % len(rhythm)] != (step % 2 == 0 and random.random() < variation)
    ]
    for step, end in zip(steps, [*steps[1:], score.step_count], strict=True):
        if chord := score.get_chord(step + anticipation):
            yield step, end, chord


def voice_guitar(chord: Chord, random: Random) -> list[int]:
    fret = choose(random, (0, 0, 0, 1, 2, 3, 5, 7))
    notes = [find_note_from(GUITAR_STRINGS[0] + fret, chord.bass)]
    for string in GUITAR_STRINGS:
        reachable = [n for n in range(string + fret, string + fret + 5) if n % 12 in chord.pitch_classes]
        unused = [note for note in reachable if all((note - other) % 12 for other in notes)]
        if reachable and (note := (unused or reachable)[0]) > notes[-1] + 1:
            notes.append(note)
    missing = set(chord.pitch_classes) - {note % 12 for note in notes} - {(chord.root + 7) % 12}
    return sorted(notes + [find_note_from(55 + fret, tone) for tone in missing])


def voice_chord(chord: Chord, style: str, register: int, random: Random) -> list[int]:
    if style == "guitar":
        return voice_guitar(chord, random)
    bass = find_note_from(register - 18, chord.bass)
    if style == "power" and chord.triad_index in (0, 1) and chord.bass_interval == 0:
        root = find_note_from(40, chord.root)
        return [root, root + 7, root + 12]
    tones = chord.pitch_classes
    if style == "shell" and len(tones) > 3:
        tones = [tone for tone in tones if (tone - chord.root) % 12 not in (0, 7)]
    upper = {find_note_from(register + int(random.integers(-3, 4)), tone) for tone in tones}
    doubled = {note + 12 for note in [bass, *sorted(upper)] if random.random() < 0.25}
    return sorted({bass} | upper | doubled)


def play_accompaniment(track: Track, score: Score, family: str, has_bass_part: bool, random: Random) -> None:
    style_weights = {"guitar": (7, 0.5, 1, 1.5), "distorted": (3, 0, 0, 6)}.get(family, (0.5, 8, 1, 0))
    style = choose(random, ("guitar", "keyboard", "shell", "power"), style_weights)
    texture_weights = {"pad": (8, 1, 0.5), "distorted": (8, 1, 0)}.get(family, (5, 3, 2))
    texture = choose(random, ("strum", "arpeggio", "alternating"), texture_weights)
    rhythm = create_rhythm(score, random)
    if texture == "arpeggio" and sum(rhythm) < len(rhythm) / 3:
        rhythm = [True, False]
    elif family == "pad" and random.random() < 0.7:
        rhythm = [step == 0 for step in range(score.steps_per_bar)]
    register = int(random.integers(49, 65))
    omits_bass = style != "power" and random.random() < (0.5 if has_bass_part else 0.06)
    gate = choose(random, (1, random.uniform(0.25, 1)), (2, 1))
    string_delay_sec = random.uniform(0.002, 0.02) if family == "guitar" else random.uniform(0, 0.004)
    ornament_probability = choose(random, (0, 0.08, 0.25))
    # Open strings and held notes that ring through the changes, which a sheet does not name.
    pedal_tones = score.common_pitch_classes[: choose(random, (0, 1, 2), (8, 1.5, 0.5)) * (style != "power")]
    tilt = random.normal(0, 0.25)
    order = random.integers(1, 7, 8) if random.random() < 0.5 else np.arange(8)
    times = score.step_times_sec
    voiced_chord, voicing, hit_index = None, [], 0
    for step, end, chord in list_hits(score, rhythm, random):
        if chord != voiced_chord:
            voiced_chord, hit_index = chord, 0
            voicing = voice_chord(chord, style, register, random)[int(omits_bass) :]
            colors = [tone for tone in pedal_tones if (tone - chord.root) % 12 in (2, 5, 7, 9)]
            voicing = sorted({*voicing, *(find_note_from(register + 4, tone) for tone in colors)})
        notes = list(voicing)
        if hit_index > 0 and random.random() < ornament_probability:
            index = int(random.integers(1, len(notes))) if len(notes) > 1 else 0
            neighbors = [n for n in range(notes[index] - 2, notes[index] + 3) if n != notes[index]]
            notes[index] = choose(random, [n for n in neighbors if n % 12 in score.get_scale(chord)] or notes)
        duration_sec = (times[end] - times[step]) * gate
        if texture == "arpeggio":
            is_downbeat = hit_index == 0 or step % score.steps_per_bar == 0
            notes = [notes[0 if is_downbeat else order[hit_index % 8] % len(notes)], notes[-1]]
            notes = notes[: 2 if random.random() < 0.25 else 1]
            duration_sec = (times[score.find_chord_end(end - 1)] - times[step]) * gate
        elif texture == "alternating" and (hit_index == 0 or step % 8 == 0):
            uses_fifth = step % 16 == 8 and hit_index > 0 and 7 in chord.intervals and ornament_probability
            notes = [find_note_from(max(31, notes[0] - 6), chord.root + 7) if uses_fifth else notes[0]]
            duration_sec *= 1.8 if score.get_chord(end + 2) == chord else 1
        elif texture == "alternating":
            notes = notes[1:]
        elif family == "guitar" and step % 4:
            notes = notes[::-1][: int(random.integers(3, 7))]
        start_sec = times[step] + random.normal(0, 0.008)
        accent = random.uniform(0.7, 1) * (1 if step % 4 == 0 else 0.8)
        for index, note in enumerate(notes):
            gain = accent * random.uniform(0.55, 1) * 2 ** (tilt * (note - 55) / 6)
            track.play(note, start_sec + index * string_delay_sec, duration_sec, gain)
        hit_index += 1


def play_bass(track: Track, score: Score, random: Random) -> None:
    lowest = int(random.integers(27, 36))
    movement = choose(random, (0, 0.15, 0.4, 0.8), (3, 3, 2, 1))
    gate = random.uniform(0.6, 1)
    times = score.step_times_sec
    for step, end, chord in list_hits(score, create_rhythm(score, random), random):
        note = find_note_from(lowest, chord.bass)
        if not score.is_change(step) and step % score.steps_per_bar and random.random() < movement:
            fifth = chord.root + (7 if 7 in chord.intervals else 0)
            tones = (fifth, choose(random, chord.pitch_classes), choose(random, score.get_scale(chord)))
            note = choose(random, (note + 12, *(find_note_from(lowest, tone) for tone in tones)))
        track.play(note, times[step], (times[end] - times[step]) * gate, random.uniform(0.7, 1))


def play_riff(track: Track, score: Score, random: Random) -> None:
    """One figure that repeats whatever the chord."""
    lowest = int(random.integers(55, 74))
    tones = score.common_pitch_classes[:5] or [0]
    figure = [find_note_from(lowest, choose(random, tones)) for _ in range(choose(random, (1, 4, 8, 16)))]
    times = score.step_times_sec
    for step, end, _ in list_hits(score, create_rhythm(score, random), random):
        track.play(figure[step // 2 % len(figure)], times[step], times[end] - times[step], 1)


def play_drums(track: Track, score: Score, random: Random) -> None:
    snare = choose(random, (SNARE, SNARE, 40, SIDE_STICK, CLAP))
    cymbal = choose(random, (CLOSED_HAT, CLOSED_HAT, RIDE, TAMBOURINE, 46, 70))
    cymbal_interval = choose(random, (1, 2, 4), (1 if score.swing < 0.6 else 0, 4, 1))
    kick_probabilities = (0.45, 0.04, 0.2, 0.06)
    kicks = [step == 0 or random.random() < kick_probabilities[step % 4] for step in range(16)]
    percussion = {int(step): int(random.integers(56, 78)) for step in random.integers(0, 16, 5)}
    percussion_gain = choose(random, (0, 0.5), (3, 1))
    for step, start_sec in enumerate(score.step_times_sec):
        bar, position = divmod(step, score.steps_per_bar)
        is_fill = bar % 4 == 3 and position >= score.steps_per_bar - 6 and random.random() < 0.4
        is_backbeat = position in ((4, 8) if score.beats_per_bar == 3 else (4, 12))
        for note, gain in (
            (KICK, kicks[position]),
            (snare, is_backbeat),
            (cymbal, (position % cymbal_interval == 0) * (0.8 if position % 4 == 0 else 0.55)),
            (CRASH, (position == 0 and bar % 8 == 0) * 0.7),
            (TOMS[step % len(TOMS)], is_fill),
            (percussion.get(position, KICK), (position in percussion) * percussion_gain),
        ):
            if gain:
                track.play(note, start_sec, 1.5 if note == CRASH else 0.5, gain * random.uniform(0.8, 1))


def compose_melody(score: Score, center: int, random: Random) -> list[Note]:
    """A random walk in phrases that favors chord tones on beats and on long notes."""
    chord_tone_weight = random.uniform(1.2, 4)
    lengths = choose(random, ((1, 2, 2, 2, 4, 6), (2, 2, 2, 4, 4, 8), (2, 4, 4, 6, 8, 12)))
    # Blues and rock melodies sing the minor pentatonic scale over major chords.
    roots = Counter(chord.root for chord in score.beat_chords if chord and chord.triad_index == 0)
    blues_roots = roots.most_common(int(random.random() < 0.15))
    blues_scale = [(root + interval) % 12 for root, _ in blues_roots for interval in (0, 3, 5, 7, 10)]
    notes: list[Note] = []
    pitch, step = center, int(random.integers(0, 8)) * 2
    while step < score.step_count:
        end = min(score.step_count, step + choose(random, lengths))
        if chord := score.get_chord(step):
            candidates = np.arange(center - 8, center + 10)
            weights = np.exp(-abs(candidates - pitch) / 2.2)
            weights *= np.where(np.isin(candidates % 12, blues_scale or score.get_scale(chord)), 1, 0.02)
            if step % 4 == 0 or end - step > 3:
                weights[np.isin(candidates % 12, chord.pitch_classes)] *= chord_tone_weight
            pitch = int(random.choice(candidates, p=weights / weights.sum()))
            start_sec = score.step_times_sec[step]
            notes.append(
                Note(pitch, start_sec + random.normal(0, 0.02), score.step_times_sec[end] - start_sec)
            )
        step = end if random.random() > 0.1 else (end // 2 + int(random.integers(1, 8))) * 2
    return notes
