"""Trains and exports the tempo network. Its features use the exported chord network."""

import argparse
from pathlib import Path

import numpy as np
import torch
from torch import Tensor, nn
from torch.nn import functional

from common import run_exporter
from export_chords import export_linear, write_module

# Mirrors src/domain/analysis/tempo.ts.
CANDIDATE_TEMPOS = torch.from_numpy(np.geomspace(55, 210, 160)).float()
HIDDEN_CHANNEL_COUNT = 32
# The TypeScript kernel computes four channels at a time. Only the first is the score.
OUTPUT_CHANNEL_COUNT = 4
STEP_COUNT = 4000
BATCH_SIZE = 64


def load_examples(paths: list[Path]) -> tuple[Tensor, Tensor]:
    tempos = torch.tensor([float(np.load(path.with_suffix(".npz"))["tempo"]) for path in paths])
    features = torch.from_numpy(np.array([np.fromfile(path, np.float32) for path in paths]))
    is_in_range = (tempos >= CANDIDATE_TEMPOS[0]) & (tempos <= CANDIDATE_TEMPOS[-1])
    return features.unflatten(1, (len(CANDIDATE_TEMPOS), -1))[is_in_range], tempos[is_in_range]


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("clip_directories", type=Path, nargs="+")
    parser.add_argument("--validation-performer", help="a GuitarSet performer to leave out: guitarset-04")
    arguments = parser.parse_args()

    for directory in arguments.clip_directories:
        if not any(directory.glob("*.tempo")):
            run_exporter("exportTempoFeatures.ts", directory)
    paths = sorted(path for directory in arguments.clip_directories for path in directory.glob("*.tempo"))
    features, tempos = load_examples(
        [p for p in paths if p.name.split("_")[0] != arguments.validation_performer]
    )
    targets = (-0.5 * ((CANDIDATE_TEMPOS / tempos[:, None]).log() / 0.01) ** 2).softmax(-1)

    torch.manual_seed(0)
    layers = (
        nn.Linear(features.shape[-1], HIDDEN_CHANNEL_COUNT),
        nn.Linear(HIDDEN_CHANNEL_COUNT, OUTPUT_CHANNEL_COUNT),
    )
    network = nn.Sequential(layers[0], nn.ReLU(), layers[1])
    optimizer = torch.optim.AdamW(network.parameters(), weight_decay=0.02)
    scheduler = torch.optim.lr_scheduler.OneCycleLR(optimizer, 0.02, total_steps=STEP_COUNT)
    for _ in range(STEP_COUNT):
        batch = torch.randint(len(features), (BATCH_SIZE,))
        optimizer.zero_grad()
        functional.cross_entropy(network(features[batch])[..., 0], targets[batch]).backward()
        optimizer.step()
        scheduler.step()

    estimates = CANDIDATE_TEMPOS[network(features)[..., 0].argmax(-1)]
    print(f"training accuracy {((estimates / tempos - 1).abs() <= 0.04).float().mean():.3f}")
    imports = "import type { QuantizedLinear } from './linear'\n"
    weights = [export_linear(layer) for layer in layers]
    write_module(
        "tempoWeights.generated.ts", "train_tempo.py", "TEMPO_WEIGHTS: QuantizedLinear[]", weights, imports
    )


if __name__ == "__main__":
    main()
