package geocoding

import (
	"regexp"
	"slices"
	"strings"
	"unicode"

	"vizita.app/server/internal/textnorm"
)

// marker is a word such as "Rr." or "Lagjja" that says what a name refers to.
type marker int

const (
	noMarker marker = iota
	streetMarker
	// highwayMarker precedes the towns that a road connects, not its location.
	highwayMarker
	localityMarker
	municipalityMarker
)

// component is one name in an address, without its marker and house number.
type component struct {
	marker         marker
	words          []string
	hasHouseNumber bool
}

var (
	prefixMarkers = indexMarkers(map[marker]string{
		streetMarker:       "rr rruga rrugë rrg bul blv bulevardi sheshi ul ulica bulevar trg ул улица булевар трг",
		highwayMarker:      "magjistralja magjistrale magjistralia magistrala autostrada autoudha autoput",
		localityMarker:     "lagjja lagjia lagja lagje fshati fsh naselje selo насеље село",
		municipalityMarker: "komuna qyteti opština municipality општина",
	})
	suffixMarkers = indexMarkers(map[marker]string{
		streetMarker: "street st str road rd boulevard blvd avenue ave square",
	})

	linkingWords     = splitWords("e i të së of")
	houseNumberWords = splitWords("nr no br pn bb бр бб")
	countryWords     = splitWords("kosovë kosova kosovo kosovës косово republika republic")

	separatorPattern = regexp.MustCompile(`[,;/\n()]|\s[-–]\s`)
	quotePattern     = regexp.MustCompile(`["“”„«»]`)
	// noNumberPattern matches "p.n." and "b.b.", which mean "no house number".
	noNumberPattern   = regexp.MustCompile(`(?i)\b(p\.\s?n|b\.\s?b)\b`)
	postalCodePattern = regexp.MustCompile(`^\d{5}$`)

	// spellingReplacer maps the Albanian, Serbian and English spellings of one
	// sound to one letter, so that Shtërpcë, Graqanica and Djakovica all match.
	spellingReplacer = strings.NewReplacer(
		"sh", "s", "zh", "z", "ch", "c", "q", "c", "dj", "d", "ð", "d", "ll", "l",
	)
)

func indexMarkers(wordsByMarker map[marker]string) map[string]marker {
	markersByWord := map[string]marker{}
	for marker, words := range wordsByMarker {
		for _, word := range splitWords(words) {
			markersByWord[word] = marker
		}
	}
	return markersByWord
}

// splitWords returns the words of text without case, diacritics and spelling
// variants.
func splitWords(text string) []string {
	return textnorm.SplitWords(spellingReplacer.Replace(textnorm.Fold(text)))
}

// parseAddress splits an address at punctuation, markers and numbers.
func parseAddress(address string) []component {
	var components []component
	for _, part := range separatorPattern.Split(noNumberPattern.ReplaceAllString(address, " pn "), -1) {
		components = append(components, parsePart(part)...)
	}
	return components
}

// parsePart parses the text between two separators.
func parsePart(part string) []component {
	var components []component
	var current component
	// A marker without words stays for the next name, as in `Rr. "Bill Clinton"`.
	endComponent := func() {
		if len(current.words) > 0 {
			components = append(components, current)
			current = component{}
		}
	}

	for _, phrase := range quotePattern.Split(part, -1) {
		for _, word := range splitWords(phrase) {
			hasName := len(current.words) > 0
			isNumber := unicode.IsDigit([]rune(word)[0])
			switch {
			case prefixMarkers[word] != noMarker:
				endComponent()
				current.marker = prefixMarkers[word]
			case suffixMarkers[word] != noMarker && hasName:
				current.marker = suffixMarkers[word]
				endComponent()
			case postalCodePattern.MatchString(word):
				endComponent()
			case isNumber && !hasName && current.marker == streetMarker:
				// The number is part of the name, as in "Rr. 2 Korriku".
				current.words = []string{word}
			case isNumber || slices.Contains(houseNumberWords, word):
				current.hasHouseNumber = hasName
				endComponent()
			case !slices.Contains(linkingWords, word):
				current.words = append(current.words, word)
			}
		}
		endComponent()
	}
	return components
}

// trimCountry removes "Kosovë" and its variants from the end of words.
func trimCountry(words []string) []string {
	for len(words) > 0 && slices.Contains(countryWords, words[len(words)-1]) {
		words = words[:len(words)-1]
	}
	return words
}

// buildKey joins words without their final vowels, so that the definite and
// indefinite forms of a name (Llazicë, Llazica) have one key.
func buildKey(words []string) string {
	stems := make([]string, len(words))
	for index, word := range words {
		stems[index] = word
		if len(word) > 3 && strings.ContainsAny(word[len(word)-1:], "aeiu") {
			stems[index] = word[:len(word)-1]
		}
	}
	return strings.Join(stems, " ")
}
