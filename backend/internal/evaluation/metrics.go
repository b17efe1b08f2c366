package evaluation

import (
	"context"
	"slices"

	"quibble/backend/internal/answer"
)

// A ruling counts only if a player sees it without reading far.
const (
	maxGradedWordCount   = 120
	maxGradedSourceCount = 3
)

const kindOffTopic = "offTopic"

// Grade compares a reply with the labels of its question.
type Grade struct {
	Question Question
	Reply    Reply
	// HasRuling reports whether the reply quotes and cites a labelled ruling.
	HasRuling          bool
	EmphasizesRuling   bool
	CitesLabelFirst    bool
	HasRulingInContext bool
}

// Metric is the share of the grades that Includes selects for which Counts holds.
type Metric struct {
	Name     string
	Includes func(Grade) bool
	Counts   func(Grade) bool
}

// Metrics are the figures that docs/answers.md defines.
var Metrics = []Metric{
	{"rulingAccuracy", isAnswerable, func(g Grade) bool { return g.HasRuling }},
	{"firstPageAccuracy", isAnswerable, func(g Grade) bool { return g.CitesLabelFirst }},
	{"answeredPrecision", matchStatus(answer.StatusAnswered), func(g Grade) bool { return g.HasRuling }},
	{"emphasisPrecision", func(g Grade) bool { return isAnswerable(g) && g.Reply.emphasizedTexts != nil }, func(g Grade) bool { return g.EmphasizesRuling }},
	{"offTopicRefusalRate", isOffTopic, matchStatus(answer.StatusNotFound)},
	{"hardNegativeRefusalRate", func(g Grade) bool { return !isAnswerable(g) && !isOffTopic(g) }, matchStatus(answer.StatusNotFound)},
	{"partialRecall", matchExpectedStatus(answer.StatusPartial), matchStatus(answer.StatusPartial)},
	{"conflictRecall", matchExpectedStatus(answer.StatusConflicting), matchStatus(answer.StatusConflicting)},
	{"falseRefusalRate", isAnswerable, matchStatus(answer.StatusNotFound)},
	{"falseFlagRate", matchExpectedStatus(answer.StatusAnswered), matchStatus(answer.StatusPartial, answer.StatusConflicting)},
	{"contextRecall", isAnswerable, func(g Grade) bool { return g.HasRulingInContext }},
}

// CountGrades returns the numerator and the denominator of the metric.
func (m Metric) CountGrades(grades []Grade) (count, total int) {
	for _, grade := range grades {
		if !m.Includes(grade) {
			continue
		}
		total++
		if m.Counts(grade) {
			count++
		}
	}
	return count, total
}

// GradeEvidence grades the extractive answer to question, and the passages that a language model would get for it.
func (g *Game) GradeEvidence(ctx context.Context, question Question, evidence answer.Evidence) (Grade, error) {
	reply, err := g.GenerateReply(ctx, question.ID, evidence)
	if err != nil {
		return Grade{}, err
	}
	contextPassages := evidence.ListContextPassages()
	grade := Grade{Question: question, Reply: reply}
	words := splitWords(reply.Text)
	words = words[:min(len(words), maxGradedWordCount)]
	for _, label := range question.Labels {
		sourceIndex := slices.IndexFunc(reply.Sources, label.isOnPage)
		isCited := sourceIndex >= 0 && sourceIndex < maxGradedSourceCount
		grade.HasRuling = grade.HasRuling || (isCited && containsQuote(words, label.Quote))
		grade.CitesLabelFirst = grade.CitesLabelFirst || sourceIndex == 0
		grade.HasRulingInContext = grade.HasRulingInContext || slices.ContainsFunc(contextPassages, func(source answer.Source) bool {
			return label.isOnPage(g.citeSource(source)) && containsQuote(splitWords(source.Section+" "+source.Excerpt), label.Quote)
		})
	}
	for sentence := range g.FindRulings(g.Index.SelectCollection(question.Text, question.Language), question) {
		grade.EmphasizesRuling = grade.EmphasizesRuling || slices.Contains(reply.emphasizedTexts, sentence.Text)
	}
	return grade, nil
}

func isAnswerable(grade Grade) bool { return grade.Question.ExpectedStatus != answer.StatusNotFound }

func isOffTopic(grade Grade) bool { return !isAnswerable(grade) && grade.Question.Kind == kindOffTopic }

func matchStatus(statuses ...answer.Status) func(Grade) bool {
	return func(grade Grade) bool { return slices.Contains(statuses, grade.Reply.Status) }
}

func matchExpectedStatus(status answer.Status) func(Grade) bool {
	return func(grade Grade) bool { return grade.Question.ExpectedStatus == status }
}
