package live

import (
	"bufio"
	"context"
	"net"
	"net/http"
	"net/http/httptest"
	"testing"
	"testing/synctest"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestClientWithAFullQueueIsDropped(t *testing.T) {
	stalled := newSocket(nil)
	for range queueCapacity {
		stalled.send(event{Topic: topicAppointments})
	}
	assert.Zero(t, stalled.closeCode)

	stalled.send(event{Topic: topicAppointments})

	assert.Equal(t, websocket.CloseTryAgainLater, stalled.closeCode)
}

// pipeWriter is a ResponseWriter that hands over an in-memory connection.
type pipeWriter struct {
	http.ResponseWriter
	conn net.Conn
}

func (w pipeWriter) Hijack() (net.Conn, *bufio.ReadWriter, error) {
	return w.conn, bufio.NewReadWriter(bufio.NewReader(w.conn), bufio.NewWriter(w.conn)), nil
}

// connectInMemory returns the client of a socket without a network, so that synctest controls its deadlines.
func connectInMemory(t *testing.T) *websocket.Conn {
	serverEnd, clientEnd := net.Pipe()
	t.Cleanup(func() { clientEnd.Close() })
	go func() {
		request, err := http.ReadRequest(bufio.NewReader(serverEnd))
		require.NoError(t, err)
		conn, err := upgrader.Upgrade(pipeWriter{httptest.NewRecorder(), serverEnd}, request, nil)
		require.NoError(t, err)
		served := newSocket(conn)
		go served.writeEvents()
		served.readCommands(func(command) {})
	}()
	dialer := websocket.Dialer{NetDialContext: func(context.Context, string, string) (net.Conn, error) { return clientEnd, nil }}
	client, _, err := dialer.Dial("ws://localhost/events", nil)
	require.NoError(t, err)
	return client
}

func TestClientThatIgnoresPingsIsClosedAfterThePongTimeout(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		client, start := connectInMemory(t), time.Now()
		client.SetPingHandler(func(string) error { return nil })

		_, _, err := client.ReadMessage()

		assert.True(t, websocket.IsCloseError(err, websocket.ClosePolicyViolation), "error: %v", err)
		assert.Equal(t, time.Minute, time.Since(start))
	})
}

func TestClientThatAnswersPingsStaysConnected(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		client, start := connectInMemory(t), time.Now()
		require.NoError(t, client.SetReadDeadline(start.Add(time.Hour+time.Second)))

		_, _, err := client.ReadMessage()

		assert.ErrorContains(t, err, "timeout")
		assert.Greater(t, time.Since(start), time.Hour)
	})
}
