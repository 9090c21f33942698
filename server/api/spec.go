// Package api holds the HTTP contract, and the types and server interface generated from it.
package api

import _ "embed" // for go:embed

//go:generate go run ./generate

// Spec is the text of openapi.yaml.
//
//go:embed openapi.yaml
var Spec []byte
