"""Trains the chord network on the clips that build_dataset.py wrote."""

import argparse
import time
from pathlib import Path

import numpy as np
import torch
from torch import Tensor
from torch.nn import functional

from common import PITCH_BIN_COUNT, Random, choose
from harmony import IGNORED_CLASS, NO_CHORD_CLASS, TRIADS
from network import BASS_CHANNEL, CHANGE_CHANNEL, SEVENTH_CHANNELS, ChordNetwork, get_triad_logits

BATCH_SIZE = 12
CROP_FRAME_COUNT = 160
LIVE_LOSS_WEIGHT = 0.4
# By TRIADS, then no chord. Without this the network ignores the rare triads.
TRIAD_WEIGHTS = torch.tensor([1, 1, 1, 2, 3, 1.5] * 12 + [1])
ENVELOPE_SPREAD = 0.12
# A blend of the initial and fine-tuned weights validates better than the fine-tuned ones.
FINE_TUNED_WEIGHT = 0.7
REPORT_INTERVAL = 500

Example = tuple[Tensor, Tensor]


def load_example(features_path: Path) -> Example:
    features = torch.from_numpy(np.fromfile(features_path, np.float32)).view(-1, PITCH_BIN_COUNT)
    labels = torch.from_numpy(np.load(features_path.with_suffix(".npz"))["labels"])
    return features.half(), labels[: len(features)]


def shuffle_chords(example: Example, random: Random) -> Example:
    """Reorder a clip's chords, so that the network cannot rely on GuitarSet's three progressions."""
    features, labels = example
    boundaries = labels[:, 0].diff().nonzero().flatten() + 1
    spans = torch.arange(len(labels)).tensor_split(boundaries)
    frames = torch.cat([spans[index] for index in random.permutation(len(spans))])
    return features[frames], labels[frames]


def sample_batch(examples: list[Example], random: Random) -> Example:
    features = torch.zeros(len(examples), CROP_FRAME_COUNT, PITCH_BIN_COUNT)
    labels = torch.tensor([NO_CHORD_CLASS, IGNORED_CLASS, IGNORED_CLASS]).repeat(*features.shape[:2], 1)
    for row, (clip_features, clip_labels) in enumerate(examples):
        last_start = max(0, len(clip_features) - CROP_FRAME_COUNT)
        start = int(np.clip(random.integers(-20, last_start + 20), 0, last_start))
        count = min(CROP_FRAME_COUNT, len(clip_features))
        features[row, :count] = clip_features[start : start + count]
        labels[row, :count] = clip_labels[start : start + count]
    # A fresh spectral envelope for each crop, since the recorded clips repeat many times.
    gains = 1 + ENVELOPE_SPREAD * torch.randn(len(examples), 1, 8)
    return features * functional.interpolate(gains, PITCH_BIN_COUNT, mode="linear"), labels


