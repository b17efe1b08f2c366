package community

import (
	"context"
	"fmt"
	"reflect"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"quibble/backend/internal/devicesync"
)

const snapshotBatchSize = 1000

// snapshot is the state of a record that is stored between runs. Its pointers and maps are replaced, never modified.
type snapshot struct {
	LinkID uuid.UUID
	// RemoteID is the site's id of a play.
	RemoteID string `json:",omitempty"`
	// Base holds the sides at the last sync.
	Base sides
	// Rows are the site's rows of the record in the latest listing that was accepted.
	Rows rowVersions `json:",omitempty"`
	// UnverifiedSince is when listings began to lack one of Rows, or Write.
	UnverifiedSince time.Time `json:",omitzero"`
	// UnverifiedRows are the rows that were listed at UnverifiedSince. A listing that lacks one of them resets it.
	UnverifiedRows rowVersions `json:",omitempty"`
	// Write is stored before it is sent, and stays until a listing shows its outcome.
	Write *write `json:",omitempty"`
	// ApprovedDigest identifies the local content that the user has agreed to send.
	ApprovedDigest string   `json:",omitempty"`
	Failure        *failure `json:",omitempty"`
}

// write is an upload that the site may have applied.
type write struct {
	PreviousRemote *content
	// Result is the base once the write is applied.
	Result         sides
	IsAcknowledged bool
}

// rowVersions maps the id of a row on the site to its lastmodified, which is empty for a play.
type rowVersions map[string]string

// includesRows reports whether v has every row of earlier, in the same version or a later one.
func (v rowVersions) includesRows(earlier rowVersions) bool {
	for rowID, earlierVersion := range earlier {
		if version, isListed := v[rowID]; !isListed || version < earlierVersion {
			return false
		}
	}
	return true
}

// snapshotRow is a row of community_snapshots.
type snapshotRow struct {
	UserID   uuid.UUID `gorm:"primaryKey"`
	MemberID string    `gorm:"primaryKey"`
	devicesync.Key
	Data snapshot `gorm:"serializer:json"`
}

// TableName implements GORM's Tabler.
func (snapshotRow) TableName() string { return "community_snapshots" }

type snapshotsByKey map[devicesync.Key]snapshot

func (r *run) loadSnapshots(ctx context.Context) (snapshotsByKey, error) {
	var rows []snapshotRow
	if err := r.getDB(ctx).Find(&rows, "user_id = ? AND member_id = ?", r.link.UserID, r.link.MemberID).Error; err != nil {
		return nil, fmt.Errorf("load snapshots: %w", err)
	}
	snapshots := make(snapshotsByKey, len(rows))
	for _, row := range rows {
		snapshots[row.Key] = row.Data
	}
	return snapshots, nil
}

// saveSnapshots stores the snapshots of pairs that have changed. It outlasts ctx, since they record effects
// that have already happened.
func (r *run) saveSnapshots(ctx context.Context, pairs ...*pair) error {
	var rows []snapshotRow
	for _, p := range pairs {
		if !reflect.DeepEqual(p.snapshot, p.storedSnapshot) {
			rows = append(rows, snapshotRow{r.link.UserID, r.link.MemberID, p.key, p.snapshot})
			p.storedSnapshot = p.snapshot
		}
	}
	if len(rows) == 0 {
		return nil
	}
	err := r.getDB(context.WithoutCancel(ctx)).Clauses(clause.OnConflict{UpdateAll: true}).CreateInBatches(rows, snapshotBatchSize).Error
	if err != nil {
		return fmt.Errorf("save %d snapshots: %w", len(rows), err)
	}
	return nil
}
