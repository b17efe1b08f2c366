package bggsite

import (
	"bytes"
	"fmt"
	"hash/crc32"
	"image"
	"net/http"
	"strconv"
	"time"

	"quibble/backend/internal/media"
)

var maxEdgeByPhotoSize = map[string]int{"small": 400, "large": 1024}

// handleGallery gives paths where the live site gives absolute URLs, because a phone reaches the
// development server under another host name than the server itself does.
func (s *Site) handleGallery(e exchange) {
	game := s.gameByID[e.FormValue("objectid")]
	images := []map[string]string{}
	for index, photo := range game.photos {
		path := fmt.Sprintf("/photos/%s/%d", game.ID, index)
		images = append(images, map[string]string{
			"imageid":     game.ID + strconv.Itoa(index),
			"imageurl":    s.basePath + path + "/small",
			"imageurl_lg": s.basePath + path + "/large",
			"caption":     photo.Caption,
			"href":        path + "/large",
		})
	}
	pagination := map[string]int{"perPage": 50, "pageid": 1, "total": len(images)}
	e.sendJSON("application/json", map[string]any{"images": images, "pagination": pagination})
}

func (s *Site) serveCover(writer http.ResponseWriter, request *http.Request) {
	s.serveImage(writer, request, s.getGame(request.PathValue("gameID")), func(cover image.Image) image.Image { return cover })
}

func (s *Site) servePhoto(writer http.ResponseWriter, request *http.Request) {
	game := s.getGame(request.PathValue("gameID"))
	index, err := strconv.Atoi(request.PathValue("index"))
	maxEdge, isKnownSize := maxEdgeByPhotoSize[request.PathValue("size")]
	if err != nil || index < 0 || index >= len(game.photos) || !isKnownSize {
		http.NotFound(writer, request)
		return
	}
	s.serveImage(writer, request, game, func(cover image.Image) image.Image {
		seed := uint64(crc32.ChecksumIEEE([]byte(game.ID)))
		return media.FitImage(game.photos[index].Draw(cover, game.Design.Palette, seed), maxEdge)
	})
}

func (s *Site) getGame(gameID string) game {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return s.gameByID[gameID]
}

func (s *Site) serveImage(writer http.ResponseWriter, request *http.Request, game game, draw func(cover image.Image) image.Image) {
	if game.loadCover == nil {
		http.NotFound(writer, request)
		return
	}
	data, isCached := s.imageCache.Load(request.URL.Path)
	if !isCached {
		cover, err := game.loadCover()
		if err == nil {
			data, err = media.EncodeJPEG(draw(cover))
		}
		if err != nil {
			http.Error(writer, err.Error(), http.StatusInternalServerError)
			return
		}
		s.imageCache.Store(request.URL.Path, data)
	}
	http.ServeContent(writer, request, "image.jpg", time.Time{}, bytes.NewReader(data.([]byte)))
}
