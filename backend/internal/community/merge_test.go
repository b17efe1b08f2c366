package community

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestMergeSides(t *testing.T) {
	t.Parallel()
	original, moved, annotated := &content{Place: "Home"}, &content{Place: "Club"}, &content{Place: "Home", Note: "Close"}
	movedAndAnnotated := &content{Place: "Club", Note: "Close"}
	synced := sides{original, original}
	for name, test := range map[string]struct {
		base, current   sides
		expectedAction  action
		expectedContent *content
	}{
		"unchanged sides need nothing":           {synced, synced, actionNone, nil},
		"a local edit is uploaded":               {synced, sides{moved, original}, actionUpload, moved},
		"a remote edit is downloaded":            {synced, sides{original, moved}, actionDownload, moved},
		"a local deletion is uploaded":           {synced, sides{nil, original}, actionUpload, nil},
		"equal edits agree":                      {synced, sides{moved, moved}, actionNone, nil},
		"different edits conflict":               {synced, sides{moved, annotated}, actionConflict, annotated},
		"a local deletion conflicts with edits":  {synced, sides{nil, moved}, actionConflict, moved},
		"a remote deletion conflicts with edits": {synced, sides{moved, nil}, actionConflict, nil},
		"an edit that includes the other wins":   {synced, sides{movedAndAnnotated, moved}, actionUpload, movedAndAnnotated},
		"different additions conflict":           {sides{}, sides{original, moved}, actionConflict, moved},
		"an old difference survives an edit":     {sides{original, annotated}, sides{moved, annotated}, actionUpload, movedAndAnnotated},
		"a declined record stays local":          {sides{original, nil}, sides{moved, nil}, actionNone, nil},
	} {
		t.Run(name, func(t *testing.T) {
			result, merged := mergeSides(test.base, test.current)

			assert.Equal(t, test.expectedAction, result)
			assert.Equal(t, test.expectedContent, merged)
		})
	}
}

func TestApplySeatChangesFindsASeatUnderAnotherNameAndOrder(t *testing.T) {
	t.Parallel()
	target := []seat{{Name: "Ada", Score: "9"}, {Name: "Anonymous", Score: "7"}, {Name: "Anonymous", Score: "5"}}
	before := []seat{{Name: "Bo", Score: "5"}, {Name: "Cy", Score: "7"}, {Name: "Ada", Score: "9"}}
	after := []seat{{Name: "Bo", Score: "6"}, {Name: "Cy", Score: "7"}, {Name: "Ada", Score: "9"}}

	merged := applySeatChanges(target, before, after)

	assert.Equal(t, []seat{{Name: "Anonymous", Score: "6"}, {Name: "Anonymous", Score: "7"}, {Name: "Ada", Score: "9"}}, merged)
}

func TestApplySeatChangesKeepsASeatThatOnlyTheTargetHas(t *testing.T) {
	t.Parallel()
	ada, bo, cy := seat{Name: "Ada"}, seat{Name: "Bo"}, seat{Name: "Cy"}

	merged := applySeatChanges([]seat{ada, bo, cy}, []seat{ada, bo}, []seat{ada})

	assert.Equal(t, []seat{ada, cy}, merged)
}
