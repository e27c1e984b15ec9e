package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"earsheet.app/server/dev/localdb"
	"earsheet.app/server/internal/api"
	"earsheet.app/server/internal/changes"
)

func TestSyncRoutesNeedAValidToken(t *testing.T) {
	server := newServer(t, serverOptions{})
	for name, headers := range map[string]map[string]string{
		"no token":              {"X-Account-Provider": "google"},
		"invalid token":         {"X-Account-Provider": "google", "Authorization": "Bearer invalid"},
		"unconfigured provider": {"X-Account-Provider": "icloud", "Authorization": "Bearer test:owner"},
	} {
		t.Run(name, func(t *testing.T) {
			assertFailure(t, server.sendRequest(http.MethodGet, "/changes", nil, headers), http.StatusUnauthorized, api.ErrorCodeUnauthorized)
			assertFailure(t, server.sendRequest(http.MethodPost, "/changes", nil, headers), http.StatusUnauthorized, api.ErrorCodeUnauthorized)
			assertFailure(t, server.sendRequest(http.MethodDelete, "/account", nil, headers), http.StatusUnauthorized, api.ErrorCodeUnauthorized)
		})
	}
}

func TestMalformedCursorIsRefused(t *testing.T) {
	phone := newServer(t, serverOptions{}).signUp()
	phone.cursor = "2020-01-01"

	assertFailure(t, phone.tryPull(), http.StatusBadRequest, api.ErrorCodeInvalidRequest)
}

func TestMalformedBatchIsRefused(t *testing.T) {
	phone := newServer(t, serverOptions{}).signUp()
	for _, body := range []string{``, `{}`, `[]`, `{"records":[`} {
		assertFailure(t, phone.sendAuthenticated(http.MethodPost, "/changes", []byte(body)), http.StatusBadRequest, api.ErrorCodeInvalidRequest)
	}
}

func TestOversizedBatchIsRefused(t *testing.T) {
	phone := newServer(t, serverOptions{}).signUp()

	assertFailure(t, phone.sendAuthenticated(http.MethodPost, "/changes", make([]byte, 4<<20+1)), http.StatusRequestEntityTooLarge, api.ErrorCodeTooLarge)
}

func TestBatchWithTooManyRecordsIsRefused(t *testing.T) {
	phone := newServer(t, serverOptions{}).signUp()

	assertFailure(t, phone.tryPush(buildWords("a", changes.MaxBatchRecords+1, "x")...), http.StatusRequestEntityTooLarge, api.ErrorCodeTooLarge)
}

func TestCursorExpiresAfterARestoredBackup(t *testing.T) {
	database := openDatabase(t, localdb.CreateForTest(t))
	phone := newServer(t, serverOptions{store: database}).signUp()
	phone.push(buildSong("song", "Title"))

	require.NoError(t, database.ExpireCursors(t.Context()))

	assertFailure(t, phone.tryPull(), http.StatusGone, api.ErrorCodeCursorExpired)
}

func TestSecondInstanceContinuesFromTheFirstsCursor(t *testing.T) {
	databaseURL := localdb.CreateForTest(t)
	phone := newServer(t, serverOptions{store: openDatabase(t, databaseURL)}).signUp()
	phone.push(buildWord("first", "x"))
	phone.addDevice().push(buildWord("second", "x"))

	phone.testServer = newServer(t, serverOptions{store: openDatabase(t, databaseURL)})

	assert.Equal(t, []string{`second {"text":"x"}`}, phone.pull())
}
