package httpapi

import (
	"context"

	"vizita.app/server/internal/appointment"
)

// ListBookings implements GET /bookings.
func (h *Handlers) ListBookings(
	ctx context.Context, request ListBookingsRequestObject,
) (ListBookingsResponseObject, error) {
	params := request.Params
	period := appointment.Period(getOrZero(params.Period))
	page, err := h.Appointments.ListBookings(ctx, getActor(ctx), period, params.ProviderID, getPageNumber(params.Page))
	if err != nil {
		return nil, err
	}
	return ListBookings200JSONResponse{Items: mapSlice(page.Items, encodeBooking), NextPage: page.NextPage}, nil
}

// CreateBooking implements POST /bookings.
func (h *Handlers) CreateBooking(
	ctx context.Context, request CreateBookingRequestObject,
) (CreateBookingResponseObject, error) {
	input := appointment.BookingInput{
		ProviderID:   request.Body.ProviderID,
		Start:        request.Body.Start,
		ServiceID:    request.Body.ServiceID,
		Note:         request.Body.Note,
		ContactPhone: request.Body.ContactPhone,
		AttendeeName: request.Body.AttendeeName,
	}
	booking, err := h.Appointments.CreateBooking(ctx, getActor(ctx), input, request.Params.IdempotencyKey)
	if err != nil {
		return nil, err
	}
	return CreateBooking201JSONResponse(encodeBooking(booking)), nil
}

// CreateStaffBooking implements POST /providers/{id}/bookings.
func (h *Handlers) CreateStaffBooking(
	ctx context.Context, request CreateStaffBookingRequestObject,
) (CreateStaffBookingResponseObject, error) {
	input := appointment.BookingInput{
		ProviderID:   request.ID,
		Start:        request.Body.Start,
		ServiceID:    request.Body.ServiceID,
		Note:         request.Body.Note,
		ContactPhone: request.Body.ContactPhone,
		CallerName:   &request.Body.PatientName,
	}
	booking, err := h.Appointments.CreateStaffBooking(ctx, getActor(ctx), input, request.Params.IdempotencyKey)
	if err != nil {
		return nil, err
	}
	return CreateStaffBooking201JSONResponse(encodeBooking(booking)), nil
}

// GetBooking implements GET /bookings/{id}.
func (h *Handlers) GetBooking(
	ctx context.Context, request GetBookingRequestObject,
) (GetBookingResponseObject, error) {
	booking, err := h.Appointments.GetBooking(ctx, getActor(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return GetBooking200JSONResponse(encodeBooking(booking)), nil
}

// ListRescheduleSlots implements GET /bookings/{id}/slots.
func (h *Handlers) ListRescheduleSlots(
	ctx context.Context, request ListRescheduleSlotsRequestObject,
) (ListRescheduleSlotsResponseObject, error) {
	days, err := h.Appointments.ListRescheduleSlots(ctx, getActor(ctx), request.ID, request.Params.From)
	if err != nil {
		return nil, err
	}
	return ListRescheduleSlots200JSONResponse(encodeSlotDays(days)), nil
}

// CancelBooking implements PATCH /bookings/{id}/cancel.
func (h *Handlers) CancelBooking(
	ctx context.Context, request CancelBookingRequestObject,
) (CancelBookingResponseObject, error) {
	booking, err := h.Appointments.CancelBooking(ctx, getActor(ctx), request.ID, getOrZero(request.Body).Note)
	if err != nil {
		return nil, err
	}
	return CancelBooking200JSONResponse(encodeBooking(booking)), nil
}

// RescheduleBooking implements PATCH /bookings/{id}/reschedule.
func (h *Handlers) RescheduleBooking(
	ctx context.Context, request RescheduleBookingRequestObject,
) (RescheduleBookingResponseObject, error) {
	booking, err := h.Appointments.RescheduleBooking(ctx, getActor(ctx), request.ID, request.Body.Start)
	if err != nil {
		return nil, err
	}
	return RescheduleBooking200JSONResponse(encodeBooking(booking)), nil
}

// SetEarlierSlotAlert implements PATCH /bookings/{id}/earlier-slot-alert.
func (h *Handlers) SetEarlierSlotAlert(
	ctx context.Context, request SetEarlierSlotAlertRequestObject,
) (SetEarlierSlotAlertResponseObject, error) {
	booking, err := h.Appointments.SetEarlierSlotAlert(ctx, getActor(ctx), request.ID, request.Body.Enabled)
	if err != nil {
		return nil, err
	}
	return SetEarlierSlotAlert200JSONResponse(encodeBooking(booking)), nil
}
