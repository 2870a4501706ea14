package search

import (
	"maps"
	"slices"
	"sort"
	"strings"
	"unicode/utf8"

	"github.com/RoaringBitmap/roaring/v2"

	"vizita.app/server/internal/catalog"
	"vizita.app/server/internal/textnorm"
)

// tier says where a word matched. A lower tier ranks higher.
type tier int

const (
	tierName tier = iota
	// tierCategory covers specialty, city and kind.
	tierCategory
	tierService
	tierCount
)

// A prefix of up to this many letters matches so many terms that its union is computed in advance.
const maxShortPrefixLength = 3

// clinicTerms are the words that people use for any provider of the kind "clinic".
var clinicTerms = []string{"klinika", "klinikë", "ordinanca", "ordinancë", "clinics"}

// postings holds, for each tier, the providers that match at that tier or a lower one.
type postings [tierCount]*roaring.Bitmap

func (p postings) getAnyTier() *roaring.Bitmap { return p[tierService] }

// term is a folded word of a listing or of the catalog.
type term struct {
	text     string
	postings postings
}

// vocabulary maps words to providers.
// It holds each catalog term even if no provider has it, so that such a term is never taken for a typo.
type vocabulary struct {
	// terms is sorted by text, so the terms with one prefix are adjacent. spellings has the same order.
	terms         []term
	spellings     []spelling
	shortPrefixes map[string]postings
	// catalogPairs holds the adjacent words of catalog phrases, such as "mjek", "femijeve".
	catalogPairs map[[2]string]bool
}

func newVocabulary(x *index, catalog *catalog.Catalog) *vocabulary {
	builder := vocabularyBuilder{sources: map[string][tierCount][]*roaring.Bitmap{}, catalogPairs: map[[2]string]bool{}}
	builder.addListings(x.listings)
	builder.addCategory(clinicTerms, x.byKind.getPositions("clinic"))
	for _, city := range catalog.Cities {
		builder.addCategory(city.ListNames(), x.byCity.getPositions(city.ID))
	}
	for _, specialty := range catalog.Specialties {
		phrases := append([]string{specialty.NameSq, specialty.NameEn}, specialty.SearchTerms...)
		builder.addCategory(phrases, x.bySpecialty.getPositions(specialty.ID))
	}

	v := &vocabulary{shortPrefixes: map[string]postings{}, catalogPairs: builder.catalogPairs}
	for _, text := range slices.Sorted(maps.Keys(builder.sources)) {
		v.terms = append(v.terms, term{text: text, postings: builder.buildPostings(text)})
		v.spellings = append(v.spellings, newSpelling(text))
	}
	for _, term := range v.terms {
		letters := []rune(term.text)
		for length := 1; length <= min(maxShortPrefixLength, len(letters)); length++ {
			if prefix := string(letters[:length]); v.shortPrefixes[prefix] == (postings{}) {
				v.shortPrefixes[prefix] = unionPostings(v.listTerms(prefix))
			}
		}
	}
	return v
}

// findPrefix returns the providers of all terms that start with prefix. isFound is false if there is no such term.
func (v *vocabulary) findPrefix(prefix string) (matches postings, isFound bool) {
	if utf8.RuneCountInString(prefix) <= maxShortPrefixLength {
		if matches, isFound := v.shortPrefixes[prefix]; isFound {
			return matches, true
		}
	}
	terms := v.listTerms(prefix)
	return unionPostings(terms), len(terms) > 0
}

func (v *vocabulary) listTerms(prefix string) []term {
	terms := v.terms[sort.Search(len(v.terms), func(index int) bool { return v.terms[index].text >= prefix }):]
	return terms[:sort.Search(len(terms), func(index int) bool { return !strings.HasPrefix(terms[index].text, prefix) })]
}

func unionPostings(terms []term) postings {
	var union postings
	var previous []*roaring.Bitmap
	for tier := range tierCount {
		// Synonyms and tiers often share one bitmap, which needs no union with itself.
		var bitmaps []*roaring.Bitmap
		for _, term := range terms {
			if positions := term.postings[tier]; !positions.IsEmpty() {
				bitmaps = append(bitmaps, positions)
			}
		}
		if bitmaps = slices.Compact(bitmaps); tier > tierName && slices.Equal(bitmaps, previous) {
			union[tier] = union[tier-1]
		} else {
			union[tier] = unionBitmaps(bitmaps...)
		}
		previous = bitmaps
	}
	return union
}

type vocabularyBuilder struct {
	// sources holds the bitmaps that each word contributes at each tier.
	sources      map[string][tierCount][]*roaring.Bitmap
	catalogPairs map[[2]string]bool
}

func (b vocabularyBuilder) addListings(listings []*Listing) {
	// Listings share most of their words and service names, so each distinct one is folded once.
	byNamePart, byServiceName := bitmapsByKey[string]{}, bitmapsByKey[string]{}
	for position, listing := range listings {
		for part := range strings.FieldsSeq(listing.Name) {
			byNamePart.addPosition(part, uint32(position))
		}
		for _, serviceName := range listing.ServiceNames {
			byServiceName.addPosition(serviceName, uint32(position))
		}
	}
	for part, positions := range byNamePart {
		b.addWords(textnorm.SplitWords(part), tierName, positions)
	}
	for serviceName, positions := range byServiceName {
		b.addWords(dropConnectingWords(textnorm.SplitWords(serviceName)), tierService, positions)
	}
}

func (b vocabularyBuilder) addCategory(phrases []string, positions *roaring.Bitmap) {
	for _, phrase := range phrases {
		words := dropConnectingWords(textnorm.SplitWords(phrase))
		b.addWords(words, tierCategory, positions)
		for index := 1; index < len(words); index++ {
			b.catalogPairs[[2]string{words[index-1], words[index]}] = true
		}
	}
}

func (b vocabularyBuilder) addWords(words []string, tier tier, positions *roaring.Bitmap) {
	for _, word := range words {
		sources := b.sources[word]
		sources[tier] = append(sources[tier], positions)
		b.sources[word] = sources
	}
}

func (b vocabularyBuilder) buildPostings(word string) postings {
	var result postings
	lowerTiers := noPositions
	for tier, bitmaps := range b.sources[word] {
		if !lowerTiers.IsEmpty() {
			bitmaps = append(bitmaps, lowerTiers)
		}
		result[tier] = unionBitmaps(slices.Compact(bitmaps)...)
		lowerTiers = result[tier]
	}
	return result
}
