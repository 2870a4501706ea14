package photo_test

import (
	"bytes"
	"encoding/binary"
	"hash/crc32"
	"image"
	"image/color"
	"image/draw"
	"image/gif"
	"image/jpeg"
	"image/png"
	"os"
	"path/filepath"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"vizita.app/server/internal/apperror"
	"vizita.app/server/internal/photo"
)

var (
	red  = color.RGBA{R: 255, A: 255}
	blue = color.RGBA{B: 255, A: 255}
)

// drawHalves returns an image whose left half is red and whose right half is blue.
func drawHalves(width, height int) image.Image {
	img := image.NewRGBA(image.Rect(0, 0, width, height))
	draw.Draw(img, img.Bounds(), image.NewUniform(blue), image.Point{}, draw.Src)
	draw.Draw(img, image.Rect(0, 0, width/2, height), image.NewUniform(red), image.Point{}, draw.Src)
	return img
}

func encodeJPEG(t *testing.T, img image.Image) []byte {
	var encoded bytes.Buffer
	require.NoError(t, jpeg.Encode(&encoded, img, nil))
	return encoded.Bytes()
}

func encodePNG(t *testing.T, img image.Image) []byte {
	var encoded bytes.Buffer
	require.NoError(t, png.Encode(&encoded, img))
	return encoded.Bytes()
}

// addClockwiseRotation inserts an EXIF segment with orientation 6 after the start marker of a JPEG.
func addClockwiseRotation(data []byte) []byte {
	segment := []byte("\xff\xe1\x00\x22Exif\x00\x00MM\x00\x2a\x00\x00\x00\x08" +
		"\x00\x01\x01\x12\x00\x03\x00\x00\x00\x01\x00\x06\x00\x00\x00\x00\x00\x00")
	return slices.Concat(data[:2], segment, data[2:])
}

// setPNGDimensions rewrites the IHDR chunk of data and leaves its pixels unchanged.
func setPNGDimensions(data []byte, width, height uint32) []byte {
	binary.BigEndian.PutUint32(data[16:], width)
	binary.BigEndian.PutUint32(data[20:], height)
	binary.BigEndian.PutUint32(data[29:], crc32.ChecksumIEEE(data[12:29]))
	return data
}

func readTestFile(t *testing.T, name string) []byte {
	data, err := os.ReadFile("testdata/" + name)
	require.NoError(t, err)
	return data
}

func saveAndRead(t *testing.T, upload []byte, size photo.Size) []byte {
	store := photo.NewStore(t.TempDir())
	photoID, err := store.Save(t.Context(), bytes.NewReader(upload))
	require.NoError(t, err)
	data, err := store.Read(photo.FormatName(photoID, size))
	require.NoError(t, err)
	return data
}

func saveAndDecode(t *testing.T, upload []byte, size photo.Size) image.Image {
	img, err := jpeg.Decode(bytes.NewReader(saveAndRead(t, upload, size)))
	require.NoError(t, err)
	return img
}

func assertColor(t *testing.T, expected color.RGBA, actual color.Color) {
	t.Helper()
	rgba := color.RGBAModel.Convert(actual).(color.RGBA)
	assert.InDeltaSlice(t, []uint8{expected.R, expected.G, expected.B}, []uint8{rgba.R, rgba.G, rgba.B}, 8)
}

func TestSaveResizesForCardAndProfile(t *testing.T) {
	upload := encodeJPEG(t, drawHalves(800, 740))

	assert.Equal(t, image.Pt(240, 240), saveAndDecode(t, upload, photo.SizeCard).Bounds().Size())
	assert.Equal(t, image.Pt(720, 720), saveAndDecode(t, upload, photo.SizeProfile).Bounds().Size())
}

func TestSaveDoesNotEnlargeSmallWebP(t *testing.T) {
	img := saveAndDecode(t, readTestFile(t, "red.webp"), photo.SizeProfile)

	assert.Equal(t, image.Pt(48, 48), img.Bounds().Size())
}

func TestSaveTurnsPhotoUpright(t *testing.T) {
	img := saveAndDecode(t, addClockwiseRotation(encodeJPEG(t, drawHalves(100, 100))), photo.SizeProfile)

	assertColor(t, red, img.At(90, 10))
	assertColor(t, blue, img.At(10, 90))
}

