"""Writes labelled training clips, and has the app's TypeScript compute their features."""

import argparse
import json
from dataclasses import dataclass, replace
from pathlib import Path
from typing import Any

import mir_eval
import numpy as np
import soundfile
from scipy.signal import resample_poly

import arrangement
import effects
from arrangement import Score
from common import FRAME_RATE, SAMPLE_RATE, Audio, Random, choose, run_exporter, set_level
from harmony import IGNORED_CLASS, NO_CHORD_CLASS, Chord, Song, load_songs, parse_label
from instruments import Track, build_note_bank
from voices import synthesize_babble, synthesize_singing, synthesize_speech

CLIP_DURATION_SEC = 26
MAX_DETUNE_SEMITONES = 0.35
MELODIC_FAMILIES = ("lead", "guitar", "piano", "distorted", "keys", "pad")
NON_MUSIC_SHARE = 0.09
LOOP_SHARE = 0.3
QUALITY_WEIGHTS = {
    "maj": 8, "min": 8, "7": 4, "maj7": 3, "min7": 3, "sus2": 2, "sus4": 2, "dim": 2, "hdim7": 2.5,
    "aug": 2, "dim7": 1, "maj/3": 2, "maj/5": 1.5, "min/b3": 1.5, "min/5": 1, "7/3": 1, "9": 1, "min9": 0.5,
}  # fmt: skip
LOOP_CHORD_WEIGHTS = {
    "C": 10, "F": 10, "G": 10, "A:min": 10, "D:min": 4, "E:min": 4, "E": 2, "E:7": 1, "D": 1.2, "Bb": 0.8,
    "A": 0.7, "F:min": 0.5, "F:maj7": 1.5, "A:min7": 1.5, "D:min7": 1, "G:7": 1, "G/3": 1.5, "C/3": 1,
    "C/5": 0.5, "D/3": 0.4, "G:sus4": 0.7, "C:sus2": 0.6, "F:sus2": 0.8, "G:sus2": 0.4,
}  # fmt: skip


@dataclass(frozen=True)
class Sources:
    data_directory: Path
    bank_directory: Path
    songs: list[Song]
    words: list[str]


@dataclass(frozen=True)
class Clip:
    audio: Audio
    score: Score
    # The source of the seventh and bass labels, where it differs from the score.
    performed_chords: list[Chord | None] | None = None


def create_random_chord(random: Random) -> Chord:
    chord = parse_label(f"C:{choose(random, list(QUALITY_WEIGHTS), list(QUALITY_WEIGHTS.values()))}")
    assert chord
    return chord.transpose(int(random.integers(12)))


def create_loop(song: Song, random: Random) -> Song:
    """Replace a song's chords with a short loop, as recent pop has more often than the Billboard songs."""
    labels, weights = list(LOOP_CHORD_WEIGHTS), list(LOOP_CHORD_WEIGHTS.values())
    bars = choose(
        random, ((1, 1, 1, 1), (2, 2, 2, 2), (0.5, 0.5, 1), (1, 1), (1, 1, 2), (1,) * 8, (0.5,) * 4)
    )
    chords: list[Chord | None] = []
    for bar_count in bars:
        chord = parse_label(choose(random, labels, weights))
        chords += [chord] * (int(4 * bar_count) if song.beats_per_bar != 3 else 3 * max(1, int(bar_count)))
    return replace(song, beat_chords=chords)


