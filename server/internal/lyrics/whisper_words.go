package lyrics

import (
	"math"
	"strings"
)

type whisperSegment struct {
	Text   string         `json:"text"`
	Start  float64        `json:"start"`
	End    float64        `json:"end"`
	Tokens []whisperToken `json:"words"`
}

// whisperToken is part of a word. Its text is unusable, because a character
// split across two tokens arrives as U+FFFD.
type whisperToken struct {
	Text  string  `json:"word"`
	Start float64 `json:"start"`
	End   float64 `json:"end"`
}

type timeSpan struct{ startSec, endSec float64 }

// extractWords takes the words from the segment's text and their times from its tokens.
func (s whisperSegment) extractWords(chunk Chunk) []Word {
	texts := strings.Fields(s.Text)
	spans := s.groupTokens()
	if len(spans) != len(texts) {
		spans = s.divideEvenly(len(texts))
	}
	// Whisper pads a chunk to 30 s and may time a word inside the padding.
	convertToSongTime := func(seconds float64) float64 {
		seconds = min(max(seconds, 0), chunk.Audio.DurationSec())
		return math.Round((chunk.OffsetSec+seconds)*1000) / 1000
	}
	words := make([]Word, len(texts))
	for index, span := range spans {
		words[index] = Word{
			Text:     texts[index],
			StartSec: convertToSongTime(span.startSec),
			EndSec:   convertToSongTime(max(span.startSec, span.endSec)),
		}
	}
	return words
}

func (s whisperSegment) groupTokens() []timeSpan {
	var spans []timeSpan
	for index, token := range s.Tokens {
		if index == 0 || strings.HasPrefix(token.Text, " ") {
			spans = append(spans, timeSpan{startSec: token.Start})
		}
		spans[len(spans)-1].endSec = token.End
	}
	return spans
}

func (s whisperSegment) divideEvenly(wordCount int) []timeSpan {
	spans := make([]timeSpan, wordCount)
	for index := range spans {
		wordSec := (s.End - s.Start) / float64(wordCount)
		startSec := s.Start + float64(index)*wordSec
		spans[index] = timeSpan{startSec, startSec + wordSec}
	}
	return spans
}
