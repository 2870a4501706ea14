package main

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"vizita.app/server/internal/fixture"
)

// newStoreWithUser also sets the environment of serve, which the users commands read but do not connect to.
func newStoreWithUser(t *testing.T) *fixture.Store {
	t.Setenv("HTTP_ADDR", "127.0.0.1:0")
	t.Setenv("PUBLIC_URL", "https://api.example.com")
	t.Setenv("JWT_SECRET", strings.Repeat("x", 32))
	t.Setenv("SMTP_ADDR", "127.0.0.1:0")
	t.Setenv("SMTP_FROM", "no-reply@example.com")
	t.Setenv("UPLOAD_DIRECTORY", t.TempDir())
	store := fixture.NewStore(t)
	store.CreatePatient(fixture.User{Email: "ana@example.com"})
	return store
}

func TestUsersDeleteDeletesAfterConfirmation(t *testing.T) {
	store := newStoreWithUser(t)

	require.NoError(t, runConsole(t, store, "y\n", "users", "delete", "Ana@Example.com").err)

	assert.Zero(t, fixture.QueryValue[int](store, `SELECT count(*) FROM users`))
}

func TestUsersDeleteKeepsTheAccountWithoutConfirmation(t *testing.T) {
	store := newStoreWithUser(t)

	assert.ErrorIs(t, runConsole(t, store, "", "users", "delete", "ana@example.com").err, errNotConfirmed)

	assert.Equal(t, 1, fixture.QueryValue[int](store, `SELECT count(*) FROM users`))
}

func TestUsersDeleteNamesAnUnknownEmail(t *testing.T) {
	result := runConsole(t, newStoreWithUser(t), "", "users", "delete", "dren@example.com", "--yes")

	assert.EqualError(t, result.err, `no account has the email "dren@example.com"`)
}
