package rulebook

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"quibble/backend/internal/passage"
)

const passageBatchSize = 500

// passageRow is a row of rulebook_passages.
type passageRow struct {
	FileID        uuid.UUID
	Position      int
	Page          int
	Section       string
	ParentSection string
	Kind          passage.Kind
	Marker        string
	Sentences     []passage.Sentence `gorm:"serializer:json"`
}

func (passageRow) TableName() string { return "rulebook_passages" }

// saveDocument stores the passages of a file and makes it ready, unless it was deleted or finished meanwhile.
func (s *Service) saveDocument(ctx context.Context, fileID uuid.UUID, document passage.Document) error {
	rows := make([]passageRow, len(document.Passages))
	for index, current := range document.Passages {
		rows[index] = passageRow{
			FileID: fileID, Position: index, Page: current.Page, Section: current.Section,
			ParentSection: current.ParentSection, Kind: current.Kind, Marker: current.Marker, Sentences: current.Sentences,
		}
	}
	return s.deps.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		result := selectProcessingFile(tx, fileID).Updates(fileRow{
			Status: StatusReady, Language: document.Language, ProcessedPageCount: document.PageCount,
		})
		if result.RowsAffected == 0 {
			return result.Error
		}
		return tx.CreateInBatches(rows, passageBatchSize).Error
	})
}

// LoadDocument returns the text of a rulebook from ListReady.
func (s *Service) LoadDocument(ctx context.Context, rulebook Rulebook) (passage.Document, error) {
	var rows []passageRow
	if err := s.deps.DB.WithContext(ctx).Where("file_id = ?", rulebook.FileID).Order("position").Find(&rows).Error; err != nil {
		return passage.Document{}, fmt.Errorf("load passages of rulebook %s: %w", rulebook.ID, err)
	}
	passages := make([]passage.Passage, len(rows))
	for index, row := range rows {
		passages[index] = passage.Passage{
			Page: row.Page, Section: row.Section, ParentSection: row.ParentSection,
			Kind: row.Kind, Marker: row.Marker, Sentences: row.Sentences,
		}
	}
	return passage.Document{Language: rulebook.Language, PageCount: rulebook.PageCount, Passages: passages}, nil
}
