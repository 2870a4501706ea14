//go:build unix

package faulttest

import (
	"net/http"
	"os"
	"os/exec"
	"syscall"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"vizita.app/server/internal/access"
	"vizita.app/server/internal/account"
	"vizita.app/server/internal/clock"
	"vizita.app/server/internal/fixture"
	"vizita.app/server/internal/localtime"
	"vizita.app/server/internal/mailer/mailertest"
)

const (
	jwtSecret = "0123456789abcdef0123456789abcdef"
	// openDayOffset puts every booking beyond the reminders and the cancellation deadline.
	openDayOffset = 3
)

// deployment is a scratch cluster, an SMTP server and an upload directory, with the instances that share them.
type deployment struct {
	t               *testing.T
	cluster         *cluster
	smtp            *mailertest.Server
	uploadDirectory string
	instances       []*instance
	// store is nil before migrate.
	store *fixture.Store
	// openDate is the first date on which the providers have hours.
	openDate localtime.Date
}

// instance is a `vizita serve` process. It keeps its address across restarts.
type instance struct {
	*process
	deployment *deployment
	address    string
	isKilled   bool
}

// newEmptyDeployment returns a deployment without tables or instances.
func newEmptyDeployment(t *testing.T) *deployment {
	t.Helper()
	return &deployment{
		t:               t,
		cluster:         startCluster(t),
		smtp:            mailertest.NewServer(t),
		uploadDirectory: t.TempDir(),
		openDate:        localtime.DateOf(time.Now()) + openDayOffset,
	}
}

func startDeployment(t *testing.T, instanceCount int) *deployment {
	t.Helper()
	d := newEmptyDeployment(t)
	d.migrate()
	for range instanceCount {
		d.addInstance()
	}
	return d
}

func (d *deployment) migrate() {
	d.t.Helper()
	runCommand(d.t, d.newCommand(vizitaPath, "migrate"))
	d.store = fixture.OpenStore(d.t, d.cluster.getURL())
}

// newCommand passes on only PATH, so that the caller's DATABASE_URL and PG* variables have no effect.
func (d *deployment) newCommand(path string, arguments ...string) *exec.Cmd {
	command := exec.Command(path, arguments...)
	command.Env = []string{
		"PATH=" + postgresDirectory + string(os.PathListSeparator) + os.Getenv("PATH"),
		"DATABASE_URL=" + d.cluster.getURL() + "&pool_max_conns=6",
		"UPLOAD_DIRECTORY=" + d.uploadDirectory,
		"JWT_SECRET=" + jwtSecret,
		"PUBLIC_URL=https://api.example.com",
		"SMTP_ADDR=" + d.smtp.Settings.Addr,
		"SMTP_FROM=" + d.smtp.Settings.From,
		"RATE_LIMIT_PER_MINUTE=0",
	}
	return command
}

func (d *deployment) addInstance() *instance {
	d.t.Helper()
	added := &instance{deployment: d, address: findFreeAddress(d.t).String()}
	added.start()
	d.instances = append(d.instances, added)
	return added
}

// start returns once the instance is ready.
func (i *instance) start() {
	command := i.deployment.newCommand(vizitaPath, "serve")
	command.Env = append(command.Env, "HTTP_ADDR="+i.address)
	i.process, i.isKilled = startProcess(i.deployment.t, command, syscall.SIGKILL), false
	i.waitForStatus("/readyz", http.StatusOK)
}

// waitForStatus fails at once if the process exits.
func (i *instance) waitForStatus(path string, expectedStatus int) {
	i.t.Helper()
	i.waitUntilReady(func() bool {
		received, err := send(i.t.Context(), i.address, call{path: path})
		return err == nil && received.status == expectedStatus
	})
}

// createProvider inserts a provider who works from 09:00 to 17:00 on the weekday of openDate only,
// so that the bookings on that date decide the next free slot.
func (d *deployment) createProvider() uuid.UUID {
	d.t.Helper()
	providerID := d.store.CreateProvider(fixture.Provider{})
	d.store.Exec(`
		DELETE FROM weekly_hours
		WHERE provider_id = $1 AND weekday <> extract(dow FROM $2::date)`,
		providerID, d.openDate)
	return providerID
}

// getSlotStart returns the start of one of the half-hour slots on openDate.
func (d *deployment) getSlotStart(slotIndex int) time.Time {
	return d.openDate.At(localtime.NewTimeOfDay(9, 0)).Add(time.Duration(slotIndex) * 30 * time.Minute).UTC()
}

func (d *deployment) issueToken(actor access.Actor) string {
	d.t.Helper()
	accounts := account.NewService(d.store.Pool, clock.System{}, nil, nil, jwtSecret)
	token, err := accounts.IssueToken(d.t.Context(), d.store.Pool, actor.UserID)
	require.NoError(d.t, err)
	return token
}

// waitForRow polls until sql selects a row.
func (d *deployment) waitForRow(description, sql string, args ...any) {
	d.t.Helper()
	waitUntil(d.t, description, func() bool {
		return d.store.Pool.QueryRow(d.t.Context(), sql, args...).Scan() == nil
	})
}
