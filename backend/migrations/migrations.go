// Package migrations embeds the database schema as forward-only SQL files named NNNN_name.sql.
package migrations

import "embed"

// Files holds every migration. They run in the order of their names.
//
//go:embed *.sql
var Files embed.FS
