package permission_test

import (
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"wellies/server/internal/api/oapi"
	"wellies/server/internal/apitest"
	"wellies/server/internal/schema"
)

// audience is the set of the fixture's parents who receive a record. Each includes the previous one.
type audience int

const (
	noParents audience = iota
	// linkedParent is f.parent alone, as the recipient of invoices or as the record's user.
	linkedParent
	family
	allParents
)

// entityRow is the matrix's row for one entity in one state. Its zero values grant parents nothing.
type entityRow struct {
	entity string
	// state distinguishes the rows of one entity, such as "draft" and "shared".
	state string
	// create stores one record for f.child and returns its id. If parents write the entity, f.parent is its author.
	create  func(f fixture) uuid.UUID
	readers audience
	// privateFields are properties of the childminder's record that no parent receives.
	privateFields []string

	// The last three say what f.parent may do. f.otherFamily may do none of it.
	parentCreates      bool
	parentUpdateFields []string
	parentDeletes      bool
}

var entityRows []entityRow

func registerEntities(rows ...entityRow) {
	entityRows = append(entityRows, rows...)
}

func TestMatrix_HasRowForEveryEntity(t *testing.T) {
	for entity := range schema.GetDocument().Components.Schemas["RecordCatalog"].Value.Properties {
		hasRow := slices.ContainsFunc(entityRows, func(row entityRow) bool { return row.entity == entity })

		assert.True(t, hasRow, "entity %s has no row: pass one to registerEntities", entity)
	}
}

// Entities travel only through /sync, whose rows in routeRows cover the callers without a valid token.
func TestMatrix_Entities(t *testing.T) {
	for _, row := range entityRows {
		t.Run(row.entity+" "+row.state, func(t *testing.T) {
			t.Parallel()
			c := newEntityCase(t, row)

			c.assertRead("otherSetting", c.otherSetting, false)
			c.assertRead("otherFamily", c.otherFamily, row.readers >= allParents)
			c.assertRead("nonBillingParent", c.nonBillingParent, row.readers >= family)
			c.assertRead("parent", c.parent, row.readers >= linkedParent)

			c.assertUnchanged("otherSetting", c.assertOtherSettingWrites)
			c.assertUnchanged("otherFamily", c.assertOtherFamilyWrites)
			c.assertParentWrites()
		})
	}
}

// entityCase is a row with its stored record.
type entityCase struct {
	fixture
	row    entityRow
	id     uuid.UUID
	stored apitest.Fields
}

func newEntityCase(t *testing.T, row entityRow) entityCase {
	f := newFixture(t)
	id := row.create(f)
	return entityCase{fixture: f, row: row, id: id, stored: apitest.GetRecord[apitest.Fields](f.childminder, row.entity, id)}
}

func (c entityCase) assertRead(name string, client *apitest.Client, isVisible bool) {
	changes := client.Pull()
	if !isVisible {
		assert.NotContains(c.t, append(changes.ListIDs(c.row.entity), changes.ListRemovedIDs(c.row.entity)...), c.id, "pull of %s", name)
		return
	}
	received := apitest.GetRecord[apitest.Fields](client, c.row.entity, c.id)
	for _, field := range c.row.privateFields {
		assert.Contains(c.t, c.stored, field, "privateFields must name properties of the stored record")
		assert.NotContains(c.t, received, field, "record of %s", name)
	}
}

func (c entityCase) assertOtherSettingWrites() {
	assert.NotEqual(c.t, oapi.MutationStatusApplied, c.otherSetting.Update(c.row.entity, c.id, c.copyFields(c.otherSetting)).Status)
	assert.NotEqual(c.t, oapi.MutationStatusApplied, c.otherSetting.Delete(c.row.entity, c.id).Status)

	// Ids are scoped to a setting, so this may create a record of its own, unless that refers to the child.
	result := c.otherSetting.Create(c.row.entity, c.id, c.copyFields(c.otherSetting))
	if c.stored["childId"] != nil {
		assert.NotEqual(c.t, oapi.MutationStatusApplied, result.Status, "create by otherSetting")
	}
}

func (c entityCase) assertOtherFamilyWrites() {
	fields := c.copyFields(c.otherFamily)
	c.assertAuthorization("create by otherFamily", c.otherFamily.Create(c.row.entity, uuid.New(), fields), false)
	c.assertAuthorization("create of the same id by otherFamily", c.otherFamily.Create(c.row.entity, c.id, fields), false)

	// A hidden record must be indistinguishable from a missing one.
	expectedCode := oapi.ErrorCodeNotFound
	if c.row.readers == allParents {
		expectedCode = oapi.ErrorCodeForbidden
	}
	c.otherFamily.Update(c.row.entity, c.id, fields).RequireRejected(expectedCode)
	c.otherFamily.Delete(c.row.entity, c.id).RequireRejected(expectedCode)
}

func (c entityCase) assertParentWrites() {
	fields := c.copyFields(c.parent)
	for name, value := range fields {
		result := c.parent.Update(c.row.entity, c.id, apitest.Fields{name: value})
		c.assertAuthorization("update of "+name+" by parent", result, slices.Contains(c.row.parentUpdateFields, name))
	}
	c.assertAuthorization("create by parent", c.parent.Create(c.row.entity, uuid.New(), fields), c.row.parentCreates)
	c.assertAuthorization("delete by parent", c.parent.Delete(c.row.entity, c.id), c.row.parentDeletes)
}

// assertAuthorization lets an authorized mutation fail for another reason, such as duplicating the stored record.
func (c entityCase) assertAuthorization(description string, result apitest.Result, isAuthorized bool) {
	denialCodes := []oapi.ErrorCode{oapi.ErrorCodeForbidden, oapi.ErrorCodeFieldForbidden, oapi.ErrorCodeNotFound}
	isDenied := result.Error != nil && slices.Contains(denialCodes, result.Error.Code)
	assert.Equal(c.t, isAuthorized, !isDenied, "%s has status %s and error %+v", description, result.Status, result.Error)
}

// copyFields returns the writable properties of the stored record. It names author wherever the record names
// f.parent, so that a check of authorship cannot hide a missing check of visibility.
func (c entityCase) copyFields(author *apitest.Client) apitest.Fields {
	properties := schema.MustGetEntitySchema(c.row.entity).Properties
	fields := apitest.Fields{}
	for name, value := range c.stored {
		if name == "id" || properties[name].Value.ReadOnly {
			continue
		}
		fields[name] = value
		if value == c.parent.Session.User.ID.String() {
			fields[name] = author.Session.User.ID
		}
	}
	return fields
}
