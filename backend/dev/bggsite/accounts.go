package bggsite

import (
	"cmp"
	"slices"
	"strconv"
	"strings"
	"time"

	"quibble/backend/internal/bgg"
)

// firstGeneratedID is above any id that a test gives a row or a play.
const firstGeneratedID = 900_000_000

// Account is a member's credentials and data.
type Account struct {
	Username, Password string
	Collection         []bgg.CollectionItem
	Plays              []bgg.Play
}

func (a Account) clone() Account {
	a.Collection, a.Plays = slices.Clone(a.Collection), slices.Clone(a.Plays)
	for index := range a.Plays {
		a.Plays[index].Players = slices.Clone(a.Plays[index].Players)
	}
	return a
}

type member struct {
	Account
	UserID      string
	loginTokens []string
	// preparedQueries holds the collection requests that were answered 202 since the latest write.
	preparedQueries []string
	// stale is the account as it was before its latest change.
	stale Account
}

// SetAccount adds account, or replaces the data of the member with its Username as an edit on the
// website would. A collection item needs only GameID and Status, and a play only Item.ID, Date and
// Quantity: ids and names are filled in. A named game that the site lacks is added to it.
func (s *Site) SetAccount(account Account) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	account = account.clone()
	for index, item := range account.Collection {
		s.addGame(bgg.Game{ID: item.GameID, Name: cmp.Or(item.OriginalName, item.Name), Year: item.Year, IsExpansion: item.IsExpansion})
		account.Collection[index] = s.completeCollectionItem(item)
	}
	for index, play := range account.Plays {
		if play.Item.IsBoardGame() {
			s.addGame(bgg.Game{ID: play.Item.ID, Name: play.Item.Name, IsExpansion: play.Item.IsExpansion()})
		}
		account.Plays[index] = s.completePlay(play)
	}

	target := s.findMember(account.Username)
	if target == nil {
		target = &member{UserID: s.generateID()}
		s.members = append(s.members, target)
	}
	for index, item := range account.Collection {
		isUnchanged := func(previous bgg.CollectionItem) bool {
			return previous.ID == item.ID && previous.Status == item.Status
		}
		if !slices.ContainsFunc(target.Collection, isUnchanged) {
			account.Collection[index].Status.LastModified = s.generateModificationTime()
		}
	}
	target.invalidateListings()
	target.Account = account
}

// GetAccount returns a copy of the current data of username, or the zero Account for an unknown one.
func (s *Site) GetAccount(username string) Account {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if target := s.findMember(username); target != nil {
		return target.clone()
	}
	return Account{}
}

// ExpireLogins invalidates every session that the site has issued.
func (s *Site) ExpireLogins() {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	for _, target := range s.members {
		target.loginTokens = nil
	}
}

func (s *Site) findMember(username string) *member {
	for _, candidate := range s.members {
		if strings.EqualFold(candidate.Username, username) {
			return candidate
		}
	}
	return nil
}

// invalidateListings must precede each change of the collection or the plays.
func (m *member) invalidateListings() {
	m.preparedQueries, m.stale = nil, m.clone()
}

func (s *Site) generateID() string {
	s.lastID++
	return strconv.Itoa(firstGeneratedID + s.lastID)
}

// generateModificationTime returns a later lastmodified with each call. Only a change of status gets one.
func (s *Site) generateModificationTime() string {
	s.statusChangeCount++
	return time.Date(2026, time.January, 1, 0, 0, s.statusChangeCount, 0, time.UTC).Format(time.DateTime)
}

func (s *Site) addGame(details bgg.Game) {
	if _, isKnown := s.gameByID[details.ID]; !isKnown && details.Name != "" {
		s.gameByID[details.ID] = game{Game: details}
	}
}

func (s *Site) completeCollectionItem(item bgg.CollectionItem) bgg.CollectionItem {
	if item.ID == "" {
		item.ID = s.generateID()
	}
	if game := s.gameByID[item.GameID]; item.Name == "" {
		item.Name, item.Year, item.IsExpansion = game.Name, game.Year, game.IsExpansion
	}
	return item
}

func (s *Site) completePlay(play bgg.Play) bgg.Play {
	if play.ID == "" {
		play.ID = s.generateID()
	}
	if game := s.gameByID[play.Item.ID]; play.Item.ObjectType == "" {
		play.Item = bgg.PlayItem{ID: play.Item.ID, Name: game.Name, ObjectType: "thing", Subtypes: []bgg.Subtype{{Value: subtypeBoardGame}}}
		if game.IsExpansion {
			play.Item.Subtypes = append(play.Item.Subtypes, bgg.Subtype{Value: subtypeExpansion})
		}
	}
	for index, player := range play.Players {
		play.Players[index].Rating = cmp.Or(player.Rating, "0")
	}
	return play
}
