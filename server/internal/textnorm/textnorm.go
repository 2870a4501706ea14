// Package textnorm normalizes text that people type.
package textnorm

import (
	"net/mail"
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"
)

// Fold lower-cases text and removes its diacritics, so that "ÇELA", "Çela" and "cela" compare equal.
func Fold(text string) string {
	return strings.Map(foldRune, norm.NFKD.String(text))
}

func foldRune(r rune) rune {
	if unicode.Is(unicode.Mn, r) {
		return -1
	}
	// These two letters have no Unicode decomposition.
	switch r = unicode.ToLower(r); r {
	case 'đ':
		return 'd'
	case 'ı':
		return 'i'
	}
	return r
}

// SplitWords returns the folded runs of letters and digits in text.
func SplitWords(text string) []string {
	return strings.FieldsFunc(Fold(text), func(r rune) bool {
		return !unicode.IsLetter(r) && !unicode.IsDigit(r)
	})
}

// CleanLine collapses each run of white space in text to one space and trims the ends.
func CleanLine(text string) string { return strings.Join(strings.Fields(text), " ") }

// TrimOptional trims *text and returns nil if text is nil or blank.
func TrimOptional(text *string) *string {
	if text == nil || strings.TrimSpace(*text) == "" {
		return nil
	}
	return new(strings.TrimSpace(*text))
}

// ParseEmail returns input trimmed and lower-cased. ok is false unless input is one bare address.
func ParseEmail(input string) (email string, ok bool) {
	email = strings.ToLower(strings.TrimSpace(input))
	parsed, err := mail.ParseAddress(email)
	if err != nil || parsed.Address != email {
		return "", false
	}
	_, domain, _ := strings.Cut(email, "@")
	return email, strings.Contains(domain, ".")
}
