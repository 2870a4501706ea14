// Package databasetest gives each test a migrated database of its own on the server at DATABASE_URL.
package databasetest

import (
	"cmp"
	"context"
	"database/sql"
	"net/url"
	"os"
	"testing"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/peterldowns/pgtestdb"
	"github.com/peterldowns/pgtestdb/migrators/common"
	"github.com/stretchr/testify/require"

	"vizita.app/server/internal/database"
	"vizita.app/server/migrations"
)

const defaultServerURL = "postgres://postgres@127.0.0.1:5432/postgres?sslmode=disable"

// PostgreSQL allows 100 connections by default, and test packages run in parallel.
const poolOptions = "pool_max_conns=4"

// NewURL creates a database that is dropped when t ends, and returns its address.
func NewURL(t testing.TB) string {
	t.Helper()
	server, err := url.Parse(cmp.Or(os.Getenv("DATABASE_URL"), defaultServerURL))
	require.NoError(t, err)
	password, _ := server.User.Password()
	config := pgtestdb.Custom(t, pgtestdb.Config{
		DriverName:                "pgx",
		Host:                      server.Hostname(),
		Port:                      cmp.Or(server.Port(), "5432"),
		User:                      server.User.Username(),
		Password:                  password,
		Database:                  "postgres",
		Options:                   cmp.Or(server.RawQuery, "sslmode=prefer"),
		ForceTerminateConnections: true,
	}, migrator{})
	return config.URL() + "&" + poolOptions
}

// NewPool returns a pool on a database from NewURL.
func NewPool(t testing.TB) *pgxpool.Pool {
	t.Helper()
	return Connect(t, NewURL(t))
}

// Connect opens a pool on databaseURL that is closed when t ends.
func Connect(t testing.TB, databaseURL string) *pgxpool.Pool {
	t.Helper()
	pool, err := database.Connect(t.Context(), databaseURL, 0)
	require.NoError(t, err)
	t.Cleanup(pool.Close)
	return pool
}

type migrator struct{}

func (migrator) Hash() (string, error) { return common.HashDirs(migrations.Files, "*.sql", ".") }

func (migrator) Migrate(_ context.Context, _ *sql.DB, config pgtestdb.Config) error {
	// Migrate closes its argument, and pgtestdb still needs its own handle.
	db, err := config.Connect()
	if err != nil {
		return err
	}
	return database.Migrate(db)
}
