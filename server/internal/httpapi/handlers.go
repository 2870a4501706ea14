// Package httpapi serves the operations of openapi.yaml.
// A handler decodes its request, calls one domain function and encodes the result.
package httpapi

import (
	"github.com/jackc/pgx/v5/pgxpool"

	"vizita.app/server/internal/account"
	"vizita.app/server/internal/agenda"
	"vizita.app/server/internal/appointment"
	"vizita.app/server/internal/catalog"
	"vizita.app/server/internal/clinic"
	"vizita.app/server/internal/live"
	"vizita.app/server/internal/notification"
	"vizita.app/server/internal/photo"
	"vizita.app/server/internal/provider"
	"vizita.app/server/internal/schedule"
	"vizita.app/server/internal/search"
)

// Handlers implements StrictServerInterface on the domain services.
type Handlers struct {
	Pool           *pgxpool.Pool
	Catalog        *catalog.Catalog
	PrivacyContact string

	Accounts      *account.Service
	Agendas       *agenda.Service
	Appointments  *appointment.Service
	Clinics       *clinic.Service
	Live          *live.Hub
	Search        *search.Service
	Notifications *notification.Service
	Photos        *photo.Store
	Providers     *provider.Service
	Schedules     *schedule.Service
}
