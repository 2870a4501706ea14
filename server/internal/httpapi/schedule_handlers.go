package httpapi

import (
	"context"

	"vizita.app/server/internal/schedule"
)

// ListSlots implements GET /providers/{id}/slots.
func (h *Handlers) ListSlots(
	ctx context.Context, request ListSlotsRequestObject,
) (ListSlotsResponseObject, error) {
	days, err := h.Schedules.ListSlots(ctx, schedule.SlotQuery{
		ProviderID: request.ID, FromDate: request.Params.From, ServiceID: request.Params.ServiceID,
	})
	if err != nil {
		return nil, err
	}
	return ListSlots200JSONResponse(encodeSlotDays(days)), nil
}

// ListStaffSlots implements GET /providers/{id}/staff-slots.
func (h *Handlers) ListStaffSlots(
	ctx context.Context, request ListStaffSlotsRequestObject,
) (ListStaffSlotsResponseObject, error) {
	days, err := h.Schedules.ListStaffSlots(ctx, getActor(ctx), schedule.SlotQuery{
		ProviderID: request.ID, FromDate: request.Params.From, ServiceID: request.Params.ServiceID,
	})
	if err != nil {
		return nil, err
	}
	return ListStaffSlots200JSONResponse(encodeSlotDays(days)), nil
}

// GetSchedule implements GET /providers/{id}/schedule.
func (h *Handlers) GetSchedule(
	ctx context.Context, request GetScheduleRequestObject,
) (GetScheduleResponseObject, error) {
	settings, err := h.Schedules.GetSettings(ctx, getActor(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return GetSchedule200JSONResponse(encodeSchedule(settings)), nil
}

// UpdateSchedule implements PUT /providers/{id}/schedule.
func (h *Handlers) UpdateSchedule(
	ctx context.Context, request UpdateScheduleRequestObject,
) (UpdateScheduleResponseObject, error) {
	settings, err := h.Schedules.UpdateSettings(ctx, getActor(ctx), request.ID, decodeSchedule(*request.Body))
	if err != nil {
		return nil, err
	}
	return UpdateSchedule200JSONResponse(encodeSchedule(settings)), nil
}

// ListAffectedBookings implements POST /providers/{id}/schedule/affected-bookings.
func (h *Handlers) ListAffectedBookings(
	ctx context.Context, request ListAffectedBookingsRequestObject,
) (ListAffectedBookingsResponseObject, error) {
	change := schedule.Change{
		WeeklyHours: mapPointer(request.Body.WeeklyHours, decodeWeeklyHours),
		TimeOff:     mapSlice(getOrZero(request.Body.BlockedDates), decodeTimeOff),
	}
	affected, err := h.Agendas.ListAffectedBookings(
		ctx, getActor(ctx), request.ID, change, getPageNumber(request.Params.Page))
	if err != nil {
		return nil, err
	}
	return ListAffectedBookings200JSONResponse{
		Items:       mapSlice(affected.Items, encodeBooking),
		NextPage:    affected.NextPage,
		Requests:    mapSlice(affected.Requests, encodeRequest),
		HiddenCount: affected.HiddenCount,
	}, nil
}

// ListBlockedDates implements GET /providers/{id}/blocked-dates.
func (h *Handlers) ListBlockedDates(
	ctx context.Context, request ListBlockedDatesRequestObject,
) (ListBlockedDatesResponseObject, error) {
	timeOff, err := h.Schedules.ListTimeOff(ctx, getActor(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	return ListBlockedDates200JSONResponse{Items: mapSlice(timeOff, encodeTimeOff)}, nil
}

// CreateBlockedDates implements POST /providers/{id}/blocked-dates.
func (h *Handlers) CreateBlockedDates(
	ctx context.Context, request CreateBlockedDatesRequestObject,
) (CreateBlockedDatesResponseObject, error) {
	timeOff, err := h.Schedules.CreateTimeOff(ctx, getActor(ctx), request.ID, mapSlice(request.Body.Items, decodeTimeOff))
	if err != nil {
		return nil, err
	}
	return CreateBlockedDates201JSONResponse{Items: mapSlice(timeOff, encodeTimeOff)}, nil
}

// DeleteBlockedDate implements DELETE /providers/{id}/blocked-dates/{blockedDateId}.
func (h *Handlers) DeleteBlockedDate(
	ctx context.Context, request DeleteBlockedDateRequestObject,
) (DeleteBlockedDateResponseObject, error) {
	if err := h.Schedules.DeleteTimeOff(ctx, getActor(ctx), request.ID, request.BlockedDateID); err != nil {
		return nil, err
	}
	return DeleteBlockedDate204Response{}, nil
}

// ListHolidays implements GET /holidays.
func (h *Handlers) ListHolidays(context.Context, ListHolidaysRequestObject) (ListHolidaysResponseObject, error) {
	return ListHolidays200JSONResponse{Items: mapSlice(h.Schedules.ListHolidays(), encodeHoliday)}, nil
}
