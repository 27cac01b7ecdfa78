// Package pdftest reads rendered PDFs in tests.
package pdftest

import (
	"bytes"
	"os/exec"
	"testing"

	"github.com/stretchr/testify/require"
)

// ReadText extracts the text of file with Poppler's pdftotext. A table row stays on one line; "\f" ends each page.
func ReadText(t testing.TB, file []byte) string {
	t.Helper()
	command := exec.CommandContext(t.Context(), "pdftotext", "-layout", "-", "-")
	command.Stdin = bytes.NewReader(file)
	text, err := command.Output()
	require.NoError(t, err, "run pdftotext, which is part of Poppler")
	return string(text)
}
