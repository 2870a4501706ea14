package notification

import (
	"strings"

	ics "github.com/arran4/golang-ical"

	"vizita.app/server/internal/mailer"
)

// golang-ical escapes LF but not CR, which would end the property's line.
var carriageReturnRemover = strings.NewReplacer("\r", "")

// changesCalendar reports whether the mail adds, updates or removes an entry in the patient's calendar.
// Staff get no attachment: they are not notified of their colleagues' changes, so it would become outdated.
func (m mail) changesCalendar() bool {
	switch m.Type {
	case BookingConfirmed, BookingMoved, BookingCancelled, RequestAccepted, RequestCancelled, AddressChanged:
		return !m.IsForStaff && m.StartsAt != nil
	default:
		return false
	}
}

// buildCalendarAttachment describes the appointment as an RFC 5545 event.
// Calendar alerts show SUMMARY on the lock screen, so it names no provider.
func (m mail) buildCalendarAttachment(texts locale, organizerEmail string) mailer.Attachment {
	method, status := ics.MethodRequest, ics.ObjectStatusConfirmed
	if m.isCancellation() {
		method, status = ics.MethodCancel, ics.ObjectStatusCancelled
	}
	calendar := ics.NewCalendar()
	calendar.SetProductId("-//Vizita//Appointments//EN")
	calendar.SetMethod(method)

	event := calendar.AddEvent(m.AppointmentID.String() + "@vizita.app")
	event.SetSequence(m.Revision)
	event.SetStatus(status)
	event.SetDtStampTime(m.CreatedAt)
	event.SetStartAt(*m.StartsAt)
	event.SetEndAt(*m.EndsAt)
	event.SetClass(ics.ClassificationPrivate)
	event.SetSummary(texts.CalendarSummary)
	event.SetDescription(carriageReturnRemover.Replace(m.ProviderName + "\n" + m.formatPhone()))
	event.SetLocation(carriageReturnRemover.Replace(m.Address))
	event.SetGeo(m.Lat, m.Lng)
	// Mail apps distrust an event whose organizer is not the sender.
	event.SetOrganizer(organizerEmail, ics.WithCN("Vizita"))
	event.AddAttendee(m.Email, ics.ParticipationStatusAccepted, ics.WithRSVP(false))

	return mailer.Attachment{
		Filename:    "vizita.ics",
		ContentType: "text/calendar; charset=utf-8; method=" + string(method),
		Content:     []byte(calendar.Serialize(ics.WithNewLineWindows)),
	}
}
