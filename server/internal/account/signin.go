package account

import (
	"cmp"
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"vizita.app/server/internal/apperror"
	"vizita.app/server/internal/database"
)

const defaultLanguage = "sq"

// Session is the result of signing in.
type Session struct {
	Token string
	Account
}

// CodeInput proves an email with a code. DisplayName and Language apply to a new user.
type CodeInput struct {
	Email       string
	Code        string
	DisplayName string
	Language    string
}

// SignUp creates a user with a password. On ErrEmailTaken the code stays valid.
func (s *Service) SignUp(ctx context.Context, input CodeInput, password string) (Session, error) {
	displayName, err := parseDisplayName(input.DisplayName)
	if err != nil {
		return Session{}, err
	}
	code, err := s.verifyCode(ctx, input.Email, input.Code)
	if err != nil {
		return Session{}, err
	}
	passwordHash, err := s.passwords.hashPassword(ctx, password)
	if err != nil {
		return Session{}, err
	}
	return s.openSessionWithCode(ctx, code, func(tx pgx.Tx) (uuid.UUID, error) {
		return s.insertUser(ctx, tx, newUser{code.email, displayName, input.Language, &passwordHash})
	})
}

// SignInWithCode signs in, and first creates the user if there is none.
// On ErrDisplayNameRequired the code stays valid.
func (s *Service) SignInWithCode(ctx context.Context, input CodeInput) (Session, error) {
	code, err := s.verifyCode(ctx, input.Email, input.Code)
	if err != nil {
		return Session{}, err
	}
	return s.openSessionWithCode(ctx, code, func(tx pgx.Tx) (uuid.UUID, error) {
		userID, err := lockUserByEmail(ctx, tx, code.email)
		if !errors.Is(err, apperror.ErrNotFound) {
			return userID, err
		}
		displayName, err := parseDisplayName(input.DisplayName)
		if err != nil {
			return uuid.Nil, apperror.ErrDisplayNameRequired
		}
		return s.insertUser(ctx, tx, newUser{code.email, displayName, cmp.Or(input.Language, defaultLanguage), nil})
	})
}

// openSessionWithCode is openSession that also consumes code, unless resolveUser fails.
func (s *Service) openSessionWithCode(
	ctx context.Context, code verifiedCode, resolveUser func(pgx.Tx) (uuid.UUID, error),
) (Session, error) {
	return s.openSession(ctx, func(tx pgx.Tx) (uuid.UUID, error) {
		if err := code.consume(ctx, tx); err != nil {
			return uuid.Nil, err
		}
		return resolveUser(tx)
	})
}

// openSession signs in the user that resolveUser returns, in the same transaction.
func (s *Service) openSession(ctx context.Context, resolveUser func(pgx.Tx) (uuid.UUID, error)) (Session, error) {
	var session Session
	err := pgx.BeginFunc(ctx, s.pool, func(tx pgx.Tx) error {
		userID, err := resolveUser(tx)
		if err != nil {
			return err
		}
		if session.Token, err = s.IssueToken(ctx, tx, userID); err != nil {
			return err
		}
		session.Account, err = s.loadAccount(ctx, tx, userID)
		return err
	})
	return session, err
}

func lockUserByEmail(ctx context.Context, tx pgx.Tx, email string) (uuid.UUID, error) {
	var userID uuid.UUID
	err := tx.QueryRow(ctx, `SELECT id FROM users WHERE email = $1 FOR NO KEY UPDATE`, email).Scan(&userID)
	return userID, database.MapNoRows(err)
}

type newUser struct {
	email        string
	displayName  string
	language     string
	passwordHash *string
}

// insertUser inserts user with a patient membership.
func (s *Service) insertUser(ctx context.Context, tx pgx.Tx, user newUser) (uuid.UUID, error) {
	var userID uuid.UUID
	err := tx.QueryRow(ctx, `
		WITH inserted AS (
			INSERT INTO users (email, display_name, language, password_hash, created_at)
			VALUES ($1, $2, $3, $4, $5)
			RETURNING id
		)
		INSERT INTO memberships (user_id, role, created_at)
		SELECT id, 'patient', $5 FROM inserted
		RETURNING user_id`,
		user.email, user.displayName, user.language, user.passwordHash, s.clock.Now(),
	).Scan(&userID)
	if database.IsConstraintViolation(err, "users_email_key") {
		return uuid.Nil, apperror.ErrEmailTaken
	}
	if err != nil {
		return uuid.Nil, fmt.Errorf("insert user: %w", err)
	}
	return userID, nil
}
