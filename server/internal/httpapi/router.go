package httpapi

import (
	"fmt"
	"log/slog"
	"net/http"
	"slices"
	"strings"

	"github.com/go-chi/chi/v5"
	"github.com/klauspost/compress/gzhttp"
	"github.com/klauspost/compress/gzip"

	"vizita.app/server/internal/apperror"
	"vizita.app/server/internal/config"
)

// NewRouter returns the API with its middleware.
func NewRouter(handlers *Handlers, settings config.Server, logger *slog.Logger) (http.Handler, error) {
	installResponseCodec()
	operations, err := loadOperations()
	if err != nil {
		return nil, err
	}
	compress, err := gzhttp.NewWrapper(gzhttp.CompressionLevel(gzip.BestSpeed))
	if err != nil {
		return nil, fmt.Errorf("create compression middleware: %w", err)
	}
	problems := problemWriter{logger: logger}
	writeMalformed := problems.newErrorHandler(apperror.ErrMalformedRequest)

	mux := chi.NewRouter()
	mux.Use(observeRequests(logger), recoverPanics(problems), setDefaultHeaders)
	mux.Use(resolveClientAddress(settings.TrustedProxies), omitEmptyParameters)
	if settings.RateLimitPerMinute > 0 {
		mux.Use(limitRate(settings.RateLimitPerMinute, problems))
	}
	mux.NotFound(problems.newHandler(apperror.ErrNotFound))
	mux.MethodNotAllowed(writeMethodNotAllowed)

	guard := operationGuard{operations: operations, accounts: handlers.Accounts, problems: problems}
	server := NewStrictHandlerWithOptions(handlers, nil, StrictHTTPServerOptions{
		RequestErrorHandlerFunc:  writeMalformed,
		ResponseErrorHandlerFunc: problems.write,
	})
	return compress(HandlerWithOptions(server, ChiServerOptions{
		BaseRouter:       mux,
		Middlewares:      []MiddlewareFunc{guard.wrap},
		ErrorHandlerFunc: writeMalformed,
	})), nil
}

// setDefaultHeaders forbids caching and active content. A handler of a public resource replaces Cache-Control.
func setDefaultHeaders(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		header := w.Header()
		header.Set("Cache-Control", "no-store")
		header.Set("X-Content-Type-Options", "nosniff")
		header.Set("Referrer-Policy", "no-referrer")
		header.Set("Content-Security-Policy", "default-src 'none'; style-src 'unsafe-inline'; frame-ancestors 'none'")
		next.ServeHTTP(w, r)
	})
}

// omitEmptyParameters makes "?cityId=" mean no filter, as it does when a client fills in a URL template.
func omitEmptyParameters(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		pairs := slices.DeleteFunc(strings.Split(r.URL.RawQuery, "&"), func(pair string) bool {
			_, value, _ := strings.Cut(pair, "=")
			return value == ""
		})
		r.URL.RawQuery = strings.Join(pairs, "&")
		next.ServeHTTP(w, r)
	})
}
