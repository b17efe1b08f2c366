package community

import (
	"cmp"
	"context"
	"maps"
	"slices"
	"time"

	"quibble/backend/internal/bgg"
	"quibble/backend/internal/devicesync"
	"quibble/backend/internal/optional"
)

// playAdapter syncs a play.
type playAdapter struct {
	run   *run
	entry devicesync.Entry[devicesync.Play]
	// listedPlays holds the whole listing by id. The adapters of a run share it.
	listedPlays map[string]bgg.Play
	// listingIndex orders the imported plays of one day as the site does.
	listingIndex int
}

func (a playAdapter) buildUpsert(p *pair, target content) (devicesync.Change, *content) {
	play := a.buildPlay(p, target)
	return devicesync.NewUpsert(play, p.version), readLocalPlay(play, a.run.players)
}

func (a playAdapter) buildConflict(p *pair, target *content) (devicesync.Change, *content) {
	if target == nil {
		return devicesync.NewConflict(a.entry, nil), nil
	}
	play := a.buildPlay(p, *target)
	return devicesync.NewConflict(a.entry, &play), readLocalPlay(play, a.run.players)
}

// buildPlay returns the user's play with the content of target. Its photos, expansions, teams and options stay.
func (a playAdapter) buildPlay(p *pair, target content) devicesync.Play {
	now := a.run.getRecordTime()
	createdAt := now.Add(-time.Duration(a.listingIndex) * time.Second)
	play := devicesync.Play{ID: p.key.ID, Mode: "competitive", CreatedAt: createdAt, UpdatedAt: createdAt}
	if a.entry.Value != nil {
		play = *a.entry.Value
		play.UpdatedAt = now
	}
	gameNames := devicesync.GameNames{target.GameID: p.game.Name}
	maps.Copy(gameNames, play.GameNames)

	play.GameID, play.GameNames, play.RemoteID = target.GameID, gameNames, new(p.RemoteID)
	play.PlayedAt, play.DurationMin = optional.OmitZero(target.Date), optional.OmitZero(target.DurationMin)
	play.Place, play.Note, play.Quantity = target.Place, target.Note, target.Quantity
	play.Players = a.buildPlayers(p, target.Seats)
	return play
}

func (a playAdapter) buildPlayers(p *pair, seats []seat) []devicesync.PlayPlayer {
	localSeats := optional.GetValue(p.current.Local).Seats
	localIndexes, remoteIndexes := matchSeats(seats, localSeats), matchSeats(seats, p.current.Remote.Seats)
	players := make([]devicesync.PlayPlayer, len(seats))
	for index, current := range seats {
		var remote bgg.Player
		if remoteIndex := remoteIndexes[index]; remoteIndex != noSeat {
			remote = a.listedPlays[p.RemoteID].Players[remoteIndex]
		}
		player := devicesync.PlayPlayer{Color: remote.Color, IsStartPlayer: remote.StartPosition == "1"}
		localIndex := localIndexes[index]
		if localIndex != noSeat {
			player = a.entry.Value.Players[localIndex]
		}
		if localIndex == noSeat || localSeats[localIndex].Name != current.Name {
			player.PlayerID = a.run.players.resolvePlayerID(current.Name, remote.Username)
		}
		player.Name = cmp.Or(a.run.players.namesByID[player.PlayerID], current.Name)
		player.Score, player.IsWinner = optional.OmitZero(current.Score), current.IsWinner
		players[index] = player
	}
	return players
}

// rereadRemote requests the plays of one game and date, since the site cannot return a play by its id.
func (a playAdapter) rereadRemote(ctx context.Context, p *pair) (bool, error) {
	expected := cmp.Or(p.current.Remote, optional.GetValue(p.Write).Result.Remote, p.Base.Remote)
	if expected == nil {
		return true, nil
	}
	filter := bgg.PlayFilter{Username: a.run.link.Username, GameID: expected.GameID, MinDate: expected.Date, MaxDate: expected.Date}
	if p.current.Remote == nil {
		// The play is looked for under any date, in case that was edited.
		filter.MinDate, filter.MaxDate = "", ""
	}
	plays, err := a.run.deps.BGG.ListPlays(ctx, filter)
	if err != nil {
		return false, err
	}
	if p.current.Remote == nil {
		return !slices.ContainsFunc(plays, func(play bgg.Play) bool { return a.listedPlays[play.ID].ID == "" }), nil
	}
	index := slices.IndexFunc(plays, func(play bgg.Play) bool { return play.ID == p.RemoteID })
	if index < 0 || !isSameContent(readRemotePlay(plays[index]), p.current.Remote) {
		return false, nil
	}
	a.listedPlays[p.RemoteID] = plays[index]
	return true, nil
}

func (a playAdapter) sendWrite(ctx context.Context, session bgg.Session, p *pair, target *content) error {
	site := a.run.deps.BGG
	switch {
	case p.current.Remote == nil:
		return a.createPlay(ctx, session, p, *target)
	case target == nil:
		if err := site.DeletePlay(ctx, session, p.RemoteID); err != nil {
			return err
		}
		p.Rows = nil
	default:
		if _, err := site.SavePlay(ctx, session, updateRemotePlay(a.listedPlays[p.RemoteID], *target, a.run.players)); err != nil {
			return err
		}
	}
	p.acknowledgeWrite(p.Write.Result)
	return nil
}

// createPlay leaves no write to verify, since the site returns the id of the new play.
func (a playAdapter) createPlay(ctx context.Context, session bgg.Session, p *pair, target content) error {
	remoteID, err := a.run.deps.BGG.SavePlay(ctx, session, updateRemotePlay(bgg.Play{}, target, a.run.players))
	if err != nil {
		return err
	}
	p.current = p.Write.Result
	p.RemoteID, p.Rows, p.Write = remoteID, rowVersions{remoteID: ""}, nil
	p.markSynced(p.current)
	// If a device has edited the play meanwhile, this change is refused and the next run repeats it.
	_, err = a.run.changeRecords(ctx, devicesync.NewRemoteIDChange(*a.entry.Value, p.version, remoteID))
	return err
}
