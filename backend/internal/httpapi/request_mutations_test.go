package httpapi_test

import (
	"encoding/json"
	"fmt"
	"maps"
	"slices"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/require"
)

// mutation replaces one part of a valid request.
type mutation struct {
	description string
	apply       func(*operationRequest)
}

func buildNestedArrays(depth int) string {
	return strings.Repeat("[", depth) + strings.Repeat("]", depth)
}

// listExtremeValues returns JSON texts that are of the wrong type for schema, or at and past its limits.
func listExtremeValues(schema *openapi3.Schema) []string {
	values := []string{`null`, `{}`, `1e400`, `"a\u0000"`, `"\ud800"`, buildNestedArrays(2000)}
	switch {
	case schema.Format == "date-time":
		values = append(values, `"0000-01-01T00:00:00Z"`, `"0000-01-01T00:00:00+23:59"`, `"9999-12-31T23:59:59.999999999Z"`, `"9999-12-31T23:59:59-23:59"`, `"2026-02-30T00:00:60Z"`)
	case schema.Format == "date":
		values = append(values, `"0000-00-00"`, `"0000-01-01"`, `"9999-12-31"`, `"2026-02-30"`)
	case schema.Format == "uuid":
		values = append(values, `""`, `"00000000-0000-0000-0000-000000000000"`)
	case schema.Type.Is(openapi3.TypeString):
		values = append(values, `""`, `" "`, `"-"`, `"und"`, `"99999999999999999999"`, `"'\"%_\\ ?@a &|!:*(\r\n\u202e"`)
	case schema.Type.Is(openapi3.TypeInteger), schema.Type.Is(openapi3.TypeNumber):
		values = append(values, `0`, `-1`, `0.5`, `2147483648`, `9223372036854775807`, `-9223372036854775808`, `9223372036854775808`)
	case schema.Type.Is(openapi3.TypeArray):
		values = append(values, `[]`, `[null]`)
	}
	if schema.MaxLength != nil {
		length := int(*schema.MaxLength)
		// U+FDFA is the character that normalization expands the most.
		for _, text := range []string{strings.Repeat("🎲", length), strings.Repeat("\ufdfa", length), strings.Repeat("a ", length/2), strings.Repeat("a", length+1)} {
			values = append(values, `"`+text+`"`)
		}
	}
	if schema.Min != nil && schema.Max != nil {
		for _, number := range []float64{*schema.Min - 1, *schema.Min, *schema.Max, *schema.Max + 1} {
			values = append(values, fmt.Sprintf("%.0f", number))
		}
	}
	return values
}

func listParameterMutations(definition operationDefinition) []mutation {
	var mutations []mutation
	for _, parameter := range definition.parameters {
		name := parameter.Value.Name
		for _, value := range append(listExtremeValues(parameter.Value.Schema.Value), "\xff") {
			var text string
			if json.Unmarshal([]byte(value), &text) != nil {
				text = value
			}
			mutations = append(mutations, mutation{fmt.Sprintf("%s=%.40q", name, text), func(r *operationRequest) { r.parameters[name] = text }})
		}
	}
	return mutations
}

// listEnvelopeMutations returns the mutations of the headers, and of the body as a whole.
func listEnvelopeMutations(definition operationDefinition) []mutation {
	maxBodyBytes, hasOwnLimit := definition.Extensions["x-max-body-bytes"].(float64)
	if !hasOwnLimit {
		maxBodyBytes = 64 << 10
	}
	mutations := []mutation{
		{"oversized body", func(r *operationRequest) {
			r.client.Header.Set("Expect", "100-continue")
			r.body.content = make([]byte, int(maxBodyBytes)+1)
		}},
		{"malformed token", func(r *operationRequest) { r.client.Header["Authorization"][0] += "\xff" }},
		{"malformed headers", func(r *operationRequest) {
			for _, name := range []string{"Accept-Language", "If-None-Match", "Range", "X-Forwarded-For"} {
				r.client.Header.Set(name, "bytes=99999999999999999999-;q=\xff")
			}
		}},
	}
	if definition.RequestBody == nil {
		return mutations
	}
	for _, content := range []string{"", "null", "{}", "\x00\xff", buildNestedArrays(30_000)} {
		mutations = append(mutations, mutation{fmt.Sprintf("body %.40q", content), func(r *operationRequest) { r.body.content = []byte(content) }})
	}
	return append(mutations,
		mutation{"wrong content type", func(r *operationRequest) { r.body.contentType = "text/plain" }},
		mutation{"half of the body", func(r *operationRequest) { r.body.content = r.body.content[:len(r.body.content)/2] }},
		mutation{"body without its last byte", func(r *operationRequest) { r.body.content = r.body.content[:len(r.body.content)-1] }},
		mutation{"body twice", func(r *operationRequest) { r.body.content = slices.Repeat(r.body.content, 2) }},
	)
}

// listFieldMutations returns mutations of each field below path in a JSON body, and of an undeclared one.
// The field at path has schema. A path holds object keys, and passes through the first item of each array.
func (s *scenario) listFieldMutations(schema *openapi3.Schema, path ...string) []mutation {
	if schema.Items != nil {
		schema = schema.Items.Value
	}
	if !schema.Type.Is(openapi3.TypeObject) {
		return nil
	}
	properties := openapi3.Schemas{"undeclared": openapi3.NewSchema().NewRef()}
	maps.Copy(properties, schema.Properties)
	var mutations []mutation
	for _, key := range slices.Sorted(maps.Keys(properties)) {
		fieldPath := append(slices.Clone(path), key)
		for _, value := range listExtremeValues(properties[key].Value) {
			mutations = append(mutations, mutation{fmt.Sprintf("%v=%.40s", fieldPath, value), func(r *operationRequest) {
				r.body.content = s.replaceField(r.body.content, fieldPath, json.RawMessage(value))
			}})
		}
		mutations = append(mutations, s.listFieldMutations(properties[key].Value, fieldPath...)...)
	}
	return mutations
}

func (s *scenario) replaceField(document json.RawMessage, path []string, value json.RawMessage) json.RawMessage {
	if len(path) == 0 {
		return value
	}
	var items []json.RawMessage
	if json.Unmarshal(document, &items) == nil {
		items[0] = s.replaceField(items[0], path, value)
		return s.encodeJSON(items)
	}
	var fields map[string]json.RawMessage
	require.NoError(s.tb, json.Unmarshal(document, &fields), "the valid body lacks the parent of %v", path)
	fields[path[0]] = s.replaceField(fields[path[0]], path[1:], value)
	return s.encodeJSON(fields)
}
