package fake

import (
	"context"
	"encoding/binary"
	"math"
	"net/http"
	"strings"

	"earsheet.app/server/internal/lyrics"
)

// ModeHeader makes the recognizer fail for one request: "timeout" or "refusal".
const ModeHeader = "X-Fake-Recognizer-Mode"

const (
	introSec        = 2.0
	phraseSec       = 4.0
	sungSec         = 3.2 // The rest of a phrase is a breath.
	stanzaPauseSec  = 4.0
	phrasesInStanza = 4
	silentAmplitude = 100
)

// "Amazing Grace", John Newton, 1779.
var phrases = []string{
	"Amazing grace, how sweet the sound",
	"That saved a wretch like me",
	"I once was lost, but now am found",
	"Was blind, but now I see",
	"'Twas grace that taught my heart to fear",
	"And grace my fears relieved",
	"How precious did that grace appear",
	"The hour I first believed",
	"Through many dangers, toils and snares",
	"I have already come",
	"'Tis grace hath brought me safe thus far",
	"And grace will lead me home",
}

type modeKey struct{}

// WithRecognizerMode passes each request's ModeHeader on to the Recognizer.
func WithRecognizerMode(next http.Handler) http.Handler {
	return http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		ctx := context.WithValue(request.Context(), modeKey{}, request.Header.Get(ModeHeader))
		next.ServeHTTP(writer, request.WithContext(ctx))
	})
}

// Recognizer returns the same hymn for any audio. Each word has a fixed time in
// the song, so overlapping chunks agree.
type Recognizer struct{}

// Recognize implements lyrics.Recognizer.
func (Recognizer) Recognize(ctx context.Context, chunk lyrics.Chunk) (lyrics.Transcript, error) {
	switch ctx.Value(modeKey{}) {
	case "timeout":
		<-ctx.Done()
		return lyrics.Transcript{}, ctx.Err()
	case "refusal":
		return lyrics.Transcript{}, lyrics.ErrRecognitionFailed
	}

	var transcript lyrics.Transcript
	for index := 0; getPhraseStart(index) < chunk.OffsetSec+chunk.Audio.DurationSec(); index++ {
		var segment lyrics.Segment
		for _, word := range buildPhrase(index) {
			if isAudible(chunk, word) {
				segment.Words = append(segment.Words, word)
			}
		}
		if len(segment.Words) > 0 {
			transcript.Language = "en"
			transcript.Segments = append(transcript.Segments, segment)
		}
	}
	return transcript, nil
}

func getPhraseStart(index int) float64 {
	return introSec + float64(index)*phraseSec + float64(index/phrasesInStanza)*stanzaPauseSec
}

func buildPhrase(index int) []lyrics.Word {
	texts := strings.Fields(phrases[index%len(phrases)])
	getBoundary := func(position int) float64 {
		return math.Round((getPhraseStart(index)+sungSec*float64(position)/float64(len(texts)))*100) / 100
	}
	words := make([]lyrics.Word, len(texts))
	for position, text := range texts {
		words[position] = lyrics.Word{Text: text, StartSec: getBoundary(position), EndSec: getBoundary(position + 1)}
	}
	return words
}

// isAudible reports whether the chunk holds the whole word and has sound during it.
func isAudible(chunk lyrics.Chunk, word lyrics.Word) bool {
	firstSample := int((word.StartSec - chunk.OffsetSec) * lyrics.SampleRate)
	endSample := int((word.EndSec - chunk.OffsetSec) * lyrics.SampleRate)
	if firstSample < 0 || 2*endSample > len(chunk.Audio) {
		return false
	}
	for index := firstSample; index < endSample; index++ {
		if sample := int16(binary.LittleEndian.Uint16(chunk.Audio[2*index:])); sample > silentAmplitude { //nolint:gosec // Samples are signed.
			return true
		}
	}
	return false
}
