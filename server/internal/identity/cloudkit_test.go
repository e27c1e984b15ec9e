package identity_test

import (
	"crypto/sha256"
	"fmt"
	"net/http"
	"net/http/httptest"
	"net/url"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"earsheet.app/server/dev/localdb"
	"earsheet.app/server/internal/identity"
	"earsheet.app/server/internal/postgres"
)

const webAuthToken = "secret+with/reserved=characters&"

func openCache(t *testing.T) identity.TokenCache {
	t.Helper()
	database, err := postgres.Open(t.Context(), localdb.CreateForTest(t))
	require.NoError(t, err)
	t.Cleanup(func() { database.Close() })
	return database
}

func startCloudKit(t *testing.T, cache identity.TokenCache, handler http.HandlerFunc) (*httptest.Server, identity.Verifier) {
	t.Helper()
	server := httptest.NewServer(handler)
	t.Cleanup(server.Close)
	config := identity.CloudKitConfig{BaseURL: server.URL, Container: "iCloud.app.earsheet", Environment: "production", APIToken: "secret-api"}
	return server, identity.NewCloudKitVerifier(config, cache)
}

func respondWithStatus(status int) http.HandlerFunc {
	return func(writer http.ResponseWriter, _ *http.Request) { writer.WriteHeader(status) }
}

func respondWithCaller(writer http.ResponseWriter, _ *http.Request) {
	fmt.Fprint(writer, `{"userRecordName":"_abc"}`)
}

func TestCloudKitAsksAppleForTheCaller(t *testing.T) {
	var requested atomic.Pointer[url.URL]
	_, verifier := startCloudKit(t, openCache(t), func(writer http.ResponseWriter, request *http.Request) {
		requested.Store(request.URL)
		respondWithCaller(writer, request)
	})

	owner, err := verifier.VerifyToken(t.Context(), webAuthToken)

	require.NoError(t, err)
	assert.Equal(t, identity.Identity{Provider: identity.ICloud, Subject: "_abc"}, owner)
	assert.Equal(t, "/database/1/iCloud.app.earsheet/production/public/users/caller", requested.Load().Path)
	assert.Equal(t, url.Values{"ckAPIToken": {"secret-api"}, "ckWebAuthToken": {webAuthToken}}, requested.Load().Query())
}

func TestCloudKitTokenIsAcceptedAgainByAnotherInstance(t *testing.T) {
	cache := openCache(t)
	_, first := startCloudKit(t, cache, respondWithCaller)
	_, second := startCloudKit(t, cache, respondWithStatus(http.StatusUnauthorized))
	expected, err := first.VerifyToken(t.Context(), webAuthToken)
	require.NoError(t, err)

	actual, err := second.VerifyToken(t.Context(), webAuthToken)

	require.NoError(t, err)
	assert.Equal(t, expected, actual)
}

func TestCloudKitIgnoresAnExpiredCacheEntry(t *testing.T) {
	cache := openCache(t)
	_, verifier := startCloudKit(t, cache, respondWithStatus(http.StatusUnauthorized))
	tokenHash := sha256.Sum256([]byte(webAuthToken))
	owner := identity.Identity{Provider: identity.ICloud, Subject: "_abc"}
	require.NoError(t, cache.SaveIdentity(t.Context(), tokenHash[:], owner, time.Now().Add(-time.Minute)))

	_, err := verifier.VerifyToken(t.Context(), webAuthToken)

	assert.ErrorIs(t, err, identity.ErrInvalidToken)
}

func TestCloudKitMapsAppleStatuses(t *testing.T) {
	cache := openCache(t)
	for status, expected := range map[int]error{
		http.StatusUnauthorized:        identity.ErrInvalidToken,
		http.StatusMisdirectedRequest:  identity.ErrInvalidToken,
		http.StatusInternalServerError: identity.ErrUnavailable,
		http.StatusOK:                  identity.ErrUnavailable, // The body names no user.
	} {
		t.Run(http.StatusText(status), func(t *testing.T) {
			_, verifier := startCloudKit(t, cache, respondWithStatus(status))

			_, err := verifier.VerifyToken(t.Context(), webAuthToken)

			assert.ErrorIs(t, err, expected)
		})
	}
}

func TestCloudKitNetworkErrorHoldsNoToken(t *testing.T) {
	server, verifier := startCloudKit(t, openCache(t), respondWithCaller)
	server.Close()

	_, err := verifier.VerifyToken(t.Context(), webAuthToken)

	require.ErrorIs(t, err, identity.ErrUnavailable)
	assert.NotContains(t, err.Error(), "secret")
}
