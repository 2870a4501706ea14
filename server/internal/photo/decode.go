package photo

import (
	"bytes"
	"fmt"
	"image"
	"image/color"
	"slices"

	"github.com/kovidgoyal/imaging"
	"github.com/kovidgoyal/imaging/prism/meta/autometa"

	"vizita.app/server/internal/apperror"
)

const maxPixelCount = 50_000_000

var supportedFormats = []string{"jpeg", "png", "webp"}

// validateHeader checks the format and dimensions of data without decoding its pixels.
func validateHeader(data []byte) (pixelCount int64, err error) {
	header, format, err := image.DecodeConfig(bytes.NewReader(data))
	if err != nil || !slices.Contains(supportedFormats, format) {
		return 0, apperror.ErrUnsupportedImage
	}
	pixelCount = int64(header.Width) * int64(header.Height)
	if pixelCount > maxPixelCount {
		return 0, apperror.ErrImageTooLarge
	}
	// The decoder reads every frame of an animation, so pixelCount would not bound its memory.
	metadata, _, err := autometa.Load(bytes.NewReader(data))
	if err != nil || metadata == nil || metadata.HasFrames || pixelCount == 0 {
		return 0, apperror.ErrUnsupportedImage
	}
	return pixelCount, nil
}

// decodeSquare returns the centre of data, upright, in sRGB, and on white where it is transparent.
func decodeSquare(data []byte, maxSide int) (image.Image, error) {
	// Without the Backends option, imaging passes a file that it cannot decode to ImageMagick.
	picture, err := imaging.Decode(bytes.NewReader(data), imaging.Backends(imaging.GO_IMAGE))
	if err != nil {
		return nil, fmt.Errorf("%w: %w", apperror.ErrUnsupportedImage, err)
	}
	return imaging.PasteOntoBackground(cropSquare(picture, maxSide), color.White), nil
}

// cropSquare returns the central square of picture, scaled down to at most maxSide pixels.
func cropSquare(picture image.Image, maxSide int) image.Image {
	side := min(picture.Bounds().Dx(), picture.Bounds().Dy())
	return imaging.Fit(imaging.CropCenter(picture, side, side), maxSide, maxSide, imaging.CatmullRom)
}
