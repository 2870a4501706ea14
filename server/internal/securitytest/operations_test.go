package securitytest

// statuses holds the expected status for each caller.
type statuses [callerCount]int

// operationRow is a well-formed call with every optional field, and the status that each caller gets.
type operationRow struct {
	call     string
	expected statuses
	body     string
}

func expectPublic(status int) statuses {
	return statuses{status, status, status, status, status, status, status}
}

func expectSignedIn(status int) statuses {
	return statuses{401, status, status, status, status, status, status}
}

func expectPatients(status int) statuses { return statuses{401, status, status, 403, 403, 403, 403} }
func expectStaff(status int) statuses    { return statuses{401, 403, 403, status, status, status, status} }
func expectOwner(status int) statuses    { return statuses{401, 403, 403, status, 404, 404, 404} }

func expectOwnerAndClinic(status int) statuses {
	return statuses{401, 403, 403, status, 404, status, 404}
}

// expectParties allows the patient, the professional and the clinic of an appointment.
func expectParties(status int) statuses { return statuses{401, status, 404, status, 404, status, 404} }
func expectClinic(status int) statuses  { return statuses{401, 403, 403, 403, 403, status, 404} }

// expectRecipient allows the user to whom a record is addressed.
func expectRecipient(status int) statuses { return statuses{401, status, 404, 404, 404, 404, 404} }

const (
	// photoBody holds no image, so a permitted caller gets 422.
	photoBody = "--boundary\r\nContent-Disposition: form-data; name=\"photo\"; filename=\"a.jpg\"\r\n\r\ntext\r\n--boundary--\r\n"

	codeFields   = `"email": "<unique>@example.com", "code": "123456"`
	providerBody = `{
		"kind": "professional", "name": "Dr. Arta Krasniqi", "title": "Dentist", "specialtyIds": ["<specialty>"],
		"cityId": "<city>", "address": "Rr. B 4", "lat": 42.66, "lng": 21.16, "pinSource": "device",
		"phone": "044 123 456", "description": "Family practice", "languages": ["sq"], "licenceNumber": "1",
		"services": [{"name": "Check-up", "priceEur": "15,50", "durationMin": 30}]
	}`
	hoursField   = `"weeklyHours": [{"weekday": 1, "start": "09:00", "end": "17:00"}]`
	blockedDates = `[{"fromDate": "<date>", "toDate": "<date>", "start": "09:00", "end": "12:00", "reason": "Course"}]`
	visitFields  = `"start": "<freeStart>", "serviceId": "<service>", "note": "Bleeding gums", "contactPhone": "049 765 432"`
)

