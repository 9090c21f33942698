package main

import (
	"context"
	"errors"
	"fmt"
	"time"

	"sizerun.app/server/internal/account"
)

// runResetPassword prints a reset code, for an owner who cannot receive one by mail.
func runResetPassword(ctx context.Context, arguments []string) error {
	if len(arguments) != 1 {
		return errors.New("expected one argument: an e-mail address, or a phone number with its country code")
	}
	identifier, err := account.ParseLoginIdentifier(arguments[0], nil)
	if err != nil {
		return err
	}
	db, err := openDatabase(ctx)
	if err != nil {
		return err
	}
	code, err := account.IssueOperatorResetCode(db, identifier, time.Now())
	if err != nil {
		return err
	}
	fmt.Printf("reset code for %s: %s (valid until %s)\n", identifier.Value, code.ResetCode, code.ExpiresAt.Format(time.RFC3339))
	return nil
}
