package notification

var english = locale{
	Patient: map[Type]wording{
		BookingConfirmed: {
			Subject:  "Your appointment is confirmed",
			Intro:    "The time is reserved for you. Open the attachment to add it to your calendar.",
			NextStep: "You can move or cancel it in the Vizita app until 2 hours before it starts.",
		},
		BookingMoved: {
			Subject:  "Your appointment has a new time",
			Intro:    "The previous time no longer applies. Open the attachment to update your calendar.",
			NextStep: "If the new time does not suit you, change it in the Vizita app or call the practice.",
		},
		BookingCancelled: {
			Subject:  "Your appointment is cancelled",
			Intro:    "It will not take place. Open the attachment to remove it from your calendar.",
			NextStep: "Open the Vizita app to see the details and book another time.",
		},
		BookingReminder: {
			Subject:  "Reminder of your appointment",
			Intro:    "You have an appointment within the next 24 hours. Please arrive a few minutes early.",
			NextStep: "Can’t make it? Cancel in the Vizita app until 2 hours before, so that someone else can have the time.",
		},
		EarlierSlot: {
			Subject:  "An earlier time is free",
			Intro:    "You asked us to tell you when an earlier time opens. It goes to whoever books it first.",
			NextStep: "Open the Vizita app to move your appointment with one tap. Until then, you keep your current time.",
		},
		RequestAccepted: {
			Subject:  "Your request was accepted",
			Intro:    "The practice has set a time for you. Open the attachment to add it to your calendar.",
			NextStep: "If the time does not suit you, cancel in the Vizita app until 2 hours before it starts.",
		},
		RequestDeclined: {
			Subject:  "Your request was declined",
			Intro:    "The practice cannot offer you an appointment on the dates that you asked for.",
			NextStep: "Open the Vizita app to see the details, ask for other dates or find another doctor.",
		},
		RequestCancelled: {
			Subject:  "Your appointment request is cancelled",
			Intro:    "The appointment that you asked for will not take place.",
			NextStep: "Open the Vizita app to see the details and ask for another time.",
		},
		RequestExpired: {
			Subject:  "Your request has expired",
			Intro:    "The practice did not answer within 7 days, so your request is now closed.",
			NextStep: "You can call the practice, or send a new request in the Vizita app.",
		},
		AddressChanged: {
			Subject:  "Your appointment has a new address",
			Intro:    "The practice has changed its address. The time of your appointment stays the same.",
			NextStep: "Open the Vizita app for directions.",
		},
		RequestReminder: {
			Subject:  "Reminder of your appointment",
			Intro:    "You have an appointment within the next 24 hours. Please arrive a few minutes early.",
			NextStep: "Can’t make it? Cancel in the Vizita app until 2 hours before, so that someone else can have the time.",
		},
	},
	Staff: map[Type]wording{
		BookingReceived: {
			Subject:  "New booking",
			Intro:    "A patient has booked a time in your calendar. It is already confirmed.",
			NextStep: "Open the Inbox in the Vizita app to see the details.",
		},
		BookingMoved: {
			Subject:  "A booking was moved",
			Intro:    "A patient has moved their appointment. The previous time is free again.",
			NextStep: "Your calendar in the Vizita app is already up to date.",
		},
		BookingCancelled: {
			Subject:  "A booking was cancelled",
			Intro:    "An appointment in your calendar will not take place.",
			NextStep: "Your calendar in the Vizita app is already up to date.",
		},
		RequestReceived: {
			Subject:  "New appointment request",
			Intro:    "A patient has asked for an appointment and is waiting for your answer.",
			NextStep: "Accept or decline it in the Vizita app. A request expires after 7 days.",
		},
		RequestCancelled: {
			Subject:  "A request was cancelled",
			Intro:    "An appointment request was withdrawn. You don’t need to do anything.",
			NextStep: "Your Inbox in the Vizita app is already up to date.",
		},
		RequestExpired: {
			Subject:  "A request has expired",
			Intro:    "A request went unanswered for 7 days. We have told the patient that it is closed.",
			NextStep: "If you are not taking requests, you can turn them off under Schedule in the Vizita app.",
		},
		ProfilePublished: {
			Subject:  "Your profile is published",
			Intro:    "We have reviewed your profile, and patients can now find it in Vizita.",
			NextStep: "Check your hours under Schedule in the Vizita app, so that patients can book.",
		},
		ProfileRejected: {
			Subject:  "Your profile needs changes",
			Intro:    "We have reviewed your profile and cannot approve it as it was sent.",
			NextStep: "Open the Vizita app to read the reason. Saving the profile sends it for review again.",
		},
		ProfileHidden: {
			Subject:  "Your profile is hidden",
			Intro:    "Patients can no longer find your profile, and its future appointments are cancelled.",
			NextStep: "Open the Vizita app to read the reason.",
		},
	},
	Invitations: map[string]wording{
		"link": {
			Subject:  "A clinic invites you to join",
			Intro:    "A clinic would like to show you on its profile and help you run your calendar.",
			NextStep: "Open the Vizita app to read what the clinic will see, then accept or decline.",
		},
		"manager": {
			Subject:  "You are invited to manage a clinic",
			Intro:    "A clinic invites you to handle its appointments and its profile in Vizita.",
			NextStep: "Open the Vizita app to accept or decline.",
		},
		"ownership": {
			Subject:  "Your profile is waiting for you",
			Intro:    "A clinic has created a professional profile for you in Vizita and invites you to take it over.",
			NextStep: "Open the Vizita app to see the profile, then accept or decline.",
		},
	},

	Time:            "When",
	NewTime:         "New time",
	PreviousTime:    "Previous time",
	FreeTime:        "Free time",
	CurrentTime:     "Your current time",
	With:            "With",
	Clinic:          "Clinic",
	Address:         "Address",
	Phone:           "Phone",
	PatientLabel:    "Patient",
	Attendee:        "For",
	Profile:         "Profile",
	NoAccount:       "New to Vizita? Install the app and sign up with this email address. If you don’t know this clinic, ignore this email.",
	Footer:          "Replies to this email are not read. Vizita is not an emergency service: in an emergency, call 112.",
	Privacy:         "Privacy notice",
	CalendarSummary: "Appointment (Vizita)",
	InstantFormat:   "%s %d %s %d at\u00a0%s",
	Weekdays:        [7]string{"Sunday", "Monday", "Tuesday", "Wednesday", "Thursday", "Friday", "Saturday"},
	Months: [12]string{
		"January", "February", "March", "April", "May", "June",
		"July", "August", "September", "October", "November", "December",
	},
}
