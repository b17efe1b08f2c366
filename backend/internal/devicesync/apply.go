package devicesync

import (
	"context"
	"time"

	"github.com/google/uuid"

	"quibble/backend/internal/apperror"
)

// MaxChangeCount is the number of changes that one call may apply.
const MaxChangeCount = 500

// syncReceipt is a row of sync_receipts.
type syncReceipt struct {
	UserID    uuid.UUID
	ChangeID  uuid.UUID
	Version   int
	CreatedAt time.Time
}

// ApplyChanges applies up to MaxChangeCount changes in one transaction and returns their results in order.
// A change that fails blocks no other. One that was applied before gets its first result and changes nothing.
func (s *Service) ApplyChanges(ctx context.Context, userID uuid.UUID, changes []Change) ([]Result, error) {
	if len(changes) == 0 {
		return nil, nil
	}
	if len(changes) > MaxChangeCount {
		return nil, apperror.New(apperror.InvalidRequest, "%d changes exceed the limit of %d", len(changes), MaxChangeCount)
	}
	results := make([]Result, len(changes))
	for index, change := range changes {
		if err := s.validateChange(change); err != nil {
			results[index].Err = apperror.NewWithCode(apperror.InvalidRequest, "invalidRecord", "%v", err)
		}
	}

	var releasedKeys []string
	err := s.runBatch(ctx, userID, func(b *batch) (err error) {
		if err := b.applyChanges(changes, results); err != nil {
			return err
		}
		if questionIDs := b.listDeletedQuestionIDs(); len(questionIDs) > 0 {
			if err := s.deps.EraseQuestions(b.tx, userID, questionIDs); err != nil {
				return err
			}
		}
		releasedKeys, err = b.releaseUnreferencedPhotos()
		return err
	})
	if err != nil {
		return nil, err
	}
	if err := s.deleteBlobs(ctx, releasedKeys); err != nil {
		s.deps.Logger.WarnContext(ctx, "photo files are left to garbage collection", "error", err)
	}
	return results, nil
}

// applyChanges fills in each of results that has no error yet.
func (b *batch) applyChanges(changes []Change, results []Result) error {
	recordIDs := make([]string, len(changes))
	changeIDs := make([]uuid.UUID, len(changes))
	for index, change := range changes {
		if results[index].Err == nil {
			recordIDs[index], changeIDs[index] = change.ID, change.ChangeID
		}
	}
	if err := b.loadRecords(recordIDs); err != nil {
		return err
	}
	versionsByChangeID, err := b.loadReceipts(changeIDs)
	if err != nil {
		return err
	}

	var receipts []syncReceipt
	for index, change := range changes {
		result := &results[index]
		appliedVersion, isReplay := versionsByChangeID[change.ChangeID]
		switch {
		case result.Err != nil:
		case isReplay:
			result.Version = appliedVersion
		case change.BaseVersion != b.records[change.Key].Version:
			result.Err = ErrVersionConflict
		case !b.hasCapacity(change):
			result.Err = ErrBackupFull
		default:
			result.Version = b.putRecord(change)
			versionsByChangeID[change.ChangeID] = result.Version
			receipts = append(receipts, syncReceipt{b.state.UserID, change.ChangeID, result.Version, b.now})
		}
	}
	return b.tx.CreateInBatches(receipts, insertBatchSize).Error
}

// loadReceipts returns the version that each applied change among changeIDs produced.
func (b *batch) loadReceipts(changeIDs []uuid.UUID) (map[uuid.UUID]int, error) {
	var receipts []syncReceipt
	if err := b.tx.Find(&receipts, "user_id = ? AND change_id IN ?", b.state.UserID, changeIDs).Error; err != nil {
		return nil, err
	}
	versions := make(map[uuid.UUID]int, len(receipts))
	for _, receipt := range receipts {
		versions[receipt.ChangeID] = receipt.Version
	}
	return versions, nil
}

func (b *batch) listDeletedQuestionIDs() []uuid.UUID {
	var questionIDs []uuid.UUID
	for key, record := range b.written {
		if key.Type == TypeQuestion && record.Data == nil {
			questionIDs = append(questionIDs, uuid.MustParse(key.ID)) // validateChange has checked it
		}
	}
	return questionIDs
}
