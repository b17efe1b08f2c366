package httpapi_test

import (
	"fmt"
	"regexp"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// listOwnerRows returns every row, of any table, that holds the owner's id or privateText.
func (s *scenario) listOwnerRows() []string {
	tableNames, err := s.DB.Migrator().GetTables()
	require.NoError(s.tb, err)
	var selections, rows []string
	for _, tableName := range tableNames {
		selections = append(selections, fmt.Sprintf("SELECT '%s' || whole_row::text AS content FROM %[1]q AS whole_row", tableName))
	}
	query := "SELECT content FROM (" + strings.Join(selections, " UNION ALL ") + ") AS all_rows WHERE content ~ ? ORDER BY content"
	require.NoError(s.tb, s.DB.Raw(query, s.owner.User.ID.String()+"|"+privateText).Scan(&rows).Error)
	return rows
}

func TestNoOperationRevealsOrChangesAnotherUsersData(t *testing.T) {
	t.Parallel()
	s := startScenario(t, minimalSize)
	privatePattern := strings.Join([]string{privateText, s.owner.User.ID.String(), regexp.QuoteMeta(playerEmail), harvestRule}, "|")
	expectedRows := s.listOwnerRows()

	for _, operation := range operationCases {
		if operation.isInvitation {
			continue
		}
		otherUser := s.NewSignedInClient(t, uuid.NewString()+"@example.com")

		response := sendRequest(s.buildRequest(operation, otherUser))

		assert.Equal(t, operation.otherStatus, response.Status, "%s: %.200s", operation.id, response.Body)
		assert.NotRegexp(t, privatePattern, string(response.Body), operation.id)
		require.Equal(t, expectedRows, s.listOwnerRows(), operation.id)
	}
}
