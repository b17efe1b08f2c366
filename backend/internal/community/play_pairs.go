package community

import (
	"cmp"

	"github.com/google/uuid"

	"quibble/backend/internal/bgg"
	"quibble/backend/internal/devicesync"
	"quibble/backend/internal/optional"
)

type playEntry = devicesync.Entry[devicesync.Play]

// localPlay is one of the user's plays while its counterpart is being looked for.
type localPlay struct {
	*pair
	entry playEntry
}

// pairPlays returns a pair for each of entries, and for each board game play of listing that none of them stands for.
func (r *run) pairPlays(snapshots snapshotsByKey, entries []playEntry, listing []bgg.Play) []*pair {
	listedPlays, boardGamePlays := indexListing(listing)
	var plays []localPlay
	isUsedID := map[string]bool{}
	addPlay := func(entry playEntry, listingIndex int) localPlay {
		play := localPlay{newPair(r.link, snapshots, entry), entry}
		play.adapter = playAdapter{run: r, entry: entry, listedPlays: listedPlays, listingIndex: listingIndex}
		play.readLocalSide(r.players)
		play.addFormerNames(r.players)
		plays, isUsedID[entry.ID] = append(plays, play), true
		return play
	}
	for _, entry := range entries {
		addPlay(entry, 0)
	}

	playsByRemoteID, playsByFingerprint := indexByRemoteID(plays), indexByFingerprint(plays)
	for listingIndex, listed := range boardGamePlays {
		play, isFound := playsByRemoteID[listed.ID]
		if !isFound {
			play, isFound = playsByFingerprint.takePlay(listed)
		}
		if !isFound {
			key := devicesync.Key{Type: devicesync.TypePlay, ID: buildImportID(listed.ID)}
			if isUsedID[key.ID] {
				key.ID = uuid.NewString()
			}
			play = addPlay(playEntry{Key: key}, listingIndex)
		}
		play.attachRemoteSide(listed)
	}

	pairs := make([]*pair, len(plays))
	for index, play := range plays {
		play.checkRemoteID()
		pairs[index] = play.pair
	}
	return pairs
}

// indexListing returns every play of listing by id, and its board game plays in order and without repetitions.
func indexListing(listing []bgg.Play) (playsByID map[string]bgg.Play, boardGamePlays []bgg.Play) {
	playsByID = make(map[string]bgg.Play, len(listing))
	for _, listed := range listing {
		if _, isRepeated := playsByID[listed.ID]; isRepeated {
			continue
		}
		playsByID[listed.ID] = listed
		if listed.Item.IsBoardGame() {
			boardGamePlays = append(boardGamePlays, listed)
		}
	}
	return playsByID, boardGamePlays
}

// buildImportID derives a record's id from remoteID, so that an import after a database restore repeats it.
func buildImportID(remoteID string) string {
	return uuid.NewSHA1(uuid.NameSpaceURL, []byte(bgg.LiveSiteURL+"/play/"+remoteID)).String()
}

func (p localPlay) readLocalSide(players *playerIndex) {
	if play := p.entry.Value; play != nil {
		p.current.Local = readLocalPlay(*play, players)
		p.game = bgg.GameSummary{ID: play.GameID, Name: play.GameNames[play.GameID]}
		p.isExcluded, p.hasPhotos = isCustomGame(play.GameID), len(play.PhotoIDs) > 0
	}
}

// addFormerNames gives players the name that each seat had at the last sync, where that has changed.
func (p localPlay) addFormerNames(players *playerIndex) {
	seats, syncedSeats := optional.GetValue(p.current.Local).Seats, optional.GetValue(p.Base.Local).Seats
	for index, syncedIndex := range matchSeats(seats, syncedSeats) {
		if syncedIndex != noSeat && syncedSeats[syncedIndex].Name != seats[index].Name {
			players.addFormerName(syncedSeats[syncedIndex].Name, p.entry.Value.Players[index].PlayerID)
		}
	}
}

func (p localPlay) attachRemoteSide(listed bgg.Play) {
	p.RemoteID, p.listedRows, p.current.Remote = listed.ID, rowVersions{listed.ID: ""}, readRemotePlay(listed)
	p.game = bgg.GameSummary{ID: listed.Item.ID, Name: listed.Item.Name, IsExpansion: listed.Item.IsExpansion()}
	// Without a base, nothing tells which side is the newer, so both stay as they are.
	hasBase := p.Base.Local != nil && p.Base.Remote != nil
	if p.current.Local != nil && !hasBase && p.Write == nil && !p.isSkipped() {
		p.markSynced(p.current)
	}
}

// checkRemoteID excludes a play whose remoteId this member has never listed, and repairs an outdated remoteId.
func (p localPlay) checkRemoteID() {
	switch {
	case p.entry.Value == nil || p.isSkipped() || p.getRecordedRemoteID() == p.RemoteID:
	case p.RemoteID == "":
		p.isExcluded = true
	default:
		p.repair = new(devicesync.NewRemoteIDChange(*p.entry.Value, p.version, p.RemoteID))
	}
}

func (p localPlay) getRecordedRemoteID() string {
	return optional.GetValue(optional.GetValue(p.entry.Value).RemoteID)
}

func (p localPlay) getKnownRemoteID() string { return cmp.Or(p.RemoteID, p.getRecordedRemoteID()) }
