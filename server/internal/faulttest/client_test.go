//go:build unix

package faulttest

import (
	"bytes"
	"context"
	"encoding/json"
	"io"
	"net/http"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"vizita.app/server/internal/httpapi"
)

// httpClient opens a connection for each call, because net/http silently repeats
// a call with an Idempotency-Key when a reused connection fails.
var httpClient = &http.Client{Timeout: waitTimeout, Transport: &http.Transport{DisableKeepAlives: true}}

// call is a request that can be sent repeatedly. Its method defaults to GET.
type call struct {
	method  string
	path    string
	token   string
	headers map[string]string
	// body is sent as JSON, or unchanged if it is a []byte.
	body any
}

type response struct {
	status int
	body   []byte
}

// newSubmission returns a POST with an idempotency key of its own.
func newSubmission(path, token string, body any) call {
	headers := map[string]string{"Idempotency-Key": uuid.NewString()}
	return call{method: http.MethodPost, path: path, token: token, headers: headers, body: body}
}

// send returns a transport error instead of failing the test, since faults cause them.
func send(ctx context.Context, address string, c call) (response, error) {
	content, err := c.encodeBody()
	if err != nil {
		return response{}, err
	}
	request, err := http.NewRequestWithContext(ctx, c.method, "http://"+address+c.path, bytes.NewReader(content))
	if err != nil {
		return response{}, err
	}
	if c.body != nil {
		request.Header.Set("Content-Type", "application/json")
	}
	if c.token != "" {
		request.Header.Set("Authorization", "Bearer "+c.token)
	}
	for name, value := range c.headers {
		request.Header.Set(name, value)
	}
	received, err := httpClient.Do(request)
	if err != nil {
		return response{}, err
	}
	defer received.Body.Close()
	body, err := io.ReadAll(received.Body)
	return response{status: received.StatusCode, body: body}, err
}

func (c call) encodeBody() ([]byte, error) {
	if content, isEncoded := c.body.([]byte); isEncoded || c.body == nil {
		return content, nil
	}
	return json.Marshal(c.body)
}

// fetchBody sends a call that must succeed.
func (i *instance) fetchBody(c call) []byte {
	i.t.Helper()
	received, err := send(i.t.Context(), i.address, c)
	require.NoError(i.t, err)
	require.Less(i.t, received.status, http.StatusMultipleChoices, "%s: %s", c.path, received.body)
	return received.body
}

func fetchJSON[T any](i *instance, c call) T {
	i.t.Helper()
	var decoded T
	require.NoError(i.t, json.Unmarshal(i.fetchBody(c), &decoded))
	return decoded
}

// outcome is the server's final answer to a write.
type outcome struct {
	// ID is set if the write succeeded, and Code if it was refused.
	ID   uuid.UUID           `json:"id"`
	Code httpapi.ProblemCode `json:"code"`
	// wasRetried means that an earlier attempt may have committed.
	wasRetried bool
}
