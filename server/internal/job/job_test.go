package job_test

import (
	"context"
	"errors"
	"log/slog"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"vizita.app/server/internal/database/databasetest"
	"vizita.app/server/internal/job"
)

var logger = slog.New(slog.DiscardHandler)

func TestAJobIsSkippedWhileAnotherInstanceRunsIt(t *testing.T) {
	pool := databasetest.NewPool(t)
	hasSecondRun := false
	second := job.NewScheduler(pool, logger, job.Job{Name: "expire", Run: func(context.Context) error {
		hasSecondRun = true
		return nil
	}})
	first := job.NewScheduler(pool, logger, job.Job{Name: "expire", Run: second.RunAll})

	require.NoError(t, first.RunAll(t.Context()))

	assert.False(t, hasSecondRun)
}

func TestAFailedJobDoesNotStopTheNext(t *testing.T) {
	hasPurged := false
	scheduler := job.NewScheduler(databasetest.NewPool(t), logger,
		job.Job{Name: "expire", Run: func(context.Context) error { return errors.New("timeout") }},
		job.Job{Name: "purge", Run: func(context.Context) error {
			hasPurged = true
			return nil
		}})

	err := scheduler.RunAll(t.Context())

	assert.EqualError(t, err, "run job expire: timeout")
	assert.True(t, hasPurged)
}

func TestRunRunsAJobOnItsSchedule(t *testing.T) {
	ctx, stop := context.WithCancel(t.Context())
	runCount := 0
	scheduler := job.NewScheduler(databasetest.NewPool(t), logger, job.Job{
		Name:     "expire",
		Schedule: "@every 1s",
		Run: func(context.Context) error {
			runCount++
			stop()
			return nil
		},
	})

	scheduler.Run(ctx)

	assert.Equal(t, 1, runCount)
}
