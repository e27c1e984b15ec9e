package main

import (
	"encoding/json"
	"net/http"
	"net/http/httptest"
	"os"
	"os/exec"
	"path/filepath"
	"syscall"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"earsheet.app/server/dev/fake"
	"earsheet.app/server/dev/localdb"
)

func TestProductionBinaryLinksNoDevelopmentCode(t *testing.T) {
	packages, err := exec.CommandContext(t.Context(), "go", "list", "-deps", ".").Output()

	require.NoError(t, err)
	assert.Contains(t, string(packages), "earsheet.app/server/internal/httpapi")
	assert.NotContains(t, string(packages), "earsheet.app/server/dev")
}

func TestProductionBinary(t *testing.T) {
	binaryPath := filepath.Join(t.TempDir(), "earsheet-server")
	output, err := exec.CommandContext(t.Context(), "go", "build", "-o", binaryPath, ".").CombinedOutput()
	require.NoError(t, err, string(output))

	t.Run("refuses to start without configuration", func(t *testing.T) {
		command := exec.CommandContext(t.Context(), binaryPath)
		command.Env = []string{}

		output, err := command.CombinedOutput()

		require.Error(t, err)
		assert.Contains(t, string(output), "DATABASE_URL is required")
	})

	issuer, err := fake.StartGoogleIssuer()
	require.NoError(t, err)
	defer issuer.Close()
	cloudKit := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, _ *http.Request) {
		writer.WriteHeader(http.StatusUnauthorized)
	}))
	defer cloudKit.Close()
	command, addresses := startServer(t, binaryPath,
		"DATABASE_URL="+localdb.CreateForTest(t), "WHISPER_URL="+cloudKit.URL,
		"GOOGLE_CLIENT_ID="+fake.GoogleClientID, "GOOGLE_KEYS_URL="+issuer.KeysURL(),
		"CLOUDKIT_CONTAINER=iCloud.app.earsheet", "CLOUDKIT_API_TOKEN=token", "CLOUDKIT_URL="+cloudKit.URL,
	)
	changesURL := addresses["LISTEN_ADDRESS"] + "/changes"

	t.Run("accepts a signed token", func(t *testing.T) {
		assert.Equal(t, http.StatusOK, getStatus(t, changesURL, "google", issuer.SignToken("1234", nil)))
	})
	t.Run("refuses test logins", func(t *testing.T) {
		assert.Equal(t, http.StatusUnauthorized, getStatus(t, changesURL, "google", "test:owner"))
		assert.Equal(t, http.StatusUnauthorized, getStatus(t, changesURL, "icloud", "test:owner"))
	})
	t.Run("serves metrics only on their own address", func(t *testing.T) {
		assert.Equal(t, http.StatusOK, getStatus(t, addresses["METRICS_ADDRESS"]+"/metrics", "", ""))
		assert.Equal(t, http.StatusNotFound, getStatus(t, addresses["LISTEN_ADDRESS"]+"/metrics", "", ""))
	})
	t.Run("exits cleanly on SIGTERM", func(t *testing.T) {
		require.NoError(t, command.Process.Signal(syscall.SIGTERM))
		assert.NoError(t, command.Wait())
	})
}

// startServer returns each listener's base URL by the name of its variable.
func startServer(t *testing.T, binaryPath string, variables ...string) (*exec.Cmd, map[string]string) {
	t.Helper()
	command := exec.CommandContext(t.Context(), binaryPath)
	command.Env = append(os.Environ(), "LISTEN_ADDRESS=127.0.0.1:0", "METRICS_ADDRESS=127.0.0.1:0")
	command.Env = append(command.Env, variables...)
	log, err := command.StdoutPipe()
	require.NoError(t, err)
	require.NoError(t, command.Start())

	addresses := map[string]string{}
	for decoder := json.NewDecoder(log); len(addresses) < 2; {
		var entry struct{ Variable, Address, Error string }
		require.NoError(t, decoder.Decode(&entry))
		require.Empty(t, entry.Error)
		addresses[entry.Variable] = "http://" + entry.Address
	}
	return command, addresses
}

func getStatus(t *testing.T, address, provider, token string) int {
	t.Helper()
	request, err := http.NewRequestWithContext(t.Context(), http.MethodGet, address, nil)
	require.NoError(t, err)
	request.Header.Set("X-Account-Provider", provider)
	request.Header.Set("Authorization", "Bearer "+token)
	response, err := http.DefaultClient.Do(request)
	require.NoError(t, err)
	defer response.Body.Close()
	return response.StatusCode
}
