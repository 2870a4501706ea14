package httpserver_test

import (
	"bufio"
	"context"
	"io"
	"log/slog"
	"net"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"vizita.app/server/internal/apitest"
	"vizita.app/server/internal/httpserver"
)

// startServer serves handler until ctx ends, and returns a connection to it and the result of Serve.
func startServer(ctx context.Context, t *testing.T, handler http.HandlerFunc) (net.Conn, <-chan error) {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	result := make(chan error, 1)
	go func() { result <- httpserver.Serve(ctx, listener, handler, slog.New(slog.DiscardHandler)) }()
	connection, err := net.Dial("tcp", listener.Addr().String())
	require.NoError(t, err)
	t.Cleanup(func() { connection.Close() })
	require.NoError(t, connection.SetDeadline(time.Now().Add(time.Minute)))
	return connection, result
}

func writeText(t *testing.T, connection net.Conn, text string) {
	_, err := io.WriteString(connection, text)
	require.NoError(t, err)
}

func readStatus(t *testing.T, connection net.Conn) int {
	response, err := http.ReadResponse(bufio.NewReader(connection), nil)
	require.NoError(t, err)
	defer response.Body.Close()
	return response.StatusCode
}

func waitUntilListenerCloses(t *testing.T, address net.Addr) {
	require.Eventually(t, func() bool {
		connection, err := net.Dial("tcp", address.String())
		return err != nil || connection.Close() != nil
	}, 10*time.Second, 10*time.Millisecond)
}

func TestShutdownDrainsARequestInProgress(t *testing.T) {
	ctx, shutDown := context.WithCancel(t.Context())
	released := make(chan struct{})
	connection, result := startServer(ctx, t, func(w http.ResponseWriter, _ *http.Request) {
		shutDown()
		<-released
		w.WriteHeader(http.StatusCreated)
	})
	writeText(t, connection, "POST / HTTP/1.1\r\nHost: localhost\r\n\r\n")
	waitUntilListenerCloses(t, connection.RemoteAddr())

	close(released)

	assert.Equal(t, http.StatusCreated, readStatus(t, connection))
	assert.NoError(t, <-result)
}

func TestClientThatNeverEndsItsHeadersIsDisconnected(t *testing.T) {
	t.Parallel()
	connection, _ := startServer(t.Context(), t, http.NotFound)
	writeText(t, connection, "GET / HTTP/1.1\r\n")

	_, err := io.ReadAll(connection)

	assert.NoError(t, err)
}

func TestOversizedHeadersGive431(t *testing.T) {
	connection, _ := startServer(t.Context(), t, http.NotFound)

	writeText(t, connection, "GET /?q="+strings.Repeat("a", 32<<10)+" HTTP/1.1\r\nHost: localhost\r\n\r\n")

	assert.Equal(t, http.StatusRequestHeaderFieldsTooLarge, readStatus(t, connection))
}

func TestMetricsCountRequestsByRoute(t *testing.T) {
	server := apitest.NewServer(t)
	server.NewGuest().Get("/cities")
	metrics := httpserver.NewMetricsHandler(server.Pool, func() bool { return true })

	body := assert.HTTPBody(metrics.ServeHTTP, http.MethodGet, "/metrics", nil)

	assert.Contains(t, body, `vizita_http_request_duration_seconds_count{route="GET /cities",status="200"}`)
}

func TestMetricsAreAbsentFromThePublicAddress(t *testing.T) {
	apitest.NewServer(t).NewGuest().Get("/metrics").RequireStatus(http.StatusNotFound)
}
