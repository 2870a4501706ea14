package live_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"vizita.app/server/internal/apitest"
	"vizita.app/server/internal/httpapi"
)

const (
	waitTimeout  = 20 * time.Second
	pollInterval = 10 * time.Millisecond
)

func startServer(t testing.TB) *apitest.Server {
	t.Helper()
	return startHub(t, apitest.NewServer(t))
}

func startHub(t testing.TB, server *apitest.Server) *apitest.Server {
	t.Helper()
	server.StartWorkers()
	require.Eventually(t, server.App.Handlers.Live.IsReady, waitTimeout, pollInterval)
	return server
}

type client struct {
	t    testing.TB
	conn *websocket.Conn
}

func dial(server *apitest.Server, header http.Header) (*websocket.Conn, *http.Response, error) {
	return websocket.DefaultDialer.Dial(strings.Replace(server.URL, "http", "ws", 1)+"/events", header)
}

func connect(t testing.TB, server *apitest.Server) client {
	t.Helper()
	return connectWithHeader(t, server, nil)
}

func connectWithHeader(t testing.TB, server *apitest.Server, header http.Header) client {
	t.Helper()
	conn, _, err := dial(server, header)
	require.NoError(t, err)
	t.Cleanup(func() { conn.Close() })
	return client{t: t, conn: conn}
}

// connectWithToken returns a client whose subscriptions are in effect.
func connectWithToken(t testing.TB, server *apitest.Server, token string) client {
	t.Helper()
	connected := connect(t, server)
	connected.sendToken(token)
	connected.readUntil(httpapi.LiveEventTopicReady)
	return connected
}

func (c client) sendToken(token string) {
	c.t.Helper()
	require.NoError(c.t, c.conn.WriteJSON(httpapi.LiveCommand{Type: httpapi.LiveCommandTypeAuthenticate, Token: &token}))
}

func (c client) sendWatch(providerIDs ...uuid.UUID) {
	c.t.Helper()
	require.NoError(c.t, c.conn.WriteJSON(httpapi.LiveCommand{Type: httpapi.LiveCommandTypeWatchSlots, ProviderIDs: &providerIDs}))
}

func (c client) watchSlots(providerIDs ...uuid.UUID) {
	c.t.Helper()
	c.sendWatch(providerIDs...)
	c.readUntil(httpapi.LiveEventTopicReady)
}

func (c client) readEvent() (event httpapi.LiveEvent, err error) {
	c.t.Helper()
	require.NoError(c.t, c.conn.SetReadDeadline(time.Now().Add(waitTimeout)))
	err = c.conn.ReadJSON(&event)
	return event, err
}

// readUntil returns the events through the first one with topic.
func (c client) readUntil(topic httpapi.LiveEventTopic) []httpapi.LiveEvent {
	c.t.Helper()
	var events []httpapi.LiveEvent
	for {
		event, err := c.readEvent()
		require.NoError(c.t, err, "waiting for %s", topic)
		events = append(events, event)
		if event.Topic == topic {
			return events
		}
	}
}

func (c client) readCloseCode() int {
	c.t.Helper()
	for {
		if _, err := c.readEvent(); err != nil {
			var closeError *websocket.CloseError
			require.ErrorAs(c.t, err, &closeError)
			return closeError.Code
		}
	}
}
