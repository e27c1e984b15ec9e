"""Constants and helpers that every step of the recipe shares."""

import subprocess
from collections.abc import Sequence
from pathlib import Path

import numpy as np
from numpy.typing import NDArray

# These three mirror src/domain/analysis/spectrogram.ts and pitchFeatures.ts.
SAMPLE_RATE = 8000
FRAME_RATE = 10
PITCH_BIN_COUNT = 216

REPOSITORY_ROOT = Path(__file__).resolve().parents[2]

Audio = NDArray[np.float32]
Random = np.random.Generator


def choose[T](random: Random, items: Sequence[T], weights: Sequence[float] | None = None) -> T:
    probabilities = None if weights is None else np.divide(weights, sum(weights))
    return items[int(random.choice(len(items), p=probabilities))]


def sample_log_uniform(random: Random, low: float, high: float) -> float:
    return float(np.exp(random.uniform(np.log(low), np.log(high))))


def set_level(audio: Audio, decibels: float = 0) -> Audio:
    """Scale audio to an RMS of `decibels` relative to 1."""
    return audio * np.float32(10 ** (decibels / 20) / (np.sqrt(np.mean(audio**2)) + 1e-9))


def add_at(output: Audio, audio: NDArray[np.floating], start_sec: float) -> None:
    start = max(0, int(start_sec * SAMPLE_RATE))
    target = output[start : start + len(audio)]
    target += audio[: len(target)]


def run_exporter(script_name: str, directory: Path) -> None:
    """Run one of the app's feature exporters in dev/analysis on a directory of clips."""
    command = ["npx", "tsx", f"dev/analysis/{script_name}", str(directory.resolve())]
    subprocess.run(command, cwd=REPOSITORY_ROOT, check=True)
