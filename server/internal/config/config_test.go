package config_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"vizita.app/server/internal/config"
)

func setValidEnvironment(t *testing.T) {
	t.Setenv("DATABASE_URL", "postgres://127.0.0.1/vizita")
	t.Setenv("HTTP_ADDR", "127.0.0.1:8080")
	t.Setenv("PUBLIC_URL", "https://api.example.com")
	t.Setenv("JWT_SECRET", "0123456789abcdef0123456789abcdef")
	t.Setenv("SMTP_ADDR", "127.0.0.1:1025")
	t.Setenv("SMTP_FROM", "Vizita <no-reply@example.com>")
	t.Setenv("UPLOAD_DIRECTORY", t.TempDir())
}

func TestLoadServerNamesTheInvalidVariable(t *testing.T) {
	for name, value := range map[string]string{
		"DATABASE_URL":          "",
		"HTTP_ADDR":             "8080",
		"PUBLIC_URL":            "example.com",
		"JWT_SECRET":            "short",
		"SMTP_FROM":             "Vizita",
		"SMTP_PASSWORD":         "without a username",
		"STATEMENT_TIMEOUT":     "-1s",
		"TRUSTED_PROXIES":       "proxy",
		"RATE_LIMIT_PER_MINUTE": "many",
	} {
		t.Run(name, func(t *testing.T) {
			setValidEnvironment(t)
			t.Setenv(name, value)

			_, err := config.LoadServer()

			assert.ErrorContains(t, err, name)
		})
	}
}

func TestTrustedProxiesAcceptAddressesAndPrefixes(t *testing.T) {
	setValidEnvironment(t)
	t.Setenv("TRUSTED_PROXIES", "127.0.0.1, 127.1.0.0/16")

	server, err := config.LoadServer()

	require.NoError(t, err)
	assert.Equal(t, "127.0.0.1/32", server.TrustedProxies[0].String())
	assert.Equal(t, "127.1.0.0/16", server.TrustedProxies[1].String())
}
