package changes

import (
	"errors"
	"fmt"
	"strconv"
	"strings"
)

var (
	// ErrInvalidCursor means that the server did not issue the cursor.
	ErrInvalidCursor = errors.New("since is not a cursor")
	// ErrCursorExpired means that the database was restored after the cursor was issued.
	ErrCursorExpired = errors.New("cursor predates a restored backup")
	// ErrAccountDeleted means that the cursor's account no longer exists.
	ErrAccountDeleted = errors.New("cursor belongs to a deleted account")
)

// Cursor is a position in one account's history. The zero value is the start.
type Cursor struct {
	Epoch     string
	AccountID int64 // Zero until the account's first push.
	Version   int64
}

// ParseCursor reverses String, and reads the empty string as the start.
func ParseCursor(text string) (Cursor, error) {
	if text == "" {
		return Cursor{}, nil
	}
	parts := strings.Split(text, ".")
	if len(parts) != 3 || parts[0] == "" {
		return Cursor{}, ErrInvalidCursor
	}
	accountID, accountErr := strconv.ParseInt(parts[1], 10, 64)
	version, versionErr := strconv.ParseInt(parts[2], 10, 64)
	if accountErr != nil || versionErr != nil || version < 0 {
		return Cursor{}, ErrInvalidCursor
	}
	return Cursor{Epoch: parts[0], AccountID: accountID, Version: version}, nil
}

func (c Cursor) String() string {
	return fmt.Sprintf("%s.%d.%d", c.Epoch, c.AccountID, c.Version)
}

// checkAgainst reports whether c lies in the history that ends at head.
func (c Cursor) checkAgainst(head Cursor) error {
	switch {
	case c.Epoch != "" && c.Epoch != head.Epoch:
		return ErrCursorExpired
	case c.AccountID != 0 && c.AccountID != head.AccountID:
		return ErrAccountDeleted
	case c.Version > head.Version:
		return ErrCursorExpired
	default:
		return nil
	}
}

func (c Cursor) withVersion(version int64) Cursor {
	c.Version = version
	return c
}
