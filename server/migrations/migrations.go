// Package migrations embeds the numbered SQL migrations.
package migrations

import "embed"

// Files holds every migration at its root.
//
//go:embed *.sql
var Files embed.FS
