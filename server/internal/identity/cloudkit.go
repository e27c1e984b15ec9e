package identity

import (
	"context"
	"crypto/sha256"
	"encoding/json"
	"errors"
	"fmt"
	"net/http"
	"net/url"
	"time"
)

const tokenCacheLifetime = 5 * time.Minute

// TokenCache remembers verified tokens by hash, for every server instance.
type TokenCache interface {
	FindIdentity(ctx context.Context, tokenHash []byte) (owner Identity, found bool, err error)
	SaveIdentity(ctx context.Context, tokenHash []byte, owner Identity, expiresAt time.Time) error
}

// CloudKitConfig locates the app's container in CloudKit Web Services.
type CloudKitConfig struct {
	BaseURL     string
	Container   string
	Environment string
	APIToken    string
}

// CloudKitVerifier checks CloudKit web auth tokens by asking Apple who the caller is.
type CloudKitVerifier struct {
	config CloudKitConfig
	cache  TokenCache
	client *http.Client
}

// NewCloudKitVerifier needs a cache because Apple accepts each token only once.
func NewCloudKitVerifier(config CloudKitConfig, cache TokenCache) *CloudKitVerifier {
	return &CloudKitVerifier{config: config, cache: cache, client: &http.Client{Timeout: requestTimeout}}
}

// VerifyToken implements Verifier.
func (v *CloudKitVerifier) VerifyToken(ctx context.Context, token string) (Identity, error) {
	tokenHash := sha256.Sum256([]byte(token))
	owner, found, err := v.cache.FindIdentity(ctx, tokenHash[:])
	if err != nil {
		return Identity{}, fmt.Errorf("%w: read token cache: %w", ErrUnavailable, err)
	}
	if found {
		return owner, nil
	}
	owner, err = v.fetchCaller(ctx, token)
	if err != nil {
		return Identity{}, err
	}
	if err := v.cache.SaveIdentity(ctx, tokenHash[:], owner, time.Now().Add(tokenCacheLifetime)); err != nil {
		return Identity{}, fmt.Errorf("%w: write token cache: %w", ErrUnavailable, err)
	}
	return owner, nil
}

func (v *CloudKitVerifier) fetchCaller(ctx context.Context, token string) (Identity, error) {
	query := url.Values{"ckAPIToken": {v.config.APIToken}, "ckWebAuthToken": {token}}
	address := fmt.Sprintf("%s/database/1/%s/%s/public/users/caller?%s",
		v.config.BaseURL, url.PathEscape(v.config.Container), v.config.Environment, query.Encode())
	request, err := http.NewRequestWithContext(ctx, http.MethodGet, address, nil)
	if err != nil {
		return Identity{}, fmt.Errorf("%w: %w", ErrUnavailable, removeURL(err))
	}
	response, err := v.client.Do(request)
	if err != nil {
		return Identity{}, fmt.Errorf("%w: %w", ErrUnavailable, removeURL(err))
	}
	defer response.Body.Close()

	if response.StatusCode == http.StatusUnauthorized || response.StatusCode == http.StatusMisdirectedRequest {
		return Identity{}, ErrInvalidToken
	}
	if response.StatusCode != http.StatusOK {
		return Identity{}, fmt.Errorf("%w: CloudKit returned status %d", ErrUnavailable, response.StatusCode)
	}
	var caller struct {
		UserRecordName string `json:"userRecordName"`
	}
	if err := json.NewDecoder(response.Body).Decode(&caller); err != nil || caller.UserRecordName == "" {
		return Identity{}, fmt.Errorf("%w: CloudKit response has no userRecordName", ErrUnavailable)
	}
	return Identity{Provider: ICloud, Subject: caller.UserRecordName}, nil
}

// removeURL unwraps a *url.Error, whose message would put both tokens in the log.
func removeURL(err error) error {
	if urlError, ok := errors.AsType[*url.Error](err); ok {
		return urlError.Err
	}
	return err
}
