package account

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"vizita.app/server/internal/access"
	"vizita.app/server/internal/apperror"
	"vizita.app/server/internal/database"
)

const (
	sessionIdleTimeout = 90 * 24 * time.Hour
	// sessionTouchInterval is the shortest time between two writes of last_used_at.
	sessionTouchInterval = 10 * time.Minute
	tokenAudience        = "vizita-api"
)

// IssueToken inserts a session for userID and returns the JWT that names it.
func (s *Service) IssueToken(ctx context.Context, db database.Querier, userID uuid.UUID) (string, error) {
	sessionID, now := uuid.New(), s.clock.Now()
	_, err := db.Exec(ctx, `
		INSERT INTO sessions (id, user_id, created_at, last_used_at)
		VALUES ($1, $2, $3, $3)`,
		sessionID, userID, now)
	if err != nil {
		return "", fmt.Errorf("insert session: %w", err)
	}
	// The token has no expiry of its own: the session row decides whether it is valid.
	return jwt.NewWithClaims(jwt.SigningMethodHS256, jwt.RegisteredClaims{
		ID:       sessionID.String(),
		Subject:  userID.String(),
		Audience: jwt.ClaimStrings{tokenAudience},
		IssuedAt: jwt.NewNumericDate(now),
	}).SignedString(s.jwtSecret)
}

// Authenticate returns the holder of token acting as membershipID, or as the patient if membershipID is nil.
// It returns ErrUnauthorized without a live session, and ErrForbidden for a revoked or another user's membership.
func (s *Service) Authenticate(ctx context.Context, token string, membershipID *uuid.UUID) (access.Actor, error) {
	sessionID, err := s.parseToken(token)
	if err != nil {
		return access.Actor{}, apperror.ErrUnauthorized
	}
	actor, now := access.Actor{SessionID: sessionID}, s.clock.Now()
	var lastUsedAt time.Time
	err = s.pool.QueryRow(ctx, `
		SELECT sessions.user_id, sessions.last_used_at,
			memberships.id, coalesce(memberships.role, ''), memberships.provider_id
		FROM sessions
		LEFT JOIN memberships ON memberships.user_id = sessions.user_id AND memberships.active
			AND coalesce(memberships.id = $2, memberships.role = 'patient')
		WHERE sessions.id = $1 AND sessions.last_used_at > $3`,
		sessionID, membershipID, now.Add(-sessionIdleTimeout),
	).Scan(&actor.UserID, &lastUsedAt, &actor.MembershipID, &actor.Role, &actor.ProviderID)
	switch {
	case errors.Is(err, pgx.ErrNoRows):
		return access.Actor{}, apperror.ErrUnauthorized
	case err != nil:
		return access.Actor{}, fmt.Errorf("load session: %w", err)
	case actor.MembershipID == uuid.Nil:
		return access.Actor{}, apperror.ErrForbidden
	}
	if now.Sub(lastUsedAt) >= sessionTouchInterval {
		if _, err := s.pool.Exec(ctx, `UPDATE sessions SET last_used_at = $2 WHERE id = $1`, sessionID, now); err != nil {
			return access.Actor{}, fmt.Errorf("update last_used_at of session: %w", err)
		}
	}
	return actor, nil
}

// LogOut revokes the session of actor.
func (s *Service) LogOut(ctx context.Context, actor access.Actor) error {
	if _, err := s.pool.Exec(ctx, `DELETE FROM sessions WHERE id = $1`, actor.SessionID); err != nil {
		return fmt.Errorf("delete session: %w", err)
	}
	return nil
}

// parseToken verifies token and returns the id of its session.
func (s *Service) parseToken(token string) (uuid.UUID, error) {
	var claims jwt.RegisteredClaims
	_, err := jwt.ParseWithClaims(token, &claims,
		func(*jwt.Token) (any, error) { return s.jwtSecret, nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Name}),
		jwt.WithAudience(tokenAudience))
	if err != nil {
		return uuid.Nil, err
	}
	return uuid.Parse(claims.ID)
}
