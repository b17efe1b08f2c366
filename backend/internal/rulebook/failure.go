package rulebook

import (
	"errors"

	"quibble/backend/internal/apperror"
	"quibble/backend/internal/extraction"
	"quibble/backend/internal/pdf"
)

// Failure names why a file cannot be a rulebook.
type Failure string

// The causes of failure. Each is also the code of the error for a file that is refused at once.
const (
	FailureFileTooLarge      Failure = "fileTooLarge"
	FailureTooManyPages      Failure = "tooManyPages"
	FailureNotPDF            Failure = "notPdf"
	FailurePasswordProtected Failure = "passwordProtected"
	FailureTruncated         Failure = "truncated"
	FailureNoText            Failure = "noText"
	FailureTimedOut          Failure = "timedOut"
	FailureDownloadFailed    Failure = "downloadFailed"
	FailureUnreadable        Failure = "unreadable"
)

var errNotFound = apperror.New(apperror.NotFound, "the rulebook does not exist")

var causesByFailure = map[Failure]error{
	FailureFileTooLarge:      errFileTooLarge,
	FailureTooManyPages:      extraction.ErrTooManyPages,
	FailureNoText:            extraction.ErrNoText,
	FailureNotPDF:            pdf.ErrNotPDF,
	FailurePasswordProtected: pdf.ErrPasswordProtected,
	FailureTruncated:         pdf.ErrTruncated,
	FailureTimedOut:          pdf.ErrTimeout,
	FailureUnreadable:        pdf.ErrUnreadable,
}

// classifyFailure returns "" when err is no fault of the file, so that another attempt may succeed.
func classifyFailure(err error) Failure {
	for failure, cause := range causesByFailure {
		if errors.Is(err, cause) {
			return failure
		}
	}
	return ""
}

// toClientError gives err the code of its Failure, when it has one.
func toClientError(err error) error {
	switch failure := classifyFailure(err); {
	case failure == FailureFileTooLarge:
		return apperror.NewWithCode(apperror.RequestTooLarge, string(failure), "%v", err)
	case failure != "":
		return apperror.NewWithCode(apperror.InvalidRequest, string(failure), "%v", err)
	case errors.Is(err, errTransferInterrupted):
		return apperror.New(apperror.InvalidRequest, "%v", errTransferInterrupted)
	default:
		return err
	}
}