var operationRows = []operationRow{
	{"GET /healthz", expectPublic(200), ""},
	{"GET /readyz", expectPublic(200), ""},
	{"GET /privacy", expectPublic(200), ""},
	{"GET /account-deletion", expectPublic(200), ""},
	{"GET /cities", expectPublic(200), ""},
	{"GET /specialties", expectPublic(200), ""},
	{"GET /holidays", expectPublic(200), ""},
	{"GET /events", expectPublic(400), ""},

	{"POST /auth/code/request", expectPublic(202), `{"email": "<unique>@example.com", "language": "sq"}`},
	{"POST /auth/signup", expectPublic(401), `{` + codeFields + `, "password": "correct horse", "displayName": "Ana", "language": "sq"}`},
	{"POST /auth/login", expectPublic(401), `{"email": "<unique>@example.com", "password": "correct horse"}`},
	{"POST /auth/code/verify", expectPublic(401), `{` + codeFields + `, "displayName": "Ana", "language": "sq"}`},
	{"POST /auth/password/reset", expectPublic(401), `{` + codeFields + `, "password": "correct horse"}`},
	{"POST /auth/logout", expectSignedIn(204), ""},
	{"GET /me", expectSignedIn(200), ""},
	{"PATCH /me", expectSignedIn(200), `{"displayName": "Ana", "language": "sq", "remindersEnabled": false}`},
	{"DELETE /me", expectSignedIn(204), ""},
	{"PUT /me/password", expectSignedIn(204), `{"currentPassword": "unset", "newPassword": "correct horse"}`},
	{"GET /me/export", expectSignedIn(200), ""},

	{"GET /providers?q=psikiatri&lat=42.661&lng=21.163", expectPublic(200), ""},
	{"POST /providers", expectSignedIn(201), providerBody},
	{"GET /providers/<provider>", expectPublic(200), ""},
	{"PUT /providers/<provider>", expectOwner(200), providerBody},
	{"GET /providers/<provider>/listing", expectOwner(200), ""},
	{"PUT /providers/<provider>/photo", expectOwner(422), photoBody},
	{"DELETE /providers/<provider>/photo", expectOwner(200), ""},
	{"GET /photos/<unique>-card.jpg", expectPublic(404), ""},
	{"POST /providers/<provider>/reports", expectSignedIn(204), `{"reason": "closed", "details": "Moved away"}`},
	{"POST /geocode", expectSignedIn(200), `{"address": "Prishtinë", "cityId": "<city>"}`},

	{"GET /providers/<provider>/slots", expectPublic(200), ""},
	{"GET /providers/<provider>/staff-slots", expectOwnerAndClinic(200), ""},
	{"GET /providers/<provider>/schedule", expectOwnerAndClinic(200), ""},
	{"PUT /providers/<provider>/schedule", expectOwnerAndClinic(200), `{"slotMinutes": 30, "requestsEnabled": true, "bookingsEnabled": true, ` + hoursField + `}`},
	{"POST /providers/<provider>/schedule/affected-bookings", expectOwnerAndClinic(200), `{` + hoursField + `, "blockedDates": ` + blockedDates + `}`},
	{"GET /providers/<provider>/blocked-dates", expectOwnerAndClinic(200), ""},
	{"POST /providers/<provider>/blocked-dates", expectOwnerAndClinic(201), `{"items": ` + blockedDates + `}`},
	{"DELETE /providers/<provider>/blocked-dates/<blockedDate>", expectOwnerAndClinic(204), ""},
	{"GET /calendars", expectStaff(200), ""},
	{"GET /agenda?date=<date>", expectStaff(200), ""},
	{"GET /agenda/days", expectStaff(200), ""},

	{"GET /bookings", expectSignedIn(200), ""},
	{"GET /bookings?providerId=<provider>", expectSignedIn(200), ""},
	{"POST /bookings", expectPatients(201), `{"providerId": "<provider>", "attendeeName": "Dren", ` + visitFields + `}`},
	{"POST /providers/<provider>/bookings", expectOwnerAndClinic(201), `{"patientName": "Dren", ` + visitFields + `}`},
	{"GET /bookings/<booking>", expectParties(200), ""},
	{"GET /bookings/<booking>/slots", expectParties(200), ""},
	{"PATCH /bookings/<booking>/cancel", expectParties(200), `{"note": "Ill"}`},
	{"PATCH /bookings/<booking>/reschedule", expectParties(200), `{"start": "<freeStart>"}`},
	{"PATCH /bookings/<booking>/earlier-slot-alert", statuses{401, 200, 404, 403, 403, 403, 403}, `{"enabled": true}`},
	// A booking stays with the clinic under which it was made.
	{"GET /bookings/<formerBooking>", statuses{401, 404, 404, 200, 404, 404, 200}, ""},
	{"PATCH /bookings/<formerBooking>/cancel", statuses{401, 404, 404, 200, 404, 404, 200}, `{"note": "Ill"}`},

	{"GET /requests", expectSignedIn(200), ""},
	{"GET /requests?providerId=<provider>", expectSignedIn(200), ""},
	{"POST /requests", expectPatients(201), `{
		"providerId": "<provider>", "fromDate": "<date>", "toDate": "<date>", "partOfDay": "any",
		"reason": "Bleeding gums", "contactPhone": "049 765 432", "attendeeName": "Dren"
	}`},
	{"GET /requests/<request>", expectParties(200), ""},
	{"GET /requests/<request>/overlap?proposedStart=<freeStart>", expectOwnerAndClinic(200), ""},
	{"PATCH /requests/<request>/accept", expectOwnerAndClinic(200), `{"proposedStart": "<freeStart>", "providerNote": "Come early", "blockTime": true}`},
	{"PATCH /requests/<request>/decline", expectOwnerAndClinic(200), `{"providerNote": "Away"}`},
	{"PATCH /requests/<request>/cancel", expectParties(200), `{"providerNote": "Away"}`},

	{"GET /clinics/<clinic>/team", expectClinic(200), ""},
	{"POST /clinics/<clinic>/professionals", expectClinic(201), providerBody},
	{"POST /clinics/<clinic>/invitations", expectClinic(201), `{"kind": "link", "providerId": "<otherProvider>"}`},
	{"POST /clinics/<clinic>/invitations", expectClinic(201), `{"kind": "manager", "email": "<unique>@example.com"}`},
	{"DELETE /clinics/<clinic>/managers/<secondManager>", expectClinic(204), ""},
	{"DELETE /providers/<provider>/clinic", expectOwnerAndClinic(204), ""},
	{"GET /invitations", expectSignedIn(200), ""},
	{"PATCH /invitations/<invitation>/accept", expectRecipient(204), ""},
	{"PATCH /invitations/<invitation>/decline", expectRecipient(204), ""},
	{"DELETE /invitations/<invitation>", expectClinic(204), ""},

	{"GET /notifications", expectSignedIn(200), ""},
	{"PATCH /notifications/read", expectSignedIn(204), ""},
	{"PATCH /notifications/<notification>/read", expectRecipient(204), ""},
}
