package main

import (
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"wellies/server/internal/apitest"
	"wellies/server/internal/localenv"
)

var pastTime = time.Date(2020, time.June, 30, 12, 0, 0, 0, time.UTC)

func TestMain(m *testing.M) { apitest.RunTests(m) }

func putClock(t *testing.T, clock *localenv.Clock, body string) (statusCode int) {
	recorder := httptest.NewRecorder()
	request := httptest.NewRequestWithContext(t.Context(), http.MethodPut, "/dev/clock", strings.NewReader(body))
	newDevHandler(apitest.NewServer(t).App, clock).ServeHTTP(recorder, request)
	return recorder.Code
}

// sendWithTimeHeader returns the time that a handler behind applyRequestTime reads.
func sendWithTimeHeader(t *testing.T, header string) (requestTime time.Time, statusCode int) {
	recorder := httptest.NewRecorder()
	request := httptest.NewRequestWithContext(t.Context(), http.MethodGet, "/", nil)
	request.Header.Set("X-Dev-Now", header)
	applyRequestTime(http.HandlerFunc(func(_ http.ResponseWriter, request *http.Request) {
		requestTime = new(localenv.Clock).GetTime(request.Context())
	})).ServeHTTP(recorder, request)
	return requestTime, recorder.Code
}

func TestPutClock_SetsTime(t *testing.T) {
	clock := &localenv.Clock{}

	putClock(t, clock, `{"now": "2020-06-30T12:00:00Z"}`)

	assert.Equal(t, "2020-06-30", clock.GetTime(t.Context()).UTC().Format(time.DateOnly))
}

func TestPutClock_ReturnsToSystemTimeForNull(t *testing.T) {
	clock := &localenv.Clock{}
	clock.SetTime(pastTime)

	putClock(t, clock, `{"now": null}`)

	assert.Greater(t, clock.GetTime(t.Context()).Year(), pastTime.Year())
}

func TestPutClock_RejectsInvalidTime(t *testing.T) {
	assert.Equal(t, http.StatusBadRequest, putClock(t, &localenv.Clock{}, `{"now": "tomorrow"}`))
}

func TestApplyRequestTime_OverridesClock(t *testing.T) {
	requestTime, _ := sendWithTimeHeader(t, "2020-06-30T12:00:00Z")

	assert.Equal(t, pastTime, requestTime)
}

func TestApplyRequestTime_RejectsInvalidTime(t *testing.T) {
	_, statusCode := sendWithTimeHeader(t, "tomorrow")

	assert.Equal(t, http.StatusBadRequest, statusCode)
}
