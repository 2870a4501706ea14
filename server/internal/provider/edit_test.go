package provider_test

import (
	"errors"
	"sync"
	"sync/atomic"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"vizita.app/server/internal/access"
	"vizita.app/server/internal/apperror"
	"vizita.app/server/internal/fixture"
	"vizita.app/server/internal/provider"
)

func TestCreateStartsInReview(t *testing.T) {
	p := newPractice(t, fixture.Provider{})

	created, err := p.service.Create(t.Context(), p.CreatePatient(fixture.User{}), p.newInput())

	require.NoError(t, err)
	assert.Equal(t, "inReview", created.Listing.ReviewState)
	assert.Equal(t, access.RoleProfessional, created.Membership.Role)
}

func TestConcurrentCreatesStopAtTheProfileLimit(t *testing.T) {
	p := newPractice(t, fixture.Provider{})
	user, input := p.CreatePatient(fixture.User{}), p.newInput()
	var refusedCount atomic.Int32
	var group sync.WaitGroup

	for range provider.MaxProfilesPerAccount + 3 {
		group.Go(func() {
			if _, err := p.service.Create(t.Context(), user, input); errors.Is(err, apperror.ErrProfileLimitReached) {
				refusedCount.Add(1)
			}
		})
	}
	group.Wait()

	assert.EqualValues(t, 3, refusedCount.Load())
	assert.Equal(t, provider.MaxProfilesPerAccount,
		fixture.QueryValue[int](p.Store, `SELECT count(*) FROM providers WHERE status = 'pending'`))
}

func TestNewNameOfPublishedProfileWaitsForReview(t *testing.T) {
	p := newPractice(t, fixture.Provider{})

	listing := p.rename("Dr. Arta Gashi")

	assert.Equal(t, "Dr. Arta Gashi", listing.PendingChanges.Name)
	assert.Equal(t, "Dr. Arta Krasniqi", p.getProfile().Name)
}

func TestNewTitleAndSpecialtiesOfPublishedProfileWaitForReview(t *testing.T) {
	p := newPractice(t, fixture.Provider{})
	specialtyIDs := []uuid.UUID{p.GetSpecialtyID("cardiology")}

	listing := p.update(func(input *provider.Input) { input.Title, input.SpecialtyIDs = new("Prof."), specialtyIDs })

	assert.Equal(t,
		&provider.ReviewedFields{Name: "Dr. Arta Krasniqi", Title: new("Prof."), SpecialtyIDs: specialtyIDs},
		listing.PendingChanges)
	assert.Equal(t,
		provider.ReviewedFields{Name: "Dr. Arta Krasniqi", SpecialtyIDs: []uuid.UUID{p.GetSpecialtyID("dentistry")}},
		listing.GetApprovedFields())
}

func TestNewPhoneOfPublishedProfileAppliesAtOnce(t *testing.T) {
	p := newPractice(t, fixture.Provider{})

	listing := p.update(func(input *provider.Input) { input.Phone = "049 222 333" })

	assert.Nil(t, listing.PendingChanges)
	assert.Equal(t, "+38349222333", p.getProfile().Phone)
}

func TestRestoringTheApprovedNameWithdrawsPendingChanges(t *testing.T) {
	p := newPractice(t, fixture.Provider{})
	p.rename("Dr. Arta Gashi")

	assert.Nil(t, p.rename("Dr. Arta Krasniqi").PendingChanges)
}

func TestNewNameOfPendingProfileAppliesAtOnce(t *testing.T) {
	p := newPractice(t, fixture.Provider{Status: "pending"})

	listing := p.rename("Dr. Arta Gashi")

	assert.Equal(t, "Dr. Arta Gashi", listing.Name)
	assert.Nil(t, listing.PendingChanges)
}

func TestKindCannotChange(t *testing.T) {
	p := newPractice(t, fixture.Provider{Kind: "clinic"})

	_, err := p.service.Update(t.Context(), p.owner, p.id, p.newInput())

	assert.Equal(t, apperror.NewFieldError("kind", apperror.Invalid), err)
}

func TestUnchangedPinWithoutSourceStaysApproximate(t *testing.T) {
	p := newPractice(t, fixture.Provider{})
	p.update(func(input *provider.Input) { input.PinSource = "town" })

	assert.True(t, p.update(func(input *provider.Input) { input.PinSource = "" }).PinApproximate)
}

