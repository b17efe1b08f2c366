package rulebook

import (
	"crypto/sha256"
	"encoding/hex"
	"errors"
	"fmt"
	"io"
	"io/fs"
	"net/http"
	"os"
	"path/filepath"
	"time"
)

// MaxFileBytes is the size of the largest accepted PDF.
const MaxFileBytes = 100 << 20

const tempFilePattern = "quibble-rulebook-*.tmp"

var (
	errFileTooLarge        = fmt.Errorf("file exceeds %d bytes", MaxFileBytes)
	errTransferInterrupted = errors.New("file transfer was interrupted")
)

// TempFile is a PDF on the local disk, where PDFium can seek in it. Its holder must Remove it.
type TempFile struct {
	path   string
	sha256 string
}

// Remove deletes the file.
func (f *TempFile) Remove() { _ = os.Remove(f.path) }

// writeTempFile streams content to disk. It returns errFileTooLarge or errTransferInterrupted.
func writeTempFile(content io.Reader) (*TempFile, error) {
	output, err := os.CreateTemp("", tempFilePattern)
	if err != nil {
		return nil, fmt.Errorf("create temporary file: %w", err)
	}
	hash := sha256.New()
	_, err = io.Copy(io.MultiWriter(output, hash), http.MaxBytesReader(nil, io.NopCloser(content), MaxFileBytes))
	file := &TempFile{path: output.Name(), sha256: hex.EncodeToString(hash.Sum(nil))}
	if err = errors.Join(err, output.Close()); err == nil {
		return file, nil
	}

	file.Remove()
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		return nil, errFileTooLarge
	}
	if _, isDiskError := errors.AsType[*fs.PathError](err); isDiskError {
		return nil, fmt.Errorf("write temporary file: %w", err)
	}
	return nil, fmt.Errorf("%w: %w", errTransferInterrupted, err)
}

// removeAbandonedTempFiles deletes the files that a killed process wrote before cutoff. They can hold private rulebooks.
func removeAbandonedTempFiles(cutoff time.Time) {
	paths, _ := filepath.Glob(filepath.Join(os.TempDir(), tempFilePattern)) // fails only for a malformed pattern
	for _, path := range paths {
		if info, err := os.Stat(path); err == nil && info.ModTime().Before(cutoff) {
			_ = os.Remove(path) // the file may belong to another deployment's user
		}
	}
}
