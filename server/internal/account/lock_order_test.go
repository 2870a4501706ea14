package account_test

import (
	"bytes"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"vizita.app/server/internal/access"
	"vizita.app/server/internal/fixture"
)

// assertDeletionLocksInOrder holds firstLock until the deletion of actor waits for it, and then verifies
// that the deletion does not yet hold secondLock. Both are SELECT statements without a locking clause.
func (h *harness) assertDeletionLocksInOrder(actor access.Actor, firstLock, secondLock string) {
	h.t.Helper()
	ctx := h.t.Context()
	tx, err := h.Pool.Begin(ctx)
	require.NoError(h.t, err)
	defer tx.Rollback(ctx)
	_, err = tx.Exec(ctx, firstLock+` FOR NO KEY UPDATE`)
	require.NoError(h.t, err)
	result := make(chan error, 1)
	go func() { result <- h.service.DeleteAccount(ctx, actor) }()
	require.Eventually(h.t, func() bool {
		return h.countRows(`pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`) > 0
	}, 20*time.Second, 10*time.Millisecond)

	_, err = tx.Exec(ctx, secondLock+` FOR NO KEY UPDATE NOWAIT`)

	assert.NoError(h.t, err)
	require.NoError(h.t, tx.Rollback(ctx))
	assert.NoError(h.t, <-result)
}

func TestDeletionLocksTheCodeBeforeTheUser(t *testing.T) {
	h := newHarness(t)
	patient := h.CreatePatient(fixture.User{Email: email})
	h.requestCode()

	h.assertDeletionLocksInOrder(patient, `SELECT FROM email_codes`, `SELECT FROM users`)
}

func TestDeletionLocksAClinicAndItsProfessionalsInIDOrder(t *testing.T) {
	h := newHarness(t)
	professionalID, clinicID := h.CreateProvider(fixture.Provider{}), h.CreateProvider(fixture.Provider{})
	if bytes.Compare(professionalID[:], clinicID[:]) > 0 {
		professionalID, clinicID = clinicID, professionalID
	}
	h.Exec(`UPDATE providers SET kind = 'clinic' WHERE id = $1`, clinicID)
	h.Exec(`UPDATE providers SET clinic_id = $1 WHERE id = $2`, clinicID, professionalID)

	h.assertDeletionLocksInOrder(h.CreateStaff(clinicID, fixture.User{}),
		`SELECT FROM providers WHERE kind = 'professional'`, `SELECT FROM providers WHERE kind = 'clinic'`)
}
