package httpapi

import (
	"bytes"
	"errors"
	"fmt"
	"io"
	"net/http"
	"net/url"
	"strings"
	"unicode/utf8"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/gin-gonic/gin"
	strictjson "sigs.k8s.io/json"

	"quibble/backend/internal/apperror"
)

var errInvalidText = apperror.New(apperror.InvalidRequest, "text must be valid UTF-8 without U+0000")

// validateRequest checks the parameters and the JSON body against the operation's schemas.
// Any other body is an upload, which the validator would copy several times: its handler checks it.
func (o operation) validateRequest(c *gin.Context) error {
	if err := validateURLText(c.Request.URL); err != nil {
		return err
	}
	if o.hasJSONBody {
		if err := validateJSONText(c.Request); err != nil {
			return err
		}
	}

	pathParams := make(map[string]string, len(c.Params))
	for _, param := range c.Params {
		pathParams[param.Key] = param.Value
	}
	request := c.Request
	if !o.hasJSONBody {
		// The validator buffers the body for its security check, even with ExcludeRequestBody.
		request = request.WithContext(request.Context())
		request.Body = http.NoBody
	}
	options := &openapi3filter.Options{
		ExcludeRequestBody: !o.hasJSONBody,
		AuthenticationFunc: openapi3filter.NoopAuthenticationFunc,
	}
	options.WithCustomSchemaErrorFunc(formatSchemaError)
	return openapi3filter.ValidateRequest(request.Context(), &openapi3filter.RequestValidationInput{
		Request: request, PathParams: pathParams, Route: o.route, Options: options,
	})
}

// formatSchemaError names the field and the rule. The default message also quotes the value, which may be a secret.
func formatSchemaError(err *openapi3.SchemaError) string {
	return fmt.Sprintf("/%s: %s", strings.Join(err.JSONPointer(), "/"), err.Reason)
}

// validateText refuses text that PostgreSQL cannot store. Upload handlers call it for their form fields.
func validateText(text string) error {
	if !utf8.ValidString(text) || strings.ContainsRune(text, 0) {
		return errInvalidText
	}
	return nil
}

func validateURLText(requestURL *url.URL) error {
	query, err := url.QueryUnescape(requestURL.RawQuery)
	if err != nil {
		return err
	}
	return validateText(requestURL.Path + "?" + query)
}

// validateJSONText applies validateText to the strings of a JSON body, and leaves the body readable.
func validateJSONText(request *http.Request) error {
	body, err := io.ReadAll(request.Body)
	if err != nil {
		return err
	}
	request.Body = io.NopCloser(bytes.NewReader(body))

	withoutEscapedBackslashes := strings.ReplaceAll(string(body), `\\`, " ")
	return validateText(strings.ReplaceAll(withoutEscapedBackslashes, `\u0000`, "\x00"))
}

// bindJSON decodes the request body. When it returns false, the request has been aborted with 400.
func bindJSON[Body any](c *gin.Context) (Body, bool) {
	var body Body
	if err := decodeValidatedJSON(c.Request.Body, &body); err != nil {
		AbortWithError(c, newRequestError(err))
		return body, false
	}
	return body, true
}

// decodeValidatedJSON gives target only values that the validator has seen. encoding/json would also
// read a key in another letter case, and merge the values of a repeated key.
func decodeValidatedJSON(body io.Reader, target any) error {
	data, err := io.ReadAll(body)
	if err != nil {
		return err
	}
	duplicateKeyErrors, err := strictjson.UnmarshalStrict(data, target, strictjson.DisallowDuplicateFields)
	return errors.Join(append(duplicateKeyErrors, err)...)
}
