package provider

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"vizita.app/server/internal/access"
	"vizita.app/server/internal/apperror"
	"vizita.app/server/internal/database"
	"vizita.app/server/internal/rowlock"
	"vizita.app/server/internal/textnorm"
)

// MaxReportsPerDay limits the reports of one user in any 24 hours.
const MaxReportsPerDay = 5

// ErrNoOpenReport means that a report does not exist or is already resolved.
var ErrNoOpenReport = errors.New("no open report has this id")

// ReportInput is a user's complaint about a listing.
type ReportInput struct {
	Reason  string
	Details *string
}

// Report is a stored ReportInput. It does not name the reporter.
type Report struct {
	ID             uuid.UUID  `json:"id"`
	ProviderID     uuid.UUID  `json:"providerId"`
	ProviderName   string     `json:"providerName"`
	Reason         string     `json:"reason"`
	Details        *string    `json:"details"`
	CreatedAt      time.Time  `json:"createdAt"`
	ResolvedAt     *time.Time `json:"resolvedAt"`
	ResolvedBy     *string    `json:"resolvedBy"`
	ResolutionNote *string    `json:"resolutionNote"`
}

// CreateReport reports a published provider. Repeating an open report, as a retry does, stores nothing.
func (s *Service) CreateReport(ctx context.Context, actor access.Actor, providerID uuid.UUID, input ReportInput) error {
	now, details := s.clock.Now(), textnorm.TrimOptional(input.Details)
	return pgx.BeginFunc(ctx, s.pool, func(tx pgx.Tx) error {
		if err := rowlock.LockUser(ctx, tx, actor.UserID); err != nil {
			return err
		}
		var isPublished, isRepeated bool
		var recentCount int
		err := tx.QueryRow(ctx, `
			SELECT EXISTS (SELECT FROM providers WHERE id = $2 AND status = 'published'),
				count(*) FILTER (
					WHERE provider_id = $2 AND reason = $3 AND details IS NOT DISTINCT FROM $4 AND resolved_at IS NULL
				) > 0,
				count(*) FILTER (WHERE created_at > $5)
			FROM reports
			WHERE reporter_user_id = $1`,
			actor.UserID, providerID, input.Reason, details, now.Add(-24*time.Hour),
		).Scan(&isPublished, &isRepeated, &recentCount)
		switch {
		case err != nil:
			return fmt.Errorf("count reports of user %s: %w", actor.UserID, err)
		case !isPublished:
			return apperror.ErrNotFound
		case isRepeated:
			return nil
		case recentCount >= MaxReportsPerDay:
			return apperror.ErrReportLimitReached
		}
		_, err = tx.Exec(ctx, `
			INSERT INTO reports (provider_id, reporter_user_id, reason, details, created_at)
			VALUES ($1, $2, $3, $4, $5)`,
			providerID, actor.UserID, input.Reason, details, now)
		return err
	})
}

// ReportFilter restricts ListReports. Its zero value selects all open reports.
type ReportFilter struct {
	ProviderID       *uuid.UUID
	IncludesResolved bool
}

// ListReports returns reports, oldest first.
func (s *Service) ListReports(ctx context.Context, filter ReportFilter) ([]Report, error) {
	reports, err := database.QueryAll[Report](ctx, s.pool, `
		SELECT reports.id, provider_id, providers.name AS provider_name, reason, details,
			reports.created_at, resolved_at, resolved_by, resolution_note
		FROM reports
		JOIN providers ON providers.id = provider_id
		WHERE ($1::uuid IS NULL OR provider_id = $1) AND ($2 OR resolved_at IS NULL)
		ORDER BY reports.created_at, reports.id`,
		filter.ProviderID, filter.IncludesResolved)
	if err != nil {
		return nil, fmt.Errorf("list reports: %w", err)
	}
	return reports, nil
}

// ResolveReport closes an open report, or returns ErrNoOpenReport.
func (s *Service) ResolveReport(ctx context.Context, reportID uuid.UUID, note, administrator string) error {
	result, err := s.pool.Exec(ctx, `
		UPDATE reports
		SET resolved_at = $2, resolved_by = $3, resolution_note = $4
		WHERE id = $1 AND resolved_at IS NULL`,
		reportID, s.clock.Now(), administrator, textnorm.TrimOptional(&note))
	if err != nil {
		return fmt.Errorf("resolve report %s: %w", reportID, err)
	}
	if result.RowsAffected() == 0 {
		return ErrNoOpenReport
	}
	return nil
}

// EraseReports clears the free text of the reports that userID made.
func EraseReports(ctx context.Context, tx pgx.Tx, userID uuid.UUID) error {
	if _, err := tx.Exec(ctx, `UPDATE reports SET details = NULL WHERE reporter_user_id = $1`, userID); err != nil {
		return fmt.Errorf("erase reports of user %s: %w", userID, err)
	}
	return nil
}
