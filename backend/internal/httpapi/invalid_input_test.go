package httpapi_test

import (
	"net/http"
	"regexp"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/text/cases"
	"golang.org/x/text/language"

	"quibble/backend/api"
	"quibble/backend/internal/apitest"
)

// failedStreamPattern matches the log line of a failure after the start of an event stream.
var failedStreamPattern = regexp.MustCompile(`level=ERROR msg=request .* status=200 .*`)

func TestNoInputCausesAServerError(t *testing.T) {
	t.Parallel()
	s := startScenario(t, minimalSize)

	for _, operation := range operationCases {
		definition := loadDefinitions(t)[operation.id]
		mutations := slices.Concat(listParameterMutations(definition), listEnvelopeMutations(definition))
		if body := definition.RequestBody; body != nil && body.Value.Content["application/json"] != nil {
			mutations = append(mutations, s.listFieldMutations(body.Value.Content["application/json"].Schema.Value)...)
		}
		for _, mutation := range mutations {
			request := s.buildRequest(operation, s.owner)
			mutation.apply(&request)

			response := s.sendAndRestore(request)

			assert.Less(t, response.Status, http.StatusInternalServerError, "%s with %s", operation.id, mutation.description)
		}
	}
	assert.Empty(t, failedStreamPattern.FindAllString(s.readLog(), -1))
}

func TestNoRecordDataCausesAServerError(t *testing.T) {
	t.Parallel()
	s := startScenario(t, minimalSize)
	spec, err := loadSpec()
	require.NoError(t, err)
	var cursor string

	for recordType := range recordTemplates {
		schema := spec.Components.Schemas[cases.Title(language.English, cases.NoLower).String(string(recordType))+"Record"].Value
		operation := operationCase{id: "syncRecords", buildBody: func(*scenario, *apitest.Client) any {
			return api.SyncRequest{Cursor: &cursor, Changes: &[]api.SyncChange{buildNewRecordChange(recordType)}}
		}}
		validReply := apitest.DecodeJSON[api.SyncReply](sendRequest(s.buildRequest(operation, s.owner)), http.StatusOK)
		require.Nil(t, validReply.Results[0].Error, "the template of %s is invalid", recordType)
		for _, mutation := range s.listFieldMutations(schema, "changes", "data") {
			request := s.buildRequest(operation, s.owner)
			mutation.apply(&request)

			response := sendRequest(request)

			assert.Less(t, response.Status, http.StatusInternalServerError, "%s with %s", recordType, mutation.description)
			if response.Status == http.StatusOK {
				cursor = apitest.DecodeJSON[api.SyncReply](response, http.StatusOK).Cursor
			}
		}
	}
}
