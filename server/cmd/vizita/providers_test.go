package main

import (
	"encoding/json"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"vizita.app/server/internal/fixture"
)

type consoleResult struct {
	stdout, stderr string
	err            error
}

func runConsole(t *testing.T, store *fixture.Store, stdin string, args ...string) consoleResult {
	t.Helper()
	t.Setenv("DATABASE_URL", store.DatabaseURL)
	var stdout, stderr strings.Builder
	root := newRootCommand()
	root.SetArgs(args)
	root.SetIn(strings.NewReader(stdin))
	root.SetOut(&stdout)
	root.SetErr(&stderr)
	err := root.ExecuteContext(t.Context())
	return consoleResult{stdout: stdout.String(), stderr: stderr.String(), err: err}
}

// createBookedProvider books from the system's time, because the console reads the system clock.
func createBookedProvider(store *fixture.Store) uuid.UUID {
	providerID := store.CreateProvider(fixture.Provider{})
	store.CreateBooking(fixture.Booking{ProviderID: providerID, Start: time.Now().Add(48 * time.Hour)})
	return providerID
}

func TestProvidersListFiltersByStatus(t *testing.T) {
	store := fixture.NewStore(t)
	store.CreateProvider(fixture.Provider{Name: "Dr. Published"})
	store.CreateProvider(fixture.Provider{Name: "Dr. Pending", Status: "pending"})

	result := runConsole(t, store, "", "providers", "list", "--status", "pending")

	require.NoError(t, result.err)
	assert.Contains(t, result.stdout, "Dr. Pending")
	assert.NotContains(t, result.stdout, "Dr. Published")
}

func TestProvidersShowComparesPendingChangesWithApprovedValues(t *testing.T) {
	store := fixture.NewStore(t)
	providerID := store.CreateProvider(fixture.Provider{Name: "Dr. Arta Krasniqi"})
	store.Exec(`
		INSERT INTO pending_changes (provider_id, name, specialty_ids, submitted_at)
		SELECT id, 'Dr. Arta Gashi', specialty_ids, updated_at
		FROM providers`)

	result := runConsole(t, store, "", "providers", "show", providerID.String())

	require.NoError(t, result.err)
	assert.Contains(t, result.stdout, "FIELD  APPROVED           PENDING\nName   Dr. Arta Krasniqi  Dr. Arta Gashi\n")
}

const nameWithControlCharacters = "Dr.\x1b[2J\u009b\u202e\n\U000e0041"

func TestTableEscapesControlCharacters(t *testing.T) {
	store := fixture.NewStore(t)
	store.CreateProvider(fixture.Provider{Name: nameWithControlCharacters})

	result := runConsole(t, store, "", "providers", "list")

	assert.Contains(t, result.stdout, `Dr.\u001b[2J\u009b\u202e\u000a\udb40\udc41`)
}

func TestJSONEscapesControlCharactersWithoutChangingTheValue(t *testing.T) {
	store := fixture.NewStore(t)
	providerID := store.CreateProvider(fixture.Provider{Name: nameWithControlCharacters})

	result := runConsole(t, store, "", "providers", "show", providerID.String(), "--json")

	var shown struct{ Name string }
	require.NoError(t, json.Unmarshal([]byte(result.stdout), &shown))
	assert.Equal(t, nameWithControlCharacters, shown.Name)
	assert.False(t, strings.ContainsAny(result.stdout, "\x1b\u009b\u202e"))
}

func TestProvidersPublishRecordsTheAdministrator(t *testing.T) {
	store := fixture.NewStore(t)
	providerID := store.CreateProvider(fixture.Provider{Status: "pending"})

	result := runConsole(t, store, "", "providers", "publish", providerID.String(), "--by", "drita")

	assert.Equal(t, "Published Dr. Arta Krasniqi (Dentistry).\n", result.stdout)
	assert.Equal(t, "drita", fixture.QueryValue[string](store, `SELECT decided_by FROM review_decisions`))
}

func TestProvidersHideListsAppointmentsAndFollowsTheAnswer(t *testing.T) {
	for answer, expectedStatus := range map[string]string{"y\n": "hidden", "n\n": "published", "": "published"} {
		t.Run("answer "+answer, func(t *testing.T) {
			store := fixture.NewStore(t)
			providerID := createBookedProvider(store)

			result := runConsole(t, store, answer, "providers", "hide", providerID.String(), "--reason", "Closed")

			assert.Contains(t, result.stderr, "Faton Shala")
			assert.Equal(t, expectedStatus, store.GetStatus("providers", providerID))
		})
	}
}

func TestProvidersHideWithYesDoesNotAsk(t *testing.T) {
	store := fixture.NewStore(t)
	providerID := createBookedProvider(store)

	result := runConsole(t, store, "", "providers", "hide", providerID.String(), "--reason", "Closed", "--yes")

	require.NoError(t, result.err)
	assert.Equal(t, "hidden", store.GetStatus("providers", providerID))
}

func TestReportsResolveClosesAListedReport(t *testing.T) {
	store := fixture.NewStore(t)
	reportID := fixture.QueryValue[uuid.UUID](store, `
		INSERT INTO reports (provider_id, reason, created_at)
		VALUES ($1, 'closed', $2)
		RETURNING id`,
		store.CreateProvider(fixture.Provider{}), fixture.Now).String()
	require.Contains(t, runConsole(t, store, "", "reports", "list").stdout, reportID)

	require.NoError(t, runConsole(t, store, "", "reports", "resolve", reportID).err)

	assert.JSONEq(t, `[]`, runConsole(t, store, "", "reports", "list", "--json").stdout)
}

func TestConsoleErrorNamesTheInvalidArgument(t *testing.T) {
	store, unknownID := fixture.NewStore(t), uuid.NewString()
	for commandLine, expected := range map[string]string{
		"providers show 42":              `ID "42" is not a UUID`,
		"providers publish " + unknownID: "no provider has ID " + unknownID,
		"providers reject " + unknownID:  "--reason is required",
		"providers list --status open":   `--status "open" is not one of`,
		"providers pubish":               `unknown command "pubish"`,
	} {
		assert.ErrorContains(t, runConsole(t, store, "", strings.Fields(commandLine)...).err, expected)
	}
}
