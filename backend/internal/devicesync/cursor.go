package devicesync

import (
	"context"
	"fmt"
	"strconv"
	"strings"

	"github.com/google/uuid"

	"quibble/backend/internal/apperror"
)

// formatCursor joins the last version that a device has received and the user's current epoch.
// That epoch also covers the device's own changes, whose versions may lie beyond the page.
func formatCursor(version int, epoch uuid.UUID) string {
	return fmt.Sprintf("%d.%s", version, epoch)
}

// resolveCursor returns the version of cursor, or ErrCursorExpired if its epoch is not in the history of userID.
func (s *Service) resolveCursor(ctx context.Context, userID uuid.UUID, cursor string) (int, error) {
	if cursor == "" || cursor == formatCursor(0, uuid.Nil) {
		return 0, nil
	}
	versionText, epochText, _ := strings.Cut(cursor, ".")
	version, versionErr := strconv.Atoi(versionText)
	epoch, epochErr := uuid.Parse(epochText)
	if versionErr != nil || epochErr != nil {
		return 0, apperror.New(apperror.InvalidRequest, "cursor is malformed")
	}

	var isKnown bool
	err := s.deps.DB.WithContext(ctx).Raw(`
		SELECT EXISTS (SELECT FROM sync_states WHERE user_id = ? AND epoch = ?)
		    OR EXISTS (SELECT FROM sync_epochs WHERE user_id = ? AND epoch = ?)`,
		userID, epoch, userID, epoch).Scan(&isKnown).Error
	if err != nil {
		return 0, fmt.Errorf("look up epoch %s: %w", epoch, err)
	}
	if !isKnown {
		return 0, ErrCursorExpired
	}
	return version, nil
}
