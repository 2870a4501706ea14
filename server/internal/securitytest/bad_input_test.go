package securitytest

import (
	"encoding/json"
	"maps"
	"net/http"
	"net/url"
	"slices"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/routers"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// valueLister returns the JSON texts to try in place of a value of a schema.
type valueLister func(*openapi3.Schema) []string

func TestInvalidInputGivesA4xxProblem(t *testing.T) {
	t.Parallel()
	current := newScenario(startServer(t))
	inputCount := 0
	for _, row := range operationRows {
		for _, variant := range slices.Concat(replaceEachValue(t, row, listInvalidValues), corruptStructure(t, row)) {
			status := current.send(row.findPermittedCaller(), variant).Status

			assert.Contains(t, []int{400, 404, 413, 422}, status, "%.200s %.600s", variant.call, variant.body)
			inputCount++
		}
	}
	t.Logf("tried %d invalid inputs", inputCount)
}

func TestExtremeInputNeverGivesA5xx(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	current := newScenario(server)
	inputCount := 0
	for _, row := range operationRows {
		for _, variant := range replaceEachValue(t, row, listExtremeValues) {
			status := current.send(row.findPermittedCaller(), variant).Status

			assert.Less(t, status, http.StatusInternalServerError, "%s %s", variant.call, variant.body)
			if !row.isRead() && status < http.StatusBadRequest {
				current = newScenario(server)
			}
			inputCount++
		}
	}
	t.Logf("tried %d extreme inputs", inputCount)
}

// findPermittedCaller returns the first caller whom r does not refuse, or guest if it refuses all alike.
func (r operationRow) findPermittedCaller() caller {
	index := slices.IndexFunc(r.expected[:], func(status int) bool { return !slices.Contains([]int{401, 403, 404}, status) })
	return caller(max(index, 0))
}

// replaceEachValue returns a copy of row for each value to try in each parameter and each part of the body.
func replaceEachValue(t *testing.T, row operationRow, listValues valueLister) []operationRow {
	route := row.findRoute(t)
	var variants []operationRow
	for _, parameter := range route.Operation.Parameters {
		schema := parameter.Value.Schema.Value
		for _, value := range listValues(schema) {
			// Any text in a URL is a valid string, so only the string values apply to a string parameter.
			if parameter.Value.In != openapi3.ParameterInHeader && (!schema.Type.Is("string") || value[0] == '"') {
				text := strings.ReplaceAll(strings.Trim(value, `"`), `\u0000`, "\x00")
				variants = append(variants, operationRow{call: setParameter(row.call, route, parameter.Value, text), body: row.body})
			}
		}
	}
	if schema := getBodySchema(route); schema != nil {
		for _, body := range replaceInJSON(t, row.body, schema, listValues) {
			variants = append(variants, operationRow{call: row.call, body: body})
		}
	}
	return variants
}

func getBodySchema(route *routers.Route) *openapi3.Schema {
	if body := route.Operation.RequestBody; body != nil && body.Value.Content["application/json"] != nil {
		return body.Value.Content["application/json"].Schema.Value
	}
	return nil
}

func setParameter(call string, route *routers.Route, parameter *openapi3.Parameter, text string) string {
	path, query, _ := strings.Cut(call, "?")
	if parameter.In == openapi3.ParameterInPath {
		segments := strings.Split(path, "/")
		segments[slices.Index(strings.Split(route.Path, "/"), "{"+parameter.Name+"}")] = url.PathEscape(text)
		return strings.Join(segments, "/") + "?" + query
	}
	pairs := slices.DeleteFunc(strings.Split(query, "&"), func(pair string) bool {
		return pair == "" || strings.HasPrefix(pair, parameter.Name+"=")
	})
	return path + "?" + strings.Join(append(pairs, parameter.Name+"="+url.QueryEscape(text)), "&")
}

// replaceInJSON returns variants of text in which the whole value, or one value nested in it, is replaced.
func replaceInJSON(t *testing.T, text string, schema *openapi3.Schema, listValues valueLister) []string {
	variants := slices.Clone(listValues(schema))
	switch {
	case schema.Type.Is("array"):
		// Each array in operationRows has one item.
		for _, item := range replaceInJSON(t, text[1:len(text)-1], schema.Items.Value, listValues) {
			variants = append(variants, "["+item+"]")
		}
	case schema.Type.Is("object"):
		fields := parseObject(t, text)
		for name, value := range fields {
			for _, replacement := range replaceInJSON(t, string(value), schema.Properties[name].Value, listValues) {
				// A null counts as an absent field, so it is invalid only in a required one.
				if replacement != "null" || slices.Contains(schema.Required, name) {
					variants = append(variants, setField(fields, name, replacement))
				}
			}
		}
	}
	return variants
}

// corruptStructure returns copies of row whose body is truncated, has an unknown field or lacks a required one.
func corruptStructure(t *testing.T, row operationRow) []operationRow {
	schema := getBodySchema(row.findRoute(t))
	if schema == nil {
		return nil
	}
	fields := parseObject(t, row.body)
	bodies := []string{row.body[:len(row.body)-1], setField(fields, "status", `"published"`)}
	for _, name := range schema.Required {
		bodies = append(bodies, setField(fields, name, ""))
	}
	variants := make([]operationRow, len(bodies))
	for index, body := range bodies {
		variants[index] = operationRow{call: row.call, body: body}
	}
	return variants
}

func parseObject(t *testing.T, text string) map[string]json.RawMessage {
	var fields map[string]json.RawMessage
	require.NoError(t, json.Unmarshal([]byte(text), &fields))
	return fields
}

// setField writes fields as an object with value under name, or without name if value is empty.
// It concatenates text because value need not be valid JSON.
func setField(fields map[string]json.RawMessage, name, value string) string {
	fields = maps.Clone(fields)
	fields[name] = json.RawMessage(value)
	var members []string
	for key, text := range fields {
		if len(text) > 0 {
			members = append(members, `"`+key+`":`+string(text))
		}
	}
	return "{" + strings.Join(members, ",") + "}"
}
