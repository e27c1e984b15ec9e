// Package migrations embeds the SQL files that define the database schema.
package migrations

import "embed"

// Files holds the numbered goose migrations.
//
//go:embed *.sql
var Files embed.FS
