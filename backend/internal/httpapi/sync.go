package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"quibble/backend/api"
	"quibble/backend/internal/apperror"
	"quibble/backend/internal/devicesync"
	"quibble/backend/internal/optional"
)

func (h *handlers) SyncRecords(c *gin.Context) {
	body, ok := bindJSON[api.SyncRequest](c)
	if !ok {
		return
	}
	changes := mapSlice(optional.GetValue(body.Changes), fromAPISyncChange)
	reply, err := h.Sync.ExchangeChanges(c.Request.Context(), GetCaller(c), devicesync.Request{
		OwnerID: optional.GetValue(body.UserID),
		Cursor:  optional.GetValue(body.Cursor),
		Changes: changes,
	})
	if err != nil {
		AbortWithError(c, err)
		return
	}
	h.Community.ScheduleSync(c.Request.Context(), GetCaller(c).ID, changes)
	c.JSON(http.StatusOK, api.SyncReply{
		Results: mapSlice(reply.Results, toAPISyncResult),
		Records: mapSlice(reply.Records, toAPISyncRecord),
		Cursor:  reply.Cursor,
		HasMore: reply.HasMore,
	})
}

func (h *handlers) UploadPlayPhoto(c *gin.Context, playID api.RecordUUID, order int, params api.UploadPlayPhotoParams) {
	data, err := c.GetRawData()
	if err != nil {
		AbortWithError(c, newRequestError(err))
		return
	}
	upload := devicesync.PhotoUpload{PlayID: playID, Order: order, PhotoID: params.PhotoID, JPEG: data}
	if err := h.Sync.StorePhoto(c.Request.Context(), GetCaller(c).ID, upload); err != nil {
		AbortWithError(c, err)
		return
	}
	c.Status(http.StatusNoContent)
}

func (h *handlers) GetPlayPhoto(c *gin.Context, photoID api.RecordUUID) {
	data, err := h.Sync.ReadPhoto(c.Request.Context(), GetCaller(c).ID, photoID)
	if err != nil {
		AbortWithError(c, err)
		return
	}
	c.Header("Cache-Control", "no-store")
	c.Data(http.StatusOK, "image/jpeg", data)
}

func (h *handlers) EraseQuestion(c *gin.Context, questionID uuid.UUID) {
	if err := h.Questions.EraseText(c.Request.Context(), GetCaller(c).ID, questionID); err != nil {
		AbortWithError(c, err)
		return
	}
	c.Status(http.StatusNoContent)
}

func fromAPISyncChange(change api.SyncChange) devicesync.Change {
	return devicesync.Change{
		Key:         devicesync.Key{Type: devicesync.RecordType(change.Type), ID: change.ID},
		ChangeID:    change.ChangeID,
		BaseVersion: change.BaseVersion,
		Data:        change.Data,
	}
}

func toAPISyncResult(result devicesync.Result) api.SyncResult {
	if result.Err == nil {
		return api.SyncResult{Version: &result.Version}
	}
	appError := apperror.From(result.Err)
	return api.SyncResult{Error: &api.Error{Code: appError.Code, Message: appError.Message}}
}

func toAPISyncRecord(record devicesync.Record) api.SyncRecord {
	converted := api.SyncRecord{
		Type:        api.RecordType(record.Type),
		ID:          record.ID,
		Version:     record.Version,
		EditVersion: record.EditVersion,
		Data:        record.Data,
	}
	if conflict := record.CommunityConflict; conflict != nil {
		converted.CommunityConflict = &api.CommunityConflict{Data: conflict.Data}
	}
	return converted
}
