package answer

import "context"

// ExtractiveGenerator answers with the rulebook's own sentences. Its zero value is ready for use.
type ExtractiveGenerator struct{}

// Generate implements Generator. It emits one token for each sentence.
func (ExtractiveGenerator) Generate(ctx context.Context, evidence Evidence, emit func(Token) error) (Result, error) {
	if !evidence.IsFound() {
		return Result{Status: StatusNotFound}, nil
	}
	if err := ctx.Err(); err != nil {
		return Result{}, err
	}
	hit := evidence.hits[0]
	if err := emit(Token{Text: hit.Sentence.Text, IsRuling: true}); err != nil {
		return Result{}, err
	}
	return Result{Status: StatusAnswered, Sources: []Source{buildSource(hit)}}, nil
}
