// Command train generates the learned files of packages answer and wordvector. Run it in the backend directory.
package main

import (
	"os"

	"github.com/spf13/cobra"
)

func main() {
	root := &cobra.Command{Use: "train", Short: "Generate the learned files of the answer engine", SilenceUsage: true}
	root.AddCommand(newVectorsCommand(), newWeightsCommand(), newValidateCommand())
	if err := root.Execute(); err != nil {
		os.Exit(1)
	}
}
