package catalog_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"quibble/backend/internal/catalog"
)

func TestReadRanksCSVReadsEachWayOfSavingTheFile(t *testing.T) {
	const header, row = "id,name,yearpublished,average,usersrated,is_expansion", `7,"Äpfel, Birnen; Co",-200,7.125,12345,1`
	expected := []catalog.Game{{
		ID: "7", Source: catalog.SourceImport, Name: "Äpfel, Birnen; Co", Year: -200, Rating: 7.125, RatingCount: 12345, IsExpansion: true,
	}}
	for name, text := range map[string]string{
		"original":                      header + "\n" + row + "\n",
		"byte-order mark and CRLF":      "\ufeff" + header + "\r\n" + row + "\r\n",
		"CR":                            header + "\r" + row,
		"title and empty rows":          "Ranks\n\n" + header + "\n,,,,,\n" + row + "\n\n",
		"header case and spaces":        "ID, Name,Year Published,AVERAGE,Users rated,Is Expansion\n" + row,
		"semicolons and decimal commas": strings.ReplaceAll(header, ",", ";") + "\n" + `7;"Äpfel, Birnen; Co";−200;7,125;12.345;1`,
		"tabs and formatted numbers":    strings.ReplaceAll(header, ",", "\t") + "\n7.0\tÄpfel, Birnen; Co\t-200\t7.125\t12,345\tTRUE",
	} {
		t.Run(name, func(t *testing.T) {
			games, err := catalog.ReadRanksCSV(strings.NewReader(text))

			require.NoError(t, err)
			assert.Equal(t, expected, games)
		})
	}
}

func TestReadRanksCSVNamesTheLineAndCauseOfABadRow(t *testing.T) {
	for row, expectedMessage := range map[string]string{
		"x,Go,7":        `line 4: id is "x"`,
		"0,Go,7":        `line 4: id is "0"`,
		"2,,7":          `line 4: name is ""`,
		"2,Go,712":      `line 4: average is "712"`,
		"2,Go,NaN":      `line 4: average is "NaN"`,
		"2,Caf\xe9,7":   `line 4: name is "Caf\xe9", expected UTF-8`,
		"2,Go":          "line 4: the row has 2 cells",
		"2,Stop, Go,7":  "line 4: the row has 4 cells",
		`2,"Unclosed,7`: "line 4",
	} {
		_, err := catalog.ReadRanksCSV(strings.NewReader("id,name,average\n1,Chess,7\n\n" + row))

		assert.ErrorContains(t, err, expectedMessage)
	}
}

func TestReadRanksCSVRefusesAFileWithoutTheHeader(t *testing.T) {
	for _, text := range []string{"", "PK\x03\x04", "title,year\nGo,1"} {
		_, err := catalog.ReadRanksCSV(strings.NewReader(text))

		assert.ErrorContains(t, err, `the columns "id" and "name"`)
	}
}