func TestPriceAcceptsCommaOrPoint(t *testing.T) {
	p := newPractice(t, fixture.Provider{})

	services := p.update(func(input *provider.Input) {
		input.Services = []provider.ServiceInput{
			{Name: "Check-up", DurationMin: 30, PriceEur: new("15,50")},
			{Name: "Cleaning", DurationMin: 30, PriceEur: new("15.5")},
		}
	}).Services

	assert.Equal(t, []string{"15.50", "15.50"}, []string{*services[0].PriceEur, *services[1].PriceEur})
}

func TestUpdateKeepsListedServiceAndDeletesTheRest(t *testing.T) {
	p := newPractice(t, fixture.Provider{})
	p.CreateService(p.id, fixture.Service{Name: "Removed"})
	keptID := p.CreateService(p.id, fixture.Service{Name: "Check-up"})

	services := p.update(func(input *provider.Input) {
		input.Services = []provider.ServiceInput{{ID: &keptID, Name: "Consultation", DurationMin: 20}}
	}).Services

	assert.Equal(t, []provider.OfferedService{{ID: keptID, ProviderID: p.id, Name: "Consultation", DurationMin: 20}}, services)
}

func TestServiceOfAnotherProviderIsNotOverwritten(t *testing.T) {
	p := newPractice(t, fixture.Provider{})
	otherID := p.CreateService(p.CreateProvider(fixture.Provider{}), fixture.Service{Name: "Check-up"})

	p.update(func(input *provider.Input) {
		input.Services = []provider.ServiceInput{{ID: &otherID, Name: "Overwritten", DurationMin: 20}}
	})

	assert.Equal(t, "Check-up", fixture.QueryValue[string](p.Store, `SELECT name FROM services WHERE id = $1`, otherID))
}

func TestOnlyARelocationNotifiesBookedPatients(t *testing.T) {
	tests := map[string]struct {
		change   func(*provider.Input)
		expected []string
	}{
		"new address":     {func(i *provider.Input) { i.Address = "Rr. UÇK 5" }, []string{"addressChanged"}},
		"pin moved 1 km":  {func(i *provider.Input) { i.Lat += 0.009 }, []string{"addressChanged"}},
		"pin moved 20 m":  {func(i *provider.Input) { i.Lat += 0.00018 }, nil},
		"new description": {func(i *provider.Input) { i.Description = "Second floor" }, nil},
	}
	for name, test := range tests {
		t.Run(name, func(t *testing.T) {
			p := newPractice(t, fixture.Provider{})
			p.bookPatient()

			p.update(test.change)

			assert.ElementsMatch(t, test.expected, p.listNotificationTypes(access.RolePatient))
		})
	}
}

func TestWhoMayEditAProfile(t *testing.T) {
	p := newPractice(t, fixture.Provider{Kind: "clinic"})
	ownerlessID := p.CreateProvider(fixture.Provider{ClinicID: &p.id})
	ownedID := p.CreateProvider(fixture.Provider{ClinicID: &p.id})
	doctor := p.CreateStaff(ownedID, fixture.User{})
	tests := map[string]struct {
		actor      access.Actor
		providerID uuid.UUID
		expected   error
	}{
		"owner":                                {doctor, ownedID, nil},
		"manager, linked profile of no owner":  {p.owner, ownerlessID, nil},
		"manager, linked profile of an owner":  {p.owner, ownedID, apperror.ErrNotFound},
		"manager, profile that is not linked":  {p.owner, p.CreateProvider(fixture.Provider{}), apperror.ErrNotFound},
		"professional, profile of a colleague": {doctor, ownerlessID, apperror.ErrNotFound},
		"patient":                              {p.CreatePatient(fixture.User{}), ownedID, apperror.ErrForbidden},
	}
	for name, test := range tests {
		t.Run(name, func(t *testing.T) {
			_, readErr := p.service.GetListing(t.Context(), test.actor, test.providerID)
			_, writeErr := p.service.Update(t.Context(), test.actor, test.providerID, p.newInput())

			assert.ErrorIs(t, readErr, test.expected)
			assert.ErrorIs(t, writeErr, test.expected)
		})
	}
}
