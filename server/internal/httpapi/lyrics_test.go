package httpapi_test

import (
	"bytes"
	"net/http"
	"net/http/httptest"
	"testing"
	"testing/synctest"

	"github.com/stretchr/testify/assert"

	"earsheet.app/server/dev/fake"
	"earsheet.app/server/internal/api"
	"earsheet.app/server/internal/lyrics"
)

const firstChunk = "/lyrics/chunks?index=0&offsetSec=0"

var (
	soundFile   = lyrics.Audio(bytes.Repeat([]byte{16}, 2*30*lyrics.SampleRate)).EncodeWAV()
	silenceFile = make(lyrics.Audio, 2*lyrics.SampleRate).EncodeWAV()
)

func (s *testServer) postChunk(headers map[string]string) *httptest.ResponseRecorder {
	s.t.Helper()
	return s.sendRequest(http.MethodPost, firstChunk, silenceFile, headers)
}

func TestChunkNeedsNoIdentityAndReturnsSongTimes(t *testing.T) {
	response := newServer(t, serverOptions{}).sendRequest(http.MethodPost, "/lyrics/chunks?index=2&offsetSec=56&language=en", soundFile, nil)

	transcript := decodeBody[api.Transcript](t, response, http.StatusOK)
	assert.Equal(t, api.TranscriptWord{Text: "me", StartSec: 56.13, EndSec: 56.67}, transcript.Segments[0].Words[0])
}

func TestChunkWithNoSingingIsAResult(t *testing.T) {
	assert.JSONEq(t, `{"language":null,"segments":[]}`, newServer(t, serverOptions{}).postChunk(nil).Body.String())
}

func TestChunkWithInvalidParametersIsRefused(t *testing.T) {
	server := newServer(t, serverOptions{})
	for _, query := range []string{
		"offsetSec=0", "index=-1&offsetSec=0", "index=0", "index=0&offsetSec=NaN",
		"index=0&offsetSec=302", "index=0&offsetSec=0&language=english",
	} {
		assertFailure(t, server.sendRequest(http.MethodPost, "/lyrics/chunks?"+query, silenceFile, nil), http.StatusBadRequest, api.ErrorCodeInvalidRequest)
	}
}

func TestChunkThatIsNotWAVIsRefused(t *testing.T) {
	response := newServer(t, serverOptions{}).sendRequest(http.MethodPost, firstChunk, []byte("ftypM4A "), nil)

	assertFailure(t, response, http.StatusBadRequest, api.ErrorCodeInvalidRequest)
}

func TestChunkOverOneMebibyteIsRefused(t *testing.T) {
	response := newServer(t, serverOptions{}).sendRequest(http.MethodPost, firstChunk, make(lyrics.Audio, 1<<20).EncodeWAV(), nil)

	assertFailure(t, response, http.StatusRequestEntityTooLarge, api.ErrorCodeTooLarge)
}

func TestRefusedChunkIsAGatewayError(t *testing.T) {
	response := newServer(t, serverOptions{}).postChunk(map[string]string{fake.ModeHeader: "refusal"})

	assertFailure(t, response, http.StatusBadGateway, api.ErrorCodeRecognitionFailed)
}

func TestSlowRecognitionTimesOut(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		response := newServer(t, serverOptions{}).postChunk(map[string]string{fake.ModeHeader: "timeout"})

		assertFailure(t, response, http.StatusGatewayTimeout, api.ErrorCodeTimeout)
	})
}

func TestFullQueueAsksForARetry(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		server := newServer(t, serverOptions{variables: map[string]string{"LYRICS_QUEUE_CAPACITY": "1"}})
		for range 2 {
			request := httptest.NewRequestWithContext(t.Context(), http.MethodPost, firstChunk, bytes.NewReader(silenceFile))
			request.Header.Set(fake.ModeHeader, "timeout")
			go server.handler.ServeHTTP(httptest.NewRecorder(), request)
		}
		synctest.Wait()

		response := server.postChunk(nil)

		assertFailure(t, response, http.StatusServiceUnavailable, api.ErrorCodeUnavailable)
		assert.Equal(t, "10", response.Header().Get("Retry-After"))
	})
}

// sendTwoChunks allows one chunk a minute, and returns the response to the second.
func sendTwoChunks(t *testing.T, trustedProxies, firstAddress, secondAddress string) *httptest.ResponseRecorder {
	t.Helper()
	server := newServer(t, serverOptions{variables: map[string]string{"LYRICS_REQUESTS_PER_MINUTE": "1", "TRUSTED_PROXIES": trustedProxies}})
	server.postChunk(map[string]string{"X-Forwarded-For": firstAddress})
	return server.postChunk(map[string]string{"X-Forwarded-For": secondAddress})
}

// httptest gives every request this remote address.
const proxyAddress = "192.0.2.1"

func TestRateLimitAsksForARetry(t *testing.T) {
	response := sendTwoChunks(t, proxyAddress, "198.51.100.1", "198.51.100.1")

	assertFailure(t, response, http.StatusTooManyRequests, api.ErrorCodeRateLimited)
	assert.Equal(t, "10", response.Header().Get("Retry-After"))
}

func TestRateLimitIsPerClientBehindATrustedProxy(t *testing.T) {
	assert.Equal(t, http.StatusOK, sendTwoChunks(t, proxyAddress, "198.51.100.1", "198.51.100.2").Code)
}

func TestRateLimitIgnoresAnUntrustedForwardingHeader(t *testing.T) {
	assert.Equal(t, http.StatusTooManyRequests, sendTwoChunks(t, "", "198.51.100.1", "198.51.100.2").Code)
}

func TestRateLimitCoversAnIPv6Prefix(t *testing.T) {
	assert.Equal(t, http.StatusTooManyRequests, sendTwoChunks(t, proxyAddress, "2001:db8::1", "2001:db8::2").Code)
}
