package entity

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"wellies/server/internal/api/oapi"
	"wellies/server/internal/apperror"
	"wellies/server/internal/schema"
)

func FuzzParseFields(f *testing.F) {
	f.Add(`{"firstName":" Mia ","lastName":"Shah","dob":"2024-03-14","allergies":"","medicalNotes":"",` +
		`"photoConsent":false,"ratePenceOverride":null,"bookings":[],"archived":false}`)
	f.Add(`{"bookings":[{"weekday":1e99,"start":"\u0000"}]}`)
	f.Add(`null`)
	childSchema := schema.MustGetEntitySchema("child")
	f.Fuzz(func(t *testing.T, content string) {
		mutation := oapi.Mutation{Entity: "child", RecordID: uuid.Max, Fields: []byte(content)}

		fields, err := parseFields(childSchema, mutation)
		if err == nil {
			fields["id"] = mutation.RecordID.String()
			_, err = decodeRecord[oapi.Child](childSchema, fields)
		}

		if err != nil {
			assert.ErrorAs(t, err, new(*apperror.Error))
		}
	})
}

func TestReplaceNilSlices_ReachesNestedSlices(t *testing.T) {
	invoice := oapi.Invoice{Events: &[]oapi.InvoiceEvent{{}}}

	replaceNilSlices(&invoice)

	assert.NotNil(t, invoice.Lines)
	assert.NotNil(t, (*invoice.Events)[0].RecipientNames)
}
