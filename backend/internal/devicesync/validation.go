package devicesync

import (
	"cmp"
	"encoding/json"
	"fmt"
	"regexp"
	"time"
)

// MaxRecordBytes is the size of the largest record.
const MaxRecordBytes = 256 << 10

var (
	uuidPattern         = regexp.MustCompile(`^[0-9a-fA-F]{8}(-[0-9a-fA-F]{4}){3}-[0-9a-fA-F]{12}$`)
	gameIDPattern       = regexp.MustCompile(`^[A-Za-z0-9-]{1,64}$`)
	customGameIDPattern = regexp.MustCompile(`^custom-[A-Za-z0-9-]{1,57}$`)
)

var rulesByWritableType = map[RecordType]struct {
	schemaName string
	idPattern  *regexp.Regexp
}{
	TypeGame:           {"GameRecord", customGameIDPattern},
	TypePlayer:         {"PlayerRecord", uuidPattern},
	TypePlay:           {"PlayRecord", uuidPattern},
	TypeCollectionItem: {"CollectionItemRecord", gameIDPattern},
	TypeWishlistItem:   {"WishlistItemRecord", gameIDPattern},
	TypeQuestion:       {"QuestionRecord", uuidPattern},
}

// checkedFields holds the fields, of any record type, with a rule that a schema cannot state.
// Decoding a time checks that it exists in the calendar.
type checkedFields struct {
	ID, GameID, PlayedAt          string
	ExpansionIDs                  []string
	GameNames                     GameNames
	AddedAt, CreatedAt, UpdatedAt time.Time
}

func (s *Service) validateChange(change Change) error {
	rules, isWritable := rulesByWritableType[change.Type]
	switch {
	case change.encodingError != nil:
		return change.encodingError
	case !isWritable:
		return fmt.Errorf("type %q is not writable", change.Type)
	case !rules.idPattern.MatchString(change.ID):
		return fmt.Errorf("id does not match %s", rules.idPattern)
	}
	if conflict := change.communityConflict; conflict != nil {
		if err := s.validateData(rules.schemaName, change.ID, conflict.Data); err != nil {
			return err
		}
	}
	return s.validateData(rules.schemaName, change.ID, change.Data)
}

func (s *Service) validateData(schemaName, recordID string, data []byte) error {
	if data == nil {
		return nil
	}
	if len(data) > MaxRecordBytes {
		return fmt.Errorf("data exceeds %d bytes", MaxRecordBytes)
	}
	var value any
	if err := json.Unmarshal(data, &value); err != nil {
		return err
	}
	if err := s.deps.ValidateSchema(schemaName, value); err != nil {
		return err
	}
	var fields checkedFields
	if err := json.Unmarshal(data, &fields); err != nil {
		return err
	}
	return fields.validate(recordID)
}

func (f checkedFields) validate(recordID string) error {
	if dataID := cmp.Or(f.ID, f.GameID); dataID != recordID {
		return fmt.Errorf("data has the id %s instead of %s", dataID, recordID)
	}
	for _, gameID := range append(f.ExpansionIDs, f.GameID) {
		if gameID != "" && f.GameNames[gameID] == "" {
			return fmt.Errorf("gameNames lacks %s", gameID)
		}
	}
	if f.PlayedAt == "" {
		return nil
	}
	_, err := time.Parse(time.DateOnly, f.PlayedAt)
	return err
}
