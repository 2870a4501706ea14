package search

import (
	"slices"
	"sync"

	"github.com/RoaringBitmap/roaring/v2"
	"github.com/google/uuid"

	"vizita.app/server/internal/catalog"
	"vizita.app/server/internal/clock"
	"vizita.app/server/internal/schedule"
)

// index holds the published providers in name order. A provider's position in that order identifies it
// in every bitmap, so iterating over a bitmap yields providers by name. Only nextSlots changes after newIndex.
//
// The functions of this package return bitmaps that may be shared, so no caller modifies one.
type index struct {
	listings      []*Listing
	positionsByID map[uuid.UUID]uint32

	all         *roaring.Bitmap
	bySpecialty bitmapsByKey[uuid.UUID]
	byCity      bitmapsByKey[uuid.UUID]
	byKind      bitmapsByKey[string]
	byLanguage  bitmapsByKey[string]

	vocabulary *vocabulary
	locations  *locationTree
	nextSlots  *nextSlots
}

func newIndex(entries []entry, catalog *catalog.Catalog, clock clock.Clock) *index {
	// A rebuild passes the previous order plus a few entries, which the stable sort merges in linear time.
	slices.SortStableFunc(entries, func(a, b entry) int { return compareListings(a.listing, b.listing) })
	x := &index{
		listings:      make([]*Listing, len(entries)),
		positionsByID: make(map[uuid.UUID]uint32, len(entries)),
		all:           roaring.New(),
		bySpecialty:   bitmapsByKey[uuid.UUID]{},
		byCity:        bitmapsByKey[uuid.UUID]{},
		byKind:        bitmapsByKey[string]{},
		byLanguage:    bitmapsByKey[string]{},
	}
	calendars := make([]*schedule.Calendar, len(entries))
	for position, entry := range entries {
		x.addListing(uint32(position), entry.listing)
		calendars[position] = entry.calendar
	}
	var group sync.WaitGroup
	group.Go(func() { x.vocabulary = newVocabulary(x, catalog) })
	group.Go(func() { x.locations = newLocationTree(x.listings) })
	group.Go(func() { x.nextSlots = newNextSlots(calendars, clock) })
	group.Wait()
	return x
}

func (x *index) addListing(position uint32, listing *Listing) {
	x.listings[position] = listing
	x.positionsByID[listing.ID] = position
	x.all.Add(position)
	x.byCity.addPosition(listing.CityID, position)
	x.byKind.addPosition(listing.Kind, position)
	for _, specialtyID := range listing.SpecialtyIDs {
		x.bySpecialty.addPosition(specialtyID, position)
	}
	for _, language := range listing.Languages {
		x.byLanguage.addPosition(language, position)
	}
}

// listEntriesExcept must run on the goroutine that calls replaceCalendar, because it takes no lock.
func (x *index) listEntriesExcept(providerIDs map[uuid.UUID]bool) []entry {
	entries := make([]entry, 0, len(x.listings)+len(providerIDs))
	for position, listing := range x.listings {
		if !providerIDs[listing.ID] {
			entries = append(entries, entry{listing: listing, calendar: x.nextSlots.calendars[position]})
		}
	}
	return entries
}

// noPositions is the shared empty bitmap.
var noPositions = roaring.New()

// bitmapsByKey maps a value of an attribute to the positions of the providers that have it.
type bitmapsByKey[Key comparable] map[Key]*roaring.Bitmap

func (b bitmapsByKey[Key]) addPosition(key Key, position uint32) {
	positions, exists := b[key]
	if !exists {
		positions = roaring.New()
		b[key] = positions
	}
	positions.Add(position)
}

func (b bitmapsByKey[Key]) getPositions(key Key) *roaring.Bitmap {
	if positions, exists := b[key]; exists {
		return positions
	}
	return noPositions
}

// intersectBitmaps and unionBitmaps return a single operand itself, where roaring would copy it.
func intersectBitmaps(bitmaps ...*roaring.Bitmap) *roaring.Bitmap {
	if len(bitmaps) == 1 {
		return bitmaps[0]
	}
	return roaring.FastAnd(bitmaps...)
}

func unionBitmaps(bitmaps ...*roaring.Bitmap) *roaring.Bitmap {
	switch len(bitmaps) {
	case 0:
		return noPositions
	case 1:
		return bitmaps[0]
	default:
		return roaring.FastOr(bitmaps...)
	}
}
