// Package apitest serves the real router to tests and validates each response against the contract.
package apitest

import (
	"bytes"
	"context"
	"log/slog"
	"net/http/httptest"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"vizita.app/server/internal/access"
	"vizita.app/server/internal/app"
	"vizita.app/server/internal/config"
	"vizita.app/server/internal/database/databasetest"
	"vizita.app/server/internal/fixture"
	"vizita.app/server/internal/mailer/mailertest"
)

const (
	waitTimeout  = 20 * time.Second
	pollInterval = 10 * time.Millisecond
)

// Server is one instance on a loopback port.
type Server struct {
	*fixture.Store
	App      *app.App
	URL      string
	Settings config.Server
	Mail     *mailertest.Recorder

	t    testing.TB
	logs *logBuffer
}

// Option changes the settings of a Server.
type Option func(*config.Server)

// NewServer starts an instance on a new database. Its workers do not run before StartWorkers.
func NewServer(t testing.TB, options ...Option) *Server {
	t.Helper()
	settings := config.Server{
		SMTP:            config.SMTP{From: "no-reply@example.com"},
		PublicURL:       "https://api.example.com",
		JWTSecret:       "0123456789abcdef0123456789abcdef",
		UploadDirectory: t.TempDir(),
	}
	for _, option := range options {
		option(&settings)
	}
	return startServer(t, fixture.NewStore(t), settings, &mailertest.Recorder{})
}

// AddInstance starts another instance that shares the database, clock, uploads and Mail of s.
func (s *Server) AddInstance() *Server {
	s.t.Helper()
	return startServer(s.t, s.Store, s.Settings, s.Mail)
}

func startServer(t testing.TB, store *fixture.Store, settings config.Server, mail *mailertest.Recorder) *Server {
	t.Helper()
	logs := &logBuffer{}
	instance, err := app.New(t.Context(), settings, app.Dependencies{
		Pool:   databasetest.Connect(t, store.DatabaseURL),
		Clock:  store.Clock,
		Sender: mail,
		Logger: slog.New(slog.NewJSONHandler(logs, &slog.HandlerOptions{Level: slog.LevelDebug})),
	})
	require.NoError(t, err)
	listener := httptest.NewServer(instance.Router)
	t.Cleanup(listener.Close)
	return &Server{Store: store, App: instance, URL: listener.URL, Settings: settings, Mail: mail, t: t, logs: logs}
}

// StartWorkers runs the search listener, live updates and the outbox until the test ends.
// It returns once the search index is loaded.
func (s *Server) StartWorkers() {
	s.t.Helper()
	ctx, cancel := context.WithCancel(s.t.Context())
	var group sync.WaitGroup
	group.Go(func() { s.App.Run(ctx) })
	s.t.Cleanup(func() {
		cancel()
		group.Wait()
	})
	require.Eventually(s.t, s.App.Handlers.Search.IsReady, waitTimeout, pollInterval, "search index is not ready")
}

// NewGuest returns a client without a token.
func (s *Server) NewGuest() *Client { return &Client{server: s} }

// SignIn opens a session for the user of actor and returns a client that acts as its membership.
func (s *Server) SignIn(actor access.Actor) *Client {
	s.t.Helper()
	token, err := s.App.Handlers.Accounts.IssueToken(s.t.Context(), s.Pool, actor.UserID)
	require.NoError(s.t, err)
	return s.NewGuest().WithToken(token).WithHeader("X-Membership-Id", actor.MembershipID.String())
}

// GetLogs returns the JSON lines that the instance has logged, at every level.
func (s *Server) GetLogs() string {
	s.logs.mutex.Lock()
	defer s.logs.mutex.Unlock()
	return s.logs.buffer.String()
}

type logBuffer struct {
	mutex  sync.Mutex
	buffer bytes.Buffer
}

func (l *logBuffer) Write(line []byte) (int, error) {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	return l.buffer.Write(line)
}
