// Package schema validates values against the schemas in openapi.yaml.
package schema

import (
	"errors"
	"fmt"
	"strings"
	"sync"

	"github.com/getkin/kin-openapi/openapi3"

	"wellies/server"
	"wellies/server/internal/api/oapi"
	"wellies/server/internal/apperror"
	"wellies/server/internal/datetime"
)

// GetDocument returns the parsed openapi.yaml. It panics if the embedded file is invalid.
var GetDocument = sync.OnceValue(func() *openapi3.T {
	document, err := openapi3.NewLoader().LoadFromData(server.OpenAPIDocument)
	if err != nil {
		panic(fmt.Errorf("load openapi.yaml: %w", err))
	}
	return document
})

// FormatValidators checks the string formats exactly as their Go types parse them.
var FormatValidators = openapi3.WithStringFormatValidators(map[string]openapi3.StringFormatValidator{
	"uuid": openapi3.NewRegexpFormatValidator(`^[0-9a-fA-F]{8}(-[0-9a-fA-F]{4}){3}-[0-9a-fA-F]{12}$`),
	"date": openapi3.NewCallbackValidator(func(text string) error {
		_, err := datetime.ParseDate(text)
		return err
	}),
	"date-time": openapi3.NewCallbackValidator(func(text string) error {
		_, err := datetime.ParseTimestamp(text)
		return err
	}),
})

// MustGetEntitySchema returns the schema that RecordCatalog lists for entity, and panics if there is none.
func MustGetEntitySchema(entity string) *openapi3.Schema {
	reference, ok := GetDocument().Components.Schemas["RecordCatalog"].Value.Properties[entity]
	if !ok {
		panic(fmt.Errorf("entity %q is missing from RecordCatalog in openapi.yaml", entity))
	}
	return reference.Value
}

// Validate checks a decoded JSON value and returns invalid_request with a reason for each refused field.
func Validate(schema *openapi3.Schema, value any) error {
	if err := schema.VisitJSON(value, openapi3.MultiErrors(), FormatValidators); err != nil {
		return ConvertValidationError(err)
	}
	return nil
}

// ConvertValidationError turns an error of kin-openapi into invalid_request without repeating any value.
func ConvertValidationError(err error) *apperror.Error {
	reasonByField := map[string]string{}
	collectReasons(err, reasonByField)
	if len(reasonByField) == 0 {
		return apperror.New(oapi.ErrorCodeInvalidRequest, "request has a missing or malformed body or parameter")
	}
	appError := apperror.New(oapi.ErrorCodeInvalidRequest, "fields do not match the schema: %v", reasonByField)
	appError.Body.Fields = &reasonByField
	return appError
}

func collectReasons(err error, reasonByField map[string]string) {
	//nolint:errorlint // Walks the error tree one level at a time, because errors.As stops at the first match.
	switch typedError := err.(type) {
	case nil:
	case openapi3.MultiError:
		for _, nestedError := range typedError {
			collectReasons(nestedError, reasonByField)
		}
	case *openapi3.SchemaError:
		reasonByField[strings.Join(typedError.JSONPointer(), ".")] = getInnermostReason(typedError)
	default:
		collectReasons(errors.Unwrap(err), reasonByField)
	}
}

// getInnermostReason looks through allOf, whose own reason does not name the violated bound.
func getInnermostReason(schemaError *openapi3.SchemaError) string {
	if cause, ok := errors.AsType[*openapi3.SchemaError](schemaError.Origin); ok {
		return getInnermostReason(cause)
	}
	return schemaError.Reason
}
