package httpapi

import (
	"errors"
	"net/http"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"quibble/backend/api"
	"quibble/backend/internal/community"
	"quibble/backend/internal/devicesync"
	"quibble/backend/internal/optional"
)

func (h *handlers) GetCommunityState(c *gin.Context) {
	h.writeCommunityState(c, nil)
}

func (h *handlers) LinkCommunityAccount(c *gin.Context) {
	body, ok := bindJSON[api.CommunityLinkRequest](c)
	if !ok {
		return
	}
	credentialRef, err := h.Community.LinkAccount(c.Request.Context(), GetCaller(c), body.Username, optional.GetValue(body.Password))
	if err != nil {
		AbortWithError(c, err)
		return
	}
	h.writeCommunityState(c, credentialRef)
}

func (h *handlers) UnlinkCommunityAccount(c *gin.Context) {
	if err := h.Community.UnlinkAccount(c.Request.Context(), GetCaller(c).ID); err != nil {
		AbortWithError(c, err)
		return
	}
	h.writeCommunityState(c, nil)
}

func (h *handlers) StartCommunitySync(c *gin.Context) {
	if err := h.Community.StartSync(c.Request.Context(), GetCaller(c).ID); err != nil {
		AbortWithError(c, err)
		return
	}
	h.writeCommunityState(c, nil)
}

func (h *handlers) DecideCommunityReview(c *gin.Context, reviewID string) {
	body, ok := bindJSON[api.CommunityDecision](c)
	if !ok {
		return
	}
	decision := community.Decision{Digest: reviewID, IsApproved: body.IsApproved, CredentialRef: optional.GetValue(body.CredentialRef)}
	if err := h.Community.DecideReview(c.Request.Context(), GetCaller(c).ID, decision); err != nil {
		AbortWithError(c, err)
		return
	}
	h.writeCommunityState(c, nil)
}

func (h *handlers) writeCommunityState(c *gin.Context, credentialRef *uuid.UUID) {
	state := api.Community{IsAvailable: h.Community.IsAvailable(), CredentialRef: credentialRef}
	linked, err := h.Community.GetAccount(c.Request.Context(), GetCaller(c).ID)
	if err == nil {
		state.Account = new(toAPILinkedAccount(linked))
	} else if !errors.Is(err, community.ErrNotLinked) {
		AbortWithError(c, err)
		return
	}
	c.JSON(http.StatusOK, state)
}

func toAPILinkedAccount(linked community.Account) api.LinkedAccount {
	converted := api.LinkedAccount{
		Username:       linked.Username,
		Status:         api.LinkedAccountStatus(linked.Status),
		CanUpload:      linked.CredentialRef != nil,
		Revision:       linked.Revision,
		SyncedCounts:   mapByRecordType(linked.Summary.SyncedCounts, func(count int) int { return count }),
		PendingCount:   linked.Summary.PendingCount,
		MissingCount:   linked.Summary.MissingCount,
		Reviews:        mapSlice(linked.Reviews, toAPICommunityReview),
		RejectionCount: linked.Summary.RejectionCount,
		Rejections:     mapSlice(linked.Summary.Rejections, toAPICommunityRejection),
	}
	if linked.LastSyncAt != nil {
		converted.LastSyncAt = new(linked.LastSyncAt.UTC())
	}
	if progress := linked.ActiveProgress; progress != nil {
		converted.Progress = &api.CommunityProgress{
			Phase: api.CommunityProgressPhase(progress.Phase), DoneCount: progress.DoneCount, TotalCount: progress.TotalCount,
		}
	}
	return converted
}

func toAPICommunityReview(review community.Review) api.CommunityReview {
	convertCounts := func(counts community.ChangeCounts) api.CommunityChangeCounts {
		return api.CommunityChangeCounts(counts)
	}
	return api.CommunityReview{ID: review.Digest, Kind: api.CommunityReviewKind(review.Kind), Counts: mapByRecordType(review.Counts, convertCounts)}
}

func toAPICommunityRejection(rejection community.Rejection) api.CommunityRejection {
	return api.CommunityRejection{
		Type:     api.RecordType(rejection.Type),
		ID:       rejection.ID,
		GameName: rejection.GameName,
		PlayedAt: optional.OmitZero(rejection.PlayedAt),
		Reason:   api.CommunityRejectionReason(rejection.Reason),
		Message:  optional.OmitZero(rejection.Message),
	}
}

func mapByRecordType[From, To any](values map[devicesync.RecordType]From, convert func(From) To) map[string]To {
	converted := make(map[string]To, len(values))
	for recordType, value := range values {
		converted[string(recordType)] = convert(value)
	}
	return converted
}
