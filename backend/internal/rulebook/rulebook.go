package rulebook

import (
	"cmp"
	"path"
	"strings"
	"time"

	"github.com/google/uuid"
)

const (
	// MaxTitleLength is in characters.
	MaxTitleLength = 120
	defaultTitle   = "Rulebook"
)

// Status is the state of a rulebook's ingestion.
type Status string

// The statuses of a rulebook.
const (
	StatusProcessing Status = "processing"
	StatusReady      Status = "ready"
	StatusFailed     Status = "failed"
)

// Origin is how a rulebook came to the server.
type Origin string

// The origins of a rulebook. Only its owner sees one with OriginPlayer; the others are public.
const (
	OriginLibrary Origin = "library"
	OriginFound   Origin = "found"
	OriginPlayer  Origin = "player"
)

// Rulebook is a titled PDF of one game, with the state of its file.
type Rulebook struct {
	ID        uuid.UUID
	GameID    string
	Title     string
	Origin    Origin
	SourceURL string
	// FileID is the zero UUID until a link is downloaded. It never changes afterwards.
	FileID  uuid.UUID
	Status  Status
	Failure Failure
	// Language is an ISO 639-1 code, or empty until the text is read.
	Language           string
	PageCount          int
	ProcessedPageCount int
	// RenderedPageCount is the number of leading pages that have a stored image.
	RenderedPageCount int
}

// rulebookRow is a row of rulebooks.
type rulebookRow struct {
	ID              uuid.UUID
	GameID          string
	OwnerID         *uuid.UUID
	FileID          *uuid.UUID
	Title           string
	Origin          Origin
	SourceURL       string
	DownloadFailure Failure
	SeedKey         *string
	CreatedAt       time.Time
}

func (rulebookRow) TableName() string { return "rulebooks" }

// fileRow is a row of rulebook_files.
type fileRow struct {
	ID                 uuid.UUID
	SHA256             string `gorm:"column:sha256"`
	Status             Status
	Failure            Failure
	Language           string
	PageCount          int
	ProcessedPageCount int
	RenderedPageCount  int
	AttemptCount       int
	LeaseExpiresAt     time.Time
}

func (fileRow) TableName() string { return "rulebook_files" }

// DeriveTitle turns a file name such as "harbor_rules-en.pdf" into a title.
func DeriveTitle(fileName string) string {
	if extension := path.Ext(fileName); strings.EqualFold(extension, ".pdf") {
		fileName = strings.TrimSuffix(fileName, extension)
	}
	characters := []rune(normalizeTitle(strings.NewReplacer("_", " ", "-", " ").Replace(fileName)))
	return strings.ToUpper(string(characters[:1])) + string(characters[1:])
}

// normalizeTitle returns title as one line of 1 to MaxTitleLength characters that PostgreSQL can store.
func normalizeTitle(title string) string {
	characters := []rune(strings.Join(strings.Fields(strings.ReplaceAll(title, "\x00", " ")), " "))
	return cmp.Or(string(characters[:min(len(characters), MaxTitleLength)]), defaultTitle)
}
