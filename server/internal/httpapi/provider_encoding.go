package httpapi

import (
	"github.com/google/uuid"

	"vizita.app/server/internal/photo"
	"vizita.app/server/internal/provider"
)

func decodeProviderInput(input ProviderInput) provider.Input {
	return provider.Input{
		Kind:          string(input.Kind),
		Name:          input.Name,
		Title:         input.Title,
		SpecialtyIDs:  input.SpecialtyIDs,
		CityID:        input.CityID,
		Address:       input.Address,
		Lat:           input.Lat,
		Lng:           input.Lng,
		PinSource:     string(getOrZero(input.PinSource)),
		Phone:         input.Phone,
		Description:   getOrZero(input.Description),
		Languages:     mapSlice(getOrZero(input.Languages), func(code SpokenLanguage) string { return string(code) }),
		Services:      mapSlice(getOrZero(input.Services), decodeServiceInput),
		LicenceNumber: input.LicenceNumber,
	}
}

func decodeServiceInput(input ServiceInput) provider.ServiceInput {
	return provider.ServiceInput{ID: input.ID, Name: input.Name, PriceEur: input.PriceEur, DurationMin: input.DurationMin}
}

func encodeProfile(profile provider.Profile) Provider {
	encoded := Provider{
		ID:              profile.ID,
		Kind:            ProviderKind(profile.Kind),
		Name:            profile.Name,
		Title:           profile.Title,
		SpecialtyIDs:    profile.SpecialtyIDs,
		CityID:          profile.CityID,
		Address:         profile.Address,
		Lat:             profile.Lat,
		Lng:             profile.Lng,
		PinApproximate:  profile.PinApproximate,
		Phone:           profile.Phone,
		Languages:       mapSlice(profile.Languages, func(code string) SpokenLanguage { return SpokenLanguage(code) }),
		PhotoURL:        mapPointer(profile.PhotoID, formatProfilePhotoURL),
		Description:     profile.Description,
		RequestsEnabled: profile.RequestsEnabled,
		BookingsEnabled: profile.BookingsEnabled,
		Status:          ProviderStatus(profile.Status),
		UpdatedAt:       profile.UpdatedAt,
		SlotMinutes:     profile.SlotMinutes,
		Services:        mapSlice(profile.Services, encodeOfferedService),
		WeeklyHours:     mapSlice(profile.WeeklyHours, encodeWeeklyInterval),
		OpenUntil:       profile.Opening.OpenUntil,
		OpensAt:         profile.Opening.OpensAt,
		NextSlotStart:   profile.NextSlotStart,
		Clinic:          mapPointer(profile.Clinic, encodeProviderSummary),
		ClinicName:      profile.ClinicName,
		Professionals:   mapSlice(profile.Professionals, encodeProviderSummary),
	}
	if profile.Clinic != nil {
		encoded.ClinicID = &profile.Clinic.ID
	}
	return encoded
}

func formatProfilePhotoURL(photoID uuid.UUID) string {
	return photo.FormatPath(photoID, photo.SizeProfile)
}

func encodeOfferedService(service provider.OfferedService) Service {
	return Service{
		ID:          service.ID,
		ProviderID:  service.ProviderID,
		Name:        service.Name,
		PriceEur:    service.PriceEur,
		DurationMin: service.DurationMin,
	}
}

func encodeListing(listing provider.Listing) Listing {
	return Listing{
		Provider:       encodeProfile(listing.Profile),
		ReviewState:    ReviewState(listing.ReviewState),
		ReviewReason:   listing.ReviewReason,
		PendingChanges: mapPointer(listing.PendingChanges, encodePendingChanges),
		PinSource:      PinSource(listing.PinSource),
		LicenceNumber:  listing.LicenceNumber,
	}
}

func encodePendingChanges(changes provider.ReviewedFields) PendingChanges {
	return PendingChanges{Name: changes.Name, Title: changes.Title, SpecialtyIDs: changes.SpecialtyIDs}
}

func encodeCreatedProvider(created provider.Created) CreatedProvider {
	return CreatedProvider{
		Provider: encodeProfile(created.Listing.Profile),
		Membership: Membership{
			ID:           created.Membership.ID,
			UserID:       created.Membership.UserID,
			Role:         Role(created.Membership.Role),
			Active:       true,
			ProviderID:   &created.Listing.ID,
			ProviderName: &created.Listing.Name,
			ReviewState:  new(ReviewState(created.Listing.ReviewState)),
		},
	}
}
