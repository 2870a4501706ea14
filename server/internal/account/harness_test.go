package account_test

import (
	"regexp"
	"testing"

	"github.com/stretchr/testify/require"

	"vizita.app/server/internal/access"
	"vizita.app/server/internal/account"
	"vizita.app/server/internal/fixture"
	"vizita.app/server/internal/mailer/mailertest"
	"vizita.app/server/internal/photo"
)

const (
	email        = "ana@example.com"
	password     = "correct horse"
	address      = "192.0.2.1"
	otherAddress = "192.0.2.2"
	jwtSecret    = "0123456789abcdef0123456789abcdef"
)

var codePattern = regexp.MustCompile(`\b\d{6}\b`)

type harness struct {
	*fixture.Store
	service         *account.Service
	mail            *mailertest.Recorder
	uploadDirectory string
	t               *testing.T
}

func newHarness(t *testing.T) *harness {
	t.Helper()
	store, mail, uploadDirectory := fixture.NewStore(t), &mailertest.Recorder{}, t.TempDir()
	service := account.NewService(store.Pool, store.Clock, mail, photo.NewStore(uploadDirectory), jwtSecret)
	service.UseMinimumHashCost()
	return &harness{Store: store, service: service, mail: mail, uploadDirectory: uploadDirectory, t: t}
}

// requestCode returns a new code for email.
func (h *harness) requestCode() string {
	h.t.Helper()
	require.NoError(h.t, h.service.RequestCode(h.t.Context(), email, "en", address))
	messages := h.mail.ListMessages(email)
	return codePattern.FindString(messages[len(messages)-1].Text)
}

func newCodeInput(code string) account.CodeInput {
	return account.CodeInput{Email: email, Code: code, DisplayName: "Ana Gashi", Language: "en"}
}

func getWrongCode(code string) string {
	if code == "000000" {
		return "000001"
	}
	return "000000"
}

func (h *harness) signUp(password string) account.Session {
	h.t.Helper()
	session, err := h.service.SignUp(h.t.Context(), newCodeInput(h.requestCode()), password)
	require.NoError(h.t, err)
	return session
}

func (h *harness) signInWithCode(code string) error {
	_, err := h.service.SignInWithCode(h.t.Context(), newCodeInput(code))
	return err
}

func (h *harness) logIn(password, clientAddress string) error {
	_, err := h.service.LogIn(h.t.Context(), email, password, clientAddress)
	return err
}

func (h *harness) authenticate(token string) error {
	_, err := h.service.Authenticate(h.t.Context(), token, nil)
	return err
}

func (h *harness) getActor(token string) access.Actor {
	h.t.Helper()
	actor, err := h.service.Authenticate(h.t.Context(), token, nil)
	require.NoError(h.t, err)
	return actor
}

func (h *harness) issueToken(actor access.Actor) string {
	h.t.Helper()
	token, err := h.service.IssueToken(h.t.Context(), h.Pool, actor.UserID)
	require.NoError(h.t, err)
	return token
}

func (h *harness) countRows(table string) int {
	return fixture.QueryValue[int](h.Store, "SELECT count(*) FROM "+table)
}
