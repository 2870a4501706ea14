package notification_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"vizita.app/server/internal/access"
	"vizita.app/server/internal/apperror"
	"vizita.app/server/internal/fixture"
	"vizita.app/server/internal/notification"
)

func (p *practice) newService() *notification.Service {
	return notification.NewService(p.Pool, p.Clock)
}

func (p *practice) listFirstPage(actor access.Actor) notification.List {
	p.t.Helper()
	list, err := p.newService().List(p.t.Context(), actor, 1)
	require.NoError(p.t, err)
	return list
}

func TestListShowsTheLatestFirstAndCountsAllPages(t *testing.T) {
	p := newPractice(t)
	for range 20 {
		p.notifyPatient(notification.AddressChanged)
	}
	p.notifyPatient(notification.BookingCancelled)

	list := p.listFirstPage(p.patient)

	assert.Equal(t, notification.BookingCancelled, list.Items[0].Type)
	assert.Equal(t, new(2), list.NextPage)
	assert.Equal(t, 21, list.UnreadCount)
}

func TestListNamesTheMembershipThatOpensTheItem(t *testing.T) {
	p := newPractice(t)
	p.record(notification.Event{Type: notification.BookingConfirmed, SubjectID: p.bookingID})
	doctorAsPatient := access.Actor{UserID: p.doctor.UserID, Role: access.RolePatient}

	item := p.listFirstPage(doctorAsPatient).Items[0]

	assert.Equal(t, p.doctor.MembershipID, item.MembershipID)
	assert.Equal(t, new("Blerta Gashi"), item.PatientName)
}

func TestReceiptOfAnOwnChangeIsAlreadyRead(t *testing.T) {
	p := newPractice(t)

	p.record(notification.Event{Type: notification.BookingCancelled, SubjectID: p.bookingID, Origin: notification.ByPatient})

	assert.Zero(t, p.listFirstPage(p.patient).UnreadCount)
	assert.Equal(t, 1, p.listFirstPage(p.doctor).UnreadCount)
}

func TestDeletingThePatientErasesTheirNameFromNotifications(t *testing.T) {
	p := newPractice(t)
	p.record(notification.Event{Type: notification.BookingConfirmed, SubjectID: p.bookingID})

	p.Exec(`DELETE FROM users WHERE id = $1`, p.patient.UserID)

	assert.Nil(t, p.listFirstPage(p.doctor).Items[0].PatientName)
}

func TestRemovedManagerSeesNoNotificationOfTheClinic(t *testing.T) {
	p := newPractice(t)
	p.record(notification.Event{Type: notification.BookingConfirmed, SubjectID: p.bookingID})

	p.Exec(`UPDATE memberships SET active = false WHERE id = $1`, p.manager.MembershipID)

	assert.Empty(t, p.listFirstPage(p.manager).Items)
}

func TestMarkReadAffectsOneNotification(t *testing.T) {
	p := newPractice(t)
	p.notifyPatient(notification.AddressChanged)
	p.notifyPatient(notification.BookingCancelled)

	require.NoError(t, p.newService().MarkRead(t.Context(), p.patient, p.listFirstPage(p.patient).Items[0].ID))

	assert.Equal(t, 1, p.listFirstPage(p.patient).UnreadCount)
}

func TestMarkReadOfAnotherUsersNotificationIsNotFound(t *testing.T) {
	p := newPractice(t)
	p.notifyPatient(notification.BookingCancelled)

	err := p.newService().MarkRead(t.Context(), p.doctor, p.listFirstPage(p.patient).Items[0].ID)

	assert.ErrorIs(t, err, apperror.ErrNotFound)
}

func TestMarkAllReadAffectsOneUser(t *testing.T) {
	p := newPractice(t)
	p.record(notification.Event{Type: notification.BookingCancelled, SubjectID: p.bookingID})

	require.NoError(t, p.newService().MarkAllRead(t.Context(), p.doctor))

	assert.Zero(t, p.listFirstPage(p.doctor).UnreadCount)
	assert.Equal(t, 1, p.listFirstPage(p.manager).UnreadCount)
}

func TestPurgeDeletesSentMailAndKeepsPendingMail(t *testing.T) {
	p := newPractice(t)
	p.notifyPatient(notification.BookingConfirmed)
	p.sendDue()
	p.notifyPatient(notification.BookingCancelled)
	p.Clock.Advance(8 * 24 * time.Hour)

	require.NoError(t, p.newService().Purge(t.Context()))

	assert.Equal(t, []string{"pending"}, fixture.QueryValue[[]string](p.Store, `SELECT array_agg(status) FROM outbox`))
}

func TestPurgeDeletesNotificationsAfter180Days(t *testing.T) {
	p := newPractice(t)
	p.notifyPatient(notification.BookingConfirmed)
	p.Clock.Advance(181 * 24 * time.Hour)
	p.notifyPatient(notification.BookingCancelled)

	require.NoError(t, p.newService().Purge(t.Context()))

	assert.Equal(t, []string{"patient bookingCancelled"}, p.listRecorded())
}
