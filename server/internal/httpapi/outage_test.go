package httpapi_test

import (
	"context"
	"fmt"
	"io"
	"net/http"
	"net/http/httptest"
	"sync/atomic"
	"testing"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"earsheet.app/server/dev/localdb"
	"earsheet.app/server/internal/api"
	"earsheet.app/server/internal/lyrics"
)

// outage disconnects the server from its own temporary database.
type outage struct {
	t            *testing.T
	databaseName string
	admin        *pgx.Conn
}

func openConnection(t *testing.T, config *pgx.ConnConfig) *pgx.Conn {
	t.Helper()
	connection, err := pgx.ConnectConfig(t.Context(), config)
	require.NoError(t, err)
	t.Cleanup(func() { connection.Close(context.Background()) })
	return connection
}

func (o outage) executeSQL(statement string, arguments ...any) {
	_, err := o.admin.Exec(o.t.Context(), statement, arguments...)
	require.NoError(o.t, err)
}

func (o outage) begin() {
	o.executeSQL("ALTER DATABASE " + o.databaseName + " ALLOW_CONNECTIONS false")
	// The blocked connection goes first, or it would proceed once the lock is gone.
	o.executeSQL("SELECT pg_terminate_backend(pid, 10000) FROM pg_stat_activity WHERE datname = $1 AND wait_event_type = 'Lock'", o.databaseName)
	o.executeSQL("SELECT pg_terminate_backend(pid, 10000) FROM pg_stat_activity WHERE datname = $1 AND backend_type = 'client backend'", o.databaseName)
}

func (o outage) end() {
	o.executeSQL("ALTER DATABASE " + o.databaseName + " ALLOW_CONNECTIONS true")
}

// interruptPush starts an outage while a push is inside its transaction.
func interruptPush(t *testing.T) (*device, *httptest.ResponseRecorder, outage) {
	t.Helper()
	databaseURL := localdb.CreateForTest(t)
	phone := newServer(t, serverOptions{store: openDatabase(t, databaseURL)}).signUp()
	config, err := pgx.ParseConfig(databaseURL)
	require.NoError(t, err)
	_, err = openConnection(t, config).Exec(t.Context(), "BEGIN; LOCK TABLE records IN SHARE MODE")
	require.NoError(t, err)
	adminConfig := config.Copy()
	adminConfig.Database = "postgres"
	databaseOutage := outage{t: t, databaseName: config.Database, admin: openConnection(t, adminConfig)}

	response := make(chan *httptest.ResponseRecorder)
	go func() { response <- phone.tryPush(buildWord("word", "secret lyric")) }()
	require.Eventually(t, func() bool {
		var blockedCount int
		query := "SELECT count(*) FROM pg_stat_activity WHERE datname = $1 AND wait_event_type = 'Lock'"
		return databaseOutage.admin.QueryRow(t.Context(), query, config.Database).Scan(&blockedCount) == nil && blockedCount > 0
	}, 15*time.Second, 10*time.Millisecond)
	databaseOutage.begin()
	return phone, <-response, databaseOutage
}

func TestDatabaseLostMidRequest(t *testing.T) {
	phone, response, databaseOutage := interruptPush(t)

	t.Run("gives a clean error", func(t *testing.T) {
		assert.Equal(t, http.StatusServiceUnavailable, response.Code)
		assert.JSONEq(t, `{"code":"unavailable","message":"database is unavailable"}`, response.Body.String())
	})
	t.Run("logs the cause but no token or lyric", func(t *testing.T) {
		assert.Contains(t, phone.log.String(), "SQLSTATE")
		assert.NotContains(t, phone.log.String(), "secret")
		assert.NotContains(t, phone.log.String(), phone.token)
	})
	t.Run("fails readiness but not health", func(t *testing.T) {
		assert.Equal(t, http.StatusServiceUnavailable, phone.sendRequest(http.MethodGet, "/ready", nil, nil).Code)
		assert.Equal(t, http.StatusOK, phone.sendRequest(http.MethodGet, "/health", nil, nil).Code)
	})
	t.Run("recovers without a restart", func(t *testing.T) {
		databaseOutage.end()

		phone.push(buildWord("retried", "x"))

		assert.Equal(t, []string{`retried {"text":"x"}`}, phone.addDevice().pull())
	})
}

func TestSpeechServiceLostMidRequestRecoversWithoutARestart(t *testing.T) {
	var requestCount atomic.Int32
	whisper := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		_, _ = io.Copy(io.Discard, request.Body)
		if requestCount.Add(1) == 1 {
			panic(http.ErrAbortHandler)
		}
		fmt.Fprint(writer, `{"segments":[]}`)
	}))
	defer whisper.Close()
	server := newServer(t, serverOptions{recognizer: lyrics.NewWhisperClient(whisper.URL)})

	assertFailure(t, server.postChunk(nil), http.StatusBadGateway, api.ErrorCodeRecognitionFailed)
	assert.Equal(t, http.StatusOK, server.postChunk(nil).Code)
}
