package changes

import (
	"encoding/json"
	"errors"
	"fmt"
	"strings"
	"time"
	"unicode/utf8"
)

// RecordType is the kind of thing that a record describes.
type RecordType string

// The synced record types.
const (
	Song        RecordType = "song"
	Line        RecordType = "line"
	Word        RecordType = "word"
	Placement   RecordType = "placement"
	Folder      RecordType = "folder"
	Entitlement RecordType = "entitlement"
)

const (
	maxIDBytes      = 128
	maxDataBytes    = 64 << 10
	maxStringLength = 10_000

	// EnvelopeBytes is what a record costs an account besides its data.
	EnvelopeBytes = 400
)

// Key identifies a record within an account.
type Key struct {
	Type RecordType
	ID   string
}

// Record is an envelope that the server resolves, and data that only the app interprets.
type Record struct {
	Key
	SongID    string // Empty unless the record is a song's child.
	UpdatedAt time.Time
	DeviceID  string
	Deleted   bool
	Data      json.RawMessage
	Version   int64 // Position in the account's history, assigned by the server.
	// Corrections has at most one entry per device, the most recent first.
	Corrections []Correction
}

// SizeBytes is what the record counts against the account's quota.
func (r Record) SizeBytes() int64 {
	return EnvelopeBytes + int64(len(r.Data))
}

func (r Record) isSongTombstone() bool {
	return r.Type == Song && r.Deleted
}

// validate's messages name the field and never quote its content.
func (r Record) validate() error {
	switch r.Type {
	case Line, Word, Placement:
		if err := validateID("songId", r.SongID); err != nil {
			return err
		}
	case Song, Folder, Entitlement:
		if r.SongID != "" {
			return fmt.Errorf("songId must be null for type %s", r.Type)
		}
	default:
		return errors.New("record is malformed or has an unknown type")
	}
	if r.UpdatedAt.Before(time.Unix(0, 0)) {
		return errors.New("updatedAt is missing or before 1970")
	}
	return errors.Join(validateID("id", r.ID), validateID("deviceId", r.DeviceID), validateData(r.Data))
}

func validateID(field, id string) error {
	if id == "" || len(id) > maxIDBytes || strings.ContainsRune(id, 0) {
		return fmt.Errorf("%s must have 1 to %d bytes and no NUL", field, maxIDBytes)
	}
	return nil
}

func validateData(data json.RawMessage) error {
	if len(data) > maxDataBytes {
		return fmt.Errorf("data has %d bytes, and the limit is %d", len(data), maxDataBytes)
	}
	var fields map[string]any
	if !utf8.Valid(data) || json.Unmarshal(data, &fields) != nil || fields == nil {
		return errors.New("data must be a JSON object in UTF-8")
	}
	return validateStrings(fields)
}

func validateStrings(value any) error {
	switch value := value.(type) {
	case string:
		if strings.ContainsRune(value, 0) {
			return errors.New("data contains a NUL character")
		}
		if utf8.RuneCountInString(value) > maxStringLength {
			return fmt.Errorf("data contains a string over %d characters", maxStringLength)
		}
	case []any:
		for _, item := range value {
			if err := validateStrings(item); err != nil {
				return err
			}
		}
	case map[string]any:
		for name, item := range value {
			if err := errors.Join(validateStrings(name), validateStrings(item)); err != nil {
				return err
			}
		}
	}
	return nil
}

// purgeContent returns the data that a deleted record keeps. A line or word
// keeps its position, so that devices can attach its orphans to a neighbor.
func purgeContent(record Record) (json.RawMessage, error) {
	var position struct {
		LineID *string  `json:"lineId,omitempty"`
		Index  *float64 `json:"index,omitempty"`
	}
	if record.Type == Line || record.Type == Word {
		if json.Unmarshal(record.Data, &position) != nil {
			return nil, errors.New("data.lineId must be a string and data.index a number")
		}
	}
	return json.Marshal(position)
}
