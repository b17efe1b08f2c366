package main

import (
	"cmp"
	"fmt"
	"text/tabwriter"

	"github.com/google/uuid"
	"github.com/spf13/cobra"
	"gorm.io/gorm"

	"quibble/backend/internal/billing"
)

func newAdCommand() *cobra.Command {
	command := &cobra.Command{Use: "ad", Short: "Manage the ads that free users see"}
	command.AddCommand(
		newAdAddCommand(),
		&cobra.Command{Use: "list", Short: "List every ad", Args: cobra.NoArgs, RunE: runWithDatabase(listAds)},
		&cobra.Command{Use: "remove ID", Short: "Remove an ad", Args: cobra.ExactArgs(1), RunE: runWithDatabase(removeAd)},
	)
	return command
}

func newAdAddCommand() *cobra.Command {
	var ad billing.Ad
	command := &cobra.Command{
		Use:   "add --title TITLE --url URL",
		Short: "Add an ad to the banner",
		Args:  cobra.NoArgs,
		RunE:  runWithDatabase(func(command *cobra.Command, db *gorm.DB, _ []string) error { return addAd(command, db, ad) }),
	}
	flags := command.Flags()
	flags.StringVar(&ad.Title, "title", "", fmt.Sprintf("the first line, of at most %d characters", billing.MaxAdTitleLength))
	flags.StringVar(&ad.Text, "text", "", fmt.Sprintf("the second line, of at most %d characters", billing.MaxAdTextLength))
	flags.StringVar(&ad.URL, "url", "", "the page that a tap opens")
	flags.StringVar(&ad.Language, "language", "", "show the ad in this language only, such as de")
	addDaysFlag(command)
	return command
}

func addAd(command *cobra.Command, db *gorm.DB, ad billing.Ad) (err error) {
	if ad.EndsAt, err = readExpiry(command); err != nil {
		return err
	}
	adID, err := billing.AddAd(db, ad)
	if err != nil {
		return err
	}
	command.Printf("Ad %s runs %s.\n", adID, formatExpiry(ad.EndsAt))
	return nil
}

func listAds(command *cobra.Command, db *gorm.DB, _ []string) error {
	ads, err := billing.ListAds(db)
	if err != nil {
		return err
	}
	table := tabwriter.NewWriter(command.OutOrStdout(), 0, 0, 2, ' ', 0)
	fmt.Fprintln(table, "ID\tTITLE\tLANGUAGE\tRUNS\tURL")
	for _, ad := range ads {
		fmt.Fprintf(table, "%s\t%s\t%s\t%s\t%s\n", ad.ID, ad.Title, cmp.Or(ad.Language, "all"), formatExpiry(ad.EndsAt), ad.URL)
	}
	return table.Flush()
}

func removeAd(command *cobra.Command, db *gorm.DB, args []string) error {
	adID, err := uuid.Parse(args[0])
	if err != nil {
		return fmt.Errorf("%q is not an id from `quibble ad list`: %w", args[0], err)
	}
	if err := billing.RemoveAd(db, adID); err != nil {
		return err
	}
	command.Printf("Removed ad %s.\n", adID)
	return nil
}
