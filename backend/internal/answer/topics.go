package answer

import "quibble/backend/internal/retrieval"

// Topic is a question that the app suggests. Its values are those of the API's QuestionTopic.
type Topic string

var topicQuestions = []struct {
	topic Topic
	text  string
}{
	{"setup", "How do we set up?"},
	{"firstPlayer", "Who goes first?"},
	{"turn", "What can I do on my turn?"},
	{"scoring", "How does scoring work?"},
	{"gameEnd", "When does the game end?"},
	{"ties", "What happens in a tie?"},
}

// ListTopics returns the topics that index answers for a player whose device is set to language.
func ListTopics(index *retrieval.Index, language string) []Topic {
	topics := []Topic{}
	for _, question := range topicQuestions {
		if FindEvidence(index, Question{Text: question.text, Language: language}).IsFound() {
			topics = append(topics, question.topic)
		}
	}
	return topics
}
