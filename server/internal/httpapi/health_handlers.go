package httpapi

import (
	"context"
	"fmt"
	"time"

	"vizita.app/server/internal/apperror"
)

const readinessTimeout = 2 * time.Second

// GetHealth implements GET /healthz.
func (h *Handlers) GetHealth(context.Context, GetHealthRequestObject) (GetHealthResponseObject, error) {
	return GetHealth200JSONResponse{Status: "ok"}, nil
}

// GetReadiness implements GET /readyz.
func (h *Handlers) GetReadiness(ctx context.Context, _ GetReadinessRequestObject) (GetReadinessResponseObject, error) {
	ctx, cancel := context.WithTimeout(ctx, readinessTimeout)
	defer cancel()
	if err := h.Pool.Ping(ctx); err != nil {
		return nil, fmt.Errorf("%w: ping database: %w", apperror.ErrUnavailable, err)
	}
	if !h.Search.IsReady() {
		return nil, fmt.Errorf("%w: search index is disconnected", apperror.ErrUnavailable)
	}
	return GetReadiness200JSONResponse{Status: "ok"}, nil
}
