package httpapi

import (
	"context"

	"vizita.app/server/internal/access"
)

type actorKey struct{}

// getActor returns the caller of an operation that requires bearerAuth.
func getActor(ctx context.Context) access.Actor {
	return ctx.Value(actorKey{}).(access.Actor)
}
