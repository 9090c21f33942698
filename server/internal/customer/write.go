package customer

import (
	"fmt"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"sizerun.app/server/api"
	"sizerun.app/server/internal/apperror"
	"sizerun.app/server/internal/authz"
	"sizerun.app/server/internal/database"
	"sizerun.app/server/internal/ledger"
	"sizerun.app/server/internal/model"
	"sizerun.app/server/internal/text"
)

// CreateCustomer adds a customer. A repeat of request.ID changes nothing and returns false.
func CreateCustomer(db *gorm.DB, actor authz.Actor, request api.CreateCustomerRequest) (api.Customer, bool, error) {
	if request.ID != nil && *request.ID == uuid.Nil {
		return api.Customer{}, false, apperror.InvalidField("id", "id must not be the nil UUID")
	}
	customer := model.Customer{
		ID: lo.FromPtrOr(request.ID, database.NewID()), BusinessID: actor.BusinessID,
		Tier: request.Tier, Note: text.Normalize(lo.FromPtr(request.Note)),
		CreditLimit: request.CreditLimit, CreatedAt: actor.RequestTime,
	}
	customer.SetContact(request.Name, lo.FromPtr(request.Phone))
	if err := setOpeningBalance(actor, &customer, request.OpeningBalance, request.OpeningBalanceDate); err != nil {
		return api.Customer{}, false, err
	}

	isCreated := false
	err := db.Transaction(func(tx *gorm.DB) error {
		insert := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&customer)
		if isCreated = insert.RowsAffected == 1; !isCreated {
			return insert.Error
		}
		if customer.OpeningBalance.IsPositive() || customer.CreditLimit != nil {
			if err := requireManager(actor); err != nil {
				return err
			}
		}
		return ledger.RecordOpeningBalances(tx, actor, ledger.CustomerChange{Current: customer})
	})
	if err != nil {
		return api.Customer{}, false, fmt.Errorf("create customer: %w", err)
	}
	response, err := GetCustomer(db, actor, customer.ID)
	return response, isCreated, err
}

// UpdateCustomer changes the fields that request names.
func UpdateCustomer(db *gorm.DB, actor authz.Actor, customerID uuid.UUID, request api.UpdateCustomerRequest) (api.Customer, error) {
	if request.CreditLimit != nil && lo.FromPtr(request.RemoveCreditLimit) {
		return api.Customer{}, apperror.InvalidField("credit_limit", "credit_limit cannot be combined with remove_credit_limit")
	}
	err := db.Transaction(func(tx *gorm.DB) error {
		previous, err := ledger.LockCustomer(tx, actor, customerID)
		if err != nil {
			return err
		}
		customer, err := applyChanges(actor, previous, request)
		if err != nil {
			return err
		}
		if err := correctOpeningBalance(tx, actor, previous, customer); err != nil {
			return err
		}
		return tx.Save(&customer).Error
	})
	if err != nil {
		return api.Customer{}, fmt.Errorf("update customer: %w", err)
	}
	return GetCustomer(db, actor, customerID)
}

func applyChanges(actor authz.Actor, customer model.Customer, request api.UpdateCustomerRequest) (model.Customer, error) {
	customer.SetContact(lo.FromPtrOr(request.Name, customer.Name), lo.FromPtrOr(request.Phone, lo.FromPtr(customer.Phone)))
	customer.Tier = lo.FromPtrOr(request.Tier, customer.Tier)
	customer.Note = text.Normalize(lo.FromPtrOr(request.Note, customer.Note))
	if request.CreditLimit != nil || lo.FromPtr(request.RemoveCreditLimit) {
		if err := requireManager(actor); err != nil {
			return model.Customer{}, err
		}
		customer.CreditLimit = request.CreditLimit
	}
	err := setOpeningBalance(actor, &customer, request.OpeningBalance, request.OpeningBalanceDate)
	return customer, err
}

func requireManager(actor authz.Actor) error {
	if !actor.IsOwnerOrManager() {
		return apperror.Forbidden("opening_balance and credit_limit need the owner or manager role")
	}
	return nil
}
