package httpapi

import (
	"context"
	"errors"
	"net/http"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"
	"golang.org/x/text/language"

	"quibble/backend/api"
	"quibble/backend/internal/answer"
	"quibble/backend/internal/optional"
	"quibble/backend/internal/passage"
	"quibble/backend/internal/question"
)

func (h *handlers) AskQuestion(c *gin.Context) {
	body, ok := bindJSON[api.AskRequest](c)
	if !ok {
		return
	}
	ctx := c.Request.Context()
	attempt, err := h.Questions.StartAttempt(ctx, GetCaller(c), question.Request{
		ID:                  optional.GetValue(body.ID),
		GameID:              body.GameID,
		Text:                body.Text,
		PreviousText:        optional.GetValue(body.PreviousText),
		Language:            body.Language,
		ExcludedRulebookIDs: optional.GetValue(body.ExcludedRulebookIds),
		ViaVoice:            optional.GetValue(body.ViaVoice),
	})
	if err != nil {
		AbortWithError(c, err)
		return
	}

	startEventStream(c)
	outcome, err := attempt.GenerateAnswer(ctx, func(token answer.Token) error {
		return sendEvent(c, "token", api.TokenEvent{Text: token.Text, IsRuling: &token.IsRuling, SourceIndex: &token.SourceIndex})
	})
	if err := errors.Join(err, sendOutcome(c, outcome)); err != nil && !errors.Is(err, context.Canceled) {
		AbortWithError(c, err)
	}
}

// sendOutcome sends the events that follow the tokens.
func sendOutcome(c *gin.Context, outcome question.Outcome) error {
	var errs []error
	if outcome.Status == answer.StatusNotFound {
		errs = append(errs, sendEvent(c, "notFound", api.NotFoundEvent{SearchedPageCount: outcome.SearchedPageCount}))
	}
	if len(outcome.Sources) > 0 {
		errs = append(errs, sendEvent(c, "sources", api.SourceList{Items: mapSlice(outcome.Sources, toAPISource)}))
	}
	if outcome.Status == answer.StatusPartial || outcome.Status == answer.StatusConflicting {
		flag := api.FlagEvent{Status: api.FlagEventStatus(outcome.Status), UncoveredText: optional.OmitZero(outcome.UncoveredText)}
		errs = append(errs, sendEvent(c, "flag", flag))
	}
	done := api.DoneEvent{ID: outcome.QuestionID, Status: api.QuestionStatus(outcome.Status), User: new(toAPIUser(outcome.User))}
	return errors.Join(append(errs, sendEvent(c, "done", done))...)
}

func (h *handlers) ListAlternativePassages(c *gin.Context, questionID uuid.UUID) {
	sources, err := h.Questions.ListAlternatives(c.Request.Context(), GetCaller(c).ID, questionID)
	if err != nil {
		AbortWithError(c, err)
		return
	}
	c.JSON(http.StatusOK, api.SourceList{Items: mapSlice(sources, toAPISource)})
}

// listSuggestedQuestions returns the topics that gameID's rulebooks answer in the request's Accept-Language.
func (h *handlers) listSuggestedQuestions(c *gin.Context, gameID string) ([]api.QuestionTopic, error) {
	user := GetCaller(c)
	languageTag := user.Language
	if tags, _, err := language.ParseAcceptLanguage(c.GetHeader("Accept-Language")); err == nil && len(tags) > 0 {
		languageTag = tags[0].String()
	}
	topics, err := h.Questions.ListTopics(c.Request.Context(), user.ID, gameID, languageTag)
	return mapSlice(topics, func(topic answer.Topic) api.QuestionTopic { return api.QuestionTopic(topic) }), err
}

func toAPISource(source question.Source) api.Source {
	return api.Source{
		ID:            source.ID,
		RulebookID:    source.RulebookID,
		RulebookTitle: source.RulebookTitle,
		Page:          source.Page,
		PageCount:     source.PageCount,
		Section:       source.Section,
		Excerpt:       source.Excerpt,
		Lang:          source.Language,
		Rects:         mapSlice(source.Rects, toAPIPageRect),
	}
}

func toAPIPageRect(rect passage.Rect) api.PageRect {
	return api.PageRect{X: rect.X, Y: rect.Y, Width: rect.Width, Height: rect.Height}
}
