package lyrics_test

import (
	"fmt"
	"io"
	"net/http"
	"net/http/httptest"
	"os"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"earsheet.app/server/internal/lyrics"
)

func buildSilence(seconds int) lyrics.Audio {
	return make(lyrics.Audio, 2*lyrics.SampleRate*seconds)
}

func recognizeWithHandler(t *testing.T, chunk lyrics.Chunk, handler http.HandlerFunc) (lyrics.Transcript, error) {
	t.Helper()
	server := httptest.NewServer(handler)
	defer server.Close()
	return lyrics.NewWhisperClient(server.URL).Recognize(t.Context(), chunk)
}

func recognizeResponse(t *testing.T, status int, body string) (lyrics.Transcript, error) {
	t.Helper()
	chunk := lyrics.Chunk{Audio: buildSilence(11), OffsetSec: 28}
	return recognizeWithHandler(t, chunk, func(writer http.ResponseWriter, request *http.Request) {
		_, _ = io.Copy(io.Discard, request.Body)
		writer.WriteHeader(status)
		fmt.Fprint(writer, body)
	})
}

func recognizeRecordedResponse(t *testing.T) lyrics.Transcript {
	t.Helper()
	body, err := os.ReadFile("testdata/verbose_response.json")
	require.NoError(t, err)
	transcript, err := recognizeResponse(t, http.StatusOK, string(body))
	require.NoError(t, err)
	return transcript
}

func TestWhisperJoinsTokensIntoWordsInSongTime(t *testing.T) {
	assert.Equal(t, []lyrics.Word{
		{Text: "Shenandoah,", StartSec: 28.34, EndSec: 30.71},
		{Text: "I'm", StartSec: 30.71, EndSec: 31.38},
		{Text: "longing", StartSec: 31.38, EndSec: 32.28},
	}, recognizeRecordedResponse(t).Segments[0].Words)
}

func TestWhisperKeepsCharactersSplitAcrossTokens(t *testing.T) {
	words := recognizeRecordedResponse(t).Segments[1].Words

	require.Len(t, words, 2)
	assert.Equal(t, []string{"薔薇", "żółć"}, []string{words[0].Text, words[1].Text})
}

func TestWhisperReturnsTheLanguageAsACode(t *testing.T) {
	assert.Equal(t, "en", recognizeRecordedResponse(t).Language)
}

func TestWhisperSpreadsWordsWhenTokensDoNotMatch(t *testing.T) {
	transcript, err := recognizeResponse(t, http.StatusOK, `{"segments":[{"text":" one two","start":2,"end":6}]}`)

	require.NoError(t, err)
	assert.Equal(t, []lyrics.Word{
		{Text: "one", StartSec: 30, EndSec: 32},
		{Text: "two", StartSec: 32, EndSec: 34},
	}, transcript.Segments[0].Words)
}

func TestWhisperKeepsTimesInsideTheChunk(t *testing.T) {
	transcript, err := recognizeResponse(t, http.StatusOK, `{"segments":[{"text":" end","start":10,"end":30}]}`)

	require.NoError(t, err)
	assert.Equal(t, []lyrics.Word{{Text: "end", StartSec: 38, EndSec: 39}}, transcript.Segments[0].Words)
}

func TestWhisperReportsNoLanguageWithoutWords(t *testing.T) {
	transcript, err := recognizeResponse(t, http.StatusOK, `{"language":"english","segments":[{"text":" "}]}`)

	require.NoError(t, err)
	assert.Zero(t, transcript)
}

func TestWhisperFailures(t *testing.T) {
	for name, response := range map[string]struct {
		status int
		body   string
	}{
		"error status":          {http.StatusInternalServerError, `{"segments":[]}`},
		"error key with 200":    {http.StatusOK, `{"error":"failed to process audio","segments":[]}`},
		"no segments key":       {http.StatusOK, `{"text":""}`},
		"body that is not JSON": {http.StatusOK, `<html>`},
	} {
		t.Run(name, func(t *testing.T) {
			_, err := recognizeResponse(t, response.status, response.body)

			assert.ErrorIs(t, err, lyrics.ErrRecognitionFailed)
		})
	}
}

func TestWhisperSendsEveryField(t *testing.T) {
	for language, expectedLanguage := range map[string]string{"": "auto", "fr": "fr"} {
		chunk := lyrics.Chunk{Audio: buildSilence(1), Language: language}
		_, err := recognizeWithHandler(t, chunk, func(writer http.ResponseWriter, request *http.Request) {
			assert.Equal(t, "/inference", request.URL.Path)
			assert.NoError(t, request.ParseMultipartForm(1<<20))
			assert.Equal(t, map[string][]string{
				"language": {expectedLanguage}, "response_format": {"verbose_json"}, "no_language_probabilities": {"true"},
				"max_len": {"1000"}, "split_on_word": {"true"}, "suppress_nst": {"true"}, "temperature": {"0"},
				"temperature_inc": {"0.2"}, "no_timestamps": {"false"}, "translate": {"false"},
			}, request.MultipartForm.Value)
			assert.EqualValues(t, 44+len(chunk.Audio), request.MultipartForm.File["file"][0].Size)
			fmt.Fprint(writer, `{"segments":[]}`)
		})
		require.NoError(t, err)
	}
}

func TestWhisperIsNotCalledForAFewSamples(t *testing.T) {
	transcript, err := recognizeWithHandler(t, lyrics.Chunk{Audio: make(lyrics.Audio, 20)}, http.NotFound)

	require.NoError(t, err)
	assert.Zero(t, transcript)
}
