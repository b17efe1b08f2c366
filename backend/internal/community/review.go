package community

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"quibble/backend/internal/devicesync"
)

// ReviewKind is the reason why changes wait for the user.
type ReviewKind string

// The kinds of reviews. ReviewRemoval concerns Quibble's records, and the others the site's.
const (
	ReviewFirstUpload ReviewKind = "firstUpload"
	ReviewBulkUpload  ReviewKind = "bulkUpload"
	ReviewRemoval     ReviewKind = "removal"
)

// ChangeCounts counts the changes to the records of one type.
type ChangeCounts struct {
	AddedCount, EditedCount, RemovedCount int
}

// Review is a row of community_reviews: a set of changes that waits for the user's decision.
type Review struct {
	LinkID uuid.UUID  `gorm:"primaryKey"`
	Kind   ReviewKind `gorm:"primaryKey"`
	// Digest identifies the set, so that a decision covers only what the user was shown.
	Digest     string
	Counts     map[devicesync.RecordType]ChangeCounts `gorm:"serializer:json"`
	IsApproved *bool
}

// TableName implements GORM's Tabler.
func (Review) TableName() string { return "community_reviews" }

// Decision is the user's answer to the Review with Digest. Declining leaves both sides as they are.
type Decision struct {
	Digest     string
	IsApproved bool
	// CredentialRef shows that the device has had the password. A ReviewRemoval does not need it.
	CredentialRef uuid.UUID
}

// DecideReview stores decision and starts the run that applies it.
// It returns ErrNotLinked, ErrReviewChanged or ErrPasswordRequired.
func (s *Service) DecideReview(ctx context.Context, userID uuid.UUID, decision Decision) error {
	linked, err := s.GetAccount(ctx, userID)
	if err != nil {
		return err
	}
	index := slices.IndexFunc(linked.Reviews, func(review Review) bool { return review.Digest == decision.Digest })
	if index < 0 {
		return ErrReviewChanged
	}
	review := linked.Reviews[index]
	hasCredentials := linked.CredentialRef != nil && *linked.CredentialRef == decision.CredentialRef
	if review.Kind != ReviewRemoval && !hasCredentials {
		return ErrPasswordRequired
	}
	err = s.getDB(ctx).Model(&review).Where("digest = ?", decision.Digest).Update("is_approved", decision.IsApproved).Error
	if err != nil {
		return fmt.Errorf("decide review %s: %w", decision.Digest, err)
	}
	return s.markDue(ctx, userID, map[string]any{})
}

// requestDecision shows review to the user. Once it is decided, it calls applyDecision for each of pairs.
func (r *run) requestDecision(
	ctx context.Context, review Review, pairs []*pair, applyDecision func(p *pair, isApproved bool),
) (isDecided bool, err error) {
	var stored Review
	if err := r.getDB(ctx).Find(&stored, "link_id = ? AND kind = ?", review.LinkID, review.Kind).Error; err != nil {
		return false, fmt.Errorf("load %s review: %w", review.Kind, err)
	}
	if stored.Digest != review.Digest {
		return false, r.getDB(ctx).Clauses(clause.OnConflict{UpdateAll: true}).Create(&review).Error
	}
	if stored.IsApproved == nil {
		return false, nil
	}
	for _, p := range pairs {
		applyDecision(p, *stored.IsApproved)
	}
	if err := r.saveSnapshots(ctx, pairs...); err != nil {
		return false, err
	}
	return true, r.deleteReview(ctx, review.Kind)
}

func (r *run) deleteReview(ctx context.Context, kind ReviewKind) error {
	if err := r.getDB(ctx).Delete(&Review{LinkID: r.link.ID, Kind: kind}).Error; err != nil {
		return fmt.Errorf("delete %s review: %w", kind, err)
	}
	return nil
}

func (r *run) buildReview(kind ReviewKind, pairs []*pair) Review {
	countsByType := map[devicesync.RecordType]ChangeCounts{}
	pairDigests := make([]string, len(pairs))
	for index, p := range pairs {
		counts := countsByType[p.key.Type]
		switch {
		case kind == ReviewRemoval || p.current.Local == nil:
			counts.RemovedCount++
		case p.current.Remote == nil && p.Base.Remote == nil:
			counts.AddedCount++
		default:
			counts.EditedCount++
		}
		countsByType[p.key.Type], pairDigests[index] = counts, computeDigest(p.key, p.current.Local)
	}
	slices.Sort(pairDigests)
	return Review{LinkID: r.link.ID, Kind: kind, Digest: computeDigest(kind, countsByType, pairDigests), Counts: countsByType}
}
