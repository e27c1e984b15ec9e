// Package identity verifies the tokens that Google and iCloud issue to a device.
package identity

import (
	"context"
	"errors"
	"time"
)

// Provider names the platform that issued a token.
type Provider string

// The supported platforms.
const (
	Google Provider = "google"
	ICloud Provider = "icloud"
)

const requestTimeout = 10 * time.Second

var (
	// ErrInvalidToken means that the provider rejected the token.
	ErrInvalidToken = errors.New("token is invalid or expired")
	// ErrUnavailable means that the token could not be checked.
	ErrUnavailable = errors.New("identity provider is unavailable")
)

// Identity is one user of one platform.
type Identity struct {
	Provider Provider
	Subject  string
}

// Verifier resolves a token to its owner. Its errors never contain the token.
type Verifier interface {
	VerifyToken(ctx context.Context, token string) (Identity, error)
}
