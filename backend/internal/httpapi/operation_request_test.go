package httpapi_test

import (
	"bytes"
	"maps"
	"net/url"
	"slices"
	"strings"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/require"

	"quibble/backend/api"
	"quibble/backend/internal/apitest"
)

var loadSpec = sync.OnceValues(api.LoadSpec)

// operationDefinition is what openapi.yaml says of one operation.
type operationDefinition struct {
	*openapi3.Operation
	method, path string
	// parameters includes those of the path item.
	parameters openapi3.Parameters
}

// loadDefinitions returns the operations of openapi.yaml by id.
func loadDefinitions(tb testing.TB) map[string]operationDefinition {
	tb.Helper()
	spec, err := loadSpec()
	require.NoError(tb, err)
	definitions := map[string]operationDefinition{}
	for path, pathItem := range spec.Paths.Map() {
		for method, operation := range pathItem.Operations() {
			definitions[operation.OperationID] = operationDefinition{operation, method, path, slices.Concat(pathItem.Parameters, operation.Parameters)}
		}
	}
	return definitions
}

type encodedBody struct {
	contentType string
	content     []byte
}

// operationRequest is a request whose parts a test can replace before it is sent.
type operationRequest struct {
	operationCase
	definition operationDefinition
	client     apitest.Client
	parameters map[string]string
	body       encodedBody
}

func (s *scenario) buildRequest(operation operationCase, caller *apitest.Client) operationRequest {
	if operation.id == "applyEntitlementEvent" && caller == s.owner {
		caller = s.shop
	}
	request := operationRequest{
		operationCase: operation, definition: loadDefinitions(s.tb)[operation.id], client: *caller, parameters: maps.Clone(s.parameters),
	}
	request.client.Header = caller.Header.Clone()
	if operation.requiresPublicRulebook && caller == s.owner {
		request.parameters["rulebookId"] = s.publicRulebookID.String()
	}
	if operation.buildBody != nil {
		switch body := operation.buildBody(s, caller).(type) {
		case encodedBody:
			request.body = body
		default:
			request.body = encodedBody{"application/json", s.encodeJSON(body)}
		}
	}
	return request
}

func (r operationRequest) buildURL() string {
	path, query := r.definition.path, url.Values{}
	for _, parameter := range r.definition.parameters {
		if name := parameter.Value.Name; parameter.Value.In == openapi3.ParameterInPath {
			path = strings.Replace(path, "{"+name+"}", url.PathEscape(r.parameters[name]), 1)
		} else {
			query.Set(name, r.parameters[name])
		}
	}
	return path + "?" + query.Encode()
}

func sendRequest(request operationRequest) apitest.Response {
	send := request.client.SendBody
	if request.id == "watchRoom" {
		send = request.client.SendUntilFirstEvent
	}
	return send(request.definition.method, request.buildURL(), request.body.contentType, bytes.NewReader(request.body.content))
}

// sendAndRestore sends a request of the owner, and undoes it where that is needed to send it again.
func (s *scenario) sendAndRestore(request operationRequest) apitest.Response {
	response := sendRequest(request)
	if request.restoreState != nil && response.Status == request.ownerStatus {
		request.restoreState(s)
	}
	return response
}
