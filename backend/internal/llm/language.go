package llm

import (
	"cmp"

	"golang.org/x/text/language"
	"golang.org/x/text/language/display"
)

// GetLanguageName returns the English name of a BCP 47 tag's language, which models follow more
// reliably than a code. An unknown language gives "English".
func GetLanguageName(tag string) string {
	base, _ := language.Make(tag).Base()
	return cmp.Or(display.English.Languages().Name(base), "English")
}
