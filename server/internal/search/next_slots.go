package search

import (
	"iter"
	"maps"
	"math"
	"slices"
	"sync"
	"time"

	"github.com/RoaringBitmap/roaring/v2"

	"vizita.app/server/internal/clock"
	"vizita.app/server/internal/localtime"
	"vizita.app/server/internal/schedule"
)

// noSlot is the start of a provider without a free slot. It sorts last.
const noSlot = math.MaxInt64

// nextSlots holds the next free slot of each provider for the current minute. Starts are in Unix seconds.
// A search holds the read lock from its filters to its hits, so that they agree.
type nextSlots struct {
	clock clock.Clock

	mutex     sync.RWMutex
	calendars []*schedule.Calendar
	// computedAt is the instant of window and of the fields below it.
	computedAt time.Time
	window     schedule.Window
	// deadlines holds the start before which a slot satisfies each Availability.
	deadlines []deadline
	starts    []int64
	// distinctStarts holds the keys of byStart in ascending order.
	distinctStarts []int64
	byStart        bitmapsByKey[int64]
	byAvailability bitmapsByKey[Availability]
}

type deadline struct {
	availability Availability
	start        int64
}

func newNextSlots(calendars []*schedule.Calendar, clock clock.Clock) *nextSlots {
	n := &nextSlots{clock: clock, calendars: calendars, starts: make([]int64, len(calendars))}
	n.computeAll(clock.Now())
	return n
}

// followClock recomputes every slot if the clock has left the minute of the last computation.
func (n *nextSlots) followClock() {
	n.mutex.RLock()
	isCurrent := haveSameSlots(n.computedAt, n.clock.Now())
	n.mutex.RUnlock()
	if isCurrent {
		return
	}
	n.mutex.Lock()
	defer n.mutex.Unlock()
	if now := n.clock.Now(); !haveSameSlots(n.computedAt, now) {
		n.computeAll(now)
	}
}

// haveSameSlots relies on slots starting on whole minutes. The first instant of a minute differs from
// the rest of it, because a slot exactly one hour ahead is still bookable.
func haveSameSlots(a, b time.Time) bool {
	minute := a.Truncate(time.Minute)
	return minute.Equal(b.Truncate(time.Minute)) && a.Equal(minute) == b.Equal(minute)
}

func (n *nextSlots) computeAll(now time.Time) {
	n.computedAt, n.window, n.deadlines = now, schedule.NewPatientWindow(now), nil
	for _, availability := range []Availability{AvailableToday, AvailableInThreeDays} {
		end := availability.GetEnd(localtime.DateOf(now))
		n.deadlines = append(n.deadlines, deadline{availability: availability, start: end.Unix()})
	}
	n.byStart, n.byAvailability = bitmapsByKey[int64]{}, bitmapsByKey[Availability]{}
	for position := range n.calendars {
		n.computeSlot(uint32(position))
	}
	n.distinctStarts = slices.Sorted(maps.Keys(n.byStart))
}

func (n *nextSlots) computeSlot(position uint32) {
	start := int64(noSlot)
	if slotStart, isFound := n.calendars[position].FindNextSlot(n.window); isFound {
		start = slotStart.Unix()
	}
	n.starts[position] = start
	n.byStart.addPosition(start, position)
	for _, deadline := range n.deadlines {
		if start < deadline.start {
			n.byAvailability.addPosition(deadline.availability, position)
		}
	}
}

func (n *nextSlots) replaceCalendar(position uint32, calendar *schedule.Calendar) {
	n.mutex.Lock()
	defer n.mutex.Unlock()
	n.byStart[n.starts[position]].Remove(position)
	for _, positions := range n.byAvailability {
		positions.Remove(position)
	}
	n.calendars[position] = calendar
	n.computeSlot(position)
	if startIndex, exists := slices.BinarySearch(n.distinctStarts, n.starts[position]); !exists {
		n.distinctStarts = slices.Insert(n.distinctStarts, startIndex, n.starts[position])
	}
}

// getStart returns nil if the provider has no free slot. The caller holds the read lock.
func (n *nextSlots) getStart(position uint32) *time.Time {
	if n.starts[position] == noSlot {
		return nil
	}
	return new(time.Unix(n.starts[position], 0).UTC())
}

// groupByStart partitions matches by next free slot, earliest first. The caller holds the read lock.
func (n *nextSlots) groupByStart(matches *roaring.Bitmap) iter.Seq[*roaring.Bitmap] {
	return func(yield func(*roaring.Bitmap) bool) {
		for _, start := range n.distinctStarts {
			if positions := n.byStart[start]; positions.Intersects(matches) && !yield(roaring.And(positions, matches)) {
				return
			}
		}
	}
}
