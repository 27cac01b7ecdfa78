// Package server embeds the API contract, which the server validates requests and records against.
package server

import _ "embed"

// OpenAPIDocument is the content of openapi.yaml.
//
//go:embed openapi.yaml
var OpenAPIDocument []byte
