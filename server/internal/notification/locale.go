package notification

// wording is the text of one kind of email. Subject and Intro reach the lock screen,
// so they are fixed strings that name no provider, specialty or service.
type wording struct {
	Subject  string
	Intro    string
	NextStep string
}

// locale holds the email text of one language.
type locale struct {
	Patient map[Type]wording
	Staff   map[Type]wording
	// Invitations is keyed by the invitation's kind.
	Invitations map[string]wording

	Time, NewTime, PreviousTime, FreeTime, CurrentTime string
	With, Clinic, Address, Phone                       string
	PatientLabel, Attendee, Profile                    string
	NoAccount, Footer, Privacy, CalendarSummary        string

	// InstantFormat takes the weekday, day, month, year and time.
	InstantFormat string
	Weekdays      [7]string
	Months        [12]string
}

var locales = map[string]locale{"sq": albanian, "en": english}
