package catalog_test

import (
	"strings"
	"testing"

	"quibble/backend/internal/catalog"
	"quibble/backend/internal/testsupport"
)

func FuzzAnyRanksFileGivesStorableGamesOrAnError(f *testing.F) {
	f.Add("id,name,yearpublished,average,usersrated,is_expansion\n7,\"Äpfel, Birnen\",-200,7.125,12345,1\n")
	f.Add("\ufeffRanks\rID;Name;Weight;Mechanics\r7.0;Go;3,9;Enclosure, Grid\r")
	f.Fuzz(func(t *testing.T, text string) {
		if games, err := catalog.ReadRanksCSV(strings.NewReader(text)); err == nil {
			testsupport.RequireStorable(t, games)
		}
	})
}
