"""The chord network. src/domain/analysis/model/chordNetwork.ts is its streaming form."""

import torch
from torch import Tensor, nn
from torch.nn import functional

from common import PITCH_BIN_COUNT
from harmony import SEVENTHS, TRIADS

OCTAVE_COUNT = 6
NOTE_CHANNEL_COUNT = 8
BOTTLENECK_CHANNEL_COUNT = 8
# The note layer covers C1 to B6. This is the feature bin of C1, which lies below the first bin.
LOWEST_NOTE_BIN = -26
# (first bin relative to the note, bin count): the note with its neighbors, two subharmonics and
# five harmonics.
HARMONIC_TAPS = ((-4, 9), (-58, 3), (-37, 3), (35, 3), (56, 3), (71, 3), (83, 3), (92, 3))

# The channels of each pitch class in a head's output. Mirrors chordClasses.ts.
TRIAD_CHANNELS = slice(0, len(TRIADS))
SEVENTH_CHANNELS = slice(len(TRIADS), len(TRIADS) + len(SEVENTHS))
BASS_CHANNEL, NO_CHORD_CHANNEL, CHANGE_CHANNEL = 9, 10, 11
HEAD_CHANNEL_COUNT = 12


class NoteLayer(nn.Module):
    """One filter bank for every semitone. Folds octaves into channels: (batch, time, 12, channel)."""

    def __init__(self) -> None:
        super().__init__()
        offsets = torch.tensor([first + index for first, count in HARMONIC_TAPS for index in range(count)])
        self.linear = nn.Linear(len(offsets), NOTE_CHANNEL_COUNT)
        notes = torch.arange(12 * OCTAVE_COUNT).view(OCTAVE_COUNT, 12).T.flatten()
        bins = LOWEST_NOTE_BIN + 3 * notes[:, None] + offsets
        self.selection = (torch.arange(PITCH_BIN_COUNT)[:, None, None] == bins).float()

    def forward(self, features: Tensor) -> Tensor:
        # One dense product is faster on a CPU than gathering each note's taps.
        weight = (self.selection @ self.linear.weight.T).flatten(1)
        notes = functional.linear(features, weight.T, self.linear.bias.repeat(12 * OCTAVE_COUNT))
        return notes.relu().unflatten(-1, (12, -1))


class TemporalLayer(nn.Module):
    """Residual convolution over three frames `dilation` apart, the last `lookahead` frames ahead."""

    def __init__(self, channel_count: int, dilation: int, lookahead: int) -> None:
        super().__init__()
        self.dilation, self.lookahead = dilation, lookahead
        self.linear = nn.Linear(3 * channel_count, channel_count)

    def forward(self, hidden: Tensor) -> Tensor:
        weight = self.linear.weight.unflatten(1, (3, -1)).transpose(1, 2)[..., None]
        padding = 2 * self.dilation - self.lookahead
        output = functional.conv2d(
            hidden.relu().permute(0, 3, 1, 2), weight, self.linear.bias, 1, (padding, 0), (self.dilation, 1)
        )
        return hidden + output.permute(0, 2, 3, 1)[:, : hidden.shape[1]]


class PitchLayer(nn.Module):
    """Residual circular convolution over pitch class, of a moving average when `decay` is not 0."""

    def __init__(self, channel_count: int, decay: float = 0) -> None:
        super().__init__()
        self.decay = decay
        self.bottleneck = nn.Linear(channel_count, BOTTLENECK_CHANNEL_COUNT)
        self.linear = nn.Linear(12 * BOTTLENECK_CHANNEL_COUNT, channel_count)

    def forward(self, hidden: Tensor) -> Tensor:
        narrow = self.bottleneck(hidden.relu()).flatten(2)
        if self.decay:
            frames = torch.arange(hidden.shape[1])
            narrow = ((1 - self.decay) * self.decay ** (frames[:, None] - frames).abs()).tril() @ narrow
        weight = torch.cat(
            [self.linear.weight.roll(root * BOTTLENECK_CHANNEL_COUNT, 1) for root in range(12)]
        )
        return hidden + functional.linear(narrow, weight, self.linear.bias.repeat(12)).view_as(hidden)


class ChordNetwork(nn.Module):
    """Returns the outputs of a causal head for the live display and of a final head that looks ahead."""

    def __init__(self, channel_count: int = 24, context_decay: float = 0.97) -> None:
        super().__init__()
        self.notes = NoteLayer()
        self.fold = nn.Linear(OCTAVE_COUNT * NOTE_CHANNEL_COUNT, channel_count)
        self.live_layers = nn.Sequential(
            TemporalLayer(channel_count, 1, 0),
            PitchLayer(channel_count),
            TemporalLayer(channel_count, 3, 0),
            PitchLayer(channel_count),
        )
        self.live_head = nn.Linear(channel_count, HEAD_CHANNEL_COUNT)
        self.final_layers = nn.Sequential(
            TemporalLayer(channel_count, 1, 1),
            TemporalLayer(channel_count, 3, 3),
            PitchLayer(channel_count, context_decay),
            TemporalLayer(channel_count, 6, 6),
            PitchLayer(channel_count),
        )
        self.final_head = nn.Linear(channel_count, HEAD_CHANNEL_COUNT)

    def forward(self, features: Tensor) -> tuple[Tensor, Tensor]:
        live = self.live_layers(self.fold(self.notes(features)))
        # The final layers run at half the frame rate, and what they add applies to both frames.
        coarse = live[:, ::2].contiguous()
        correction = (self.final_layers(coarse) - coarse).repeat_interleave(2, 1)[:, : live.shape[1]]
        return self.live_head(live.relu()), self.final_head((live + correction).relu())


def get_triad_logits(output: Tensor) -> Tensor:
    no_chord = output[..., NO_CHORD_CHANNEL].mean(-1, keepdim=True)
    return torch.cat([output[..., TRIAD_CHANNELS].flatten(-2), no_chord], -1)
