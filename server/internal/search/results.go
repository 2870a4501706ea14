package search

import (
	"iter"
	"slices"

	"github.com/RoaringBitmap/roaring/v2"

	"vizita.app/server/internal/paging"
)

const nearRadiusKm = 25

// findProviders intersects the filters, splits the matches into groups of equal rank,
// and orders only the groups that the page touches.
func (x *index) findProviders(query Query) Result {
	text := x.vocabulary.matchText(query.Text)
	filters := append(x.listFilters(query), text.listFilters()...)

	x.nextSlots.followClock()
	x.nextSlots.mutex.RLock()
	defer x.nextSlots.mutex.RUnlock()

	if query.Availability != "" {
		filters = append(filters, x.nextSlots.byAvailability.getPositions(query.Availability))
	}
	matches := x.all
	if len(filters) > 0 {
		matches = intersectBitmaps(filters...)
	}
	hits := x.collectHits(x.groupByRank(matches, query, text), query)
	return Result{
		Page:          paging.NewPage(hits, query.PageNumber),
		TotalCount:    int(matches.GetCardinality()),
		CorrectedText: text.correctedText,
	}
}

func (x *index) listFilters(query Query) []*roaring.Bitmap {
	var filters []*roaring.Bitmap
	if query.SpecialtyID != nil {
		filters = append(filters, x.bySpecialty.getPositions(*query.SpecialtyID))
	}
	if query.Origin != nil {
		filters = append(filters, x.locations.findWithin(*query.Origin, nearRadiusKm))
	} else if query.CityID != nil {
		filters = append(filters, x.byCity.getPositions(*query.CityID))
	}
	if query.Kind != "" {
		filters = append(filters, x.byKind.getPositions(query.Kind))
	}
	if query.Language != "" {
		filters = append(filters, x.byLanguage.getPositions(query.Language))
	}
	return filters
}

// groupByRank partitions matches, best group first.
func (x *index) groupByRank(matches *roaring.Bitmap, query Query, text textMatch) iter.Seq[*roaring.Bitmap] {
	switch {
	case query.Sort == SortSoonest:
		return x.nextSlots.groupByStart(matches)
	case query.Origin == nil && len(text.words) > 0:
		return text.groupByRelevance(matches)
	default:
		return slices.Values([]*roaring.Bitmap{matches})
	}
}

// collectHits returns up to paging.QueryLimit hits from the offset of the query's page.
func (x *index) collectHits(groups iter.Seq[*roaring.Bitmap], query Query) []Hit {
	hits := make([]Hit, 0, paging.QueryLimit)
	offset := paging.GetOffset(query.PageNumber)
	for group := range groups {
		groupSize := int(group.GetCardinality())
		if offset >= groupSize {
			offset -= groupSize
			continue
		}
		count := min(groupSize-offset, paging.QueryLimit-len(hits))
		if query.Origin == nil {
			for _, position := range selectPositions(group, offset, count) {
				hits = append(hits, x.newHit(position, nil))
			}
		} else {
			for _, neighbor := range x.locations.findNearest(*query.Origin, group, offset+count)[offset:] {
				hits = append(hits, x.newHit(neighbor.position, new(convertChordToKm(neighbor.chord))))
			}
		}
		if len(hits) == paging.QueryLimit {
			break
		}
		offset = 0
	}
	return hits
}

func (x *index) newHit(position uint32, distanceKm *float64) Hit {
	return Hit{Listing: x.listings[position], DistanceKm: distanceKm, NextSlotStart: x.nextSlots.getStart(position)}
}

// selectPositions returns up to count values of group, after skipping offset of them.
func selectPositions(group *roaring.Bitmap, offset, count int) []uint32 {
	first, err := group.Select(uint32(offset))
	if err != nil {
		// Select fails only if offset is past the end.
		return nil
	}
	positions := make([]uint32, 0, count)
	iterator := group.Iterator()
	for iterator.AdvanceIfNeeded(first); iterator.HasNext() && len(positions) < count; {
		positions = append(positions, iterator.Next())
	}
	return positions
}
