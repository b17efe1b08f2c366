package testsupport

import (
	"sync"
	"time"
)

// Clock is a time source that moves only when a test moves it. Pass its Now method to a service.
type Clock struct {
	mutex sync.Mutex
	now   time.Time
}

// NewClock returns a Clock set to Wednesday 4 March 2026, 12:00 UTC.
func NewClock() *Clock {
	return &Clock{now: time.Date(2026, time.March, 4, 12, 0, 0, 0, time.UTC)}
}

// Now returns the clock's time.
func (c *Clock) Now() time.Time {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	return c.now
}

// Set moves the clock to instant.
func (c *Clock) Set(instant time.Time) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.now = instant
}

// Advance moves the clock forward by duration.
func (c *Clock) Advance(duration time.Duration) {
	c.Set(c.Now().Add(duration))
}
