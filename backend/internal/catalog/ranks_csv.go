package catalog

import (
	"encoding/csv"
	"errors"
	"fmt"
	"io"
	"slices"
	"strings"

	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"
)

const (
	// maxCSVBytes is about twenty times the size of the site's complete file.
	maxCSVBytes = 256 << 20
	// maxRowsBeforeHeader leaves room for a title and blank rows.
	maxRowsBeforeHeader = 20
)

var (
	columnNameReplacer = strings.NewReplacer(" ", "", "_", "", "-", "")
	// encoding/csv does not end a line at the lone CR of Excel's Macintosh format.
	lineEndingReplacer = strings.NewReplacer("\r\n", "\n", "\r", "\n")
)

// ReadRanksCSV parses BoardGameGeek's ranks file, also after a spreadsheet has saved it again.
// Only the columns id and name are required. Its error names the line of the first bad row.
func ReadRanksCSV(input io.Reader) ([]Game, error) {
	data, err := io.ReadAll(io.LimitReader(transform.NewReader(input, unicode.BOMOverride(transform.Nop)), maxCSVBytes+1))
	if err != nil {
		return nil, fmt.Errorf("read the file: %w", err)
	}
	if len(data) > maxCSVBytes {
		return nil, fmt.Errorf("the file exceeds %d MB", maxCSVBytes>>20)
	}
	reader, columns, err := readHeader(lineEndingReplacer.Replace(string(data)))
	if err != nil {
		return nil, err
	}

	var games []Game
	for {
		cells, err := reader.Read()
		if errors.Is(err, io.EOF) {
			return games, nil
		}
		if err != nil {
			return nil, err
		}
		if isBlankRow(cells) {
			continue
		}
		game, err := parseRanksRow(columns, cells)
		if err != nil {
			lineNumber, _ := reader.FieldPos(0)
			return nil, fmt.Errorf("line %d: %w", lineNumber, err)
		}
		games = append(games, game)
	}
}

// readHeader returns a reader positioned after the header row, which also determines the delimiter.
func readHeader(text string) (*csv.Reader, []string, error) {
	for _, delimiter := range ",;\t" {
		reader := csv.NewReader(strings.NewReader(text))
		reader.Comma, reader.FieldsPerRecord, reader.TrimLeadingSpace = delimiter, -1, delimiter != '\t'
		for range maxRowsBeforeHeader {
			// A row that this delimiter cannot parse is not the header.
			columns, _ := reader.Read()
			for index, column := range columns {
				columns[index] = columnNameReplacer.Replace(strings.ToLower(strings.TrimSpace(column)))
			}
			if slices.Contains(columns, "id") && slices.Contains(columns, "name") {
				return reader, columns, nil
			}
		}
	}
	return nil, nil, fmt.Errorf(`none of the first %d rows is a CSV header with the columns "id" and "name"`, maxRowsBeforeHeader)
}

func isBlankRow(cells []string) bool {
	return !slices.ContainsFunc(cells, func(cell string) bool { return strings.TrimSpace(cell) != "" })
}
