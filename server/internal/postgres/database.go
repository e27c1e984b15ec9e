// Package postgres is the only package that uses GORM.
package postgres

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"time"

	"github.com/pressly/goose/v3"
	"github.com/pressly/goose/v3/lock"
	"gorm.io/driver/postgres"
	"gorm.io/gorm"
	"gorm.io/gorm/logger"

	"earsheet.app/server/migrations"
)

const (
	maxConnections = 16
	connectTimeout = 10 * time.Second
)

// Database implements changes.Store and identity.TokenCache.
type Database struct {
	orm  *gorm.DB
	pool *sql.DB
}

// Open connects to databaseURL and applies the pending migrations.
func Open(ctx context.Context, databaseURL string) (*Database, error) {
	orm, err := gorm.Open(postgres.Open(databaseURL), &gorm.Config{
		// GORM's logger prints query parameters, which hold lyrics.
		Logger:                 logger.Discard,
		SkipDefaultTransaction: true,
		DisableAutomaticPing:   true,
	})
	if err != nil {
		return nil, err
	}
	pool, err := orm.DB()
	if err != nil {
		return nil, err
	}
	pool.SetMaxOpenConns(maxConnections)
	pool.SetMaxIdleConns(maxConnections)
	pool.SetConnMaxLifetime(30 * time.Minute)

	database := &Database{orm: orm, pool: pool}
	if err := database.migrate(ctx); err != nil {
		return nil, errors.Join(err, pool.Close())
	}
	return database, nil
}

func (d *Database) migrate(ctx context.Context) error {
	if err := d.Ping(ctx); err != nil {
		return err
	}
	// The lock lets several instances start at once.
	locker, err := lock.NewPostgresSessionLocker()
	if err != nil {
		return err
	}
	provider, err := goose.NewProvider(goose.DialectPostgres, d.pool, migrations.Files, goose.WithSessionLocker(locker))
	if err != nil {
		return err
	}
	if _, err := provider.Up(ctx); err != nil {
		return fmt.Errorf("apply migrations: %w", err)
	}
	return nil
}

// Ping reports whether PostgreSQL answers.
func (d *Database) Ping(ctx context.Context) error {
	ctx, cancel := context.WithTimeout(ctx, connectTimeout)
	defer cancel()
	return d.pool.PingContext(ctx)
}

// ExpireCursors makes every device upload its library again and pull from the start.
func (d *Database) ExpireCursors(ctx context.Context) error {
	return d.orm.WithContext(ctx).Exec(`UPDATE sync_epochs SET epoch = gen_random_uuid()`).Error
}

// Close releases the connections.
func (d *Database) Close() error {
	return d.pool.Close()
}
