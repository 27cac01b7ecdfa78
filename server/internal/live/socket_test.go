package live_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wellies/server/internal/api/oapi"
	"wellies/server/internal/apitest"
)

const readTimeout = 30 * time.Second

func TestMain(m *testing.M) { apitest.RunTests(m) }

func dialSocket(t *testing.T, server *apitest.Server, token string) *websocket.Conn {
	t.Helper()
	connection, response, err := websocket.DefaultDialer.Dial(strings.Replace(server.URL, "http", "ws", 1)+"/live", nil)
	require.NoError(t, err)
	require.NoError(t, response.Body.Close())
	t.Cleanup(func() { assert.NoError(t, connection.Close()) })
	require.NoError(t, connection.SetReadDeadline(time.Now().Add(readTimeout)))
	require.NoError(t, connection.WriteJSON(map[string]string{"token": token}))
	return connection
}

// connectClient returns an authenticated socket whose initial message has been read.
func connectClient(t *testing.T, server *apitest.Server, client *apitest.Client) *websocket.Conn {
	t.Helper()
	connection := dialSocket(t, server, client.Session.Token)
	requirePull(t, connection)
	return connection
}

func requirePull(t *testing.T, connection *websocket.Conn) {
	t.Helper()
	_, message, err := connection.ReadMessage()
	require.NoError(t, err)
	require.Equal(t, "pull", string(message))
}

func requireClose(t *testing.T, connection *websocket.Conn, expectedCode oapi.ErrorCode) {
	t.Helper()
	_, _, err := connection.ReadMessage()
	require.Equal(t, &websocket.CloseError{Code: websocket.ClosePolicyViolation, Text: string(expectedCode)}, err)
}

func TestSocket_ClosesOnInvalidToken(t *testing.T) {
	connection := dialSocket(t, apitest.NewServer(t), "invalid")

	requireClose(t, connection, oapi.ErrorCodeUnauthenticated)
}

func TestSocket_NotifiesParentConnectedToAnotherProcess(t *testing.T) {
	server := apitest.NewServer(t)
	childminder := server.CreateChildminder()
	childID := childminder.CreateChild().ID
	connection := connectClient(t, server.StartPeer(), childminder.CreateParent(childID))

	childminder.CreateAttendance(childID, "2027-01-11T08:00:00Z", "")

	requirePull(t, connection)
}

func TestSocket_NotifiesParentOfAccessChange(t *testing.T) {
	server := apitest.NewServer(t)
	childminder := server.CreateChildminder()
	record := childminder.CreateGuardian()
	link := childminder.CreateLink(record.ID, childminder.CreateChild().ID)
	connection := connectClient(t, server, childminder.JoinGuardian(record, server.SignUp()))

	childminder.Delete("guardianLink", link.ID).RequireApplied()

	requirePull(t, connection)
}

func TestSocket_IgnoresAnotherFamilysChange(t *testing.T) {
	server := apitest.NewServer(t)
	childminder := server.CreateChildminder()
	parent := childminder.CreateParent(childminder.CreateChild().ID)
	parentConnection, childminderConnection := connectClient(t, server, parent), connectClient(t, server, childminder)

	childminder.CreateChild()
	requirePull(t, childminderConnection)
	parent.Post("/auth/logout", nil).RequireStatus(http.StatusNoContent)

	requireClose(t, parentConnection, oapi.ErrorCodeUnauthenticated)
}

func TestSocket_SendsPullAndClosesWhenMembershipIsRevoked(t *testing.T) {
	server := apitest.NewServer(t)
	childminder := server.CreateChildminder()
	record := childminder.CreateGuardian()
	connection := connectClient(t, server, childminder.JoinGuardian(record, server.SignUp()))

	childminder.Delete("guardian", record.ID).RequireApplied()

	requirePull(t, connection)
	requireClose(t, connection, oapi.ErrorCodeMembershipRevoked)
}
