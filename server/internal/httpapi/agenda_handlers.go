package httpapi

import (
	"context"

	"vizita.app/server/internal/agenda"
)

// ListCalendars implements GET /calendars.
func (h *Handlers) ListCalendars(
	ctx context.Context, _ ListCalendarsRequestObject,
) (ListCalendarsResponseObject, error) {
	calendars, err := h.Agendas.ListCalendars(ctx, getActor(ctx))
	if err != nil {
		return nil, err
	}
	return ListCalendars200JSONResponse{Items: mapSlice(calendars, encodeCalendar)}, nil
}

// GetAgenda implements GET /agenda.
func (h *Handlers) GetAgenda(
	ctx context.Context, request GetAgendaRequestObject,
) (GetAgendaResponseObject, error) {
	items, err := h.Agendas.ListItems(ctx, getActor(ctx), request.Params.Date, request.Params.ProviderID)
	if err != nil {
		return nil, err
	}
	return GetAgenda200JSONResponse{Date: request.Params.Date, Items: mapSlice(items, encodeAgendaItem)}, nil
}

// ListAgendaDays implements GET /agenda/days.
func (h *Handlers) ListAgendaDays(
	ctx context.Context, request ListAgendaDaysRequestObject,
) (ListAgendaDaysResponseObject, error) {
	counts, err := h.Agendas.CountAppointments(ctx, getActor(ctx), request.Params.From, request.Params.ProviderID)
	if err != nil {
		return nil, err
	}
	return ListAgendaDays200JSONResponse{Days: mapSlice(counts, encodeAgendaDay)}, nil
}

func encodeCalendar(calendar agenda.Calendar) Calendar {
	return Calendar{
		Provider:    encodeProviderSummary(calendar.Provider),
		SlotMinutes: calendar.SlotMinutes,
		Services:    mapSlice(calendar.Services, encodeOfferedService),
	}
}

func encodeAgendaItem(item agenda.Item) AgendaItem {
	return AgendaItem{
		Kind:       AgendaItemKind(item.Kind),
		ProviderID: item.ProviderID,
		Start:      item.Start,
		End:        item.End,
		Booking:    mapPointer(item.Booking, encodeBooking),
		Request:    mapPointer(item.Request, encodeRequest),
		Reason:     item.Reason,
	}
}

func encodeAgendaDay(count agenda.DayCount) AgendaDay {
	return AgendaDay{Date: count.Date, AppointmentCount: count.AppointmentCount, Closed: count.IsClosed}
}
