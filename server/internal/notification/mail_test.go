package notification_test

import (
	"bytes"
	"os"
	"path/filepath"
	"strconv"
	"testing"
	"time"

	"github.com/emersion/go-ical"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"vizita.app/server/internal/fixture"
	"vizita.app/server/internal/mailer"
	"vizita.app/server/internal/notification"
)

func (p *practice) sendToPatient(eventType notification.Type) mailer.Message {
	p.t.Helper()
	p.notifyPatient(eventType)
	messages := p.sendDue()
	require.Len(p.t, messages, 1)
	return messages[0]
}

// sendEveryKindOfMail returns one mail for each event, recipient and kind of invitation.
func (p *practice) sendEveryKindOfMail() []mailer.Message {
	p.t.Helper()
	otherStart := new(fixture.GetInstant(2, 14, 30))
	pendingID := p.createRequest(fixture.Request{})
	acceptedID := p.createRequest(fixture.Request{ProposedStart: new(fixture.GetInstant(3, 9, 0))})
	for _, event := range []notification.Event{
		{Type: notification.BookingConfirmed, SubjectID: p.bookingID},
		{Type: notification.BookingMoved, SubjectID: p.bookingID, PreviousStart: otherStart},
		{Type: notification.BookingCancelled, SubjectID: p.bookingID},
		{Type: notification.EarlierSlot, SubjectID: p.bookingID, OfferedStart: otherStart},
		{Type: notification.AddressChanged, SubjectID: p.bookingID},
		{Type: notification.RequestReceived, SubjectID: pendingID, Origin: notification.ByPatient},
		{Type: notification.RequestAccepted, SubjectID: acceptedID},
		{Type: notification.RequestDeclined, SubjectID: pendingID},
		{Type: notification.RequestCancelled, SubjectID: acceptedID},
		{Type: notification.RequestExpired, SubjectID: pendingID},
		{Type: notification.ProfilePublished, SubjectID: p.doctor.ProviderID},
		{Type: notification.ProfileRejected, SubjectID: p.doctor.ProviderID},
		{Type: notification.ProfileHidden, SubjectID: p.doctor.ProviderID},
		{Type: notification.InvitationReceived, SubjectID: p.createManagerInvitation("patient@example.com")},
		{Type: notification.InvitationReceived, SubjectID: p.createProviderInvitation("link", nil)},
		{Type: notification.InvitationReceived, SubjectID: p.createProviderInvitation("ownership", new("new@example.com"))},
	} {
		p.record(event)
	}
	p.recordRemindersAt(2, 10, 0)
	return p.sendDue()
}

// With -artifacts, the test keeps each HTML body for review in a browser.
func TestEveryMailHasASubjectWithoutNames(t *testing.T) {
	for _, language := range []string{"sq", "en"} {
		p := newPractice(t)
		p.Exec(`UPDATE users SET language = $1`, language)

		messages := p.sendEveryKindOfMail()

		require.Len(t, messages, 29)
		for index, message := range messages {
			assert.NotEmpty(t, message.Subject)
			assert.NotRegexp(t, "Krasniqi|Dardania|Gashi", message.Subject)
			path := filepath.Join(t.ArtifactDir(), language+"-"+strconv.Itoa(index)+".html")
			require.NoError(t, os.WriteFile(path, []byte(message.HTML), 0o600))
		}
	}
}

func TestNoMailContainsAReasonNoteOrService(t *testing.T) {
	p := newPractice(t)
	p.Exec(`UPDATE bookings SET note = 'Pregnant', cancellation_note = 'Influenza', service_name = 'Ultrasound'`)

	for _, message := range p.sendEveryKindOfMail() {
		body := message.Text + message.HTML
		for _, attachment := range message.Attachments {
			body += string(attachment.Content)
		}
		assert.NotRegexp(t, "Pregnant|Influenza|Ultrasound|Toothache", body, message.Subject)
	}
}

