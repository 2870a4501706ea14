// Package photo validates, resizes and stores profile photos.
package photo

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"image"
	"image/jpeg"
	"io"
	"io/fs"
	"os"
	"path/filepath"

	"github.com/google/uuid"
	"golang.org/x/sync/semaphore"

	"vizita.app/server/internal/apperror"
)

// Size names one of the stored versions of a photo.
type Size string

// The values of Size.
const (
	SizeCard    Size = "card"
	SizeProfile Size = "profile"
)

// MaxUploadBytes limits the size of an uploaded file.
const MaxUploadBytes = 10 << 20

const (
	cardSidePixels    = 240
	profileSidePixels = 720
	jpegQuality       = 85
	// maxConcurrentDecodes applies to small images. Larger ones share the pixel budget of maxPixelCount.
	maxConcurrentDecodes = 4
)

// Store keeps photos in a directory that all instances share.
type Store struct {
	directory string
	// pixelBudget bounds the memory of all concurrent decodes to that of one largest image.
	pixelBudget *semaphore.Weighted
}

// NewStore returns a Store in directory.
func NewStore(directory string) *Store {
	return &Store{directory: directory, pixelBudget: semaphore.NewWeighted(maxPixelCount)}
}

// PrepareDirectory creates the directory if needed, and verifies that it accepts files.
func (s *Store) PrepareDirectory() error {
	if err := os.MkdirAll(s.directory, 0o750); err != nil {
		return err
	}
	probe, err := os.CreateTemp(s.directory, ".probe-")
	if err != nil {
		return err
	}
	return errors.Join(probe.Close(), os.Remove(probe.Name()))
}

// FormatName returns the file name of one version of photoID.
func FormatName(photoID uuid.UUID, size Size) string {
	return photoID.String() + "-" + string(size) + ".jpg"
}

// FormatPath returns the URL path at which the API serves one version of photoID.
func FormatPath(photoID uuid.UUID, size Size) string { return "/photos/" + FormatName(photoID, size) }

// Save stores upload as upright square JPEG files without metadata, and returns their id.
// It returns ErrImageTooLarge or ErrUnsupportedImage for a file that it refuses.
func (s *Store) Save(ctx context.Context, upload io.Reader) (uuid.UUID, error) {
	data, err := io.ReadAll(io.LimitReader(upload, MaxUploadBytes+1))
	if err != nil {
		return uuid.Nil, fmt.Errorf("%w: read upload: %w", apperror.ErrMalformedRequest, err)
	}
	if len(data) > MaxUploadBytes {
		return uuid.Nil, apperror.ErrImageTooLarge
	}
	profile, err := s.decodeWithinBudget(ctx, data)
	if err != nil {
		return uuid.Nil, err
	}
	photoID := uuid.New()
	err = errors.Join(
		s.writeJPEG(FormatName(photoID, SizeProfile), profile),
		s.writeJPEG(FormatName(photoID, SizeCard), cropSquare(profile, cardSidePixels)),
	)
	if err != nil {
		return uuid.Nil, errors.Join(fmt.Errorf("write photo %s: %w", photoID, err), s.Remove(photoID))
	}
	return photoID, nil
}

func (s *Store) decodeWithinBudget(ctx context.Context, data []byte) (image.Image, error) {
	header, err := readHeader(data)
	if err != nil {
		return nil, err
	}
	weight := max(header.pixelCount, maxPixelCount/maxConcurrentDecodes)
	if err := s.pixelBudget.Acquire(ctx, weight); err != nil {
		return nil, fmt.Errorf("wait for decoder: %w", err)
	}
	defer s.pixelBudget.Release(weight)
	return decodeSquare(data, header, profileSidePixels)
}

func (s *Store) writeJPEG(name string, img image.Image) error {
	var encoded bytes.Buffer
	if err := jpeg.Encode(&encoded, img, &jpeg.Options{Quality: jpegQuality}); err != nil {
		return err
	}
	file, err := os.OpenFile(filepath.Join(s.directory, name), os.O_WRONLY|os.O_CREATE|os.O_EXCL, 0o640)
	if err != nil {
		return err
	}
	_, err = encoded.WriteTo(file)
	// The file must be durable before the transaction that refers to it commits.
	return errors.Join(err, file.Sync(), file.Close())
}

// Read returns the file with a name from FormatName, or ErrNotFound.
func (s *Store) Read(name string) ([]byte, error) {
	data, err := fs.ReadFile(os.DirFS(s.directory), name)
	if errors.Is(err, fs.ErrNotExist) || errors.Is(err, fs.ErrInvalid) {
		return nil, apperror.ErrNotFound
	}
	return data, err
}

// Remove deletes the files of photoID. A missing file is not an error.
func (s *Store) Remove(photoID uuid.UUID) error {
	for _, size := range []Size{SizeCard, SizeProfile} {
		err := os.Remove(filepath.Join(s.directory, FormatName(photoID, size)))
		if err != nil && !errors.Is(err, fs.ErrNotExist) {
			return fmt.Errorf("remove photo %s: %w", photoID, err)
		}
	}
	return nil
}
