// Package paging splits lists into numbered pages.
package paging

// Size is the number of items on a full page.
const Size = 20

// QueryLimit is the row count to select: the extra row shows whether a next page exists.
const QueryLimit = Size + 1

// Page is one page of a list.
type Page[T any] struct {
	Items []T
	// NextPage is nil on the last page.
	NextPage *int
}

// GetOffset returns the index of the first item of pageNumber, which starts at 1.
func GetOffset(pageNumber int) int { return (pageNumber - 1) * Size }

// NewPage builds page pageNumber from the rows that start at its offset.
func NewPage[T any](rows []T, pageNumber int) Page[T] {
	if len(rows) <= Size {
		return Page[T]{Items: rows}
	}
	return Page[T]{Items: rows[:Size], NextPage: new(pageNumber + 1)}
}
