package httpapi

import (
	"context"

	"quibble/backend/internal/account"
	"quibble/backend/internal/billing"
	"quibble/backend/internal/catalog"
	"quibble/backend/internal/community"
	"quibble/backend/internal/devicesync"
	"quibble/backend/internal/music"
	"quibble/backend/internal/question"
	"quibble/backend/internal/room"
	"quibble/backend/internal/rulebook"
)

// Services holds what the handlers call.
type Services struct {
	// CheckHealth returns an error while the server should receive no traffic.
	CheckHealth func(context.Context) error

	Accounts  *account.Service
	Billing   *billing.Service
	Catalog   *catalog.Service
	Questions *question.Service
	Rooms     *room.Service
	Rulebooks *rulebook.Service
	Music     *music.Service
	Sync      *devicesync.Service
	Community *community.Service
}
