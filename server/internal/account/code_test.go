package account_test

import (
	"errors"
	"fmt"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"vizita.app/server/internal/account"
	"vizita.app/server/internal/apperror"
	"vizita.app/server/internal/fixture"
)

func TestRequestingACodeCreatesNoUser(t *testing.T) {
	h := newHarness(t)

	h.requestCode()

	assert.Zero(t, h.countRows("users"))
}

func TestCodeIsMailedInTheRequestedLanguage(t *testing.T) {
	h := newHarness(t)

	require.NoError(t, h.service.RequestCode(t.Context(), " Ana@Example.com ", "sq", address))

	assert.Equal(t, "Kodi juaj për Vizita", h.mail.ListMessages(email)[0].Subject)
}

func TestCodeIsHashedAtRest(t *testing.T) {
	h := newHarness(t)

	code := h.requestCode()

	assert.NotContains(t, fixture.QueryValue[string](h.Store, "SELECT code_hash FROM email_codes"), code)
}

func TestEmailWithAHeaderIsRefused(t *testing.T) {
	err := newHarness(t).service.RequestCode(t.Context(), "ana@example.com\r\nBcc: x@example.com", "en", address)

	fixture.RequireFieldError(t, err, "email", apperror.InvalidEmail)
}

func TestCodeWorksOnceUnderConcurrentUse(t *testing.T) {
	h := newHarness(t)
	code := h.requestCode()

	outcomes := fixture.CountOutcomes(8, func(int) error { return h.signInWithCode(code) })

	assert.Equal(t, map[string]int{"ok": 1, "invalid_code": 7}, outcomes)
}

func TestCodeIsValidUntilTenMinutesHavePassed(t *testing.T) {
	h := newHarness(t)
	code := h.requestCode()
	h.Clock.Advance(10*time.Minute - time.Second)

	assert.NoError(t, h.signInWithCode(code))
}

func TestCodeExpiresAfterTenMinutes(t *testing.T) {
	h := newHarness(t)
	code := h.requestCode()
	h.Clock.Advance(10 * time.Minute)

	assert.ErrorIs(t, h.signInWithCode(code), apperror.ErrInvalidCode)
}

func TestCodeStaysValidAfterFourWrongAttempts(t *testing.T) {
	h := newHarness(t)
	code := h.requestCode()
	fixture.CountOutcomes(4, func(int) error { return h.signInWithCode(getWrongCode(code)) })

	assert.NoError(t, h.signInWithCode(code))
}

func TestFiveWrongAttemptsInvalidateTheCode(t *testing.T) {
	h := newHarness(t)
	code := h.requestCode()
	fixture.CountOutcomes(5, func(int) error { return h.signInWithCode(getWrongCode(code)) })

	assert.ErrorIs(t, h.signInWithCode(code), apperror.ErrInvalidCode)
}

func TestCodeOfAnotherEmailIsRefused(t *testing.T) {
	h := newHarness(t)
	input := newCodeInput(h.requestCode())
	input.Email = "other@example.com"

	_, err := h.service.SignInWithCode(t.Context(), input)

	assert.ErrorIs(t, err, apperror.ErrInvalidCode)
}

func TestMissingDisplayNameKeepsTheCodeValid(t *testing.T) {
	h := newHarness(t)
	code := h.requestCode()

	_, err := h.service.SignInWithCode(t.Context(), account.CodeInput{Email: email, Code: code})

	require.ErrorIs(t, err, apperror.ErrDisplayNameRequired)
	assert.NoError(t, h.signInWithCode(code))
}

func TestOneAddressGetsFiveCodesAnHourUnderConcurrency(t *testing.T) {
	h := newHarness(t)

	outcomes := fixture.CountOutcomes(8, func(int) error { return h.service.RequestCode(t.Context(), email, "en", address) })

	assert.Equal(t, map[string]int{"ok": 5, "rate_limited": 3}, outcomes)
}

func TestCodeLimitResetsAfterAnHour(t *testing.T) {
	h := newHarness(t)
	fixture.CountOutcomes(5, func(int) error { return h.service.RequestCode(t.Context(), email, "en", address) })
	h.Clock.Advance(time.Hour)

	assert.NoError(t, h.service.RequestCode(t.Context(), email, "en", address))
}

func TestOneAddressCannotExhaustTheCodesOfAnEmail(t *testing.T) {
	h := newHarness(t)
	fixture.CountOutcomes(25, func(int) error { return h.service.RequestCode(t.Context(), email, "en", otherAddress) })

	assert.NoError(t, h.service.RequestCode(t.Context(), email, "en", address))
}

func TestOneEmailGetsTwentyCodesADay(t *testing.T) {
	h := newHarness(t)
	for index := range 20 {
		require.NoError(t, h.service.RequestCode(t.Context(), email, "en", fmt.Sprint("198.51.100.", index)))
	}

	err := h.service.RequestCode(t.Context(), email, "en", address)

	assert.Equal(t, apperror.NewRateLimitError(24*time.Hour), err)
}

func TestMailOutageDoesNotCountTowardTheCodeLimit(t *testing.T) {
	h := newHarness(t)
	h.mail.SetError(errors.New("connection refused"))

	for range 6 {
		assert.ErrorIs(t, h.service.RequestCode(t.Context(), email, "en", address), apperror.ErrUnavailable)
	}
}
