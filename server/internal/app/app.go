// Package app assembles the services of one server instance.
package app

import (
	"cmp"
	"context"
	"log/slog"
	"net/http"
	"sync"

	"github.com/jackc/pgx/v5/pgxpool"

	"vizita.app/server/internal/account"
	"vizita.app/server/internal/agenda"
	"vizita.app/server/internal/appointment"
	"vizita.app/server/internal/catalog"
	"vizita.app/server/internal/clinic"
	"vizita.app/server/internal/clock"
	"vizita.app/server/internal/config"
	"vizita.app/server/internal/httpapi"
	"vizita.app/server/internal/job"
	"vizita.app/server/internal/live"
	"vizita.app/server/internal/mailer"
	"vizita.app/server/internal/notification"
	"vizita.app/server/internal/photo"
	"vizita.app/server/internal/provider"
	"vizita.app/server/internal/schedule"
	"vizita.app/server/internal/search"
)

// Dependencies are the boundaries of an instance, which tests replace.
type Dependencies struct {
	Pool   *pgxpool.Pool
	Clock  clock.Clock
	Sender mailer.Sender
	Logger *slog.Logger
}

// App is one server instance.
type App struct {
	Router   http.Handler
	Handlers *httpapi.Handlers
	Outbox   *notification.Outbox
	Jobs     *job.Scheduler
}

// New assembles an instance. Its workers do not run before Run.
func New(ctx context.Context, settings config.Server, dependencies Dependencies) (*App, error) {
	pool, clock, logger := dependencies.Pool, dependencies.Clock, dependencies.Logger
	catalog, err := catalog.Load(ctx, pool)
	if err != nil {
		return nil, err
	}
	photos := photo.NewStore(settings.UploadDirectory)
	accounts := account.NewService(pool, clock, dependencies.Sender, photos, settings.JWTSecret)
	handlers := &httpapi.Handlers{
		Pool:           pool,
		Catalog:        catalog,
		PrivacyContact: cmp.Or(settings.PrivacyContact, settings.SMTP.From),
		Accounts:       accounts,
		Agendas:        agenda.NewService(pool, clock),
		Appointments:   appointment.NewService(pool, clock),
		Clinics:        clinic.NewService(pool, clock, catalog),
		Live:           live.NewHub(pool, accounts, logger),
		Notifications:  notification.NewService(pool, clock),
		Photos:         photos,
		Providers:      provider.NewService(pool, clock, catalog, photos),
		Schedules:      schedule.NewService(pool, clock),
		Search:         search.NewService(pool, clock, catalog, logger),
	}
	router, err := httpapi.NewRouter(handlers, settings, logger)
	if err != nil {
		return nil, err
	}
	outbox := notification.NewOutbox(pool, clock, dependencies.Sender, settings, logger)
	jobs := job.NewScheduler(pool, logger,
		job.Job{Name: "close_appointments", Schedule: "@hourly", Run: handlers.Appointments.RunHourlyJob},
		job.Job{Name: "record_reminders", Schedule: "* * * * *", Run: handlers.Notifications.RecordDueReminders},
		job.Job{Name: "purge_notifications", Schedule: "@hourly", Run: handlers.Notifications.Purge},
		job.Job{Name: "purge_credentials", Schedule: "@hourly", Run: accounts.PurgeExpired},
	)
	return &App{Router: router, Handlers: handlers, Outbox: outbox, Jobs: jobs}, nil
}

// Run runs the background workers until ctx ends.
func (a *App) Run(ctx context.Context) {
	var group sync.WaitGroup
	group.Go(func() { a.Handlers.Search.Run(ctx) })
	group.Go(func() { a.Handlers.Live.Run(ctx) })
	group.Go(func() { a.Outbox.Run(ctx) })
	group.Go(func() { a.Jobs.Run(ctx) })
	group.Wait()
}
