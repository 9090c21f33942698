package customer

import (
	"github.com/samber/lo"
	"gorm.io/gorm"

	"sizerun.app/server/api"
	"sizerun.app/server/internal/authz"
	"sizerun.app/server/internal/database"
	"sizerun.app/server/internal/text"
)

var keysetBySort = map[api.CustomerSort]database.Keyset[customerRow]{
	api.CustomerSortName: {
		Columns: []string{"search_text", "id"},
		GetKey:  func(row customerRow) []any { return []any{row.SearchText, row.ID} },
	},
	api.CustomerSortBalance: {
		Columns: []string{"balance", "id"}, IsDescending: true,
		GetKey: func(row customerRow) []any { return []any{row.Balance, row.ID} },
	},
	api.CustomerSortOldestDebt: {
		Columns: []string{oldestDebtSQL, "id"},
		GetKey:  func(row customerRow) []any { return []any{row.OldestDebtAt, row.ID} },
	},
}

// ListCustomers returns one page of the business's customers.
func ListCustomers(db *gorm.DB, actor authz.Actor, params api.ListCustomersParams) (api.CustomerList, error) {
	sort := lo.FromPtrOr(params.Sort, api.CustomerSortName)
	query := selectCustomers(db, actor)
	if params.Search != nil {
		query = query.Where("search_text LIKE ?", text.BuildSearchPattern(*params.Search))
	}
	if lo.FromPtr(params.DebtorsOnly) || sort == api.CustomerSortOldestDebt {
		query = query.Where("balance > 0")
	}
	rows, nextCursor, err := database.ListPage(query, keysetBySort[sort], params.Limit, params.Cursor)
	return api.CustomerList{Items: toCustomerResponses(actor, rows), NextCursor: nextCursor}, err
}
