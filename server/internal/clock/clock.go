// Package clock is the source of the current time, so that tests can control it.
package clock

import (
	"sync/atomic"
	"time"
)

// Clock returns the current instant.
type Clock interface {
	Now() time.Time
}

// System reads the operating system's clock.
type System struct{}

// Now returns the current instant in UTC.
func (System) Now() time.Time { return time.Now().UTC() }

// Manual is a Clock that moves only through Set and Advance. It is safe for concurrent use.
type Manual struct {
	unixNano atomic.Int64
}

// NewManual returns a Manual set to now.
func NewManual(now time.Time) *Manual {
	manual := &Manual{}
	manual.Set(now)
	return manual
}

// Now returns the instant that was last set, in UTC.
func (m *Manual) Now() time.Time { return time.Unix(0, m.unixNano.Load()).UTC() }

// Set moves the clock to now.
func (m *Manual) Set(now time.Time) { m.unixNano.Store(now.UnixNano()) }

// Advance moves the clock forward by duration.
func (m *Manual) Advance(duration time.Duration) { m.unixNano.Add(int64(duration)) }
