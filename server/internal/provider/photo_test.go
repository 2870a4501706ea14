package provider_test

import (
	"io/fs"
	"os"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"vizita.app/server/internal/apperror"
	"vizita.app/server/internal/fixture"
	"vizita.app/server/internal/photo"
	"vizita.app/server/internal/provider"
)

func (p *practice) uploadPhoto() provider.Listing {
	p.t.Helper()
	file, err := os.Open("../photo/testdata/red.webp")
	require.NoError(p.t, err)
	defer file.Close()
	listing, err := p.service.ReplacePhoto(p.t.Context(), p.owner, p.id, file)
	require.NoError(p.t, err)
	return listing
}

func (p *practice) listPhotoFiles() []string {
	p.t.Helper()
	names, err := fs.Glob(os.DirFS(p.uploadDirectory), "*")
	require.NoError(p.t, err)
	return names
}

func TestNewPhotoDeletesTheFilesOfThePreviousOne(t *testing.T) {
	p := newPractice(t, fixture.Provider{})
	p.uploadPhoto()

	photoID := *p.uploadPhoto().PhotoID

	assert.Equal(t,
		[]string{photo.FormatName(photoID, photo.SizeCard), photo.FormatName(photoID, photo.SizeProfile)},
		p.listPhotoFiles())
}

func TestRefusedUploadKeepsThePreviousPhoto(t *testing.T) {
	p := newPractice(t, fixture.Provider{})
	photoID := p.uploadPhoto().PhotoID

	_, err := p.service.ReplacePhoto(t.Context(), p.owner, p.id, strings.NewReader("not an image"))

	require.ErrorIs(t, err, apperror.ErrUnsupportedImage)
	assert.Equal(t, photoID, p.getProfile().PhotoID)
}

func TestDeletePhotoRemovesItsFiles(t *testing.T) {
	p := newPractice(t, fixture.Provider{})
	p.uploadPhoto()

	listing, err := p.service.DeletePhoto(t.Context(), p.owner, p.id)

	require.NoError(t, err)
	assert.Nil(t, listing.PhotoID)
	assert.Empty(t, p.listPhotoFiles())
}
