package apitest

import (
	"bytes"
	"encoding/json"
	"io"
	"maps"
	"net/http"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/gorillamux"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"vizita.app/server/internal/httpapi"
)

const loggedByteCount = 3000

// Object is a JSON object.
type Object = map[string]any

// Client sends requests to one Server. It is safe for concurrent use.
type Client struct {
	Token string

	server  *Server
	headers map[string]string
}

// WithHeader returns a copy of c that also sends the header.
func (c *Client) WithHeader(name, value string) *Client {
	copied := *c
	copied.headers = map[string]string{}
	maps.Copy(copied.headers, c.headers)
	copied.headers[name] = value
	return &copied
}

// WithToken returns a copy of c that sends token.
func (c *Client) WithToken(token string) *Client {
	copied := c.WithHeader("Authorization", "Bearer "+token)
	copied.Token = token
	return copied
}

// Get sends a GET request.
func (c *Client) Get(path string) *Response { return c.Send(http.MethodGet, path, nil) }

// Post sends a POST request.
func (c *Client) Post(path string, body any) *Response { return c.Send(http.MethodPost, path, body) }

// Put sends a PUT request.
func (c *Client) Put(path string, body any) *Response { return c.Send(http.MethodPut, path, body) }

// Patch sends a PATCH request.
func (c *Client) Patch(path string, body any) *Response { return c.Send(http.MethodPatch, path, body) }

// Delete sends a DELETE request.
func (c *Client) Delete(path string) *Response { return c.Send(http.MethodDelete, path, nil) }

// Send sends body as JSON, or unchanged if it is a []byte. A response that violates the contract fails the test.
func (c *Client) Send(method, path string, body any) *Response {
	t := c.server.t
	t.Helper()
	request, err := http.NewRequestWithContext(t.Context(), method, c.server.URL+path, encodeBody(t, body))
	require.NoError(t, err)
	if body != nil {
		request.Header.Set("Content-Type", "application/json")
	}
	for name, value := range c.headers {
		request.Header.Set(name, value)
	}
	received, err := http.DefaultClient.Do(request)
	require.NoError(t, err)
	defer received.Body.Close()
	content, err := io.ReadAll(received.Body)
	require.NoError(t, err)

	response := &Response{Status: received.StatusCode, Header: received.Header, Body: content, t: t}
	if response.Status == http.StatusInternalServerError {
		logs := c.server.GetLogs()
		t.Logf("%s %s gave 500; last log lines:\n%s", method, path, logs[max(len(logs)-loggedByteCount, 0):])
	}
	assert.NoError(t, validateResponse(request, response), "%s %s violates the contract", method, path)
	return response
}

func encodeBody(t testing.TB, body any) io.Reader {
	t.Helper()
	switch body := body.(type) {
	case nil:
		return nil
	case []byte:
		return bytes.NewReader(body)
	}
	encoded, err := json.Marshal(body)
	require.NoError(t, err)
	return bytes.NewReader(encoded)
}

// LoadContractRouter returns a router that finds the operation of a request in the contract.
var LoadContractRouter = sync.OnceValues(func() (routers.Router, error) {
	openapi3filter.RegisterBodyDecoder("text/html", openapi3filter.PlainBodyDecoder)
	openapi3filter.RegisterBodyDecoder("image/jpeg", openapi3filter.FileBodyDecoder)
	contract, err := httpapi.LoadContract()
	if err != nil {
		return nil, err
	}
	return gorillamux.NewRouter(contract)
})

func validateResponse(request *http.Request, response *Response) error {
	router, err := LoadContractRouter()
	if err != nil {
		return err
	}
	route, _, err := router.FindRoute(request)
	if err != nil {
		if response.Status == http.StatusNotFound || response.Status == http.StatusMethodNotAllowed {
			return nil
		}
		return err
	}
	return openapi3filter.ValidateResponse(request.Context(), &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, Route: route},
		Status:                 response.Status,
		Header:                 response.Header,
		Body:                   io.NopCloser(bytes.NewReader(response.Body)),
		Options:                &openapi3filter.Options{IncludeResponseStatus: true},
	})
}
