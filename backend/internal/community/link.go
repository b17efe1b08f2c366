package community

import (
	"time"

	"github.com/google/uuid"
)

// Status is the outcome of a link's latest run.
type Status string

// The statuses of a link.
const (
	StatusOK          Status = "ok"
	StatusAuthFailed  Status = "authFailed"
	StatusUnreachable Status = "unreachable"
)

// Phase is a stage of a run.
type Phase string

// The phases, in order.
const (
	PhaseQueued     Phase = "queued"
	PhaseCollection Phase = "collection"
	PhasePlays      Phase = "plays"
	PhaseUpload     Phase = "upload"
)

// Progress is the position of a run. TotalCount is 0 while it is unknown.
type Progress struct {
	Phase                 Phase
	DoneCount, TotalCount int
}

// Link is a row of community_links: a user's connection to a member of the site.
type Link struct {
	UserID uuid.UUID `gorm:"primaryKey"`
	// ID lasts until the user unlinks.
	ID       uuid.UUID
	MemberID string
	Username string
	// CredentialRef identifies the latest login. It is nil for a link that only imports.
	CredentialRef     *uuid.UUID
	EncryptedSession  []byte
	Status            Status
	IsUploadConfirmed bool
	// Revision increases whenever a run changes the user's records.
	Revision        int
	ManualSyncCount int
	// FailureCount is the number of consecutive runs that ended as StatusUnreachable.
	FailureCount   int
	Progress       Progress `gorm:"serializer:json"`
	Summary        Summary  `gorm:"serializer:json"`
	LastSyncAt     *time.Time
	StartedAt      time.Time
	DueAt          *time.Time
	LeaseID        *uuid.UUID
	LeaseExpiresAt *time.Time
}

// TableName implements GORM's Tabler.
func (Link) TableName() string { return "community_links" }

// getActiveProgress returns nil unless a run is in progress or due at now.
func (l Link) getActiveProgress(now time.Time) *Progress {
	switch {
	case l.LeaseID != nil:
		return &l.Progress
	case l.DueAt != nil && !l.DueAt.After(now):
		return &Progress{Phase: PhaseQueued}
	default:
		return nil
	}
}
