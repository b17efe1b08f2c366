package catalog

import (
	"context"
	"fmt"
	"strings"

	"golang.org/x/text/language"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// sourceLanguage is the language of the site's descriptions.
const sourceLanguage = "en"

// Description is a game's description in one language. Its zero value stands for none.
type Description struct {
	GameID   string `gorm:"primaryKey"`
	Language string `gorm:"primaryKey"`
	Text     string
}

// TableName implements gorm's schema.Tabler.
func (Description) TableName() string { return "game_descriptions" }

// getDescription falls back to sourceLanguage, and requests the translation that is missing.
func (s *Service) getDescription(ctx context.Context, gameID, languageTag string) (description Description, isTranslating bool, err error) {
	// An empty or unknown tag has the base "en".
	base, _ := language.Make(languageTag).Base()
	description, err = s.loadDescription(ctx, gameID, base.String())
	if err != nil || description.Text != "" {
		return description, false, err
	}
	description, err = s.loadDescription(ctx, gameID, sourceLanguage)
	if err != nil || description.Text == "" || s.deps.Translator == nil {
		return description, false, err
	}
	return description, s.requestRefresh(ctx, refreshTranslation, gameID+":"+base.String()), nil
}

func (s *Service) loadDescription(ctx context.Context, gameID, languageCode string) (Description, error) {
	var description Description
	if err := s.getDB(ctx).Find(&description, "game_id = ? AND language = ?", gameID, languageCode).Error; err != nil {
		return Description{}, fmt.Errorf("load %s description of game %s: %w", languageCode, gameID, err)
	}
	return description, nil
}

func saveDescription(db *gorm.DB, description Description) error {
	if err := db.Clauses(clause.OnConflict{UpdateAll: true}).Create(&description).Error; err != nil {
		return fmt.Errorf("save %s description of game %s: %w", description.Language, description.GameID, err)
	}
	return nil
}

// saveSourceDescription stores a changed text, and deletes the translations of the previous one.
func (s *Service) saveSourceDescription(ctx context.Context, gameID, text string) error {
	stored, err := s.loadDescription(ctx, gameID, sourceLanguage)
	if err != nil || text == "" || text == stored.Text {
		return err
	}
	return s.getDB(ctx).Transaction(func(tx *gorm.DB) error {
		if err := tx.Delete(&Description{}, "game_id = ?", gameID).Error; err != nil {
			return fmt.Errorf("delete descriptions of game %s: %w", gameID, err)
		}
		return saveDescription(tx, Description{GameID: gameID, Language: sourceLanguage, Text: text})
	})
}

func (s *Service) translateDescription(ctx context.Context, gameID, languageCode string) error {
	source, err := s.loadDescription(ctx, gameID, sourceLanguage)
	if err != nil {
		return err
	}
	text, err := s.deps.Translator.TranslateText(ctx, source.Text, sourceLanguage, languageCode)
	if err != nil {
		return fmt.Errorf("translate description of game %s to %s: %w", gameID, languageCode, err)
	}
	if strings.TrimSpace(text) == "" {
		return fmt.Errorf("translate description of game %s to %s: the translation is empty", gameID, languageCode)
	}
	return saveDescription(s.getDB(ctx), Description{GameID: gameID, Language: languageCode, Text: text})
}
