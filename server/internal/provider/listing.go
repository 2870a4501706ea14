package provider

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"vizita.app/server/internal/access"
	"vizita.app/server/internal/database"
	"vizita.app/server/internal/rowlock"
)

// ReviewedFields are the fields of a published profile that change only through review.
type ReviewedFields struct {
	Name         string
	Title        *string
	SpecialtyIDs []uuid.UUID
}

func (f ReviewedFields) equals(other ReviewedFields) bool {
	isSameTitle := f.Title == other.Title || (f.Title != nil && other.Title != nil && *f.Title == *other.Title)
	return f.Name == other.Name && isSameTitle && slices.Equal(f.SpecialtyIDs, other.SpecialtyIDs)
}

// PrivateFields are the columns that only the owner and the administrator see.
type PrivateFields struct {
	ReviewState   string
	ReviewReason  *string
	PinSource     string
	LicenceNumber *string
}

// Listing is a provider as its owner sees it.
type Listing struct {
	Profile
	PrivateFields
	PendingChanges *ReviewedFields
}

// GetListing returns the listing of a provider that actor may edit.
func (s *Service) GetListing(ctx context.Context, actor access.Actor, providerID uuid.UUID) (Listing, error) {
	if err := requireEditor(ctx, s.pool, actor, providerID); err != nil {
		return Listing{}, err
	}
	return LoadListing(ctx, s.pool, providerID, s.clock.Now())
}

// LoadListing returns the listing of providerID in any status, or ErrNotFound. It checks no permission.
func LoadListing(ctx context.Context, db database.Querier, providerID uuid.UUID, now time.Time) (Listing, error) {
	batch := &pgx.Batch{}
	var privateFields []PrivateFields
	queueRows(batch, &privateFields, `
		SELECT review_state, review_reason, pin_source, licence_number
		FROM providers
		WHERE id = $1`,
		providerID)
	var pendingChanges []ReviewedFields
	queueRows(batch, &pendingChanges, `
		SELECT name, title, specialty_ids
		FROM pending_changes
		WHERE provider_id = $1`,
		providerID)
	profile, err := loadProfile(ctx, db, batch, providerID, now)
	if err != nil {
		return Listing{}, err
	}
	listing := Listing{Profile: profile, PrivateFields: privateFields[0]}
	if len(pendingChanges) > 0 {
		listing.PendingChanges = &pendingChanges[0]
	}
	return listing, nil
}

// lockListing locks the row of providerID until tx ends, and returns its listing.
func lockListing(ctx context.Context, tx pgx.Tx, providerID uuid.UUID, now time.Time) (Listing, error) {
	if err := rowlock.LockProviders(ctx, tx, providerID); err != nil {
		return Listing{}, err
	}
	return LoadListing(ctx, tx, providerID, now)
}

// GetApprovedFields returns the values that are public while the profile is published.
func (l Listing) GetApprovedFields() ReviewedFields {
	return ReviewedFields{Name: l.Name, Title: l.Title, SpecialtyIDs: l.SpecialtyIDs}
}

// getSubmittedFields returns the values that the owner saved last.
func (l Listing) getSubmittedFields() ReviewedFields {
	if l.PendingChanges != nil {
		return *l.PendingChanges
	}
	return l.GetApprovedFields()
}
