// Package lyrics turns chunks of a recording into timed words.
package lyrics

import (
	"context"
	"errors"
)

// ErrRecognitionFailed means that the speech service was unreachable or refused the chunk.
var ErrRecognitionFailed = errors.New("speech service failed")

// Chunk is a span of a recording.
type Chunk struct {
	Audio     Audio
	OffsetSec float64 // From the start of the song.
	Language  string  // A code, or empty to detect the language.
}

// Word has times in seconds from the start of the song.
type Word struct {
	Text     string
	StartSec float64
	EndSec   float64
}

// Segment is one phrase.
type Segment struct {
	Words []Word
}

// Transcript has no segments and no language when nothing was sung.
type Transcript struct {
	Language string
	Segments []Segment
}

// Recognizer finds the words in a chunk. It stops when ctx ends.
type Recognizer interface {
	Recognize(ctx context.Context, chunk Chunk) (Transcript, error)
}
