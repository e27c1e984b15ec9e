"""What production, a loudspeaker, a room and a phone's microphone do to a signal."""

from fractions import Fraction

import numpy as np
from scipy import fft
from scipy.signal import oaconvolve, resample_poly

from common import SAMPLE_RATE, Audio, Random, choose, sample_log_uniform, set_level


def change_speed(audio: Audio, ratio: float) -> tuple[Audio, float]:
    """Play audio about `ratio` times as fast. Returns it with the exact ratio."""
    fraction = Fraction(ratio).limit_denominator(200)
    return resample_poly(audio, fraction.denominator, fraction.numerator), float(fraction)


def apply_equalizer(
    audio: Audio, spread_db: float, random: Random, band_hz: tuple[float, float] = (1, 1e5)
) -> Audio:
    """Apply a smooth random response and a band-pass."""
    size = fft.next_fast_len(len(audio), real=True)
    frequencies = np.linspace(1, SAMPLE_RATE / 2, size // 2 + 1, dtype=np.float32)
    gains = 10 ** (random.normal(0, spread_db, 10) / 20)
    response = np.interp(frequencies, np.geomspace(40, SAMPLE_RATE / 2, 10), gains).astype(np.float32)
    response /= np.sqrt(1 + (band_hz[0] / frequencies) ** choose(random, (4, 8)))
    response /= np.sqrt(1 + (frequencies / band_hz[1]) ** 4)
    return fft.irfft(fft.rfft(audio, size) * response, size)[: len(audio)]


def add_reverb(audio: Audio, wet_db: float, random: Random) -> Audio:
    time = np.arange(int(sample_log_uniform(random, 0.2, 2) * SAMPLE_RATE)) / SAMPLE_RATE
    response = random.normal(size=len(time)) * 10 ** (-3 * time / time[-1]) * (time > random.uniform(0, 0.03))
    response *= 10 ** (wet_db / 20) / np.linalg.norm(response)
    response[0] += 1
    return oaconvolve(audio, response.astype(np.float32))[: len(audio)]


def apply_distortion(audio: Audio, drive: float) -> Audio:
    oversampled = resample_poly(set_level(audio), 2, 1)
    return resample_poly(np.tanh(drive * oversampled + 0.2) - np.float32(np.tanh(0.2)), 1, 2)


def add_chorus(audio: Audio, random: Random) -> Audio:
    indexes = np.arange(len(audio))
    modulation = np.sin(indexes * (2 * np.pi * random.uniform(0.3, 1.5) / SAMPLE_RATE))
    return audio + np.interp(indexes - 120 - random.uniform(4, 14) * modulation, indexes, audio).astype(
        np.float32
    )


def create_noise(sample_count: int, random: Random) -> Audio:
    """White to brown noise, sometimes with mains hum or a varying level."""
    size = fft.next_fast_len(sample_count, real=True)
    slope = (np.arange(size // 2 + 1, dtype=np.float32) + size / 200) ** -random.uniform(0, 1)
    noise = set_level(
        fft.irfft(fft.rfft(random.standard_normal(size, np.float32)) * slope, size)[:sample_count]
    )
    if random.random() < 0.15:
        phase = np.arange(sample_count) * (2 * np.pi * choose(random, (50, 60)) / SAMPLE_RATE)
        for harmonic in range(1, 6):
            noise += random.uniform(0, 1) ** 2 * np.sin((harmonic * phase).astype(np.float32))
    return vary_level(noise, 8, random) if random.random() < 0.3 else noise


def vary_level(audio: Audio, spread_db: float, random: Random) -> Audio:
    gains = 10 ** (random.normal(0, spread_db, int(random.integers(3, 14))) / 20)
    envelope = np.interp(np.arange(len(audio)), np.linspace(0, len(audio), len(gains)), gains)
    return audio * envelope.astype(np.float32)


def simulate_capture(audio: Audio, random: Random) -> Audio:
    """Returns audio whose peak is below 1."""
    if random.random() < 0.65:
        audio = add_reverb(audio, random.uniform(-16, 5), random)
    if random.random() < 0.65:
        audio = set_level(audio) + set_level(create_noise(len(audio), random), -random.uniform(7, 40))
    low_hz = sample_log_uniform(random, 70, 400) if random.random() < 0.5 else 20
    high_hz = random.uniform(1200, 4000) if random.random() < 0.25 else 1e5
    audio = apply_equalizer(audio, random.uniform(0, 5), random, (low_hz, high_hz))
    if random.random() < 0.12:
        audio = np.clip(set_level(audio) * np.float32(random.uniform(0.4, 1.5)), -1, 1)
    return audio * np.float32(sample_log_uniform(random, 0.02, 0.99) / (np.abs(audio).max() + 1e-9))
