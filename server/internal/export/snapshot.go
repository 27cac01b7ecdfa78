package export

import (
	"bufio"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"os"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"wellies/server/internal/changelog"
)

// snapshot is a temporary file that holds a setting's records at one instant, with one JSON object on each line.
// Reading from it keeps a slow download from holding a database connection.
type snapshot struct {
	file          *os.File
	rangeByEntity map[string]byteRange
}

type byteRange struct {
	offset, length int64
}

// takeSnapshot returns a snapshot whose file the caller closes.
func takeSnapshot(db *gorm.DB, settingID uuid.UUID) (*snapshot, error) {
	file, err := os.CreateTemp("", "wellies-export-")
	if err != nil {
		return nil, fmt.Errorf("create snapshot file: %w", err)
	}
	records := &snapshot{file: file, rangeByEntity: map[string]byteRange{}}
	// Unlinking the open file first leaves no personal data behind, even after a crash.
	if err = os.Remove(file.Name()); err == nil {
		err = records.writeRecords(db, settingID)
	}
	if err != nil {
		return nil, errors.Join(fmt.Errorf("write snapshot file: %w", err), file.Close())
	}
	return records, nil
}

func (s *snapshot) writeRecords(db *gorm.DB, settingID uuid.UUID) error {
	writer := bufio.NewWriter(s.file)
	var fileSize int64
	err := changelog.ForEachRecord(db, settingID, func(entityName, fields string) error {
		entityRange, isStarted := s.rangeByEntity[entityName]
		if !isStarted {
			entityRange.offset = fileSize
		}
		byteCount, err := fmt.Fprintln(writer, fields)
		fileSize += int64(byteCount)
		entityRange.length += int64(byteCount)
		s.rangeByEntity[entityName] = entityRange
		return err
	})
	if err != nil {
		return err
	}
	return writer.Flush()
}

// forEachRecord decodes each record of an entity as T and calls visit with it.
func forEachRecord[T any](records *snapshot, entityName string, visit func(record T) error) error {
	entityRange := records.rangeByEntity[entityName]
	decoder := json.NewDecoder(io.NewSectionReader(records.file, entityRange.offset, entityRange.length))
	for {
		var record T
		err := decoder.Decode(&record)
		if errors.Is(err, io.EOF) {
			return nil
		}
		if err != nil {
			return fmt.Errorf("decode %s: %w", entityName, err)
		}
		if err := visit(record); err != nil {
			return err
		}
	}
}
