package answer

import (
	"quibble/backend/internal/retrieval"
	"quibble/backend/internal/retrieval/analysis"
)

// Search holds the candidate sentences for a question. It does not depend on learned weights.
type Search struct {
	Question   Question
	Collection *retrieval.Collection
	// Clauses has at least one element.
	Clauses []Clause
}

// Clause is one of the questions in a text such as "Who starts, and can we trade?".
type Clause struct {
	// Text is in the player's own words.
	Text  string
	Query *retrieval.Query
	Hits  []retrieval.Hit
}

// SearchIndex finds the candidate sentences for each clause of question.
func SearchIndex(index *retrieval.Index, question Question) Search {
	collection := index.SelectCollection(question.Text, question.Language)
	lexicon := collection.SelectLexicon(question.Text, question.Language)
	analyzer := analysis.NewAnalyzer(lexicon)
	prepareText := func(text string) string {
		text = removeGameName(analyzer, text, question.GameName)
		if lexicon != collection.Lexicon {
			return lexicon.TranslateToEnglish(text)
		}
		return text
	}

	search := Search{Question: question, Collection: collection}
	previousText := question.PreviousText
	for _, text := range splitClauses(analyzer, question.Text) {
		contextText := ""
		if isFollowUp(analyzer.AnalyzeText(text)) {
			contextText = previousText
		}
		query := collection.ParseQuery(prepareText(text), prepareText(contextText))
		search.Clauses = append(search.Clauses, Clause{Text: text, Query: query, Hits: query.FindHits()})
		previousText = text
	}
	return search
}
