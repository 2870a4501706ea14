package httpapi

import (
	"log/slog"
	"net/http"

	"vizita.app/server/internal/config"
)

// NewRouter returns the API with its middleware.
func NewRouter(handlers *Handlers, settings config.Server, logger *slog.Logger) (http.Handler, error) {
	return Handler(NewStrictHandler(handlers, nil)), nil
}
