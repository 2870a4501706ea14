package account

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"vizita.app/server/internal/access"
	"vizita.app/server/internal/apperror"
	"vizita.app/server/internal/appointment"
	"vizita.app/server/internal/database"
	"vizita.app/server/internal/textnorm"
)

// User is a person with a proven email.
type User struct {
	ID               uuid.UUID
	Email            string
	DisplayName      string
	Language         string
	RemindersEnabled bool
	HasPassword      bool
	LastContactPhone *string
	CreatedAt        time.Time
}

// Membership is a role that a user holds. The provider's fields are nil for a patient.
type Membership struct {
	ID                  uuid.UUID
	UserID              uuid.UUID
	Role                access.Role
	ProviderID          *uuid.UUID
	ProviderName        *string
	PhotoID             *uuid.UUID
	ReviewState         *string
	PendingRequestCount int
}

// Account is a user with their active memberships, the patient's first.
type Account struct {
	User        User
	Memberships []Membership
}

// Changes holds the settings to replace; a nil field keeps its value.
type Changes struct {
	DisplayName      *string
	Language         *string
	RemindersEnabled *bool
}

// GetAccount returns the account of actor.
func (s *Service) GetAccount(ctx context.Context, actor access.Actor) (Account, error) {
	return s.loadAccount(ctx, s.pool, actor.UserID)
}

// UpdateAccount applies changes to the user of actor.
func (s *Service) UpdateAccount(ctx context.Context, actor access.Actor, changes Changes) (Account, error) {
	if changes.DisplayName != nil {
		displayName, err := parseDisplayName(*changes.DisplayName)
		if err != nil {
			return Account{}, err
		}
		changes.DisplayName = &displayName
	}
	_, err := s.pool.Exec(ctx, `
		UPDATE users
		SET display_name = coalesce($2, display_name),
			language = coalesce($3, language),
			reminders_enabled = coalesce($4, reminders_enabled)
		WHERE id = $1`,
		actor.UserID, changes.DisplayName, changes.Language, changes.RemindersEnabled)
	if err != nil {
		return Account{}, fmt.Errorf("update user: %w", err)
	}
	return s.GetAccount(ctx, actor)
}

func (s *Service) loadAccount(ctx context.Context, db database.Querier, userID uuid.UUID) (Account, error) {
	user, err := database.QueryOne[User](ctx, db, `
		SELECT id, email, display_name, language, reminders_enabled, last_contact_phone, created_at,
			password_hash IS NOT NULL AS has_password
		FROM users
		WHERE id = $1`,
		userID)
	if err != nil {
		return Account{}, fmt.Errorf("load user %s: %w", userID, err)
	}
	memberships, err := s.loadMemberships(ctx, db, userID)
	return Account{User: user, Memberships: memberships}, err
}

func (s *Service) loadMemberships(ctx context.Context, db database.Querier, userID uuid.UUID) ([]Membership, error) {
	// A request on a clinic's own calendar has that clinic in both columns, so one condition serves both roles.
	memberships, err := database.QueryAll[Membership](ctx, db, `
		SELECT memberships.id, memberships.user_id, memberships.role, memberships.provider_id,
			providers.name AS provider_name, providers.photo_id, providers.review_state,
			(
				SELECT count(*)
				FROM appointment_requests AS requests
				WHERE (requests.provider_id = providers.id OR requests.clinic_id = providers.id)
					AND requests.status = 'pending' AND requests.created_at > $2
			) AS pending_request_count
		FROM memberships
		LEFT JOIN providers ON providers.id = memberships.provider_id
		WHERE memberships.user_id = $1 AND memberships.active
		ORDER BY memberships.role <> 'patient', memberships.created_at, memberships.id`,
		userID, s.clock.Now().Add(-appointment.RequestLifetime))
	if err != nil {
		return nil, fmt.Errorf("load memberships of user %s: %w", userID, err)
	}
	return memberships, nil
}

func parseEmail(input string) (string, error) {
	email, ok := textnorm.ParseEmail(input)
	if !ok {
		return "", apperror.NewFieldError("email", apperror.InvalidEmail)
	}
	return email, nil
}

func parseDisplayName(input string) (string, error) {
	displayName := textnorm.CleanLine(input)
	if displayName == "" {
		return "", apperror.NewFieldError("displayName", apperror.Required)
	}
	return displayName, nil
}
