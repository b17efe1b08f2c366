package community

import "reflect"

// content holds the fields that Quibble and the site both have. A collection item uses GameID alone, and a wish
// GameID, Level and Note. A nil *content is a record that does not exist.
type content struct {
	GameID      string
	Level       int    `json:",omitempty"`
	Note        string `json:",omitempty"`
	Date        string `json:",omitempty"`
	DurationMin int    `json:",omitempty"`
	Place       string `json:",omitempty"`
	Quantity    int    `json:",omitempty"`
	// Seats is nil when it is empty.
	Seats []seat `json:",omitempty"`
}

// sides holds a record as Quibble and the site have it. Synced sides need not be equal: a play from a
// BG Stats file is worded differently from the one that BG Stats posted, and neither is rewritten for that.
type sides struct {
	Local, Remote *content
}

type action int

const (
	actionNone action = iota
	actionDownload
	actionUpload
	actionConflict
)

// mergeSides compares each side of current with base, the sides at the last sync. The result is the content
// to store for actionDownload, to send for actionUpload, or to offer beside the local one for actionConflict.
func mergeSides(base, current sides) (action, *content) {
	isKeptLocal := base.Local != nil && base.Remote == nil && current.Remote == nil
	if isKeptLocal || isSameContent(current.Local, current.Remote) {
		return actionNone, nil
	}
	mergedLocal := applyChanges(current.Local, base.Remote, current.Remote)
	mergedRemote := applyChanges(current.Remote, base.Local, current.Local)
	needsDownload := !isSameContent(mergedLocal, current.Local)
	needsUpload := !isSameContent(mergedRemote, current.Remote)
	switch {
	case needsDownload && needsUpload:
		return actionConflict, applyChanges(base.Local, base.Remote, current.Remote)
	case needsDownload:
		return actionDownload, mergedLocal
	case needsUpload:
		return actionUpload, mergedRemote
	default:
		return actionNone, nil
	}
}

// applyChanges returns target with each field that differs between before and after set as in after.
func applyChanges(target, before, after *content) *content {
	switch {
	case isSameContent(before, after):
		return target
	case target == nil || after == nil:
		return after
	case before == nil:
		before = &content{}
	}
	return &content{
		GameID:      applyChange(target.GameID, before.GameID, after.GameID),
		Level:       applyChange(target.Level, before.Level, after.Level),
		Note:        applyChange(target.Note, before.Note, after.Note),
		Date:        applyChange(target.Date, before.Date, after.Date),
		DurationMin: applyChange(target.DurationMin, before.DurationMin, after.DurationMin),
		Place:       applyChange(target.Place, before.Place, after.Place),
		Quantity:    applyChange(target.Quantity, before.Quantity, after.Quantity),
		Seats:       applySeatChanges(target.Seats, before.Seats, after.Seats),
	}
}

func applyChange[Field comparable](target, before, after Field) Field {
	if before == after {
		return target
	}
	return after
}

func isSameContent(first, second *content) bool { return reflect.DeepEqual(first, second) }
