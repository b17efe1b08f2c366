package community

import (
	"context"
	"errors"
	"maps"
	"slices"

	"quibble/backend/internal/bgg"
	"quibble/backend/internal/devicesync"
)

// download is a change to one of the user's records.
type download struct {
	pair   *pair
	change devicesync.Change
	// local becomes the local side of the base. For a conflict it is the version on offer, so that choosing it
	// is no change, and choosing the user's own version is an edit to upload.
	local *content
}

// applyDownloads stores the site's changes in the user's records, and offers the conflicts.
func (r *run) applyDownloads(ctx context.Context) error {
	var downloads []download
	var repairs []devicesync.Change
	for _, p := range r.pairs {
		result, target := mergeSides(p.Base, p.current)
		if p.isMergeable() && result == actionNone {
			p.markSynced(p.current)
		}
		if p.isMergeable() && (result == actionDownload || result == actionConflict) {
			downloads = append(downloads, buildDownload(p, result, target))
		} else if p.repair != nil {
			repairs = append(repairs, *p.repair)
		}
	}

	if err := r.deps.AddGames(ctx, listDownloadedGames(downloads)); err != nil {
		return err
	}
	for changes := range slices.Chunk(slices.Concat(r.players.creations, repairs), devicesync.MaxChangeCount) {
		if _, err := r.changeRecords(ctx, changes...); err != nil {
			return err
		}
	}
	for batch := range slices.Chunk(downloads, devicesync.MaxChangeCount) {
		if err := r.applyDownloadBatch(ctx, batch); err != nil {
			return err
		}
	}
	return r.saveSnapshots(ctx, r.pairs...)
}

func buildDownload(p *pair, result action, target *content) download {
	built := download{pair: p}
	switch {
	case result == actionConflict:
		built.change, built.local = p.adapter.buildConflict(p, target)
	case target == nil:
		built.change = devicesync.NewDeletion(p.key, p.version)
	default:
		built.change, built.local = p.adapter.buildUpsert(p, *target)
	}
	return built
}

func (r *run) applyDownloadBatch(ctx context.Context, downloads []download) error {
	changes, pairs := make([]devicesync.Change, len(downloads)), make([]*pair, len(downloads))
	for index, item := range downloads {
		changes[index], pairs[index] = item.change, item.pair
	}
	results, err := r.changeRecords(ctx, changes...)
	for index, result := range results {
		switch p := pairs[index]; {
		case result.Err == nil:
			p.hasConflict = p.getAction() == actionConflict
			p.current.Local = downloads[index].local
			p.markSynced(p.current)
		case errors.Is(result.Err, devicesync.ErrVersionConflict):
			r.scheduleRun(r.deps.Now().Add(minRunInterval))
		default:
			r.rejectRecord(p, ReasonNotImported, "")
		}
	}
	return errors.Join(err, r.saveSnapshots(ctx, pairs...))
}

// changeRecords applies changes if the run still has its lease. The results are valid whenever they are not nil.
func (r *run) changeRecords(ctx context.Context, changes ...devicesync.Change) ([]devicesync.Result, error) {
	if err := r.renewLease(ctx); err != nil {
		return nil, err
	}
	results, err := r.deps.Records.ApplyChanges(ctx, r.link.UserID, changes)
	if err != nil {
		return nil, err
	}
	r.link.Revision++
	return results, r.saveLinkColumns(ctx, "revision")
}

func listDownloadedGames(downloads []download) []bgg.GameSummary {
	gamesByID := map[string]bgg.GameSummary{}
	// The pairs of the collection come first and take precedence, since only they have a year.
	for _, item := range slices.Backward(downloads) {
		if game := item.pair.game; item.local != nil && game.Name != "" {
			gamesByID[game.ID] = game
		}
	}
	return slices.Collect(maps.Values(gamesByID))
}
