package devicesync

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"

	"github.com/google/uuid"
)

// Entry is a decoded record.
type Entry[V Value] struct {
	Key
	Version int
	// Value is nil for a deleted record.
	Value *V
	// HasConflict is true from a NewConflict change until the user has chosen a version.
	HasConflict bool
}

// ListEntries returns the records of type V, deleted ones included, oldest first.
func ListEntries[V Value](ctx context.Context, service *Service, userID uuid.UUID) ([]Entry[V], error) {
	var zero V
	recordType := zero.Key().Type
	var records []Record
	err := service.deps.DB.WithContext(ctx).Order("version").Find(&records, "user_id = ? AND type = ?", userID, recordType).Error
	if err != nil {
		return nil, fmt.Errorf("list %s records of user %s: %w", recordType, userID, err)
	}
	entries := make([]Entry[V], len(records))
	for index, record := range records {
		value, err := decodeValue[V](record)
		if err != nil {
			return nil, err
		}
		entries[index] = Entry[V]{Key: record.Key, Version: record.Version, Value: value, HasConflict: record.CommunityConflict != nil}
	}
	return entries, nil
}

// NewUpsert returns the change that stores value. It also clears the record's conflict.
func NewUpsert[V Value](value V, baseVersion int) Change {
	data, err := encodeValue(&value)
	return Change{Key: value.Key(), ChangeID: uuid.New(), BaseVersion: baseVersion, Data: data, encodingError: err}
}

// NewDeletion returns the change that deletes the record with key.
func NewDeletion(key Key, baseVersion int) Change {
	return Change{Key: key, ChangeID: uuid.New(), BaseVersion: baseVersion}
}

// NewRemoteIDChange returns the change that sets the remoteId of play, which must be the value at baseVersion.
// Unlike NewUpsert, it does not conflict with an edit that a device has yet to send.
func NewRemoteIDChange(play Play, baseVersion int, remoteID string) Change {
	play.RemoteID = &remoteID
	change := NewUpsert(play, baseVersion)
	change.isAnnotation = true
	return change
}

// NewConflict returns the change that makes devices offer a choice between entry and communityValue,
// which is nil for a deletion. The choice arrives as a later version whose HasConflict is false.
func NewConflict[V Value](entry Entry[V], communityValue *V) Change {
	data, dataErr := encodeValue(entry.Value)
	communityData, communityErr := encodeValue(communityValue)
	return Change{
		Key: entry.Key, ChangeID: uuid.New(), BaseVersion: entry.Version, Data: data,
		isAnnotation:      true,
		communityConflict: &CommunityConflict{Data: communityData},
		encodingError:     errors.Join(dataErr, communityErr),
	}
}

func encodeValue[V Value](value *V) ([]byte, error) {
	if value == nil {
		return nil, nil
	}
	return json.Marshal(value)
}

func decodeValue[V Value](record Record) (*V, error) {
	if record.Data == nil {
		return nil, nil
	}
	var value V
	if err := json.Unmarshal(record.Data, &value); err != nil {
		return nil, fmt.Errorf("decode %s %s: %w", record.Type, record.ID, err)
	}
	return &value, nil
}
