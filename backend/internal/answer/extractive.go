package answer

import (
	"context"
	"slices"

	"quibble/backend/internal/retrieval"
)

// ExtractiveGenerator answers with the rulebook's own sentences. Its zero value is ready for use.
type ExtractiveGenerator struct{}

// Generate implements Generator. It emits a token for each sentence, and one for the text between two sentences.
func (ExtractiveGenerator) Generate(ctx context.Context, evidence Evidence, emit func(Token) error) (Result, error) {
	if !evidence.IsFound() {
		return Result{Status: StatusNotFound}, nil
	}
	var reply composer
	for _, finding := range evidence.Findings {
		if finding.isCovered() {
			reply.addFinding(finding)
		}
	}
	for _, token := range reply.tokens {
		if err := ctx.Err(); err != nil {
			return Result{}, err
		}
		if err := emit(token); err != nil {
			return Result{}, err
		}
	}

	result := evidence.decideOutcome()
	for _, sentences := range reply.sentencesBySource {
		result.Sources = append(result.Sources, buildSource(sentences))
	}
	return result, nil
}

// composer collects the tokens of an answer, and its sentences by the page that they are on.
type composer struct {
	tokens            []Token
	sentencesBySource [][]*retrieval.Sentence
}

func (c *composer) addFinding(finding Finding) {
	quoted, emphasized := slices.Concat(c.sentencesBySource...), finding.listEmphasizedSentences()
	for _, excerpt := range finding.listExcerpts(quoted) {
		for index, sentence := range excerpt.sentences {
			sourceIndex := c.citeSentence(sentence)
			prefix := excerpt.formatPrefix(index)
			if index == 0 && len(c.tokens) > 0 {
				prefix = "\n\n" + prefix
			}
			if prefix != "" {
				c.tokens = append(c.tokens, Token{Text: prefix, SourceIndex: sourceIndex})
			}
			c.tokens = append(c.tokens, Token{Text: sentence.Text, IsRuling: slices.Contains(emphasized, sentence), SourceIndex: sourceIndex})
		}
	}
}

// citeSentence adds sentence to the source of its page, and returns the index of that source.
func (c *composer) citeSentence(sentence *retrieval.Sentence) int {
	index := slices.IndexFunc(c.sentencesBySource, func(cited []*retrieval.Sentence) bool {
		return cited[0].Rulebook() == sentence.Rulebook() && cited[0].Passage.Page == sentence.Passage.Page
	})
	if index < 0 {
		index = len(c.sentencesBySource)
		c.sentencesBySource = append(c.sentencesBySource, nil)
	}
	c.sentencesBySource[index] = append(c.sentencesBySource[index], sentence)
	return index
}
