package datasync

import (
	"encoding/base64"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func FuzzParseCursor(f *testing.F) {
	f.Add(`{"e":"7c9e6679-7425-40de-944b-e07fc1f90ae7","a":1,"p":2,"o":{"r":5}}`)
	f.Add(`{"e":"7c9e6679-7425-40de-944b-e07fc1f90ae7","p":1,"o":{"r":5,"e":"child"},"s":9,"c":"2026-11-12"}`)
	f.Add(`{"p":7}`)
	f.Fuzz(func(t *testing.T, content string) {
		parsed, err := parseCursor(base64.RawURLEncoding.EncodeToString([]byte(content)))
		if err != nil {
			return
		}
		encoded, err := parsed.encode()
		require.NoError(t, err)

		reparsed, err := parseCursor(encoded)

		require.NoError(t, err)
		assert.Equal(t, parsed, reparsed)
	})
}
