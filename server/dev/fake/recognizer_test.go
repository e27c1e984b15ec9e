package fake_test

import (
	"bytes"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"earsheet.app/server/dev/fake"
	"earsheet.app/server/internal/lyrics"
)

func recognizeWords(t *testing.T, sampleByte byte, offsetSec float64) []lyrics.Word {
	t.Helper()
	audio := bytes.Repeat([]byte{sampleByte}, 2*30*lyrics.SampleRate)
	transcript, err := fake.Recognizer{}.Recognize(t.Context(), lyrics.Chunk{Audio: audio, OffsetSec: offsetSec})
	require.NoError(t, err)
	var words []lyrics.Word
	for _, segment := range transcript.Segments {
		words = append(words, segment.Words...)
	}
	return words
}

func TestRecognizerHearsNothingInSilence(t *testing.T) {
	assert.Empty(t, recognizeWords(t, 0, 0))
}

func TestRecognizerRepeatsAWordInTheOverlap(t *testing.T) {
	assert.Contains(t, recognizeWords(t, 16, 0), recognizeWords(t, 16, 28)[0])
}
