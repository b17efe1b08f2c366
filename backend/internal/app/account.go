package app

import (
	"context"
	"time"

	"github.com/google/uuid"

	"quibble/backend/internal/account"
	"quibble/backend/internal/apple"
	"quibble/backend/internal/config"
	"quibble/backend/internal/mail"
	"quibble/backend/internal/question"
	"quibble/backend/internal/rulebook"
)

// NewMailer returns nil when no SMTP server is configured.
func NewMailer(settings config.SMTP) (account.Mailer, error) {
	if settings.Host == "" {
		return nil, nil
	}
	return mail.NewSender(settings)
}

// NewAppleVerifier returns nil, and does not request keySetURL, when bundleID is empty.
func NewAppleVerifier(ctx context.Context, keySetURL, bundleID string, now func() time.Time) (*apple.Verifier, error) {
	if bundleID == "" {
		return nil, nil
	}
	return apple.NewVerifier(ctx, keySetURL, bundleID, now)
}

// newAccountService connects accounts to the subjects that hold users' records and files.
// Their services are constructed later, so each closure reads its service when it is called.
func (a *App) newAccountService() *account.Service {
	deps := a.deps
	service := account.NewService(account.Dependencies{
		DB: deps.DB, Limiter: deps.Limiter, Logger: deps.Logger, Now: deps.Now,
		SessionSecret: deps.SessionSecret, Mailer: deps.Mailer, Apple: deps.Apple,
		TransferRecords: []account.RecordTransfer{question.TransferQuestions, rulebook.TransferRulebooks},
		DeleteFiles: []account.FileDeletion{
			func(ctx context.Context, _ uuid.UUID) error { return a.Rulebooks.CollectGarbage(ctx) },
			func(ctx context.Context, userID uuid.UUID) error { return a.Sync.DeleteUserFiles(ctx, userID) },
		},
	})
	a.Queue.HandlePeriodic("account:deleteExpiredCredentials", time.Hour, service.DeleteExpiredCredentials)
	return service
}
