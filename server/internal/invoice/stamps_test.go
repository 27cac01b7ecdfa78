package invoice_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wellies/server/internal/api/oapi"
	"wellies/server/internal/apitest"
)

// insertHistorySQL gives the only child 10,000 earlier visits, and adds 5,000 children with one visit each, so that
// the statistics describe an average child with almost no history.
const insertHistorySQL = `
	WITH others AS (
		INSERT INTO children
		SELECT setting_id, gen_random_uuid(), first_name, last_name, dob, NULL, '', '', false, NULL, '[]', false, now()
		FROM children, generate_series(1, 5000) RETURNING setting_id, id
	), visits AS (
		SELECT setting_id, id, date '2026-01-01' - day_count AS date FROM children, generate_series(1, 10000) AS day_count
		UNION ALL SELECT setting_id, id, date '2026-01-01' FROM others
	)
	INSERT INTO attendance
	SELECT setting_id, gen_random_uuid(), id, date, (date + time '08:00') AT TIME ZONE 'UTC', NULL, false, '', 600, 500, '[]', id
	FROM visits`

func TestSendInvoice_DoesNotReadHistoryOfChild(t *testing.T) {
	server := apitest.NewServer(t, apitest.UseGenericPlans)
	childminder := server.CreateChildminder()
	childID := childminder.CreateChild().ID
	require.NoError(t, server.App.DB.Exec(insertHistorySQL).Error)
	var lines []oapi.InvoiceLine
	for _, date := range []string{"2027-01-04", "2027-01-05", "2027-01-06", "2027-01-07"} {
		lines = append(lines, apitest.NewAttendanceLine(childminder.CreateAttendance(childID, date+"T08:00:00Z", date+"T13:00:00Z")))
	}
	draft := childminder.CreateDraft(childID, lines...)

	blockCount := server.CountBlockReads("attendance", func() {
		childminder.PostInvoiceAction(draft.ID, "send").RequireStatus(http.StatusOK)
	})

	assert.Less(t, blockCount, 250)
}
