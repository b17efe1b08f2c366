package rulebook

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"quibble/backend/internal/apperror"
)

// reportRow is a row of rulebook_reports.
type reportRow struct {
	RulebookID uuid.UUID `gorm:"primaryKey"`
	UserID     uuid.UUID `gorm:"primaryKey"`
	Reason     string
	CreatedAt  time.Time
}

func (reportRow) TableName() string { return "rulebook_reports" }

// Report records a complaint about a public rulebook, in place of the user's earlier one.
// It returns an apperror.NotFound error, or an apperror.Forbidden one for the user's own rulebook.
func (s *Service) Report(ctx context.Context, userID, rulebookID uuid.UUID, reason string) error {
	visible, err := s.Get(ctx, userID, rulebookID)
	if err != nil {
		return err
	}
	if visible.Origin == OriginPlayer {
		return apperror.New(apperror.Forbidden, "only a public rulebook can be reported")
	}
	row := reportRow{RulebookID: rulebookID, UserID: userID, Reason: reason, CreatedAt: s.deps.Now()}
	if err := s.deps.DB.WithContext(ctx).Clauses(clause.OnConflict{UpdateAll: true}).Create(&row).Error; err != nil {
		return fmt.Errorf("report rulebook %s: %w", rulebookID, err)
	}
	return nil
}

// ReportCount is the number of users who reported a rulebook for one reason.
type ReportCount struct {
	RulebookID uuid.UUID
	Reason     string
	Count      int
}

// CountReports returns the reports of each reported rulebook, the most frequent reason first.
func (s *Service) CountReports(ctx context.Context) (map[uuid.UUID][]ReportCount, error) {
	var counts []ReportCount
	err := s.deps.DB.WithContext(ctx).Model(&reportRow{}).
		Select("rulebook_id, reason, count(*) AS count").Group("rulebook_id, reason").Order("count DESC, reason").Scan(&counts).Error
	if err != nil {
		return nil, fmt.Errorf("count rulebook reports: %w", err)
	}
	countsByRulebook := map[uuid.UUID][]ReportCount{}
	for _, count := range counts {
		countsByRulebook[count.RulebookID] = append(countsByRulebook[count.RulebookID], count)
	}
	return countsByRulebook, nil
}
