"""Synthetic singing, and speech from eSpeak NG."""

import io
import subprocess

import numpy as np
import soundfile
from scipy.signal import lfilter, resample_poly

from arrangement import Note
from common import SAMPLE_RATE, Audio, Random, add_at, choose, sample_log_uniform

VOWEL_FORMANTS_HZ = (
    (730, 1090, 2440),
    (530, 1840, 2480),
    (300, 2200, 3000),
    (570, 840, 2410),
    (320, 870, 2240),
    (660, 1720, 2410),
    (490, 1350, 2400),
)
WAVETABLE_SIZE = 1024
CONTOUR_POINTS_PER_SEC = 25


def create_vowel_wavetable(frequency_hz: float, formant_scale: float, tilt: float, random: Random) -> Audio:
    harmonics = np.arange(1, max(2, int(3700 / frequency_hz)))
    amplitudes = harmonics**-tilt * random.lognormal(0, 0.25, len(harmonics))
    for formant_hz in choose(random, VOWEL_FORMANTS_HZ):
        ratio = harmonics * frequency_hz / (formant_hz * formant_scale * random.uniform(0.9, 1.1))
        amplitudes *= 1 + 5 / (1 + ((ratio - 1) * 7) ** 2)
    spectrum = np.append(0, amplitudes / np.linalg.norm(amplitudes))
    return (np.fft.irfft(spectrum, WAVETABLE_SIZE) * WAVETABLE_SIZE / 2).astype(np.float32)


def synthesize_singing(notes: list[Note], sample_count: int, random: Random) -> Audio:
    """Formant-filtered notes with glides, vibrato, drift, intonation errors and consonants."""
    output = np.zeros(sample_count, np.float32)
    vibrato_semitones = choose(random, (0.05, 0.2, 0.45, 0.9)) * random.uniform(0.7, 1.2)
    vibrato_hz = random.uniform(4.5, 7)
    intonation_error = random.uniform(0.03, 0.3)
    drift_semitones = random.uniform(0.03, 0.2)
    formant_scale, tilt = random.uniform(0.9, 1.2), random.uniform(0.7, 1.8)
    previous_pitch = notes[0].pitch if notes else 0
    for note in notes:
        duration_sec = note.duration_sec * random.uniform(0.8, 1.08) + 0.02
        time = np.arange(int(duration_sec * SAMPLE_RATE), dtype=np.float32) / SAMPLE_RATE
        glide = (previous_pitch - note.pitch) if random.random() < 0.6 else -random.uniform(0, 2)
        contour_times = np.arange(0, duration_sec + 0.1, 1 / CONTOUR_POINTS_PER_SEC)
        drift = lfilter([0.6], [1, -0.8], random.normal(0, drift_semitones, len(contour_times)))
        vibrato = np.sin(2 * np.pi * vibrato_hz * time + random.uniform(0, 6)) * np.minimum(1, time / 0.25)
        pitch = note.pitch + random.normal(0, intonation_error) + np.interp(time, contour_times, drift)
        pitch += glide * np.exp(-time / random.uniform(0.015, 0.07)) + vibrato_semitones * vibrato
        if random.random() < 0.2:
            pitch -= random.uniform(0, 3) * np.exp((time - duration_sec) / 0.06)
        phase = np.cumsum(440 * np.exp2((pitch - 69) / 12)) * (WAVETABLE_SIZE / SAMPLE_RATE)
        indexes = phase.astype(np.int64) % WAVETABLE_SIZE
        frequency_hz = 440 * 2 ** ((note.pitch - 69) / 12)
        first, last = (create_vowel_wavetable(frequency_hz, formant_scale, tilt, random) for _ in range(2))
        blend = (time / duration_sec) ** 2
        audio = first[indexes] * (1 - blend) + last[indexes] * blend
        audio *= np.clip(np.minimum(time / 0.04, (duration_sec - time) / 0.06), 0, 1) * random.uniform(0.5, 1)
        add_at(output, audio, note.start_sec)
        consonant = np.diff(random.normal(0, random.uniform(0, 0.12), 500)).astype(np.float32)
        add_at(output, consonant, note.start_sec - 0.04)
        previous_pitch = note.pitch
    return output


def synthesize_babble(sample_count: int, random: Random) -> Audio:
    """Syllables at unrelated pitches, from nearly level to steeply gliding."""
    output = np.zeros(sample_count, np.float32)
    speaker_hz, pitch_spread = sample_log_uniform(random, 85, 280), random.uniform(0.03, 0.2)
    formant_scale, tilt = random.uniform(0.85, 1.25), random.uniform(0.6, 2.2)
    start_sec = random.uniform(0, 1)
    while start_sec < sample_count / SAMPLE_RATE:
        duration_sec = sample_log_uniform(random, 0.1, 0.45)
        progress = np.linspace(0, 1, int(duration_sec * SAMPLE_RATE), dtype=np.float32)
        frequency_hz = speaker_hz * random.lognormal(0, pitch_spread)
        contour = np.polyval(random.normal(0, pitch_spread / 2, 3), progress)
        indexes = np.cumsum(frequency_hz * np.exp(contour) * WAVETABLE_SIZE / SAMPLE_RATE).astype(np.int64)
        wavetable = create_vowel_wavetable(frequency_hz, formant_scale, tilt, random)
        envelope = np.abs(np.sin(np.pi * progress)) ** random.uniform(0.3, 1.2) * random.uniform(0.3, 1)
        add_at(output, wavetable[indexes % WAVETABLE_SIZE] * envelope, start_sec)
        start_sec += duration_sec + choose(random, (0, 0.06, 0.3, 1.2), (10, 6, 2, 1))
    return output


def synthesize_speech(words: list[str], sample_count: int, random: Random) -> Audio:
    language = choose(random, ("en-us", "en-gb", "de", "fr-fr", "es", "it"))
    variant = choose(random, ("m1", "m2", "m3", "m4", "m7", "f1", "f2", "f3", "f4", "klatt", "klatt2"))
    marks = ("", "", "", "", "", "", ",", ".", "?")
    text = " ".join(choose(random, words) + choose(random, marks) for _ in range(50))
    options = ["-p", str(random.integers(15, 90)), "-s", str(random.integers(110, 210))]
    command = ["espeak-ng", "--stdout", "-v", f"{language}+{variant}", *options]
    wave = subprocess.run(command, input=text.encode(), capture_output=True, check=True).stdout
    audio, sample_rate = soundfile.read(io.BytesIO(wave), dtype="float32")
    return np.resize(resample_poly(audio, SAMPLE_RATE, sample_rate), sample_count)
