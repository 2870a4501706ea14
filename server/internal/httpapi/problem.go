package httpapi

import (
	"context"
	"encoding/json"
	"errors"
	"io"
	"log/slog"
	"math"
	"net"
	"net/http"
	"strconv"
	"strings"

	"github.com/go-chi/chi/v5/middleware"
	"github.com/jackc/pgx/v5/pgconn"

	"vizita.app/server/internal/apperror"
)

// statusClientClosedRequest is nginx's status for a request that its client cancelled.
const statusClientClosedRequest = 499

var statusByKind = map[apperror.Kind]int{
	apperror.KindMalformed:     http.StatusBadRequest,
	apperror.KindUnauthorized:  http.StatusUnauthorized,
	apperror.KindForbidden:     http.StatusForbidden,
	apperror.KindNotFound:      http.StatusNotFound,
	apperror.KindConflict:      http.StatusConflict,
	apperror.KindTooLarge:      http.StatusRequestEntityTooLarge,
	apperror.KindRuleViolation: http.StatusUnprocessableEntity,
	apperror.KindRateLimited:   http.StatusTooManyRequests,
	apperror.KindUnavailable:   http.StatusServiceUnavailable,
}

// problemWriter turns errors into RFC 9457 responses. The text of an internal error reaches only the log.
type problemWriter struct {
	logger *slog.Logger
}

func (p problemWriter) write(w http.ResponseWriter, r *http.Request, err error) {
	if observed, ok := w.(middleware.WrapResponseWriter); ok && observed.Status() != 0 {
		// The response has begun, so err is a failed write to a disconnected client.
		return
	}
	if errors.Is(err, context.Canceled) {
		w.WriteHeader(statusClientClosedRequest)
		return
	}
	refusal := findRefusal(err)
	if refusal == nil || refusal.Kind == apperror.KindUnavailable {
		p.logger.ErrorContext(r.Context(), "request failed", "route", getRouteName(r), "error", redactError(err))
	}
	if refusal == nil {
		writeProblem(w, http.StatusInternalServerError, ProblemCodeInternalError, nil)
		return
	}
	if refusal.RetryAfter > 0 {
		w.Header().Set("Retry-After", strconv.Itoa(int(math.Ceil(refusal.RetryAfter.Seconds()))))
	}
	if refusal.Kind == apperror.KindUnauthorized {
		w.Header().Set("WWW-Authenticate", "Bearer")
	}
	writeProblem(w, statusByKind[refusal.Kind], ProblemCode(refusal.Code), refusal.Fields)
}

// newHandler returns a handler that answers with refusal.
func (p problemWriter) newHandler(refusal error) http.HandlerFunc {
	return func(w http.ResponseWriter, r *http.Request) { p.write(w, r, refusal) }
}

// newErrorHandler returns an error handler that answers with refusal, because decoding errors quote the input.
func (p problemWriter) newErrorHandler(refusal error) func(http.ResponseWriter, *http.Request, error) {
	return func(w http.ResponseWriter, r *http.Request, _ error) { p.write(w, r, refusal) }
}

func writeMethodNotAllowed(w http.ResponseWriter, _ *http.Request) {
	writeProblem(w, http.StatusMethodNotAllowed, ProblemCodeMethodNotAllowed, nil)
}

func writeProblem(w http.ResponseWriter, status int, code ProblemCode, fields apperror.FieldErrors) {
	problem := Problem{Type: "about:blank", Title: http.StatusText(status), Status: status, Code: code}
	if len(fields) > 0 {
		problem.Errors = new(mapSlice(fields, func(field apperror.FieldError) FieldError {
			return FieldError{Field: field.Field, Code: FieldErrorCode(field.Code)}
		}))
	}
	w.Header().Set("Content-Type", "application/problem+json")
	w.WriteHeader(status)
	// Encoding fails only if the client has disconnected, and then no response can reach it.
	_ = json.NewEncoder(w).Encode(problem)
}

// findRefusal returns what the client may know about err, or nil for an internal error.
func findRefusal(err error) *apperror.Error {
	if refusal, ok := errors.AsType[*apperror.Error](err); ok {
		return refusal
	}
	if _, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return apperror.ErrPayloadTooLarge
	}
	if isOutage(err) {
		return apperror.ErrUnavailable
	}
	return nil
}

// isOutage reports whether err means that PostgreSQL is unreachable, shutting down or too slow.
func isOutage(err error) bool {
	if _, ok := errors.AsType[*pgconn.ConnectError](err); ok {
		return true
	}
	if postgresError, ok := errors.AsType[*pgconn.PgError](err); ok {
		// SQLSTATE classes: connection exception, insufficient resources, operator intervention.
		class := postgresError.Code[:2]
		return class == "08" || class == "53" || class == "57"
	}
	_, isNetworkError := errors.AsType[*net.OpError](err)
	return isNetworkError || errors.Is(err, context.DeadlineExceeded) ||
		errors.Is(err, io.ErrUnexpectedEOF) || errors.Is(err, pgconn.ErrConnClosed)
}

// redactError returns the text of err without the message of a data exception, which quotes the rejected value.
func redactError(err error) string {
	if postgresError, ok := errors.AsType[*pgconn.PgError](err); ok && strings.HasPrefix(postgresError.Code, "22") {
		return strings.ReplaceAll(err.Error(), postgresError.Message, "data exception")
	}
	return err.Error()
}
