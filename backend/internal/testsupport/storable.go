package testsupport

import (
	"math"
	"reflect"
	"strings"
	"testing"
	"unicode/utf8"

	"github.com/stretchr/testify/require"
)

// RequireStorable fails the test unless, throughout the structs and slices of value, PostgreSQL
// accepts every string and JSON can carry every number. Fuzz targets apply it to a parser's result.
func RequireStorable(tb testing.TB, value any) {
	tb.Helper()
	requireStorableValue(tb, reflect.ValueOf(value))
}

func requireStorableValue(tb testing.TB, value reflect.Value) {
	tb.Helper()
	switch value.Kind() {
	case reflect.String:
		text := value.String()
		require.True(tb, utf8.ValidString(text) && !strings.ContainsRune(text, 0), "%q is not UTF-8 without U+0000", text)
	case reflect.Float32, reflect.Float64:
		number := value.Float()
		require.False(tb, math.IsNaN(number) || math.IsInf(number, 0), "%v is not finite", number)
	case reflect.Slice:
		for _, item := range value.Seq2() {
			requireStorableValue(tb, item)
		}
	case reflect.Struct:
		for _, field := range value.Fields() {
			requireStorableValue(tb, field)
		}
	}
}
