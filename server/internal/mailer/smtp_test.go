package mailer_test

import (
	"context"
	"errors"
	"net"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"vizita.app/server/internal/config"
	"vizita.app/server/internal/mailer"
	"vizita.app/server/internal/mailer/mailertest"
)

var sampleMessage = mailer.Message{ID: "42", To: "ana@example.com", Subject: "Kërkesë e re", Text: "Çela", HTML: "<p>Çela</p>"}

func TestSendDeliversTextAndHTML(t *testing.T) {
	server := mailertest.NewServer(t)

	require.NoError(t, mailer.NewSMTPSender(server.Settings).Send(t.Context(), sampleMessage))

	received := server.ListMessages("ana@example.com")
	require.Len(t, received, 1)
	assert.Equal(t, "Kërkesë e re", received[0].Subject)
	assert.Equal(t, "Çela", string(received[0].Text))
	assert.Equal(t, "<p>Çela</p>", string(received[0].HTML))
	assert.Equal(t, "<42@vizita.test>", received[0].Headers.Get("Message-Id"))
}

func TestLineBreakInSubjectAddsNoHeader(t *testing.T) {
	server := mailertest.NewServer(t)
	message := sampleMessage
	message.Subject = "Hello\r\nX-Extra: 1"

	require.NoError(t, mailer.NewSMTPSender(server.Settings).Send(t.Context(), message))

	assert.Empty(t, server.ListMessages("ana@example.com")[0].Headers.Get("X-Extra"))
}

func TestOnlyAPermanentRefusalIsErrRejected(t *testing.T) {
	server := mailertest.NewServer(t)
	for code, isRejected := range map[int]bool{451: false, 530: false, 550: true} {
		server.SetRefusalCode(code)

		err := mailer.NewSMTPSender(server.Settings).Send(t.Context(), sampleMessage)

		require.Error(t, err)
		assert.Equal(t, isRejected, errors.Is(err, mailer.ErrRejected), "reply %d", code)
	}
}

func TestRefusalOmitsTheRecipient(t *testing.T) {
	server := mailertest.NewServer(t)
	server.SetRefusalCode(550)

	err := mailer.NewSMTPSender(server.Settings).Send(t.Context(), sampleMessage)

	require.Error(t, err)
	assert.NotContains(t, err.Error(), "ana@example.com")
}

func TestSendToAnUnresponsiveServerEndsWithItsContext(t *testing.T) {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	defer listener.Close()
	ctx, cancel := context.WithCancel(t.Context())
	sender := mailer.NewSMTPSender(config.SMTP{Addr: listener.Addr().String(), From: "no-reply@vizita.test"})
	result := make(chan error)
	go func() { result <- sender.Send(ctx, sampleMessage) }()
	conn, err := listener.Accept()
	require.NoError(t, err)
	defer conn.Close()

	cancel()

	assert.Error(t, <-result)
}
