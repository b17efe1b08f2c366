package retrieval

import (
	"quibble/backend/internal/retrieval/analysis"
	"quibble/backend/internal/retrieval/scoring"
)

// roleFeatures measure whether the question's terms stand where an answer would have them.
var roleFeatures = features{
	{Name: "permissionTermFollowsModal", Measure: measureRole(analysis.AsksPermission, analysis.RolePermitted|analysis.RoleNegated)},
	{Name: "obligationTermFollowsMust", Measure: measureRole(analysis.AsksObligation, analysis.RoleRequired)},
	{Name: "yesOrNoTermIsNegated", Measure: measureRole(analysis.AsksYesOrNo, analysis.RoleNegated)},
	{Name: "scenarioIsCondition", Measure: measureRole(analysis.AsksConsequence, analysis.RoleCondition)},
	{Name: "eventIsConsequence", Measure: measureRole(analysis.AsksTime|analysis.AsksMethod, analysis.RoleConsequence)},
	{Name: "askedTermIsDefined", Measure: measureRole(analysis.AsksDefinition, analysis.RoleDefined)},
	{Name: "conditionCoverage", Measure: func(c *candidate) float64 {
		return c.computeCoverage(func(a alignment) float64 { return a.strength * scoring.Indicate(a.roles.Has(analysis.RoleCondition)) })
	}},
	{Name: "sameRoleCoverage", Measure: func(c *candidate) float64 {
		return c.computeCoverage(func(a alignment) float64 { return a.strength * scoring.Indicate(a.roles.Has(a.term.roles)) })
	}},
	{Name: "unaskedCondition", Measure: measureUnaskedCondition},
	{Name: "firstMention", Measure: measureFirstMention},
	{Name: "definitionGetsFirstMention", Measure: func(c *candidate) float64 {
		return measureFirstMention(c) * scoring.Indicate(c.query.Cues.Has(analysis.AsksDefinition))
	}},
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

// measureFirstMention is the share of the question whose terms the sentence is the first in its rulebook to use.
func measureFirstMention(c *candidate) float64 {
	return c.computeCoverage(func(a alignment) float64 {
		return a.strength * scoring.Indicate(a.roles.Has(analysis.RoleFirstMention))
	})
}
