package changes

import (
	"time"
)

const (
	maxClockSkew = 5 * time.Minute
	// A user's edit advances a record's timestamp by at least this much. An
	// automatic write, such as late lyrics, advances it by 1 ms.
	minUserEditStep = 10 * time.Millisecond
	maxCorrections  = 4
)

// Correction remembers a timestamp that the server replaced. Its device keeps
// that timestamp until it pulls the record, and may build on it meanwhile.
type Correction struct {
	DeviceID string `json:"deviceId"`
	SentAtMs int64  `json:"sentAtMs"`
}

// correctTimestamp returns pushed with the timestamp by which it competes with
// current. isStale means that it must lose whatever its timestamp.
func correctTimestamp(pushed, current Record, now time.Time) (corrected Record, isStale bool) {
	pushed.Corrections = current.Corrections
	// A repeated push or an automatic write must not get the present time, with
	// which it would beat the edits that other devices have made since.
	if step, found := findStepSinceCorrection(pushed); found && step < minUserEditStep {
		if step == 0 || current.DeviceID != pushed.DeviceID {
			return pushed, true
		}
		return replaceTimestamp(pushed, current.UpdatedAt.Add(step)), false
	}
	if !pushed.UpdatedAt.After(now.Add(maxClockSkew)) {
		return pushed, false
	}
	// current may itself be a few minutes ahead, and the edit must still beat it.
	if earliest := current.UpdatedAt.Add(minUserEditStep); earliest.After(now) {
		return replaceTimestamp(pushed, earliest), false
	}
	return replaceTimestamp(pushed, now), false
}

// findStepSinceCorrection returns how far record's timestamp follows the last
// one that the server replaced for the same device.
func findStepSinceCorrection(record Record) (time.Duration, bool) {
	for _, correction := range record.Corrections {
		step := record.UpdatedAt.Sub(time.UnixMilli(correction.SentAtMs))
		if correction.DeviceID == record.DeviceID && step >= 0 {
			return step, true
		}
	}
	return 0, false
}

func replaceTimestamp(record Record, timestamp time.Time) Record {
	corrections := []Correction{{DeviceID: record.DeviceID, SentAtMs: record.UpdatedAt.UnixMilli()}}
	for _, correction := range record.Corrections {
		if correction.DeviceID != record.DeviceID && len(corrections) < maxCorrections {
			corrections = append(corrections, correction)
		}
	}
	record.Corrections = corrections
	record.UpdatedAt = timestamp
	return record
}
