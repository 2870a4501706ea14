package main

import (
	"time"

	"github.com/google/uuid"

	"vizita.app/server/internal/catalog"
	"vizita.app/server/internal/photo"
	"vizita.app/server/internal/provider"
)

// providerView is what the console prints about one provider, with names in place of catalog ids.
type providerView struct {
	ID   uuid.UUID `json:"id"`
	Kind string    `json:"kind"`
	reviewedFieldsView
	Status         string              `json:"status"`
	ReviewState    string              `json:"reviewState"`
	ReviewReason   *string             `json:"reviewReason"`
	PendingChanges *reviewedFieldsView `json:"pendingChanges"`
	LicenceNumber  *string             `json:"licenceNumber"`
	Phone          string              `json:"phone"`
	Address        string              `json:"address"`
	City           string              `json:"city"`
	Lat            float64             `json:"lat"`
	Lng            float64             `json:"lng"`
	PinSource      string              `json:"pinSource"`
	Languages      []string            `json:"languages"`
	Description    string              `json:"description"`
	PhotoURL       *string             `json:"photoUrl"`
	ClinicName     *string             `json:"clinicName"`
	Services       []serviceView       `json:"services"`
	Members        []provider.Member   `json:"members"`
	OpenReports    []provider.Report   `json:"openReports"`
	Decisions      []decisionView      `json:"decisions"`
	UpdatedAt      time.Time           `json:"updatedAt"`
}

type reviewedFieldsView struct {
	Name        string   `json:"name"`
	Title       *string  `json:"title"`
	Specialties []string `json:"specialties"`
}

type serviceView struct {
	Name        string  `json:"name"`
	DurationMin int     `json:"durationMin"`
	PriceEur    *string `json:"priceEur"`
}

type decisionView struct {
	Action string  `json:"action"`
	Reason *string `json:"reason"`
	reviewedFieldsView
	DecidedBy *string   `json:"decidedBy"`
	DecidedAt time.Time `json:"decidedAt"`
}

func newProviderView(catalog *catalog.Catalog, details provider.ReviewDetails) providerView {
	city, _ := catalog.FindCity(details.CityID)
	view := providerView{
		ID:                 details.ID,
		Kind:               details.Kind,
		reviewedFieldsView: newReviewedFieldsView(catalog, details.GetApprovedFields()),
		Status:             details.Status,
		ReviewState:        details.ReviewState,
		ReviewReason:       details.ReviewReason,
		LicenceNumber:      details.LicenceNumber,
		Phone:              details.Phone,
		Address:            details.Address,
		City:               city.Name,
		Lat:                details.Lat,
		Lng:                details.Lng,
		PinSource:          details.PinSource,
		Languages:          details.Languages,
		Description:        details.Description,
		Services:           []serviceView{},
		Members:            details.Members,
		OpenReports:        details.OpenReports,
		Decisions:          []decisionView{},
		UpdatedAt:          details.UpdatedAt,
	}
	if details.PendingChanges != nil {
		view.PendingChanges = new(newReviewedFieldsView(catalog, *details.PendingChanges))
	}
	if details.PhotoID != nil {
		view.PhotoURL = new(photo.FormatPath(*details.PhotoID, photo.SizeProfile))
	}
	if details.Clinic != nil {
		view.ClinicName = &details.Clinic.Name
	}
	for _, service := range details.Services {
		view.Services = append(view.Services, serviceView{
			Name: service.Name, DurationMin: service.DurationMin, PriceEur: service.PriceEur,
		})
	}
	for _, decision := range details.Decisions {
		view.Decisions = append(view.Decisions, decisionView{
			Action:             decision.Action,
			Reason:             decision.Reason,
			reviewedFieldsView: newReviewedFieldsView(catalog, decision.ReviewedFields),
			DecidedBy:          decision.DecidedBy,
			DecidedAt:          decision.DecidedAt,
		})
	}
	return view
}

func newReviewedFieldsView(catalog *catalog.Catalog, fields provider.ReviewedFields) reviewedFieldsView {
	view := reviewedFieldsView{Name: fields.Name, Title: fields.Title}
	for _, specialtyID := range fields.SpecialtyIDs {
		if specialty, isFound := catalog.FindSpecialty(specialtyID); isFound {
			view.Specialties = append(view.Specialties, specialty.NameEn)
		}
	}
	return view
}
