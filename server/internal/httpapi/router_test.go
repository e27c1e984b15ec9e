package httpapi_test

import (
	"context"
	"log/slog"
	"net"
	"net/http"
	"testing"

	"github.com/prometheus/client_golang/prometheus/testutil"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"earsheet.app/server/internal/api"
	"earsheet.app/server/internal/httpapi"
	"earsheet.app/server/internal/lyrics"
)

type panickingRecognizer struct{}

func (panickingRecognizer) Recognize(context.Context, lyrics.Chunk) (lyrics.Transcript, error) {
	panic("implementation detail")
}

func TestUnknownRouteHasTheCommonErrorShape(t *testing.T) {
	assertFailure(t, newServer(t, serverOptions{}).sendRequest(http.MethodGet, "/songs", nil, nil), http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestPanicRevealsNothingToTheClient(t *testing.T) {
	response := newServer(t, serverOptions{recognizer: panickingRecognizer{}}).postChunk(nil)

	assert.JSONEq(t, `{"code":"internal","message":"internal error"}`, response.Body.String())
}

func TestLogHoldsNoTokenOrLyric(t *testing.T) {
	phone := newServer(t, serverOptions{}).signUp()

	phone.push(buildWord("valid", "Amazing"), buildWord("invalid", "Amazing\x00"))
	phone.sendRequest(http.MethodPost, firstChunk, soundFile, nil)

	assert.Contains(t, phone.log.String(), `"route":"POST /lyrics/chunks","status":200`)
	assert.NotContains(t, phone.log.String(), "Amazing")
	assert.NotContains(t, phone.log.String(), phone.token)
}

func TestUnknownPathsShareOneMetricSeries(t *testing.T) {
	server := newServer(t, serverOptions{})
	for _, path := range []string{"/health", "/first", "/second"} {
		server.sendRequest(http.MethodGet, path, nil, nil)
	}

	seriesCount, err := testutil.GatherAndCount(server.metrics, "earsheet_http_request_duration_seconds")

	require.NoError(t, err)
	assert.Equal(t, 2, seriesCount)
}

// signalingListener reports when shutdown has begun.
type signalingListener struct {
	net.Listener
	closed chan struct{}
}

func (l signalingListener) Close() error {
	close(l.closed)
	return l.Listener.Close()
}

func TestShutdownLetsARunningRequestFinish(t *testing.T) {
	inner, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	listener := signalingListener{Listener: inner, closed: make(chan struct{})}
	ctx, beginShutdown := context.WithCancel(t.Context())
	defer beginShutdown()
	handler := http.HandlerFunc(func(writer http.ResponseWriter, _ *http.Request) {
		beginShutdown()
		<-listener.closed
		writer.WriteHeader(http.StatusNoContent)
	})
	stopped := make(chan error)
	go func() { stopped <- httpapi.Serve(ctx, listener, handler, slog.New(slog.DiscardHandler)) }()
	request, err := http.NewRequestWithContext(t.Context(), http.MethodGet, "http://"+listener.Addr().String(), nil)
	require.NoError(t, err)

	response, err := http.DefaultClient.Do(request)

	require.NoError(t, err)
	defer response.Body.Close()
	assert.Equal(t, http.StatusNoContent, response.StatusCode)
	assert.NoError(t, <-stopped)
}
