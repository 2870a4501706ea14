package securitytest

import (
	"net/http"
	"sync"
	"sync/atomic"
	"testing"

	"github.com/google/uuid"

	"vizita.app/server/internal/apitest"
	"vizita.app/server/internal/fixture"
)

const floodClientCount = 32

// BenchmarkSearchDuringSignInFlood compares the latency of a search with and without clients that keep bcrypt busy.
func BenchmarkSearchDuringSignInFlood(b *testing.B) {
	server := apitest.NewServer(b)
	for range 20 {
		server.CreateProvider(fixture.Provider{})
	}
	server.StartWorkers()
	client := server.NewGuest()
	measureSearch := func(b *testing.B) {
		for b.Loop() {
			client.Get("/providers?q=dentist").RequireStatus(http.StatusOK)
		}
	}
	b.Run("idle", measureSearch)

	var isFinished atomic.Bool
	var flood sync.WaitGroup
	for range floodClientCount {
		flood.Go(func() {
			for !isFinished.Load() {
				client.Post("/auth/login", apitest.Object{"email": uuid.NewString() + "@example.com", "password": "wrong"})
			}
		})
	}
	b.Run("flood", measureSearch)
	isFinished.Store(true)
	flood.Wait()
}
