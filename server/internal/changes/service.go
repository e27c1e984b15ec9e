// Package changes implements the sync protocol over a Store.
package changes

import (
	"context"
	"errors"
	"fmt"
	"time"

	"earsheet.app/server/internal/identity"
)

// MaxBatchRecords is the most records in one push or one pulled page.
const MaxBatchRecords = 2000

var pageLimit = PageLimit{RecordCount: MaxBatchRecords, DataBytes: 2 << 20}

var (
	// ErrStorageFull rejects a record that would exceed the account's quota.
	ErrStorageFull = errors.New("account storage quota is exhausted")
	// ErrStoreUnavailable wraps every failure of the Store.
	ErrStoreUnavailable = errors.New("database is unavailable")
)

// Service resolves pushes and serves pulls.
type Service struct {
	store      Store
	quotaBytes int64
}

// NewService lets each account store up to quotaBytes.
func NewService(store Store, quotaBytes int64) *Service {
	return &Service{store: store, quotaBytes: quotaBytes}
}

// Page is a run of an account's history.
type Page struct {
	Records []Record
	Cursor  Cursor
	HasMore bool
}

// Rejection explains why the pushed record at Index was not stored.
type Rejection struct {
	Index int
	Err   error
}

// PushResult carries the device's next cursor and the records that were not stored.
type PushResult struct {
	Cursor   Cursor
	Rejected []Rejection
}

// Pull returns the page that follows since.
func (s *Service) Pull(ctx context.Context, owner identity.Identity, since Cursor) (Page, error) {
	head, records, err := s.store.ReadRecords(ctx, owner, since.Version, pageLimit)
	if err != nil {
		return Page{}, wrapStoreError(err)
	}
	if err := since.checkAgainst(head); err != nil {
		return Page{}, err
	}
	if len(records) == 0 {
		return Page{Cursor: head}, nil
	}
	lastVersion := records[len(records)-1].Version
	return Page{Records: records, Cursor: head.withVersion(lastVersion), HasMore: lastVersion < head.Version}, nil
}

// Push stores the valid records in one transaction.
func (s *Service) Push(ctx context.Context, owner identity.Identity, since Cursor, records []Record) (PushResult, error) {
	var result PushResult
	var pending batch
	for index, record := range records {
		if err := pending.addRecord(index, record); err != nil {
			result.Rejected = append(result.Rejected, Rejection{Index: index, Err: err})
		}
	}

	err := s.store.UpdateAccount(ctx, owner, func(account Account, tx Transaction) error {
		if err := since.checkAgainst(account.Head); err != nil {
			return err
		}
		stored, err := findStoredRecords(tx, pending.records)
		if err != nil {
			return err
		}
		now := time.Now().Truncate(time.Millisecond)
		resolved := resolveConflicts(pending.records, stored, now)
		if resolved.growthBytes > 0 && account.StoredBytes+resolved.growthBytes > s.quotaBytes {
			deletions, rejected := pending.keepDeletions(stored)
			resolved = resolveConflicts(deletions, stored, now)
			result.Rejected = append(result.Rejected, rejected...)
		}

		head, err := saveResolution(tx, account, resolved)
		result.Cursor = head.withVersion(since.Version)
		if resolved.storedAsSent && since.Version == account.Head.Version {
			result.Cursor = head
		}
		return err
	})
	if err != nil {
		return PushResult{}, wrapStoreError(err)
	}
	return result, nil
}

// DeleteAccount removes everything stored for owner.
func (s *Service) DeleteAccount(ctx context.Context, owner identity.Identity) error {
	return wrapStoreError(s.store.DeleteAccount(ctx, owner))
}

// batch holds the valid records of a push, and the index of each in the request.
type batch struct {
	records []Record
	indexes []int
}

func (b *batch) addRecord(index int, record Record) error {
	if err := record.validate(); err != nil {
		return err
	}
	if record.Deleted {
		data, err := purgeContent(record)
		if err != nil {
			return err
		}
		record.Data = data
	}
	record.UpdatedAt = record.UpdatedAt.Truncate(time.Millisecond)
	b.records = append(b.records, record)
	b.indexes = append(b.indexes, index)
	return nil
}

// keepDeletions lets a full account free quota. It rejects all other records,
// not just the overflow, so that other devices do not receive half a song.
func (b *batch) keepDeletions(stored map[Key]Record) (deletions []Record, rejected []Rejection) {
	for position, record := range b.records {
		if _, exists := stored[record.Key]; exists && record.Deleted {
			deletions = append(deletions, record)
		} else {
			rejected = append(rejected, Rejection{Index: b.indexes[position], Err: ErrStorageFull})
		}
	}
	return deletions, rejected
}

func findStoredRecords(tx Transaction, pushed []Record) (map[Key]Record, error) {
	var keys []Key
	seenSongIDs := map[string]bool{}
	for _, record := range pushed {
		keys = append(keys, record.Key)
		if record.SongID != "" && !seenSongIDs[record.SongID] {
			seenSongIDs[record.SongID] = true
			keys = append(keys, Key{Song, record.SongID})
		}
	}
	records, err := tx.FindRecords(keys)
	stored := make(map[Key]Record, len(records))
	for _, record := range records {
		stored[record.Key] = record
	}
	return stored, err
}

// saveResolution writes the winners and returns the account's new head.
func saveResolution(tx Transaction, account Account, resolved resolution) (Cursor, error) {
	var deletedSongIDs []string
	for index, record := range resolved.winners {
		account.Head.Version++
		resolved.winners[index].Version = account.Head.Version
		if record.isSongTombstone() {
			deletedSongIDs = append(deletedSongIDs, record.ID)
		}
	}
	if err := tx.SaveRecords(resolved.winners); err != nil {
		return Cursor{}, err
	}
	account.StoredBytes += resolved.growthBytes
	if len(deletedSongIDs) > 0 {
		freedBytes, err := tx.DeleteChildren(deletedSongIDs)
		if err != nil {
			return Cursor{}, err
		}
		account.StoredBytes -= freedBytes
	}
	return account.Head, tx.SaveAccount(account)
}

func wrapStoreError(err error) error {
	if err == nil || errors.Is(err, ErrCursorExpired) || errors.Is(err, ErrAccountDeleted) {
		return err
	}
	return fmt.Errorf("%w: %w", ErrStoreUnavailable, err)
}
