package apitest

import (
	"encoding/json"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"vizita.app/server/internal/httpapi"
)

// Response is a response that has been read to its end.
type Response struct {
	Status int
	Header http.Header
	Body   []byte

	t testing.TB
}

// RequireStatus fails the test unless the response has the expected status.
func (r *Response) RequireStatus(expected int) *Response {
	r.t.Helper()
	require.Equal(r.t, expected, r.Status, "body: %s", r.Body)
	return r
}

// RequireProblem fails the test unless the response is a problem with the expected status and code.
func (r *Response) RequireProblem(expectedStatus int, expectedCode string) {
	r.t.Helper()
	require.EqualValues(r.t, expectedCode, Decode[httpapi.Problem](r, expectedStatus).Code)
}

// RequireFieldErrors fails the test unless the response is a 422 with exactly the expected code for each field.
func (r *Response) RequireFieldErrors(expected map[string]string) {
	r.t.Helper()
	problem := Decode[httpapi.Problem](r, http.StatusUnprocessableEntity)
	require.NotNil(r.t, problem.Errors, "body: %s", r.Body)
	actual := map[string]string{}
	for _, fieldError := range *problem.Errors {
		actual[fieldError.Field] = string(fieldError.Code)
	}
	require.Equal(r.t, expected, actual)
}

// Decode returns the JSON body of response, which must have expectedStatus.
func Decode[T any](response *Response, expectedStatus int) T {
	response.t.Helper()
	var body T
	require.NoError(response.t, json.Unmarshal(response.RequireStatus(expectedStatus).Body, &body))
	return body
}
