package export

import (
	"archive/zip"
	"encoding/csv"
	"encoding/json"
	"io"
	"maps"
	"slices"
	"strings"

	"wellies/server/internal/schema"
)

const (
	// byteOrderMark makes Excel read the file as UTF-8.
	byteOrderMark = "\uFEFF"
	// formulaPrefixes are the first characters that make a spreadsheet evaluate a cell.
	formulaPrefixes = "=+-@\t\r"
)

func addRecords(records *snapshot, entityName string, archive *zipArchive) error {
	jsonFile, err := archive.createFile("json/"+entityName+".json", zip.Deflate)
	if err != nil {
		return err
	}
	if err := writeJSON(records, entityName, jsonFile); err != nil {
		return err
	}
	csvFile, err := archive.createFile("csv/"+entityName+".csv", zip.Deflate)
	if err != nil {
		return err
	}
	return writeCSV(records, entityName, csvFile)
}

func writeJSON(records *snapshot, entityName string, file io.Writer) error {
	if _, err := io.WriteString(file, "["); err != nil {
		return err
	}
	separator := "\n"
	err := forEachRecord(records, entityName, func(fields json.RawMessage) error {
		_, err := io.WriteString(file, separator+string(fields))
		separator = ",\n"
		return err
	})
	if err != nil {
		return err
	}
	_, err = io.WriteString(file, "\n]\n")
	return err
}

func writeCSV(records *snapshot, entityName string, file io.Writer) error {
	if _, err := io.WriteString(file, byteOrderMark); err != nil {
		return err
	}
	writer := csv.NewWriter(file)
	writer.UseCRLF = true
	columns := listColumns(entityName)
	if err := writer.Write(columns); err != nil {
		return err
	}
	err := forEachRecord(records, entityName, func(values map[string]json.RawMessage) error {
		cells := make([]string, len(columns))
		for index, column := range columns {
			cells[index] = formatCell(values[column])
		}
		return writer.Write(cells)
	})
	if err != nil {
		return err
	}
	writer.Flush()
	return writer.Error()
}

// listColumns returns the required properties in their declared order, and then the others alphabetically.
func listColumns(entityName string) []string {
	entitySchema := schema.MustGetEntitySchema(entityName)
	columns := slices.Clone(entitySchema.Required)
	for _, name := range slices.Sorted(maps.Keys(entitySchema.Properties)) {
		if !slices.Contains(columns, name) {
			columns = append(columns, name)
		}
	}
	return columns
}

// formatCell returns a string as text that no spreadsheet evaluates, null as empty, and anything else as JSON.
func formatCell(value json.RawMessage) string {
	var text string
	if json.Unmarshal(value, &text) != nil {
		return string(value)
	}
	if strings.IndexAny(text, formulaPrefixes) == 0 {
		return "'" + text
	}
	return text
}
