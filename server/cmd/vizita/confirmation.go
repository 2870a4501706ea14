package main

import (
	"bufio"
	"context"
	"errors"
	"strings"

	"github.com/spf13/cobra"
)

var errNotConfirmed = errors.New("not confirmed, so nothing changed; pass --yes to skip the question")

// askConfirmation reports whether the answer is yes. The end of the input and Ctrl-C both mean no.
func askConfirmation(ctx context.Context, command *cobra.Command, question string) bool {
	command.PrintErr(question, " [y/N] ")
	answers := make(chan string, 1)
	go func() {
		scanner := bufio.NewScanner(command.InOrStdin())
		scanner.Scan()
		answers <- strings.ToLower(strings.TrimSpace(scanner.Text()))
	}()
	select {
	case answer := <-answers:
		return answer == "y" || answer == "yes"
	case <-ctx.Done():
		return false
	}
}
