package bggsite

import (
	"embed"
	"encoding/json"
	"html"
	"io"
	"net/http"
	"strconv"
	"strings"
	"text/template"
)

//go:embed templates
var templateFiles embed.FS

var templates = template.Must(template.New("").Funcs(template.FuncMap{
	"escape":       html.EscapeString,
	"escapeEntity": strings.NewReplacer("&", "&amp;", "—", "&mdash;", "é", "&#195;&#169;", "\n", "&#10;").Replace,
	"formatFlag":   formatFlag,
	"getSubtype":   getSubtype,
	"increment":    func(index int) int { return index + 1 },
}).ParseFS(templateFiles, "templates/*"))

// exchange is one request and the means to answer it.
type exchange struct {
	*http.Request
	writer http.ResponseWriter
	fault  Fault
}

type endpointHandler func(exchange)

func requireToken(handle endpointHandler) endpointHandler {
	return func(e exchange) {
		switch e.Header.Get("Authorization") {
		case "Bearer " + Token:
			handle(e)
		case "":
			e.sendText(http.StatusUnauthorized, "text/plain", "Unauthorized.")
		default:
			e.writer.WriteHeader(http.StatusUnauthorized)
		}
	}
}

// getInt returns 0 for a field that is not a number.
func (e exchange) getInt(field string) int {
	value, _ := strconv.Atoi(e.FormValue(field))
	return value
}

func (e exchange) getFlag(field string) bool { return e.FormValue(field) == "1" }

func (e exchange) sendText(statusCode int, contentType, body string) {
	e.writer.Header().Set("Content-Type", contentType+"; charset=utf-8")
	e.writer.WriteHeader(statusCode)
	_, _ = io.WriteString(e.writer, body) // fails only when the client has disconnected
}

func (e exchange) sendXML(templateName string, data any) {
	var body strings.Builder
	if err := templates.ExecuteTemplate(&body, templateName+".xml.tmpl", data); err != nil {
		e.sendText(http.StatusInternalServerError, "text/plain", err.Error())
		return
	}
	e.sendText(http.StatusOK, "text/xml", `<?xml version="1.0" encoding="utf-8"?>`+body.String())
}

func (e exchange) sendJSON(contentType string, value map[string]any) {
	body, err := json.Marshal(value)
	if err != nil {
		e.sendText(http.StatusInternalServerError, "text/plain", err.Error())
		return
	}
	e.sendText(http.StatusOK, contentType, string(body))
}

// sendMessageBox reports an error as the site does: as HTML, with the status 200.
func (e exchange) sendMessageBox(message string) {
	e.sendText(http.StatusOK, "text/html", "\t<div class='messagebox error'>\n\t\t"+message+"\n\t</div>")
}

func formatFlag(isSet bool) int {
	if isSet {
		return 1
	}
	return 0
}
