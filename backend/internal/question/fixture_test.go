package question_test

import (
	"context"
	"errors"
	"slices"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"quibble/backend/internal/account"
	"quibble/backend/internal/answer"
	"quibble/backend/internal/passage"
	"quibble/backend/internal/question"
	"quibble/backend/internal/ratelimit"
	"quibble/backend/internal/rulebook"
	"quibble/backend/internal/testsupport"
)

const (
	gameID         = "harbor"
	answerableText = "How many cards does each player draw during the harvest?"
	offTopicText   = "Which dinosaur invented the saxophone?"
	rulingText     = "Each player draws three cards during the harvest."
	rulingPage     = 2
)

var errStreamDropped = errors.New("stream dropped")

// fakeLibrary gives every rulebook of gameID the same text.
type fakeLibrary struct {
	rulebooks []rulebook.Rulebook

	mutex            sync.Mutex
	loadCount        int
	prioritizedPages []int
}

func (l *fakeLibrary) ListReady(_ context.Context, _ uuid.UUID, requestedGameID string) ([]rulebook.Rulebook, error) {
	if requestedGameID != gameID {
		return nil, nil
	}
	return slices.Clone(l.rulebooks), nil
}

func (l *fakeLibrary) LoadDocument(context.Context, rulebook.Rulebook) (passage.Document, error) {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	l.loadCount++
	return passage.Document{Language: "en", PageCount: 5, Passages: []passage.Passage{
		buildPassage(1, "Setup", "Place the board in the middle of the table and give each player a ship."),
		buildPassage(rulingPage, "Harvest", rulingText),
		buildPassage(3, "Sailing", "A ship moves up to four spaces along the coast."),
		buildPassage(4, "Trading", "Cards may be sold at the market for one coin."),
		buildPassage(5, "End of the game", "The game ends when the last lighthouse is built."),
	}}, nil
}

func (l *fakeLibrary) PrioritizePages(_ context.Context, _ rulebook.Rulebook, pages []int) error {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	l.prioritizedPages = append(l.prioritizedPages, pages...)
	return nil
}

func buildPassage(page int, section, text string) passage.Passage {
	sentence := passage.Sentence{Text: text, Rects: []passage.Rect{{X: 0.1, Y: 0.2, Width: 0.5, Height: 0.02}}}
	return passage.Passage{Page: page, Section: section, Kind: passage.KindParagraph, Sentences: []passage.Sentence{sentence}}
}

type fixture struct {
	t       *testing.T
	db      *gorm.DB
	clock   *testsupport.Clock
	library *fakeLibrary
	service *question.Service
	userID  uuid.UUID
}

func newFixture(t *testing.T) *fixture {
	t.Helper()
	return newFixtureWithGenerator(t, answer.ExtractiveGenerator{})
}

func newFixtureWithGenerator(t *testing.T, generator answer.Generator) *fixture {
	t.Helper()
	db, clock := testsupport.NewDatabase(t), testsupport.NewClock()
	library := &fakeLibrary{rulebooks: []rulebook.Rulebook{{ID: uuid.New(), Title: "Harbor rules"}}}
	service := question.NewService(question.Dependencies{
		DB:          db,
		Queue:       testsupport.NewQueue(t),
		Limiter:     ratelimit.NewLimiter(testsupport.NewRedis(t), 1),
		Logger:      testsupport.NewLogger(t),
		Now:         clock.Now,
		Library:     library,
		Generator:   generator,
		GetGameName: func(context.Context, string) (string, error) { return "Harbor", nil },
	})
	return &fixture{t: t, db: db, clock: clock, library: library, service: service, userID: testsupport.CreateUser(t, db).ID}
}

func newRequest(text string) question.Request {
	return question.Request{ID: uuid.New(), GameID: gameID, Text: text, Language: "en"}
}

func acceptToken(answer.Token) error { return nil }

func (f *fixture) getUser() account.User {
	f.t.Helper()
	var user account.User
	require.NoError(f.t, f.db.Take(&user, "id = ?", f.userID).Error)
	return user.ApplyExpiry(f.clock.Now())
}

func (f *fixture) updateUser(column string, value any) {
	f.t.Helper()
	require.NoError(f.t, f.db.Model(&account.User{ID: f.userID}).Update(column, value).Error)
}

func (f *fixture) getUsedCount() int { return f.getUser().QuestionsUsedThisWeek }

func (f *fixture) setUsedCount(count int) { f.updateUser("questions_used_this_week", count) }

func (f *fixture) listQuestions() []question.Question {
	f.t.Helper()
	var questions []question.Question
	require.NoError(f.t, f.db.Find(&questions).Error)
	return questions
}

func (f *fixture) listSources() []question.Source {
	f.t.Helper()
	var sources []question.Source
	require.NoError(f.t, f.db.Order("position").Find(&sources).Error)
	return sources
}

func (f *fixture) getStartError(request question.Request) error {
	_, err := f.service.StartAttempt(f.t.Context(), f.getUser(), request)
	return err
}

func (f *fixture) startAttempt(request question.Request) *question.Attempt {
	f.t.Helper()
	attempt, err := f.service.StartAttempt(f.t.Context(), f.getUser(), request)
	require.NoError(f.t, err)
	return attempt
}

func (f *fixture) completeAttempt(attempt *question.Attempt) question.Outcome {
	f.t.Helper()
	outcome, err := attempt.GenerateAnswer(f.t.Context(), acceptToken)
	require.NoError(f.t, err)
	return outcome
}

// dropAttempt fails the stream at its first token.
func (f *fixture) dropAttempt(attempt *question.Attempt) question.Outcome {
	f.t.Helper()
	outcome, err := attempt.GenerateAnswer(f.t.Context(), func(answer.Token) error { return errStreamDropped })
	require.ErrorIs(f.t, err, errStreamDropped)
	return outcome
}

func (f *fixture) askQuestion(request question.Request) question.Outcome {
	f.t.Helper()
	return f.completeAttempt(f.startAttempt(request))
}
