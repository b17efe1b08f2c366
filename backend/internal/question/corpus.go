package question

import (
	"context"
	"fmt"
	"slices"
	"strings"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/prometheus/client_golang/prometheus"

	"quibble/backend/internal/answer"
	"quibble/backend/internal/retrieval"
	"quibble/backend/internal/rulebook"
)

const indexBuildTimeout = 30 * time.Second

// corpus is the rulebooks that one question is answered from.
type corpus struct {
	*gameIndex
	rulebooks []rulebook.Rulebook
}

// gameIndex is the part of a corpus that is cached.
type gameIndex struct {
	index    *retrieval.Index
	gameName string
	byteSize int
	// topicsByLanguage maps a language.Base to its []answer.Topic.
	topicsByLanguage sync.Map
}

func (g *gameIndex) findEvidence(request Request) answer.Evidence {
	return answer.FindEvidence(g.index, answer.Question{
		Text:         request.Text,
		PreviousText: request.PreviousText,
		Language:     request.Language,
		GameName:     g.gameName,
	})
}

// loadCorpus returns the ready rulebooks of gameID that userID can see and has not excluded, or ErrNoRulebook.
// The list is read on every call and keys the cache, so no server ever has to be told of a change.
func (s *Service) loadCorpus(ctx context.Context, userID uuid.UUID, gameID string, excludedIDs []uuid.UUID) (corpus, error) {
	rulebooks, err := s.deps.Library.ListReady(ctx, userID, gameID)
	if err != nil {
		return corpus{}, err
	}
	rulebooks = slices.DeleteFunc(rulebooks, func(book rulebook.Rulebook) bool { return slices.Contains(excludedIDs, book.ID) })
	if len(rulebooks) == 0 {
		return corpus{}, ErrNoRulebook
	}

	index, err := s.indexes.getOrBuild(buildCacheKey(gameID, rulebooks), func() (*gameIndex, error) {
		// Other requests may be waiting for this build, so it outlives the one that started it.
		ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), indexBuildTimeout)
		defer cancel()
		return s.buildIndex(ctx, gameID, rulebooks)
	})
	if err != nil {
		return corpus{}, fmt.Errorf("index rulebooks of game %s: %w", gameID, err)
	}
	return corpus{gameIndex: index, rulebooks: rulebooks}, nil
}

// buildCacheKey includes the titles because sources quote them and players can change them.
func buildCacheKey(gameID string, rulebooks []rulebook.Rulebook) string {
	parts := []string{gameID}
	for _, book := range rulebooks {
		parts = append(parts, book.ID.String(), book.Title)
	}
	return strings.Join(parts, "\x00")
}

func (s *Service) buildIndex(ctx context.Context, gameID string, rulebooks []rulebook.Rulebook) (*gameIndex, error) {
	defer prometheus.NewTimer(indexBuildDuration).ObserveDuration()
	gameName, err := s.deps.GetGameName(ctx, gameID)
	if err != nil {
		return nil, err
	}
	documents := make([]retrieval.Rulebook, 0, len(rulebooks))
	for _, book := range rulebooks {
		document, err := s.deps.Library.LoadDocument(ctx, book)
		if err != nil {
			return nil, err
		}
		documents = append(documents, retrieval.Rulebook{ID: book.ID, Title: book.Title, Document: document})
	}
	index := retrieval.NewIndex(documents)
	return &gameIndex{index: index, gameName: gameName, byteSize: index.ByteSize()}, nil
}
