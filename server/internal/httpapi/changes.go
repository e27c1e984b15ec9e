package httpapi

import (
	"context"
	"encoding/json"
	"errors"
	"net/http"
	"strings"
	"time"

	"github.com/gin-gonic/gin"

	"earsheet.app/server/internal/api"
	"earsheet.app/server/internal/changes"
	"earsheet.app/server/internal/identity"
)

const (
	maxBatchBytes = 4 << 20
	storeTimeout  = 20 * time.Second
)

func (h *handlers) PullChanges(c *gin.Context, params api.PullChangesParams) {
	owner, since, err := h.identifyCaller(c, params.XAccountProvider, params.Since)
	if err != nil {
		abortRequest(c, err)
		return
	}
	ctx, cancel := context.WithTimeout(c.Request.Context(), storeTimeout)
	defer cancel()
	page, err := h.changes.Pull(ctx, owner, since)
	if err != nil {
		abortRequest(c, err)
		return
	}
	c.PureJSON(http.StatusOK, encodePage(page))
}

func (h *handlers) PushChanges(c *gin.Context, params api.PushChangesParams) {
	owner, since, err := h.identifyCaller(c, params.XAccountProvider, params.Since)
	if err != nil {
		abortRequest(c, err)
		return
	}
	records, err := readBatch(c)
	if err != nil {
		abortRequest(c, err)
		return
	}
	ctx, cancel := context.WithTimeout(c.Request.Context(), storeTimeout)
	defer cancel()
	result, err := h.changes.Push(ctx, owner, since, records)
	if err != nil {
		abortRequest(c, err)
		return
	}
	c.JSON(http.StatusOK, encodePushResult(result))
}

func (h *handlers) DeleteAccount(c *gin.Context, params api.DeleteAccountParams) {
	owner, err := h.authenticate(c, params.XAccountProvider)
	if err != nil {
		abortRequest(c, err)
		return
	}
	ctx, cancel := context.WithTimeout(c.Request.Context(), storeTimeout)
	defer cancel()
	if err := h.changes.DeleteAccount(ctx, owner); err != nil {
		abortRequest(c, err)
		return
	}
	c.Status(http.StatusNoContent)
}

func (h *handlers) authenticate(c *gin.Context, provider api.AccountProvider) (identity.Identity, error) {
	verifier, isSupported := h.verifiers[identity.Provider(provider)]
	token, isBearer := strings.CutPrefix(c.GetHeader("Authorization"), "Bearer ")
	if !isSupported || !isBearer || token == "" {
		return identity.Identity{}, identity.ErrInvalidToken
	}
	ctx, cancel := context.WithTimeout(c.Request.Context(), storeTimeout)
	defer cancel()
	return verifier.VerifyToken(ctx, token)
}

// identifyCaller returns the caller's identity and position in its history.
func (h *handlers) identifyCaller(c *gin.Context, provider api.AccountProvider, since string) (identity.Identity, changes.Cursor, error) {
	owner, err := h.authenticate(c, provider)
	if err != nil {
		return identity.Identity{}, changes.Cursor{}, err
	}
	cursor, err := changes.ParseCursor(since)
	return owner, cursor, err
}

func readBatch(c *gin.Context) ([]changes.Record, error) {
	body, err := readBody(c, maxBatchBytes)
	if err != nil {
		return nil, err
	}
	var batch api.ChangeBatch
	if json.Unmarshal(body, &batch) != nil || batch.Records == nil {
		return nil, invalidRequestError{errors.New("body must be a JSON object with a records array")}
	}
	if len(batch.Records) > changes.MaxBatchRecords {
		return nil, errTooManyRecords
	}
	records := make([]changes.Record, len(batch.Records))
	for index, encoded := range batch.Records {
		records[index] = decodeRecord(encoded)
	}
	return records, nil
}

// decodeRecord returns the zero Record for malformed JSON, which the service then rejects.
func decodeRecord(encoded json.RawMessage) changes.Record {
	var decoded api.SyncRecord
	if json.Unmarshal(encoded, &decoded) != nil {
		return changes.Record{}
	}
	record := changes.Record{
		Key:       changes.Key{Type: changes.RecordType(decoded.Type), ID: decoded.ID},
		UpdatedAt: decoded.UpdatedAt,
		DeviceID:  decoded.DeviceID,
		Deleted:   decoded.Deleted,
		Data:      decoded.Data,
	}
	if decoded.SongID != nil {
		record.SongID = *decoded.SongID
	}
	return record
}

func encodePage(page changes.Page) api.ChangePage {
	records := make([]api.SyncRecord, len(page.Records))
	for index, record := range page.Records {
		records[index] = api.SyncRecord{
			Type:      api.RecordType(record.Type),
			ID:        record.ID,
			SongID:    convertEmptyToNil(record.SongID),
			UpdatedAt: record.UpdatedAt.UTC(),
			DeviceID:  record.DeviceID,
			Deleted:   record.Deleted,
			Data:      record.Data,
		}
	}
	return api.ChangePage{Records: records, Cursor: page.Cursor.String(), HasMore: page.HasMore}
}

func encodePushResult(result changes.PushResult) api.PushResult {
	rejected := make([]api.Rejection, len(result.Rejected))
	for position, rejection := range result.Rejected {
		reason := api.RejectionReasonInvalid
		if errors.Is(rejection.Err, changes.ErrStorageFull) {
			reason = api.RejectionReasonStorageFull
		}
		rejected[position] = api.Rejection{Index: rejection.Index, Reason: reason, Message: rejection.Err.Error()}
	}
	return api.PushResult{Cursor: result.Cursor.String(), Rejected: rejected}
}
