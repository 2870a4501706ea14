package httpapi

import (
	"maps"
	"net/http"
	"net/url"
	"slices"
	"strings"
	"time"
	"unicode/utf8"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/go-chi/chi/v5"

	"vizita.app/server/internal/apperror"
)

const maxFieldErrorCount = 50

// fieldCodeByKeyword lists the schema keywords whose violation is a field error.
// A violation of any other keyword, such as type or format, makes the request malformed.
var fieldCodeByKeyword = map[string]apperror.FieldCode{
	"required":   apperror.Required,
	"properties": apperror.UnknownField,
	"minLength":  apperror.TooShort,
	"maxLength":  apperror.TooLong,
	"minItems":   apperror.TooFew,
	"maxItems":   apperror.TooMany,
	"minimum":    apperror.OutOfRange,
	"maximum":    apperror.OutOfRange,
	"enum":       apperror.Invalid,
	"pattern":    apperror.Invalid,
}

var schemaOptions = []openapi3.SchemaValidationOption{
	openapi3.WithStringFormatValidator("date-time", openapi3.NewCallbackValidator(validateInstant)),
}

// validateInstant also refuses an instant whose year in UTC has no RFC 3339 form, since no response could hold it.
func validateInstant(text string) error {
	instant, err := time.Parse(time.RFC3339, text)
	if err != nil {
		return err
	}
	_, err = instant.UTC().MarshalText()
	return err
}

// validateRequest checks the parameters and the JSON body of r against the contract.
func validateRequest(operation operation, r *http.Request) error {
	query, err := url.ParseQuery(r.URL.RawQuery)
	if err != nil || !hasStorableParameters(r, query) {
		return apperror.ErrMalformedRequest
	}
	err = openapi3filter.ValidateRequest(r.Context(), &openapi3filter.RequestValidationInput{
		Request:     r,
		Route:       operation.route,
		PathParams:  getPathParameters(r),
		QueryParams: query,
		Options: &openapi3filter.Options{
			MultiError:              true,
			SkipSettingDefaults:     true,
			ExcludeRequestBody:      operation.isUpload,
			AuthenticationFunc:      openapi3filter.NoopAuthenticationFunc,
			SchemaValidationOptions: schemaOptions,
		},
	})
	if err == nil {
		return nil
	}
	var fields apperror.FieldErrors
	if !collectFieldErrors(&fields, nil, err) {
		return apperror.ErrMalformedRequest
	}
	fields = slices.Compact(fields)
	return fields[:min(len(fields), maxFieldErrorCount)].Err()
}

func hasStorableParameters(r *http.Request, query url.Values) bool {
	for _, values := range query {
		if slices.ContainsFunc(values, isUnstorableText) {
			return false
		}
	}
	return !isUnstorableText(r.URL.Path) && !isUnstorableText(r.Header.Get("Idempotency-Key"))
}

// isUnstorableText reports whether PostgreSQL refuses text.
func isUnstorableText(text string) bool {
	return !utf8.ValidString(text) || strings.ContainsRune(text, 0)
}

func getPathParameters(r *http.Request) map[string]string {
	matched := chi.RouteContext(r.Context()).URLParams
	parameters := make(map[string]string, len(matched.Keys))
	for index, name := range matched.Keys {
		parameters[name] = matched.Values[index]
	}
	return parameters
}

// collectFieldErrors adds the violations in err, found under path, to fields.
// It returns false if any of them makes the request malformed.
func collectFieldErrors(fields *apperror.FieldErrors, path []string, err error) bool {
	switch violation := err.(type) {
	case openapi3.MultiError:
		return !slices.ContainsFunc(violation, func(item error) bool { return !collectFieldErrors(fields, path, item) })
	case *openapi3filter.RequestError:
		if violation.Parameter != nil {
			path = []string{violation.Parameter.Name}
		}
		return collectFieldErrors(fields, path, violation.Err)
	case *openapi3.SchemaError:
		code, isFieldError := fieldCodeByKeyword[violation.SchemaField]
		if !isFieldError {
			return false
		}
		path = slices.Concat(path, violation.JSONPointer())
		if code == apperror.UnknownField {
			path = append(path, findUnknownProperty(violation))
		}
		fields.Add(strings.Join(path, "."), code)
		return true
	}
	return false
}

// findUnknownProperty returns the first property of the rejected object that its schema does not declare.
func findUnknownProperty(violation *openapi3.SchemaError) string {
	object, _ := violation.Value.(map[string]any)
	for _, name := range slices.Sorted(maps.Keys(object)) {
		if violation.Schema.Properties[name] == nil {
			return name
		}
	}
	return ""
}