func TestMailUsesTheRecipientsLanguageAndKosovoTime(t *testing.T) {
	p := newPractice(t)
	p.Exec(`UPDATE users SET language = 'sq' WHERE id = $1`, p.patient.UserID)

	message := p.sendToPatient(notification.BookingConfirmed)

	assert.Equal(t, "Termini juaj u konfirmua", message.Subject)
	assert.Contains(t, message.Text, "E enjte, 14 janar 2027, ora\u00a010:00")
}

func TestNamesAreEscapedInHTML(t *testing.T) {
	p := newPractice(t)
	p.Exec(`UPDATE providers SET name = 'Arta <b>& Co' WHERE id = $1`, p.doctor.ProviderID)

	assert.Contains(t, p.sendToPatient(notification.BookingConfirmed).HTML, "Arta &lt;b&gt;&amp; Co")
}

// parseEvent reads the attachment with another library than the one that wrote it.
func parseEvent(t *testing.T, message mailer.Message) ical.Event {
	t.Helper()
	require.Len(t, message.Attachments, 1)
	calendar, err := ical.NewDecoder(bytes.NewReader(message.Attachments[0].Content)).Decode()
	require.NoError(t, err)
	require.Len(t, calendar.Events(), 1)
	return calendar.Events()[0]
}

func TestAttachmentHasTheRightInstantAcrossAClockChange(t *testing.T) {
	p := newPractice(t)
	for wallTime, expected := range map[string]string{
		"2027-03-27 09:00": "2027-03-27T08:00:00Z",
		"2027-03-28 09:00": "2027-03-28T07:00:00Z",
		"2027-10-31 14:00": "2027-10-31T13:00:00Z",
	} {
		p.Exec(`UPDATE bookings SET starts_at = $1, ends_at = $1::timestamptz + '30 minutes'`, wallTime+" Europe/Belgrade")

		event := parseEvent(t, p.sendToPatient(notification.BookingConfirmed))

		start, err := event.DateTimeStart(time.UTC)
		require.NoError(t, err)
		assert.Equal(t, expected, start.Format(time.RFC3339))
	}
}

func TestCancellationKeepsTheUIDAndRaisesTheSequence(t *testing.T) {
	p := newPractice(t)
	confirmed := parseEvent(t, p.sendToPatient(notification.BookingConfirmed))
	p.Exec(`UPDATE bookings SET status = 'cancelledByProvider', revision = revision + 1`)

	message := p.sendToPatient(notification.BookingCancelled)

	cancelled := parseEvent(t, message)
	assert.Equal(t, confirmed.Props.Get(ical.PropUID).Value, cancelled.Props.Get(ical.PropUID).Value)
	assert.Equal(t, "0", confirmed.Props.Get(ical.PropSequence).Value)
	assert.Equal(t, "1", cancelled.Props.Get(ical.PropSequence).Value)
	assert.Equal(t, "CANCELLED", cancelled.Props.Get(ical.PropStatus).Value)
	assert.Contains(t, string(message.Attachments[0].Content), "METHOD:CANCEL\r\n")
}

func TestNamesAreEscapedInTheAttachment(t *testing.T) {
	p := newPractice(t)
	p.Exec(`UPDATE providers SET name = $1 WHERE id = $2`, "Çela; A, B\r\nSTATUS:CANCELLED", p.doctor.ProviderID)

	event := parseEvent(t, p.sendToPatient(notification.BookingConfirmed))

	description, err := event.Props.Text(ical.PropDescription)
	require.NoError(t, err)
	assert.Equal(t, "Çela; A, B\nSTATUS:CANCELLED\n044 123 456", description)
	assert.Len(t, event.Props.Values(ical.PropStatus), 1)
}

func TestOrganizerOfTheAttachmentIsTheSender(t *testing.T) {
	event := parseEvent(t, newPractice(t).sendToPatient(notification.BookingConfirmed))

	assert.Equal(t, "mailto:terminet@vizita.test", event.Props.Get(ical.PropOrganizer).Value)
}

func TestMailOmitsTheErasedPhoneOfAProvider(t *testing.T) {
	p := newPractice(t)
	p.Exec(`UPDATE providers SET phone = ''`)

	assert.NotContains(t, p.sendToPatient(notification.BookingCancelled).Text, "Phone")
}
