package datetime_test

import (
	"encoding/json"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wellies/server/internal/datetime"
)

func TestGetDate_UsesLondonMidnight(t *testing.T) {
	assert.Equal(t, datetime.Date("2027-07-01"), datetime.GetDate(time.Date(2027, 6, 30, 23, 30, 0, 0, time.UTC)))
}

func TestAddDays_MatchesCalendarAcrossClockChanges(t *testing.T) {
	for dayCount := range 2 * 366 {
		expected := time.Date(2027, 1, 1+dayCount, 0, 0, 0, 0, time.UTC).Format(time.DateOnly)

		require.Equal(t, datetime.Date(expected), datetime.Date("2027-01-01").AddDays(dayCount))
	}
}

func TestTimestamp_EncodesLikeToISOString(t *testing.T) {
	timestamp, err := datetime.ParseTimestamp("2027-07-01T13:20:00.1009+01:00")
	require.NoError(t, err)

	data, err := json.Marshal(timestamp)

	require.NoError(t, err)
	assert.Equal(t, `"2027-07-01T12:20:00.100Z"`, string(data))
}

func TestParseTimestamp_LimitsYearInUTC(t *testing.T) {
	_, err := datetime.ParseTimestamp("2999-12-31T23:59:59-01:00")

	assert.Error(t, err)
}
