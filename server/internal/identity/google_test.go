package identity_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"earsheet.app/server/dev/fake"
	"earsheet.app/server/internal/identity"
)

func startIssuer(t *testing.T) (*fake.GoogleIssuer, identity.Verifier) {
	t.Helper()
	issuer, err := fake.StartGoogleIssuer()
	require.NoError(t, err)
	t.Cleanup(issuer.Close)
	return issuer, identity.NewGoogleVerifier(issuer.KeysURL(), fake.GoogleClientID)
}

func TestGoogleAcceptsBothIssuerSpellings(t *testing.T) {
	issuer, verifier := startIssuer(t)
	for _, issuerName := range []string{"https://accounts.google.com", "accounts.google.com"} {
		owner, err := verifier.VerifyToken(t.Context(), issuer.SignToken("1234", map[string]any{"iss": issuerName}))

		require.NoError(t, err)
		assert.Equal(t, identity.Identity{Provider: identity.Google, Subject: "1234"}, owner)
	}
}

func TestGoogleRefusesInvalidTokens(t *testing.T) {
	issuer, verifier := startIssuer(t)
	otherIssuer, _ := startIssuer(t)
	for name, token := range map[string]string{
		"expired":          issuer.SignToken("1234", map[string]any{"exp": time.Now().Add(-time.Minute).Unix()}),
		"another audience": issuer.SignToken("1234", map[string]any{"aud": "another-app"}),
		"another issuer":   issuer.SignToken("1234", map[string]any{"iss": "https://issuer.example"}),
		"another key":      otherIssuer.SignToken("1234", nil),
		"no subject":       issuer.SignToken("", nil),
		"not a JWT":        "test:owner",
	} {
		t.Run(name, func(t *testing.T) {
			_, err := verifier.VerifyToken(t.Context(), token)

			assert.ErrorIs(t, err, identity.ErrInvalidToken)
		})
	}
}

func TestGoogleKeyOutageIsNotAnInvalidToken(t *testing.T) {
	issuer, verifier := startIssuer(t)
	issuer.Close()

	_, err := verifier.VerifyToken(t.Context(), issuer.SignToken("1234", nil))

	assert.ErrorIs(t, err, identity.ErrUnavailable)
}
