package community

import (
	"cmp"
	"context"
	"maps"
	"slices"

	"quibble/backend/internal/bgg"
	"quibble/backend/internal/devicesync"
)

// gameAdapter is the adapter of an owned game or of a wish.
type gameAdapter interface {
	adapter
	readSides() sides
	getLocalGameName() string
}

// gameRows holds the site's rows of one game, one for each copy, ordered by id.
type gameRows struct {
	run    *run
	gameID string
	rows   []bgg.CollectionItem
}

// pairGames returns a pair for each catalogue game that has one of entries or of rows.
func pairGames[V devicesync.Value](
	r *run, snapshots snapshotsByKey, entries []devicesync.Entry[V], rows []bgg.CollectionItem,
	newAdapter func(gameRows, devicesync.Entry[V]) gameAdapter,
) []*pair {
	var zero V
	entriesByGameID := map[string]devicesync.Entry[V]{}
	rowsByGameID := map[string][]bgg.CollectionItem{}
	for _, row := range sortRows(rows) {
		rowsByGameID[row.GameID] = append(rowsByGameID[row.GameID], row)
		entriesByGameID[row.GameID] = devicesync.Entry[V]{Key: devicesync.Key{Type: zero.Key().Type, ID: row.GameID}}
	}
	for _, entry := range entries {
		if !isCustomGame(entry.ID) {
			entriesByGameID[entry.ID] = entry
		}
	}

	var pairs []*pair
	for _, gameID := range slices.Sorted(maps.Keys(entriesByGameID)) {
		entry, game := entriesByGameID[gameID], gameRows{run: r, gameID: gameID, rows: rowsByGameID[gameID]}
		typeAdapter := newAdapter(game, entry)
		p := newPair(r.link, snapshots, entry)
		p.adapter, p.current, p.listedRows = typeAdapter, typeAdapter.readSides(), game.listVersions()
		p.game = game.buildSummary(typeAdapter.getLocalGameName())
		pairs = append(pairs, p)
	}
	return pairs
}

// sortRows orders rows by id. It drops the repetition of a row that the site lists as a game and as an expansion.
func sortRows(rows []bgg.CollectionItem) []bgg.CollectionItem {
	sorted := slices.SortedStableFunc(slices.Values(rows), func(first, second bgg.CollectionItem) int {
		return cmp.Or(cmp.Compare(len(first.ID), len(second.ID)), cmp.Compare(first.ID, second.ID))
	})
	return slices.CompactFunc(sorted, func(first, second bgg.CollectionItem) bool { return first.ID == second.ID })
}

func (g gameRows) buildSummary(localName string) bgg.GameSummary {
	if len(g.rows) == 0 {
		return bgg.GameSummary{ID: g.gameID, Name: localName}
	}
	row := g.rows[0]
	return bgg.GameSummary{ID: g.gameID, Name: cmp.Or(row.OriginalName, row.Name), Year: row.Year, IsExpansion: row.IsExpansion}
}

func (g gameRows) listVersions() rowVersions {
	if len(g.rows) == 0 {
		return nil
	}
	versions := rowVersions{}
	for _, row := range g.rows {
		versions[row.ID] = row.Status.LastModified
	}
	return versions
}

func (g gameRows) rereadRemote(ctx context.Context, _ *pair) (bool, error) {
	rows, err := g.run.deps.BGG.ListCollection(ctx, g.run.link.Username, g.gameID)
	isConsistent := slices.EqualFunc(sortRows(rows), g.rows, func(reread, listed bgg.CollectionItem) bool {
		return reread.ID == listed.ID && reread.Status == listed.Status && reread.WishlistComment == listed.WishlistComment
	})
	return isConsistent, err
}

// selectWritableRow returns the row on which to set a flag. Its ID is empty when saving it has to add a row.
// A row that says "Don't buy this" is never selected.
func (g gameRows) selectWritableRow() bgg.CollectionItem {
	for _, row := range g.rows {
		if !row.Status.Wishlist || isWish(row) {
			return row
		}
	}
	return bgg.CollectionItem{GameID: g.gameID}
}

func (g gameRows) saveStatus(ctx context.Context, session bgg.Session, row bgg.CollectionItem) error {
	if row.ID == "" {
		return g.run.deps.BGG.AddCollectionItem(ctx, session, row.GameID, row.Status)
	}
	return g.run.deps.BGG.SaveCollectionStatus(ctx, session, row)
}
