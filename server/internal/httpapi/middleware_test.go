package httpapi_test

import (
	"net/http"
	"net/http/httptest"
	"net/netip"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"vizita.app/server/internal/apitest"
	"vizita.app/server/internal/config"
	"vizita.app/server/internal/fixture"
)

func TestReadinessSucceedsOnceTheWorkersRun(t *testing.T) {
	server := apitest.NewServer(t)
	server.StartWorkers()

	server.NewGuest().Get("/readyz").RequireStatus(http.StatusOK)
}

func TestUnknownRouteGivesAProblem(t *testing.T) {
	apitest.NewServer(t).NewGuest().Get("/doctors").RequireProblem(http.StatusNotFound, "not_found")
}

func TestUnknownMethodGivesAProblem(t *testing.T) {
	apitest.NewServer(t).NewGuest().Delete("/cities").RequireProblem(http.StatusMethodNotAllowed, "method_not_allowed")
}

func TestPagesForbidScriptsFramingAndSniffing(t *testing.T) {
	header := apitest.NewServer(t).NewGuest().Get("/privacy").Header

	assert.Regexp(t, "default-src 'none'.*frame-ancestors 'none'", header.Get("Content-Security-Policy"))
	assert.Equal(t, "nosniff", header.Get("X-Content-Type-Options"))
}

func TestLargeResponseIsCompressed(t *testing.T) {
	request := httptest.NewRequest(http.MethodGet, "/specialties", nil)
	request.Header.Set("Accept-Encoding", "gzip")
	recorder := httptest.NewRecorder()

	apitest.NewServer(t).App.Router.ServeHTTP(recorder, request)

	assert.Equal(t, "gzip", recorder.Header().Get("Content-Encoding"))
}

func TestEscapedBackslashBeforeU0000IsText(t *testing.T) {
	server := apitest.NewServer(t)
	client := server.SignIn(server.CreatePatient(fixture.User{}))

	client.Patch("/me", apitest.Object{"displayName": `\u0000`}).RequireStatus(http.StatusOK)
}

func TestSchemaViolationsNameEachField(t *testing.T) {
	response := apitest.NewServer(t).NewGuest().Post("/auth/signup", apitest.Object{
		"email": "ana@example.com", "code": "12", "password": "short", "language": "de", "isAdmin": true,
	})

	response.RequireFieldErrors(map[string]string{
		"code": "invalid", "password": "too_short", "language": "invalid",
		"displayName": "required", "isAdmin": "unknown_field",
	})
}

func TestNestedViolationHasADottedPath(t *testing.T) {
	server := apitest.NewServer(t)
	providerID := server.CreateProvider(fixture.Provider{})
	owner := server.SignIn(server.CreateStaff(providerID, fixture.User{}))

	response := owner.Put("/providers/"+providerID.String()+"/schedule", apitest.Object{
		"slotMinutes": 30, "requestsEnabled": true, "bookingsEnabled": true,
		"weeklyHours": []apitest.Object{{"weekday": 7, "start": "09:00", "end": "17:00"}},
	})

	response.RequireFieldErrors(map[string]string{"weeklyHours.0.weekday": "out_of_range"})
}

func TestNullOptionalFieldCountsAsAbsent(t *testing.T) {
	server := apitest.NewServer(t)
	patient := server.SignIn(server.CreatePatient(fixture.User{}))

	response := patient.Post("/bookings", apitest.Object{
		"providerId": server.CreateProvider(fixture.Provider{}), "start": fixture.GetInstant(1, 10, 0),
		"serviceId": nil, "note": nil,
	})

	response.RequireStatus(http.StatusCreated)
}

func TestNullRequiredFieldCountsAsMissing(t *testing.T) {
	response := apitest.NewServer(t).NewGuest().Post("/auth/login", apitest.Object{"email": nil, "password": "x"})

	response.RequireFieldErrors(map[string]string{"email": "required"})
}

func TestEmptyParameterCountsAsAbsent(t *testing.T) {
	server := apitest.NewServer(t)
	path := "/providers/" + server.CreateProvider(fixture.Provider{}).String() + "/slots"

	assert.Equal(t, server.NewGuest().Get(path).Body, server.NewGuest().Get(path+"?from=&serviceId").Body)
}

