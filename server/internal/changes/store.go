package changes

import (
	"context"

	"earsheet.app/server/internal/identity"
)

// Store keeps each account's records. It makes no decision about conflicts.
type Store interface {
	// ReadRecords returns, from one snapshot, the end of the account's history
	// and its records after afterVersion in version order. An owner with no
	// account has only an epoch.
	ReadRecords(ctx context.Context, owner identity.Identity, afterVersion int64, limit PageLimit) (head Cursor, records []Record, err error)
	// UpdateAccount creates the account if absent, locks it and calls update.
	// It keeps nothing when update fails.
	UpdateAccount(ctx context.Context, owner identity.Identity, update func(Account, Transaction) error) error
	// DeleteAccount removes the account and its records, if there are any.
	DeleteAccount(ctx context.Context, owner identity.Identity) error
}

// PageLimit bounds one page. The record that crosses DataBytes is included.
type PageLimit struct {
	RecordCount int
	DataBytes   int
}

// Account is the state of a locked account.
type Account struct {
	Head        Cursor
	StoredBytes int64
}

// Transaction reads and writes one locked account.
type Transaction interface {
	FindRecords(keys []Key) ([]Record, error)
	// SaveRecords inserts or replaces records, whose keys are distinct.
	SaveRecords(records []Record) error
	// DeleteChildren returns the total SizeBytes of the records that it removed.
	DeleteChildren(songIDs []string) (int64, error)
	SaveAccount(account Account) error
}
