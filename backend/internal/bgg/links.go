package bgg

import (
	"context"
	"fmt"
	"net/url"
	"slices"
)

// rulesLinkFilter selects the Rules category in every language.
const rulesLinkFilter = `{"languagefilter":0,"categoryfilter":2702}`

var languageCodeByName = map[string]string{
	"Chinese": "zh", "Czech": "cs", "Danish": "da", "Dutch": "nl", "English": "en", "Finnish": "fi",
	"French": "fr", "German": "de", "Greek": "el", "Hungarian": "hu", "Italian": "it", "Japanese": "ja",
	"Korean": "ko", "Norwegian": "no", "Polish": "pl", "Portuguese": "pt", "Romanian": "ro",
	"Russian": "ru", "Spanish": "es", "Swedish": "sv", "Turkish": "tr", "Ukrainian": "uk",
}

// WebLink is a link that a member added to a game. It need not be a PDF, or official.
type WebLink struct {
	URL  string
	Name string
	// Languages holds ISO 639-1 codes. It is empty when the language is unknown.
	Languages []string
}

// ListRulesLinks returns the first 50 web links of gameID in the Rules category.
func (c *Client) ListRulesLinks(ctx context.Context, gameID string) ([]WebLink, error) {
	var document struct {
		Links []struct {
			URL        string   `json:"url"`
			Name       string   `json:"name"`
			Languages  []string `json:"languages"`
			Categories []string `json:"categories"`
		} `json:"weblinks"`
	}
	query := url.Values{
		"ajax": {"1"}, "version": {"v5"}, "objectid": {gameID}, "objecttype": {"thing"},
		"pageid": {"1"}, "showcount": {"50"}, "filter": {rulesLinkFilter},
	}
	if err := c.getJSON(ctx, c.siteURL+"/item/weblinks", query, &document); err != nil {
		return nil, fmt.Errorf("list rules links of game %s: %w", gameID, err)
	}
	var links []WebLink
	for _, link := range document.Links {
		if slices.Contains(link.Categories, "Rules") {
			links = append(links, WebLink{URL: link.URL, Name: link.Name, Languages: convertLanguageNames(link.Languages)})
		}
	}
	return links, nil
}

func convertLanguageNames(names []string) []string {
	var codes []string
	for _, name := range names {
		if code, isKnown := languageCodeByName[name]; isKnown {
			codes = append(codes, code)
		}
	}
	return codes
}

// GetPublisherURL returns the official page of gameID, or "" when it has none.
func (c *Client) GetPublisherURL(ctx context.Context, gameID string) (string, error) {
	var document struct {
		Item struct {
			Website struct {
				// The endpoint is undocumented, so any value but a string counts as no page.
				URL any `json:"url"`
			} `json:"website"`
		} `json:"item"`
	}
	query := url.Values{"objectid": {gameID}, "objecttype": {"thing"}}
	if err := c.getJSON(ctx, c.jsonAPIURL+"/api/geekitems", query, &document); err != nil {
		return "", fmt.Errorf("get publisher URL of game %s: %w", gameID, err)
	}
	publisherURL, _ := document.Item.Website.URL.(string)
	return publisherURL, nil
}