func TestSaveAcceptsDamagedEXIF(t *testing.T) {
	upload := addClockwiseRotation(encodeJPEG(t, drawHalves(100, 100)))
	upload = bytes.Replace(upload, []byte("MM\x00\x2a"), []byte("????"), 1)

	assertColor(t, red, saveAndDecode(t, upload, photo.SizeProfile).At(10, 90))
}

func TestSaveStripsMetadata(t *testing.T) {
	stored := saveAndRead(t, addClockwiseRotation(encodeJPEG(t, drawHalves(100, 100))), photo.SizeProfile)

	assert.NotContains(t, string(stored), "Exif")
}

func TestSaveFillsTransparencyWithWhite(t *testing.T) {
	img := saveAndDecode(t, encodePNG(t, image.NewNRGBA(image.Rect(0, 0, 20, 20))), photo.SizeCard)

	assertColor(t, color.RGBA{R: 255, G: 255, B: 255}, img.At(10, 10))
}

func TestSaveRefusesFileAndWritesNothing(t *testing.T) {
	var encodedGIF bytes.Buffer
	require.NoError(t, gif.Encode(&encodedGIF, drawHalves(10, 10), nil))
	validJPEG := encodeJPEG(t, drawHalves(400, 400))
	tests := map[string]struct {
		upload   []byte
		expected error
	}{
		"empty":              {nil, apperror.ErrUnsupportedImage},
		"SVG":                {[]byte(`<svg xmlns="http://www.w3.org/2000/svg"/>`), apperror.ErrUnsupportedImage},
		"GIF":                {encodedGIF.Bytes(), apperror.ErrUnsupportedImage},
		"animation":          {readTestFile(t, "animated.webp"), apperror.ErrUnsupportedImage},
		"truncated JPEG":     {validJPEG[:len(validJPEG)/2], apperror.ErrUnsupportedImage},
		"over 10 MB":         {slices.Concat(validJPEG, make([]byte, photo.MaxUploadBytes)), apperror.ErrImageTooLarge},
		"over 50 megapixels": {setPNGDimensions(encodePNG(t, drawHalves(2, 2)), 10_000, 5_001), apperror.ErrImageTooLarge},
	}
	for name, test := range tests {
		t.Run(name, func(t *testing.T) {
			directory := t.TempDir()

			_, err := photo.NewStore(directory).Save(t.Context(), bytes.NewReader(test.upload))

			require.ErrorIs(t, err, test.expected)
			entries, err := os.ReadDir(directory)
			require.NoError(t, err)
			assert.Empty(t, entries)
		})
	}
}

func TestRemoveDeletesBothSizes(t *testing.T) {
	directory := t.TempDir()
	store := photo.NewStore(directory)
	photoID, err := store.Save(t.Context(), bytes.NewReader(encodeJPEG(t, drawHalves(10, 10))))
	require.NoError(t, err)

	require.NoError(t, store.Remove(photoID))

	entries, err := os.ReadDir(directory)
	require.NoError(t, err)
	assert.Empty(t, entries)
}

func TestRemoveAcceptsMissingPhoto(t *testing.T) {
	assert.NoError(t, photo.NewStore(t.TempDir()).Remove(uuid.New()))
}

func TestReadStaysInsideDirectory(t *testing.T) {
	_, err := photo.NewStore("testdata").Read("../store.go")

	assert.ErrorIs(t, err, apperror.ErrNotFound)
}

func TestPrepareDirectoryCreatesAnEmptyDirectory(t *testing.T) {
	directory := filepath.Join(t.TempDir(), "uploads")

	require.NoError(t, photo.NewStore(directory).PrepareDirectory())

	entries, err := os.ReadDir(directory)
	require.NoError(t, err)
	assert.Empty(t, entries)
}

func TestPrepareDirectoryRefusesAFile(t *testing.T) {
	path := filepath.Join(t.TempDir(), "uploads")
	require.NoError(t, os.WriteFile(path, nil, 0o600))

	assert.Error(t, photo.NewStore(path).PrepareDirectory())
}
