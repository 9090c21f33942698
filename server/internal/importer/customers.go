package importer

import (
	"cmp"
	"fmt"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"sizerun.app/server/api"
	"sizerun.app/server/internal/authz"
	"sizerun.app/server/internal/database"
	"sizerun.app/server/internal/ledger"
	"sizerun.app/server/internal/model"
	"sizerun.app/server/internal/money"
)

const auditActionCustomersImported = "customers_imported"

// customerPlan is what a file changes among the customers.
type customerPlan struct {
	table             *table
	actor             authz.Actor
	tradedCustomerIDs map[uuid.UUID]struct{}

	changes  []ledger.CustomerChange
	response api.CustomerImport
}

// ImportCustomers creates or updates the customers of upload, with their opening balances.
func ImportCustomers(db *gorm.DB, actor authz.Actor, upload Upload) (api.CustomerImport, error) {
	t, err := readTable(actor, upload, customerVocabulary)
	if err != nil {
		return api.CustomerImport{}, err
	}
	rows := readCustomerRows(t)

	response, err := runImport(db, actor, upload, func(tx *gorm.DB) (api.CustomerImport, error) {
		plan, err := planCustomers(tx, actor, upload, t, rows)
		if err != nil {
			return api.CustomerImport{}, err
		}
		if upload.IsDryRun || len(plan.changes) == 0 {
			return plan.response, nil
		}
		return plan.response, plan.save(tx, upload.ID)
	})
	if err != nil {
		return api.CustomerImport{}, fmt.Errorf("import customers: %w", err)
	}
	response.Layout, response.SkippedRowCount = t.layout, len(t.rowErrors.skippedRowNumbers)
	response.RowErrors, response.RowErrorCounts = t.rowErrors.listByRow(), t.rowErrors.listCounts()
	return response, nil
}

func planCustomers(tx *gorm.DB, actor authz.Actor, upload Upload, t *table, rows []customerRow) (*customerPlan, error) {
	var customers []model.Customer
	if err := selectInLockOrder(tx, upload).Where("business_id = ?", actor.BusinessID).Find(&customers).Error; err != nil {
		return nil, fmt.Errorf("load customers: %w", err)
	}
	var tradedCustomerIDs []uuid.UUID
	err := tx.Raw(`SELECT id FROM customers WHERE business_id = ?
		AND EXISTS (SELECT FROM customer_entries WHERE customer_id = customers.id AND kind <> 'opening_balance')`,
		actor.BusinessID).Scan(&tradedCustomerIDs).Error
	if err != nil {
		return nil, fmt.Errorf("find traded customers: %w", err)
	}
	matchCustomers(t, rows, customers)
	plan := &customerPlan{table: t, actor: actor, tradedCustomerIDs: lo.Keyify(tradedCustomerIDs)}
	for _, row := range rows {
		plan.addRow(row)
	}
	return plan, nil
}

// addRow keeps a stored customer's name and phone number, and whatever the row leaves blank.
func (p *customerPlan) addRow(row customerRow) {
	customer := lo.FromPtrOr(row.stored, model.Customer{
		ID: database.NewID(), BusinessID: p.actor.BusinessID, Tier: api.TierRetail, CreatedAt: p.actor.RequestTime,
	})
	customer.SetContact(cmp.Or(customer.Name, row.name), cmp.Or(lo.FromPtr(customer.Phone), row.phone))
	customer.Tier = lo.FromPtrOr(readWord(p.table.getCell(row.Row, api.ImportFieldTier), tierByWord), customer.Tier)
	customer.Note = cmp.Or(p.table.getCell(row.Row, api.ImportFieldNote).readText(maxNoteLength), customer.Note)
	customer.CreditLimit = cmp.Or(p.table.getCell(row.Row, api.ImportFieldCreditLimit).readAmount(money.MaxTotal), customer.CreditLimit)
	p.applyBalance(&customer, p.table.getCell(row.Row, api.ImportFieldOpeningBalance))

	if row.stored == nil || !isSameCustomer(*row.stored, customer) {
		p.changes = append(p.changes, ledger.CustomerChange{Previous: row.stored, Current: customer})
	}
	p.response.CustomerCount++
	p.response.NewCustomerCount += lo.Ternary(row.stored == nil, 1, 0)
}

// applyBalance leaves the balance of a customer who has bought or paid since: the file cannot know of that.
func (p *customerPlan) applyBalance(customer *model.Customer, balanceCell cell) {
	balance := balanceCell.readAmount(money.MaxTotal)
	switch {
	case balance == nil:
		return
	case !lo.HasKey(p.tradedCustomerIDs, customer.ID):
		ledger.SetOpeningBalance(p.actor, customer, *balance, nil)
	case !balance.Equal(customer.Balance):
		balanceCell.addError(api.RowErrorCodeBalanceChanged, customer.Balance.String())
		return
	}
	p.response.BalanceTotal = p.response.BalanceTotal.Add(*balance)
}

// isSameCustomer compares the fields that an import can set.
func isSameCustomer(a, b model.Customer) bool {
	isSameLimit := (a.CreditLimit == nil) == (b.CreditLimit == nil) && lo.FromPtr(a.CreditLimit).Equal(lo.FromPtr(b.CreditLimit))
	return isSameLimit && lo.FromPtr(a.Phone) == lo.FromPtr(b.Phone) && a.Tier == b.Tier && a.Note == b.Note &&
		a.OpeningBalance.Equal(b.OpeningBalance)
}

func (p *customerPlan) save(tx *gorm.DB, importID uuid.UUID) error {
	customers := lo.Map(p.changes, func(change ledger.CustomerChange, _ int) model.Customer { return change.Current })
	if err := tx.Clauses(clause.OnConflict{UpdateAll: true}).Create(&customers).Error; err != nil {
		return fmt.Errorf("save customers: %w", err)
	}
	if err := ledger.RecordOpeningBalances(tx, p.actor, p.changes...); err != nil {
		return err
	}
	return ledger.RecordAuditEntries(tx, p.actor, ledger.AuditEntry{
		Action: auditActionCustomersImported, RefType: api.DocumentTypeImport, RefID: importID,
		Details: map[string]any{
			"customer_count": p.response.CustomerCount, "new_customer_count": p.response.NewCustomerCount, "amount": p.response.BalanceTotal,
		},
	})
}
