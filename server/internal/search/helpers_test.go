package search

import (
	"context"
	"log/slog"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"vizita.app/server/internal/database/databasetest"
	"vizita.app/server/internal/fixture"
)

const (
	waitTimeout  = 20 * time.Second
	pollInterval = 5 * time.Millisecond
)

var prishtinaCenter = Location{Lat: 42.6633, Lng: 21.1622}

// startService returns a ready Service on a pool of its own, so that writes through store come from other sessions.
func startService(t *testing.T, store *fixture.Store) *Service {
	t.Helper()
	pool := databasetest.Connect(t, store.DatabaseURL)
	service := NewService(pool, store.Clock, store.Catalog, slog.New(slog.DiscardHandler))
	ctx, cancel := context.WithCancel(t.Context())
	var group sync.WaitGroup
	group.Go(func() { service.Run(ctx) })
	t.Cleanup(func() {
		cancel()
		group.Wait()
	})
	require.Eventually(t, service.IsReady, waitTimeout, pollInterval)
	return service
}

func findPage(t require.TestingT, service *Service, query Query) Result {
	query.PageNumber = max(query.PageNumber, 1)
	result, err := service.FindProviders(query)
	require.NoError(t, err)
	return result
}

func findNames(t require.TestingT, service *Service, query Query) []string {
	var names []string
	for _, hit := range findPage(t, service, query).Items {
		names = append(names, hit.Name)
	}
	return names
}

func waitForNames(t *testing.T, service *Service, query Query, expected ...string) {
	t.Helper()
	require.EventuallyWithT(t, func(t *assert.CollectT) {
		assert.Equal(t, expected, findNames(t, service, query))
	}, waitTimeout, pollInterval)
}

// waitForNextSlot waits until the first provider's next slot starts at expected.
func waitForNextSlot(t *testing.T, service *Service, expected time.Time) {
	t.Helper()
	require.EventuallyWithT(t, func(t *assert.CollectT) {
		assert.Equal(t, &expected, findPage(t, service, Query{}).Items[0].NextSlotStart)
	}, waitTimeout, pollInterval)
}
