package catalog

import (
	"cmp"
	"fmt"
	"math"
	"regexp"
	"slices"
	"strconv"
	"strings"
	"unicode/utf8"
)

const maxNameLength = 500

var (
	// groupedIntegerPattern matches digits in groups of three, such as 60,104 or 60.104.
	groupedIntegerPattern = regexp.MustCompile(`^-?[1-9]\d{0,2}([,.'’\p{Zs}]\d{3})+$`)
	groupSeparatorPattern = regexp.MustCompile(`[^-\d]`)
	zeroFractionPattern   = regexp.MustCompile(`[.,]00?$`)
)

// ranksRow reads the cells of one row by column name, and keeps the first error.
type ranksRow struct {
	columns, cells []string
	err            error
}

func parseRanksRow(columns, cells []string) (Game, error) {
	if len(cells) < len(columns) || !isBlankRow(cells[len(columns):]) {
		return Game{}, fmt.Errorf("the row has %d cells, but the header has %d", len(cells), len(columns))
	}
	row := ranksRow{columns: columns, cells: cells}
	game := Game{
		ID:             strconv.Itoa(row.parseInteger("id", 0)),
		Source:         SourceImport,
		Name:           row.getText("name"),
		Year:           cmp.Or(row.parseInteger("yearpublished", math.MinInt16), row.parseInteger("year", math.MinInt16)),
		IsExpansion:    row.parseFlag("isexpansion"),
		MinPlayers:     row.parseInteger("minplayers", 0),
		MaxPlayers:     row.parseInteger("maxplayers", 0),
		PlayingTimeMin: row.parseInteger("playingtime", 0),
		MinAge:         row.parseInteger("minage", 0),
		Rating:         row.parseScore("average", 10),
		RatingCount:    row.parseInteger("usersrated", 0),
		Complexity:     row.parseScore("weight", 5),
		Mechanics:      row.parseList("mechanics"),
	}
	if !catalogIDPattern.MatchString(game.ID) {
		row.rejectCell("id", "a BoardGameGeek id")
	}
	if game.Name == "" || utf8.RuneCountInString(game.Name) > maxNameLength {
		row.rejectCell("name", fmt.Sprintf("1 to %d characters", maxNameLength))
	}
	return game, row.err
}

// getCell returns "" for a column that the file lacks.
func (r *ranksRow) getCell(column string) string {
	if index := slices.Index(r.columns, column); index >= 0 {
		return strings.TrimSpace(r.cells[index])
	}
	return ""
}

func (r *ranksRow) rejectCell(column, expected string) {
	if r.err == nil {
		r.err = fmt.Errorf("%s is %.60q, expected %s", column, r.getCell(column), expected)
	}
}

func (r *ranksRow) getText(column string) string {
	text := r.getCell(column)
	if !utf8.ValidString(text) || strings.ContainsRune(text, 0) {
		r.rejectCell(column, `UTF-8 text: save the file as "CSV UTF-8"`)
	}
	return strings.Join(strings.Fields(text), " ")
}

func (r *ranksRow) parseList(column string) []string {
	if text := r.getText(column); text != "" {
		return strings.Split(text, ", ")
	}
	return nil
}

func (r *ranksRow) parseInteger(column string, minValue int64) int {
	text := zeroFractionPattern.ReplaceAllString(cmp.Or(r.getCell(column), "0"), "")
	if groupedIntegerPattern.MatchString(text) {
		text = groupSeparatorPattern.ReplaceAllString(text, "")
	}
	value, err := strconv.ParseInt(strings.Replace(text, "−", "-", 1), 10, 32)
	if err != nil || value < minValue {
		r.rejectCell(column, fmt.Sprintf("a whole number of at least %d", minValue))
	}
	return int(value)
}

// parseScore reads a comma as the decimal separator, since no score reaches a thousand.
func (r *ranksRow) parseScore(column string, maxValue float64) float64 {
	value, err := strconv.ParseFloat(strings.Replace(cmp.Or(r.getCell(column), "0"), ",", ".", 1), 64)
	if isInRange := value == 0 || (value >= 1 && value <= maxValue); err != nil || !isInRange {
		r.rejectCell(column, fmt.Sprintf("0 or a number from 1 to %g", maxValue))
	}
	return value
}

func (r *ranksRow) parseFlag(column string) bool {
	value, err := strconv.ParseBool(zeroFractionPattern.ReplaceAllString(cmp.Or(r.getCell(column), "0"), ""))
	if err != nil {
		r.rejectCell(column, "0 or 1")
	}
	return value
}
