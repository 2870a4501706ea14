package httpapi

import (
	"context"
	"net/http"

	"vizita.app/server/internal/live"
)

// StreamEvents implements GET /events.
func (h *Handlers) StreamEvents(ctx context.Context, _ StreamEventsRequestObject) (StreamEventsResponseObject, error) {
	return upgradeResponse{hub: h.Live, request: getUpgradeRequest(ctx)}, nil
}

// upgradeResponse hands the connection to hub, since only a response object sees the ResponseWriter.
type upgradeResponse struct {
	hub     *live.Hub
	request *http.Request
}

func (u upgradeResponse) VisitStreamEventsResponse(w http.ResponseWriter) error {
	return u.hub.Accept(w, u.request, getBearerToken(u.request.Header))
}
