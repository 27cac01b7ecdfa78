package api

import (
	"bytes"
	"encoding/json"
	"fmt"
	"net/http"

	"wellies/server/internal/api/oapi"
)

// syncRecordEnvelopeBytes is enough for the JSON of a SyncRecord without its fields.
const syncRecordEnvelopeBytes = 128

// pullResponse writes each record's stored JSON as it is. encoding/json would validate and compact it again,
// which takes longer than reading it from PostgreSQL.
type pullResponse oapi.PullResponse

func (page pullResponse) VisitPullChangesResponse(writer http.ResponseWriter) error {
	records := page.Records
	page.Records = []oapi.SyncRecord{}
	emptyPage, err := json.Marshal(page)
	if err != nil {
		return fmt.Errorf("encode page: %w", err)
	}
	const recordsStart = `"records":[`
	prefix, suffix, _ := bytes.Cut(emptyPage, []byte(recordsStart))

	byteCount := len(emptyPage)
	for _, record := range records {
		byteCount += syncRecordEnvelopeBytes + len(record.Fields)
	}
	body := append(make([]byte, 0, byteCount), prefix...)
	body = append(body, recordsStart...)
	for index, record := range records {
		if index > 0 {
			body = append(body, ',')
		}
		body = appendRecord(body, record)
	}

	writer.Header().Set("Content-Type", "application/json")
	writer.WriteHeader(http.StatusOK)
	_, err = writer.Write(append(body, suffix...))
	return err
}

// appendRecord relies on the entity being a registered name, which needs no escaping.
func appendRecord(body []byte, record oapi.SyncRecord) []byte {
	fields := []byte(record.Fields)
	if fields == nil {
		fields = []byte("null")
	}
	return fmt.Appendf(body, `{"entity":"%s","id":"%s","revision":%d,"fields":%s}`, record.Entity, record.ID, record.Revision, fields)
}
