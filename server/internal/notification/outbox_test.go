package notification_test

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"vizita.app/server/internal/config"
	"vizita.app/server/internal/fixture"
	"vizita.app/server/internal/mailer"
	"vizita.app/server/internal/notification"
)

// recordingSender fails with err if it is set, and keeps the message otherwise.
type recordingSender struct {
	mutex        sync.Mutex
	err          error
	attemptCount int
	messages     []mailer.Message
}

func (s *recordingSender) Send(_ context.Context, message mailer.Message) error {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.attemptCount++
	if s.err == nil {
		s.messages = append(s.messages, message)
	}
	return s.err
}

var errSMTPDown = errors.New("connection refused")

func (p *practice) newOutbox(sender mailer.Sender) *notification.Outbox {
	settings := config.Server{PublicURL: "https://api.vizita.test", SMTP: config.SMTP{From: "Vizita <terminet@vizita.test>"}}
	return notification.NewOutbox(p.Pool, p.Clock, sender, settings, slog.New(slog.DiscardHandler))
}

// failDue attempts the due mail against a sender that returns err, and returns the number of attempts.
func (p *practice) failDue(err error) int {
	p.t.Helper()
	sender := &recordingSender{err: err}
	require.NoError(p.t, p.newOutbox(sender).SendDue(p.t.Context()))
	return sender.attemptCount
}

// sendDue drains the outbox with a new instance, as after a restart.
func (p *practice) sendDue() []mailer.Message {
	p.t.Helper()
	sender := &recordingSender{}
	require.NoError(p.t, p.newOutbox(sender).SendDue(p.t.Context()))
	return sender.messages
}

// notifyPatient records an event about the booking that only the patient receives.
func (p *practice) notifyPatient(eventType notification.Type) {
	p.t.Helper()
	p.record(notification.Event{Type: eventType, SubjectID: p.bookingID, Origin: notification.ByStaff})
}

func listSubjects(messages []mailer.Message) (subjects []string) {
	for _, message := range messages {
		subjects = append(subjects, message.Subject)
	}
	return subjects
}

func TestSentMailIsNotSentAgain(t *testing.T) {
	p := newPractice(t)
	p.notifyPatient(notification.BookingConfirmed)
	require.Len(t, p.sendDue(), 1)

	p.Clock.Advance(time.Hour)

	assert.Empty(t, p.sendDue())
}

func TestRetryDelayDoubles(t *testing.T) {
	p := newPractice(t)
	p.notifyPatient(notification.BookingConfirmed)
	p.failDue(errSMTPDown)

	for _, delay := range []time.Duration{5 * time.Second, 10 * time.Second, 20 * time.Second} {
		p.Clock.Advance(delay - time.Second)
		assert.Zero(t, p.failDue(errSMTPDown), "before %s", delay)
		p.Clock.Advance(time.Second)
		assert.Equal(t, 1, p.failDue(errSMTPDown), "after %s", delay)
	}
}

func TestPermanentRejectionIsNotRetried(t *testing.T) {
	p := newPractice(t)
	p.notifyPatient(notification.BookingConfirmed)
	p.failDue(fmt.Errorf("reply 550: %w", mailer.ErrRejected))

	p.Clock.Advance(time.Hour)

	assert.Empty(t, p.sendDue())
}

func TestRetriesEndAfterFiveDays(t *testing.T) {
	p := newPractice(t)
	p.notifyPatient(notification.BookingConfirmed)
	p.Clock.Advance(5*24*time.Hour + time.Minute)
	p.failDue(errSMTPDown)

	p.Clock.Advance(time.Hour)

	assert.Empty(t, p.sendDue())
}

func TestRetriedConfirmationArrivesBeforeItsCancellation(t *testing.T) {
	p := newPractice(t)
	p.notifyPatient(notification.BookingConfirmed)
	p.failDue(errSMTPDown)
	p.notifyPatient(notification.BookingCancelled)

	p.Clock.Advance(time.Minute)

	assert.Equal(t, []string{"Your appointment is confirmed", "Your appointment is cancelled"}, listSubjects(p.sendDue()))
}

func TestTwoInstancesSendEachMailOnce(t *testing.T) {
	p := newPractice(t)
	for range 20 {
		p.record(notification.Event{Type: notification.RequestExpired, SubjectID: p.createRequest(fixture.Request{})})
	}
	sender := &recordingSender{}

	var group errgroup.Group
	for range 2 {
		group.Go(func() error { return p.newOutbox(sender).SendDue(t.Context()) })
	}
	require.NoError(t, group.Wait())

	messageIDs := map[string]bool{}
	for _, message := range sender.messages {
		messageIDs[message.ID] = true
	}
	assert.Len(t, sender.messages, 60)
	assert.Len(t, messageIDs, 60)
}

func TestMailToARemovedManagerIsSkipped(t *testing.T) {
	p := newPractice(t)
	p.record(notification.Event{Type: notification.ProfileHidden, SubjectID: p.manager.ProviderID})

	p.Exec(`UPDATE memberships SET active = false WHERE id = $1`, p.manager.MembershipID)

	assert.Empty(t, p.sendDue())
}

func TestInvitationReachesAnAddressWithoutAccount(t *testing.T) {
	p := newPractice(t)
	p.record(notification.Event{Type: notification.InvitationReceived, SubjectID: p.createManagerInvitation("new@example.com")})

	messages := p.sendDue()

	require.Len(t, messages, 1)
	assert.Equal(t, "new@example.com", messages[0].To)
	assert.Contains(t, messages[0].Text, "Klinika Dardania")
}

func TestMailOfAWithdrawnInvitationIsSkipped(t *testing.T) {
	p := newPractice(t)
	p.record(notification.Event{Type: notification.InvitationReceived, SubjectID: p.createManagerInvitation("patient@example.com")})

	p.Exec(`DELETE FROM invitations`)

	assert.Empty(t, p.sendDue())
}
