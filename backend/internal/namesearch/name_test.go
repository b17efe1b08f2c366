package namesearch_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"quibble/backend/internal/namesearch"
)

// Terms become part of a tsquery, in which any other character could be an operator.
func FuzzAnyNameGivesTermsOfLettersAndDigits(f *testing.F) {
	f.Add("Ticket to Ride: Märklin & Œuvre ½ (2nd ed.) | !x:*")

	f.Fuzz(func(t *testing.T, text string) {
		for _, term := range namesearch.ParseName(text).ListTerms() {
			require.Regexp(t, `^[\pL\p{Nd}]*$`, term)
		}
	})
}
