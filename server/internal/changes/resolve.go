package changes

import (
	"cmp"
	"time"
)

// resolution is what a push does to an account.
type resolution struct {
	// winners take new versions even when they are the stored records, so that
	// the device that lost pulls them again.
	winners []Record
	// storedAsSent is true when the device has nothing to learn from winners.
	storedAsSent bool
	growthBytes  int64
}

// resolveConflicts picks a winner for each pushed record. stored must hold the
// account's records for the pushed keys and for their songs.
func resolveConflicts(pushed []Record, stored map[Key]Record, now time.Time) resolution {
	result := resolution{storedAsSent: true}
	winners := make(map[Key]Record, len(pushed))
	var order []Key
	findCurrent := func(key Key) (Record, bool) {
		if record, found := winners[key]; found {
			return record, true
		}
		record, found := stored[key]
		return record, found
	}

	for _, sent := range pushed {
		current, exists := findCurrent(sent.Key)
		record, isStale := correctTimestamp(sent, current, now)
		if !record.UpdatedAt.Equal(sent.UpdatedAt) {
			result.storedAsSent = false
		}
		if song, _ := findCurrent(Key{Song, record.SongID}); song.Deleted {
			record, result.storedAsSent = song, false
		} else if isStale || (exists && !shouldReplace(record, current)) {
			record, result.storedAsSent = current, false
		}
		if _, seen := winners[record.Key]; !seen {
			order = append(order, record.Key)
		}
		winners[record.Key] = record
	}

	for _, key := range order {
		result.winners = append(result.winners, winners[key])
		result.growthBytes += winners[key].SizeBytes()
		if previous, exists := stored[key]; exists {
			result.growthBytes -= previous.SizeBytes()
		}
	}
	return result
}

func shouldReplace(pushed, current Record) bool {
	if pushed.isSongTombstone() != current.isSongTombstone() {
		return pushed.isSongTombstone()
	}
	return cmp.Or(pushed.UpdatedAt.Compare(current.UpdatedAt), cmp.Compare(pushed.DeviceID, current.DeviceID)) > 0
}
