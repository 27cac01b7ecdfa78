package entity

import (
	"encoding/json"
	"fmt"
	"maps"
	"slices"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"

	"wellies/server/internal/api/oapi"
	"wellies/server/internal/apperror"
	"wellies/server/internal/schema"
)

// parseFields returns the mutation's fields without id, with every string trimmed.
func parseFields(entitySchema *openapi3.Schema, mutation oapi.Mutation) (map[string]any, error) {
	var fields map[string]any
	if err := json.Unmarshal(mutation.Fields, &fields); err != nil || fields == nil {
		return nil, apperror.NewInvalidField("fields", "must be a JSON object")
	}
	if id, ok := fields["id"]; ok && !strings.EqualFold(fmt.Sprint(id), mutation.RecordID.String()) {
		return nil, apperror.NewInvalidField("id", "must equal recordId")
	}
	delete(fields, "id")

	for _, name := range slices.Sorted(maps.Keys(fields)) {
		property, ok := entitySchema.Properties[name]
		if !ok {
			return nil, apperror.NewInvalidField(name, "is not a property of "+mutation.Entity)
		}
		if property.Value.ReadOnly {
			return nil, apperror.NewFieldError(oapi.ErrorCodeFieldForbidden, name, "is set by the server")
		}
		if containsNUL(fields[name]) {
			return nil, apperror.NewInvalidField(name, "must not contain the character U+0000")
		}
		fields[name] = trimStrings(fields[name])
	}
	return fields, nil
}

func containsNUL(value any) bool {
	switch typedValue := value.(type) {
	case string:
		return strings.ContainsRune(typedValue, 0)
	case []any:
		return slices.ContainsFunc(typedValue, containsNUL)
	case map[string]any:
		return slices.ContainsFunc(slices.Collect(maps.Values(typedValue)), containsNUL)
	default:
		return false
	}
}

func trimStrings(value any) any {
	switch typedValue := value.(type) {
	case string:
		return strings.TrimSpace(typedValue)
	case []any:
		for index, item := range typedValue {
			typedValue[index] = trimStrings(item)
		}
	case map[string]any:
		for name, item := range typedValue {
			typedValue[name] = trimStrings(item)
		}
	}
	return value
}

func encodeFields(record any) (map[string]any, error) {
	data, err := json.Marshal(record)
	if err != nil {
		return nil, fmt.Errorf("encode %T: %w", record, err)
	}
	var fields map[string]any
	if err := json.Unmarshal(data, &fields); err != nil {
		return nil, fmt.Errorf("decode fields of %T: %w", record, err)
	}
	return fields, nil
}

// decodeRecord validates fields against entitySchema and converts them to T.
func decodeRecord[T any](entitySchema *openapi3.Schema, fields map[string]any) (T, error) {
	var record T
	if err := schema.Validate(entitySchema, fields); err != nil {
		return record, err
	}
	data, err := json.Marshal(fields)
	if err != nil {
		return record, fmt.Errorf("encode fields of %T: %w", record, err)
	}
	if err := json.Unmarshal(data, &record); err != nil {
		return record, apperror.New(oapi.ErrorCodeInvalidRequest, "fields cannot be decoded: %v", err)
	}
	return record, nil
}

// Validate checks a record that server code built from user input against the entity's schema.
func (t Table[T]) Validate(record T) error {
	fields, err := encodeFields(record)
	if err != nil {
		return err
	}
	return schema.Validate(t.getSchema(), fields)
}
