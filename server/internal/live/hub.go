// Package live sends invalidations to connected apps. An event says what to refetch and carries no data.
package live

import (
	"context"
	"errors"
	"log/slog"
	"net/http"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/jackc/pgx/v5/pgxpool"

	"vizita.app/server/internal/account"
	"vizita.app/server/internal/apperror"
	"vizita.app/server/internal/database"
)

// The limits of one instance.
const (
	MaxSockets          = 20_000
	MaxSocketsPerUser   = 10
	MaxWatchedProviders = 10
)

const (
	channelName           = "live_events"
	authenticationTimeout = 5 * time.Second
)

var upgrader = websocket.Upgrader{
	ReadBufferSize:  512,
	WriteBufferSize: 512,
	// A socket carries no cookie, so a page of another origin gains nothing by opening one.
	CheckOrigin: func(*http.Request) bool { return true },
	// Accept returns the error instead, and the router writes it as a problem.
	Error: func(http.ResponseWriter, *http.Request, int, error) {},
}

// Hub routes database notifications to the sockets of this instance.
type Hub struct {
	pool     *pgxpool.Pool
	accounts *account.Service
	logger   *slog.Logger
	registry *registry
}

// NewHub returns a Hub. It accepts no socket before Run.
func NewHub(pool *pgxpool.Pool, accounts *account.Service, logger *slog.Logger) *Hub {
	return &Hub{pool: pool, accounts: accounts, logger: logger, registry: newRegistry()}
}

// Run listens for notifications until ctx ends.
// Events are lost while the listener is disconnected, so the sockets close, and their apps
// reconnect and refetch.
func (h *Hub) Run(ctx context.Context) {
	database.Listen(ctx, h.pool, h.logger, database.Subscription{
		Channel:        channelName,
		OnConnect:      h.registry.open,
		OnNotification: h.dispatch,
		OnDisconnect:   h.registry.close,
	})
	h.registry.close()
}

// IsReady reports whether the hub accepts sockets.
func (h *Hub) IsReady() bool { return h.registry.hasCapacity() }

// Accept upgrades the request and serves the socket in the background.
// A token that is not empty replaces the authenticate command.
func (h *Hub) Accept(w http.ResponseWriter, r *http.Request, token string) error {
	if !websocket.IsWebSocketUpgrade(r) {
		return apperror.ErrMalformedRequest
	}
	if !h.IsReady() {
		return apperror.ErrUnavailable
	}
	if token != "" {
		if _, err := h.accounts.Authenticate(r.Context(), token, nil); err != nil {
			return err
		}
	}
	conn, err := upgrader.Upgrade(w, r, nil)
	if _, isRefused := errors.AsType[websocket.HandshakeError](err); isRefused {
		return apperror.ErrMalformedRequest
	}
	if err != nil {
		// The connection is hijacked and closed, so no response can be written.
		h.logger.DebugContext(r.Context(), "socket handshake failed", "error", err)
		return nil
	}
	socket := newSocket(conn)
	if !h.registry.add(socket) {
		socket.close(websocket.CloseTryAgainLater)
	}
	go socket.writeEvents()
	go func() {
		defer h.registry.remove(socket)
		if token != "" {
			h.authenticate(socket, token)
		}
		socket.readCommands(func(received command) { h.runCommand(socket, received) })
	}()
	return nil
}

func (h *Hub) dispatch(payload string) {
	topic, id, _ := strings.Cut(payload, " ")
	for _, socket := range h.registry.listSubscribers(subscriptionKey{topic: topic, id: id}) {
		switch topic {
		case topicSession:
			socket.close(CloseUnauthorized)
		case topicSlots:
			socket.send(event{Topic: topic, ProviderID: id})
		default:
			socket.send(event{Topic: topic})
		}
	}
}

func (h *Hub) runCommand(socket *socket, received command) {
	switch {
	case received.Type == "authenticate" && !socket.isAuthenticated:
		h.authenticate(socket, received.Token)
	case received.Type == "watchSlots" && len(received.ProviderIDs) <= MaxWatchedProviders:
		h.watchSlots(socket, received.ProviderIDs)
	default:
		socket.close(websocket.ClosePolicyViolation)
	}
}

func (h *Hub) watchSlots(socket *socket, providerIDs []uuid.UUID) {
	h.registry.replaceSlotSubscriptions(socket, providerIDs)
	socket.send(event{Topic: topicReady})
}

func (h *Hub) authenticate(socket *socket, token string) {
	socket.isAuthenticated = true
	err := h.subscribeSession(socket, token)
	switch {
	case err == nil:
		socket.send(event{Topic: topicReady})
	case errors.Is(err, apperror.ErrUnauthorized):
		socket.close(CloseUnauthorized)
	case errors.Is(err, errTooManySockets):
		socket.close(CloseTooManySockets)
	default:
		h.logger.Warn("socket authentication failed", "error", err)
		socket.close(websocket.CloseTryAgainLater)
	}
}

func (h *Hub) subscribeSession(socket *socket, token string) error {
	ctx, cancel := context.WithTimeout(context.Background(), authenticationTimeout)
	defer cancel()
	actor, err := h.accounts.Authenticate(ctx, token, nil)
	if err != nil {
		return err
	}
	if err := h.registry.subscribeUser(socket, actor); err != nil {
		return err
	}
	// A revocation between the first check and the subscription reached no socket.
	_, err = h.accounts.Authenticate(ctx, token, nil)
	return err
}
