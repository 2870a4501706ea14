package search

import (
	"strings"
	"time"

	"github.com/google/uuid"

	"vizita.app/server/internal/apperror"
	"vizita.app/server/internal/localtime"
	"vizita.app/server/internal/paging"
)

const maxQueryWordCount = 10

// Sort is an order of results. The zero value means SortRelevance.
type Sort string

// The values of Sort. Both break ties by distance if the query has an origin, then by name and id.
const (
	SortRelevance Sort = "relevance"
	// SortSoonest orders by the next free slot, and puts providers without one last.
	SortSoonest Sort = "soonest"
)

// Availability is a range of local dates that must contain a free slot.
type Availability string

// The values of Availability.
const (
	AvailableToday Availability = "today"
	// AvailableInThreeDays covers today through the day after tomorrow.
	AvailableInThreeDays Availability = "threeDays"
)

// GetEnd returns the first instant after the range that starts with today.
func (a Availability) GetEnd(today localtime.Date) time.Time {
	if a == AvailableInThreeDays {
		return (today + 2).At(localtime.EndOfDay)
	}
	return today.At(localtime.EndOfDay)
}

// Location is a position in degrees.
type Location struct {
	Lat float64
	Lng float64
}

// Query selects providers. A zero field does not filter.
type Query struct {
	Text        string
	SpecialtyID *uuid.UUID
	CityID      *uuid.UUID
	// Origin replaces CityID: results lie within 25 km of it.
	Origin       *Location
	Kind         string
	Language     string
	Availability Availability
	Sort         Sort
	// PageNumber starts at 1.
	PageNumber int
}

func (q Query) validate() error {
	var fields apperror.FieldErrors
	if len(strings.Fields(q.Text)) > maxQueryWordCount {
		fields.Add("q", apperror.TooLong)
	}
	// The negated comparisons also reject NaN.
	if q.Origin != nil && !(-90 <= q.Origin.Lat && q.Origin.Lat <= 90) {
		fields.Add("lat", apperror.OutOfRange)
	}
	if q.Origin != nil && !(-180 <= q.Origin.Lng && q.Origin.Lng <= 180) {
		fields.Add("lng", apperror.OutOfRange)
	}
	if q.PageNumber < 1 {
		fields.Add("page", apperror.OutOfRange)
	}
	return fields.Err()
}

// Hit is one provider in a Result.
type Hit struct {
	// Listing is shared with the index and must not be modified.
	*Listing
	// DistanceKm is nil unless the query has an origin.
	DistanceKm    *float64
	NextSlotStart *time.Time
}

// Result is one page of a search.
type Result struct {
	paging.Page[Hit]
	TotalCount int
	// CorrectedText is nil unless a typo was corrected.
	CorrectedText *string
}
