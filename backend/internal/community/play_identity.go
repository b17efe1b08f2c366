package community

import (
	"quibble/backend/internal/bgg"
	"quibble/backend/internal/devicesync"
)

// Of several plays with one remoteId, the one with the highest rank is synced.
const (
	rankDeleted = iota
	rankUneditedImport
	rankUnsynced
	rankSynced
)

// indexByRemoteID returns the play to sync for each remoteId. Two plays have the same one when a phone imports a
// file before it has received the plays of the link. The second is then deleted if that loses nothing.
func indexByRemoteID(plays []localPlay) map[string]localPlay {
	playsByRemoteID := map[string]localPlay{}
	for _, play := range plays {
		remoteID := play.getKnownRemoteID()
		other, isDuplicate := playsByRemoteID[remoteID]
		switch {
		case remoteID == "":
		case !isDuplicate:
			playsByRemoteID[remoteID] = play
		case play.getRank() > other.getRank():
			playsByRemoteID[remoteID] = play
			other.excludeDuplicate()
		default:
			play.excludeDuplicate()
		}
	}
	return playsByRemoteID
}

func (p localPlay) getRank() int {
	switch play := p.entry.Value; {
	case play == nil:
		return rankDeleted
	case play.ID == buildImportID(p.getKnownRemoteID()) && play.UpdatedAt.Equal(play.CreatedAt) && !p.hasPhotos:
		return rankUneditedImport
	case p.RemoteID == "":
		return rankUnsynced
	default:
		return rankSynced
	}
}

func (p localPlay) excludeDuplicate() {
	if p.getRank() == rankUneditedImport {
		p.repair = new(devicesync.NewDeletion(p.key, p.version))
	}
	p.snapshot, p.isExcluded = snapshot{LinkID: p.LinkID}, true
}

// fingerprintIndex holds the plays that the site may have under an id that Quibble does not know.
type fingerprintIndex map[string][]localPlay

// indexByFingerprint indexes a creation whose reply was lost by what was sent, and before any play that is unsent.
func indexByFingerprint(plays []localPlay) fingerprintIndex {
	index := fingerprintIndex{}
	for _, play := range plays {
		switch {
		case play.Write != nil && play.Write.PreviousRemote == nil:
			fingerprint := computeFingerprint(*play.Write.Result.Remote)
			index[fingerprint] = append([]localPlay{play}, index[fingerprint]...)
		case play.current.Local != nil && play.getKnownRemoteID() == "":
			fingerprint := computeFingerprint(*play.current.Local)
			index[fingerprint] = append(index[fingerprint], play)
		}
	}
	return index
}

// takePlay removes and returns a play with the fingerprint of listed.
func (i fingerprintIndex) takePlay(listed bgg.Play) (play localPlay, isFound bool) {
	fingerprint := computeFingerprint(*readRemotePlay(listed))
	candidates := i[fingerprint]
	if len(candidates) == 0 {
		return localPlay{}, false
	}
	play, i[fingerprint] = candidates[0], candidates[1:]
	if play.Write != nil {
		play.acknowledgeWrite(play.Write.Result)
	}
	return play, true
}
