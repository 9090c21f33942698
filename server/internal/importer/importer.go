// Package importer previews and imports products and customers from a spreadsheet. An import reads
// the file, plans the changes against the stored rows, and saves the plan unless it is a dry run.
// A plan holds only differences, so importing a file twice changes nothing.
package importer

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"sizerun.app/server/api"
	"sizerun.app/server/internal/authz"
	"sizerun.app/server/internal/database"
)

// Upload is a file to import.
type Upload struct {
	// ID identifies the import in ledger rows and live events.
	ID      uuid.UUID
	Content []byte
	// ColumnMapping overrides the detected field of a column, named by its index or header.
	ColumnMapping map[string]api.ImportField
	IsDryRun      bool
}

// runImport gives run a read-only snapshot for a dry run. Otherwise the imports of a business take
// turns, so that a retry sees what the first attempt wrote.
func runImport[Result any](db *gorm.DB, actor authz.Actor, upload Upload, run func(tx *gorm.DB) (Result, error)) (result Result, err error) {
	if upload.IsDryRun {
		return database.ReadSnapshot(db, run)
	}
	err = db.Transaction(func(tx *gorm.DB) error {
		if err := tx.Exec("SELECT pg_advisory_xact_lock(hashtextextended(?, 0))", "import:"+actor.BusinessID.String()).Error; err != nil {
			return fmt.Errorf("lock imports: %w", err)
		}
		result, err = run(tx)
		return err
	})
	return result, err
}

// selectInLockOrder locks the selected rows unless upload is a dry run.
func selectInLockOrder(tx *gorm.DB, upload Upload) *gorm.DB {
	if upload.IsDryRun {
		return tx.Order("id")
	}
	return tx.Order("id").Clauses(database.ForUpdate)
}
