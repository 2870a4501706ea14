//go:build unix

package faulttest

import (
	"bytes"
	"fmt"
	"mime/multipart"
	"net/http"
	"os"
	"path/filepath"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"vizita.app/server/internal/fixture"
	"vizita.app/server/internal/httpapi"
)

const backupScriptPath = "../../../scripts/backup.sh"

func TestRestoredServerServesTheSameData(t *testing.T) {
	t.Parallel()
	source := startDeployment(t, 1)
	original, providerID := source.instances[0], source.createProvider()
	login := httpapi.LoginInput{Email: "liridona@example.com", Password: "a long walk to Prizren"}
	token := source.issueToken(source.store.CreatePatient(fixture.User{Email: login.Email}))
	original.fetchBody(call{
		method: http.MethodPut, path: "/me/password", token: token,
		body: httpapi.PasswordChangeInput{NewPassword: login.Password},
	})
	input := httpapi.BookingInput{ProviderID: providerID, Start: source.getSlotStart(0)}
	booking := fetchJSON[httpapi.Booking](original, newSubmission("/bookings", token, input))
	photoURL := source.uploadPhoto(providerID)
	target := newEmptyDeployment(t)

	runCommand(t, target.newCommand(backupScriptPath, "restore", source.createBackup()))
	target.migrate()
	restored := target.addInstance()

	for name, read := range map[string]call{
		"booking, with a token from before the backup": {path: "/bookings/" + booking.ID.String(), token: token},
		"search": {path: "/providers"},
		"photo":  {path: photoURL},
	} {
		assert.Equal(t, original.fetchBody(read), restored.fetchBody(read), name)
	}
	session := fetchJSON[httpapi.Session](restored, call{method: http.MethodPost, path: "/auth/login", body: login})
	assert.Equal(t, login.Email, session.User.Email)
}

func TestRestoreRefusesADatabaseWithTables(t *testing.T) {
	t.Parallel()
	deployment := startDeployment(t, 0)

	output, err := deployment.newCommand(backupScriptPath, "restore", deployment.createBackup()).CombinedOutput()

	require.Error(t, err)
	assert.Contains(t, string(output), "the database at DATABASE_URL must be empty")
}

func TestFailedBackupLeavesNoFiles(t *testing.T) {
	t.Parallel()
	deployment, parentDirectory := newEmptyDeployment(t), t.TempDir()
	deployment.cluster.stop(fastShutdown)

	err := deployment.newCommand(backupScriptPath, "create", filepath.Join(parentDirectory, "backup")).Run()

	require.Error(t, err)
	entries, err := os.ReadDir(parentDirectory)
	require.NoError(t, err)
	assert.Empty(t, entries)
}

// createBackup returns the backup's directory.
func (d *deployment) createBackup() string {
	d.t.Helper()
	backupDirectory := filepath.Join(d.t.TempDir(), "backup")
	runCommand(d.t, d.newCommand(backupScriptPath, "create", backupDirectory))
	return backupDirectory
}

// uploadPhoto gives providerID an owner and a photo, and returns the photo's path.
func (d *deployment) uploadPhoto(providerID uuid.UUID) string {
	d.t.Helper()
	content, err := os.ReadFile("../photo/testdata/red.webp")
	require.NoError(d.t, err)
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	require.NoError(d.t, form.WriteField("photo", string(content)))
	require.NoError(d.t, form.Close())

	owner := d.store.CreateStaff(providerID, fixture.User{})
	listing := fetchJSON[httpapi.Listing](d.instances[0], call{
		method: http.MethodPut, path: fmt.Sprintf("/providers/%s/photo", providerID), token: d.issueToken(owner),
		headers: map[string]string{"Content-Type": form.FormDataContentType(), "X-Membership-Id": owner.MembershipID.String()},
		body:    body.Bytes(),
	})
	require.NotNil(d.t, listing.Provider.PhotoURL)
	// The first instance's index must hold the photo before its search results are compared.
	waitUntil(d.t, "search shows the photo", func() bool {
		received, err := send(d.t.Context(), d.instances[0].address, call{path: "/providers"})
		return err == nil && bytes.Contains(received.body, []byte("photoUrl"))
	})
	return *listing.Provider.PhotoURL
}
