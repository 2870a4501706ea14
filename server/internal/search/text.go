package search

import (
	"iter"
	"slices"
	"strings"

	"github.com/RoaringBitmap/roaring/v2"

	"vizita.app/server/internal/textnorm"
)

// connectingWords carry no meaning in a query. All lists of this file are folded.
var connectingWords = []string{
	"i", "e", "te", "se", "ne", "me", "per", "dhe", "nga", "tek", "afer",
	"in", "at", "of", "for", "and", "the", "near", "u",
}

// titleWords apply to every doctor, so "doktor Gashi" means "Gashi".
var titleWords = []string{
	"dr", "prof", "doktor", "doktori", "doktore", "doktoresha", "doctor", "doctors",
	"mjek", "mjeku", "mjeke", "mjekja", "specialist",
}

// dropConnectingWords keeps words as they are if nothing else would remain: "e" also starts "Erza".
func dropConnectingWords(words []string) []string {
	return keepWords(words, func(index int) bool { return !slices.Contains(connectingWords, words[index]) })
}

// dropTitleWords keeps a title that is part of a catalog phrase: "mjek i fëmijëve" is narrower than "fëmijëve".
func (v *vocabulary) dropTitleWords(words []string) []string {
	return keepWords(words, func(index int) bool {
		return !slices.Contains(titleWords, words[index]) ||
			slices.ContainsFunc(words, func(other string) bool {
				return v.catalogPairs[[2]string{words[index], other}] || v.catalogPairs[[2]string{other, words[index]}]
			})
	})
}

// keepWords returns the words that satisfy isKept, or all of them if none does.
func keepWords(words []string, isKept func(index int) bool) []string {
	var kept []string
	for index, word := range words {
		if isKept(index) {
			kept = append(kept, word)
		}
	}
	if len(kept) == 0 {
		return words
	}
	return kept
}

// textMatch holds the providers of each significant word of a query. It has no words for a blank query.
type textMatch struct {
	words         []postings
	correctedText *string
}

func (v *vocabulary) matchText(text string) textMatch {
	var match textMatch
	words := textnorm.SplitWords(text)
	if len(words) == 0 && strings.TrimSpace(text) != "" {
		// Symbols such as % are not wildcards, and no term contains one.
		return textMatch{words: []postings{unionPostings(nil)}}
	}
	if v.correctTypos(words) {
		match.correctedText = new(strings.Join(words, " "))
	}
	for _, word := range v.dropTitleWords(dropConnectingWords(words)) {
		matches, _ := v.findPrefix(word)
		match.words = append(match.words, matches)
	}
	return match
}

// listFilters returns one bitmap for each word, because every word must match.
func (m textMatch) listFilters() []*roaring.Bitmap { return m.listTier(tierService) }

func (m textMatch) listTier(tier tier) []*roaring.Bitmap {
	bitmaps := make([]*roaring.Bitmap, len(m.words))
	for index, word := range m.words {
		bitmaps[index] = word[tier]
	}
	return bitmaps
}

// groupByRelevance partitions matches into the providers that match with every word in the name,
// with some words in the name and the rest in a category, with categories only, and through a service.
func (m textMatch) groupByRelevance(matches *roaring.Bitmap) iter.Seq[*roaring.Bitmap] {
	return func(yield func(*roaring.Bitmap) bool) {
		allInName := intersectBitmaps(append(m.listTier(tierName), matches)...)
		if !yield(allInName) {
			return
		}
		withoutService := intersectBitmaps(append(m.listTier(tierCategory), matches)...)
		someInName := roaring.New()
		for _, word := range m.words {
			someInName.Or(roaring.And(word[tierName], withoutService))
		}
		if yield(roaring.AndNot(someInName, allInName)) && yield(roaring.AndNot(withoutService, someInName)) {
			yield(roaring.AndNot(matches, withoutService))
		}
	}
}
