// Package photo validates, resizes and stores profile photos.
package photo

// Store keeps photos in a directory that all instances share.
type Store struct {
	directory string
}

// NewStore returns a Store in directory.
func NewStore(directory string) *Store { return &Store{directory: directory} }
