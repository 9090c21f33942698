package main

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"sizerun.app/server/internal/ledger"
)

func runVerifyLedgers(ctx context.Context, _ []string) error {
	db, err := openDatabase(ctx)
	if err != nil {
		return err
	}
	var businessIDs []uuid.UUID
	if err := db.Table("businesses").Order("id").Pluck("id", &businessIDs).Error; err != nil {
		return fmt.Errorf("list businesses: %w", err)
	}
	differenceCount := 0
	for _, businessID := range businessIDs {
		differences, err := ledger.Verify(db, businessID)
		if err != nil {
			return err
		}
		for _, difference := range differences {
			fmt.Printf("business %s: %s\n", businessID, difference)
		}
		differenceCount += len(differences)
	}
	if differenceCount > 0 {
		return fmt.Errorf("%d difference(s) found", differenceCount)
	}
	fmt.Printf("%d business(es) verified, no differences\n", len(businessIDs))
	return nil
}
