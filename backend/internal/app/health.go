package app

import (
	"context"
	"fmt"

	"quibble/backend/internal/apperror"
	"quibble/backend/internal/httpapi"
)

func (a *App) checkHealth(ctx context.Context) error {
	if !a.isReady.Load() {
		return httpapi.ErrStarting
	}
	if err := a.deps.DB.WithContext(ctx).Exec("SELECT 1").Error; err != nil {
		return fmt.Errorf("%w: %w", apperror.New(apperror.Unavailable, "PostgreSQL is unreachable"), err)
	}
	if err := a.deps.Redis.Ping(ctx).Err(); err != nil {
		return fmt.Errorf("%w: %w", apperror.New(apperror.Unavailable, "Redis is unreachable"), err)
	}
	return nil
}
