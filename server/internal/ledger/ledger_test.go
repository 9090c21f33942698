package ledger_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/lib/pq"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"gorm.io/gorm"
	"sizerun.app/server/api"
	"sizerun.app/server/internal/apperror"
	"sizerun.app/server/internal/authz"
	"sizerun.app/server/internal/database"
	"sizerun.app/server/internal/ledger"
	"sizerun.app/server/internal/model"
	"sizerun.app/server/internal/money"
	"sizerun.app/server/test/apitest"
)

func TestMain(m *testing.M) { apitest.Run(m) }

var source = ledger.Source{Type: api.DocumentTypeOrder, ID: uuid.New(), OccurredAt: apitest.StartTime}

// beginTransaction returns an owner, their store and a transaction that is rolled back afterwards.
func beginTransaction(t *testing.T) (*gorm.DB, authz.Actor, authz.Store) {
	t.Helper()
	shop := apitest.NewShop(t)
	tx := apitest.DB.Begin()
	t.Cleanup(func() { tx.Rollback() })
	actor := authz.Actor{MemberID: shop.Member.ID, BusinessID: shop.Business.ID, RequestTime: apitest.StartTime}
	return tx, actor, authz.Store{ID: shop.Store.ID}
}

func TestStockIsCheckedPerVariantOverAllLines(t *testing.T) {
	tx, actor, store := beginTransaction(t)
	product := model.Product{ID: uuid.New(), BusinessID: actor.BusinessID, Colors: pq.StringArray{}, Sizes: pq.StringArray{}, PhotoPaths: pq.StringArray{}}
	variant := model.Variant{ID: uuid.New(), BusinessID: actor.BusinessID, ProductID: product.ID}
	require.NoError(t, tx.Create(&product).Error)
	require.NoError(t, tx.Create(&variant).Error)
	require.NoError(t, ledger.LockStockLevels(tx, store.ID, database.UUIDArray{variant.ID}))
	recordMoves := func(reason api.StockMoveReason, lines ...ledger.StockLine) error {
		return ledger.RecordStockMoves(tx, actor, ledger.StockChange{Store: store, Source: source, Reason: reason, Lines: lines})
	}
	newLine := func(delta int) ledger.StockLine {
		return ledger.StockLine{LineID: uuid.New(), ProductID: product.ID, VariantID: variant.ID, Delta: delta}
	}
	require.NoError(t, recordMoves(api.StockMoveReasonOpeningStock, newLine(3)))
	firstLine, secondLine := newLine(-2), newLine(-2)

	err := recordMoves(api.StockMoveReasonSale, firstLine, secondLine)

	var refusal *apperror.Error
	require.ErrorAs(t, err, &refusal)
	assert.Equal(t, []api.ErrorDetail{
		{LineID: &firstLine.LineID, AvailableQty: new(3)}, {LineID: &secondLine.LineID, AvailableQty: new(3)},
	}, refusal.Details)
}

func TestDeletingAnExpenseEntryRestoresTheBalance(t *testing.T) {
	tx, actor, store := beginTransaction(t)
	require.NoError(t, ledger.RecordCashEntries(tx, actor, store.ID, source,
		ledger.CashEntry{Kind: api.CashEntryKindCashIn, Method: api.PaymentMethodCash, Amount: money.MustParse("100")},
		ledger.CashEntry{Kind: api.CashEntryKindExpense, Method: api.PaymentMethodCash, Amount: money.MustParse("-30")}))

	require.NoError(t, ledger.DeleteExpenseCashEntry(tx, store.ID, source.ID))

	balances, err := ledger.LockCashBalances(tx, store.ID)
	require.NoError(t, err)
	assert.Equal(t, "100.00", balances[api.PaymentMethodCash].String())
}

func TestVerifyReportsABalanceThatItsLedgerDoesNotExplain(t *testing.T) {
	tx, actor, _ := beginTransaction(t)
	customer := model.Customer{ID: uuid.New(), BusinessID: actor.BusinessID, Tier: api.TierRetail}
	require.NoError(t, tx.Create(&customer).Error)
	_, err := ledger.RecordCustomerEntries(tx, actor, customer.ID, source,
		ledger.CustomerEntry{Kind: api.CustomerEntryKindOrder, Amount: money.MustParse("50")})
	require.NoError(t, err)
	require.NoError(t, tx.Exec("UPDATE customers SET balance = 49 WHERE id = ?", customer.ID).Error)

	differences, err := ledger.Verify(tx, actor.BusinessID)

	require.NoError(t, err)
	assert.Contains(t, differences, ledger.Difference{
		CheckName: "customer balance", RecordKey: customer.ID.String(), Stored: "49.00", Recomputed: "50.00",
	})
}
