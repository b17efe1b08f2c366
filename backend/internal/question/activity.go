package question

import (
	"context"
	"fmt"
	"time"
)

// CountUsersByGame returns, for each game id, the number of users who asked about it at or after since.
func (s *Service) CountUsersByGame(ctx context.Context, since time.Time) (map[string]int, error) {
	var rows []struct {
		GameID    string
		UserCount int
	}
	err := s.deps.DB.WithContext(ctx).Model(&Question{}).
		Select("game_id, count(DISTINCT user_id) AS user_count").
		Where("created_at >= ?", since).
		Group("game_id").
		Scan(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("count users by game: %w", err)
	}
	userCounts := make(map[string]int, len(rows))
	for _, row := range rows {
		userCounts[row.GameID] = row.UserCount
	}
	return userCounts, nil
}
