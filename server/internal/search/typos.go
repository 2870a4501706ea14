package search

import (
	"cmp"
	"math/bits"
	"slices"
	"strings"
	"unicode"

	"github.com/RoaringBitmap/roaring/v2"
	"github.com/agnivade/levenshtein"
)

// The letter counts from which a word may be one edit, or two edits, away from its correction.
const (
	minLengthForOneEdit  = 3
	minLengthForTwoEdits = 7
)

// spelling summarizes a word, so that most terms are ruled out without computing an edit distance.
type spelling struct {
	letterCount int32
	// letterSet has one bit for each letter that occurs. Letters outside a to z share bits with those inside.
	letterSet uint32
}

func newSpelling(word string) spelling {
	var result spelling
	for _, letter := range word {
		result.letterCount++
		result.letterSet |= 1 << (letter % 32)
	}
	return result
}

// mayBeWithin relies on one edit adding at most one letter and removing at most one.
func (s spelling) mayBeWithin(other spelling, editCount int) bool {
	return int(max(s.letterCount-other.letterCount, other.letterCount-s.letterCount)) <= editCount &&
		bits.OnesCount32(s.letterSet&^other.letterSet) <= editCount &&
		bits.OnesCount32(other.letterSet&^s.letterSet) <= editCount
}

// correctTypos replaces, in place, each of words that starts no term, and reports whether it replaced any.
func (v *vocabulary) correctTypos(words []string) (isCorrected bool) {
	for index, word := range words {
		if len(v.listTerms(word)) > 0 || slices.Contains(connectingWords, word) || slices.Contains(titleWords, word) {
			continue
		}
		if candidates := v.listNearestTerms(word); len(candidates) > 0 {
			words[index], isCorrected = v.chooseCorrection(word, candidates, words).text, true
		}
	}
	return isCorrected
}

// listNearestTerms returns the terms at the smallest edit distance that the length of word allows.
func (v *vocabulary) listNearestTerms(word string) []term {
	typed := newSpelling(word)
	if typed.letterCount < minLengthForOneEdit || strings.ContainsFunc(word, unicode.IsDigit) {
		return nil
	}
	candidates := v.listTermsWithin(word, typed, 1)
	if len(candidates) == 0 && typed.letterCount >= minLengthForTwoEdits {
		return v.listTermsWithin(word, typed, 2)
	}
	return candidates
}

func (v *vocabulary) listTermsWithin(word string, typed spelling, editCount int) []term {
	var candidates []term
	for index, spelling := range v.spellings {
		if !typed.mayBeWithin(spelling, editCount) {
			continue
		}
		term := v.terms[index]
		if levenshtein.ComputeDistance(word, term.text) <= editCount || spelling == typed && isTransposition(word, term.text) {
			candidates = append(candidates, term)
		}
	}
	return candidates
}

// isTransposition reports whether swapping two adjacent letters turns a into b.
// People make that as one typo, while the Levenshtein distance counts two edits.
func isTransposition(a, b string) bool {
	letters := []rune(a)
	for index := 1; index < len(letters); index++ {
		letters[index-1], letters[index] = letters[index], letters[index-1]
		if string(letters) == b {
			return true
		}
		letters[index-1], letters[index] = letters[index], letters[index-1]
	}
	return false
}

// chooseCorrection returns the likeliest of candidates for word: it weighs the providers that also match
// the known ones among words by the likelihood of the typo. Ties go to the more frequent term, then to the first.
func (v *vocabulary) chooseCorrection(word string, candidates []term, words []string) term {
	if len(candidates) == 1 {
		return candidates[0]
	}
	var knownWords []*roaring.Bitmap
	for _, other := range v.dropTitleWords(dropConnectingWords(words)) {
		if matches, isFound := v.findPrefix(other); isFound {
			knownWords = append(knownWords, matches.getAnyTier())
		}
	}
	context := intersectBitmaps(knownWords...)
	return slices.MaxFunc(candidates, func(a, b term) int {
		first, second := a.postings.getAnyTier(), b.postings.getAnyTier()
		firstWeight, secondWeight := weighTypo(word, a.text), weighTypo(word, b.text)
		return cmp.Or(
			cmp.Compare(first.AndCardinality(context)*firstWeight, second.AndCardinality(context)*secondWeight),
			cmp.Compare(first.GetCardinality()*firstWeight, second.GetCardinality()*secondWeight))
	})
}

// weighTypo returns the relative likelihood that someone who meant intended wrote typed. A letter can be
// left out or swapped in one way only, while a wrong or extra letter is one of many.
func weighTypo(typed, intended string) uint64 {
	if len(typed) < len(intended) || isTransposition(typed, intended) {
		return 10
	}
	return 1
}
