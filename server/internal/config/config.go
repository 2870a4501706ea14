// Package config reads and validates the environment variables.
package config

import (
	"bytes"
	"errors"
	"fmt"
	"net"
	"net/mail"
	"net/netip"
	"net/url"
	"reflect"
	"time"

	"github.com/caarlos0/env/v11"
)

const minJWTSecretBytes = 32

// Database is the configuration that every command needs.
type Database struct {
	URL string `env:"DATABASE_URL,notEmpty"`
}

// SMTP is the configuration of the mail server.
type SMTP struct {
	Addr     string `env:"SMTP_ADDR,notEmpty"`
	From     string `env:"SMTP_FROM,notEmpty"`
	Username string `env:"SMTP_USERNAME"`
	Password string `env:"SMTP_PASSWORD"`
}

// Server is the configuration of `vizita serve`.
type Server struct {
	Database Database
	SMTP     SMTP

	HTTPAddr        string `env:"HTTP_ADDR,notEmpty"`
	PublicURL       string `env:"PUBLIC_URL,notEmpty"`
	JWTSecret       string `env:"JWT_SECRET,notEmpty"`
	UploadDirectory string `env:"UPLOAD_DIRECTORY,notEmpty"`

	// PrivacyContact names the operator in the privacy notice. It defaults to SMTP.From.
	PrivacyContact string `env:"PRIVACY_CONTACT"`
	// MetricsAddr is empty when metrics are not served.
	MetricsAddr    string      `env:"METRICS_ADDR"`
	TrustedProxies []IPNetwork `env:"TRUSTED_PROXIES"`
	// RateLimitPerMinute applies per client address; 0 disables it.
	// The default leaves room for many phones behind one carrier address.
	RateLimitPerMinute int           `env:"RATE_LIMIT_PER_MINUTE" envDefault:"3000"`
	StatementTimeout   time.Duration `env:"STATEMENT_TIMEOUT" envDefault:"10s"`
}

// IPNetwork is a CIDR prefix or a single address.
type IPNetwork struct {
	netip.Prefix
}

// UnmarshalText implements encoding.TextUnmarshaler.
func (n *IPNetwork) UnmarshalText(text []byte) error {
	text = bytes.TrimSpace(text)
	if address, err := netip.ParseAddr(string(text)); err == nil {
		n.Prefix = netip.PrefixFrom(address, address.BitLen())
		return nil
	}
	return n.Prefix.UnmarshalText(text)
}

// LoadDatabase reads Database from the environment.
func LoadDatabase() (Database, error) { return env.ParseAs[Database]() }

// LoadServer reads Server from the environment. Each error names its variable.
func LoadServer() (Server, error) {
	server, err := env.ParseAs[Server]()
	if err != nil {
		return Server{}, nameVariable(err)
	}
	return server, server.validate()
}

func (s Server) validate() error {
	var problems []error
	if len(s.JWTSecret) < minJWTSecretBytes {
		problems = append(problems, fmt.Errorf("JWT_SECRET must have at least %d bytes", minJWTSecretBytes))
	}
	if _, _, err := net.SplitHostPort(s.HTTPAddr); err != nil {
		problems = append(problems, fmt.Errorf("HTTP_ADDR must be host:port: %w", err))
	}
	if _, _, err := net.SplitHostPort(s.SMTP.Addr); err != nil {
		problems = append(problems, fmt.Errorf("SMTP_ADDR must be host:port: %w", err))
	}
	if _, err := mail.ParseAddress(s.SMTP.From); err != nil {
		problems = append(problems, fmt.Errorf("SMTP_FROM must be an email address: %w", err))
	}
	if parsed, err := url.Parse(s.PublicURL); err != nil || parsed.Scheme == "" || parsed.Host == "" {
		problems = append(problems, fmt.Errorf("PUBLIC_URL must be an absolute URL, got %q", s.PublicURL))
	}
	if s.RateLimitPerMinute < 0 {
		problems = append(problems, errors.New("RATE_LIMIT_PER_MINUTE must not be negative"))
	}
	if s.StatementTimeout < 0 {
		problems = append(problems, errors.New("STATEMENT_TIMEOUT must not be negative"))
	}
	if (s.SMTP.Username == "") != (s.SMTP.Password == "") {
		problems = append(problems, errors.New("SMTP_USERNAME and SMTP_PASSWORD must be set together"))
	}
	return errors.Join(problems...)
}

// nameVariable adds the variable's name to an env.ParseError, which names only the struct field.
func nameVariable(err error) error {
	parseError, ok := errors.AsType[env.ParseError](err)
	if !ok {
		return err
	}
	field, _ := reflect.TypeFor[Server]().FieldByName(parseError.Name)
	return fmt.Errorf("%s is invalid: %w", field.Tag.Get("env"), parseError.Err)
}
