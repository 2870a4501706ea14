package httpserver

import (
	"net/http"
	"net/http/pprof"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/promauto"
	"github.com/prometheus/client_golang/prometheus/promhttp"
)

// NewMetricsHandler serves GET /metrics: the process-wide metrics, and those of pool and the search index.
// It also serves CPU and heap profiles, so its address must stay private.
func NewMetricsHandler(pool *pgxpool.Pool, isSearchReady func() bool) http.Handler {
	registry := prometheus.NewRegistry()
	factory := promauto.With(registry)
	factory.NewGaugeFunc(
		prometheus.GaugeOpts{Name: "vizita_database_connections_in_use", Help: "Connections acquired from the pool."},
		func() float64 { return float64(pool.Stat().AcquiredConns()) })
	factory.NewGaugeFunc(
		prometheus.GaugeOpts{Name: "vizita_database_connections_max", Help: "Size limit of the pool."},
		func() float64 { return float64(pool.Stat().MaxConns()) })
	factory.NewCounterFunc(
		prometheus.CounterOpts{Name: "vizita_database_wait_seconds_total", Help: "Time spent waiting for a connection."},
		func() float64 { return pool.Stat().EmptyAcquireWaitTime().Seconds() })
	factory.NewGaugeFunc(
		prometheus.GaugeOpts{Name: "vizita_search_ready", Help: "1 while the search index follows the database."},
		func() float64 {
			if isSearchReady() {
				return 1
			}
			return 0
		})

	mux := http.NewServeMux()
	gatherers := prometheus.Gatherers{prometheus.DefaultGatherer, registry}
	mux.Handle("GET /metrics", promhttp.HandlerFor(gatherers, promhttp.HandlerOpts{}))
	mux.HandleFunc("GET /debug/pprof/profile", pprof.Profile)
	mux.Handle("GET /debug/pprof/heap", pprof.Handler("heap"))
	return mux
}
