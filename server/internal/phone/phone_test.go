package phone_test

import (
	"encoding/csv"
	"os"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"vizita.app/server/internal/phone"
)

func TestParseHandlesNumbersAsPeopleTypeThem(t *testing.T) {
	file, err := os.Open("testdata/phones.csv")
	require.NoError(t, err)
	defer file.Close()
	rows, err := csv.NewReader(file).ReadAll()
	require.NoError(t, err)

	for _, row := range rows[1:] {
		input, expected := row[0], row[1]
		actual, ok := phone.Parse(input)
		assert.Equal(t, expected, actual, input)
		assert.Equal(t, expected != "", ok, input)
	}
}

func TestParseIgnoresDirectionMarks(t *testing.T) {
	actual, _ := phone.Parse("\u202a+383 44 123 456\u202c")

	assert.Equal(t, "+38344123456", actual)
}

func TestParseGivesOneResultForEveryNotation(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		operator := rapid.SampledFrom([]string{"43", "44", "45", "48", "49"}).Draw(t, "operator")
		subscriber := rapid.StringMatching(`[1-9][0-9]{5}`).Draw(t, "subscriber")
		prefix := rapid.SampledFrom([]string{"", "0", "383", "+383", "00383", "+383 (0)"}).Draw(t, "prefix")
		separator := rapid.SampledFrom([]string{"", " ", "-", "/", "."}).Draw(t, "separator")

		actual, _ := phone.Parse(prefix + operator + separator + subscriber)

		assert.Equal(t, "+383"+operator+subscriber, actual)
	})
}
