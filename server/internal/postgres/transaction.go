package postgres

import (
	"time"

	"github.com/jackc/pgx/v5/pgtype"
	"gorm.io/gorm"

	"earsheet.app/server/internal/changes"
)

// transaction implements changes.Transaction. Its statements take one array per
// column, so each is prepared once whatever the number of records.
type transaction struct {
	orm       *gorm.DB
	accountID int64
}

// LIMIT keeps the planner from scanning the whole account in place of one index lookup per key.
const findRecordsQuery = `
SELECT ` + recordColumns + `
FROM unnest(?::text[], ?::text[]) AS k (type, id),
LATERAL (SELECT * FROM records WHERE id = k.id AND type = k.type AND account_id = ? LIMIT 1) r`

const saveRecordsQuery = `
INSERT INTO records (account_id, type, id, song_id, updated_at, device_id, deleted, data, version, corrections)
SELECT ?::bigint, type, id, nullif(song_id, ''), updated_at, device_id, deleted, data, version, corrections
FROM unnest(?::text[], ?::text[], ?::text[], ?::timestamptz[], ?::text[], ?::boolean[], ?::text[], ?::bigint[], ?::jsonb[])
    AS pushed (type, id, song_id, updated_at, device_id, deleted, data, version, corrections)
ON CONFLICT (id, type, account_id) DO UPDATE SET
    song_id = excluded.song_id, updated_at = excluded.updated_at, device_id = excluded.device_id,
    deleted = excluded.deleted, data = excluded.data, version = excluded.version,
    corrections = excluded.corrections`

const deleteChildrenQuery = `
WITH removed AS (DELETE FROM records WHERE account_id = ? AND song_id = ANY(?::text[]) RETURNING data)
SELECT coalesce(sum(octet_length(data) + ?), 0) FROM removed`

func (t transaction) FindRecords(keys []changes.Key) ([]changes.Record, error) {
	return scanRecords(t.orm.Raw(findRecordsQuery,
		buildArray(keys, func(k changes.Key) string { return string(k.Type) }),
		buildArray(keys, func(k changes.Key) string { return k.ID }),
		t.accountID,
	))
}

func (t transaction) SaveRecords(records []changes.Record) error {
	return t.orm.Exec(saveRecordsQuery,
		t.accountID,
		buildArray(records, func(r changes.Record) string { return string(r.Type) }),
		buildArray(records, func(r changes.Record) string { return r.ID }),
		buildArray(records, func(r changes.Record) string { return r.SongID }),
		buildArray(records, func(r changes.Record) time.Time { return r.UpdatedAt }),
		buildArray(records, func(r changes.Record) string { return r.DeviceID }),
		buildArray(records, func(r changes.Record) bool { return r.Deleted }),
		buildArray(records, func(r changes.Record) string { return string(r.Data) }),
		buildArray(records, func(r changes.Record) int64 { return r.Version }),
		buildArray(records, func(r changes.Record) []changes.Correction { return r.Corrections }),
	).Error
}

func (t transaction) DeleteChildren(songIDs []string) (int64, error) {
	var freedBytes int64
	ids := buildArray(songIDs, func(id string) string { return id })
	err := t.orm.Raw(deleteChildrenQuery, t.accountID, ids, changes.EnvelopeBytes).Scan(&freedBytes).Error
	return freedBytes, err
}

func (t transaction) SaveAccount(updated changes.Account) error {
	return t.orm.Model(&account{ID: t.accountID}).
		Updates(map[string]any{"version": updated.Head.Version, "stored_bytes": updated.StoredBytes}).Error
}

// buildArray returns one PostgreSQL array parameter. GORM would expand a plain slice into a list.
func buildArray[Item, Element any](items []Item, getElement func(Item) Element) pgtype.Array[Element] {
	elements := make([]Element, len(items))
	for index, item := range items {
		elements[index] = getElement(item)
	}
	dimension := pgtype.ArrayDimension{Length: int32(len(items)), LowerBound: 1} //nolint:gosec // Bounded by MaxBatchRecords.
	return pgtype.Array[Element]{Elements: elements, Dims: []pgtype.ArrayDimension{dimension}, Valid: true}
}
