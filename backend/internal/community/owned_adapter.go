package community

import (
	"context"
	"slices"

	"quibble/backend/internal/bgg"
	"quibble/backend/internal/devicesync"
	"quibble/backend/internal/optional"
)

// ownedAdapter syncs a collection item. A game is owned when any of its rows has the flag.
type ownedAdapter struct {
	gameRows
	entry devicesync.Entry[devicesync.CollectionItem]
}

func newOwnedAdapter(game gameRows, entry devicesync.Entry[devicesync.CollectionItem]) gameAdapter {
	return ownedAdapter{game, entry}
}

func (a ownedAdapter) listOwnedRows() []bgg.CollectionItem {
	return slices.DeleteFunc(slices.Clone(a.rows), func(row bgg.CollectionItem) bool { return !row.Status.Own })
}

func (a ownedAdapter) readSides() sides {
	var current sides
	if a.entry.Value != nil {
		current.Local = &content{GameID: a.gameID}
	}
	if len(a.listOwnedRows()) > 0 {
		current.Remote = &content{GameID: a.gameID}
	}
	return current
}

func (a ownedAdapter) getLocalGameName() string {
	return optional.GetValue(a.entry.Value).GameNames[a.gameID]
}

func (a ownedAdapter) buildItem(p *pair) devicesync.CollectionItem {
	return devicesync.CollectionItem{GameID: a.gameID, GameNames: devicesync.GameNames{a.gameID: p.game.Name}, AddedAt: a.run.getRecordTime()}
}

func (a ownedAdapter) buildUpsert(p *pair, target content) (devicesync.Change, *content) {
	return devicesync.NewUpsert(a.buildItem(p), p.version), &target
}

func (a ownedAdapter) buildConflict(p *pair, target *content) (devicesync.Change, *content) {
	if target == nil {
		return devicesync.NewConflict(a.entry, nil), nil
	}
	return devicesync.NewConflict(a.entry, new(a.buildItem(p))), target
}

func (a ownedAdapter) sendWrite(ctx context.Context, session bgg.Session, p *pair, target *content) error {
	rows := a.listOwnedRows()
	if target != nil {
		rows = []bgg.CollectionItem{a.selectWritableRow()}
	}
	for _, row := range rows {
		row.Status.Own = target != nil
		if err := a.saveStatus(ctx, session, row); err != nil {
			return err
		}
	}
	p.acknowledgeWrite(p.Write.Result)
	return nil
}
