package pdf

import (
	"fmt"
	"os"

	"github.com/klippa-app/go-pdfium"
	"github.com/klippa-app/go-pdfium/references"
	"github.com/klippa-app/go-pdfium/requests"
)

const jpegQuality = 80

// sandbox holds a child's open document. Each document gets a new WebAssembly instance, so one
// file cannot read or corrupt what another left in memory.
type sandbox struct {
	pool       pdfium.Pool
	instance   pdfium.Pdfium
	file       *os.File
	document   references.FPDF_DOCUMENT
	documentID string
}

func (s *sandbox) handleRequest(message request) (reply response, err error) {
	if message.Operation == operationPing {
		return reply, nil
	}
	if message.DocumentID != s.documentID {
		s.closeDocument()
		if err := s.openDocument(message.Path); err != nil {
			return reply, err
		}
		s.documentID = message.DocumentID
	}

	page := requests.Page{ByIndex: &requests.PageByIndex{Document: s.document, Index: message.PageIndex}}
	switch message.Operation {
	case operationReadPage:
		reply.Page, err = readPage(s.instance, page)
	case operationRenderPage:
		reply.JPEG, err = s.renderPage(page, message.PixelSize)
	default:
		reply.PageCount, err = s.countPages()
	}
	return reply, err
}

func (s *sandbox) openDocument(path string) (err error) {
	if s.file, err = os.Open(path); err != nil {
		return err
	}
	info, err := s.file.Stat()
	if err != nil {
		return err
	}
	if s.instance, err = s.pool.GetInstance(defaultPageTimeout); err != nil {
		return fmt.Errorf("instantiate PDFium: %w", err)
	}
	opened, err := s.instance.OpenDocument(&requests.OpenDocument{FileReader: s.file, FileReaderSize: info.Size()})
	if err != nil {
		return err
	}
	s.document = opened.Document
	return nil
}

// closeDocument ignores errors: the file is read-only and the instance is discarded.
func (s *sandbox) closeDocument() {
	if s.instance != nil {
		_ = s.instance.Close()
	}
	if s.file != nil {
		_ = s.file.Close()
	}
	*s = sandbox{pool: s.pool}
}

func (s *sandbox) countPages() (int, error) {
	result, err := s.instance.FPDF_GetPageCount(&requests.FPDF_GetPageCount{Document: s.document})
	if err != nil {
		return 0, err
	}
	return result.PageCount, nil
}

func (s *sandbox) renderPage(page requests.Page, pixelSize int) ([]byte, error) {
	result, err := s.instance.RenderToFile(&requests.RenderToFile{
		RenderPageInPixels: &requests.RenderPageInPixels{Page: page, Width: pixelSize, Height: pixelSize},
		OutputFormat:       requests.RenderToFileOutputFormatJPG,
		OutputTarget:       requests.RenderToFileOutputTargetBytes,
		OutputQuality:      jpegQuality,
	})
	if err != nil {
		return nil, err
	}
	return *result.ImageBytes, nil
}
