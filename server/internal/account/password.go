package account

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"vizita.app/server/internal/access"
	"vizita.app/server/internal/apperror"
	"vizita.app/server/internal/database"
)

type credentials struct {
	ID           uuid.UUID
	Email        string
	PasswordHash *string
}

// LogIn signs in with a password. An unknown email and a wrong password give the same ErrInvalidCredentials.
func (s *Service) LogIn(ctx context.Context, email, password, clientAddress string) (Session, error) {
	email, err := parseEmail(email)
	if err != nil {
		return Session{}, err
	}
	user, err := database.QueryOne[credentials](ctx, s.pool, `
		SELECT id, email, password_hash
		FROM users
		WHERE email = $1`,
		email)
	if errors.Is(err, apperror.ErrNotFound) {
		user = credentials{Email: email}
	} else if err != nil {
		return Session{}, fmt.Errorf("load credentials: %w", err)
	}
	if err := s.checkPassword(ctx, user, password, clientAddress); err != nil {
		return Session{}, err
	}
	return s.openSession(ctx, func(tx pgx.Tx) (uuid.UUID, error) { return user.ID, lockUnchanged(ctx, tx, user) })
}

// ResetPassword sets the password of the email that code proves, and revokes its other sessions.
// On ErrNotFound the code stays valid.
func (s *Service) ResetPassword(ctx context.Context, email, code, password string) (Session, error) {
	verified, err := s.verifyCode(ctx, email, code)
	if err != nil {
		return Session{}, err
	}
	passwordHash, err := s.passwords.hashPassword(ctx, password)
	if err != nil {
		return Session{}, err
	}
	return s.openSessionWithCode(ctx, verified, func(tx pgx.Tx) (uuid.UUID, error) {
		userID, err := lockUserByEmail(ctx, tx, verified.email)
		if err != nil {
			return uuid.Nil, err
		}
		return userID, replacePassword(ctx, tx, userID, passwordHash, uuid.Nil)
	})
}

// PasswordChange replaces a password. CurrentPassword is ignored for a user who has none.
type PasswordChange struct {
	CurrentPassword string
	NewPassword     string
	ClientAddress   string
}

// ChangePassword sets the password of actor's user and revokes their other sessions.
func (s *Service) ChangePassword(ctx context.Context, actor access.Actor, change PasswordChange) error {
	user, err := database.QueryOne[credentials](ctx, s.pool, `
		SELECT id, email, password_hash
		FROM users
		WHERE id = $1`,
		actor.UserID)
	if err != nil {
		return fmt.Errorf("load credentials: %w", err)
	}
	if err := s.checkCurrentPassword(ctx, user, change); err != nil {
		return err
	}
	passwordHash, err := s.passwords.hashPassword(ctx, change.NewPassword)
	if err != nil {
		return err
	}
	return pgx.BeginFunc(ctx, s.pool, func(tx pgx.Tx) error {
		if err := lockUnchanged(ctx, tx, user); err != nil {
			return err
		}
		return replacePassword(ctx, tx, user.ID, passwordHash, actor.SessionID)
	})
}

func (s *Service) checkCurrentPassword(ctx context.Context, user credentials, change PasswordChange) error {
	if user.PasswordHash == nil {
		return nil
	}
	if change.CurrentPassword == "" {
		return apperror.NewFieldError("currentPassword", apperror.Required)
	}
	err := s.checkPassword(ctx, user, change.CurrentPassword, change.ClientAddress)
	if errors.Is(err, apperror.ErrInvalidCredentials) {
		return apperror.NewFieldError("currentPassword", apperror.IncorrectPassword)
	}
	return err
}

// checkPassword counts the attempt before it hashes, so that concurrent attempts cannot exceed the limit.
// Only a wrong password stays counted.
func (s *Service) checkPassword(ctx context.Context, user credentials, password, clientAddress string) error {
	passwordAttempt := attempt{limits: wrongPasswordLimits, email: user.Email, clientAddress: clientAddress}
	if err := s.countAttempt(ctx, passwordAttempt); err != nil {
		return err
	}
	isMatch, err := s.passwords.verifyPassword(ctx, user.PasswordHash, password)
	if err == nil && !isMatch {
		return apperror.ErrInvalidCredentials
	}
	return errors.Join(err, s.refundAttempt(ctx, passwordAttempt))
}

// lockUnchanged locks the row of user, or returns ErrInvalidCredentials if its password changed after it was read.
func lockUnchanged(ctx context.Context, tx pgx.Tx, user credentials) error {
	result, err := tx.Exec(ctx, `
		SELECT FROM users
		WHERE id = $1 AND password_hash IS NOT DISTINCT FROM $2
		FOR NO KEY UPDATE`,
		user.ID, user.PasswordHash)
	if err != nil {
		return fmt.Errorf("lock user: %w", err)
	}
	if result.RowsAffected() == 0 {
		return apperror.ErrInvalidCredentials
	}
	return nil
}

// replacePassword stores passwordHash and revokes each session of userID except keptSessionID.
func replacePassword(
	ctx context.Context, tx pgx.Tx, userID uuid.UUID, passwordHash string, keptSessionID uuid.UUID,
) error {
	batch := &pgx.Batch{}
	batch.Queue(`UPDATE users SET password_hash = $2 WHERE id = $1`, userID, passwordHash)
	batch.Queue(`DELETE FROM sessions WHERE user_id = $1 AND id <> $2`, userID, keptSessionID)
	if err := tx.SendBatch(ctx, batch).Close(); err != nil {
		return fmt.Errorf("replace password: %w", err)
	}
	return nil
}
