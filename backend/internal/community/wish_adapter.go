package community

import (
	"cmp"
	"context"
	"errors"
	"slices"

	"quibble/backend/internal/bgg"
	"quibble/backend/internal/devicesync"
	"quibble/backend/internal/optional"
)

const (
	// defaultWishLevel is the site's own default, "Like to have".
	defaultWishLevel  = 3
	maxWishNoteLength = 500
)

// errNoteTruncated refuses a write that would discard the end of the site's wishlist comment.
var errNoteTruncated = errors.New("the wishlist comment exceeds maxWishNoteLength")

// wishAdapter syncs a wishlist item with the first of its game's rows that is a wish.
type wishAdapter struct {
	gameRows
	entry devicesync.Entry[devicesync.WishlistItem]
}

func newWishAdapter(game gameRows, entry devicesync.Entry[devicesync.WishlistItem]) gameAdapter {
	return wishAdapter{game, entry}
}

func isWish(row bgg.CollectionItem) bool {
	return row.Status.Wishlist && row.Status.WishlistPriority != bgg.PriorityDoNotBuy
}

func truncateNote(comment string) string {
	characters := []rune(comment)
	return string(characters[:min(len(characters), maxWishNoteLength)])
}

func (a wishAdapter) listWishedRows() []bgg.CollectionItem {
	return slices.DeleteFunc(slices.Clone(a.rows), func(row bgg.CollectionItem) bool { return !isWish(row) })
}

func (a wishAdapter) readSides() sides {
	var current sides
	if item := a.entry.Value; item != nil {
		current.Local = &content{GameID: a.gameID, Level: item.Level, Note: item.Note}
	}
	if rows := a.listWishedRows(); len(rows) > 0 {
		level := cmp.Or(rows[0].Status.WishlistPriority, defaultWishLevel)
		current.Remote = &content{GameID: a.gameID, Level: level, Note: truncateNote(rows[0].WishlistComment)}
	}
	return current
}

func (a wishAdapter) getLocalGameName() string {
	return optional.GetValue(a.entry.Value).GameNames[a.gameID]
}

func (a wishAdapter) buildItem(p *pair, target content) devicesync.WishlistItem {
	return devicesync.WishlistItem{
		GameID: a.gameID, GameNames: devicesync.GameNames{a.gameID: p.game.Name},
		Level: target.Level, Note: target.Note, UpdatedAt: a.run.getRecordTime(),
	}
}

func (a wishAdapter) buildUpsert(p *pair, target content) (devicesync.Change, *content) {
	return devicesync.NewUpsert(a.buildItem(p, target), p.version), &target
}

func (a wishAdapter) buildConflict(p *pair, target *content) (devicesync.Change, *content) {
	if target == nil {
		return devicesync.NewConflict(a.entry, nil), nil
	}
	return devicesync.NewConflict(a.entry, new(a.buildItem(p, *target))), target
}

func (a wishAdapter) sendWrite(ctx context.Context, session bgg.Session, p *pair, target *content) error {
	if target == nil {
		return a.removeWish(ctx, session, p)
	}
	row := a.selectWritableRow()
	if rows := a.listWishedRows(); len(rows) > 0 {
		row = rows[0]
	}
	listed, result := optional.GetValue(p.current.Remote), p.Write.Result
	if row.ID == "" {
		// A comment needs the id of its row, so the note remains an edit for the run that lists the new row.
		withoutNote := &content{GameID: a.gameID, Level: target.Level}
		result = sides{Local: withoutNote, Remote: withoutNote}
	} else if target.Note != listed.Note {
		if err := a.saveNote(ctx, session, row, target.Note); err != nil {
			return err
		}
	}
	if target.Level != listed.Level {
		row.Status.Wishlist, row.Status.WishlistPriority = true, target.Level
		if err := a.saveStatus(ctx, session, row); err != nil {
			return err
		}
	}
	p.acknowledgeWrite(result)
	return nil
}

func (a wishAdapter) saveNote(ctx context.Context, session bgg.Session, row bgg.CollectionItem, note string) error {
	if truncateNote(row.WishlistComment) != row.WishlistComment {
		return errNoteTruncated
	}
	row.WishlistComment = note
	return a.run.deps.BGG.SaveWishlistComment(ctx, session, row)
}

// removeWish clears the first row last, so that an interrupted removal does not read as an edit on the site.
func (a wishAdapter) removeWish(ctx context.Context, session bgg.Session, p *pair) error {
	for _, row := range slices.Backward(a.listWishedRows()) {
		row.Status.Wishlist, row.Status.WishlistPriority = false, 0
		if err := a.saveStatus(ctx, session, row); err != nil {
			return err
		}
	}
	p.acknowledgeWrite(p.Write.Result)
	return nil
}
