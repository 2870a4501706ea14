package search

import (
	"log/slog"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"vizita.app/server/internal/apperror"
	"vizita.app/server/internal/database/databasetest"
	"vizita.app/server/internal/fixture"
	"vizita.app/server/internal/localtime"
)

func TestSearchIsUnavailableBeforeTheFirstLoad(t *testing.T) {
	store := fixture.NewStore(t)
	service := NewService(store.Pool, store.Clock, store.Catalog, slog.New(slog.DiscardHandler))

	_, err := service.FindProviders(Query{PageNumber: 1})

	assert.ErrorIs(t, err, apperror.ErrUnavailable)
}

func TestIndexFollowsListingWritesOfAnotherSession(t *testing.T) {
	for _, test := range []struct {
		name, sql, text string
		expected        []string
	}{
		{"publish", `UPDATE providers SET status = 'published'`, "", []string{"Arben", "Besa"}},
		{"hide", `UPDATE providers SET status = 'hidden'`, "", nil},
		{"rename", `UPDATE providers SET name = 'Zana'`, "zana", []string{"Zana"}},
		{"delete", `DELETE FROM providers`, "", nil},
		{"truncate", `TRUNCATE providers CASCADE`, "", nil},
		{
			"add a service",
			`INSERT INTO services (provider_id, name, duration_min) SELECT id, 'Zbardhim', 30 FROM providers`,
			"zbardhim", []string{"Arben"},
		},
	} {
		t.Run(test.name, func(t *testing.T) {
			store := fixture.NewStore(t)
			store.CreateProvider(fixture.Provider{Name: "Arben"})
			store.CreateProvider(fixture.Provider{Name: "Besa", Status: "pending"})
			service := startService(t, store)

			store.Exec(test.sql)

			waitForNames(t, service, Query{Text: test.text}, test.expected...)
		})
	}
}

func TestNextSlotFollowsCalendarWritesOfAnotherSession(t *testing.T) {
	today := localtime.DateOf(fixture.Now).String()
	for _, test := range []struct {
		name, sql               string
		dayOffset, hour, minute int
	}{
		{"cancel", `UPDATE bookings SET status = 'cancelledByPatient'`, 0, 9, 0},
		{"move", `UPDATE bookings SET starts_at = starts_at + '2h', ends_at = ends_at + '2h'`, 0, 9, 0},
		{"change hours", `UPDATE weekly_hours SET start_minute = 11 * 60`, 0, 11, 0},
		{"change slot length", `UPDATE providers SET slot_minutes = 20`, 0, 9, 40},
		{
			"block a date",
			`INSERT INTO blocked_dates (provider_id, from_date, to_date)
			SELECT id, '` + today + `', '` + today + `' FROM providers`,
			1, 9, 0,
		},
	} {
		t.Run(test.name, func(t *testing.T) {
			store := fixture.NewStore(t)
			store.CreateBooking(fixture.Booking{
				ProviderID: store.CreateProvider(fixture.Provider{}), Start: fixture.GetInstant(0, 9, 0),
			})
			service := startService(t, store)
			waitForNextSlot(t, service, fixture.GetInstant(0, 9, 30))

			store.Exec(test.sql)

			waitForNextSlot(t, service, fixture.GetInstant(test.dayOffset, test.hour, test.minute))
		})
	}
}

func TestBookingChangesTheSoonestOrder(t *testing.T) {
	store := fixture.NewStore(t)
	providerID := store.CreateProvider(fixture.Provider{Name: "Arben"})
	store.CreateProvider(fixture.Provider{Name: "Besa"})
	service := startService(t, store)

	store.CreateBooking(fixture.Booking{ProviderID: providerID, Start: fixture.GetInstant(0, 9, 0)})

	waitForNames(t, service, Query{Sort: SortSoonest}, "Besa", "Arben")
}

// dropListener ends the service's LISTEN connection and refuses new connections until restore is called.
func dropListener(t *testing.T, store *fixture.Store) (restore func()) {
	t.Helper()
	databaseName := fixture.QueryValue[string](store, `SELECT quote_ident(current_database())`)
	// A session cannot forbid connections to its own database.
	otherPool := databasetest.NewPool(t)
	allowConnections := func(isAllowed string) {
		_, err := otherPool.Exec(t.Context(), `ALTER DATABASE `+databaseName+` ALLOW_CONNECTIONS `+isAllowed)
		require.NoError(t, err)
	}
	allowConnections("false")
	require.True(t, fixture.QueryValue[bool](store, `
		SELECT pg_terminate_backend(pid, 5000)
		FROM pg_stat_activity
		WHERE datname = current_database() AND application_name = $1`,
		"listen "+changeChannel))
	return func() { allowConnections("true") }
}

func TestServiceIsNotReadyButAnswersWhileDisconnected(t *testing.T) {
	store := fixture.NewStore(t)
	store.CreateProvider(fixture.Provider{Name: "Arben"})
	service := startService(t, store)

	dropListener(t, store)

	require.Eventually(t, func() bool { return !service.IsReady() }, waitTimeout, pollInterval)
	assert.Equal(t, []string{"Arben"}, findNames(t, service, Query{}))
}

func TestIndexCatchesUpAfterItsConnectionDrops(t *testing.T) {
	store := fixture.NewStore(t)
	service := startService(t, store)
	restore := dropListener(t, store)
	store.CreateProvider(fixture.Provider{Name: "Arben"})

	restore()

	waitForNames(t, service, Query{}, "Arben")
	assert.Eventually(t, service.IsReady, waitTimeout, pollInterval)
}

func TestFailedReloadIsRetried(t *testing.T) {
	store := fixture.NewStore(t)
	service := startService(t, store)
	store.Exec(`ALTER TABLE services RENAME TO renamed_services`)
	store.CreateProvider(fixture.Provider{Name: "Arben"})
	require.Eventually(t, func() bool { return !service.IsReady() }, waitTimeout, pollInterval)

	store.Exec(`ALTER TABLE renamed_services RENAME TO services`)

	waitForNames(t, service, Query{}, "Arben")
}
