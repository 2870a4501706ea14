package account_test

import (
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"vizita.app/server/internal/access"
	"vizita.app/server/internal/account"
	"vizita.app/server/internal/apperror"
	"vizita.app/server/internal/fixture"
)

func TestSignUpCreatesAPatient(t *testing.T) {
	session := newHarness(t).signUp(password)

	require.Len(t, session.Memberships, 1)
	assert.Equal(t, access.RolePatient, session.Memberships[0].Role)
}

func TestEmailCaseDoesNotSplitAccounts(t *testing.T) {
	h := newHarness(t)
	signedUp := h.signUp(password)

	session, err := h.service.LogIn(t.Context(), " Ana@Example.com", password, address)

	require.NoError(t, err)
	assert.Equal(t, signedUp.User.ID, session.User.ID)
}

func TestSignUpWithAWrongCodeDoesNotRevealTheAccount(t *testing.T) {
	h := newHarness(t)
	h.CreatePatient(fixture.User{Email: email})

	_, err := h.service.SignUp(t.Context(), newCodeInput(getWrongCode(h.requestCode())), password)

	assert.ErrorIs(t, err, apperror.ErrInvalidCode)
}

func TestSignUpWithATakenEmailKeepsTheCodeValid(t *testing.T) {
	h := newHarness(t)
	h.CreatePatient(fixture.User{Email: email})
	code := h.requestCode()

	_, err := h.service.SignUp(t.Context(), newCodeInput(code), password)

	require.ErrorIs(t, err, apperror.ErrEmailTaken)
	assert.NoError(t, h.signInWithCode(code))
}

func TestUnknownEmailGivesInvalidCredentials(t *testing.T) {
	assert.ErrorIs(t, newHarness(t).logIn(password, address), apperror.ErrInvalidCredentials)
}

func TestUserWithoutAPasswordCannotLogIn(t *testing.T) {
	h := newHarness(t)
	h.CreatePatient(fixture.User{Email: email})

	assert.ErrorIs(t, h.logIn(password, address), apperror.ErrInvalidCredentials)
}

func TestPasswordBytesBeyondTheBcryptLimitCount(t *testing.T) {
	h := newHarness(t)
	prefix := strings.Repeat("ж", 63)
	h.signUp(prefix + "a")

	assert.NoError(t, h.logIn(prefix+"a", address))
	assert.ErrorIs(t, h.logIn(prefix+"b", address), apperror.ErrInvalidCredentials)
}

func TestPasswordMatchesInAnyUnicodeForm(t *testing.T) {
	h := newHarness(t)
	h.signUp("fjal\u00ebkalimi")

	assert.NoError(t, h.logIn("fjale\u0308kalimi", address))
}

func TestOneAddressGetsTenWrongPasswordsUnderConcurrency(t *testing.T) {
	h := newHarness(t)

	outcomes := fixture.CountOutcomes(13, func(int) error { return h.logIn("wrong", address) })

	assert.Equal(t, map[string]int{"invalid_credentials": 10, "rate_limited": 3}, outcomes)
}

// fillCounters sets the counters that one wrong password creates: first per address, then per email.
func (h *harness) fillCounters(addressCount, emailCount int) {
	require.ErrorIs(h.t, h.logIn("wrong", address), apperror.ErrInvalidCredentials)
	h.Exec(`UPDATE attempt_counters SET attempt_count = CASE WHEN expires_at = $1 THEN $2::int ELSE $3::int END`,
		fixture.Now.Add(15*time.Minute), addressCount, emailCount)
}

func TestLockedAddressDoesNotLockOutTheOwner(t *testing.T) {
	h := newHarness(t)
	h.signUp(password)
	h.fillCounters(10, 10)

	require.ErrorIs(t, h.logIn(password, address), apperror.ErrRateLimited)
	assert.NoError(t, h.logIn(password, otherAddress))
}

func TestOneEmailGetsAHundredWrongPasswordsAnHour(t *testing.T) {
	h := newHarness(t)
	h.fillCounters(1, 99)

	require.ErrorIs(t, h.logIn("wrong", otherAddress), apperror.ErrInvalidCredentials)
	assert.ErrorIs(t, h.logIn("wrong", otherAddress), apperror.ErrRateLimited)
}

func TestCorrectPasswordDoesNotCount(t *testing.T) {
	h := newHarness(t)
	h.signUp(password)
	h.fillCounters(9, 9)

	require.NoError(t, h.logIn(password, address))
	assert.NoError(t, h.logIn(password, address))
}

func TestResetReplacesThePassword(t *testing.T) {
	h := newHarness(t)
	h.signUp(password)

	_, err := h.service.ResetPassword(t.Context(), email, h.requestCode(), "new password")

	require.NoError(t, err)
	assert.ErrorIs(t, h.logIn(password, address), apperror.ErrInvalidCredentials)
	assert.NoError(t, h.logIn("new password", address))
}

func TestResetRevokesOtherSessions(t *testing.T) {
	h := newHarness(t)
	oldSession := h.signUp(password)

	newSession, err := h.service.ResetPassword(t.Context(), email, h.requestCode(), "new password")

	require.NoError(t, err)
	assert.ErrorIs(t, h.authenticate(oldSession.Token), apperror.ErrUnauthorized)
	assert.NoError(t, h.authenticate(newSession.Token))
}

func TestResetWithoutAnAccountKeepsTheCodeValid(t *testing.T) {
	h := newHarness(t)
	code := h.requestCode()

	_, err := h.service.ResetPassword(t.Context(), email, code, password)

	require.ErrorIs(t, err, apperror.ErrNotFound)
	assert.NoError(t, h.signInWithCode(code))
}

func TestChangePasswordNeedsTheCurrentPassword(t *testing.T) {
	h := newHarness(t)
	actor := h.getActor(h.signUp(password).Token)

	err := h.service.ChangePassword(t.Context(), actor, account.PasswordChange{
		CurrentPassword: "wrong", NewPassword: "new password",
	})

	fixture.RequireFieldError(t, err, "currentPassword", apperror.IncorrectPassword)
}

func TestChangePasswordRevokesOnlyOtherSessions(t *testing.T) {
	h := newHarness(t)
	token := h.signUp(password).Token
	actor := h.getActor(token)
	otherToken := h.issueToken(actor)

	err := h.service.ChangePassword(t.Context(), actor, account.PasswordChange{
		CurrentPassword: password, NewPassword: "new password",
	})

	require.NoError(t, err)
	assert.NoError(t, h.authenticate(token))
	assert.ErrorIs(t, h.authenticate(otherToken), apperror.ErrUnauthorized)
}

func TestUserWithoutAPasswordCanSetOne(t *testing.T) {
	h := newHarness(t)
	actor := h.CreatePatient(fixture.User{Email: email})

	require.NoError(t, h.service.ChangePassword(t.Context(), actor, account.PasswordChange{NewPassword: password}))

	assert.NoError(t, h.logIn(password, address))
}
