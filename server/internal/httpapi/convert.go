package httpapi

// mapSlice converts each item. The result is never nil, so that it encodes as a JSON array.
func mapSlice[From, To any](items []From, convert func(From) To) []To {
	converted := make([]To, len(items))
	for index, item := range items {
		converted[index] = convert(item)
	}
	return converted
}

// mapPointer converts *value, and returns nil if value is nil.
func mapPointer[From, To any](value *From, convert func(From) To) *To {
	if value == nil {
		return nil
	}
	return new(convert(*value))
}

// getOrZero returns *value, or the zero value if value is nil.
func getOrZero[T any](value *T) T {
	if value == nil {
		var zero T
		return zero
	}
	return *value
}

// getPageNumber returns the page parameter, which defaults to 1.
func getPageNumber(page *Page) int { return max(getOrZero(page), 1) }
