package httpapi

import (
	"context"

	"vizita.app/server/internal/appointment"
)

// ListRequests implements GET /requests.
func (h *Handlers) ListRequests(
	ctx context.Context, request ListRequestsRequestObject,
) (ListRequestsResponseObject, error) {
	params := request.Params
	state := appointment.State(getOrZero(params.State))
	page, err := h.Appointments.ListRequests(ctx, getActor(ctx), state, params.ProviderID, getPageNumber(params.Page))
	if err != nil {
		return nil, err
	}
	return ListRequests200JSONResponse{
		Items:        mapSlice(page.Items, encodeRequest),
		NextPage:     page.NextPage,
		PendingCount: page.PendingCount,
	}, nil
}

// CreateRequest implements POST /requests.
func (h *Handlers) CreateRequest(
	ctx context.Context, request CreateRequestRequestObject,
) (CreateRequestResponseObject, error) {
	input := appointment.RequestInput{
		ProviderID:   request.Body.ProviderID,
		FromDate:     request.Body.FromDate,
		ToDate:       request.Body.ToDate,
		PartOfDay:    string(request.Body.PartOfDay),
		Reason:       request.Body.Reason,
		ContactPhone: request.Body.ContactPhone,
		AttendeeName: request.Body.AttendeeName,
	}
	created, err := h.Appointments.CreateRequest(ctx, getActor(ctx), input, request.Params.IdempotencyKey)
	if err != nil {
		return nil, err
	}
	return CreateRequest201JSONResponse(encodeRequest(created)), nil
}

// GetRequest implements GET /requests/{id}.
func (h *Handlers) GetRequest(
	ctx context.Context, request GetRequestRequestObject,
) (GetRequestResponseObject, error) {
	loaded, err := h.Appointments.GetRequest(ctx, getActor(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return GetRequest200JSONResponse(encodeRequest(loaded)), nil
}

// GetRequestOverlap implements GET /requests/{id}/overlap.
func (h *Handlers) GetRequestOverlap(
	ctx context.Context, request GetRequestOverlapRequestObject,
) (GetRequestOverlapResponseObject, error) {
	hasOverlap, err := h.Appointments.HasOverlap(ctx, getActor(ctx), request.ID, request.Params.ProposedStart)
	if err != nil {
		return nil, err
	}
	return GetRequestOverlap200JSONResponse{HasOverlap: hasOverlap}, nil
}

// AcceptRequest implements PATCH /requests/{id}/accept.
func (h *Handlers) AcceptRequest(
	ctx context.Context, request AcceptRequestRequestObject,
) (AcceptRequestResponseObject, error) {
	accepted, err := h.Appointments.AcceptRequest(ctx, getActor(ctx), request.ID, appointment.Acceptance{
		ProposedStart: request.Body.ProposedStart,
		ProviderNote:  request.Body.ProviderNote,
		BlockTime:     getOrZero(request.Body.BlockTime),
	})
	if err != nil {
		return nil, err
	}
	return AcceptRequest200JSONResponse(encodeRequest(accepted)), nil
}

// DeclineRequest implements PATCH /requests/{id}/decline.
func (h *Handlers) DeclineRequest(
	ctx context.Context, request DeclineRequestRequestObject,
) (DeclineRequestResponseObject, error) {
	declined, err := h.Appointments.DeclineRequest(ctx, getActor(ctx), request.ID, getOrZero(request.Body).ProviderNote)
	if err != nil {
		return nil, err
	}
	return DeclineRequest200JSONResponse(encodeRequest(declined)), nil
}

// CancelRequest implements PATCH /requests/{id}/cancel.
func (h *Handlers) CancelRequest(
	ctx context.Context, request CancelRequestRequestObject,
) (CancelRequestResponseObject, error) {
	cancelled, err := h.Appointments.CancelRequest(ctx, getActor(ctx), request.ID, getOrZero(request.Body).ProviderNote)
	if err != nil {
		return nil, err
	}
	return CancelRequest200JSONResponse(encodeRequest(cancelled)), nil
}
