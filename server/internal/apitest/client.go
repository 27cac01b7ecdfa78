package apitest

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"wellies/server/internal/api/oapi"
)

// Client calls the API with the token of its Session, if it has one.
type Client struct {
	T       testing.TB
	Server  *Server
	Session oapi.Session
}

// Response is a completed HTTP response.
type Response struct {
	Status int
	Header http.Header
	Body   []byte

	t testing.TB
}

// NewClient returns a client without a token.
func (s *Server) NewClient() *Client {
	return &Client{T: s.T, Server: s}
}

// WithSession returns a client that uses the session in a successful response.
func (c *Client) WithSession(response *Response) *Client {
	c.T.Helper()
	return &Client{T: c.T, Server: c.Server, Session: DecodeResponse[oapi.Session](response)}
}

// Get sends a GET request.
func (c *Client) Get(path string) *Response {
	c.T.Helper()
	return c.Send(http.MethodGet, path, nil, nil)
}

// Post sends body as JSON, or no body if it is nil.
func (c *Client) Post(path string, body any) *Response {
	c.T.Helper()
	if body == nil {
		return c.Send(http.MethodPost, path, nil, nil)
	}
	return c.Send(http.MethodPost, path, http.Header{"Content-Type": {"application/json"}}, encodeJSON(c.T, body))
}

// Send sends a request with raw headers and body.
func (c *Client) Send(method, path string, header http.Header, body []byte) *Response {
	c.T.Helper()
	request, err := http.NewRequestWithContext(c.T.Context(), method, c.Server.URL+path, bytes.NewReader(body))
	require.NoError(c.T, err)
	if header != nil {
		request.Header = header.Clone()
	}
	if c.Session.Token != "" {
		request.Header.Set("Authorization", "Bearer "+c.Session.Token)
	}
	response, err := http.DefaultClient.Do(request)
	require.NoError(c.T, err)
	defer response.Body.Close()
	responseBody, err := io.ReadAll(response.Body)
	require.NoError(c.T, err)
	return &Response{Status: response.StatusCode, Header: response.Header, Body: responseBody, t: c.T}
}

// RequireStatus fails the test unless the response has expectedStatus.
func (r *Response) RequireStatus(expectedStatus int) *Response {
	r.t.Helper()
	require.Equal(r.t, expectedStatus, r.Status, "response body: %.1000s", r.Body)
	return r
}

// RequireError fails the test unless the response is an error with that status and code.
func (r *Response) RequireError(expectedStatus int, expectedCode oapi.ErrorCode) oapi.ErrorBody {
	r.t.Helper()
	body := decodeJSON[oapi.ErrorBody](r.t, r.RequireStatus(expectedStatus).Body)
	require.Equal(r.t, expectedCode, body.Code, body.Message)
	return body
}

// DecodeResponse requires status 200 and decodes the body.
func DecodeResponse[T any](response *Response) T {
	response.t.Helper()
	return decodeJSON[T](response.t, response.RequireStatus(http.StatusOK).Body)
}

func encodeJSON(t testing.TB, value any) []byte {
	t.Helper()
	data, err := json.Marshal(value)
	require.NoError(t, err)
	return data
}

func decodeJSON[T any](t testing.TB, data []byte) T {
	t.Helper()
	var value T
	require.NoError(t, json.Unmarshal(data, &value))
	return value
}
