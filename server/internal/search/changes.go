package search

import (
	"maps"
	"strings"
	"sync"

	"github.com/google/uuid"
)

// changeSet names what must be reloaded from the database.
type changeSet struct {
	isFullReload bool
	// listingIDs need their listing and their calendar; calendarIDs need only the calendar.
	listingIDs  map[uuid.UUID]bool
	calendarIDs map[uuid.UUID]bool
}

func newChangeSet() changeSet {
	return changeSet{listingIDs: map[uuid.UUID]bool{}, calendarIDs: map[uuid.UUID]bool{}}
}

// changeQueue merges notifications while a reload runs, so that a burst of writes costs one reload.
type changeQueue struct {
	// wakeups holds a value while pending may be non-empty.
	wakeups chan struct{}

	mutex       sync.Mutex
	pending     changeSet
	isConnected bool
	// isCaughtUp is false from a new connection or a failed reload until a reload makes up for it.
	isCaughtUp bool
}

func newChangeQueue() *changeQueue {
	return &changeQueue{wakeups: make(chan struct{}, 1), pending: newChangeSet()}
}

// markConnected requests a full reload, because notifications sent while disconnected are lost.
func (q *changeQueue) markConnected() {
	q.mutex.Lock()
	defer q.mutex.Unlock()
	q.isConnected, q.isCaughtUp, q.pending.isFullReload = true, false, true
	q.wakeReader()
}

func (q *changeQueue) markDisconnected() {
	q.mutex.Lock()
	defer q.mutex.Unlock()
	q.isConnected = false
}

// addNotification records a payload sent by the triggers of the search migration.
func (q *changeQueue) addNotification(payload string) {
	change, idText, _ := strings.Cut(payload, ":")
	providerID, err := uuid.Parse(idText)

	q.mutex.Lock()
	defer q.mutex.Unlock()
	switch {
	case err != nil:
		q.pending.isFullReload = true
	case change == "calendar":
		q.pending.calendarIDs[providerID] = true
	default:
		q.pending.listingIDs[providerID] = true
	}
	q.wakeReader()
}

// takeChanges empties the queue. The caller reports the outcome with markApplied or markFailed.
func (q *changeQueue) takeChanges() changeSet {
	q.mutex.Lock()
	defer q.mutex.Unlock()
	changes := q.pending
	q.pending = newChangeSet()
	return changes
}

func (q *changeQueue) markApplied() {
	q.mutex.Lock()
	defer q.mutex.Unlock()
	q.isCaughtUp = !q.pending.isFullReload
}

// markFailed queues changes again.
func (q *changeQueue) markFailed(changes changeSet) {
	q.mutex.Lock()
	defer q.mutex.Unlock()
	q.isCaughtUp = false
	q.pending.isFullReload = q.pending.isFullReload || changes.isFullReload
	maps.Copy(q.pending.listingIDs, changes.listingIDs)
	maps.Copy(q.pending.calendarIDs, changes.calendarIDs)
	q.wakeReader()
}

func (q *changeQueue) isFollowingDatabase() bool {
	q.mutex.Lock()
	defer q.mutex.Unlock()
	return q.isConnected && q.isCaughtUp
}

func (q *changeQueue) wakeReader() {
	select {
	case q.wakeups <- struct{}{}:
	default:
	}
}
