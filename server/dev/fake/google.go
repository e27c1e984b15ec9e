package fake

import (
	"crypto/rand"
	"crypto/rsa"
	"encoding/json"
	"maps"
	"net/http/httptest"
	"time"

	"github.com/coreos/go-oidc/v3/oidc"
	"github.com/coreos/go-oidc/v3/oidc/oidctest"
)

// GoogleClientID is the audience of a GoogleIssuer's tokens.
const GoogleClientID = "earsheet.apps.example"

const keyID = "signing-key"

// GoogleIssuer signs ID tokens and publishes its key on loopback, for the real Google verifier.
type GoogleIssuer struct {
	*httptest.Server
	key *rsa.PrivateKey
}

// StartGoogleIssuer returns an issuer that the caller must close.
func StartGoogleIssuer() (*GoogleIssuer, error) {
	key, err := rsa.GenerateKey(rand.Reader, 2048)
	if err != nil {
		return nil, err
	}
	keys := []oidctest.PublicKey{{PublicKey: key.Public(), KeyID: keyID, Algorithm: oidc.RS256}}
	return &GoogleIssuer{Server: httptest.NewServer(&oidctest.Server{PublicKeys: keys}), key: key}, nil
}

// KeysURL is the address of the issuer's key set.
func (g *GoogleIssuer) KeysURL() string {
	return g.URL + "/keys"
}

// SignToken returns a token for subject that is valid unless overrides invalidate a claim.
func (g *GoogleIssuer) SignToken(subject string, overrides map[string]any) string {
	claims := map[string]any{
		"iss": "https://accounts.google.com",
		"aud": GoogleClientID,
		"sub": subject,
		"exp": time.Now().Add(time.Hour).Unix(),
	}
	maps.Copy(claims, overrides)
	encoded, err := json.Marshal(claims)
	if err != nil {
		panic(err)
	}
	return oidctest.SignIDToken(g.key, keyID, oidc.RS256, string(encoded))
}
