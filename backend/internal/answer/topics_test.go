package answer_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"quibble/backend/internal/answer"
	"quibble/backend/internal/retrieval/retrievaltest"
)

func TestListTopicsOffersEveryCoveredTopicInEachLanguageOfTheApp(t *testing.T) {
	t.Parallel()
	for _, language := range []string{"en", "de-CH", "fr", "es", "ja"} {
		assert.Equal(t, []answer.Topic{"setup", "firstPlayer", "turn", "scoring", "gameEnd", "ties"}, answer.ListTopics(orchardIndex, language), language)
	}
}

func TestListTopicsLeavesOutATopicWithoutARule(t *testing.T) {
	t.Parallel()
	index := retrievaltest.IndexEnglish(strings.Replace(retrievaltest.OrchardRules, tieRuling, "", 1))

	assert.NotContains(t, answer.ListTopics(index, "en"), answer.Topic("ties"))
}
