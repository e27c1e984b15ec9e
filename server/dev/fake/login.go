// Package fake replaces the server's outside services in development and tests.
package fake

import (
	"context"
	"strings"

	"earsheet.app/server/internal/identity"
)

// LoginVerifier accepts the token "test:<name>" as the Google user <name>.
type LoginVerifier struct{}

// VerifyToken implements identity.Verifier.
func (LoginVerifier) VerifyToken(_ context.Context, token string) (identity.Identity, error) {
	if name, isTestLogin := strings.CutPrefix(token, "test:"); !isTestLogin || name == "" {
		return identity.Identity{}, identity.ErrInvalidToken
	}
	return identity.Identity{Provider: identity.Google, Subject: token}, nil
}
