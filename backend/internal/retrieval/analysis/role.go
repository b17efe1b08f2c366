package analysis

import (
	"strings"
	"unicode"
	"unicode/utf8"
)

// Roles is a set of grammatical positions of a word, estimated from the cues around it.
type Roles uint8

// The roles.
const (
	// RoleCondition is a word between "if" or "when" and the end of that clause.
	RoleCondition Roles = 1 << iota
	// RoleConsequence is any other word of a sentence that has a condition.
	RoleConsequence
	// RolePermitted, RoleRequired and RoleNegated are words shortly after "may", "must" and "not".
	RolePermitted
	RoleRequired
	RoleNegated
	// RoleName is a capitalized word other than the first.
	RoleName
)

// maxScopeLength is the number of tokens that a modal verb or negation applies to, as in "may never be passed".
const maxScopeLength = 3

var scopedRoles = []struct {
	cue  Cues
	role Roles
}{{StatesPermission, RolePermitted}, {StatesObligation, RoleRequired}, {StatesNegation, RoleNegated}}

// Has reports whether r contains any of roles.
func (r Roles) Has(roles Roles) bool { return r&roles != 0 }

// AssignRoles returns the roles of each token. source is the text that was analyzed.
func (t Text) AssignRoles(source string) []Roles {
	roles := make([]Roles, len(t.Tokens))
	for _, match := range t.Matches {
		if match.Cues.Has(OpensCondition) {
			t.markClause(source, roles, match.End, len(roles), RoleCondition)
		}
		for _, scoped := range scopedRoles {
			if match.Cues.Has(scoped.cue) {
				t.markClause(source, roles, match.End, maxScopeLength, scoped.role)
			}
		}
	}
	for index, token := range t.Tokens {
		if initial, _ := utf8.DecodeRuneInString(source[token.Start:]); token.Start > 0 && unicode.IsUpper(initial) {
			roles[index] |= RoleName
		}
		if t.Cues.Has(OpensCondition) && !roles[index].Has(RoleCondition) {
			roles[index] |= RoleConsequence
		}
	}
	return roles
}

// markClause gives role to up to maxLength tokens from start, and stops at the end of the clause.
func (t Text) markClause(source string, roles []Roles, start, maxLength int, role Roles) {
	for index := start; index < min(len(roles), start+maxLength); index++ {
		if strings.ContainsAny(t.GetSeparator(source, index), ",;:") {
			return
		}
		roles[index] |= role
	}
}

// GetSeparator returns the part of source between the token at tokenIndex and the token before it.
func (t Text) GetSeparator(source string, tokenIndex int) string {
	if tokenIndex == 0 {
		return ""
	}
	start := t.Tokens[tokenIndex].Start
	return source[min(t.Tokens[tokenIndex-1].End, start):start]
}
