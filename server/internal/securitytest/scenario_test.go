package securitytest

import (
	"strings"
	"time"

	"github.com/google/uuid"

	"vizita.app/server/internal/access"
	"vizita.app/server/internal/apitest"
	"vizita.app/server/internal/fixture"
	"vizita.app/server/internal/localtime"
)

// caller is a relation to the records of a scenario.
type caller int

const (
	guest caller = iota
	patient
	otherPatient
	owner
	otherProvider
	linkedClinic
	formerClinic
	callerCount
)

func (c caller) String() string {
	return [...]string{"guest", "patient", "other patient", "owner", "other provider", "linked clinic", "former clinic"}[c]
}

const (
	patientName   = "Vjosa Rexhepi"
	requestReason = "Toothache"
	licenceNumber = "OMK-04217"
)

// scenario is a professional who has left one clinic for another, with one record of each kind.
type scenario struct {
	clients [callerCount]*apitest.Client
	// placeholders replaces each <name> in a path or a body.
	placeholders *strings.Replacer
}

func newScenario(server *apitest.Server) scenario {
	clinicID := server.CreateProvider(fixture.Provider{Kind: "clinic"})
	formerClinicID := server.CreateProvider(fixture.Provider{Kind: "clinic"})
	providerID := server.CreateProvider(fixture.Provider{ClinicID: &formerClinicID})
	otherProviderID := server.CreateProvider(fixture.Provider{})
	actors := [callerCount]access.Actor{
		patient:       server.CreatePatient(fixture.User{DisplayName: patientName}),
		otherPatient:  server.CreatePatient(fixture.User{}),
		owner:         server.CreateStaff(providerID, fixture.User{}),
		otherProvider: server.CreateStaff(otherProviderID, fixture.User{}),
		linkedClinic:  server.CreateStaff(clinicID, fixture.User{}),
		formerClinic:  server.CreateStaff(formerClinicID, fixture.User{}),
	}
	formerBookingID := server.CreateBooking(fixture.Booking{ProviderID: providerID, Start: fixture.GetInstant(2, 9, 0)})
	server.Exec(`UPDATE providers SET clinic_id = $2, licence_number = $3 WHERE id = $1`, providerID, clinicID, licenceNumber)
	patientUserID := actors[patient].UserID
	bookingID := server.CreateBooking(fixture.Booking{
		ProviderID: providerID, PatientUserID: patientUserID, Start: fixture.GetInstant(2, 10, 0),
	})
	date := localtime.DateOf(fixture.Now) + 2

	ids := map[string]uuid.UUID{
		"provider":      providerID,
		"otherProvider": otherProviderID,
		"clinic":        clinicID,
		"secondManager": server.CreateStaff(clinicID, fixture.User{}).MembershipID,
		"city":          server.GetCityID("Prishtinë"),
		"specialty":     server.GetSpecialtyID("dentistry"),
		"service":       server.CreateService(providerID, fixture.Service{}),
		"booking":       bookingID,
		"formerBooking": formerBookingID,
		"request":       server.CreateRequest(fixture.Request{ProviderID: providerID, PatientUserID: patientUserID}),
		"unique":        uuid.New(),
		"blockedDate": fixture.QueryValue[uuid.UUID](server.Store, `
			INSERT INTO blocked_dates (provider_id, from_date, to_date)
			VALUES ($1, $2, $2)
			RETURNING id`,
			providerID, date+5),
		"invitation": fixture.QueryValue[uuid.UUID](server.Store, `
			INSERT INTO invitations (kind, clinic_id, email, created_at)
			SELECT 'manager', $1, email, $3 FROM users WHERE id = $2
			RETURNING id`,
			clinicID, patientUserID, fixture.Now),
		"notification": fixture.QueryValue[uuid.UUID](server.Store, `
			INSERT INTO notifications (type, membership_id, provider_id, booking_id, created_at)
			VALUES ('bookingConfirmed', $1, $2, $3, $4)
			RETURNING id`,
			actors[patient].MembershipID, providerID, bookingID, fixture.Now),
	}
	replacements := []string{"<date>", date.String(), "<freeStart>", fixture.GetInstant(2, 14, 0).Format(time.RFC3339)}
	for name, id := range ids {
		replacements = append(replacements, "<"+name+">", id.String())
	}

	created := scenario{placeholders: strings.NewReplacer(replacements...)}
	created.clients[guest] = server.NewGuest()
	for signedIn := patient; signedIn < callerCount; signedIn++ {
		created.clients[signedIn] = server.SignIn(actors[signedIn])
	}
	return created
}

// send makes the call of row as sender.
func (s scenario) send(sender caller, row operationRow) *apitest.Response {
	client := s.clients[sender]
	method, path, _ := strings.Cut(s.placeholders.Replace(row.call), " ")
	switch row.body {
	case "":
		return client.Send(method, path, nil)
	case photoBody:
		return client.WithHeader("Content-Type", "multipart/form-data; boundary=boundary").Send(method, path, []byte(photoBody))
	}
	return client.Send(method, path, []byte(s.placeholders.Replace(row.body)))
}
