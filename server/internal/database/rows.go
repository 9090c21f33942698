package database

import (
	"errors"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"sizerun.app/server/internal/apperror"
)

// TakeRow returns the one row that query selects, or a 404 that names resource and id.
func TakeRow[Row any](query *gorm.DB, resource string, id any) (Row, error) {
	var row Row
	err := query.Take(&row).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return row, apperror.NotFound(resource, id)
	}
	return row, err
}

// TakeBusinessRow returns the row id of Row's table, or a 404 unless it belongs to businessID.
func TakeBusinessRow[Row any](db *gorm.DB, businessID uuid.UUID, resource string, id uuid.UUID) (Row, error) {
	return TakeRow[Row](db.Where("id = ? AND business_id = ?", id, businessID), resource, id)
}
