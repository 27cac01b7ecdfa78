package permission_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"wellies/server/internal/apitest"
	"wellies/server/internal/schema"
)

// sender sends one valid request as client.
type sender func(client *apitest.Client) *apitest.Response

// statuses holds the expected HTTP status for each caller that has a valid token.
type statuses struct {
	otherSetting, otherFamily, nonBillingParent, parent, childminder int
}

// routeRow is the matrix's row for one route. A route may have several.
type routeRow struct {
	// route is the method and the path in openapi.yaml, such as "POST /invoices/{id}/send".
	route string
	// isPublic routes treat a caller without a valid token like otherSetting. The others answer 401.
	isPublic bool
	// arrange creates the records that the request names, for f.child.
	arrange  func(f fixture) sender
	expected statuses
}

var routeRows []routeRow

func registerRoutes(rows ...routeRow) {
	routeRows = append(routeRows, rows...)
}

// expectForAll suits a route that names no record of the setting.
func expectForAll(status int) statuses {
	return statuses{status, status, status, status, status}
}

var (
	// childminderRoute names no record, and refuses parents.
	childminderRoute = statuses{http.StatusOK, http.StatusForbidden, http.StatusForbidden, http.StatusForbidden, http.StatusOK}
	// childminderRecord names a record, and refuses parents.
	childminderRecord = statuses{http.StatusNotFound, http.StatusForbidden, http.StatusForbidden, http.StatusForbidden, http.StatusOK}
	// hiddenRecord names a record that no parent sees.
	hiddenRecord = statuses{http.StatusNotFound, http.StatusNotFound, http.StatusNotFound, http.StatusNotFound, http.StatusOK}
	// billingRecord names a record for the guardians who receive the child's invoices.
	billingRecord = statuses{http.StatusNotFound, http.StatusNotFound, http.StatusNotFound, http.StatusOK, http.StatusOK}
	// familyRecord names a record for every guardian of the child.
	familyRecord = statuses{http.StatusNotFound, http.StatusNotFound, http.StatusOK, http.StatusOK, http.StatusOK}
)

func sendGet(path string) sender {
	return func(client *apitest.Client) *apitest.Response { return client.Get(path) }
}

func sendPost(path string, body any) sender {
	return func(client *apitest.Client) *apitest.Response { return client.Post(path, body) }
}

func TestMatrix_HasRowForEveryRoute(t *testing.T) {
	hasRow := map[string]bool{}
	for _, row := range routeRows {
		hasRow[row.route] = true
	}
	for path, pathItem := range schema.GetDocument().Paths.Map() {
		for method := range pathItem.Operations() {
			assert.True(t, hasRow[method+" "+path], "route %s %s has no row: pass one to registerRoutes", method, path)
		}
	}
}

func TestMatrix_Routes(t *testing.T) {
	for _, row := range routeRows {
		t.Run(strings.ReplaceAll(row.route, "/", " "), func(t *testing.T) {
			t.Parallel()
			f := newFixture(t)
			unauthenticatedCallers := f.createUnauthenticatedCallers()
			send := row.arrange(f)

			unauthenticatedStatus := http.StatusUnauthorized
			if row.isPublic {
				unauthenticatedStatus = row.expected.otherSetting
			}
			for name, client := range unauthenticatedCallers {
				f.assertStatus(name, client, send, unauthenticatedStatus)
			}
			f.assertStatus("otherSetting", f.otherSetting, send, row.expected.otherSetting)
			f.assertStatus("otherFamily", f.otherFamily, send, row.expected.otherFamily)
			f.assertStatus("nonBillingParent", f.nonBillingParent, send, row.expected.nonBillingParent)
			f.assertStatus("parent", f.parent, send, row.expected.parent)
			f.assertStatus("childminder", f.childminder, send, row.expected.childminder)
		})
	}
}

// assertStatus also asserts that a refused request changes nothing, and that an outsider learns nothing of the child.
func (f fixture) assertStatus(name string, client *apitest.Client, send sender, expectedStatus int) {
	attempt := func() {
		response := send(client)
		assert.Equal(f.t, expectedStatus, response.Status, "status for %s, with body %.300s", name, response.Body)
		if isOutsider := client == f.otherSetting || client == f.otherFamily; isOutsider && response.Status == http.StatusOK {
			assert.NotContains(f.t, string(response.Body), f.child.ID.String(), "body for %s", name)
		}
	}
	if expectedStatus >= http.StatusBadRequest {
		f.assertUnchanged(name, attempt)
	} else {
		attempt()
	}
}
