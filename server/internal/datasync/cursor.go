package datasync

import (
	"encoding/base64"
	"encoding/json"
	"fmt"
	"strings"

	"github.com/google/uuid"

	"wellies/server/internal/api/oapi"
	"wellies/server/internal/apperror"
	"wellies/server/internal/auth"
	"wellies/server/internal/changelog"
	"wellies/server/internal/datetime"
)

// phase is a stage of pulling. A full pull passes through all of them in order.
type phase int

const (
	recentPhase phase = iota
	historyPhase
	incrementalPhase
)

type cursor struct {
	Epoch         uuid.UUID          `json:"e"`
	AccessVersion int64              `json:"a"`
	Phase         phase              `json:"p"`
	After         changelog.Position `json:"o"`
	// SnapshotRevision and CutoffDate are fixed by the first page of a full pull.
	SnapshotRevision int64         `json:"s,omitzero"`
	CutoffDate       datetime.Date `json:"c,omitzero"`
}

func parseCursor(text string) (cursor, error) {
	var parsed cursor
	data, err := base64.RawURLEncoding.DecodeString(text)
	if err != nil || json.Unmarshal(data, &parsed) != nil || !parsed.isValid() {
		return cursor{}, apperror.New(oapi.ErrorCodeInvalidCursor, "cursor was not issued by this server")
	}
	return parsed, nil
}

func (c cursor) isValid() bool {
	hasValidPhase := c.Phase == incrementalPhase || (c.Phase >= recentPhase && c.Phase < incrementalPhase && c.CutoffDate != "")
	return hasValidPhase && c.Epoch != uuid.Nil && !strings.ContainsRune(c.After.Entity, 0)
}

// predatesRestore also detects some restores after which nobody rotated the epoch.
func (c cursor) predatesRestore(member auth.Member) bool {
	return c.Epoch != member.DatabaseEpoch || max(c.After.Revision, c.SnapshotRevision) > member.SettingRevision
}

// RefuseRestoredCursor returns database_restored if the database was restored after it issued the cursor text.
// The device must then pull first, or its drafts could take the invoice numbers that the restore lost.
func RefuseRestoredCursor(member auth.Member, text string) error {
	parsed, err := parseCursor(text)
	if err == nil && parsed.predatesRestore(member) {
		return apperror.New(oapi.ErrorCodeDatabaseRestored, "cursor dates from before a restore; call GET /sync first")
	}
	return err
}

func (c cursor) encode() (string, error) {
	data, err := json.Marshal(c)
	if err != nil {
		return "", fmt.Errorf("encode cursor: %w", err)
	}
	return base64.RawURLEncoding.EncodeToString(data), nil
}

// startNextPhase moves c from a finished snapshot phase to the start of the following phase.
func (c *cursor) startNextPhase() {
	c.Phase++
	c.After = changelog.Position{}
	if c.Phase == incrementalPhase {
		c.After.Revision = c.SnapshotRevision
		c.SnapshotRevision, c.CutoffDate = 0, ""
	}
}
