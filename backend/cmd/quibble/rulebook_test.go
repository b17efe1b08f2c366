package main

import (
	"bytes"
	"os"
	"path/filepath"
	"testing"

	"github.com/spf13/cobra"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"quibble/backend/internal/apitest"
	"quibble/backend/internal/catalog"
	"quibble/backend/internal/pdf/pdftest"
)

func importRulebookFiles(t *testing.T, server *apitest.Server, contentByName map[string][]byte) (output string, err error) {
	t.Helper()
	directory := t.TempDir()
	for name, content := range contentByName {
		require.NoError(t, os.WriteFile(filepath.Join(directory, name), content, 0o600))
	}
	var buffer bytes.Buffer
	command := &cobra.Command{}
	command.SetContext(t.Context())
	command.SetOut(&buffer)
	command.SetErr(&buffer)
	err = importRulebooks(command, server.App, directory, importOptions{})
	return buffer.String(), err
}

func TestRulebookImportTakesGameAndTitleFromTheFileName(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)
	_, err := catalog.ImportGames(t.Context(), server.DB, []catalog.Game{{ID: "77", Name: "Lantern Harbor", Source: catalog.SourceImport}}, func(int) {})
	require.NoError(t, err)

	_, err = importRulebookFiles(t, server, map[string][]byte{
		"lantern-harbor--second-edition.pdf": pdftest.BuildPDF(t, "Each player takes one boat and three coins."),
	})

	require.NoError(t, err)
	assert.Equal(t, "Second edition", server.NewUserClient(t).ListRulebooks("77").Items[0].Title)
}

func TestRulebookImportContinuesPastABadFile(t *testing.T) {
	t.Parallel()
	server := apitest.StartServer(t)

	output, err := importRulebookFiles(t, server, map[string][]byte{
		"1--bad.pdf": []byte("text"), "2--good.pdf": pdftest.BuildPDF(t, "Each player takes one boat and three coins."),
	})

	require.EqualError(t, err, "1 of 2 files were not imported")
	assert.Contains(t, output, "1--bad.pdf: file has no PDF header")
	assert.Len(t, server.NewUserClient(t).ListRulebooks("2").Items, 1)
}
