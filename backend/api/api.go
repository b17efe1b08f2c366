// Package api holds the OpenAPI document, and the wire types and server interface generated from it.
package api

import (
	_ "embed"
	"fmt"

	"github.com/getkin/kin-openapi/openapi3"
)

//go:generate go tool -modfile=../tools/codegen.mod oapi-codegen -config codegen.yaml openapi.yaml

//go:embed openapi.yaml
var document []byte

// LoadSpec parses the embedded OpenAPI document.
func LoadSpec() (*openapi3.T, error) {
	spec, err := openapi3.NewLoader().LoadFromData(document)
	if err != nil {
		return nil, fmt.Errorf("parse openapi.yaml: %w", err)
	}
	return spec, nil
}
