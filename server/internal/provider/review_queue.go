package provider

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"vizita.app/server/internal/database"
)

// ListFilter restricts List. Its zero value selects every provider.
type ListFilter struct {
	Status string
	// NeedsReview selects new profiles in review, and published ones with pending changes.
	NeedsReview bool
}

// Overview is one provider in the administrator's list.
type Overview struct {
	ID                uuid.UUID `json:"id"`
	Kind              string    `json:"kind"`
	Name              string    `json:"name"`
	City              string    `json:"city"`
	Status            string    `json:"status"`
	ReviewState       string    `json:"reviewState"`
	HasPendingChanges bool      `json:"hasPendingChanges"`
	OpenReportCount   int       `json:"openReportCount"`
	UpdatedAt         time.Time `json:"updatedAt"`
}

// List returns providers in any status, least recently updated first.
func (s *Service) List(ctx context.Context, filter ListFilter) ([]Overview, error) {
	overviews, err := database.QueryAll[Overview](ctx, s.pool, `
		SELECT providers.id, kind, providers.name, cities.name AS city, status, review_state, updated_at,
			pending_changes.provider_id IS NOT NULL AS has_pending_changes,
			(SELECT count(*) FROM reports WHERE provider_id = providers.id AND resolved_at IS NULL) AS open_report_count
		FROM providers
		JOIN cities ON cities.id = city_id
		LEFT JOIN pending_changes ON pending_changes.provider_id = providers.id
		WHERE $1 IN ('', status)
			AND (NOT $2 OR review_state = 'inReview' OR (status = 'published' AND submitted_at IS NOT NULL))
		ORDER BY updated_at, providers.name COLLATE "sq-x-icu", providers.id`,
		filter.Status, filter.NeedsReview)
	if err != nil {
		return nil, fmt.Errorf("list providers: %w", err)
	}
	return overviews, nil
}

// Member is a user who owns or manages a provider.
type Member struct {
	DisplayName string `json:"displayName"`
	Email       string `json:"email"`
}

// ReviewDetails is everything that the administrator sees of one provider.
type ReviewDetails struct {
	Listing
	Members     []Member
	Decisions   []Decision
	OpenReports []Report
}

// GetReviewDetails returns the details of a provider in any status, or ErrNotFound.
func (s *Service) GetReviewDetails(ctx context.Context, providerID uuid.UUID) (ReviewDetails, error) {
	listing, err := LoadListing(ctx, s.pool, providerID, s.clock.Now())
	if err != nil {
		return ReviewDetails{}, err
	}
	members, err := database.QueryAll[Member](ctx, s.pool, `
		SELECT display_name, email
		FROM memberships
		JOIN users ON users.id = user_id
		WHERE provider_id = $1 AND active
		ORDER BY memberships.created_at, email`,
		providerID)
	if err != nil {
		return ReviewDetails{}, fmt.Errorf("list members of provider %s: %w", providerID, err)
	}
	decisions, err := database.QueryAll[Decision](ctx, s.pool, `
		SELECT action, reason, name, title, specialty_ids, decided_by, decided_at
		FROM review_decisions
		WHERE provider_id = $1
		ORDER BY id`,
		providerID)
	if err != nil {
		return ReviewDetails{}, fmt.Errorf("list decisions about provider %s: %w", providerID, err)
	}
	reports, err := s.ListReports(ctx, ReportFilter{ProviderID: &providerID})
	if err != nil {
		return ReviewDetails{}, err
	}
	return ReviewDetails{Listing: listing, Members: members, Decisions: decisions, OpenReports: reports}, nil
}
