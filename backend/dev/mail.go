package main

import (
	"context"
	"fmt"
	"net/http"

	"github.com/gin-gonic/gin"

	"quibble/backend/dev/mailbox"
	"quibble/backend/internal/account"
	"quibble/backend/internal/app"
	"quibble/backend/internal/apperror"
	"quibble/backend/internal/httpapi"
)

// startMailbox runs an SMTP server that prints each sign-in code, and returns it with a mailer that sends to it.
func startMailbox(ctx context.Context) (*mailbox.Mailbox, account.Mailer, error) {
	inbox, err := mailbox.Start(ctx, func(message mailbox.Message) {
		fmt.Printf("Sign-in code for %s: %s\n", message.To, message.Code)
	})
	if err != nil {
		return nil, nil, fmt.Errorf("start the mailbox: %w", err)
	}
	mailer, err := app.NewMailer(inbox.Settings)
	return inbox, mailer, err
}

// newMailHandler returns the handler that reports the code of the latest mail to the `to` parameter.
func newMailHandler(inbox *mailbox.Mailbox) gin.HandlerFunc {
	return func(c *gin.Context) {
		message, ok := inbox.GetLatestMessage(c.Query("to"))
		if !ok {
			httpapi.AbortWithError(c, apperror.New(apperror.NotFound, "no mail was sent to this address"))
			return
		}
		c.JSON(http.StatusOK, gin.H{"code": message.Code})
	}
}
