package mailer

import (
	"bytes"
	"context"
	"crypto/tls"
	"crypto/x509"
	"errors"
	"fmt"
	"net"
	"net/mail"
	"net/smtp"
	"net/textproto"
	"strings"
	"time"

	"github.com/jordan-wright/email"

	"vizita.app/server/internal/config"
)

// SendTimeout bounds one delivery, from dialling to the server's last reply.
const SendTimeout = 20 * time.Second

const (
	implicitTLSPort            = "465"
	codeAuthenticationRequired = 530
)

// SMTPSender delivers each Message over a new SMTP connection. It requires TLS unless the host is loopback.
type SMTPSender struct {
	settings config.SMTP
	// rootCAs is nil for the certificate authorities of the system.
	rootCAs *x509.CertPool
}

// NewSMTPSender returns an SMTPSender.
func NewSMTPSender(settings config.SMTP) *SMTPSender { return &SMTPSender{settings: settings} }

// Send implements Sender. Its error never contains the recipient's address.
func (s *SMTPSender) Send(ctx context.Context, message Message) error {
	from, err := mail.ParseAddress(s.settings.From)
	if err != nil {
		return fmt.Errorf("parse SMTP_FROM: %w", err)
	}
	body, err := encodeMessage(from, message)
	if err != nil {
		return err
	}

	ctx, cancel := context.WithTimeout(ctx, SendTimeout)
	defer cancel()
	conn, err := new(net.Dialer).DialContext(ctx, "tcp", s.settings.Addr)
	if err != nil {
		return fmt.Errorf("connect to SMTP_ADDR: %w", err)
	}
	// net/smtp takes no context, so the end of ctx closes the connection under it.
	context.AfterFunc(ctx, func() { conn.Close() })

	return s.deliver(conn, from.Address, message.To, body)
}

func (s *SMTPSender) deliver(conn net.Conn, from, to string, body []byte) error {
	client, err := s.startSession(conn)
	if err != nil {
		return err
	}
	if err := client.Mail(from); err != nil {
		return fmt.Errorf("SMTP MAIL: %w", err)
	}
	if err := client.Rcpt(to); err != nil {
		return classifyReply("RCPT", err)
	}
	if err := writeBody(client, body); err != nil {
		return classifyReply("DATA", err)
	}
	// The server has accepted the message: reporting a failed QUIT would cause a duplicate.
	_ = client.Quit()
	return nil
}

// startSession greets the server, secures the connection and authenticates.
func (s *SMTPSender) startSession(conn net.Conn) (*smtp.Client, error) {
	host, port, err := net.SplitHostPort(s.settings.Addr)
	if err != nil {
		return nil, fmt.Errorf("parse SMTP_ADDR: %w", err)
	}
	tlsConfig := &tls.Config{ServerName: host, RootCAs: s.rootCAs}
	if port == implicitTLSPort {
		conn = tls.Client(conn, tlsConfig)
	}
	client, err := smtp.NewClient(conn, host)
	if err != nil {
		return nil, fmt.Errorf("SMTP greeting: %w", err)
	}
	if requiresStartTLS(host, port) {
		if err := client.StartTLS(tlsConfig); err != nil {
			return nil, fmt.Errorf("SMTP STARTTLS: %w", err)
		}
	}
	if s.settings.Username != "" {
		if err := client.Auth(smtp.PlainAuth("", s.settings.Username, s.settings.Password, host)); err != nil {
			return nil, fmt.Errorf("SMTP AUTH: %w", err)
		}
	}
	return client, nil
}

func requiresStartTLS(host, port string) bool {
	isLoopback := host == "localhost" || net.ParseIP(host).IsLoopback()
	return port != implicitTLSPort && !isLoopback
}

func writeBody(client *smtp.Client, body []byte) error {
	writer, err := client.Data()
	if err != nil {
		return err
	}
	if _, err := writer.Write(body); err != nil {
		return err
	}
	return writer.Close()
}

// classifyReply keeps only the code of a refusal, because its text may quote the recipient's address.
func classifyReply(command string, err error) error {
	reply, isReply := errors.AsType[*textproto.Error](err)
	switch {
	case !isReply:
		return fmt.Errorf("SMTP %s: %w", command, err)
	case reply.Code >= 500 && reply.Code != codeAuthenticationRequired:
		return fmt.Errorf("SMTP %s: reply %d: %w", command, reply.Code, ErrRejected)
	default:
		return fmt.Errorf("SMTP %s: reply %d", command, reply.Code)
	}
}

func encodeMessage(from *mail.Address, message Message) ([]byte, error) {
	if _, err := mail.ParseAddress(message.To); err != nil {
		return nil, fmt.Errorf("invalid recipient: %w", ErrRejected)
	}
	encoded := email.NewEmail()
	encoded.From = from.String()
	encoded.To = []string{message.To}
	encoded.Subject = message.Subject
	encoded.Text = []byte(message.Text)
	encoded.HTML = []byte(message.HTML)
	encoded.Headers.Set("Auto-Submitted", "auto-generated")
	if message.ID != "" {
		domain := from.Address[strings.LastIndex(from.Address, "@")+1:]
		encoded.Headers.Set("Message-Id", "<"+message.ID+"@"+domain+">")
	}
	for _, attachment := range message.Attachments {
		_, err := encoded.Attach(bytes.NewReader(attachment.Content), attachment.Filename, attachment.ContentType)
		if err != nil {
			return nil, fmt.Errorf("attach %s: %w", attachment.Filename, err)
		}
	}
	return encoded.Bytes()
}
