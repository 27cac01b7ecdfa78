package live

import (
	"context"
	"errors"
	"net/http"
	"time"

	"github.com/gorilla/websocket"

	"wellies/server/internal/api/oapi"
	"wellies/server/internal/apperror"
	"wellies/server/internal/auth"
	"wellies/server/internal/changelog"
	"wellies/server/internal/entity"
)

const (
	authenticationTimeout = 10 * time.Second
	writeTimeout          = 10 * time.Second
	pingInterval          = 30 * time.Second
	pongTimeout           = 75 * time.Second
	maxMessageBytes       = 2048
	pullMessage           = "pull"
)

var upgrader = websocket.Upgrader{
	ReadBufferSize:  512,
	WriteBufferSize: 128,
	// The token arrives in a message, never in a cookie, so another origin gains nothing by connecting.
	CheckOrigin: func(*http.Request) bool { return true },
}

// Handler serves the WebSocket. The client sends {"token": "…"}. The server sends the text "pull" once
// after that, and again after each commit that changes what the member sees.
type Handler struct {
	Hub   *Hub
	Auth  *auth.Service
	Store *entity.Store
}

func (h Handler) ServeHTTP(writer http.ResponseWriter, request *http.Request) {
	connection, err := upgrader.Upgrade(writer, request, nil)
	if err != nil {
		return // Upgrade has already replied.
	}
	defer connection.Close()

	closeCode, closeReason := websocket.CloseGoingAway, ""
	if refusal, ok := errors.AsType[*apperror.Error](h.serveConnection(request.Context(), connection)); ok {
		closeCode, closeReason = websocket.ClosePolicyViolation, string(refusal.Body.Code)
	}
	// The peer may be gone already.
	_ = connection.WriteControl(websocket.CloseMessage, websocket.FormatCloseMessage(closeCode, closeReason), time.Now().Add(writeTimeout))
}

func (h Handler) serveConnection(ctx context.Context, connection *websocket.Conn) error {
	token, err := readToken(connection)
	if err != nil {
		return err
	}
	member, err := h.authenticateMember(ctx, token, false)
	if err != nil {
		return err
	}
	signals, unsubscribe := h.Hub.subscribe(member.SettingID)
	defer unsubscribe()
	if err := writePull(connection); err != nil {
		return err
	}

	readErrors := make(chan error, 1)
	go func() { readErrors <- readUntilClosed(connection) }()
	pingTicker := time.NewTicker(pingInterval)
	defer pingTicker.Stop()
	for err == nil {
		select {
		case <-signals:
			member, err = h.notifyMember(ctx, connection, token, member)
		case <-pingTicker.C:
			err = connection.WriteControl(websocket.PingMessage, nil, time.Now().Add(writeTimeout))
		case err = <-readErrors:
		case <-h.Hub.stopped:
			return nil
		}
	}
	return err
}

// notifyMember sends "pull" if anything changed for the member since previous, and returns the current state.
func (h Handler) notifyMember(ctx context.Context, connection *websocket.Conn, token string, previous auth.Member) (auth.Member, error) {
	current, err := h.authenticateMember(ctx, token, true)
	if apperror.HasCode(err, oapi.ErrorCodeMembershipRevoked) {
		// The pull fails with the same code, which tells the device to erase its records.
		return previous, errors.Join(err, writePull(connection))
	}
	if err != nil {
		return previous, err
	}
	if current.AccessVersion == previous.AccessVersion {
		after := changelog.Position{Revision: previous.SettingRevision}
		changes, err := changelog.ListChanges(h.Store.GetDB(ctx), current.Actor, after, 1)
		if err != nil || len(changes) == 0 {
			return current, err
		}
	}
	return current, writePull(connection)
}

func (h Handler) authenticateMember(ctx context.Context, token string, acceptsExpired bool) (auth.Member, error) {
	caller, err := h.Auth.Authenticate(ctx, token, acceptsExpired)
	if err != nil {
		return auth.Member{}, err
	}
	return caller.GetMember()
}

func readToken(connection *websocket.Conn) (string, error) {
	connection.SetReadLimit(maxMessageBytes)
	if err := connection.SetReadDeadline(time.Now().Add(authenticationTimeout)); err != nil {
		return "", err
	}
	var message struct {
		Token string `json:"token"`
	}
	if err := connection.ReadJSON(&message); err != nil {
		return "", apperror.New(oapi.ErrorCodeUnauthenticated, "first message must be JSON with a token")
	}
	return message.Token, nil
}

// readUntilClosed discards messages. Reading is what processes pongs and detects a closed connection.
func readUntilClosed(connection *websocket.Conn) error {
	extendDeadline := func(string) error { return connection.SetReadDeadline(time.Now().Add(pongTimeout)) }
	connection.SetPongHandler(extendDeadline)
	err := extendDeadline("")
	for err == nil {
		_, _, err = connection.NextReader()
	}
	return err
}

func writePull(connection *websocket.Conn) error {
	if err := connection.SetWriteDeadline(time.Now().Add(writeTimeout)); err != nil {
		return err
	}
	return connection.WriteMessage(websocket.TextMessage, []byte(pullMessage))
}
