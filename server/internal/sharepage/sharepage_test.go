package sharepage_test

import (
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/gin-gonic/gin"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"earsheet.app/server/internal/sharepage"
)

var published = sharepage.Config{
	AppleAppIDs:         []string{"ABCDE12345.app.earsheet"},
	AndroidPackage:      "app.earsheet",
	AndroidFingerprints: []string{"AB:CD"},
	AppStoreURL:         "https://apple.example/earsheet",
	PlayStoreURL:        "https://play.example/earsheet",
}

func getPath(t *testing.T, config sharepage.Config, path string) *httptest.ResponseRecorder {
	t.Helper()
	gin.SetMode(gin.TestMode)
	router := gin.New()
	require.NoError(t, sharepage.RegisterRoutes(router, config))
	response := httptest.NewRecorder()
	router.ServeHTTP(response, httptest.NewRequestWithContext(t.Context(), http.MethodGet, path, nil))
	return response
}

func TestAppleAssociationClaimsOnlySongLinks(t *testing.T) {
	assert.JSONEq(t,
		`{"applinks":{"details":[{"appIDs":["ABCDE12345.app.earsheet"],"components":[{"/":"/s"}]}]}}`,
		getPath(t, published, "/.well-known/apple-app-site-association").Body.String())
}

func TestAndroidAssociationNamesTheSigningKey(t *testing.T) {
	assert.JSONEq(t, `[{
		"relation": ["delegate_permission/common.handle_all_urls"],
		"target": {"namespace": "android_app", "package_name": "app.earsheet", "sha256_cert_fingerprints": ["AB:CD"]}
	}]`, getPath(t, published, "/.well-known/assetlinks.json").Body.String())
}

func TestAssociationIsAbsentUntilConfigured(t *testing.T) {
	assert.Equal(t, http.StatusNotFound, getPath(t, sharepage.Config{}, "/.well-known/assetlinks.json").Code)
}

func TestPageLinksToTheStores(t *testing.T) {
	page := getPath(t, published, "/s").Body.String()

	assert.Contains(t, page, `href="https://apple.example/earsheet"`)
	assert.Contains(t, page, `href="https://play.example/earsheet"`)
}

func TestPageOffersNoStoreUntilConfigured(t *testing.T) {
	assert.NotContains(t, getPath(t, sharepage.Config{}, "/s").Body.String(), "have the app")
}

func TestPageMayNotSendTheFragmentAnywhere(t *testing.T) {
	assert.Contains(t, getPath(t, published, "/s").Header().Get("Content-Security-Policy"), "default-src 'none'")
}

func TestPageAssetsAreServed(t *testing.T) {
	for _, path := range []string{"/assets/page.css", "/assets/page.js", "/assets/icon.svg"} {
		assert.Equal(t, http.StatusOK, getPath(t, published, path).Code, path)
	}
}
