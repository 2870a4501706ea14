package securitytest

import (
	"net/http"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"

	"vizita.app/server/internal/apitest"
	"vizita.app/server/internal/database/databasetest"
	"vizita.app/server/internal/fixture"
)

// blockDatabase ends the connections to the test's own database and refuses new ones until unblock is called.
func blockDatabase(t *testing.T, server *apitest.Server) (unblock func()) {
	name := server.Pool.Config().ConnConfig.Database
	// PostgreSQL does not let a session block the database that it is connected to.
	outsider := databasetest.NewPool(t)
	execute := func(sql string, args ...any) {
		_, err := outsider.Exec(t.Context(), sql, args...)
		require.NoError(t, err)
	}
	alterDatabase := "ALTER DATABASE " + pgx.Identifier{name}.Sanitize()
	execute(alterDatabase + " CONNECTION LIMIT 0")
	execute(`SELECT pg_terminate_backend(pid, 10000) FROM pg_stat_activity WHERE datname = $1 AND usename = current_user`, name)
	return func() { execute(alterDatabase + " CONNECTION LIMIT -1") }
}

func TestCallsGive503DuringADatabaseOutageAndSucceedAfterIt(t *testing.T) {
	server := apitest.NewServer(t)
	client := server.SignIn(server.CreatePatient(fixture.User{}))
	client.Get("/me").RequireStatus(http.StatusOK)

	unblock := blockDatabase(t, server)
	client.Get("/me").RequireProblem(http.StatusServiceUnavailable, "unavailable")
	client.Get("/me").RequireProblem(http.StatusServiceUnavailable, "unavailable")

	unblock()
	client.Get("/me").RequireStatus(http.StatusOK)
}

func TestDatabaseOutageFailsReadinessButNotLiveness(t *testing.T) {
	server := startServer(t)

	blockDatabase(t, server)

	server.NewGuest().Get("/readyz").RequireStatus(http.StatusServiceUnavailable)
	server.NewGuest().Get("/healthz").RequireStatus(http.StatusOK)
}
