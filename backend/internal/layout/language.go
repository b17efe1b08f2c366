package layout

import (
	"strings"

	"github.com/abadojack/whatlanggo"

	"quibble/backend/internal/passage"
)

// languageSampleCount is how many passages, spread over the document, decide its language.
const languageSampleCount = 100

var supportedLanguages = map[whatlanggo.Lang]bool{
	whatlanggo.Eng: true, whatlanggo.Deu: true, whatlanggo.Fra: true, whatlanggo.Spa: true, whatlanggo.Ita: true,
}

// detectLanguage returns the ISO 639-1 code of the language of passages, or "en" when there is too little text.
func detectLanguage(passages []passage.Passage) string {
	var sample strings.Builder
	for index := 0; index < len(passages); index += len(passages)/languageSampleCount + 1 {
		sample.WriteString(passages[index].Sentences[0].Text + " ")
	}
	// Another language is reported only on clear evidence, so that Dutch rules are not offered as German.
	detected := whatlanggo.Detect(sample.String())
	if !supportedLanguages[detected.Lang] && !detected.IsReliable() {
		detected = whatlanggo.DetectWithOptions(sample.String(), whatlanggo.Options{Whitelist: supportedLanguages})
	}
	if code := detected.Lang.Iso6391(); code != "" {
		return code
	}
	return "en"
}
