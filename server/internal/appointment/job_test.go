package appointment_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"vizita.app/server/internal/fixture"
	"vizita.app/server/internal/notification"
)

func TestJobExpiresARequestAfterExactlySevenDays(t *testing.T) {
	p := newPractice(t)
	older := p.sendRequest()
	p.Clock.Advance(time.Second)
	newer := p.sendRequest()
	p.Clock.Set(older.CreatedAt.Add(168 * time.Hour))

	require.NoError(t, p.RunHourlyJob(t.Context()))

	assert.Equal(t, "expired", p.GetStatus("appointment_requests", older.ID))
	assert.Equal(t, "pending", p.GetStatus("appointment_requests", newer.ID))
}

func TestConcurrentJobsAnnounceAnExpiryOnce(t *testing.T) {
	p := newPractice(t)
	p.Clock.Set(p.sendRequest().ExpiresAt())

	counts := fixture.CountOutcomes(3, func(int) error { return p.RunHourlyJob(t.Context()) })

	require.Equal(t, map[string]int{"ok": 3}, counts)
	assert.Equal(t, []notification.Type{notification.RequestExpired}, p.listNotifications(p.patient))
}

func TestJobCompletesOnlyEndedBookings(t *testing.T) {
	p := newPractice(t)
	ended := p.bookSlot(p.patient, fixture.GetInstant(1, 9, 30))
	inProgress := p.bookSlot(p.patient, tomorrowAtTen)
	p.Clock.Set(tomorrowAtTen.Add(time.Minute))

	require.NoError(t, p.RunHourlyJob(t.Context()))

	assert.Equal(t, "completed", p.GetStatus("bookings", ended.ID))
	assert.Equal(t, "confirmed", p.GetStatus("bookings", inProgress.ID))
}

func TestJobProcessesMoreThanOneBatch(t *testing.T) {
	p := newPractice(t)
	p.Exec(`
		INSERT INTO bookings (provider_id, starts_at, ends_at)
		SELECT $1, starts_at, starts_at + interval '30 minutes'
		FROM generate_series($2::timestamptz - interval '600 hours', $2 - interval '1 hour', '1 hour') AS starts_at`,
		p.doctor.ProviderID, fixture.Now)

	require.NoError(t, p.RunHourlyJob(t.Context()))

	assert.Equal(t, 600, fixture.QueryValue[int](p.Store, `SELECT count(*) FROM bookings WHERE status = 'completed'`))
}

func TestJobDeletesIdempotencyKeysAfterTwoDays(t *testing.T) {
	p := newPractice(t)
	_, err := p.Service.CreateRequest(t.Context(), p.patient, p.newRequestInput(), new("key"))
	require.NoError(t, err)
	p.Clock.Advance(48 * time.Hour)

	require.NoError(t, p.RunHourlyJob(t.Context()))

	assert.Zero(t, fixture.QueryValue[int](p.Store, `SELECT count(*) FROM idempotency_keys`))
}
