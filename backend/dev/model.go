package main

import (
	"context"
	"net/http/httptest"
	"time"

	"quibble/backend/dev/modelserver"
	"quibble/backend/internal/config"
)

// startModelServer runs the stand-in model server on a loopback port until ctx is done.
func startModelServer(ctx context.Context) config.Model {
	server := httptest.NewServer(modelserver.NewHandler(modelserver.ComposeReply))
	context.AfterFunc(ctx, server.Close)
	return config.Model{BaseURL: server.URL + "/v1", Name: "stand-in", SentenceTimeout: 20 * time.Second}
}
