package account_test

import (
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"vizita.app/server/internal/apperror"
	"vizita.app/server/internal/fixture"
)

const day = 24 * time.Hour

func TestSessionExpiresAfterNinetyIdleDays(t *testing.T) {
	h := newHarness(t)
	token := h.issueToken(h.CreatePatient(fixture.User{}))
	h.Clock.Advance(90 * day)

	assert.ErrorIs(t, h.authenticate(token), apperror.ErrUnauthorized)
}

func TestUseExtendsASession(t *testing.T) {
	h := newHarness(t)
	token := h.issueToken(h.CreatePatient(fixture.User{}))
	h.Clock.Advance(89 * day)
	require.NoError(t, h.authenticate(token))
	h.Clock.Advance(89 * day)

	assert.NoError(t, h.authenticate(token))
}

func TestLogOutRevokesOnlyItsSession(t *testing.T) {
	h := newHarness(t)
	patient := h.CreatePatient(fixture.User{})
	token, otherToken := h.issueToken(patient), h.issueToken(patient)

	require.NoError(t, h.service.LogOut(t.Context(), h.getActor(token)))

	assert.ErrorIs(t, h.authenticate(token), apperror.ErrUnauthorized)
	assert.NoError(t, h.authenticate(otherToken))
}

func TestTokenWithoutTheServersSignatureIsRefused(t *testing.T) {
	h := newHarness(t)
	actor := h.getActor(h.issueToken(h.CreatePatient(fixture.User{})))
	claims := jwt.RegisteredClaims{ID: actor.SessionID.String(), Audience: jwt.ClaimStrings{"vizita-api"}}
	for method, key := range map[jwt.SigningMethod]any{
		jwt.SigningMethodNone:  jwt.UnsafeAllowNoneSignatureType,
		jwt.SigningMethodHS256: []byte("another secret"),
		jwt.SigningMethodHS512: []byte(jwtSecret),
	} {
		token, err := jwt.NewWithClaims(method, claims).SignedString(key)
		require.NoError(t, err)

		assert.ErrorIs(t, h.authenticate(token), apperror.ErrUnauthorized, method.Alg())
	}
}

func TestCallWithoutAMembershipActsAsThePatient(t *testing.T) {
	h := newHarness(t)
	owner := h.CreateStaff(h.CreateProvider(fixture.Provider{}), fixture.User{})

	assert.NoError(t, h.getActor(h.issueToken(owner)).RequirePatient())
}

func TestAnotherUsersMembershipIsForbidden(t *testing.T) {
	h := newHarness(t)
	token, other := h.issueToken(h.CreatePatient(fixture.User{})), h.CreatePatient(fixture.User{})

	_, err := h.service.Authenticate(t.Context(), token, &other.MembershipID)

	assert.ErrorIs(t, err, apperror.ErrForbidden)
}

func TestRevokedMembershipIsForbidden(t *testing.T) {
	h := newHarness(t)
	owner := h.CreateStaff(h.CreateProvider(fixture.Provider{}), fixture.User{})
	h.Exec(`UPDATE memberships SET active = false WHERE id = $1`, owner.MembershipID)

	_, err := h.service.Authenticate(t.Context(), h.issueToken(owner), &owner.MembershipID)

	assert.ErrorIs(t, err, apperror.ErrForbidden)
}

func TestPurgeDeletesOnlyExpiredRows(t *testing.T) {
	h := newHarness(t)
	patient := h.CreatePatient(fixture.User{})
	h.issueToken(patient)
	h.requestCode()
	h.Clock.Advance(90 * day)
	liveToken := h.issueToken(patient)

	require.NoError(t, h.service.PurgeExpired(t.Context()))

	assert.Zero(t, h.countRows("email_codes")+h.countRows("attempt_counters"))
	assert.Equal(t, 1, h.countRows("sessions"))
	assert.NoError(t, h.authenticate(liveToken))
}
