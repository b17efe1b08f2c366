package main

import (
	"errors"
	"time"

	"github.com/spf13/cobra"
)

const daysFlag = "days"

func addDaysFlag(command *cobra.Command) {
	command.Flags().Uint16(daysFlag, 0, "end after this many days from now (default: no end)")
}

// readExpiry returns the end that --days sets, or nil when that flag is absent.
func readExpiry(command *cobra.Command) (*time.Time, error) {
	if !command.Flags().Changed(daysFlag) {
		return nil, nil
	}
	dayCount, err := command.Flags().GetUint16(daysFlag)
	if err != nil {
		return nil, err
	}
	if dayCount == 0 {
		return nil, errors.New("--days must be at least 1")
	}
	return new(time.Now().AddDate(0, 0, int(dayCount))), nil
}

func formatExpiry(expiresAt *time.Time) string {
	if expiresAt == nil {
		return "with no end"
	}
	return "until " + expiresAt.UTC().Format("2006-01-02 15:04 MST")
}
