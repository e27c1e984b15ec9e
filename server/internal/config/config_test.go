package config_test

import (
	"errors"
	"maps"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"earsheet.app/server/internal/config"
)

func loadConfig(overrides map[string]string) error {
	variables := map[string]string{
		"DATABASE_URL":     "postgres://database.example/earsheet",
		"WHISPER_URL":      "http://whisper.example:8080",
		"GOOGLE_CLIENT_ID": "client",
	}
	maps.Copy(variables, overrides)
	getenv := func(name string) string { return variables[name] }
	_, serverErr := config.LoadServer(getenv)
	_, servicesErr := config.LoadServices(getenv)
	return errors.Join(serverErr, servicesErr)
}

func TestRequiredVariablesAreEnough(t *testing.T) {
	assert.NoError(t, loadConfig(nil))
}

func TestInvalidVariableIsNamed(t *testing.T) {
	for name, value := range map[string]string{
		"DATABASE_URL":                     "",
		"WHISPER_URL":                      "whisper.example:8080",
		"GOOGLE_CLIENT_ID":                 "",
		"CLOUDKIT_ENVIRONMENT":             "staging",
		"LISTEN_ADDRESS":                   "8080",
		"TRUSTED_PROXIES":                  "10.0.0.0/8, proxy",
		"ACCOUNT_QUOTA_MIB":                "0",
		"LYRICS_TIMEOUT_SECONDS":           "20s",
		"APPLE_APP_IDS":                    "app.earsheet",
		"ANDROID_CERTIFICATE_FINGERPRINTS": "AB:CD",
		"APP_STORE_URL":                    "itms://store",
	} {
		t.Run(name, func(t *testing.T) {
			assert.ErrorContains(t, loadConfig(map[string]string{name: value}), name)
		})
	}
}

func TestCloudKitContainerNeedsItsToken(t *testing.T) {
	assert.ErrorContains(t, loadConfig(map[string]string{"CLOUDKIT_CONTAINER": "iCloud.app.earsheet"}), "CLOUDKIT_API_TOKEN")
}

func TestEveryProblemIsReportedAtOnce(t *testing.T) {
	err := loadConfig(map[string]string{"DATABASE_URL": "", "WHISPER_URL": ""})

	require.EqualError(t, err, "DATABASE_URL is required\nWHISPER_URL is required")
}
