package provider

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"vizita.app/server/internal/apperror"
	"vizita.app/server/internal/database"
	"vizita.app/server/internal/schedule"
	"vizita.app/server/internal/summary"
)

// Details holds the columns of a provider that its profile shows.
type Details struct {
	summary.Provider
	Languages   []string
	Description string
	SlotMinutes int
	UpdatedAt   time.Time
}

// OfferedService is one of the services that a provider lists.
type OfferedService struct {
	ID          uuid.UUID
	ProviderID  uuid.UUID
	Name        string
	PriceEur    *string
	DurationMin int
}

// Profile is what the public sees of a provider.
type Profile struct {
	Details
	Services      []OfferedService
	WeeklyHours   []schedule.WeeklyInterval
	Opening       schedule.OpeningState
	NextSlotStart *time.Time
	Clinic        *summary.Provider
	// ClinicName stays public while Clinic is not, because its managers see the patient's appointment.
	ClinicName *string
	// Professionals holds the published professionals of a clinic.
	Professionals []summary.Provider
}

// GetProfile returns a published profile, or ErrNotFound.
func (s *Service) GetProfile(ctx context.Context, providerID uuid.UUID) (Profile, error) {
	profile, err := loadProfile(ctx, s.pool, &pgx.Batch{}, providerID, s.clock.Now())
	if err != nil {
		return Profile{}, err
	}
	if profile.Status != StatusPublished {
		return Profile{}, apperror.ErrNotFound
	}
	if profile.Clinic != nil && profile.Clinic.Status != StatusPublished {
		profile.Clinic = nil
	}
	return profile, nil
}

// loadProfile adds the queries of a profile to batch and sends it, in one round trip.
func loadProfile(
	ctx context.Context, db database.Querier, batch *pgx.Batch, providerID uuid.UUID, now time.Time,
) (Profile, error) {
	var details []Details
	queueRows(batch, &details, `
		SELECT `+summary.Columns+`, languages, description, slot_minutes, updated_at
		FROM providers
		WHERE id = $1`,
		providerID)
	var services []OfferedService
	queueRows(batch, &services, `
		SELECT id, provider_id, name, price_eur::text, duration_min
		FROM services
		WHERE provider_id = $1
		ORDER BY position`,
		providerID)
	var links []summary.Provider
	queueRows(batch, &links, `
		SELECT `+summary.Columns+`
		FROM providers
		WHERE (clinic_id = $1 AND status = 'published')
			OR id = (SELECT clinic_id FROM providers WHERE id = $1)
		ORDER BY name COLLATE "sq-x-icu", id`,
		providerID)
	window := schedule.NewPatientWindow(now)
	calendars := schedule.QueueWindowCalendars(batch, []uuid.UUID{providerID}, window)

	if err := db.SendBatch(ctx, batch).Close(); err != nil {
		return Profile{}, fmt.Errorf("load profile %s: %w", providerID, err)
	}
	if len(details) == 0 {
		return Profile{}, apperror.ErrNotFound
	}
	calendar := calendars[providerID]
	profile := Profile{
		Details:     details[0],
		Services:    services,
		WeeklyHours: calendar.WeeklyHours,
		Opening:     calendar.GetOpeningState(window),
	}
	if start, isFound := calendar.FindNextSlot(window); isFound {
		profile.NextSlotStart = &start
	}
	if profile.Kind == KindClinic {
		profile.Professionals = links
	} else if len(links) > 0 {
		profile.Clinic, profile.ClinicName = &links[0], &links[0].Name
	}
	return profile, nil
}

// queueRows queues sql. Sending batch stores its rows in *target, with columns matched to fields by name.
func queueRows[T any](batch *pgx.Batch, target *[]T, sql string, args ...any) {
	batch.Queue(sql, args...).Query(func(rows pgx.Rows) (err error) {
		*target, err = pgx.CollectRows(rows, pgx.RowToStructByName[T])
		return err
	})
}
