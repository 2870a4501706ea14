// Package job runs periodic work on one instance at a time.
package job

import (
	"context"
	"errors"
	"fmt"
	"log/slog"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/robfig/cron/v3"
)

// Job is periodic work. Run must be idempotent, since instances take turns.
type Job struct {
	Name string
	// Schedule is a cron expression.
	Schedule string
	Run      func(ctx context.Context) error
}

// Scheduler runs jobs under PostgreSQL advisory locks.
type Scheduler struct {
	pool   *pgxpool.Pool
	logger *slog.Logger
	jobs   []Job
}

// NewScheduler returns a Scheduler for jobs.
func NewScheduler(pool *pgxpool.Pool, logger *slog.Logger, jobs ...Job) *Scheduler {
	return &Scheduler{pool: pool, logger: logger, jobs: jobs}
}

// Run runs each job on its schedule until ctx ends, and then waits for those in progress.
func (s *Scheduler) Run(ctx context.Context) {
	scheduler := cron.New(cron.WithChain(cron.SkipIfStillRunning(cron.DiscardLogger)))
	for _, job := range s.jobs {
		_, err := scheduler.AddFunc(job.Schedule, func() {
			if err := s.runExclusively(ctx, job); err != nil && ctx.Err() == nil {
				s.logger.Error("job failed", "job", job.Name, "error", err)
			}
		})
		if err != nil {
			panic(fmt.Errorf("schedule job %s: %w", job.Name, err))
		}
	}
	scheduler.Start()
	<-ctx.Done()
	<-scheduler.Stop().Done()
}

// RunAll runs each job once, whatever its schedule.
func (s *Scheduler) RunAll(ctx context.Context) error {
	var failures []error
	for _, job := range s.jobs {
		if err := s.runExclusively(ctx, job); err != nil {
			failures = append(failures, fmt.Errorf("run job %s: %w", job.Name, err))
		}
	}
	return errors.Join(failures...)
}

// runExclusively skips job if another instance is running it. The lock has a connection of its own, so it
// takes none from the pool that the job needs, and PostgreSQL releases it if this process terminates.
func (s *Scheduler) runExclusively(ctx context.Context, job Job) (err error) {
	conn, err := pgx.ConnectConfig(ctx, s.pool.Config().ConnConfig)
	if err != nil {
		return fmt.Errorf("connect for the advisory lock: %w", err)
	}
	defer func() { err = errors.Join(err, conn.Close(context.WithoutCancel(ctx))) }()

	return pgx.BeginFunc(ctx, conn, func(tx pgx.Tx) error {
		var isLocked bool
		err := tx.QueryRow(ctx, `SELECT pg_try_advisory_xact_lock(hashtextextended($1, 0))`, "job/"+job.Name).Scan(&isLocked)
		if err != nil || !isLocked {
			return err
		}
		return job.Run(ctx)
	})
}
