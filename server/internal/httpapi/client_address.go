package httpapi

import (
	"context"
	"net/http"
	"time"

	"github.com/go-chi/chi/v5/middleware"
	"github.com/go-chi/httprate"

	"vizita.app/server/internal/apperror"
	"vizita.app/server/internal/config"
)

// resolveClientAddress reads X-Forwarded-For only on connections from trustedProxies.
func resolveClientAddress(trustedProxies []config.IPNetwork) func(http.Handler) http.Handler {
	if len(trustedProxies) == 0 {
		return middleware.ClientIPFromRemoteAddr
	}
	return middleware.ClientIPFromXFF(mapSlice(trustedProxies, config.IPNetwork.String)...)
}

// getClientAddress returns the caller's IPv4 address or IPv6 /64 network.
func getClientAddress(ctx context.Context) string {
	return httprate.CanonicalizeIP(middleware.GetClientIP(ctx))
}

func limitRate(requestsPerMinute int, problems problemWriter) func(http.Handler) http.Handler {
	return httprate.LimitBy(requestsPerMinute, time.Minute,
		func(r *http.Request) (string, error) { return getClientAddress(r.Context()), nil },
		httprate.WithResponseHeaders(httprate.ResponseHeaders{}),
		httprate.WithLimitHandler(problems.newHandler(apperror.NewRateLimitError(time.Minute))),
		httprate.WithErrorHandler(problems.write))
}
