package securitytest

import (
	"net/http"
	"regexp"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"vizita.app/server/internal/apitest"
	"vizita.app/server/internal/fixture"
	"vizita.app/server/internal/httpapi"
)

// privateTexts are fragments of the tokens, emails, codes, passwords, queries, coordinates and notes in operationRows.
var privateTexts = []string{
	"eyJ", "@example.com", `123456"`, "correct horse", "psikiatri", "42.661", "21.163",
	"Bleeding gums", "765 432", "765432", patientName, requestReason,
}

func TestLogsHoldNothingPrivate(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	for _, row := range operationRows {
		newScenario(server).send(row.findPermittedCaller(), row)
	}

	logs := server.GetLogs()

	require.Contains(t, logs, `"route":"GET /providers"`)
	for _, text := range privateTexts {
		assert.NotContains(t, logs, text)
	}
}

func TestLogsOfASignUpHoldNeitherCodeNorToken(t *testing.T) {
	server := apitest.NewServer(t)
	server.NewGuest().Post("/auth/code/request", apitest.Object{"email": "ana@example.com", "language": "en"})
	code := regexp.MustCompile(`\b\d{6}\b`).FindString(server.Mail.ListMessages("ana@example.com")[0].Text)

	session := apitest.Decode[httpapi.Session](server.NewGuest().Post("/auth/signup", apitest.Object{
		"email": "ana@example.com", "code": code, "password": "correct horse", "displayName": "Ana", "language": "en",
	}), http.StatusCreated)

	assert.NotRegexp(t, `[^.\d]`+code+`\D`, server.GetLogs())
	assert.NotContains(t, server.GetLogs(), session.Token)
}

func TestDatabaseErrorReachesNeitherTheClientNorTheLogWithItsValue(t *testing.T) {
	server := apitest.NewServer(t)
	client := server.SignIn(server.CreatePatient(fixture.User{DisplayName: "1"}))
	server.Exec(`ALTER TABLE users ADD CHECK (display_name::integer > 0)`)

	response := client.Patch("/me", apitest.Object{"displayName": patientName})

	response.RequireProblem(http.StatusInternalServerError, "internal_error")
	assert.Contains(t, server.GetLogs(), "SQLSTATE 22P02")
	assert.NotContains(t, server.GetLogs()+string(response.Body), patientName)
}

func TestResponsesToSignedInCallsAreNotStored(t *testing.T) {
	current := newScenario(apitest.NewServer(t))
	for _, row := range operationRows {
		if row.isRead() && row.expected[guest] == http.StatusUnauthorized {
			response := current.send(row.findPermittedCaller(), row)

			assert.Equal(t, "no-store", response.Header.Get("Cache-Control"), row.call)
		}
	}
}
