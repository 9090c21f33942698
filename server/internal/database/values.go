package database

import (
	"database/sql/driver"
	"encoding/json"

	"github.com/google/uuid"
	"github.com/lib/pq"
)

// UUIDArray is a uuid[] column, or the one parameter of `= ANY(?)`. nil is the empty array.
type UUIDArray []uuid.UUID

// Scan implements sql.Scanner.
func (a *UUIDArray) Scan(source any) error {
	return pq.GenericArray{A: (*[]uuid.UUID)(a)}.Scan(source)
}

// Value implements driver.Valuer.
func (a UUIDArray) Value() (driver.Value, error) {
	return pq.GenericArray{A: append([]uuid.UUID{}, a...)}.Value()
}

// JSON binds value as one JSON parameter. With `json_to_recordset(?)`, a statement takes any number
// of rows and keeps the same text, so PostgreSQL plans it once.
func JSON(value any) driver.Valuer { return jsonValue{value} }

type jsonValue struct{ value any }

func (v jsonValue) Value() (driver.Value, error) {
	encoded, err := json.Marshal(v.value)
	return string(encoded), err
}
