package devicesync

import (
	"encoding/json"

	"github.com/google/uuid"
)

// RecordType selects the schema of a record's data.
type RecordType string

// The types of records. Only the server writes TypePhoto.
const (
	TypeGame           RecordType = "game"
	TypePlayer         RecordType = "player"
	TypePlay           RecordType = "play"
	TypePhoto          RecordType = "photo"
	TypeCollectionItem RecordType = "collectionItem"
	TypeWishlistItem   RecordType = "wishlistItem"
	TypeQuestion       RecordType = "question"
)

// Key identifies a record among those of one user.
type Key struct {
	Type RecordType `gorm:"primaryKey"`
	ID   string     `gorm:"primaryKey"`
}

// Record is a row of sync_records.
type Record struct {
	UserID uuid.UUID `gorm:"primaryKey"`
	Key
	Version int
	// EditVersion is the last version that was not an annotation.
	EditVersion int
	// Data is JSON, or nil in a tombstone.
	Data              []byte
	CommunityConflict *CommunityConflict `gorm:"serializer:json"`
	ByteCount         int
}

// TableName implements GORM's Tabler.
func (Record) TableName() string { return "sync_records" }

// CommunityConflict is BoardGameGeek's version of a record that changed on both sides.
type CommunityConflict struct {
	// Data is nil when BoardGameGeek's version is a deletion.
	Data json.RawMessage `json:"data,omitempty"`
}

// Change replaces or deletes one record, provided that the record is still at BaseVersion.
type Change struct {
	Key
	// ChangeID identifies the change across retries.
	ChangeID uuid.UUID
	// BaseVersion is 0 for a record that has never existed.
	BaseVersion int
	// Data is JSON, or nil to delete the record.
	Data []byte

	// isAnnotation marks a change that alters nothing that a user edits. Devices rebase their edits on it.
	isAnnotation      bool
	communityConflict *CommunityConflict
	encodingError     error
}

// Result is the outcome of one Change.
type Result struct {
	// Version is the version that the change produced, or 0 when Err is set.
	Version int
	// Err is ErrVersionConflict, ErrBackupFull, or an error with the code invalidRecord.
	Err error
}

func (c Change) countBytes() int {
	if c.communityConflict == nil {
		return len(c.Data)
	}
	return len(c.Data) + len(c.communityConflict.Data)
}
