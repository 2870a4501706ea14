// Package phone validates Kosovo phone numbers.
package phone

import (
	"regexp"
	"strings"
	"unicode"

	"github.com/nyaruka/phonenumbers"
)

const region = "XK"

// The longest national number has 10 digits and starts with 38 200, so 11 or more digits that start
// with 383 carry the country code without its plus sign.
var countryCodeWithoutPlus = regexp.MustCompile(`^383\d{8,}$`)

// Parse returns input in E.164. ok is false unless input is one Kosovo number that is not premium-rate.
func Parse(input string) (e164 string, ok bool) {
	// Contacts apps wrap a copied number in invisible direction marks.
	input = strings.Map(dropFormatCharacter, input)
	if strings.ContainsFunc(input, unicode.IsLetter) {
		return "", false
	}
	if digits := phonenumbers.NormalizeDigitsOnly(input); countryCodeWithoutPlus.MatchString(digits) {
		input = "+" + digits
	}
	number, err := phonenumbers.Parse(input, region)
	if err != nil || number.GetExtension() != "" || !phonenumbers.IsValidNumberForRegion(number, region) {
		return "", false
	}
	if phonenumbers.GetNumberType(number) == phonenumbers.PREMIUM_RATE {
		return "", false
	}
	return phonenumbers.Format(number, phonenumbers.E164), true
}

func dropFormatCharacter(r rune) rune {
	if unicode.Is(unicode.Cf, r) {
		return -1
	}
	return r
}
