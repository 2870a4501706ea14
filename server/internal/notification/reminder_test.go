package notification_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"vizita.app/server/internal/fixture"
	"vizita.app/server/internal/notification"
)

// The booking of newPractice starts on day 3 at 10:00.
func (p *practice) recordRemindersAt(dayOffset, hour, minute int) {
	p.t.Helper()
	p.Clock.Set(fixture.GetInstant(dayOffset, hour, minute))
	require.NoError(p.t, p.newService().RecordDueReminders(p.t.Context()))
}

func TestNoReminderEarlierThan24HoursBefore(t *testing.T) {
	p := newPractice(t)

	p.recordRemindersAt(2, 9, 59)

	assert.Empty(t, p.sendDue())
}

func TestOneReminderIsSentTheDayBefore(t *testing.T) {
	p := newPractice(t)

	p.recordRemindersAt(2, 10, 0)
	p.recordRemindersAt(2, 10, 1)

	assert.Equal(t, []string{"Reminder of your appointment"}, listSubjects(p.sendDue()))
}

func TestAcceptedRequestGetsAReminder(t *testing.T) {
	p := newPractice(t)
	p.createRequest(fixture.Request{ProposedStart: new(fixture.GetInstant(2, 9, 0))})

	p.recordRemindersAt(1, 9, 0)

	assert.Equal(t, []string{"patient requestReminder"}, p.listRecorded())
}

func TestBookingMadeWithin24HoursGetsNoReminder(t *testing.T) {
	p := newPractice(t)
	p.Clock.Set(fixture.GetInstant(2, 15, 0))
	p.notifyPatient(notification.BookingConfirmed)

	p.recordRemindersAt(2, 15, 1)

	assert.Equal(t, []string{"patient bookingConfirmed"}, p.listRecorded())
}

func TestQueuedReminderIsSkippedAfterAChange(t *testing.T) {
	for name, change := range map[string]string{
		"cancelled":     `UPDATE bookings SET status = 'cancelledByProvider'`,
		"moved":         `UPDATE bookings SET starts_at = starts_at + '2 days', ends_at = ends_at + '2 days'`,
		"reminders off": `UPDATE users SET reminders_enabled = false`,
	} {
		t.Run(name, func(t *testing.T) {
			p := newPractice(t)
			p.recordRemindersAt(2, 10, 0)

			p.Exec(change)

			assert.Empty(t, p.sendDue())
		})
	}
}

func TestMovedBookingGetsAReminderForItsNewTime(t *testing.T) {
	p := newPractice(t)
	p.recordRemindersAt(2, 10, 0)
	p.sendDue()
	p.Exec(`UPDATE bookings SET starts_at = starts_at + '2 days', ends_at = ends_at + '2 days'`)

	p.recordRemindersAt(4, 10, 0)

	assert.Len(t, p.sendDue(), 1)
}

func TestToggleStopsRemindersButNotCancellations(t *testing.T) {
	p := newPractice(t)
	p.Exec(`UPDATE users SET reminders_enabled = false`)

	p.recordRemindersAt(2, 10, 0)
	p.notifyPatient(notification.BookingCancelled)

	assert.Equal(t, []string{"Your appointment is cancelled"}, listSubjects(p.sendDue()))
}
