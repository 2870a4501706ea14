package importer

import (
	"fmt"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"vizita.app/server/internal/fixture"
	"vizita.app/server/internal/provider"
)

const fullFile = "title,languages,services,owner_email," + cleanHeader +
	"Dr. stom.,sq|EN,Kontroll|Zbardhim,Besa@Example.com," + cleanRow

const selectOptionalFields = `
	SELECT concat_ws(' / ', title, nullif(array_to_string(languages, ' '), ''),
		(SELECT string_agg(name || ' ' || duration_min, ' ' ORDER BY position) FROM services),
		(SELECT string_agg(email, ' ') FROM invitations WHERE kind = 'ownership'))
	FROM providers`

const fullFileFields = "Dr. stom. / sq en / Kontroll 30 Zbardhim 30 / besa@example.com"

func parseText(t *testing.T, store *fixture.Store, content string) File {
	t.Helper()
	file, err := ParseFile("listings.csv", []byte(content), store.Catalog)
	require.NoError(t, err)
	return file
}

func importText(t *testing.T, store *fixture.Store, content string, options Options) Report {
	t.Helper()
	report, err := ImportFile(t.Context(), store.Pool, parseText(t, store, content), options, store.Clock.Now())
	require.NoError(t, err)
	return report
}

func generateFile(rowCount int) string {
	lines := []string{cleanHeader}
	for index := range rowCount {
		lines = append(lines, fmt.Sprint(index, cleanRow))
	}
	return strings.Join(lines, "")
}

func TestNewListingWaitsForReview(t *testing.T) {
	store := fixture.NewStore(t)

	assert.Equal(t, Report{CreatedCount: 1}, importText(t, store, cleanFile, Options{}))
	assert.Equal(t, "pending", fixture.QueryValue[string](store, `SELECT status FROM providers`))
}

func TestPublishOptionPublishesNewListing(t *testing.T) {
	store := fixture.NewStore(t)

	importText(t, store, cleanFile, Options{ShouldPublish: true})

	assert.Equal(t, "published", fixture.QueryValue[string](store, `SELECT status FROM providers`))
}

func TestOptionalColumnsAreStored(t *testing.T) {
	store := fixture.NewStore(t)

	importText(t, store, fullFile, Options{})

	assert.Equal(t, fullFileFields, fixture.QueryValue[string](store, selectOptionalFields))
}

func TestDryRunWritesNothing(t *testing.T) {
	store := fixture.NewStore(t)

	assert.Equal(t, Report{CreatedCount: 1}, importText(t, store, cleanFile, Options{IsDryRun: true}))
	assert.Zero(t, fixture.QueryValue[int](store, `SELECT count(*) FROM providers`))
}

func TestSameFileChangesNothing(t *testing.T) {
	for _, content := range []string{cleanFile, fullFile} {
		store := fixture.NewStore(t)
		importText(t, store, content, Options{})

		assert.Equal(t, Report{UnchangedCount: 1}, importText(t, store, content, Options{}))
	}
}

func TestReimportUpdatesByExternalID(t *testing.T) {
	store := fixture.NewStore(t)
	importText(t, store, cleanFile, Options{})

	report := importText(t, store, strings.Replace(cleanFile, "Çela", "Gashi", 1), Options{})

	assert.Equal(t, Report{UpdatedCount: 1}, report)
	assert.Equal(t, []string{"Dr. Besa Gashi"}, fixture.QueryValue[[]string](store, `SELECT array_agg(name) FROM providers`))
}

func TestReimportKeepsTheFieldsOfAbsentColumns(t *testing.T) {
	store := fixture.NewStore(t)
	importText(t, store, fullFile, Options{})

	importText(t, store, strings.Replace(cleanFile, "Çela", "Gashi", 1), Options{})

	assert.Equal(t, fullFileFields, fixture.QueryValue[string](store, selectOptionalFields))
}

func TestReimportClearsTheFieldsOfEmptyCells(t *testing.T) {
	store := fixture.NewStore(t)
	importText(t, store, fullFile, Options{})

	importText(t, store, "title,languages,services,owner_email,"+cleanHeader+",,,,"+cleanRow, Options{})

	assert.Empty(t, fixture.QueryValue[string](store, selectOptionalFields))
}

func TestReimportSkipsListingWithOwner(t *testing.T) {
	store := fixture.NewStore(t)
	importText(t, store, cleanFile, Options{})
	store.CreateStaff(fixture.QueryValue[uuid.UUID](store, `SELECT id FROM providers`), fixture.User{})

	report := importText(t, store, strings.Replace(cleanFile, "Çela", "Gashi", 1), Options{})

	assert.Equal(t, Report{Skipped: []SkippedRow{{Line: 2, ExternalID: "a1"}}}, report)
	assert.Equal(t, "Dr. Besa Çela", fixture.QueryValue[string](store, `SELECT name FROM providers`))
}

func TestReimportDoesNotRestoreTheListingOfADeletedAccount(t *testing.T) {
	store := fixture.NewStore(t)
	importText(t, store, fullFile, Options{})
	providerIDs := fixture.QueryValue[[]uuid.UUID](store, `SELECT array_agg(id) FROM providers`)
	require.NoError(t, pgx.BeginFunc(t.Context(), store.Pool, func(tx pgx.Tx) error {
		_, err := provider.Withdraw(t.Context(), tx, providerIDs, fixture.Now)
		return err
	}))

	report := importText(t, store, fullFile, Options{})

	assert.Equal(t, Report{Skipped: []SkippedRow{{Line: 2, ExternalID: "a1"}}}, report)
}

func TestReimportPublishesOnlyListingsInReview(t *testing.T) {
	for expected, assignments := range map[string]string{
		"published": `status = 'pending'`,
		"rejected":  `status = 'pending', review_reason = 'No licence'`,
		"hidden":    `status = 'hidden'`,
	} {
		store := fixture.NewStore(t)
		importText(t, store, cleanFile, Options{})
		store.Exec(`UPDATE providers SET ` + assignments)

		importText(t, store, cleanFile, Options{ShouldPublish: true})

		assert.Equal(t, expected, fixture.QueryValue[string](store, `SELECT review_state FROM providers`))
	}
}

func TestFailureInLastBatchWritesNothing(t *testing.T) {
	store := fixture.NewStore(t)
	store.Exec(`ALTER TABLE providers ADD CHECK (external_id <> '1000a1')`)

	_, err := ImportFile(t.Context(), store.Pool, parseText(t, store, generateFile(1001)), Options{}, store.Clock.Now())

	assert.ErrorContains(t, err, "write lines 1002 to 1002")
	assert.Zero(t, fixture.QueryValue[int](store, `SELECT count(*) FROM providers`))
}

func TestProgressIsReportedAfterEachBatch(t *testing.T) {
	var reports [][2]int

	importText(t, fixture.NewStore(t), generateFile(1500), Options{
		OnProgress: func(doneCount, totalCount int) { reports = append(reports, [2]int{doneCount, totalCount}) },
	})

	assert.Equal(t, [][2]int{{1000, 1500}, {1500, 1500}}, reports)
}
