package httpapi

import "vizita.app/server/internal/appointment"

func encodeBooking(booking appointment.Booking) Booking {
	return Booking{
		ID:               booking.ID,
		ProviderID:       booking.Provider.ID,
		Provider:         encodeProviderSummary(booking.Provider),
		ClinicID:         booking.ClinicID,
		ClinicName:       booking.ClinicName,
		PatientUserID:    booking.PatientUserID,
		PatientName:      booking.PatientName,
		AttendeeName:     booking.AttendeeName,
		ContactPhone:     booking.ContactPhone,
		Source:           BookingSource(booking.Source),
		ServiceID:        booking.ServiceID,
		ServiceName:      booking.ServiceName,
		PriceEur:         booking.PriceEur,
		Start:            booking.Start,
		End:              booking.End,
		Note:             booking.Note,
		Status:           BookingStatus(booking.Status),
		CancellationNote: booking.CancellationNote,
		CancellableUntil: booking.CancellableUntil(),
		RequiresCall:     booking.RequiresCall,
		EarlierSlotAlert: booking.EarlierSlotAlert,
		EarlierSlotStart: booking.EarlierSlotStart,
		CreatedAt:        booking.CreatedAt,
	}
}

func encodeRequest(request appointment.Request) AppointmentRequest {
	return AppointmentRequest{
		ID:               request.ID,
		ProviderID:       request.Provider.ID,
		Provider:         encodeProviderSummary(request.Provider),
		ClinicID:         request.ClinicID,
		ClinicName:       request.ClinicName,
		PatientUserID:    request.PatientUserID,
		PatientName:      request.PatientName,
		AttendeeName:     request.AttendeeName,
		ContactPhone:     request.ContactPhone,
		FromDate:         request.FromDate,
		ToDate:           request.ToDate,
		PartOfDay:        PartOfDay(request.PartOfDay),
		Reason:           request.Reason,
		Status:           RequestStatus(request.Status),
		ProposedStart:    request.ProposedStart,
		ProposedEnd:      request.ProposedEnd,
		ProviderNote:     request.ProviderNote,
		HasOverlap:       request.HasOverlap,
		ExpiresAt:        request.ExpiresAt(),
		CancellableUntil: request.CancellableUntil(),
		CreatedAt:        request.CreatedAt,
	}
}
