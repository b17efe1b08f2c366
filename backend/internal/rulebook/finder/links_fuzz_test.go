package finder

import (
	"net/url"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"quibble/backend/internal/testsupport"
)

func FuzzAnyPageGivesOnlyStorableWebURLs(f *testing.F) {
	f.Add(`<a href="../rules%20de.pdf?v=1#page" hreflang="de-AT" title="Regeln"><img alt="Harbor"></a>`)
	f.Add(`<a href=" javascript:rules() ">Rules</a><a href="//files.test/rules?` + "\xff" + `">Download</a>`)
	pageURL := &url.URL{Scheme: "https", Host: "publisher.test", Path: "/games/harbor"}
	f.Fuzz(func(t *testing.T, page string) {
		// The HTML parser refuses deep nesting, which leaves no links.
		links, _ := extractLinks(strings.NewReader(page), pageURL, Game{Names: []string{"Harbor"}})

		for _, link := range links {
			assert.Regexp(t, `^https?:`, link.URL)
			assert.LessOrEqual(t, len(link.URL), maxURLLength)
			testsupport.RequireStorable(t, link.URL)
		}
	})
}
