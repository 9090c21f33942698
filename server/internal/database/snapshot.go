package database

import (
	"database/sql"

	"gorm.io/gorm"
)

// ReadSnapshot runs read in a transaction whose statements all see the same data, so that figures
// from different statements agree while the shop trades.
func ReadSnapshot[Result any](db *gorm.DB, read func(tx *gorm.DB) (Result, error)) (result Result, err error) {
	err = db.Transaction(func(tx *gorm.DB) error {
		result, err = read(tx)
		return err
	}, &sql.TxOptions{Isolation: sql.LevelRepeatableRead, ReadOnly: true})
	return result, err
}
