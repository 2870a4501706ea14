package mailer

import (
	"crypto/tls"
	"crypto/x509"
	"io"
	"net"
	"net/http/httptest"
	"testing"

	"github.com/emersion/go-sasl"
	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"vizita.app/server/internal/config"
)

// relay is an SMTP server on loopback that accepts mail only after AUTH, and AUTH only over TLS.
// Its certificate names example.com, which no test resolves or dials.
type relay struct {
	t         *testing.T
	tlsConfig *tls.Config
	rootCAs   *x509.CertPool
	bodies    chan string
}

func newRelay(t *testing.T) *relay {
	certificateSource := httptest.NewTLSServer(nil)
	defer certificateSource.Close()
	rootCAs := x509.NewCertPool()
	rootCAs.AddCert(certificateSource.Certificate())
	tlsConfig := &tls.Config{Certificates: certificateSource.TLS.Certificates}
	return &relay{t: t, tlsConfig: tlsConfig, rootCAs: rootCAs, bodies: make(chan string, 1)}
}

// deliver sends one message to r with a sender that is configured for address.
func (r *relay) deliver(address, password string) error {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(r.t, err)
	if address == "example.com:"+implicitTLSPort {
		listener = tls.NewListener(listener, r.tlsConfig)
	}
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) { return &relaySession{relay: r}, nil }))
	server.TLSConfig = r.tlsConfig
	go server.Serve(listener)
	defer server.Close()
	conn, err := net.Dial("tcp", listener.Addr().String())
	require.NoError(r.t, err)
	defer conn.Close()

	sender := SMTPSender{settings: config.SMTP{Addr: address, Username: "vizita", Password: password}, rootCAs: r.rootCAs}
	return sender.deliver(conn, "no-reply@vizita.test", "ana@example.com", []byte("Hello\r\n"))
}

type relaySession struct {
	relay           *relay
	isAuthenticated bool
}

func (s *relaySession) AuthMechanisms() []string { return []string{sasl.Plain} }

func (s *relaySession) Auth(string) (sasl.Server, error) {
	return sasl.NewPlainServer(func(_, username, password string) error {
		if s.isAuthenticated = username == "vizita" && password == "secret"; !s.isAuthenticated {
			return smtp.ErrAuthFailed
		}
		return nil
	}), nil
}

func (s *relaySession) Mail(string, *smtp.MailOptions) error {
	if !s.isAuthenticated {
		return smtp.ErrAuthRequired
	}
	return nil
}

func (s *relaySession) Data(reader io.Reader) error {
	body, err := io.ReadAll(reader)
	s.relay.bodies <- string(body)
	return err
}

func (*relaySession) Rcpt(string, *smtp.RcptOptions) error { return nil }
func (*relaySession) Reset()                               {}
func (*relaySession) Logout() error                        { return nil }

func TestSenderAuthenticatesOverTLS(t *testing.T) {
	for name, address := range map[string]string{"STARTTLS": "example.com:587", "implicit": "example.com:465"} {
		t.Run(name, func(t *testing.T) {
			relay := newRelay(t)

			require.NoError(t, relay.deliver(address, "secret"))

			assert.Equal(t, "Hello\r\n", <-relay.bodies)
		})
	}
}

func TestWrongPasswordIsNotAPermanentRejection(t *testing.T) {
	err := newRelay(t).deliver("example.com:587", "wrong")

	assert.ErrorContains(t, err, "SMTP AUTH")
	assert.NotErrorIs(t, err, ErrRejected)
}

func TestServerWithoutStartTLSReceivesNoMail(t *testing.T) {
	relay := newRelay(t)
	relay.tlsConfig = nil

	assert.ErrorContains(t, relay.deliver("example.com:587", "secret"), "SMTP STARTTLS")
	assert.Empty(t, relay.bodies)
}

func TestCertificateOfAnotherHostIsRefused(t *testing.T) {
	err := newRelay(t).deliver("mail.vizita.test:587", "secret")

	assert.ErrorAs(t, err, new(x509.HostnameError))
}

func TestOnlyLoopbackAndImplicitTLSSkipStartTLS(t *testing.T) {
	assert.True(t, requiresStartTLS("smtp.example.com", "587"))
	assert.False(t, requiresStartTLS("smtp.example.com", "465"))
	assert.False(t, requiresStartTLS("127.0.0.1", "25"))
	assert.False(t, requiresStartTLS("localhost", "25"))
}