def compute_loss(output: Tensor, labels: Tensor) -> Tensor:
    triads, sevenths, basses = labels.unbind(-1)
    roots = (triads // len(TRIADS)).clamp(0, 11)
    seventh_logits = output[..., SEVENTH_CHANNELS].take_along_dim(roots[..., None, None], 2).squeeze(2)
    changes = (triads.diff(dim=1, prepend=triads[:, :1]) != 0).float()

    def cross_entropy(logits: Tensor, targets: Tensor, weights: Tensor | None = None) -> Tensor:
        return functional.cross_entropy(
            logits.flatten(0, 1), targets.flatten(), weights, ignore_index=IGNORED_CLASS
        )

    return (
        cross_entropy(get_triad_logits(output), triads, TRIAD_WEIGHTS)
        + 0.5 * cross_entropy(seventh_logits, sevenths)
        + 0.35 * cross_entropy(output[..., BASS_CHANNEL], basses)
        + functional.binary_cross_entropy_with_logits(output[..., CHANGE_CHANNEL].mean(-1), changes)
    )


@torch.no_grad()
def measure_accuracy(network: ChordNetwork, examples: list[Example]) -> float:
    """The share of frames whose most probable triad is right, with no decoding."""
    matches = [
        get_triad_logits(network(features[None].float())[1][0]).argmax(-1) == labels[:, 0]
        for features, labels in examples
    ]
    return float(torch.cat(matches).float().mean()) if matches else float("nan")


def create_optimizers(network: ChordNetwork, learning_rate: float) -> list[torch.optim.Optimizer]:
    parameters = dict(network.named_parameters())
    matrices = [parameters.pop(name) for name in list(parameters) if "weight" in name and "head" not in name]
    return [
        torch.optim.Muon(matrices, lr=learning_rate, weight_decay=0.02),
        torch.optim.AdamW(parameters.values(), lr=learning_rate / 2, weight_decay=0),
    ]


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("work_directory", type=Path)
    parser.add_argument("checkpoint", type=Path)
    parser.add_argument("--validation-performer", help="a GuitarSet performer to leave out: guitarset-04")
    parser.add_argument("--steps", type=int, default=10000)
    parser.add_argument("--guitarset-share", type=float, default=0.4)
    parser.add_argument("--shuffled-share", type=float, default=0.5)
    parser.add_argument("--learning-rate", type=float, default=0.025)
    parser.add_argument("--initial-checkpoint", type=Path)
    arguments = parser.parse_args()

    torch.manual_seed(0)
    torch.set_flush_denormal(True)
    random = np.random.default_rng(0)
    synthetic: list[Example] = []
    recorded: list[Example] = []
    validation: list[Example] = []
    for path in sorted(arguments.work_directory.glob("clips/*/*.features")):
        source = path.name.split("_")[0]
        group = {"synthetic": synthetic, arguments.validation_performer: validation}.get(source, recorded)
        group.append(load_example(path))

    def sample_example() -> Example:
        if random.random() >= arguments.guitarset_share:
            return choose(random, synthetic)
        example = choose(random, recorded)
        return shuffle_chords(example, random) if random.random() < arguments.shuffled_share else example

    network = ChordNetwork()
    if arguments.initial_checkpoint:
        network.load_state_dict(torch.load(arguments.initial_checkpoint))
    optimizers = create_optimizers(network, arguments.learning_rate)
    schedulers = [
        torch.optim.lr_scheduler.LambdaLR(
            optimizer, lambda step: min((step + 1) / 50, 1 - step / arguments.steps)
        )
        for optimizer in optimizers
    ]
    loss_sum = 0.0
    for step in range(1, arguments.steps + 1):
        features, labels = sample_batch([sample_example() for _ in range(BATCH_SIZE)], random)
        live_output, final_output = network(features)
        loss = compute_loss(final_output, labels) + LIVE_LOSS_WEIGHT * compute_loss(live_output, labels)
        network.zero_grad()
        loss.backward()
        torch.nn.utils.clip_grad_norm_(network.parameters(), 2)
        for optimizer, scheduler in zip(optimizers, schedulers, strict=True):
            optimizer.step()
            scheduler.step()
        loss_sum += loss.item()
        if step % REPORT_INTERVAL == 0:
            accuracy = measure_accuracy(network, validation[:: len(validation) // 90 + 1])
            report = f"loss {loss_sum / REPORT_INTERVAL:.3f} validation {accuracy:.3f}"
            print(f"step {step} {report} cpu {time.process_time():.0f} s", flush=True)
            loss_sum = 0
            torch.save(network.state_dict(), arguments.checkpoint)

    if arguments.initial_checkpoint:
        initial = torch.load(arguments.initial_checkpoint)
        blended = {
            name: initial[name].lerp(value, FINE_TUNED_WEIGHT) for name, value in network.state_dict().items()
        }
        torch.save(blended, arguments.checkpoint)


if __name__ == "__main__":
    main()
