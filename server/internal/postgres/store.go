package postgres

import (
	"context"
	"database/sql"
	"encoding/json"
	"slices"

	"gorm.io/gorm"

	"earsheet.app/server/internal/changes"
	"earsheet.app/server/internal/identity"
)

type account struct {
	ID          int64
	Provider    identity.Provider
	Subject     string
	Version     int64
	StoredBytes int64
}

// One statement reads one snapshot, so the head always agrees with the records.
// The outer joins return the head even when no record follows the cursor.
const readRecordsQuery = `
SELECT e.epoch::text, coalesce(a.id, 0), coalesce(a.version, 0), ` + recordColumns + `
FROM (SELECT epoch FROM sync_epochs LIMIT 1) e
LEFT JOIN accounts a ON a.provider = ? AND a.subject = ?
LEFT JOIN LATERAL (
    SELECT *, sum(octet_length(data)) OVER (ORDER BY version ROWS UNBOUNDED PRECEDING) - octet_length(data) AS preceding_bytes
    FROM (SELECT * FROM records WHERE account_id = a.id AND version > ? ORDER BY version LIMIT ?) page
) r ON r.preceding_bytes < ?
ORDER BY r.version`

const lockAccountQuery = `
INSERT INTO accounts (provider, subject) VALUES (?, ?)
ON CONFLICT (provider, subject) DO UPDATE SET version = accounts.version
RETURNING (SELECT epoch::text FROM sync_epochs), id, version, stored_bytes`

// ReadRecords implements changes.Store.
func (d *Database) ReadRecords(ctx context.Context, owner identity.Identity, afterVersion int64, limit changes.PageLimit) (changes.Cursor, []changes.Record, error) {
	var head changes.Cursor
	query := d.orm.WithContext(ctx).Raw(readRecordsQuery, owner.Provider, owner.Subject, afterVersion, limit.RecordCount, limit.DataBytes)
	records, err := scanRecords(query, &head.Epoch, &head.AccountID, &head.Version)
	return head, records, err
}

// UpdateAccount implements changes.Store.
func (d *Database) UpdateAccount(ctx context.Context, owner identity.Identity, update func(changes.Account, changes.Transaction) error) error {
	return d.orm.WithContext(ctx).Transaction(func(orm *gorm.DB) error {
		var locked changes.Account
		err := orm.Raw(lockAccountQuery, owner.Provider, owner.Subject).Row().
			Scan(&locked.Head.Epoch, &locked.Head.AccountID, &locked.Head.Version, &locked.StoredBytes)
		if err != nil {
			return err
		}
		return update(locked, transaction{orm: orm, accountID: locked.Head.AccountID})
	})
}

// DeleteAccount implements changes.Store.
func (d *Database) DeleteAccount(ctx context.Context, owner identity.Identity) error {
	_, err := gorm.G[account](d.orm).Where("provider = ? AND subject = ?", owner.Provider, owner.Subject).Delete(ctx)
	return err
}

const recordColumns = `r.type, r.id, r.song_id, r.updated_at, r.device_id, r.deleted, r.data, r.version, r.corrections`

// scanRecords reads rows that end with recordColumns and skips those with no
// record. leading receives the columns before them.
func scanRecords(query *gorm.DB, leading ...any) ([]changes.Record, error) {
	rows, err := query.Rows()
	if err != nil {
		return nil, err
	}
	defer rows.Close()

	var (
		records                          []changes.Record
		recordType, id, songID, deviceID sql.NullString
		updatedAt                        sql.NullTime
		deleted                          sql.NullBool
		data, corrections                []byte
		version                          sql.NullInt64
	)
	destinations := slices.Concat(leading, []any{&recordType, &id, &songID, &updatedAt, &deviceID, &deleted, &data, &version, &corrections})
	for rows.Next() {
		if err := rows.Scan(destinations...); err != nil {
			return nil, err
		}
		if !version.Valid {
			continue
		}
		record := changes.Record{
			Key:       changes.Key{Type: changes.RecordType(recordType.String), ID: id.String},
			SongID:    songID.String,
			UpdatedAt: updatedAt.Time,
			DeviceID:  deviceID.String,
			Deleted:   deleted.Bool,
			Data:      data,
			Version:   version.Int64,
		}
		if corrections != nil {
			if err := json.Unmarshal(corrections, &record.Corrections); err != nil {
				return nil, err
			}
		}
		records = append(records, record)
	}
	return records, rows.Err()
}
