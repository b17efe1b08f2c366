package account

import (
	"time"

	"github.com/google/uuid"
)

// DefaultWeeklyQuota is the number of questions that a free user may ask in a week.
const DefaultWeeklyQuota = 10

const (
	defaultLanguage   = "en"
	defaultIconChoice = "default"
)

// User is a row of the users table.
type User struct {
	ID          uuid.UUID
	IsAnonymous bool
	Email       *string
	// AppleSubject is the `sub` claim of the user's Apple identity tokens.
	AppleSubject *string
	IsPro        bool
	// ProExpiresAt is nil for an entitlement without an end.
	ProExpiresAt          *time.Time
	WeeklyQuota           int
	QuestionsUsedThisWeek int
	// CarriedQuestionCount is the count with which the user was created, after a sign-out.
	CarriedQuestionCount int
	// WeekStart is the Monday of the week that QuestionsUsedThisWeek counts.
	WeekStart  time.Time
	Language   string
	IconChoice string
	CreatedAt  time.Time
}

// NewAnonymousUser returns an unsaved free user with the default settings.
func NewAnonymousUser(now time.Time) User {
	return User{
		ID:          uuid.New(),
		IsAnonymous: true,
		WeeklyQuota: DefaultWeeklyQuota,
		WeekStart:   ComputeWeekStart(now),
		Language:    defaultLanguage,
		IconChoice:  defaultIconChoice,
		CreatedAt:   now,
	}
}

// ApplyExpiry returns u as it stands at now: an expired entitlement is free, and a past week's count is zero.
// No job writes these changes, so every stored User passes through here before it is used.
func (u User) ApplyExpiry(now time.Time) User {
	if u.ProExpiresAt != nil && !now.Before(*u.ProExpiresAt) {
		u.IsPro = false
	}
	if weekStart := ComputeWeekStart(now); u.WeekStart.Before(weekStart) {
		u.WeekStart = weekStart
		u.QuestionsUsedThisWeek = 0
	}
	return u
}

// countOwnQuestions returns the count of the week of now without CarriedQuestionCount, which an account has counted already.
func (u User) countOwnQuestions(now time.Time) int {
	current := u.ApplyExpiry(now)
	if current.WeekStart.Equal(ComputeWeekStart(u.CreatedAt)) {
		return current.QuestionsUsedThisWeek - u.CarriedQuestionCount
	}
	return current.QuestionsUsedThisWeek
}

// ComputeWeekStart returns the latest Monday 00:00 UTC at or before instant.
func ComputeWeekStart(instant time.Time) time.Time {
	// Truncate counts from the zero time, which is a Monday 00:00 UTC.
	return instant.UTC().Truncate(7 * 24 * time.Hour)
}
