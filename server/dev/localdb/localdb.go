// Package localdb creates the databases that development and tests use.
package localdb

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"net/url"
	"os"
	"strings"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
)

// DefaultURL names no host or user, so it connects as psql does: through the
// local socket as the current user, or as PGHOST and PGUSER say.
const DefaultURL = "postgres:///earsheet_development"

const (
	codeUnknownDatabase   = "3D000"
	codeDuplicateDatabase = "42P04"
	codeUniqueViolation   = "23505"
)

// CreateIfAbsent creates the database that databaseURL names.
func CreateIfAbsent(ctx context.Context, databaseURL string) error {
	config, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return err
	}
	connection, err := pgx.ConnectConfig(ctx, config)
	if err == nil {
		return connection.Close(ctx)
	}
	if getErrorCode(err) != codeUnknownDatabase {
		return err
	}
	err = executeOnServer(ctx, databaseURL, "CREATE DATABASE "+pgx.Identifier{config.Database}.Sanitize())
	if code := getErrorCode(err); code == codeDuplicateDatabase || code == codeUniqueViolation {
		return nil // Another process created it first.
	}
	return err
}

// CreateTemporary creates an empty database on the server at TEST_DATABASE_URL.
func CreateTemporary(ctx context.Context) (databaseURL string, drop func() error, err error) {
	serverURL := os.Getenv("TEST_DATABASE_URL")
	if serverURL == "" {
		serverURL = DefaultURL
	}
	parsed, err := url.Parse(serverURL)
	if err != nil || parsed.Scheme == "" {
		return "", nil, errors.New("TEST_DATABASE_URL must be a postgres:// URL")
	}
	name := "earsheet_test_" + strings.ToLower(rand.Text())
	if err := executeOnServer(ctx, serverURL, "CREATE DATABASE "+name); err != nil {
		return "", nil, ExplainFailure("TEST_DATABASE_URL", err)
	}
	parsed.Path = "/" + name
	return parsed.String(), func() error {
		return executeOnServer(context.WithoutCancel(ctx), serverURL, "DROP DATABASE "+name+" WITH (FORCE)")
	}, nil
}

// ExplainFailure tells a developer which variable to set.
func ExplainFailure(variable string, err error) error {
	return fmt.Errorf("cannot use PostgreSQL. Start it, or set %s to a URL such as "+
		"postgres://user:password@localhost:5432/earsheet_development whose user may create databases.\n%w", variable, err)
}

// executeOnServer runs statement in the maintenance database, which always exists.
func executeOnServer(ctx context.Context, databaseURL, statement string) error {
	config, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return err
	}
	config.Database = "postgres"
	connection, err := pgx.ConnectConfig(ctx, config)
	if err != nil {
		return err
	}
	defer connection.Close(ctx)
	_, err = connection.Exec(ctx, statement)
	return err
}

func getErrorCode(err error) string {
	if postgresError, ok := errors.AsType[*pgconn.PgError](err); ok {
		return postgresError.Code
	}
	return ""
}
