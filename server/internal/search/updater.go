package search

import (
	"context"
	"maps"
	"reflect"
	"slices"
	"sync"
	"time"

	"github.com/google/uuid"

	"vizita.app/server/internal/database"
)

const (
	changeChannel = "search_changes"
	// reloadPause lets the notifications of a burst of writes gather into one reload.
	reloadPause = 10 * time.Millisecond
	retryDelay  = 500 * time.Millisecond
)

// Run keeps the index current until ctx ends.
func (s *Service) Run(ctx context.Context) {
	var group sync.WaitGroup
	defer group.Wait()
	group.Go(func() {
		database.Listen(ctx, s.pool, s.logger, database.Subscription{
			Channel:        changeChannel,
			OnConnect:      s.changes.markConnected,
			OnNotification: s.changes.addNotification,
			OnDisconnect:   s.changes.markDisconnected,
		})
	})

	for receiveUntilDone(ctx, s.changes.wakeups) {
		changes, pause := s.changes.takeChanges(), reloadPause
		if err := s.applyChanges(ctx, changes); err == nil {
			s.changes.markApplied()
		} else if ctx.Err() == nil {
			s.logger.ErrorContext(ctx, "search index reload failed", "error", err)
			s.changes.markFailed(changes)
			pause = retryDelay
		}
		receiveUntilDone(ctx, time.After(pause))
	}
}

// receiveUntilDone waits for a value from channel. It returns false if ctx ends first.
func receiveUntilDone[T any](ctx context.Context, channel <-chan T) bool {
	select {
	case <-channel:
		return true
	case <-ctx.Done():
		return false
	}
}

func (s *Service) applyChanges(ctx context.Context, changes changeSet) error {
	current := s.index.Load()
	if changes.isFullReload || current == nil {
		return s.reloadAll(ctx)
	}
	maps.Copy(changes.calendarIDs, changes.listingIDs)
	calendars, err := loadCalendars(ctx, s.pool, slices.Collect(maps.Keys(changes.calendarIDs)), s.clock.Now())
	if err != nil {
		return err
	}
	for providerID, calendar := range calendars {
		if position, isIndexed := current.positionsByID[providerID]; isIndexed {
			current.nextSlots.replaceCalendar(position, calendar)
		}
	}

	listings, err := loadListings(ctx, s.pool, slices.Collect(maps.Keys(changes.listingIDs)))
	if err != nil {
		return err
	}
	if hasListingChange(current, changes.listingIDs, listings) {
		entries := current.listEntriesExcept(changes.listingIDs)
		s.index.Store(newIndex(appendEntries(entries, listings, calendars), s.catalog, s.clock))
	}
	return nil
}

func (s *Service) reloadAll(ctx context.Context) error {
	providerIDs, err := loadPublishedIDs(ctx, s.pool)
	if err != nil {
		return err
	}
	calendars, err := loadCalendars(ctx, s.pool, providerIDs, s.clock.Now())
	if err != nil {
		return err
	}
	listings, err := loadListings(ctx, s.pool, providerIDs)
	if err != nil {
		return err
	}
	s.index.Store(newIndex(appendEntries(nil, listings, calendars), s.catalog, s.clock))
	return nil
}

// hasListingChange is false if the writes to providerIDs touched only columns that the index does not hold.
func hasListingChange(current *index, providerIDs map[uuid.UUID]bool, listings map[uuid.UUID]*Listing) bool {
	for providerID := range providerIDs {
		var indexed *Listing
		if position, isIndexed := current.positionsByID[providerID]; isIndexed {
			indexed = current.listings[position]
		}
		if !reflect.DeepEqual(indexed, listings[providerID]) {
			return true
		}
	}
	return false
}
