package main

import (
	"context"
	"net"

	"quibble/backend/dev/bggsite"
	"quibble/backend/dev/mailbox"
	"quibble/backend/dev/publishersite"
	"quibble/backend/internal/account"
	"quibble/backend/internal/config"
)

// standIns holds what replaces the outside services.
type standIns struct {
	bggSite          *bggsite.Site
	publisherPageURL string
	inbox            *mailbox.Mailbox
	mailer           account.Mailer
	// model is the zero value unless the model server runs.
	model config.Model
}

// startStandIns runs the stand-ins until ctx is done. The server on listener serves the two websites, through addDevRoutes.
func startStandIns(ctx context.Context, listener net.Listener, usesModel bool) (services standIns, err error) {
	publisherURL := getLoopbackURL(listener) + publisherSitePath
	services.publisherPageURL = publisherURL + publishersite.GamePagePath
	services.bggSite, err = bggsite.New(bggsite.Options{
		URL:          getLoopbackURL(listener) + bggSitePath,
		PublisherURL: services.publisherPageURL,
		RulesURL:     publisherURL + publishersite.CatalogPath,
	})
	if err != nil {
		return standIns{}, err
	}
	if services.inbox, services.mailer, err = startMailbox(ctx); err != nil {
		return standIns{}, err
	}
	if usesModel {
		services.model = startModelServer(ctx)
	}
	return services, nil
}
