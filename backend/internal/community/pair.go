package community

import (
	"context"
	"crypto/sha256"
	"encoding/hex"
	"encoding/json"
	"slices"
	"strings"

	"quibble/backend/internal/bgg"
	"quibble/backend/internal/devicesync"
)

// adapter holds what differs between a play, an owned game and a wish. Each pair has its own.
type adapter interface {
	// buildUpsert returns the change that stores target in Quibble, and the content that the record then has.
	buildUpsert(p *pair, target content) (devicesync.Change, *content)
	// buildConflict returns the change that offers target, and the content that choosing it would store.
	buildConflict(p *pair, target *content) (devicesync.Change, *content)
	// rereadRemote requests this record alone from the site, and reports whether the result agrees with the listing.
	rereadRemote(ctx context.Context, p *pair) (isConsistent bool, err error)
	// sendWrite makes target the site's content, and updates the snapshot of p when it succeeds.
	sendWrite(ctx context.Context, session bgg.Session, p *pair, target *content) error
}

// pair joins one of the user's records, its counterpart on the site and their snapshot. Any of them can be absent.
type pair struct {
	snapshot
	storedSnapshot snapshot
	adapter        adapter

	key         devicesync.Key
	version     int
	game        bgg.GameSummary
	current     sides
	listedRows  rowVersions
	hasConflict bool
	hasPhotos   bool
	// isExcluded marks a record that is not synced with this member.
	isExcluded bool
	// repair is a change that corrects the identity of a play: it sets its remoteId, or deletes a duplicate.
	repair *devicesync.Change
}

// newPair returns the pair of entry with its snapshot. Under a new link, a record that only one side has is new
// again, so one that was deleted in Quibble while unlinked is imported, and not deleted from the site.
func newPair[V devicesync.Value](link Link, snapshots snapshotsByKey, entry devicesync.Entry[V]) *pair {
	stored := snapshots[entry.Key]
	p := &pair{snapshot: stored, storedSnapshot: stored, key: entry.Key, version: entry.Version, hasConflict: entry.HasConflict}
	if p.LinkID != link.ID {
		p.LinkID, p.ApprovedDigest, p.Failure = link.ID, "", nil
		if entry.Value == nil || p.Base.Remote == nil {
			p.Base = sides{}
		}
		if entry.Value == nil && p.Write != nil && p.Write.Result.Local != nil {
			// Resolving the write would give the deleted record a base again.
			p.Write = nil
		}
	}
	return p
}

func (p *pair) isSkipped() bool { return p.isExcluded || p.hasConflict }

func (p *pair) isUnverified() bool { return !p.isSkipped() && !p.UnverifiedSince.IsZero() }

// isMergeable reports whether the run may act on the result of mergeSides.
func (p *pair) isMergeable() bool { return !p.isSkipped() && !p.isUnverified() && p.Failure == nil }

func (p *pair) getAction() action {
	result, _ := mergeSides(p.Base, p.current)
	return result
}

// markSynced makes synced the base, so that the differences between its sides are carried to neither.
func (p *pair) markSynced(synced sides) {
	p.Base, p.ApprovedDigest = synced, ""
}

func (p *pair) acknowledgeWrite(result sides) {
	p.Write = &write{PreviousRemote: p.Write.PreviousRemote, Result: result, IsAcknowledged: true}
}

func filterPairs(pairs []*pair, isSelected func(*pair) bool) []*pair {
	return slices.DeleteFunc(slices.Clone(pairs), func(p *pair) bool { return !isSelected(p) })
}

func isCustomGame(gameID string) bool { return strings.HasPrefix(gameID, "custom-") }

func computeDigest(values ...any) string {
	encoded, _ := json.Marshal(values) // the callers' values are plain data, whose encoding cannot fail
	digest := sha256.Sum256(encoded)
	return hex.EncodeToString(digest[:16])
}
