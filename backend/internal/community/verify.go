package community

import (
	"context"
	"slices"
	"time"

	"quibble/backend/internal/devicesync"
)

// The site can return an empty, partial or stale listing whose total matches its rows. When a listing lacks a known
// row or a write, the record stays unchanged until a delay has passed and a request for that record alone agrees.
const (
	// verificationDelay exceeds the 25 minutes by which a listing is known to have lagged.
	verificationDelay = 30 * time.Minute
	// emptyListingDelay replaces verificationDelay when every known row has disappeared.
	emptyListingDelay = 24 * time.Hour
	// bulkRemovalCount is the number of missing records from which the user decides on their removal.
	bulkRemovalCount = 10
)

var pairedTypes = []devicesync.RecordType{devicesync.TypeCollectionItem, devicesync.TypeWishlistItem, devicesync.TypePlay}

// verifyListing decides for each pair whether to accept the listing.
func (r *run) verifyListing(ctx context.Context) error {
	for _, p := range r.pairs {
		if p.Failure != nil && p.Failure.Digest != r.computeAttemptDigest(p) {
			p.Failure = nil
		}
		if !p.isSkipped() {
			p.compareListing(r.deps.Now())
		}
	}

	isBulkRemoval := len(filterPairs(r.pairs, (*pair).isMissing)) >= bulkRemovalCount
	var reviewedPairs []*pair
	for _, recordType := range pairedTypes {
		pairs := filterPairs(r.pairs, func(p *pair) bool { return p.key.Type == recordType })
		listedPairs := filterPairs(pairs, func(p *pair) bool { return len(p.listedRows) > 0 })
		isEmptied := len(listedPairs) == 0 && slices.ContainsFunc(pairs, func(p *pair) bool { return len(p.Rows) > 0 })

		var rereadPairs []*pair
		for _, p := range r.selectVerifiablePairs(pairs, isEmptied) {
			if p.isMissing() && (isBulkRemoval || isEmptied || p.hasPhotos) {
				reviewedPairs = append(reviewedPairs, p)
			} else {
				rereadPairs = append(rereadPairs, p)
			}
		}
		if err := r.verifyByRereading(ctx, rereadPairs, listedPairs); err != nil {
			return err
		}
	}
	return r.reviewRemovals(ctx, reviewedPairs)
}

// selectVerifiablePairs returns the unverified pairs whose delay has passed, and schedules a run for the others.
func (r *run) selectVerifiablePairs(pairs []*pair, isEmptied bool) []*pair {
	delay := verificationDelay
	if isEmptied {
		delay = emptyListingDelay
	}
	var selected []*pair
	for _, p := range pairs {
		if !p.isUnverified() || (p.Write == nil && p.getAction() == actionNone) {
			continue
		}
		if dueAt := p.UnverifiedSince.Add(delay); dueAt.After(r.deps.Now()) {
			r.scheduleRun(dueAt)
		} else {
			selected = append(selected, p)
		}
	}
	return selected
}

// verifyByRereading accepts the listing for pairs if the site gives the same answer for each alone. An empty answer
// proves nothing while the site omits rows that exist, so one of listedPairs is requested as a control.
func (r *run) verifyByRereading(ctx context.Context, pairs, listedPairs []*pair) error {
	if len(pairs) == 0 {
		return nil
	}
	controls := listedPairs[:min(1, len(listedPairs))]
	for _, p := range slices.Concat(controls, pairs) {
		if err := r.renewLease(ctx); err != nil {
			return err
		}
		isConsistent, err := p.adapter.rereadRemote(ctx, p)
		if err != nil {
			return err
		}
		if !isConsistent {
			r.scheduleRun(r.deps.Now().Add(verificationDelay))
			return nil
		}
	}
	for _, p := range pairs {
		r.acceptListing(p)
	}
	return nil
}

// reviewRemovals asks whether to delete the records of pairs, which the site no longer lists.
func (r *run) reviewRemovals(ctx context.Context, pairs []*pair) error {
	if len(pairs) == 0 {
		return r.deleteReview(ctx, ReviewRemoval)
	}
	_, err := r.requestDecision(ctx, r.buildReview(ReviewRemoval, pairs), pairs, func(p *pair, isApproved bool) {
		r.acceptListing(p)
		if !isApproved {
			p.markSynced(p.current)
		}
	})
	return err
}

// acceptListing treats the listing of an unverified pair as correct: its rows are gone, and its write was not applied.
func (r *run) acceptListing(p *pair) {
	p.resolveWrite()
	if p.Write != nil && p.Write.IsAcknowledged {
		r.rejectRecord(p, ReasonNotApplied, "")
	}
	p.Write = nil
	p.markVerified()
}

func (p *pair) markVerified() {
	p.Rows, p.UnverifiedSince, p.UnverifiedRows = p.listedRows, time.Time{}, nil
}

// compareListing marks p as unverified if the listing lacks one of its rows or its write, and as verified otherwise.
func (p *pair) compareListing(now time.Time) {
	hasKnownRows := p.listedRows.includesRows(p.Rows)
	if hasKnownRows {
		p.resolveWrite()
	}
	switch {
	case hasKnownRows && p.Write == nil:
		p.markVerified()
	case p.UnverifiedSince.IsZero() || !p.listedRows.includesRows(p.UnverifiedRows):
		p.UnverifiedSince, p.UnverifiedRows = now, p.listedRows
	}
}

// resolveWrite clears p.Write once the site's content differs from what it was before the write.
func (p *pair) resolveWrite() {
	if p.Write == nil || isSameContent(p.current.Remote, p.Write.PreviousRemote) {
		return
	}
	if p.Write.IsAcknowledged || isSameContent(p.current.Remote, p.Write.Result.Remote) {
		p.Base = p.Write.Result
	}
	p.Write = nil
}

// isMissing reports whether accepting the listing could delete the user's record.
func (p *pair) isMissing() bool {
	return p.isUnverified() && p.current.Local != nil && p.current.Remote == nil && p.Base.Remote != nil
}
