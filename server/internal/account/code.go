package account

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"math/big"
	"time"

	"github.com/jackc/pgx/v5"
	"golang.org/x/crypto/bcrypt"

	"vizita.app/server/internal/apperror"
	"vizita.app/server/internal/mailer"
)

const (
	codeLifetime         = 10 * time.Minute
	maxWrongCodeAttempts = 5
	codeValueCount       = 1_000_000
)

var codeContentByLanguage = map[string]mailer.Content{
	"sq": {
		Language:   "sq",
		Subject:    "Kodi juaj për Vizita",
		Heading:    "Kodi juaj",
		Intro:      "Shkruajeni këtë kod në aplikacion për të vazhduar. Vlen vetëm një herë dhe skadon pas dhjetë minutash.",
		Paragraphs: []string{"Mos ia tregoni askujt. Vizita nuk ua kërkon kurrë kodin me telefon apo me mesazh."},
		Footer:     "Nëse nuk e keni kërkuar ju, mund ta shpërfillni këtë email.",
	},
	"en": {
		Language:   "en",
		Subject:    "Your Vizita code",
		Heading:    "Your code",
		Intro:      "Enter this code in the app to continue. It works only once and expires after ten minutes.",
		Paragraphs: []string{"Keep it to yourself. Vizita never asks for your code by phone or message."},
		Footer:     "If you did not ask for it, you can ignore this email.",
	},
}

// RequestCode emails a code that replaces any earlier one. It behaves the same with and without an account.
func (s *Service) RequestCode(ctx context.Context, email, language, clientAddress string) error {
	email, err := parseEmail(email)
	if err != nil {
		return err
	}
	request := attempt{limits: codeRequestLimits, email: email, clientAddress: clientAddress}
	if err := s.countAttempt(ctx, request); err != nil {
		return err
	}
	content := codeContentByLanguage[language]
	if content.Code, err = s.createCode(ctx, email); err != nil {
		return err
	}
	message, err := mailer.NewMessage(email, content)
	if err != nil {
		return err
	}
	err = s.sender.Send(ctx, message)
	if errors.Is(err, mailer.ErrRejected) {
		return apperror.NewFieldError("email", apperror.InvalidEmail)
	}
	if err != nil {
		return errors.Join(fmt.Errorf("%w: send code: %w", apperror.ErrUnavailable, err), s.refundAttempt(ctx, request))
	}
	return nil
}

func (s *Service) createCode(ctx context.Context, email string) (string, error) {
	number, err := rand.Int(rand.Reader, big.NewInt(codeValueCount))
	if err != nil {
		return "", fmt.Errorf("generate code: %w", err)
	}
	code := fmt.Sprintf("%06d", number)
	// No cost factor protects a million values; the secret key in prehashCode does.
	codeHash, err := bcrypt.GenerateFromPassword(s.prehashCode(email, code), bcrypt.MinCost)
	if err != nil {
		return "", fmt.Errorf("hash code: %w", err)
	}
	_, err = s.pool.Exec(ctx, `
		INSERT INTO email_codes (email, code_hash, expires_at)
		VALUES ($1, $2, $3)
		ON CONFLICT (email) DO UPDATE
		SET code_hash = $2, expires_at = $3, wrong_attempt_count = 0`,
		email, string(codeHash), s.clock.Now().Add(codeLifetime))
	if err != nil {
		return "", fmt.Errorf("store code: %w", err)
	}
	return code, nil
}

func (s *Service) prehashCode(email, code string) []byte {
	return []byte(computeHMAC(s.jwtSecret, "code", email, code))
}

// verifiedCode is proof that the caller received a code. The code stays valid until it is consumed.
type verifiedCode struct {
	email    string
	codeHash string
}

// verifyCode returns ErrInvalidCode, and counts the attempt, unless code is the live code of email.
func (s *Service) verifyCode(ctx context.Context, email, code string) (verifiedCode, error) {
	email, err := parseEmail(email)
	if err != nil {
		return verifiedCode{}, err
	}
	var codeHash string
	var isMatch bool
	// The row lock makes concurrent attempts count serially.
	err = pgx.BeginFunc(ctx, s.pool, func(tx pgx.Tx) error {
		err := tx.QueryRow(ctx, `
			SELECT code_hash
			FROM email_codes
			WHERE email = $1 AND expires_at > $2 AND wrong_attempt_count < $3
			FOR UPDATE`,
			email, s.clock.Now(), maxWrongCodeAttempts,
		).Scan(&codeHash)
		if err != nil {
			return err
		}
		if isMatch = bcrypt.CompareHashAndPassword([]byte(codeHash), s.prehashCode(email, code)) == nil; isMatch {
			return nil
		}
		_, err = tx.Exec(ctx, `UPDATE email_codes SET wrong_attempt_count = wrong_attempt_count + 1 WHERE email = $1`, email)
		return err
	})
	if err != nil && !errors.Is(err, pgx.ErrNoRows) {
		return verifiedCode{}, fmt.Errorf("verify code: %w", err)
	}
	if !isMatch {
		return verifiedCode{}, apperror.ErrInvalidCode
	}
	return verifiedCode{email: email, codeHash: codeHash}, nil
}

// consume deletes the code, or returns ErrInvalidCode if another call has used or replaced it.
func (c verifiedCode) consume(ctx context.Context, tx pgx.Tx) error {
	result, err := tx.Exec(ctx, `DELETE FROM email_codes WHERE email = $1 AND code_hash = $2`, c.email, c.codeHash)
	if err != nil {
		return fmt.Errorf("consume code: %w", err)
	}
	if result.RowsAffected() == 0 {
		return apperror.ErrInvalidCode
	}
	return nil
}
