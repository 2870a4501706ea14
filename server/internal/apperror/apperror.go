// Package apperror defines the errors that a client may see. Any other error is internal.
package apperror

import (
	"fmt"
	"time"
)

// Kind classifies an Error. Package httpapi maps each Kind to one status.
type Kind int

// The values of Kind.
const (
	KindMalformed Kind = iota
	KindUnauthorized
	KindForbidden
	KindNotFound
	KindConflict
	KindTooLarge
	KindRuleViolation
	KindRateLimited
	KindUnavailable
)

// Error is a refusal with a stable Code.
type Error struct {
	Kind       Kind
	Code       string
	Fields     FieldErrors
	RetryAfter time.Duration
}

func (e *Error) Error() string {
	if len(e.Fields) == 0 {
		return e.Code
	}
	return fmt.Sprintf("%s: %v", e.Code, e.Fields)
}

// Is reports whether target is an Error with the same Code.
func (e *Error) Is(target error) bool {
	other, ok := target.(*Error)
	return ok && other.Code == e.Code
}

// NewRateLimitError returns ErrRateLimited with the delay after which a retry can succeed.
func NewRateLimitError(retryAfter time.Duration) error {
	return &Error{Kind: KindRateLimited, Code: ErrRateLimited.Code, RetryAfter: retryAfter}
}

// FieldError names a rejected field by its dotted path, such as "services.0.priceEur".
type FieldError struct {
	Field string
	Code  FieldCode
}

// NewFieldError returns ErrValidationFailed for one field.
func NewFieldError(field string, code FieldCode) error {
	return FieldErrors{{Field: field, Code: code}}.Err()
}

// FieldErrors collects the rejected fields of one input.
type FieldErrors []FieldError

// Add records that field was rejected with code.
func (f *FieldErrors) Add(field string, code FieldCode) {
	*f = append(*f, FieldError{Field: field, Code: code})
}

// Err returns ErrValidationFailed with the collected fields, or nil if there are none.
func (f FieldErrors) Err() error {
	if len(f) == 0 {
		return nil
	}
	return &Error{Kind: KindRuleViolation, Code: ErrValidationFailed.Code, Fields: f}
}