func TestParameterOutOfRangeNamesTheParameter(t *testing.T) {
	response := apitest.NewServer(t).NewGuest().Get("/providers?page=0")

	response.RequireFieldErrors(map[string]string{"page": "out_of_range"})
}

func TestMalformedBodyGives400(t *testing.T) {
	guest := apitest.NewServer(t).NewGuest()
	for _, body := range []string{
		``,
		`{"email":`,
		`{"email":"a@example.com","password":"x"} {}`,
		`{"email":7,"password":"x"}`,
		`{"email":"a@example.com","password":"\u0000"}`,
		"{\"email\":\"a@example.com\",\"password\":\"\xff\"}",
	} {
		assert.Equal(t, http.StatusBadRequest, guest.Post("/auth/login", []byte(body)).Status, body)
	}
}

func TestMalformedQueryGives400(t *testing.T) {
	guest := apitest.NewServer(t).NewGuest()
	for _, query := range []string{"q=%00", "q=%ff", "q=%zz", "lat=NaN&lng=21", "page=x", "cityId=7"} {
		assert.Equal(t, http.StatusBadRequest, guest.Get("/providers?"+query).Status, query)
	}
}

func TestOversizedBodyGives413(t *testing.T) {
	response := apitest.NewServer(t).NewGuest().Post("/auth/login", apitest.Object{"email": strings.Repeat("a", 64<<10)})

	response.RequireProblem(http.StatusRequestEntityTooLarge, "payload_too_large")
}

func TestRateLimitGives429WithRetryAfter(t *testing.T) {
	guest := apitest.NewServer(t, allowOneRequest).NewGuest()
	guest.Get("/cities").RequireStatus(http.StatusOK)

	response := guest.Get("/cities")

	response.RequireProblem(http.StatusTooManyRequests, "rate_limited")
	assert.Equal(t, "60", response.Header.Get("Retry-After"))
}

func TestForwardedAddressIsIgnoredFromAnUntrustedPeer(t *testing.T) {
	guest := apitest.NewServer(t, allowOneRequest).NewGuest()
	guest.WithHeader("X-Forwarded-For", "192.0.2.1").Get("/cities").RequireStatus(http.StatusOK)

	guest.WithHeader("X-Forwarded-For", "192.0.2.2").Get("/cities").RequireStatus(http.StatusTooManyRequests)
}

func TestForwardedAddressIsIgnoredFromAPeerOutsideTheTrustedProxies(t *testing.T) {
	trustAnotherProxy := func(settings *config.Server) {
		settings.TrustedProxies = []config.IPNetwork{{Prefix: netip.MustParsePrefix("127.0.0.2/32")}}
	}
	guest := apitest.NewServer(t, allowOneRequest, trustAnotherProxy).NewGuest()
	guest.WithHeader("X-Forwarded-For", "192.0.2.1").Get("/cities").RequireStatus(http.StatusOK)

	guest.WithHeader("X-Forwarded-For", "192.0.2.2").Get("/cities").RequireStatus(http.StatusTooManyRequests)
}

func TestClientsBehindATrustedProxyHaveSeparateLimits(t *testing.T) {
	guest := apitest.NewServer(t, allowOneRequest, trustLoopbackProxy).NewGuest()
	guest.WithHeader("X-Forwarded-For", "192.0.2.1").Get("/cities").RequireStatus(http.StatusOK)

	guest.WithHeader("X-Forwarded-For", "192.0.2.2").Get("/cities").RequireStatus(http.StatusOK)
}

func TestClientCannotPrependAnAddressBehindATrustedProxy(t *testing.T) {
	guest := apitest.NewServer(t, allowOneRequest, trustLoopbackProxy).NewGuest()
	guest.WithHeader("X-Forwarded-For", "192.0.2.1").Get("/cities").RequireStatus(http.StatusOK)

	response := guest.WithHeader("X-Forwarded-For", "192.0.2.2, 192.0.2.1").Get("/cities")

	response.RequireStatus(http.StatusTooManyRequests)
}

func allowOneRequest(settings *config.Server) { settings.RateLimitPerMinute = 1 }

func trustLoopbackProxy(settings *config.Server) {
	settings.TrustedProxies = []config.IPNetwork{{Prefix: netip.MustParsePrefix("127.0.0.1/32")}}
}
