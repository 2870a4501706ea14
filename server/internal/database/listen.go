package database

import (
	"context"
	"log/slog"
	"sync"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/jackc/pgxlisten"
)

const (
	reconnectDelay = 500 * time.Millisecond
	pingInterval   = 5 * time.Second
	// readTimeout ends a connection that the network dropped without closing it.
	readTimeout = 4 * pingInterval
	// pingPayload is sent on the subscription's own channel and never reaches OnNotification.
	pingPayload = "ping"
)

// Subscription receives the notifications of one channel.
// Its callbacks run one at a time and must not block.
type Subscription struct {
	Channel string
	// OnConnect runs each time LISTEN takes effect. Notifications sent before then are lost.
	OnConnect func()
	// OnNotification runs for each notification, in commit order.
	OnNotification func(payload string)
	// OnDisconnect runs when the connection ends or an attempt to connect fails.
	OnDisconnect func()
}

// Listen serves subscription on a connection outside pool, reconnecting as needed, until ctx ends.
func Listen(ctx context.Context, pool *pgxpool.Pool, logger *slog.Logger, subscription Subscription) {
	logFailure := func(message string, err error) {
		if ctx.Err() == nil {
			logger.WarnContext(ctx, message, "channel", subscription.Channel, "error", err)
		}
	}
	listener := &pgxlisten.Listener{
		ReconnectDelay: reconnectDelay,
		Connect: func(ctx context.Context) (*pgx.Conn, error) {
			config := pool.Config().ConnConfig
			config.RuntimeParams["application_name"] = "listen " + subscription.Channel
			return pgx.ConnectConfig(ctx, config)
		},
		LogError: func(_ context.Context, err error) {
			subscription.OnDisconnect()
			logFailure("listener is disconnected", err)
		},
	}
	listener.Handle(subscription.Channel, subscriptionHandler{subscription})

	var group sync.WaitGroup
	group.Go(func() { logFailure("listener stopped", listener.Listen(ctx)) })
	defer group.Wait()

	for pings := time.Tick(pingInterval); ; {
		select {
		case <-ctx.Done():
			return
		case <-pings:
			if err := sendPing(ctx, pool, subscription.Channel); err != nil {
				logFailure("listener ping failed", err)
			}
		}
	}
}

func sendPing(ctx context.Context, pool *pgxpool.Pool, channel string) error {
	ctx, cancel := context.WithTimeout(ctx, pingInterval)
	defer cancel()
	_, err := pool.Exec(ctx, `SELECT pg_notify($1, $2)`, channel, pingPayload)
	return err
}

// subscriptionHandler adapts a Subscription to pgxlisten.Handler and pgxlisten.BacklogHandler.
type subscriptionHandler struct {
	subscription Subscription
}

func (h subscriptionHandler) HandleBacklog(_ context.Context, _ string, conn *pgx.Conn) error {
	h.subscription.OnConnect()
	return extendReadDeadline(conn)
}

func (h subscriptionHandler) HandleNotification(_ context.Context, message *pgconn.Notification, conn *pgx.Conn) error {
	if message.Payload != pingPayload {
		h.subscription.OnNotification(message.Payload)
	}
	return extendReadDeadline(conn)
}

func extendReadDeadline(conn *pgx.Conn) error {
	return conn.PgConn().Conn().SetReadDeadline(time.Now().Add(readTimeout))
}
