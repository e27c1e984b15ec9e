// Package config reads the server's settings from the environment.
package config

import (
	"errors"
	"regexp"
	"time"

	"earsheet.app/server/internal/identity"
	"earsheet.app/server/internal/sharepage"
)

// Server holds the settings that do not depend on an outside service.
type Server struct {
	ListenAddress     string
	MetricsAddress    string // Empty turns metrics off.
	TrustedProxies    []string
	AccountQuotaBytes int64
	Lyrics            LyricsLimits
	SharePage         sharepage.Config
}

// LyricsLimits bounds the one route that needs no identity.
type LyricsLimits struct {
	RequestsPerMinute int
	Concurrency       int
	QueueCapacity     int
	Timeout           time.Duration
}

// Services locates the outside services.
type Services struct {
	DatabaseURL    string
	WhisperURL     string
	GoogleClientID string // Empty turns Google accounts off.
	GoogleKeysURL  string
	CloudKit       identity.CloudKitConfig // An empty Container turns iCloud accounts off.
}

var (
	appleAppIDPattern  = regexp.MustCompile(`^[A-Z0-9]{10}\.[\w.-]+$`)
	fingerprintPattern = regexp.MustCompile(`^([0-9A-F]{2}:){31}[0-9A-F]{2}$`)
)

// LoadServer returns an error that names every invalid variable.
func LoadServer(getenv func(string) string) (Server, error) {
	env := reader{getenv: getenv}
	server := Server{
		ListenAddress:     env.readAddress("LISTEN_ADDRESS", ":8080"),
		MetricsAddress:    env.readAddress("METRICS_ADDRESS", ""),
		TrustedProxies:    env.readList("TRUSTED_PROXIES", "IP addresses or CIDR ranges", isAddressRange),
		AccountQuotaBytes: int64(env.readCount("ACCOUNT_QUOTA_MIB", 1024)) << 20,
		Lyrics: LyricsLimits{
			RequestsPerMinute: env.readCount("LYRICS_REQUESTS_PER_MINUTE", 30),
			Concurrency:       env.readCount("LYRICS_CONCURRENCY", 1),
			QueueCapacity:     env.readCount("LYRICS_QUEUE_CAPACITY", 8),
			Timeout:           time.Duration(env.readCount("LYRICS_TIMEOUT_SECONDS", 20)) * time.Second,
		},
		SharePage: sharepage.Config{
			AppleAppIDs:         env.readList("APPLE_APP_IDS", "values such as ABCDE12345.app.earsheet", appleAppIDPattern.MatchString),
			AndroidPackage:      env.readString("ANDROID_PACKAGE", "app.earsheet"),
			AndroidFingerprints: env.readList("ANDROID_CERTIFICATE_FINGERPRINTS", "SHA-256 values such as AB:CD:…", fingerprintPattern.MatchString),
			AppStoreURL:         env.readURL("APP_STORE_URL", ""),
			PlayStoreURL:        env.readURL("PLAY_STORE_URL", ""),
		},
	}
	return server, errors.Join(env.problems...)
}

// LoadServices returns an error that names every missing or invalid variable.
func LoadServices(getenv func(string) string) (Services, error) {
	env := reader{getenv: getenv}
	env.requireVariables("DATABASE_URL", "WHISPER_URL")
	services := Services{
		DatabaseURL:    getenv("DATABASE_URL"),
		WhisperURL:     env.readURL("WHISPER_URL", ""),
		GoogleClientID: getenv("GOOGLE_CLIENT_ID"),
		GoogleKeysURL:  env.readURL("GOOGLE_KEYS_URL", "https://www.googleapis.com/oauth2/v3/certs"),
		CloudKit: identity.CloudKitConfig{
			BaseURL:     env.readURL("CLOUDKIT_URL", "https://api.apple-cloudkit.com"),
			Container:   getenv("CLOUDKIT_CONTAINER"),
			Environment: env.readChoice("CLOUDKIT_ENVIRONMENT", "production", "development"),
			APIToken:    getenv("CLOUDKIT_API_TOKEN"),
		},
	}
	if services.CloudKit.Container != "" || services.CloudKit.APIToken != "" {
		env.requireVariables("CLOUDKIT_CONTAINER", "CLOUDKIT_API_TOKEN")
	} else if services.GoogleClientID == "" {
		env.reportProblem("GOOGLE_CLIENT_ID or CLOUDKIT_CONTAINER", "is required")
	}
	return services, errors.Join(env.problems...)
}
