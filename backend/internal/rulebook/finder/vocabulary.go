package finder

import (
	"regexp"
	"slices"
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"
)

// The patterns match one word from splitWords, in English, German, French, Spanish and Italian.
var (
	rulesWord = compileWords(`rules?`, `rulebooks?`, `instructions?`, `manual`, `(spiel)?regeln?`, `(spiel)?anleitung(en)?`,
		`regles?`, `reglas`, `reglamento`, `instrucciones`, `regole`, `regolamento`, `istruzioni`)
	downloadWord  = compileWords(`downloads?`, `resources`, `telecharge\w*`, `descarga\w*`, `scarica\w*`)
	catalogWord   = compileWords(`catalog\w*`, `katalog\w*`, `flyer`, `brochure`, `prices?`, `press`, `privacy`, `terms`, `warranty`)
	expansionWord = compileWords(`expansion`, `erweiterung`, `extension`, `espansione`)
	// supplementWord names a document that accompanies the rules.
	supplementWord = compileWords(`faq`, `errata`, `promo`, `variants?`, `scenarios?`, `summary`, `scoresheets?`)
	// genericWord can follow a game's name without making it another game's name.
	genericWord = compileWords(`the`, `a`, `is`, `games?`, `board`, `card`, `base`, `edition`, `studio`, `gmbh`, `spiel`, `jeu`, `juego`, `gioco`)

	// ruleTopics are what the rules of any game discuss: players, turns, setup, the end, winning and permissions.
	ruleTopics = []*regexp.Regexp{
		compileWords(`players?`, `teams?`, `spielers?n?`, `joueurs?`, `jugador(es)?`, `giocator[ei]`),
		compileWords(`turns?`, `rounds?`, `zuge?s?`, `runden?`, `tours?`, `manches?`, `turnos?`, `rondas?`, `turni`),
		compileWords(`setup`, `shuffle`, `place[sd]?`, `deal`, `\w*vorbereitung`, `\w*aufbau`, `leg(t|en)`, `melange\w*`, `prepara\w*`, `coloca\w*`, `mescola\w*`),
		compileWords(`ends?`, `(spiel)?ende`, `endet`, `fine?`, `final`, `termin[ae]`),
		compileWords(`wins?`, `winner`, `scores?`, `points?`, `gewinnt`, `punkte?`, `gagne\w*`, `gana\w*`, `puntos?`, `vince`, `punti`),
		compileWords(`may`, `must`, `cannot`, `darf`, `muss`, `peut`, `doit`, `pouvez`, `devez`, `puedes?`, `debes?`, `puoi?`, `dev[ei]`),
	}

	languageWords = map[string]*regexp.Regexp{
		"en": compileWords(`eng?`, `english`, `us`, `uk`, `anglais`, `englisch`),
		"de": compileWords(`deu?`, `ger`, `german`, `deutsch`),
		"fr": compileWords(`fra?`, `french`, `francais`),
		"es": compileWords(`esp?`, `spanish`, `espanol`),
		"it": compileWords(`ita?`, `italian`, `italiano`),
		"nl": compileWords(`nl`, `dutch`, `nederlands`),
		"pl": compileWords(`pl`, `polish`, `polski`),
		"pt": compileWords(`pt`, `portuguese`, `portugues`),
	}

	// wordPattern also divides camel case and digits, as in "HarborRules2024".
	wordPattern = regexp.MustCompile(`\p{Lu}+\p{Ll}*|\p{Ll}+|\p{Lo}+|\p{N}+`)
)

func compileWords(patterns ...string) *regexp.Regexp {
	return regexp.MustCompile(`^(` + strings.Join(patterns, "|") + `)$`)
}

// splitCasedWords returns the words of text without accents.
func splitCasedWords(text string) []string {
	unaccented := strings.Map(func(character rune) rune {
		if unicode.Is(unicode.Mn, character) {
			return -1
		}
		return character
	}, norm.NFD.String(text))
	return wordPattern.FindAllString(unaccented, -1)
}

// splitWords returns the words of splitCasedWords in lower case.
func splitWords(text string) []string {
	words := splitCasedWords(text)
	for index, word := range words {
		words[index] = strings.ToLower(word)
	}
	return words
}

func containsWord(words []string, pattern *regexp.Regexp) bool {
	return slices.ContainsFunc(words, pattern.MatchString)
}

func countWords(words []string, pattern *regexp.Regexp) int {
	count := 0
	for _, word := range words {
		if pattern.MatchString(word) {
			count++
		}
	}
	return count
}
