package bgg

import (
	"io"
	"net/http"
	"strings"
	"testing"

	"quibble/backend/internal/testsupport"
)

// fixedReply is a transport that answers every request with status 200 and itself as the body.
type fixedReply string

func (r fixedReply) RoundTrip(*http.Request) (*http.Response, error) {
	return &http.Response{StatusCode: http.StatusOK, Body: io.NopCloser(strings.NewReader(string(r)))}, nil
}

func FuzzAnyReplyGivesStorableValuesOrAnError(f *testing.F) {
	f.Add(`<items totalitems="1"><item type="boardgame" id="1" objectid="1"><name type="primary" value="Go">Go</name>
		<description>&amp;#226;&amp;#130;&amp;#172;&amp;#0;</description><status own="1" lastmodified="2026-03-01 20:00:00"/>
		<statistics><ratings><average value="NaN"/><averageweight value="1e999"/></ratings></statistics></item></items>`)
	f.Add(`<plays total="1"><play id="1" date="0000-00-00" quantity="1"><item objectid="1" name="Go"/>
		<comments>a</comments><players><player name="Ada" win="1"/></players></play></plays>`)
	f.Add(`<user id="1" name="ada"/>`)
	f.Add(`<errors><error><message>Invalid username specified</message></error></errors>`)
	f.Add(`{"images": [{"imageid": 1, "caption": "a\u0000"}], "item": {"website": {"url": "a\u0000"}},
		"weblinks": [{"url": "a\u0000", "name": "\\u0000", "languages": ["German"], "categories": ["Rules"]}]}`)
	f.Fuzz(func(t *testing.T, body string) {
		client := &Client{readClient: &http.Client{Transport: fixedReply(body)}}
		checkResult := func(result any, err error) {
			if err == nil {
				testsupport.RequireStorable(t, result)
			}
		}

		checkResult(client.GetGames(t.Context(), []string{"1"}))
		checkResult(client.ListHotGames(t.Context()))
		checkResult(client.GetUser(t.Context(), "ada"))
		checkResult(client.ListCollection(t.Context(), "ada"))
		checkResult(client.ListPlays(t.Context(), PlayFilter{Username: "ada"}))
		checkResult(client.ListPhotos(t.Context(), "1"))
		checkResult(client.ListRulesLinks(t.Context(), "1"))
		checkResult(client.GetPublisherURL(t.Context(), "1"))
	})
}
