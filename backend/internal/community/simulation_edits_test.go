package community_test

import (
	"fmt"
	"slices"

	"quibble/backend/dev/bggsite"
	"quibble/backend/internal/bgg"
	"quibble/backend/internal/devicesync"
	"quibble/backend/internal/optional"
)

const ownedValue = "owned"

// Only one side adds and removes a given game: a removal that is undone before a sync leaves no trace,
// so it would have no expected result. Both sides edit the note of any wish.
var (
	siteGameIDs   = []string{chessID, goID}
	listedGameIDs = []string{chessID, goID, backgammonID}
	allGameIDs    = []string{chessID, goID, backgammonID, bggsite.LinkedGameID, bggsite.ExpansionID}
)

// generateValue returns a text that no other edit has, and expects it of the record called name.
func (s *simulation) generateValue(name string) string {
	s.editCount++
	s.expected[name] = fmt.Sprintf("Edit %d", s.editCount)
	return s.expected[name]
}

func (s *simulation) addLocalPlay() {
	play := buildLocalPlay(pickItem(s, allGameIDs), fmt.Sprintf("Local play %d", s.editCount))
	play.Place = s.generateValue(play.Note)
	saveValue(s.fixture, play)
}

func (s *simulation) addSitePlay() {
	play := buildSitePlays(1)[0]
	play.Comments = fmt.Sprintf("Site play %d", s.editCount)
	play.Location = s.generateValue(play.Comments)
	s.editMember(func(member *bggsite.Account) { member.Plays = append(member.Plays, play) })
}

// pickRecentPlay returns one of the three plays that were written last, so that edits often meet.
func (s *simulation) pickRecentPlay() (play devicesync.Play, isFound bool) {
	plays := s.listPlays()
	if len(plays) == 0 {
		return play, false
	}
	return pickItem(s, plays[max(0, len(plays)-3):]), true
}

func (s *simulation) changeLocalPlay() {
	switch play, isFound := s.pickRecentPlay(); {
	case !isFound:
	case s.random.IntN(4) == 0:
		s.deleteRecord(play.Key())
		delete(s.expected, play.Note)
	default:
		s.editPlay(play, func(play *devicesync.Play) { play.Place = s.generateValue(play.Note) })
	}
}

func (s *simulation) changeSitePlay() {
	local, _ := s.pickRecentPlay()
	s.editMember(func(member *bggsite.Account) {
		switch index := slices.IndexFunc(member.Plays, func(play bgg.Play) bool { return play.ID == optional.GetValue(local.RemoteID) }); {
		case index < 0:
		case s.random.IntN(4) == 0:
			member.Plays = slices.Delete(member.Plays, index, index+1)
			delete(s.expected, local.Note)
		default:
			member.Plays[index].Location = s.generateValue(local.Note)
		}
	})
}

func (s *simulation) changeLocalGame() {
	gameID, values := pickItem(s, allGameIDs), s.readLocalValues()
	ownedName, wishName := "Owned "+gameID, "Wish "+gameID
	switch choice := s.random.IntN(3); {
	case values[wishName] != "" && choice != 0:
		saveValue(s.fixture, buildWish(gameID, 2, s.generateValue(wishName)))
	case slices.Contains(siteGameIDs, gameID):
	case choice == 0 && values[wishName] != "":
		s.deleteRecord(buildWish(gameID, 2, "").Key())
		delete(s.expected, wishName)
	case choice == 0:
		saveValue(s.fixture, buildWish(gameID, 2, s.generateValue(wishName)))
	case values[ownedName] != "":
		s.deleteRecord(buildOwnedGame(gameID).Key())
		delete(s.expected, ownedName)
	default:
		saveValue(s.fixture, buildOwnedGame(gameID))
		s.expected[ownedName] = ownedValue
	}
}

func (s *simulation) changeSiteGame() {
	s.editMember(func(member *bggsite.Account) {
		row := &member.Collection[s.random.IntN(len(member.Collection))]
		ownedName, wishName := "Owned "+row.GameID, "Wish "+row.GameID
		switch choice := s.random.IntN(3); {
		case row.Status.Wishlist && choice != 0:
			row.WishlistComment = s.generateValue(wishName)
		case !slices.Contains(siteGameIDs, row.GameID):
		case choice == 0 && row.Status.Wishlist:
			row.Status.Wishlist, row.Status.WishlistPriority = false, 0
			delete(s.expected, wishName)
		case choice == 0:
			row.Status.Wishlist, row.Status.WishlistPriority, row.WishlistComment = true, 2, s.generateValue(wishName)
		case row.Status.Own:
			row.Status.Own = false
			delete(s.expected, ownedName)
		default:
			row.Status.Own, s.expected[ownedName] = true, ownedValue
		}
	})
}
