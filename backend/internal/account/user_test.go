package account_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"quibble/backend/internal/account"
)

func TestComputeWeekStartReturnsMondayInUTC(t *testing.T) {
	t.Parallel()
	for instant, expected := range map[string]string{
		"2026-03-02T00:00:00Z":      "2026-03-02T00:00:00Z",
		"2026-03-08T23:59:59Z":      "2026-03-02T00:00:00Z",
		"2026-03-09T00:30:00+01:00": "2026-03-02T00:00:00Z",
		"2026-03-08T16:00:00-08:00": "2026-03-09T00:00:00Z",
		"2027-01-01T12:00:00Z":      "2026-12-28T00:00:00Z",
	} {
		parsed, err := time.Parse(time.RFC3339, instant)
		require.NoError(t, err)
		assert.Equal(t, expected, account.ComputeWeekStart(parsed).Format(time.RFC3339), instant)
	}
}

func TestQuestionCountResetsWhenTheWeekEnds(t *testing.T) {
	t.Parallel()
	nextMonday := time.Date(2026, time.March, 9, 0, 0, 0, 0, time.UTC)
	user := account.User{WeekStart: nextMonday.AddDate(0, 0, -7), QuestionsUsedThisWeek: 10}

	assert.Equal(t, user, user.ApplyExpiry(nextMonday.Add(-time.Second)))
	assert.Equal(t, account.User{WeekStart: nextMonday}, user.ApplyExpiry(nextMonday))
}
