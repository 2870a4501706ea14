package httpapi

import (
	"cmp"
	"fmt"
	"log/slog"
	"net/http"
	"runtime/debug"
	"strconv"
	"time"

	"github.com/go-chi/chi/v5"
	"github.com/go-chi/chi/v5/middleware"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/promauto"
)

var requestDuration = promauto.NewHistogramVec(prometheus.HistogramOpts{
	Name:    "vizita_http_request_duration_seconds",
	Help:    "Duration of HTTP requests by route and status.",
	Buckets: []float64{0.0005, 0.001, 0.0025, 0.005, 0.01, 0.025, 0.05, 0.1, 0.25, 1, 5},
}, []string{"route", "status"})

// observeRequests measures each request, and logs those that write or fail.
// It records the route's pattern, never the URL, which holds search text and coordinates.
func observeRequests(logger *slog.Logger) func(http.Handler) http.Handler {
	return func(next http.Handler) http.Handler {
		return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
			start := time.Now()
			observed := middleware.NewWrapResponseWriter(w, r.ProtoMajor)
			next.ServeHTTP(observed, r)

			// Only a hijacked connection ends without a status.
			status := cmp.Or(observed.Status(), http.StatusSwitchingProtocols)
			route, duration := getRouteName(r), time.Since(start)
			requestDuration.WithLabelValues(route, strconv.Itoa(status)).Observe(duration.Seconds())

			level := slog.LevelInfo
			if r.Method == http.MethodGet && status < http.StatusBadRequest {
				level = slog.LevelDebug
			}
			logger.LogAttrs(r.Context(), level, "request",
				slog.String("route", route), slog.Int("status", status), slog.Int64("durationMs", duration.Milliseconds()))
		})
	}
}

// getRouteName returns the method and pattern of the matched route, such as "GET /providers/{id}".
func getRouteName(r *http.Request) string {
	pattern := chi.RouteContext(r.Context()).RoutePattern()
	if pattern == "" {
		return "unmatched"
	}
	return r.Method + " " + pattern
}

func recoverPanics(problems problemWriter) func(http.Handler) http.Handler {
	return func(next http.Handler) http.Handler {
		return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
			defer func() {
				if cause := recover(); cause != nil {
					problems.write(w, r, fmt.Errorf("panic: %v\n%s", cause, debug.Stack()))
				}
			}()
			next.ServeHTTP(w, r)
		})
	}
}
