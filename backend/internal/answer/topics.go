package answer

import (
	"cmp"

	"quibble/backend/internal/retrieval"
	"quibble/backend/internal/retrieval/analysis"
)

// minTopicConfidence is above minConfidence, since a player expects a suggested question to work.
const minTopicConfidence = 0.78

// Topic is a question that the app suggests. Its values are those of the API's QuestionTopic.
type Topic string

// topicQuestions has the app's wording of each topic, so that a suggestion is offered only if it gets an answer.
var topicQuestions = []struct {
	topic          Topic
	textByLanguage map[string]string
}{
	{"setup", map[string]string{
		"en": "How do we set up?", "de": "Wie bauen wir das Spiel auf?",
		"fr": "Comment se fait la mise en place ?", "es": "¿Cómo se prepara la partida?",
	}},
	{"firstPlayer", map[string]string{
		"en": "Who goes first?", "de": "Wer beginnt?",
		"fr": "Qui commence ?", "es": "¿Quién empieza?",
	}},
	{"turn", map[string]string{
		"en": "What can I do on my turn?", "de": "Was kann ich in meinem Zug tun?",
		"fr": "Que puis-je faire à mon tour ?", "es": "¿Qué puedo hacer en mi turno?",
	}},
	{"scoring", map[string]string{
		"en": "How does scoring work?", "de": "Wie funktioniert die Wertung?",
		"fr": "Comment compte-t-on les points ?", "es": "¿Cómo funciona la puntuación?",
	}},
	{"gameEnd", map[string]string{
		"en": "When does the game end?", "de": "Wann endet das Spiel?",
		"fr": "Quand la partie se termine-t-elle ?", "es": "¿Cuándo termina la partida?",
	}},
	{"ties", map[string]string{
		"en": "What happens in a tie?", "de": "Was passiert bei Gleichstand?",
		"fr": "Que se passe-t-il en cas d’égalité ?", "es": "¿Qué pasa en caso de empate?",
	}},
}

// ListTopics returns the topics that index answers with confidence for a player whose device is set to language.
func ListTopics(index *retrieval.Index, language string) []Topic {
	topics := []Topic{}
	for _, question := range topicQuestions {
		text := cmp.Or(question.textByLanguage[retrieval.GetBaseLanguage(language)], question.textByLanguage[analysis.English])
		finding := FindEvidence(index, Question{Text: text, Language: language}).Findings[0]
		if finding.isCovered() && finding.Confidence >= minTopicConfidence {
			topics = append(topics, question.topic)
		}
	}
	return topics
}
