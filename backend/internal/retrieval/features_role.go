package retrieval

import (
	"quibble/backend/internal/retrieval/analysis"
	"quibble/backend/internal/retrieval/scoring"
)

// roleFeatures measure whether the question's terms stand where an answer would have them.
var roleFeatures = features{
	{Name: "yesOrNoTermIsNegated", Measure: measureRole(analysis.AsksYesOrNo, analysis.RoleNegated)},
	{Name: "scenarioIsCondition", Measure: measureRole(analysis.AsksConsequence, analysis.RoleCondition)},
	{Name: "eventIsConsequence", Measure: measureRole(analysis.AsksTime|analysis.AsksMethod, analysis.RoleConsequence)},
	{Name: "conditionCoverage", Measure: func(c *candidate) float64 {
		return c.computeCoverage(func(a alignment) float64 { return a.strength * scoring.Indicate(a.roles.Has(analysis.RoleCondition)) })
	}},
	{Name: "sameRoleCoverage", Measure: func(c *candidate) float64 {
		return c.computeCoverage(func(a alignment) float64 { return a.strength * scoring.Indicate(a.roles.Has(a.term.roles)) })
	}},
	{Name: "unaskedCondition", Measure: measureUnaskedCondition},
	{Name: "unaskedName", Measure: func(c *candidate) float64 { return c.query.findUnaskedRarity(c.terms, analysis.RoleName) }},
}

func measureRole(questionCues analysis.Cues, roles analysis.Roles) func(*candidate) float64 {
	return func(c *candidate) float64 {
		if !c.query.Cues.Has(questionCues) {
			return 0
		}
		return c.computeCoverage(func(a alignment) float64 { return a.strength * scoring.Indicate(a.roles.Has(roles)) })
	}
}

// measureUnaskedCondition is high for a rule that applies only in a case that the question does not mention.
func measureUnaskedCondition(c *candidate) float64 {
	unasked, total := 0.0, 0.0
	for _, token := range c.listTokens() {
		if token.class != analysis.ClassStop && token.roles.Has(analysis.RoleCondition) {
			weight := c.query.collection.weighOccurrence(token)
			unasked += weight * (1 - c.query.getBestStrength(token.termID))
			total += weight
		}
	}
	return divideOrZero(unasked, total)
}

// findUnaskedRarity returns the highest rarity among those of occurrences that have all of roles, and that neither the query
// nor the lexicon has. It is high for a rule about one card or character that the question does not name.
func (q *Query) findUnaskedRarity(occurrences []occurrence, roles analysis.Roles) float64 {
	rarity := 0.0
	for _, token := range occurrences {
		if term := &q.collection.vocabulary.terms[token.termID]; token.roles&roles == roles && token.class == analysis.ClassContent && !term.isTableTalk {
			rarity = max(rarity, term.rarity*(1-q.getBestStrength(token.termID)))
		}
	}
	return rarity
}
