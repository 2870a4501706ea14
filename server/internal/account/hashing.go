package account

import (
	"context"
	"crypto/hmac"
	"crypto/rand"
	"crypto/sha256"
	"encoding/base64"
	"runtime"
	"strings"
	"sync"
	"time"

	"golang.org/x/crypto/bcrypt"
	"golang.org/x/sync/semaphore"
	"golang.org/x/text/unicode/norm"

	"vizita.app/server/internal/apperror"
)

const (
	queuedHashesPerWorker = 64
	hashRetryDelay        = 5 * time.Second
)

// passwordHasher runs bcrypt on at most half of the cores, so that a flood of sign-ins leaves the rest to search.
type passwordHasher struct {
	workers *semaphore.Weighted
	queue   *semaphore.Weighted
	cost    int
	// getUnknownHash returns the hash of a random password, to compare with for a user who has none.
	getUnknownHash func() ([]byte, error)
}

func newPasswordHasher(cost int) *passwordHasher {
	workerCount := int64(max(runtime.GOMAXPROCS(0)/2, 1))
	return &passwordHasher{
		workers: semaphore.NewWeighted(workerCount),
		queue:   semaphore.NewWeighted(workerCount * queuedHashesPerWorker),
		cost:    cost,
		getUnknownHash: sync.OnceValues(func() ([]byte, error) {
			return bcrypt.GenerateFromPassword([]byte(rand.Text()), cost)
		}),
	}
}

func (h *passwordHasher) hashPassword(ctx context.Context, password string) (string, error) {
	var hash []byte
	err := h.runOnWorker(ctx, func() (err error) {
		hash, err = bcrypt.GenerateFromPassword(prehashPassword(password), h.cost)
		return err
	})
	return string(hash), err
}

// verifyPassword reports whether password matches hash. A nil hash never matches, but takes as long.
func (h *passwordHasher) verifyPassword(ctx context.Context, hash *string, password string) (bool, error) {
	var isMatch bool
	err := h.runOnWorker(ctx, func() error {
		expected, err := h.getUnknownHash()
		if hash != nil {
			expected = []byte(*hash)
		}
		isMatch = bcrypt.CompareHashAndPassword(expected, prehashPassword(password)) == nil
		return err
	})
	return isMatch, err
}

// runOnWorker waits for a free worker, or returns ErrRateLimited at once if the queue is full.
func (h *passwordHasher) runOnWorker(ctx context.Context, work func() error) error {
	if !h.queue.TryAcquire(1) {
		return apperror.NewRateLimitError(hashRetryDelay)
	}
	defer h.queue.Release(1)
	if err := h.workers.Acquire(ctx, 1); err != nil {
		return err
	}
	defer h.workers.Release(1)
	return work()
}

// prehashPassword fits a password of any script into the 72 bytes that bcrypt accepts.
// Keyboards differ in how they compose "ë", so the password is normalized first.
func prehashPassword(password string) []byte {
	return []byte(computeHMAC([]byte("vizita password"), norm.NFC.String(password)))
}

// computeHMAC returns the HMAC-SHA256 of parts in base64. No part contains NUL, which separates them.
func computeHMAC(key []byte, parts ...string) string {
	mac := hmac.New(sha256.New, key)
	mac.Write([]byte(strings.Join(parts, "\x00")))
	return base64.RawStdEncoding.EncodeToString(mac.Sum(nil))
}
