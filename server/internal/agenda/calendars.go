package agenda

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"vizita.app/server/internal/access"
	"vizita.app/server/internal/database"
	"vizita.app/server/internal/provider"
	"vizita.app/server/internal/summary"
)

// Calendar is a provider whose calendar an actor runs, with what staff need to book on it.
type Calendar struct {
	summary.Provider
	SlotMinutes int
	Services    []provider.OfferedService `db:"-"`
}

// ListCalendars returns the calendar of actor, then those of its linked professionals by name.
func (s *Service) ListCalendars(ctx context.Context, actor access.Actor) ([]Calendar, error) {
	if err := actor.RequireStaff(); err != nil {
		return nil, err
	}
	calendars, err := database.QueryAll[Calendar](ctx, s.pool, `
		SELECT `+summary.Columns+`, slot_minutes
		FROM providers
		WHERE id = $1 OR clinic_id = $1
		ORDER BY id <> $1, name COLLATE "sq-x-icu", id`,
		actor.ProviderID)
	if err != nil {
		return nil, fmt.Errorf("list calendars of provider %s: %w", actor.ProviderID, err)
	}
	services, err := database.QueryAll[provider.OfferedService](ctx, s.pool, `
		SELECT id, provider_id, name, price_eur::text, duration_min
		FROM services
		WHERE provider_id IN (SELECT id FROM providers WHERE id = $1 OR clinic_id = $1)
		ORDER BY position`,
		actor.ProviderID)
	if err != nil {
		return nil, fmt.Errorf("list services of the calendars of provider %s: %w", actor.ProviderID, err)
	}
	servicesByProvider := map[uuid.UUID][]provider.OfferedService{}
	for _, service := range services {
		servicesByProvider[service.ProviderID] = append(servicesByProvider[service.ProviderID], service)
	}
	for index := range calendars {
		calendars[index].Services = servicesByProvider[calendars[index].ID]
	}
	return calendars, nil
}

// listCalendarIDs returns the calendars that actor runs, or only providerID if it is one of them.
func (s *Service) listCalendarIDs(ctx context.Context, actor access.Actor, providerID *uuid.UUID) ([]uuid.UUID, error) {
	providerIDs, err := database.QueryColumn[uuid.UUID](ctx, s.pool, `
		SELECT id
		FROM providers
		WHERE (id = $1 OR clinic_id = $1) AND id = coalesce($2, id)
		ORDER BY id`,
		actor.ProviderID, providerID)
	if err != nil {
		return nil, fmt.Errorf("list calendar ids of provider %s: %w", actor.ProviderID, err)
	}
	return providerIDs, nil
}
