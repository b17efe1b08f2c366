package namesearch

import (
	"slices"
	"strings"
)

// A score of 1 outweighs a tenfold difference in the number of ratings.
const (
	exactNameBonus = 2.5
	coverageBonus  = 1.5
	firstWordBonus = 0.7

	equivalentSpellingCost = 0.2
	missingStopWordCost    = 0.5
	prefixCost             = 0.5
	typoCost               = 1.8
	missingWordCost        = 4
)

// ScoreMatch rates how well query matches name: higher is better. isMatch is false when more than
// maxMissingCount of the query's keywords are absent from name.
func ScoreMatch(query, name Name, maxMissingCount int) (score float64, isMatch bool) {
	const exactScore = exactNameBonus + coverageBonus + firstWordBonus
	joinedQuery, joinedName := query.joinWords(), name.joinWords()
	if joinedQuery == joinedName {
		return exactScore, true
	}
	if query.BuildKey() == name.BuildKey() {
		return exactScore - missingStopWordCost, true
	}

	score, missingCount := scoreWords(query, name)
	if missingCount > 0 && strings.HasPrefix(joinedName, joinedQuery) {
		// The query differs from the start of the name only in its spaces.
		return firstWordBonus + coverageBonus*float64(len(joinedQuery))/float64(len(joinedName)) - 2*prefixCost, true
	}
	return score, missingCount <= maxMissingCount
}

// scoreWords pairs each word of query with a different word of name.
func scoreWords(query, name Name) (score float64, missingCount int) {
	queryKeywords, nameKeywords := query.ListKeywords(), name.ListKeywords()
	unpairedWords := slices.Clone(name)
	for queryIndex, queryWord := range query {
		isKeyword := slices.Contains(queryKeywords, queryWord)
		// A stop word can be the start of another word only while it is being typed.
		index, cost := findClosestWord(queryWord, unpairedWords, isKeyword || queryIndex == len(query)-1)
		if index < 0 {
			if isKeyword {
				missingCount++
			} else {
				score -= missingStopWordCost
			}
			continue
		}
		nameWord := unpairedWords[index]
		unpairedWords = slices.Delete(unpairedWords, index, index+1)
		score -= cost
		if slices.Contains(nameKeywords, nameWord) {
			score += coverageBonus / float64(len(nameKeywords))
		}
		if queryIndex == slices.Index(query, queryKeywords[0]) && nameWord == nameKeywords[0] {
			score += firstWordBonus
		}
	}
	return score - float64(missingCount)*missingWordCost, missingCount
}

// findClosestWord returns -1 when no word of nameWords matches queryWord.
func findClosestWord(queryWord string, nameWords Name, allowsPrefix bool) (closestIndex int, lowestCost float64) {
	closestIndex = -1
	for index, nameWord := range nameWords {
		cost, isMatch := computeWordCost(queryWord, nameWord, allowsPrefix)
		if isMatch && (closestIndex < 0 || cost < lowestCost) {
			closestIndex, lowestCost = index, cost
		}
	}
	return closestIndex, lowestCost
}

func computeWordCost(queryWord, nameWord string, allowsPrefix bool) (cost float64, isMatch bool) {
	isCompletion := func(word string) bool { return allowsPrefix && strings.HasPrefix(word, queryWord) }
	switch spellings := listSpellings(nameWord); {
	case queryWord == nameWord:
		return 0, true
	case slices.Contains(spellings, queryWord):
		return equivalentSpellingCost, true
	case isCompletion(nameWord):
		return prefixCost, true
	case slices.ContainsFunc(spellings, isCompletion):
		return typoCost, true
	default:
		return ComputeTypoCost(queryWord, nameWord)
	}
}
