package textnorm_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"vizita.app/server/internal/textnorm"
)

func TestFoldIgnoresCaseDiacriticsAndUnicodeForm(t *testing.T) {
	for _, input := range []string{"cela", "ÇELA", "Çela", "C\u0327ela"} {
		assert.Equal(t, "cela", textnorm.Fold(input))
	}
}

func TestSplitWordsTreatsPunctuationAsASeparator(t *testing.T) {
	assert.Equal(t, []string{"dr", "dakovica", "24"}, textnorm.SplitWords("Dr.Đakovica, %24&"))
}

func TestParseEmailTrimsAndLowerCases(t *testing.T) {
	email, ok := textnorm.ParseEmail(" Ana@Example.com ")

	assert.True(t, ok)
	assert.Equal(t, "ana@example.com", email)
}

func TestParseEmailRejectsAnythingButOneBareAddress(t *testing.T) {
	for _, input := range []string{"", "ana", "ana@localhost", "Ana <ana@example.com>", "a@example.com,b@example.com"} {
		_, ok := textnorm.ParseEmail(input)
		assert.False(t, ok, input)
	}
}
