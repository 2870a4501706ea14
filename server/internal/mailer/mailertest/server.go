// Package mailertest receives the email of tests, in memory or on a loopback SMTP server.
package mailertest

import (
	"io"
	"net"
	"slices"
	"sync"
	"testing"

	"github.com/emersion/go-smtp"
	"github.com/jordan-wright/email"
	"github.com/stretchr/testify/require"

	"vizita.app/server/internal/config"
)

// Server keeps the messages that it accepts.
type Server struct {
	// Settings point a sender at the server.
	Settings config.SMTP

	t          testing.TB
	smtpServer *smtp.Server

	mutex       sync.Mutex
	messages    []*email.Email
	refusalCode int
}

// NewServer starts a Server that stops when t ends.
func NewServer(t testing.TB) *Server {
	t.Helper()
	server := &Server{Settings: config.SMTP{Addr: "127.0.0.1:0", From: "Vizita <no-reply@vizita.test>"}, t: t}
	server.Start()
	t.Cleanup(func() { server.smtpServer.Close() })
	return server
}

// Start listens on the address of Settings. After Stop it keeps the address and the messages.
func (s *Server) Start() {
	s.t.Helper()
	listener, err := net.Listen("tcp", s.Settings.Addr)
	require.NoError(s.t, err)
	s.Settings.Addr = listener.Addr().String()
	s.smtpServer = smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) { return session{s}, nil }))
	go s.smtpServer.Serve(listener)
}

// Stop closes the listener and waits for the deliveries in progress.
func (s *Server) Stop() {
	s.t.Helper()
	require.NoError(s.t, s.smtpServer.Shutdown(s.t.Context()))
}

// SetRefusalCode makes the server answer each recipient with code. With 0 it accepts them.
func (s *Server) SetRefusalCode(code int) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.refusalCode = code
}

// ListMessages returns the accepted messages to address, oldest first.
func (s *Server) ListMessages(address string) []*email.Email {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return slices.DeleteFunc(slices.Clone(s.messages), func(message *email.Email) bool {
		return !slices.Contains(message.To, "<"+address+">")
	})
}

type session struct {
	server *Server
}

func (s session) Rcpt(to string, _ *smtp.RcptOptions) error {
	s.server.mutex.Lock()
	defer s.server.mutex.Unlock()
	if s.server.refusalCode != 0 {
		return &smtp.SMTPError{Code: s.server.refusalCode, Message: "cannot deliver to " + to}
	}
	return nil
}

func (s session) Data(body io.Reader) error {
	message, err := email.NewEmailFromReader(body)
	if err != nil {
		return err
	}
	s.server.mutex.Lock()
	defer s.server.mutex.Unlock()
	s.server.messages = append(s.server.messages, message)
	return nil
}

func (session) Mail(string, *smtp.MailOptions) error { return nil }
func (session) Reset()                               {}
func (session) Logout() error                        { return nil }
