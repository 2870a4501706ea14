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

// header holds what is known about a file before its pixels are decoded.
type header struct {
	pixelCount     int64
	hasDamagedEXIF bool
}

// readHeader checks the format and dimensions of data without decoding its pixels.
func readHeader(data []byte) (header, error) {
	config, format, err := image.DecodeConfig(bytes.NewReader(data))
	if err != nil || !slices.Contains(supportedFormats, format) {
		return header{}, apperror.ErrUnsupportedImage
	}
	pixelCount := int64(config.Width) * int64(config.Height)
	if pixelCount > maxPixelCount {
		return header{}, apperror.ErrImageTooLarge
	}
	// The decoder reads every frame of an animation, so pixelCount would not bound its memory.
	metadata, _, err := autometa.Load(bytes.NewReader(data))
	if err != nil || metadata == nil || metadata.HasFrames || pixelCount == 0 {
		return header{}, apperror.ErrUnsupportedImage
	}
	_, exifErr := metadata.Exif()
	return header{pixelCount: pixelCount, hasDamagedEXIF: exifErr != nil}, nil
}

// decodeSquare returns the centre of data, upright, in sRGB, and on white where it is transparent.
func decodeSquare(data []byte, header header, maxSide int) (image.Image, error) {
	img, err := imaging.Decode(bytes.NewReader(data),
		// By default imaging passes a file that it cannot decode to ImageMagick.
		imaging.Backends(imaging.GO_IMAGE),
		imaging.AutoOrientation(!header.hasDamagedEXIF))
	if err != nil {
		return nil, fmt.Errorf("%w: %w", apperror.ErrUnsupportedImage, err)
	}
	return imaging.PasteOntoBackground(cropSquare(img, maxSide), color.White), nil
}

// cropSquare returns the central square of img, scaled down to at most maxSide pixels.
func cropSquare(img image.Image, maxSide int) image.Image {
	side := min(img.Bounds().Dx(), img.Bounds().Dy())
	return imaging.Fit(imaging.CropCenter(img, side, side), maxSide, maxSide, imaging.CatmullRom)
}
