package httpapi

import (
	"context"
	"errors"
	"fmt"
	"net/http"

	"github.com/gin-gonic/gin"

	"earsheet.app/server/internal/api"
	"earsheet.app/server/internal/lyrics"
)

const (
	maxChunkBytes = 1 << 20
	maxChunkIndex = 99
	maxOffsetSec  = 301
)

func (h *handlers) RecognizeChunk(c *gin.Context, params api.RecognizeChunkParams) {
	if !h.lyricsLimiter.allowRequest(c.ClientIP()) {
		abortRequest(c, errRateLimited)
		return
	}
	body, err := readBody(c, maxChunkBytes)
	if err != nil {
		abortRequest(c, err)
		return
	}
	chunk, err := decodeChunk(params, body)
	if err != nil {
		abortRequest(c, invalidRequestError{err})
		return
	}
	ctx, cancel := context.WithTimeout(c.Request.Context(), h.lyricsLimits.Timeout)
	defer cancel()
	transcript, err := h.recognizer.Recognize(ctx, chunk)
	if err != nil {
		abortRequest(c, err)
		return
	}
	c.JSON(http.StatusOK, encodeTranscript(transcript))
}

func decodeChunk(params api.RecognizeChunkParams, body []byte) (lyrics.Chunk, error) {
	if params.Index < 0 || params.Index > maxChunkIndex {
		return lyrics.Chunk{}, fmt.Errorf("index must be from 0 to %d", maxChunkIndex)
	}
	// Stated positively, so that NaN fails.
	if isInRange := params.OffsetSec >= 0 && params.OffsetSec <= maxOffsetSec; !isInRange {
		return lyrics.Chunk{}, fmt.Errorf("offsetSec must be from 0 to %d", maxOffsetSec)
	}
	chunk := lyrics.Chunk{OffsetSec: params.OffsetSec}
	if params.Language != nil {
		if !lyrics.IsLanguageCode(*params.Language) {
			return lyrics.Chunk{}, errors.New("language is not a supported language code")
		}
		chunk.Language = *params.Language
	}
	var err error
	chunk.Audio, err = lyrics.DecodeWAV(body)
	return chunk, err
}

func encodeTranscript(transcript lyrics.Transcript) api.Transcript {
	encoded := api.Transcript{
		Language: convertEmptyToNil(transcript.Language),
		Segments: make([]api.TranscriptSegment, len(transcript.Segments)),
	}
	for index, segment := range transcript.Segments {
		for _, word := range segment.Words {
			encoded.Segments[index].Words = append(encoded.Segments[index].Words,
				api.TranscriptWord{Text: word.Text, StartSec: word.StartSec, EndSec: word.EndSec})
		}
	}
	return encoded
}

func convertEmptyToNil(text string) *string {
	if text == "" {
		return nil
	}
	return &text
}
