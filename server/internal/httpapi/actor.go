package httpapi

import (
	"context"
	"net/http"
	"strings"

	"github.com/google/uuid"

	"vizita.app/server/internal/access"
	"vizita.app/server/internal/account"
	"vizita.app/server/internal/apperror"
)

type actorKey struct{}

// getActor returns the caller of an operation that requires bearerAuth.
func getActor(ctx context.Context) access.Actor {
	return ctx.Value(actorKey{}).(access.Actor)
}

// authenticate resolves the Authorization and X-Membership-Id headers.
func authenticate(ctx context.Context, accounts *account.Service, header http.Header) (access.Actor, error) {
	token := getBearerToken(header)
	if token == "" {
		return access.Actor{}, apperror.ErrUnauthorized
	}
	var membershipID *uuid.UUID
	if text := header.Get("X-Membership-Id"); text != "" {
		parsed, err := uuid.Parse(text)
		if err != nil {
			return access.Actor{}, apperror.ErrMalformedRequest
		}
		membershipID = &parsed
	}
	return accounts.Authenticate(ctx, token, membershipID)
}

// getBearerToken returns the token of the Authorization header, or an empty string if it has none.
func getBearerToken(header http.Header) string {
	scheme, token, _ := strings.Cut(header.Get("Authorization"), " ")
	if !strings.EqualFold(scheme, "Bearer") {
		return ""
	}
	return token
}
