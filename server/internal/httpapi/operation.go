package httpapi

import (
	"context"
	"fmt"
	"net/http"
	"sync"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/routers"
	"github.com/go-chi/chi/v5"

	"vizita.app/server"
	"vizita.app/server/internal/account"
)

const (
	// requestTimeout is below the app's timeout of 15 s, so that the app receives the 503.
	requestTimeout = 14 * time.Second
	uploadTimeout  = 2 * time.Minute
)

// LoadContract returns the parsed openapi.yaml, which callers must not modify.
var LoadContract = sync.OnceValues(func() (*openapi3.T, error) {
	return openapi3.NewLoader().LoadFromData(server.OpenAPI)
})

type operationKey struct {
	method  string
	pattern string
}

// operation is what the middleware needs to know about one operation of the contract.
type operation struct {
	route       *routers.Route
	isPublic    bool
	isUpload    bool
	isWebSocket bool
}

func loadOperations() (map[operationKey]operation, error) {
	contract, err := LoadContract()
	if err != nil {
		return nil, fmt.Errorf("load openapi.yaml: %w", err)
	}
	operations := make(map[operationKey]operation)
	for pattern, pathItem := range contract.Paths.Map() {
		for method, definition := range pathItem.Operations() {
			body := definition.RequestBody
			operations[operationKey{method, pattern}] = operation{
				route: &routers.Route{
					Spec: contract, Path: pattern, PathItem: pathItem, Method: method, Operation: definition,
				},
				isPublic:    definition.Security != nil && len(*definition.Security) == 0,
				isUpload:    body != nil && body.Value.Content["multipart/form-data"] != nil,
				isWebSocket: definition.Responses.Status(http.StatusSwitchingProtocols) != nil,
			}
		}
	}
	return operations, nil
}

// operationGuard bounds, authenticates and validates a request after chi has matched its route.
type operationGuard struct {
	operations map[operationKey]operation
	accounts   *account.Service
	problems   problemWriter
}

func (g operationGuard) wrap(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		operation := g.operations[operationKey{r.Method, chi.RouteContext(r.Context()).RoutePattern()}]
		if operation.isWebSocket {
			next.ServeHTTP(w, r.WithContext(context.WithValue(r.Context(), upgradeRequestKey{}, r)))
			return
		}
		if err := g.serve(operation, next, w, r); err != nil {
			g.problems.write(w, r, err)
		}
	})
}

func (g operationGuard) serve(operation operation, next http.Handler, w http.ResponseWriter, r *http.Request) error {
	timeout := requestTimeout
	if operation.isUpload {
		timeout = uploadTimeout
	}
	ctx, cancel := context.WithTimeout(r.Context(), timeout)
	defer cancel()

	if !operation.isPublic {
		actor, err := authenticate(ctx, g.accounts, r.Header)
		if err != nil {
			return err
		}
		ctx = context.WithValue(ctx, actorKey{}, actor)
	}
	r = r.WithContext(ctx)
	if err := prepareBody(operation, w, r); err != nil {
		return err
	}
	if err := validateRequest(operation, r); err != nil {
		return err
	}
	next.ServeHTTP(w, r)
	return nil
}

type upgradeRequestKey struct{}

// getUpgradeRequest returns the request of a WebSocket operation, which the strict server does not pass on.
func getUpgradeRequest(ctx context.Context) *http.Request {
	return ctx.Value(upgradeRequestKey{}).(*http.Request)
}
