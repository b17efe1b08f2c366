package community

import (
	"context"
	"slices"

	"quibble/backend/internal/devicesync"
)

// Uploads need the user's approval once they reach either of these counts.
const (
	bulkPlayRewriteCount = 3
	bulkUploadCount      = 20
)

// reviewUploads returns the pairs that may be sent, and asks about the others.
func (r *run) reviewUploads(ctx context.Context) ([]*pair, error) {
	unsent := filterPairs(r.pairs, (*pair).hasUnsentChange)
	uploads := filterPairs(unsent, (*pair).isMergeable)
	unapproved := filterPairs(unsent, func(p *pair) bool { return !p.isApproved() })
	kind := ReviewBulkUpload
	if !r.link.IsUploadConfirmed {
		kind = ReviewFirstUpload
	}
	review := r.buildReview(kind, unapproved)
	if r.link.IsUploadConfirmed && !r.isBulkChange(unapproved, review.Counts[devicesync.TypePlay]) {
		return uploads, r.deleteReview(ctx, kind)
	}

	isDecided, err := r.requestDecision(ctx, review, unapproved, (*pair).applyUploadDecision)
	if err == nil && isDecided {
		r.link.IsUploadConfirmed = true
		err = r.saveLinkColumns(ctx, "is_upload_confirmed")
	}
	return filterPairs(uploads, (*pair).isApproved), err
}

// isBulkChange reports whether the changes of pairs are many, or come from renaming or merging a player,
// which rewrites plays that the user has not opened.
func (r *run) isBulkChange(pairs []*pair, playCounts ChangeCounts) bool {
	return len(pairs) >= bulkUploadCount ||
		playCounts.EditedCount+playCounts.RemovedCount >= bulkPlayRewriteCount ||
		slices.ContainsFunc(pairs, r.hasRenamedPlayer)
}

// hasRenamedPlayer reports whether a name that the play of p had at its last sync now belongs to no seat and no player.
func (r *run) hasRenamedPlayer(p *pair) bool {
	if p.Base.Local == nil || p.current.Local == nil {
		return false
	}
	return slices.ContainsFunc(p.Base.Local.Seats, func(synced seat) bool {
		isSeated := slices.ContainsFunc(p.current.Local.Seats, func(current seat) bool { return current.Name == synced.Name })
		return !isSeated && !r.players.hasName(synced.Name)
	})
}

// hasUnsentChange includes an unverified pair, so that a short listing cannot make a bulk change look small.
func (p *pair) hasUnsentChange() bool {
	if p.isUnverified() {
		return p.Write == nil && !isSameContent(p.Base.Local, p.current.Local)
	}
	return p.isMergeable() && p.getAction() == actionUpload
}

func (p *pair) isApproved() bool { return p.ApprovedDigest == computeDigest(p.current.Local) }

func (p *pair) applyUploadDecision(isApproved bool) {
	if isApproved {
		p.ApprovedDigest = computeDigest(p.current.Local)
	} else {
		p.markSynced(sides{Local: p.current.Local, Remote: p.Base.Remote})
	}
}
