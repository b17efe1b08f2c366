package retrieval_test

import (
	"fmt"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"quibble/backend/internal/retrieval"
	"quibble/backend/internal/retrieval/retrievaltest"
)

func parseQuery(rules, text, contextText string) *retrieval.Query {
	return retrievaltest.IndexEnglish(rules).SelectCollection(text, "en").ParseQuery(text, contextText)
}

func listTermTexts(query *retrieval.Query) []string {
	var texts []string
	for _, term := range query.Terms {
		texts = append(texts, term.Text)
	}
	return texts
}

func TestQueryFindsASentenceInOtherWords(t *testing.T) {
	t.Parallel()
	rules := "Purchase seeds.\nThe supply is exhausted.\nVisit the monastery.\nFeed the dogs.\nUnmask them.\nCross the desert."
	testCases := map[string]struct{ text, expected string }{
		"synonym":        {"buy", "Purchase seeds."},
		"phrase":         {"ran out", "The supply is exhausted."},
		"typo":           {"monastary", "Visit the monastery."},
		"real-word typo": {"dessert", "Cross the desert."},
		"word vector":    {"puppy", "Feed the dogs."},
		"prefix":         {"mask", "Unmask them."},
	}
	for name, testCase := range testCases {
		hits := parseQuery(rules, testCase.text, "").FindHits()

		require.NotEmpty(t, hits, name)
		assert.Equal(t, testCase.expected, hits[0].Text, name)
	}
}

func TestQueryFindsASentenceByItsHeading(t *testing.T) {
	t.Parallel()
	hits := parseQuery(retrievaltest.OrchardRules, "scarecrow", "").FindHits()

	require.NotEmpty(t, hits)
	assert.Equal(t, "Choose an opponent, who must discard one apple.", hits[0].Text)
}

func TestQueryMatchesPartOfAGermanCompound(t *testing.T) {
	t.Parallel()
	index := retrieval.NewIndex([]retrieval.Rulebook{retrievaltest.ParseRulebook("Regeln", "de", "Nimm einen Korb.\nMischt die Obstkarten.")})

	hits := index.SelectCollection("Karte", "de").ParseQuery("Karte", "").FindHits()

	require.NotEmpty(t, hits)
	assert.Equal(t, "Mischt die Obstkarten.", hits[0].Text)
}

func TestBestCandidateSurvivesManyWeakerOnesBeforeIt(t *testing.T) {
	t.Parallel()
	var rules strings.Builder
	for number := range 1000 {
		fmt.Fprintf(&rules, "# Part %d\nWater the tree.\n", number)
	}

	hits := parseQuery(rules.String()+"Prune the tree.", "prune a tree", "").FindHits()

	assert.Less(t, len(hits), 1000)
	assert.Equal(t, "Prune the tree.", hits[0].Text)
}

func TestFollowUpReplacesTheNumberOfItsContext(t *testing.T) {
	t.Parallel()
	query := parseQuery(retrievaltest.OrchardRules, "what about 2?", "how many trees for 3?")

	assert.Equal(t, []string{"2", "tree"}, listTermTexts(query))
}

func TestFollowUpOfABareNounReplacesTheSubjectOfItsContext(t *testing.T) {
	t.Parallel()
	query := parseQuery(retrievaltest.OrchardRules, "and a pear?", "can I harvest a quince")

	assert.Equal(t, []string{"pear", "harvest"}, listTermTexts(query))
}

func TestLongQuestionKeepsOnlyItsLastTerms(t *testing.T) {
	t.Parallel()
	var story strings.Builder
	for number := range 100 {
		fmt.Fprint(&story, number, " ")
	}

	terms := listTermTexts(parseQuery(retrievaltest.OrchardRules, story.String()+"pear", ""))

	assert.Len(t, terms, 24)
	assert.Contains(t, terms, "pear")
}
