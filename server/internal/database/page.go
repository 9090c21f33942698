package database

import (
	"bytes"
	"encoding/base64"
	"encoding/json"
	"fmt"
	"strings"

	"github.com/samber/lo"
	"gorm.io/gorm"

	"sizerun.app/server/internal/apperror"
)

const defaultPageSize = 50

// Keyset is the sort order of a paged list.
type Keyset[Row any] struct {
	// Columns are constant, non-null SQL expressions that together identify a row.
	Columns      []string
	IsDescending bool
	// GetKey returns a row's values for Columns.
	GetKey func(Row) []any
}

// ListPage returns the rows of query that follow cursor, and the cursor of the next page if any.
func ListPage[Row any](query *gorm.DB, keyset Keyset[Row], limit *int, cursor *string) ([]Row, *string, error) {
	comparison, direction := ">", " ASC"
	if keyset.IsDescending {
		comparison, direction = "<", " DESC"
	}
	if cursor != nil {
		var key []any
		if err := decodeCursor(*cursor, &key); err != nil || len(key) != len(keyset.Columns) {
			return nil, nil, newInvalidCursorError()
		}
		// PostgreSQL converts each text value to its column's type.
		values := lo.Map(key, func(value any, _ int) string { return fmt.Sprint(value) })
		query = query.Where(fmt.Sprintf("(%s) %s ?", strings.Join(keyset.Columns, ", "), comparison), values)
	}

	pageSize := lo.FromPtrOr(limit, defaultPageSize)
	rows := []Row{}
	order := strings.Join(keyset.Columns, direction+", ") + direction
	if err := query.Order(order).Limit(pageSize + 1).Find(&rows).Error; err != nil {
		return nil, nil, fmt.Errorf("list page: %w", err)
	}
	if len(rows) <= pageSize {
		return rows, nil, nil
	}
	nextCursor, err := encodeCursor(keyset.GetKey(rows[pageSize-1]))
	return rows[:pageSize], &nextCursor, err
}

func encodeCursor(value any) (string, error) {
	encoded, err := json.Marshal(value)
	return base64.RawURLEncoding.EncodeToString(encoded), err
}

func decodeCursor(cursor string, target any) error {
	encoded, err := base64.RawURLEncoding.DecodeString(cursor)
	if err != nil {
		return err
	}
	decoder := json.NewDecoder(bytes.NewReader(encoded))
	decoder.UseNumber()
	return decoder.Decode(target)
}

func newInvalidCursorError() error {
	return apperror.InvalidField("cursor", "cursor is not a next_cursor of this list")
}