def compose_score(songs: list[Song], random: Random) -> Score:
    """A transposed excerpt of a song. Some get random chords, which balances the rare classes."""
    song = choose(random, songs, [2 if song.is_minor else 1 for song in songs])
    if random.random() < LOOP_SHARE:
        song = create_loop(song, random)
    tempo = float(np.clip(song.tempo * random.uniform(0.85, 1.2), 56, 205))
    beat_count = int(CLIP_DURATION_SEC * tempo / 60)
    beats_per_bar = 3 if song.beats_per_bar == 3 else 4
    first_beat = int(random.integers(len(song.beat_chords) // beats_per_bar)) * beats_per_bar
    semitones = int(random.integers(12))
    substitution_probability = choose(random, (0, 0.2, 1), (7.7, 1.5, 0.8))
    stride = 2 if random.random() < 0.12 else 1
    chords: list[Chord | None] = []
    previous = None
    for beat in range(beat_count):
        chord = song.beat_chords[(first_beat + beat * stride) % len(song.beat_chords)]
        if chords and chord == previous and (substitution_probability < 1 or beat % beats_per_bar):
            chords.append(chords[-1])
        elif random.random() < substitution_probability:
            chords.append(create_random_chord(random))
        else:
            chords.append(chord and chord.transpose(semitones))
        previous = chord
    tempo_drift = np.cumsum(random.normal(0, choose(random, (0, 0.003, 0.008)), beat_count))
    beat_times = np.append(0, np.cumsum(60 / tempo * np.exp(tempo_drift - tempo_drift.mean())))
    swing = random.uniform(0.6, 0.68) if song.is_compound_meter or random.random() < 0.12 else 0.5
    return Score(chords, (beat_times + random.uniform(0, 1.5)).tolist(), beats_per_bar, swing)


def render_part(sources: Sources, score: Score, part: str, sample_count: int, random: Random) -> Audio:
    """Render 'speech', 'singing', 'harmony', 'lead', 'riff', 'bass' or 'drums'."""
    if part == "speech" and random.random() < 0.5:
        return synthesize_babble(sample_count, random)
    if part == "speech":
        return synthesize_speech(sources.words, sample_count, random)
    if part in ("singing", "harmony"):
        melody = arrangement.compose_melody(score, int(random.integers(50, 72)), random)
        return synthesize_singing(melody, sample_count, random)
    family = choose(random, MELODIC_FAMILIES) if part in ("lead", "riff") else part
    track = Track(sources.bank_directory, family, sample_count, random)
    if part == "bass":
        arrangement.play_bass(track, score, random)
    elif part == "drums":
        arrangement.play_drums(track, score, random)
    elif part == "riff":
        arrangement.play_riff(track, score, random)
    else:
        for note in arrangement.compose_melody(score, int(random.integers(58, 78)), random):
            track.play(note.pitch, note.start_sec, note.duration_sec, random.uniform(0.5, 1))
    return track.audio


def add_parts(
    sources: Sources, score: Score, accompaniment: Audio, parts: list[str], random: Random
) -> Audio:
    level_ranges_db = {
        "bass": (-4, 9),
        "drums": (-7, 8),
        "singing": (-4, 10),
        "lead": (-8, 4),
        "harmony": (-8, 2),
        "riff": (-9, 3),
        "speech": (-10, 6),
    }
    mix = set_level(accompaniment)
    for part in parts:
        audio = render_part(sources, score, part, len(mix), random)
        if part == "singing" and random.random() < 0.5:
            audio = effects.add_reverb(audio, random.uniform(-14, -2), random)
        if part == "bass" and random.random() < 0.25:
            audio = effects.apply_distortion(audio, random.uniform(0.5, 3))
        if part in ("bass", "drums"):
            audio = effects.apply_equalizer(audio, 5, random)
        mix += set_level(audio, random.uniform(*level_ranges_db[part]))
    return mix


def choose_parts(probabilities: dict[str, float], random: Random) -> list[str]:
    return [part for part, probability in probabilities.items() if random.random() < probability]


def create_synthetic_clip(sources: Sources, random: Random) -> Clip:
    score = compose_score(sources.songs, random)
    sample_count = int((score.beat_times_sec[-1] + random.uniform(0, 1.5)) * SAMPLE_RATE)
    is_band = random.random() < 0.55
    rhythm_section = {"bass": 0.92, "drums": 0.85, "riff": 0.3, "harmony": 0.25} if is_band else {}
    parts = choose_parts({**rhythm_section, "singing": 0.7, "lead": 0.25, "speech": 0.1}, random)
    accompaniment = np.zeros(sample_count, np.float32)
    for _ in range(choose(random, (1, 2, 3)) if is_band else 1):
        weights = (4, 2, 2, 1.5, 3) if is_band else (5, 0.3, 4, 0.7, 0.5)
        family = choose(random, ("guitar", "distorted", "piano", "keys", "pad"), weights)
        is_overdriven = family == "distorted" and random.random() < 0.6
        track = Track(sources.bank_directory, "guitar" if is_overdriven else family, sample_count, random)
        arrangement.play_accompaniment(track, score, family, "bass" in parts, random)
        audio = effects.apply_distortion(track.audio, random.uniform(1, 10)) if is_overdriven else track.audio
        if random.random() < 0.2:
            audio = effects.add_chorus(audio, random)
        audio = effects.apply_equalizer(audio, 4, random)
        accompaniment += set_level(effects.vary_level(audio, 3, random), random.uniform(-8, 0))
    return Clip(add_parts(sources, score, accompaniment, parts, random), score)


def create_non_music_clip(sources: Sources, random: Random) -> Clip:
    score = compose_score(sources.songs, random)
    sample_count = CLIP_DURATION_SEC * SAMPLE_RATE
    mix = set_level(effects.create_noise(sample_count, random), random.uniform(-50, -10))
    for part in choose(
        random,
        ([], ["speech"], ["speech"], ["speech"], ["speech"], ["speech"] * 3, ["drums"], ["drums", "speech"]),
    ):
        mix += set_level(render_part(sources, score, part, sample_count, random))
    return Clip(mix, replace(score, beat_chords=[None] * len(score.beat_chords)))


def read_beat_chords(path: Path, times_sec: list[float]) -> list[Chord | None]:
    intervals, labels = mir_eval.io.load_labeled_intervals(str(path))
    return [
        parse_label(label) for label in mir_eval.util.interpolate_intervals(intervals, labels, times_sec, "N")
    ]


def create_guitarset_clip(sources: Sources, entry: dict[str, Any], random: Random) -> Clip:
    """A GuitarSet recording, which starts on a downbeat at a fixed tempo, with synthetic parts."""
    is_duo = random.random() < 0.35
    audio_path = f"guitarset-duo/{entry['id'].replace('_comp', '_duo')}.ogg" if is_duo else entry["audio"]
    audio, sample_rate = soundfile.read(sources.data_directory / audio_path, dtype="float32")
    beat_sec = 60 / entry["tempo"]
    beat_count = round(entry["durationSec"] / beat_sec)
    midpoints = [(beat + 0.5) * beat_sec for beat in range(beat_count)]
    chords = read_beat_chords(sources.data_directory / entry["labels"], midpoints)
    score = Score(chords, [beat * beat_sec for beat in range(beat_count + 1)], 4, 0.5)
    band_probability = 0.8 if random.random() < 0.3 else 0
    parts = choose_parts({"bass": band_probability, "drums": band_probability, "singing": 0.3}, random)
    audio = resample_poly(audio, SAMPLE_RATE, sample_rate)
    if random.random() < 0.08:
        audio = effects.apply_distortion(audio, random.uniform(1, 6))
    performed_chords = read_beat_chords(sources.data_directory / entry["performedLabels"], midpoints)
    return Clip(add_parts(sources, score, audio, parts, random), score, performed_chords)


def get_beat_labels(chord: Chord | None, performed: Chord | None, is_recorded: bool) -> tuple[int, int, int]:
    """The triad class, seventh index and bass pitch class."""
    if chord is None:
        return NO_CHORD_CLASS, IGNORED_CLASS, IGNORED_CLASS
    if performed is None or performed.root != chord.root:
        return chord.triad_class, IGNORED_CLASS, IGNORED_CLASS
    if performed.bass_interval == 0 and performed.intervals in ((0, 2, 7), (0, 5, 7)):
        chord = performed
    # A recording's label names its lowest note, which a sheet would write only if it is the third.
    has_written_bass = not is_recorded or performed.bass_interval in (0, 3, 4)
    return chord.triad_class, performed.seventh_index, performed.bass if has_written_bass else IGNORED_CLASS


def write_clip(clip: Clip, semitones: int, path: Path, random: Random) -> None:
    detune = random.uniform(-MAX_DETUNE_SEMITONES, MAX_DETUNE_SEMITONES)
    audio, speed = effects.change_speed(clip.audio, 2 ** ((semitones + detune) / 12))
    audio = effects.simulate_capture(audio, random)
    (audio * 32767).astype("<i2").tofile(path.with_suffix(".pcm"))

    score = clip.score
    beat_labels = [
        get_beat_labels(
            chord and chord.transpose(semitones),
            performed and performed.transpose(semitones),
            clip.performed_chords is not None,
        )
        for chord, performed in zip(
            score.beat_chords, clip.performed_chords or score.beat_chords, strict=True
        )
    ]
    silence = get_beat_labels(None, None, False)
    beat_times = np.divide(score.beat_times_sec, speed)
    frame_times = np.arange(len(audio) * FRAME_RATE // SAMPLE_RATE + 1) / FRAME_RATE
    labels = np.array([silence, *beat_labels, silence])[np.searchsorted(beat_times, frame_times, "right")]
    tempo = 60 / np.diff(beat_times).mean() if any(score.beat_chords) else 0
    np.savez(path, labels=labels, tempo=tempo)


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("data_directory", type=Path)
    parser.add_argument("work_directory", type=Path)
    parser.add_argument("--soundfonts", type=Path, nargs="+", required=True)
    parser.add_argument("--seed", type=int, default=0, help="each seed adds one shard of clips")
    parser.add_argument("--synthetic-clips", type=int, default=800)
    parser.add_argument("--guitarset-variants", type=int, default=3)
    arguments = parser.parse_args()

    bank_directory = arguments.work_directory / "notes"
    if not bank_directory.exists():
        build_note_bank(arguments.soundfonts, bank_directory)
    songs = load_songs(arguments.data_directory)
    words = [word for song in songs for word in song.title.split() if word.isalpha()]
    sources = Sources(arguments.data_directory, bank_directory, songs, words)
    directory = arguments.work_directory / "clips" / str(arguments.seed)
    directory.mkdir(parents=True, exist_ok=True)
    random = np.random.default_rng(arguments.seed)

    for index in range(arguments.synthetic_clips):
        create_clip = create_non_music_clip if random.random() < NON_MUSIC_SHARE else create_synthetic_clip
        write_clip(create_clip(sources, random), 0, directory / f"synthetic_{index}", random)
    manifest = json.loads((arguments.data_directory / "manifest.json").read_text())
    for entry in (entry for entry in manifest if entry["set"] == "guitarset"):
        for index in range(arguments.guitarset_variants):
            path = directory / f"{entry['performer']}_{entry['id']}_{index}"
            write_clip(
                create_guitarset_clip(sources, entry, random), int(random.integers(-3, 5)), path, random
            )
    run_exporter("exportPitchFeatures.ts", directory)


if __name__ == "__main__":
    main()
