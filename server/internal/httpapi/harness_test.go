package httpapi_test

import (
	"bytes"
	"crypto/rand"
	"encoding/json"
	"io"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"sync"
	"testing"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/legacy"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"earsheet.app/server/dev/fake"
	"earsheet.app/server/internal/api"
	"earsheet.app/server/internal/config"
	"earsheet.app/server/internal/httpapi"
	"earsheet.app/server/internal/identity"
	"earsheet.app/server/internal/lyrics"
	"earsheet.app/server/internal/postgres"
)

var loadDocumentedRoutes = sync.OnceValues(func() (routers.Router, error) {
	document, err := openapi3.NewLoader().LoadFromFile("../../openapi.yaml")
	if err != nil {
		return nil, err
	}
	return legacy.NewRouter(document)
})

type serverOptions struct {
	store      httpapi.Store
	recognizer lyrics.Recognizer
	variables  map[string]string
}

// testServer checks every response against openapi.yaml.
type testServer struct {
	t       *testing.T
	handler http.Handler
	log     *bytes.Buffer
	metrics *prometheus.Registry
}

func newServer(t *testing.T, options serverOptions) *testServer {
	t.Helper()
	if options.store == nil {
		options.store = fake.NewStore()
	}
	if options.recognizer == nil {
		options.recognizer = fake.Recognizer{}
	}
	settings, err := config.LoadServer(func(name string) string { return options.variables[name] })
	require.NoError(t, err)
	server := &testServer{t: t, log: &bytes.Buffer{}, metrics: prometheus.NewRegistry()}
	router, err := httpapi.NewRouter(settings, httpapi.Dependencies{
		Store:      options.store,
		Verifiers:  map[identity.Provider]identity.Verifier{identity.Google: fake.LoginVerifier{}},
		Recognizer: options.recognizer,
		Logger:     slog.New(slog.NewJSONHandler(server.log, nil)),
		Metrics:    server.metrics,
	})
	require.NoError(t, err)
	server.handler = fake.WithRecognizerMode(router)
	return server
}

func openDatabase(t *testing.T, databaseURL string) *postgres.Database {
	t.Helper()
	database, err := postgres.Open(t.Context(), databaseURL)
	require.NoError(t, err)
	t.Cleanup(func() { database.Close() })
	return database
}

func (s *testServer) sendRequest(method, target string, body []byte, headers map[string]string) *httptest.ResponseRecorder {
	s.t.Helper()
	request := httptest.NewRequestWithContext(s.t.Context(), method, target, bytes.NewReader(body))
	for name, value := range headers {
		request.Header.Set(name, value)
	}
	response := httptest.NewRecorder()
	s.handler.ServeHTTP(response, request)

	routes, err := loadDocumentedRoutes()
	require.NoError(s.t, err)
	if route, _, err := routes.FindRoute(request); err == nil {
		assert.NoError(s.t, openapi3filter.ValidateResponse(s.t.Context(), &openapi3filter.ResponseValidationInput{
			RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, Route: route},
			Status:                 response.Code,
			Header:                 response.Header(),
			Body:                   io.NopCloser(bytes.NewReader(response.Body.Bytes())),
		}))
	}
	return response
}

func decodeBody[Body any](t *testing.T, response *httptest.ResponseRecorder, expectedStatus int) Body {
	t.Helper()
	require.Equal(t, expectedStatus, response.Code, response.Body.String())
	var body Body
	require.NoError(t, json.Unmarshal(response.Body.Bytes(), &body))
	return body
}

func assertFailure(t *testing.T, response *httptest.ResponseRecorder, status int, code api.ErrorCode) {
	t.Helper()
	assert.Equal(t, code, decodeBody[api.ErrorBody](t, response, status).Code)
}

// device is a signed-in client that keeps its cursor.
type device struct {
	*testServer
	token  string
	cursor string
}

// signUp returns the first device of a new account.
func (s *testServer) signUp() *device {
	return &device{testServer: s, token: "test:" + rand.Text()}
}

// addDevice returns a new device on the same account.
func (d *device) addDevice() *device {
	return &device{testServer: d.testServer, token: d.token}
}

func (d *device) sendAuthenticated(method, target string, body []byte) *httptest.ResponseRecorder {
	d.t.Helper()
	return d.sendRequest(method, target, body, map[string]string{"Authorization": "Bearer " + d.token, "X-Account-Provider": "google"})
}

func (d *device) tryPush(records ...record) *httptest.ResponseRecorder {
	d.t.Helper()
	body, err := json.Marshal(map[string]any{"records": records})
	require.NoError(d.t, err)
	return d.sendAuthenticated(http.MethodPost, "/changes?since="+d.cursor, body)
}

func (d *device) push(records ...record) []api.Rejection {
	d.t.Helper()
	result := decodeBody[api.PushResult](d.t, d.tryPush(records...), http.StatusOK)
	d.cursor = result.Cursor
	return result.Rejected
}

func (d *device) tryPull() *httptest.ResponseRecorder {
	d.t.Helper()
	return d.sendAuthenticated(http.MethodGet, "/changes?since="+d.cursor, nil)
}

func (d *device) pullPage() api.ChangePage {
	d.t.Helper()
	page := decodeBody[api.ChangePage](d.t, d.tryPull(), http.StatusOK)
	d.cursor = page.Cursor
	return page
}

// pull describes each new record as "<id> <data>", or "<id> deleted <data>".
func (d *device) pull() []string {
	d.t.Helper()
	var descriptions []string
	for hasMore := true; hasMore; {
		page := d.pullPage()
		for _, pulled := range page.Records {
			description := pulled.ID
			if pulled.Deleted {
				description += " deleted"
			}
			descriptions = append(descriptions, description+" "+string(pulled.Data))
		}
		hasMore = page.HasMore
	}
	return descriptions
}

// record is untyped so that a test can send a malformed one.
type record map[string]any

func buildRecord(recordType, id string, songID any, data record) record {
	return record{"type": recordType, "id": id, "songId": songID, "deviceId": "a", "deleted": false, "data": data}.atSecond(1)
}

func buildSong(id, title string) record {
	return buildRecord("song", id, nil, record{"title": title})
}

// buildWord returns a word of the song "song".
func buildWord(id, text string) record {
	return buildRecord("word", id, "song", record{"text": text})
}

func (r record) with(field string, value any) record {
	r[field] = value
	return r
}

func (r record) atSecond(second int) record {
	return r.with("updatedAt", time.Date(2020, 1, 1, 0, 0, second, 0, time.UTC))
}

func (r record) asDeleted() record {
	return r.with("deleted", true)
}
