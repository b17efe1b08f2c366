package httpapi

import (
	"sync"

	"github.com/getkin/kin-openapi/openapi3"

	"quibble/backend/api"
)

var loadSpec = sync.OnceValues(api.LoadSpec)

// ValidateSchema checks decoded JSON against a schema of openapi.yaml, for a value that is validated apart from its request.
func ValidateSchema(schemaName string, value any) error {
	spec, err := loadSpec()
	if err != nil {
		return err
	}
	return spec.Components.Schemas[schemaName].Value.VisitJSON(value, openapi3.SetSchemaErrorMessageCustomizer(formatSchemaError))
}
