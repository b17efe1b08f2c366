package community

import (
	"cmp"

	"quibble/backend/internal/devicesync"
)

// maxListedRejectionCount limits Summary.Rejections.
const maxListedRejectionCount = 50

// Reason says why a record could not be synced.
type Reason string

const (
	// ReasonRefused is a write that the site answered with an error.
	ReasonRefused Reason = "refused"
	// ReasonNotApplied is a write that the site acknowledged and never listed.
	ReasonNotApplied Reason = "notApplied"
	// ReasonNoteTooLong is an edit to a wishlist note of which Quibble has only the beginning.
	ReasonNoteTooLong Reason = "noteTooLong"
	// ReasonNotImported is a record of the site that exceeds Quibble's limits.
	ReasonNotImported Reason = "notImported"
)

// failure keeps a record out of the sync for as long as Digest is that of the attempt that would be made.
type failure struct {
	Reason  Reason
	Message string
	Digest  string
}

// Rejection names a record that could not be synced.
type Rejection struct {
	devicesync.Key
	GameName string
	// PlayedAt is the date of a play, if it has one.
	PlayedAt string
	Reason   Reason
	// Message is the site's explanation of ReasonRefused.
	Message string
}

// Summary describes the records at the end of a run.
type Summary struct {
	// SyncedCounts counts the records that both sides have, and a play by its quantity.
	SyncedCounts map[devicesync.RecordType]int
	// PendingCount counts the local changes that the site has not acknowledged.
	PendingCount int
	// MissingCount counts the records that the site no longer lists, and that Quibble still has.
	MissingCount   int
	RejectionCount int
	Rejections     []Rejection
}

func (r *run) rejectRecord(p *pair, reason Reason, message string) {
	p.Failure = &failure{Reason: reason, Message: message, Digest: r.computeAttemptDigest(p)}
}

// computeAttemptDigest changes with an edit on either side, and with each StartSync.
func (r *run) computeAttemptDigest(p *pair) string {
	return computeDigest(p.current, r.link.ManualSyncCount)
}

func (r *run) buildSummary() Summary {
	summary := Summary{SyncedCounts: map[devicesync.RecordType]int{}}
	for _, p := range r.pairs {
		summary.SyncedCounts[p.key.Type] += p.getSyncedCount()
		switch {
		case p.isSkipped(), p.Write != nil && p.Write.IsAcknowledged:
		case p.Failure != nil:
			summary.Rejections = append(summary.Rejections, Rejection{
				Key: p.key, GameName: p.game.Name, PlayedAt: cmp.Or(p.current.Local, p.current.Remote, &content{}).Date,
				Reason: p.Failure.Reason, Message: p.Failure.Message,
			})
		case p.isMissing():
			summary.MissingCount++
		case p.getAction() == actionUpload:
			summary.PendingCount++
		}
	}
	summary.RejectionCount = len(summary.Rejections)
	summary.Rejections = summary.Rejections[:min(summary.RejectionCount, maxListedRejectionCount)]
	return summary
}

func (p *pair) getSyncedCount() int {
	switch {
	case p.Base.Local == nil || p.Base.Remote == nil:
		return 0
	case p.key.Type == devicesync.TypePlay:
		return p.Base.Local.Quantity
	default:
		return 1
	}
}
