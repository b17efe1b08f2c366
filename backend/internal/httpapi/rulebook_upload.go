package httpapi

import (
	"cmp"
	"errors"
	"io"
	"mime/multipart"
	"net/http"
	"strings"
	"unicode/utf8"

	"github.com/gin-gonic/gin"

	"quibble/backend/api"
	"quibble/backend/internal/apperror"
	"quibble/backend/internal/rulebook"
)

// uploadForm holds the parts of an upload, which can come in either order.
type uploadForm struct {
	file     *rulebook.TempFile
	fileName string
	title    string
}

func (f *uploadForm) removeFile() {
	if f.file != nil {
		f.file.Remove()
	}
}

func (h *handlers) UploadRulebook(c *gin.Context, gameID api.GameID) {
	var form uploadForm
	defer form.removeFile()
	if err := h.readUploadForm(c, &form); err != nil {
		AbortWithError(c, err)
		return
	}
	title := cmp.Or(form.title, rulebook.DeriveTitle(form.fileName))
	added, err := h.Rulebooks.AddUpload(c.Request.Context(), GetCaller(c).ID, gameID, title, form.file)
	if err != nil {
		AbortWithError(c, err)
		return
	}
	c.JSON(http.StatusAccepted, toAPIRulebook(added))
}

// readUploadForm streams the body part by part. Gin's FormFile would hold 32 MB of each upload in memory.
func (h *handlers) readUploadForm(c *gin.Context, form *uploadForm) error {
	reader, err := c.Request.MultipartReader()
	if err != nil {
		return newRequestError(err)
	}
	for {
		part, err := reader.NextPart()
		switch {
		case errors.Is(err, io.EOF) && form.file == nil:
			return apperror.New(apperror.InvalidRequest, "the form has no part named file")
		case errors.Is(err, io.EOF):
			return nil
		case err != nil:
			return newRequestError(err)
		case part.FormName() == "file" && form.file == nil:
			form.fileName = part.FileName()
			form.file, err = h.Rulebooks.ReceiveUpload(c.Request.Context(), GetCaller(c).ID, part)
		case part.FormName() == "title":
			form.title, err = readTitle(part)
		}
		if err != nil {
			return err
		}
	}
}

func readTitle(part *multipart.Part) (string, error) {
	title, err := io.ReadAll(io.LimitReader(part, rulebook.MaxTitleLength*utf8.UTFMax+1))
	if err != nil {
		return "", newRequestError(err)
	}
	if utf8.RuneCount(title) > rulebook.MaxTitleLength {
		return "", apperror.New(apperror.InvalidRequest, "title exceeds %d characters", rulebook.MaxTitleLength)
	}
	return strings.TrimSpace(string(title)), validateText(string(title))
}
