package httpapi_test

import (
	"regexp"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestLogHoldsNoTokenCodeOrPassword(t *testing.T) {
	t.Parallel()
	s := startScenario(t, minimalSize)

	for _, operation := range operationCases {
		otherUser := s.NewSignedInClient(t, uuid.NewString()+"@example.com")
		s.recordSecret(otherUser.Token)
		sendRequest(s.buildRequest(operation, otherUser))
		s.sendAndRestore(s.buildRequest(operation, s.owner))
		for _, mutation := range listEnvelopeMutations(loadDefinitions(t)[operation.id]) {
			request := s.buildRequest(operation, s.owner)
			mutation.apply(&request)
			s.sendAndRestore(request)
		}
	}

	log := s.readLog()
	require.Contains(t, log, "route=/auth/verify")
	for _, secret := range append(s.secrets, playerEmail) {
		assert.Empty(t, regexp.MustCompile(regexp.QuoteMeta(secret)+`\b.*`).FindString(log))
	}
}
