package fake

import (
	"cmp"
	"context"
	"crypto/rand"
	"maps"
	"slices"
	"sync"

	"earsheet.app/server/internal/changes"
	"earsheet.app/server/internal/identity"
)

// Store is a changes.Store in memory. Each has its own epoch, so devices upload
// their libraries again after a restart.
type Store struct {
	mutex         sync.Mutex
	epoch         string
	lastAccountID int64
	accounts      map[identity.Identity]*account
}

// account is also the changes.Transaction on itself.
type account struct {
	state   changes.Account
	records map[changes.Key]changes.Record
}

// NewStore returns an empty store.
func NewStore() *Store {
	return &Store{epoch: rand.Text(), accounts: map[identity.Identity]*account{}}
}

// Ping always succeeds.
func (s *Store) Ping(context.Context) error { return nil }

// ReadRecords implements changes.Store.
func (s *Store) ReadRecords(_ context.Context, owner identity.Identity, afterVersion int64, limit changes.PageLimit) (changes.Cursor, []changes.Record, error) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	stored, exists := s.accounts[owner]
	if !exists {
		return changes.Cursor{Epoch: s.epoch}, nil, nil
	}
	history := slices.SortedFunc(maps.Values(stored.records), func(a, b changes.Record) int {
		return cmp.Compare(a.Version, b.Version)
	})
	var page []changes.Record
	dataBytes := 0
	for _, record := range history {
		if record.Version > afterVersion && len(page) < limit.RecordCount && dataBytes < limit.DataBytes {
			page = append(page, record)
			dataBytes += len(record.Data)
		}
	}
	return stored.state.Head, page, nil
}

// UpdateAccount implements changes.Store by updating a copy of the account.
func (s *Store) UpdateAccount(_ context.Context, owner identity.Identity, update func(changes.Account, changes.Transaction) error) error {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	draft := &account{records: map[changes.Key]changes.Record{}}
	if stored, exists := s.accounts[owner]; exists {
		draft.state = stored.state
		maps.Copy(draft.records, stored.records)
	} else {
		s.lastAccountID++
		draft.state.Head = changes.Cursor{Epoch: s.epoch, AccountID: s.lastAccountID}
	}
	if err := update(draft.state, draft); err != nil {
		return err
	}
	s.accounts[owner] = draft
	return nil
}

// DeleteAccount implements changes.Store.
func (s *Store) DeleteAccount(_ context.Context, owner identity.Identity) error {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	delete(s.accounts, owner)
	return nil
}

func (a *account) FindRecords(keys []changes.Key) ([]changes.Record, error) {
	var found []changes.Record
	for _, key := range keys {
		if record, exists := a.records[key]; exists {
			found = append(found, record)
		}
	}
	return found, nil
}

func (a *account) SaveRecords(records []changes.Record) error {
	for _, record := range records {
		a.records[record.Key] = record
	}
	return nil
}

func (a *account) DeleteChildren(songIDs []string) (int64, error) {
	var freedBytes int64
	for key, record := range a.records {
		if slices.Contains(songIDs, record.SongID) {
			freedBytes += record.SizeBytes()
			delete(a.records, key)
		}
	}
	return freedBytes, nil
}

func (a *account) SaveAccount(state changes.Account) error {
	a.state = state
	return nil
}
