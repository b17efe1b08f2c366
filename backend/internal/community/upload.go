package community

import (
	"context"
	"errors"
	"time"

	"quibble/backend/internal/bgg"
)

// maxUploadDuration ends a long upload, so that other users' runs get a worker. The next run continues it.
const maxUploadDuration = 10 * time.Minute

// sendUploads writes the user's changes to the site. It stops at the first failure that is not about one record.
func (r *run) sendUploads(ctx context.Context) error {
	session, err := decryptSession(r.deps.Secret, r.link.UserID, r.link.EncryptedSession)
	if err != nil {
		return err
	}
	uploads, err := r.reviewUploads(ctx)
	if err != nil {
		return err
	}
	// An owned game and a wish have the same id and share rows, so one waits until the other's write is listed.
	hasWriteByID := map[string]bool{}
	for _, p := range filterPairs(r.pairs, func(p *pair) bool { return p.Write != nil }) {
		hasWriteByID[p.key.ID] = true
	}

	deadline := r.deps.Now().Add(maxUploadDuration)
	for index, p := range uploads {
		if r.deps.Now().After(deadline) {
			r.scheduleRun(deadline)
			break
		}
		if hasWriteByID[p.key.ID] {
			continue
		}
		if err := r.sendUpload(ctx, session, p, Progress{PhaseUpload, index, len(uploads)}); err != nil {
			return err
		}
		if p.Write != nil {
			hasWriteByID[p.key.ID] = true
			r.scheduleRun(r.deps.Now().Add(minRunInterval))
		}
	}
	return nil
}

func (r *run) sendUpload(ctx context.Context, session bgg.Session, p *pair, progress Progress) error {
	isConsistent, err := p.adapter.rereadRemote(ctx, p)
	if err != nil {
		return err
	}
	if err := r.reportProgress(ctx, progress); err != nil {
		return err
	}
	if !isConsistent {
		r.scheduleRun(r.deps.Now().Add(verificationDelay))
		return nil
	}
	_, target := mergeSides(p.Base, p.current)
	p.Write = &write{PreviousRemote: p.current.Remote, Result: sides{Local: p.current.Local, Remote: target}}
	if err := r.saveSnapshots(ctx, p); err != nil {
		return err
	}
	writeErr := r.recordWriteError(p, p.adapter.sendWrite(ctx, session, p, target))
	if err := r.saveSnapshots(ctx, p); err != nil {
		return err
	}
	return writeErr
}

// recordWriteError updates p after a write that ended with err. It returns err if that must stop the run.
func (r *run) recordWriteError(p *pair, err error) error {
	if err == nil || errors.Is(err, bgg.ErrOutcomeUnknown) {
		return err
	}
	p.Write = nil
	if refusal, isRefused := errors.AsType[*bgg.RejectedError](err); isRefused {
		r.rejectRecord(p, ReasonRefused, refusal.Message)
		return nil
	}
	if errors.Is(err, errNoteTruncated) {
		r.rejectRecord(p, ReasonNoteTooLong, "")
		return nil
	}
	return err
}
