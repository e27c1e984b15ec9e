package httpapi

import (
	"errors"
	"fmt"
	"io"
	"net/http"

	"github.com/gin-gonic/gin"
)

var errIncompleteBody = errors.New("body did not arrive in full")

// readBody refuses a body over maxBytes, before reading it if its length is declared.
func readBody(c *gin.Context, maxBytes int64) ([]byte, error) {
	if c.Request.ContentLength > maxBytes {
		return nil, &http.MaxBytesError{Limit: maxBytes}
	}
	body, err := io.ReadAll(http.MaxBytesReader(c.Writer, c.Request.Body, maxBytes))
	if err != nil {
		return nil, fmt.Errorf("%w: %w", errIncompleteBody, err)
	}
	return body, nil
}
