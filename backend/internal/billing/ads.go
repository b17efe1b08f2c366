package billing

import (
	"context"
	"fmt"
	"net/url"
	"strings"
	"time"
	"unicode"
	"unicode/utf8"

	"github.com/google/uuid"
	"golang.org/x/text/language"
	"gorm.io/gorm"

	"quibble/backend/internal/account"
)

// The lengths, in characters, that fit the two lines of the app's banner.
const (
	MaxAdTitleLength = 30
	MaxAdTextLength  = 40
)

const maxServedAds = 20

// Ad is a row of the ads table.
type Ad struct {
	ID    uuid.UUID
	Title string
	Text  string
	URL   string
	// Language is an ISO 639 code, or "" for every language.
	Language string
	// EndsAt is nil for an ad that runs until it is removed.
	EndsAt    *time.Time
	CreatedAt time.Time
}

// ListCurrentAds returns the newest running ads for the language of languageTag, or none for a Pro user.
func (s *Service) ListCurrentAds(ctx context.Context, user account.User, languageTag string) ([]Ad, error) {
	if user.IsPro {
		return nil, nil
	}
	baseLanguage, _ := language.Make(languageTag).Base()
	return ListAds(s.deps.DB.WithContext(ctx).
		Where("language IN ('', ?) AND (ends_at IS NULL OR ends_at > ?)", baseLanguage.String(), s.deps.Now()).
		Limit(maxServedAds))
}

// ListAds returns the ads that db selects, newest first.
func ListAds(db *gorm.DB) ([]Ad, error) {
	var ads []Ad
	if err := db.Order("created_at DESC, id").Find(&ads).Error; err != nil {
		return nil, fmt.Errorf("list ads: %w", err)
	}
	return ads, nil
}

// AddAd validates and stores ad, and returns its new id.
func AddAd(db *gorm.DB, ad Ad) (uuid.UUID, error) {
	if err := ad.validate(); err != nil {
		return uuid.Nil, err
	}
	ad.ID = uuid.New()
	if err := db.Create(&ad).Error; err != nil {
		return uuid.Nil, fmt.Errorf("store ad: %w", err)
	}
	return ad.ID, nil
}

// RemoveAd deletes the ad with adID, and fails if there is none.
func RemoveAd(db *gorm.DB, adID uuid.UUID) error {
	result := db.Delete(&Ad{}, "id = ?", adID)
	if result.Error == nil && result.RowsAffected == 0 {
		return fmt.Errorf("no ad has the id %s", adID)
	}
	return result.Error
}

func (a Ad) validate() error {
	if strings.TrimSpace(a.Title) == "" || !isOneLine(a.Title, MaxAdTitleLength) {
		return fmt.Errorf("title must be one line of 1 to %d characters", MaxAdTitleLength)
	}
	if !isOneLine(a.Text, MaxAdTextLength) {
		return fmt.Errorf("text must be one line of at most %d characters", MaxAdTextLength)
	}
	if parsed, err := url.Parse(a.URL); err != nil || (parsed.Scheme != "https" && parsed.Scheme != "http") || parsed.Host == "" {
		return fmt.Errorf("url must be an http or https URL, not %q", a.URL)
	}
	if base, _ := language.ParseBase(a.Language); a.Language != "" && base.String() != a.Language {
		return fmt.Errorf("language must be a code such as en or de, not %q", a.Language)
	}
	return nil
}

func isOneLine(text string, maxLength int) bool {
	return utf8.RuneCountInString(text) <= maxLength && !strings.ContainsFunc(text, unicode.IsControl)
}
