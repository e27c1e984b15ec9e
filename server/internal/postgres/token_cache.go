package postgres

import (
	"context"
	"errors"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"earsheet.app/server/internal/identity"
)

type verifiedToken struct {
	TokenHash []byte `gorm:"primaryKey"`
	Provider  identity.Provider
	Subject   string
	ExpiresAt time.Time
}

// FindIdentity implements identity.TokenCache.
func (d *Database) FindIdentity(ctx context.Context, tokenHash []byte) (identity.Identity, bool, error) {
	token, err := gorm.G[verifiedToken](d.orm).Where("token_hash = ? AND expires_at > now()", tokenHash).Take(ctx)
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return identity.Identity{}, false, nil
	}
	return identity.Identity{Provider: token.Provider, Subject: token.Subject}, err == nil, err
}

// SaveIdentity implements identity.TokenCache, and removes the expired entries.
func (d *Database) SaveIdentity(ctx context.Context, tokenHash []byte, owner identity.Identity, expiresAt time.Time) error {
	if _, err := gorm.G[verifiedToken](d.orm).Where("expires_at <= now()").Delete(ctx); err != nil {
		return err
	}
	token := verifiedToken{TokenHash: tokenHash, Provider: owner.Provider, Subject: owner.Subject, ExpiresAt: expiresAt}
	return gorm.G[verifiedToken](d.orm, clause.OnConflict{DoNothing: true}).Create(ctx, &token)
}
