package apitest

import (
	"encoding/json"
	"net/url"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"wellies/server/internal/api/oapi"
	"wellies/server/internal/schema"
)

// Fields holds the JSON properties of an update.
type Fields = map[string]any

// Result is the result of one mutation.
type Result struct {
	oapi.MutationResult

	t testing.TB
}

// Changes holds the pages of one pull, joined. Reset and TotalCount come from its first page.
type Changes struct {
	oapi.PullResponse
}

// NewMutation returns a mutation with a new id. fields is a generated record type or Fields.
func (c *Client) NewMutation(operation oapi.MutationOperation, entity string, id uuid.UUID, fields any) oapi.Mutation {
	return oapi.Mutation{MutationID: uuid.New(), Entity: entity, RecordID: id, Operation: operation, Fields: encodeJSON(c.T, fields)}
}

// Push sends one batch of mutations.
func (c *Client) Push(mutations ...oapi.Mutation) []Result {
	c.T.Helper()
	response := DecodeResponse[oapi.PushResponse](c.Post("/sync", oapi.PushRequest{Mutations: mutations}))
	require.Len(c.T, response.Results, len(mutations))
	results := make([]Result, len(mutations))
	for index, result := range response.Results {
		if result.Record != nil {
			c.checkRecord(result.Record)
		}
		results[index] = Result{MutationResult: result, t: c.T}
	}
	return results
}

// Create pushes one create mutation.
func (c *Client) Create(entity string, id uuid.UUID, fields any) Result {
	c.T.Helper()
	return c.Push(c.NewMutation(oapi.MutationOperationCreate, entity, id, fields))[0]
}

// Update pushes one update mutation.
func (c *Client) Update(entity string, id uuid.UUID, fields Fields) Result {
	c.T.Helper()
	return c.Push(c.NewMutation(oapi.MutationOperationUpdate, entity, id, fields))[0]
}

// Delete pushes one delete mutation.
func (c *Client) Delete(entity string, id uuid.UUID) Result {
	c.T.Helper()
	return c.Push(c.NewMutation(oapi.MutationOperationDelete, entity, id, Fields{}))[0]
}

// RequireApplied fails the test unless the mutation was applied.
func (r Result) RequireApplied() Result {
	r.t.Helper()
	require.Equal(r.t, oapi.MutationStatusApplied, r.Status, "error: %+v", r.Error)
	return r
}

// RequireRejected fails the test unless the mutation was rejected with expectedCode.
func (r Result) RequireRejected(expectedCode oapi.ErrorCode) oapi.ErrorBody {
	r.t.Helper()
	require.Equal(r.t, oapi.MutationStatusRejected, r.Status, "error: %+v", r.Error)
	require.Equal(r.t, expectedCode, r.Error.Code, r.Error.Message)
	return *r.Error
}

// RequireBlocked fails the test unless the mutation was blocked.
func (r Result) RequireBlocked() {
	r.t.Helper()
	require.Equal(r.t, oapi.MutationStatusBlocked, r.Status, "error: %+v", r.Error)
}

// DecodeResult requires an applied mutation and decodes its record.
func DecodeResult[T any](result Result) T {
	result.t.Helper()
	return decodeJSON[T](result.t, result.RequireApplied().Record.Fields)
}

// PullPage returns the one page after cursor.
func (c *Client) PullPage(cursor string) Changes {
	c.T.Helper()
	page := DecodeResponse[oapi.PullResponse](c.Get("/sync?since=" + url.QueryEscape(cursor)))
	for index := range page.Records {
		c.checkRecord(&page.Records[index])
	}
	return Changes{PullResponse: page}
}

// PullSince returns every change after cursor.
func (c *Client) PullSince(cursor string) Changes {
	c.T.Helper()
	changes := c.PullPage(cursor)
	for changes.HasMore {
		page := c.PullPage(changes.Cursor)
		changes.Records = append(changes.Records, page.Records...)
		changes.Cursor, changes.HasMore, changes.HasRecentRecords = page.Cursor, page.HasMore, page.HasRecentRecords
	}
	return changes
}

// Pull returns every record that the client may see.
func (c *Client) Pull() Changes {
	c.T.Helper()
	return c.PullSince("")
}

// ListIDs returns the ids of the entity's records, leaving out removals.
func (c Changes) ListIDs(entity string) []uuid.UUID {
	return c.filterIDs(entity, false)
}

// ListRemovedIDs returns the ids of the entity's records that arrived with null fields.
func (c Changes) ListRemovedIDs(entity string) []uuid.UUID {
	return c.filterIDs(entity, true)
}

func (c Changes) filterIDs(entity string, isRemoved bool) []uuid.UUID {
	var ids []uuid.UUID
	for _, record := range c.Records {
		if record.Entity == entity && (record.Fields == nil) == isRemoved {
			ids = append(ids, record.ID)
		}
	}
	return ids
}

// ListRecords pulls everything that client may see and decodes the records of entity.
func ListRecords[T any](client *Client, entity string) []T {
	client.T.Helper()
	var records []T
	for _, record := range client.Pull().Records {
		if record.Entity == entity && record.Fields != nil {
			records = append(records, decodeJSON[T](client.T, record.Fields))
		}
	}
	return records
}

// GetRecord pulls everything that client may see and decodes one record, which must be among it.
func GetRecord[T any](client *Client, entity string, id uuid.UUID) T {
	client.T.Helper()
	var fields json.RawMessage
	for _, record := range client.Pull().Records {
		if record.Entity == entity && record.ID == id {
			fields = record.Fields
		}
	}
	require.NotNil(client.T, fields, "%s %s was not pulled", entity, id)
	return decodeJSON[T](client.T, fields)
}

// checkRecord requires a record to match the catalog of the client's role, and turns null Fields into nil.
func (c *Client) checkRecord(record *oapi.SyncRecord) {
	c.T.Helper()
	if string(record.Fields) == "null" {
		record.Fields = nil
		return
	}
	catalog := "RecordCatalog"
	if c.Session.Membership.Role == oapi.RoleParent {
		catalog = "ParentRecordCatalog"
	}
	entitySchema := schema.GetDocument().Components.Schemas[catalog].Value.Properties[record.Entity]
	require.NotNil(c.T, entitySchema, "entity %s is not in %s", record.Entity, catalog)
	require.NoError(c.T, schema.Validate(entitySchema.Value, decodeJSON[any](c.T, record.Fields)), "record: %s", record.Fields)
}
