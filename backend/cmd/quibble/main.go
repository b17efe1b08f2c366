// Command quibble runs the Quibble server and its operator's commands.
package main

import (
	"context"
	"os"
	"os/signal"
	"syscall"

	redislogging "github.com/redis/go-redis/v9/logging"
	"github.com/spf13/cobra"
	_ "gocloud.dev/blob/s3blob" // registers s3:// here, so that other binaries do not link the AWS SDK
)

func main() {
	// go-redis would print each failed dial besides returning the error.
	redislogging.Disable()
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := newRootCommand().ExecuteContext(ctx)
	stop()
	if err != nil {
		os.Exit(1)
	}
}

func newRootCommand() *cobra.Command {
	root := &cobra.Command{
		Use:          "quibble",
		Short:        "The server of Quibble, the app for board game night",
		SilenceUsage: true,
	}
	root.AddCommand(
		newServeCommand(),
		newMigrateCommand(),
		newCatalogCommand(),
		newRulebookCommand(),
		newProCommand(),
		newAdCommand(),
	)
	return root
}
