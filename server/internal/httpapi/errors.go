package httpapi

import (
	"context"
	"errors"
	"fmt"
	"net/http"

	"github.com/gin-gonic/gin"

	"earsheet.app/server/internal/api"
	"earsheet.app/server/internal/changes"
	"earsheet.app/server/internal/identity"
	"earsheet.app/server/internal/lyrics"
)

const (
	retryAfterSeconds = "10"
	// nginx's convention for a client that disconnected, which is not a server error.
	statusClientClosedRequest = 499
)

var (
	errNoRoute        = errors.New("no such route")
	errRateLimited    = errors.New("too many requests from this address")
	errTooManyRecords = fmt.Errorf("records has more than %d items", changes.MaxBatchRecords)
)

// invalidRequestError has a message that is safe to return to the client.
type invalidRequestError struct{ error }

// A response carries the sentinel's message only. The wrapped cause goes to the log.
var errorResponses = []struct {
	sentinel error
	status   int
	code     api.ErrorCode
}{
	{changes.ErrInvalidCursor, http.StatusBadRequest, api.ErrorCodeInvalidRequest},
	{identity.ErrInvalidToken, http.StatusUnauthorized, api.ErrorCodeUnauthorized},
	{errNoRoute, http.StatusNotFound, api.ErrorCodeNotFound},
	{changes.ErrCursorExpired, http.StatusGone, api.ErrorCodeCursorExpired},
	{changes.ErrAccountDeleted, http.StatusGone, api.ErrorCodeAccountDeleted},
	{errTooManyRecords, http.StatusRequestEntityTooLarge, api.ErrorCodeTooLarge},
	{errRateLimited, http.StatusTooManyRequests, api.ErrorCodeRateLimited},
	{lyrics.ErrRecognitionFailed, http.StatusBadGateway, api.ErrorCodeRecognitionFailed},
	{lyrics.ErrQueueFull, http.StatusServiceUnavailable, api.ErrorCodeUnavailable},
	{identity.ErrUnavailable, http.StatusServiceUnavailable, api.ErrorCodeUnavailable},
	{changes.ErrStoreUnavailable, http.StatusServiceUnavailable, api.ErrorCodeUnavailable},
	{context.DeadlineExceeded, http.StatusGatewayTimeout, api.ErrorCodeTimeout},
	{errIncompleteBody, http.StatusGatewayTimeout, api.ErrorCodeTimeout},
}

// abortRequest ends the request. respondToErrors writes the response.
func abortRequest(c *gin.Context, err error) {
	_ = c.Error(err) // Returns its argument.
	c.Abort()
}

func respondToErrors(c *gin.Context) {
	c.Next()
	if len(c.Errors) == 0 || c.Writer.Written() {
		return
	}
	if errors.Is(c.Request.Context().Err(), context.Canceled) {
		c.Status(statusClientClosedRequest)
		return
	}
	status, body := describeError(c.Errors.Last().Err)
	if status == http.StatusTooManyRequests || status == http.StatusServiceUnavailable {
		c.Header("Retry-After", retryAfterSeconds)
	}
	c.JSON(status, body)
}

func describeError(err error) (int, api.ErrorBody) {
	if invalid, ok := errors.AsType[invalidRequestError](err); ok {
		return http.StatusBadRequest, api.ErrorBody{Code: api.ErrorCodeInvalidRequest, Message: invalid.Error()}
	}
	if tooLarge, ok := errors.AsType[*http.MaxBytesError](err); ok {
		message := fmt.Sprintf("body exceeds %d bytes", tooLarge.Limit)
		return http.StatusRequestEntityTooLarge, api.ErrorBody{Code: api.ErrorCodeTooLarge, Message: message}
	}
	for _, response := range errorResponses {
		if errors.Is(err, response.sentinel) {
			return response.status, api.ErrorBody{Code: response.code, Message: response.sentinel.Error()}
		}
	}
	return http.StatusInternalServerError, api.ErrorBody{Code: api.ErrorCodeInternal, Message: "internal error"}
}
