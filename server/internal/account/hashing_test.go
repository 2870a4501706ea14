package account

import (
	"context"
	"testing"
	"testing/synctest"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"
	"golang.org/x/sync/semaphore"

	"vizita.app/server/internal/apperror"
)

// UseMinimumHashCost makes s hash cheaply: under the race detector, a hash of the default cost takes a second.
func (s *Service) UseMinimumHashCost() { s.passwords = newPasswordHasher(bcrypt.MinCost) }

// startBlockedHashes submits callCount hashes that run until the test ends, and returns how many have started.
func startBlockedHashes(t *testing.T, hasher *passwordHasher, callCount int) int {
	started := make(chan struct{}, callCount)
	for range callCount {
		go func() {
			assert.NoError(t, hasher.runOnWorker(context.Background(), func() error {
				started <- struct{}{}
				<-t.Context().Done()
				return nil
			}))
		}()
	}
	synctest.Wait()
	return len(started)
}

func TestFloodOfHashesOccupiesOnlyTheWorkers(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		hasher := &passwordHasher{workers: semaphore.NewWeighted(2), queue: semaphore.NewWeighted(10)}

		assert.Equal(t, 2, startBlockedHashes(t, hasher, 10))
	})
}

func TestFullHashQueueRefusesAtOnce(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		hasher := &passwordHasher{workers: semaphore.NewWeighted(2), queue: semaphore.NewWeighted(10)}
		startBlockedHashes(t, hasher, 10)

		_, err := hasher.hashPassword(t.Context(), "correct horse")

		assert.ErrorIs(t, err, apperror.ErrRateLimited)
	})
}

func TestServiceHashesPasswordsAtCostTen(t *testing.T) {
	hash, err := NewService(nil, nil, nil, nil, "").passwords.hashPassword(t.Context(), "correct horse")
	require.NoError(t, err)

	cost, err := bcrypt.Cost([]byte(hash))

	require.NoError(t, err)
	assert.Equal(t, 10, cost)
}
