package identity

import (
	"context"
	"fmt"
	"net/http"
	"strings"

	"github.com/coreos/go-oidc/v3/oidc"
)

const googleIssuer = "https://accounts.google.com"

// GoogleVerifier checks Google ID tokens against Google's published keys.
type GoogleVerifier struct {
	verifier *oidc.IDTokenVerifier
}

// NewGoogleVerifier accepts the tokens issued to clientID and signed by a key at keysURL.
func NewGoogleVerifier(keysURL, clientID string) *GoogleVerifier {
	ctx := oidc.ClientContext(context.Background(), &http.Client{Timeout: requestTimeout})
	keySet := oidc.NewRemoteKeySet(ctx, keysURL)
	return &GoogleVerifier{verifier: oidc.NewVerifier(googleIssuer, keySet, &oidc.Config{ClientID: clientID})}
}

// VerifyToken implements Verifier.
func (v *GoogleVerifier) VerifyToken(ctx context.Context, token string) (Identity, error) {
	idToken, err := v.verifier.Verify(ctx, token)
	// go-oidc has no error type for a failed key download.
	if err != nil && strings.HasPrefix(err.Error(), "failed to verify signature: fetching keys") {
		return Identity{}, fmt.Errorf("%w: %w", ErrUnavailable, err)
	}
	if err != nil || idToken.Subject == "" {
		return Identity{}, ErrInvalidToken
	}
	return Identity{Provider: Google, Subject: idToken.Subject}, nil
}
