package httpapi

import (
	"bytes"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"time"
	"unicode/utf8"

	"vizita.app/server/internal/apperror"
)

const (
	maxJSONBodyBytes = 64 << 10
	// maxUploadBodyBytes leaves room for the multipart framing around a photo of 10 MB.
	maxUploadBodyBytes = 11 << 20
)

// prepareBody limits the size of the body. An upload streams to its handler; JSON is read and checked here.
func prepareBody(operation operation, w http.ResponseWriter, r *http.Request) error {
	switch {
	case operation.isUpload:
		return prepareUpload(w, r)
	case operation.route.Operation.RequestBody != nil:
		return prepareJSON(w, r)
	}
	return nil
}

func prepareUpload(w http.ResponseWriter, r *http.Request) error {
	if r.ContentLength > maxUploadBodyBytes {
		return apperror.ErrImageTooLarge
	}
	r.Body = http.MaxBytesReader(w, r.Body, maxUploadBodyBytes)
	// The deadlines of the server suit JSON, but not a photo on a slow mobile network.
	controller, deadline := http.NewResponseController(w), time.Now().Add(uploadTimeout)
	if err := errors.Join(controller.SetReadDeadline(deadline), controller.SetWriteDeadline(deadline)); err != nil {
		return fmt.Errorf("extend upload deadline: %w", err)
	}
	return nil
}

func prepareJSON(w http.ResponseWriter, r *http.Request) error {
	body, err := io.ReadAll(http.MaxBytesReader(w, r.Body, maxJSONBodyBytes))
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		return apperror.ErrPayloadTooLarge
	}
	if err != nil || (len(body) > 0 && !isStorableJSON(body)) {
		return apperror.ErrMalformedRequest
	}
	if bytes.Contains(body, []byte("null")) {
		if body, err = omitNullFields(body); err != nil {
			return apperror.ErrMalformedRequest
		}
	}
	r.Body = io.NopCloser(bytes.NewReader(body))
	return nil
}

// isStorableJSON reports whether body is one JSON value whose strings PostgreSQL accepts.
func isStorableJSON(body []byte) bool {
	// After an escaped backslash, "u0000" is ordinary text.
	hasNUL := bytes.Contains(bytes.ReplaceAll(body, []byte(`\\`), nil), []byte(`\u0000`))
	return !hasNUL && utf8.Valid(body) && json.Valid(body)
}

// omitNullFields returns body without the fields whose value is null, which many clients send for an absent one.
func omitNullFields(body []byte) ([]byte, error) {
	decoder := json.NewDecoder(bytes.NewReader(body))
	decoder.UseNumber()
	var value any
	if err := decoder.Decode(&value); err != nil {
		return nil, err
	}
	deleteNullFields(value)
	return json.Marshal(value)
}

func deleteNullFields(value any) {
	switch value := value.(type) {
	case map[string]any:
		for name, field := range value {
			if field == nil {
				delete(value, name)
			}
			deleteNullFields(field)
		}
	case []any:
		for _, item := range value {
			deleteNullFields(item)
		}
	}
}
