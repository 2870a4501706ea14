package securitytest

import (
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
)

// listInvalidValues returns JSON texts that violate schema or that PostgreSQL cannot store.
func listInvalidValues(schema *openapi3.Schema) []string {
	values := []string{`null`, `NaN`, `1e999`}
	switch {
	case schema.Type.Is("string"):
		values = append(values, `7`, `true`, `{}`, `"a\u0000b"`, "\"a\xffb\"", `"`+strings.Repeat("ë", 1100)+`"`)
	case schema.Type.Is("integer"):
		values = append(values, `"seven"`, `1.5`, `-1`, `2147483648`, `99999999999999999999`)
	case schema.Type.Is("number"):
		values = append(values, `"seven"`, `1e308`, `-1e308`, `Infinity`)
	case schema.Type.Is("array"):
		values = append(values, `"text"`, `{}`, `[null]`, `[[]]`)
	default:
		values = append(values, `"text"`, `7`, `[]`)
	}
	return append(values, invalidValuesByFormat[schema.Format]...)
}

var invalidValuesByFormat = map[string][]string{
	"uuid":      {`"7"`, `"8038fe1a-d8e8-540b-9c12-8fbca4d51bcz"`, `"' OR 1=1 --"`},
	"date":      {`"2027-02-30"`, `"2027-13-01"`, `"13.01.2027"`, `"99999-01-01"`},
	"date-time": {`"2027-02-30T10:00:00Z"`, `"2027-01-13T25:00:00Z"`, `"2027-01-13 10:00"`, `"2027-01-13"`},
}

// listExtremeValues returns JSON texts that schema may allow, and that the server must accept or refuse cleanly.
func listExtremeValues(schema *openapi3.Schema) []string {
	if !schema.Type.Is("string") || schema.Enum != nil {
		return nil
	}
	return extremeValuesByFormat[schema.Format]
}

var extremeValuesByFormat = map[string][]string{
	"":          {`""`, `" "`, `"%_\\'<&"`, `"🦷\u202e"`, `"\ud800"`, `"999999999999"`, `"24:00"`},
	"uuid":      {`"00000000-0000-0000-0000-000000000000"`, `"ffffffff-ffff-4fff-bfff-ffffffffffff"`},
	"date":      {`"0000-01-01"`, `"9999-12-31"`},
	"date-time": {`"0000-01-01T00:00:00+14:00"`, `"0001-01-01T00:00:00Z"`, `"9999-12-31T23:59:59-12:00"`, `"2027-01-13T13:00:00.0000001Z"`},
}
