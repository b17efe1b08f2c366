package main

import (
	"fmt"
	"time"

	"github.com/spf13/cobra"
	"gorm.io/gorm"

	"quibble/backend/internal/account"
)

func newProCommand() *cobra.Command {
	grant := &cobra.Command{
		Use:   "grant EMAIL",
		Short: "Make an account Pro, in place of its current entitlement",
		Args:  cobra.ExactArgs(1),
		RunE:  runWithDatabase(grantPro),
	}
	addDaysFlag(grant)
	revoke := &cobra.Command{
		Use:   "revoke EMAIL",
		Short: "Return an account to the free tier",
		Args:  cobra.ExactArgs(1),
		RunE:  runWithDatabase(revokePro),
	}
	command := &cobra.Command{Use: "pro", Short: "Manage Pro entitlements"}
	command.AddCommand(grant, revoke)
	return command
}

func grantPro(command *cobra.Command, db *gorm.DB, args []string) error {
	expiresAt, err := readExpiry(command)
	if err != nil {
		return err
	}
	if err := setEntitlementByEmail(db, args[0], true, expiresAt); err != nil {
		return err
	}
	command.Printf("%s is Pro %s.\n", args[0], formatExpiry(expiresAt))
	return nil
}

func revokePro(command *cobra.Command, db *gorm.DB, args []string) error {
	if err := setEntitlementByEmail(db, args[0], false, nil); err != nil {
		return err
	}
	command.Printf("%s is on the free tier.\n", args[0])
	return nil
}

func setEntitlementByEmail(db *gorm.DB, email string, isPro bool, expiresAt *time.Time) error {
	userID, err := account.FindUserID(db, email)
	if err != nil {
		return fmt.Errorf("find the account of %q, which exists after its first sign-in: %w", email, err)
	}
	return account.SetEntitlement(db, userID, isPro, expiresAt)
}
