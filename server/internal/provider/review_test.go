package provider_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"vizita.app/server/internal/access"
	"vizita.app/server/internal/fixture"
	"vizita.app/server/internal/provider"
)

func (p *practice) publish() provider.Listing {
	p.t.Helper()
	listing, err := p.service.Publish(p.t.Context(), p.id, "drita")
	require.NoError(p.t, err)
	return listing
}

func (p *practice) reject(reason string) provider.Listing {
	p.t.Helper()
	listing, err := p.service.Reject(p.t.Context(), p.id, reason, "drita")
	require.NoError(p.t, err)
	return listing
}

func (p *practice) hide(reason string) {
	p.t.Helper()
	appointments, err := p.service.ListFutureAppointments(p.t.Context(), p.id)
	require.NoError(p.t, err)
	_, err = p.service.HideAfterConfirmation(p.t.Context(), p.id, reason, "drita", appointments)
	require.NoError(p.t, err)
}

func TestPublishMakesProfilePublicAndNotifiesTheOwner(t *testing.T) {
	p := newPractice(t, fixture.Provider{Status: "pending"})

	p.publish()

	assert.Equal(t, provider.StatusPublished, p.getProfile().Status)
	assert.Equal(t, []string{"profilePublished"}, p.listNotificationTypes(access.RoleProfessional))
}

func TestPublishAppliesPendingChanges(t *testing.T) {
	p := newPractice(t, fixture.Provider{})
	p.rename("Dr. Arta Gashi")

	listing := p.publish()

	assert.Equal(t, "Dr. Arta Gashi", p.getProfile().Name)
	assert.Nil(t, listing.PendingChanges)
}

func TestPublishRefusesAProfileWithNothingToReview(t *testing.T) {
	p := newPractice(t, fixture.Provider{})

	_, err := p.service.Publish(t.Context(), p.id, "drita")

	assert.ErrorIs(t, err, provider.ErrAlreadyPublished)
}

func TestRejectedProfileStaysPendingWithTheReason(t *testing.T) {
	p := newPractice(t, fixture.Provider{Status: "pending"})

	listing := p.reject("Unknown licence")

	assert.Equal(t, provider.StatusPending, listing.Status)
	assert.Equal(t, "rejected", listing.ReviewState)
	assert.Equal(t, new("Unknown licence"), listing.ReviewReason)
}

func TestSavingARejectedProfileResubmitsIt(t *testing.T) {
	p := newPractice(t, fixture.Provider{Status: "pending"})
	p.reject("Unknown licence")

	listing := p.update(func(input *provider.Input) { input.LicenceNumber = new("OMK-1234") })

	assert.Equal(t, "inReview", listing.ReviewState)
}

func TestRejectingChangesKeepsTheApprovedProfilePublic(t *testing.T) {
	p := newPractice(t, fixture.Provider{})
	p.rename("Best dentist")

	listing := p.reject("Use your own name")

	assert.Nil(t, listing.PendingChanges)
	assert.Equal(t, new("Use your own name"), listing.ReviewReason)
	assert.Equal(t, "Dr. Arta Krasniqi", p.getProfile().Name)
}

func TestRejectRefusesAPublishedProfileWithoutChanges(t *testing.T) {
	p := newPractice(t, fixture.Provider{})

	_, err := p.service.Reject(t.Context(), p.id, "Closed", "drita")

	assert.ErrorIs(t, err, provider.ErrNothingToReject)
}

func TestSavingAHiddenProfileKeepsItHidden(t *testing.T) {
	p := newPractice(t, fixture.Provider{})
	p.hide("Closed")

	listing := p.rename("Dr. Arta Gashi")

	assert.Equal(t, "hidden", listing.ReviewState)
	assert.Equal(t, new("Closed"), listing.ReviewReason)
}

func TestHideCancelsFutureBookingWithANotice(t *testing.T) {
	p := newPractice(t, fixture.Provider{})
	p.bookPatient()

	p.hide("Closed")

	assert.Equal(t, "cancelledByProvider", fixture.QueryValue[string](p.Store, `SELECT status FROM bookings`))
	assert.Equal(t, []string{"bookingCancelled"}, p.listNotificationTypes(access.RolePatient))
}

func TestHideRefusesABookingMadeAfterTheConfirmation(t *testing.T) {
	p := newPractice(t, fixture.Provider{})
	p.bookPatient()

	_, err := p.service.HideAfterConfirmation(t.Context(), p.id, "Closed", "drita", nil)

	assert.ErrorIs(t, err, provider.ErrUnconfirmedAppointment)
}

func TestEachDecisionIsRecordedWithItsValues(t *testing.T) {
	p := newPractice(t, fixture.Provider{Status: "pending"})
	p.publish()
	p.rename("Best dentist")
	p.reject("Use your own name")

	details, err := p.service.GetReviewDetails(t.Context(), p.id)

	require.NoError(t, err)
	require.Len(t, details.Decisions, 2)
	assert.Equal(t, "publish", details.Decisions[0].Action)
	assert.Equal(t, provider.Decision{
		Action:         "rejectChanges",
		Reason:         new("Use your own name"),
		ReviewedFields: provider.ReviewedFields{Name: "Best dentist", SpecialtyIDs: details.SpecialtyIDs},
		DecidedBy:      new("drita"),
		DecidedAt:      fixture.Now,
	}, details.Decisions[1])
}

func TestReviewQueueHoldsNewProfilesAndPendingChanges(t *testing.T) {
	p := newPractice(t, fixture.Provider{})
	p.rename("Dr. Arta Gashi")
	p.CreateProvider(fixture.Provider{Name: "New", Status: "pending"})
	p.CreateProvider(fixture.Provider{Name: "Unchanged"})

	overviews, err := p.service.List(t.Context(), provider.ListFilter{NeedsReview: true})

	require.NoError(t, err)
	require.Len(t, overviews, 2)
	assert.ElementsMatch(t, []string{"Dr. Arta Krasniqi", "New"}, []string{overviews[0].Name, overviews[1].Name})
}

func TestWithdrawnProfileCannotBePublished(t *testing.T) {
	p := newPractice(t, fixture.Provider{})
	require.NoError(t, pgx.BeginFunc(t.Context(), p.Pool, func(tx pgx.Tx) error {
		_, err := provider.Withdraw(t.Context(), tx, []uuid.UUID{p.id}, fixture.Now)
		return err
	}))

	_, err := p.service.Publish(t.Context(), p.id, "Blerta")

	assert.ErrorIs(t, err, provider.ErrWithdrawn)
}

func TestPublishedProfileTakesAppointmentsOnlyIfItHasStaff(t *testing.T) {
	p := newPractice(t, fixture.Provider{Kind: "clinic"})
	for name, test := range map[string]struct {
		clinicID *uuid.UUID
		expected bool
	}{"managed by a clinic": {&p.id, true}, "without staff": {nil, false}} {
		t.Run(name, func(t *testing.T) {
			providerID := p.CreateProvider(fixture.Provider{Status: "hidden", ClinicID: test.clinicID})

			listing, err := p.service.Publish(t.Context(), providerID, "Blerta")

			require.NoError(t, err)
			assert.Equal(t, test.expected, listing.BookingsEnabled)
			assert.Equal(t, test.expected, listing.RequestsEnabled)
		})
	}
}
