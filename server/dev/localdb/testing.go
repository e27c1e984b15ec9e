package localdb

import (
	"testing"

	"github.com/stretchr/testify/require"
)

// CreateForTest returns the URL of a database that lasts as long as the test.
// Without PostgreSQL the test fails.
func CreateForTest(t *testing.T) string {
	t.Helper()
	databaseURL, drop, err := CreateTemporary(t.Context())
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, drop()) })
	return databaseURL
}
