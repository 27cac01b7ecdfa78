package permission_test

import (
	"maps"
	"math"
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"wellies/server/internal/api/oapi"
	"wellies/server/internal/apitest"
	"wellies/server/internal/datetime"
)

var (
	extremeNumbers    = []any{0, -1, 0.5, math.MaxInt32 + 1, math.MaxInt64, 1e308}
	extremeIDs        = []any{uuid.Nil, uuid.Max}
	extremeDates      = []any{"1900-01-01", "2999-12-31", "2027-02-30"}
	extremeTimestamps = []any{"1900-01-01T00:00:00+23:00", "2999-12-31T23:59:59-23:00"}
	extremeTexts      = []any{"", "a\x00", "'; -- ? @name %s\r\n", strings.Repeat("🦆", 5001)}
)

// listExtremeValues returns values to send in place of value. For an array or object, each differs in one element.
func listExtremeValues(value any) []any {
	switch typedValue := value.(type) {
	case nil:
		return slices.Concat(extremeNumbers, extremeIDs, extremeDates, extremeTimestamps, []any{"", apitest.Fields{}})
	case float64:
		return append([]any{nil}, extremeNumbers...)
	case string:
		return append([]any{nil}, listExtremeStrings(typedValue)...)
	case []any:
		values := []any{nil, []any{}, []any{nil}, slices.Concat(typedValue, typedValue)}
		if len(typedValue) > 0 {
			for _, item := range listExtremeValues(typedValue[0]) {
				values = append(values, append([]any{item}, typedValue[1:]...))
			}
		}
		return values
	case apitest.Fields:
		values := []any{nil, apitest.Fields{}}
		for name, property := range typedValue {
			for _, item := range listExtremeValues(property) {
				values = append(values, replaceField(typedValue, name, item))
			}
		}
		return values
	default:
		return []any{nil}
	}
}

func listExtremeStrings(text string) []any {
	if uuid.Validate(text) == nil {
		return extremeIDs
	}
	if _, err := datetime.ParseDate(text); err == nil {
		return extremeDates
	}
	if _, err := datetime.ParseTimestamp(text); err == nil {
		return extremeTimestamps
	}
	return extremeTexts
}

func replaceField(fields apitest.Fields, name string, value any) apitest.Fields {
	changedFields := maps.Clone(fields)
	changedFields[name] = value
	return changedFields
}

// A mutation that the server fails on, unlike one that it rejects, would block its device's outbox forever.
func TestEntities_NeverFailOnExtremeValues(t *testing.T) {
	for _, row := range entityRows {
		t.Run(row.entity+" "+row.state, func(t *testing.T) {
			t.Parallel()
			c := newEntityCase(t, row)
			author := c.childminder
			if row.parentCreates {
				author = c.parent
			}

			fields := c.copyFields(author)
			for name, value := range fields {
				for _, extremeValue := range listExtremeValues(value) {
					response := author.Post("/sync", oapi.PushRequest{Mutations: []oapi.Mutation{
						author.NewMutation(oapi.MutationOperationCreate, row.entity, uuid.New(), replaceField(fields, name, extremeValue)),
						author.NewMutation(oapi.MutationOperationUpdate, row.entity, c.id, apitest.Fields{name: extremeValue}),
					}})

					assert.Equal(t, http.StatusOK, response.Status, "%s = %.100v", name, extremeValue)
				}
			}

			// Pull fails the test if a stored record does not match its schema.
			c.childminder.Pull()
			c.childminder.Get("/export.zip").RequireStatus(http.StatusOK)
		})
	}
}
