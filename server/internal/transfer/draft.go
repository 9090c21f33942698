package transfer

import (
	"fmt"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"sizerun.app/server/api"
	"sizerun.app/server/internal/apperror"
	"sizerun.app/server/internal/authz"
	"sizerun.app/server/internal/database"
	"sizerun.app/server/internal/ledger"
	"sizerun.app/server/internal/model"
	"sizerun.app/server/internal/text"
)

// CreateTransfer creates a transfer, and reports whether this request created it.
func CreateTransfer(db *gorm.DB, actor authz.Actor, request api.CreateTransferRequest) (api.Transfer, bool, error) {
	shouldSend := lo.FromPtr(request.Status) == api.InitialTransferStatusSent
	if shouldSend && request.ClientUUID == nil {
		return api.Transfer{}, false, apperror.InvalidField("client_uuid", "client_uuid is required when status is sent")
	}
	source, err := actor.GetStore(request.FromStore)
	if err != nil {
		return api.Transfer{}, false, err
	}
	transfer := &lockedTransfer{Transfer: model.Transfer{
		ID: database.NewID(), BusinessID: actor.BusinessID, FromStore: source.ID, ToStore: request.ToStore, Status: api.TransferStatusDraft,
		Note: text.Normalize(lo.FromPtr(request.Note)), CreatedAt: actor.RequestTime, CreatedBy: actor.MemberID,
	}}

	key := actor.BuildIdempotencyKey(request.ClientUUID, "create_transfer")
	transferID, isCreated, err := database.RunOnce(db, key, transfer.ID, func(tx *gorm.DB) error {
		if err := checkDestination(actor, transfer); err != nil {
			return err
		}
		if err := source.RequireActive(); err != nil {
			return err
		}
		if err := setLines(tx, actor, transfer, request.Lines); err != nil {
			return err
		}
		if shouldSend {
			if err := sendDraft(tx, actor, transfer, source); err != nil {
				return err
			}
		}
		return insertTransfer(tx, transfer)
	})
	if err != nil {
		return api.Transfer{}, false, fmt.Errorf("create transfer: %w", err)
	}
	response, err := GetTransfer(db, actor, transferID)
	return response, isCreated, err
}

func insertTransfer(tx *gorm.DB, transfer *lockedTransfer) error {
	number, err := database.TakeDocumentNumber(tx, transfer.BusinessID, transfer.BusinessID, api.DocumentTypeTransfer)
	if err != nil {
		return err
	}
	transfer.Number = fmt.Sprintf("T-%03d", number)
	if err := tx.Create(&transfer.Transfer).Error; err != nil {
		return err
	}
	return transfer.saveLines(tx)
}

// UpdateTransfer changes the fields of a draft that request names.
func UpdateTransfer(db *gorm.DB, actor authz.Actor, transferID uuid.UUID, request api.UpdateTransferRequest) (api.Transfer, error) {
	return changeTransfer(db, actor, transferID, func(tx *gorm.DB, transfer *lockedTransfer) error {
		if _, err := actor.GetStore(transfer.FromStore); err != nil {
			return err
		}
		transfer.ToStore = lo.FromPtrOr(request.ToStore, transfer.ToStore)
		transfer.Note = text.Normalize(lo.FromPtrOr(request.Note, transfer.Note))
		if err := checkDestination(actor, transfer); err != nil {
			return err
		}
		if err := transfer.requireStatus(api.TransferStatusDraft); err != nil {
			return err
		}
		if request.Lines == nil {
			return nil
		}
		if err := setLines(tx, actor, transfer, *request.Lines); err != nil {
			return err
		}
		return transfer.saveLines(tx)
	})
}

// CancelTransfer cancels a draft. A repeat changes nothing.
func CancelTransfer(db *gorm.DB, actor authz.Actor, transferID uuid.UUID) (api.Transfer, error) {
	return changeTransfer(db, actor, transferID, func(_ *gorm.DB, transfer *lockedTransfer) error {
		if _, err := actor.GetStore(transfer.FromStore); err != nil {
			return err
		}
		if transfer.Status == api.TransferStatusCancelled {
			return nil
		}
		if err := transfer.requireStatus(api.TransferStatusDraft); err != nil {
			return err
		}
		transfer.Status = api.TransferStatusCancelled
		return nil
	})
}

// checkDestination accepts any other active store of the business: a sender needs no access to it.
func checkDestination(actor authz.Actor, transfer *lockedTransfer) error {
	if transfer.ToStore == transfer.FromStore {
		return apperror.InvalidField("to_store", "to_store must differ from from_store %s", transfer.FromStore)
	}
	destination, err := actor.GetBusinessStore(transfer.ToStore)
	if err != nil {
		return err
	}
	return destination.RequireActive()
}

func setLines(tx *gorm.DB, actor authz.Actor, transfer *lockedTransfer, requestLines []api.TransferLineRequest) error {
	variantIDs := lo.Map(requestLines, func(line api.TransferLineRequest, _ int) uuid.UUID { return line.VariantID })
	variants, err := ledger.LoadVariants(tx, actor, variantIDs)
	if err != nil {
		return err
	}
	transfer.lines = lo.Map(requestLines, func(line api.TransferLineRequest, index int) model.TransferLine {
		return model.TransferLine{
			TransferID: transfer.ID, ID: line.ID, LineIndex: index,
			ProductID: variants[line.VariantID].ProductID, VariantID: line.VariantID, Qty: line.Qty,
		}
	})
	return nil
}
