package bgg

import (
	"html"
	"math"
	"regexp"
	"strconv"
	"strings"
	"unicode/utf8"
)

var (
	byteEntityRunPattern = regexp.MustCompile(`(?:&#[12]\d\d;){2,}`)
	blankLinesPattern    = regexp.MustCompile(`\n\s*\n`)
)

// decodeDescription removes the second layer of escaping from a game's description.
func decodeDescription(escaped string) string {
	text := html.UnescapeString(byteEntityRunPattern.ReplaceAllStringFunc(escaped, decodeByteEntities))
	return strings.TrimSpace(blankLinesPattern.ReplaceAllString(text, "\n\n"))
}

// decodeByteEntities decodes UTF-8 that older responses escape byte by byte, such as
// "&#226;&#130;&#172;" for the euro sign. It returns any other run of entities unchanged.
func decodeByteEntities(run string) string {
	var decoded []byte
	for entity := range strings.SplitSeq(strings.TrimSuffix(run, ";"), ";") {
		value, err := strconv.ParseUint(strings.TrimPrefix(entity, "&#"), 10, 8)
		if err != nil {
			return run
		}
		decoded = append(decoded, byte(value))
	}
	if !utf8.Valid(decoded) {
		return run
	}
	return string(decoded)
}

// valueElement is an element such as <minage value="10"/>.
type valueElement struct {
	Type  string `xml:"type,attr"`
	Name  string `xml:"name,attr"`
	Value string `xml:"value,attr"`
}

// parseInt returns 0, the site's own "unknown", for values such as "" and "Not Ranked".
func (e valueElement) parseInt() int {
	value, _ := strconv.ParseInt(e.Value, 10, 32)
	return int(value)
}

// parseFloat returns 0 for a value that is not a finite number.
func (e valueElement) parseFloat() float64 {
	value, _ := strconv.ParseFloat(e.Value, 64)
	if math.IsNaN(value) || math.IsInf(value, 0) {
		return 0
	}
	return value
}

func filterValues(elements []valueElement, elementType string) []string {
	var values []string
	for _, element := range elements {
		if element.Type == elementType {
			values = append(values, element.Value)
		}
	}
	return values
}
