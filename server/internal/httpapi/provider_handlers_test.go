package httpapi_test

import (
	"bytes"
	"mime/multipart"
	"os"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"vizita.app/server/internal/apitest"
	"vizita.app/server/internal/fixture"
	"vizita.app/server/internal/httpapi"
	"vizita.app/server/internal/photo"
)

func newMinimalProviderBody(server *apitest.Server) apitest.Object {
	return apitest.Object{
		"kind":         "clinic",
		"name":         "Klinika Dardania",
		"specialtyIds": []uuid.UUID{server.GetSpecialtyID("dentistry")},
		"cityId":       server.GetCityID("Prishtinë"),
		"address":      "Rr. Agim Ramadani 24",
		"lat":          42.6633,
		"lng":          21.1622,
		"phone":        "044 123 456",
	}
}

// uploadAsOwner creates a provider and sends content as the form field fieldName to its photo route.
func uploadAsOwner(t *testing.T, server *apitest.Server, fieldName string, content []byte) *apitest.Response {
	providerID := server.CreateProvider(fixture.Provider{})
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	part, err := form.CreateFormFile(fieldName, "photo")
	require.NoError(t, err)
	_, err = part.Write(content)
	require.NoError(t, err)
	require.NoError(t, form.Close())
	return server.SignIn(server.CreateStaff(providerID, fixture.User{})).
		WithHeader("Content-Type", form.FormDataContentType()).
		Put("/providers/"+providerID.String()+"/photo", body.Bytes())
}

func TestCreateProviderReturnsAPendingProfileWithItsMembership(t *testing.T) {
	server := apitest.NewServer(t)

	response := server.SignIn(server.CreatePatient(fixture.User{})).Post("/providers", newMinimalProviderBody(server))

	created := apitest.Decode[httpapi.CreatedProvider](response, 201)
	assert.EqualValues(t, "pending", created.Provider.Status)
	assert.EqualValues(t, "clinicManager", created.Membership.Role)
	assert.Equal(t, &created.Provider.ID, created.Membership.ProviderID)
}

func TestClientCannotWriteProviderStatus(t *testing.T) {
	server := apitest.NewServer(t)
	body := newMinimalProviderBody(server)
	body["status"] = "published"

	response := server.SignIn(server.CreatePatient(fixture.User{})).Post("/providers", body)

	response.RequireFieldErrors(map[string]string{"status": "unknown_field"})
}

func TestPublicProfileOmitsTheLicenceNumber(t *testing.T) {
	server := apitest.NewServer(t)
	providerID := server.CreateProvider(fixture.Provider{})
	server.Exec(`UPDATE providers SET licence_number = 'OMK-1234'`)

	response := server.NewGuest().Get("/providers/" + providerID.String()).RequireStatus(200)

	assert.NotContains(t, string(response.Body), "OMK-1234")
}

func TestUploadedPhotoIsServedWithCacheHeaders(t *testing.T) {
	server := apitest.NewServer(t)
	content, err := os.ReadFile("../photo/testdata/red.webp")
	require.NoError(t, err)
	listing := apitest.Decode[httpapi.Listing](uploadAsOwner(t, server, "photo", content), 200)

	response := server.NewGuest().Get(*listing.Provider.PhotoURL).RequireStatus(200)

	assert.Equal(t, "image/jpeg", response.Header.Get("Content-Type"))
	assert.Equal(t, "public, max-age=31536000, immutable", response.Header.Get("Cache-Control"))
}

func TestUploadWithoutPhotoFieldIsRefused(t *testing.T) {
	response := uploadAsOwner(t, apitest.NewServer(t), "file", []byte("content"))

	response.RequireFieldErrors(map[string]string{"photo": "required"})
}

func TestUploadOver10MBIsRefused(t *testing.T) {
	response := uploadAsOwner(t, apitest.NewServer(t), "photo", make([]byte, photo.MaxUploadBytes+1))

	response.RequireProblem(413, "image_too_large")
}
