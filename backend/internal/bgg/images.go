package bgg

import (
	"context"
	"encoding/json"
	"fmt"
	"net/http"
	"net/url"
)

// Photo is a community photo of a game. Its URLs are absolute.
type Photo struct {
	ID           string
	ThumbnailURL string
	ImageURL     string
	Caption      string
	// PageURL is the page that credits the photographer.
	PageURL string
}

// ListPhotos returns up to 50 photos of gameID, most popular first.
func (c *Client) ListPhotos(ctx context.Context, gameID string) ([]Photo, error) {
	var document struct {
		Images []struct {
			ID           json.Number `json:"imageid"`
			ThumbnailURL string      `json:"imageurl"`
			ImageURL     string      `json:"imageurl_lg"`
			Caption      string      `json:"caption"`
			PagePath     string      `json:"href"`
		} `json:"images"`
	}
	query := url.Values{
		"ajax": {"1"}, "gallery": {"game"}, "nosession": {"1"}, "objectid": {gameID}, "objecttype": {"thing"},
		"pageid": {"1"}, "showcount": {"50"}, "size": {"thumb"}, "sort": {"hot"},
	}
	if err := c.getJSON(ctx, c.jsonAPIURL+"/api/images", query, &document); err != nil {
		return nil, fmt.Errorf("list photos of game %s: %w", gameID, err)
	}
	photos := make([]Photo, len(document.Images))
	for index, image := range document.Images {
		photos[index] = Photo{
			ID:           image.ID.String(),
			ThumbnailURL: image.ThumbnailURL,
			ImageURL:     image.ImageURL,
			Caption:      image.Caption,
			PageURL:      c.siteURL + image.PagePath,
		}
	}
	return photos, nil
}

// DownloadImage returns the file at imageURL, which must come from a response of the site.
func (c *Client) DownloadImage(ctx context.Context, imageURL string) ([]byte, error) {
	body, err := getBody(ctx, c.imageClient, imageURL, http.Header{})
	if err != nil {
		return nil, fmt.Errorf("download image %s: %w", imageURL, err)
	}
	return body, nil
}
