package transfer

import (
	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"sizerun.app/server/api"
	"sizerun.app/server/internal/apperror"
	"sizerun.app/server/internal/authz"
	"sizerun.app/server/internal/ledger"
	"sizerun.app/server/internal/model"
)

const auditActionShortage = "transfer_shortage_recorded"

// SendTransfer takes a draft's units out of the source store. A repeat changes nothing.
func SendTransfer(db *gorm.DB, actor authz.Actor, transferID uuid.UUID) (api.Transfer, error) {
	return changeTransfer(db, actor, transferID, func(tx *gorm.DB, transfer *lockedTransfer) error {
		source, err := actor.GetStore(transfer.FromStore)
		if err != nil {
			return err
		}
		if transfer.SentAt != nil {
			return nil
		}
		if err := transfer.requireStatus(api.TransferStatusDraft); err != nil {
			return err
		}
		if err := checkDestination(actor, transfer); err != nil {
			return err
		}
		return sendDraft(tx, actor, transfer, source)
	})
}

func sendDraft(tx *gorm.DB, actor authz.Actor, transfer *lockedTransfer, source authz.Store) error {
	transfer.Status, transfer.SentAt, transfer.SentBy = api.TransferStatusSent, &actor.RequestTime, &actor.MemberID
	return transfer.recordStockMoves(tx, actor, source, api.StockMoveReasonTransferOut,
		func(line model.TransferLine) int { return -line.Qty })
}

// ReceiveTransfer adds the units that arrived to the destination store. A repeat changes nothing.
func ReceiveTransfer(db *gorm.DB, actor authz.Actor, transferID uuid.UUID, request api.ReceiveTransferRequest) (api.Transfer, error) {
	return changeTransfer(db, actor, transferID, func(tx *gorm.DB, transfer *lockedTransfer) error {
		destination, err := actor.GetStore(transfer.ToStore)
		if err != nil {
			return err
		}
		if transfer.ReceivedAt != nil {
			return nil
		}
		if err := transfer.requireStatus(api.TransferStatusSent); err != nil {
			return err
		}
		if err := setReceivedQuantities(transfer.lines, lo.FromPtr(request.Lines)); err != nil {
			return err
		}
		transfer.Status, transfer.ReceivedAt, transfer.ReceivedBy = api.TransferStatusReceived, &actor.RequestTime, &actor.MemberID
		if err := transfer.saveLines(tx); err != nil {
			return err
		}
		if err := auditShortage(tx, actor, transfer); err != nil {
			return err
		}
		return transfer.recordStockMoves(tx, actor, destination, api.StockMoveReasonTransferIn,
			func(line model.TransferLine) int { return *line.QtyReceived })
	})
}

// setReceivedQuantities sets QtyReceived on every line: the sent quantity unless receivedLines gives one.
func setReceivedQuantities(lines []model.TransferLine, receivedLines []api.ReceivedTransferLine) error {
	linesByID := map[uuid.UUID]*model.TransferLine{}
	for _, line := range lo.ToSlicePtr(lines) {
		line.QtyReceived = new(line.Qty)
		linesByID[line.ID] = line
	}
	var details []api.ErrorDetail
	for _, receivedLine := range receivedLines {
		line, isFound := linesByID[receivedLine.LineID]
		if !isFound {
			return apperror.NotFound("transfer line", receivedLine.LineID).WithDetails(api.ErrorDetail{LineID: &receivedLine.LineID})
		}
		line.QtyReceived = new(lo.FromPtrOr(receivedLine.Qty, line.Qty))
		if *line.QtyReceived > line.Qty {
			details = append(details, api.ErrorDetail{LineID: &line.ID, AvailableQty: &line.Qty})
		}
	}
	if len(details) > 0 {
		return apperror.New(api.ErrorCodeReceiptQtyExceeded, "qty exceeds the sent quantity on %d line(s)", len(details)).
			WithDetails(details...)
	}
	return nil
}

func auditShortage(tx *gorm.DB, actor authz.Actor, transfer *lockedTransfer) error {
	shortage := lo.SumBy(transfer.lines, getShortage)
	if shortage == 0 {
		return nil
	}
	return ledger.RecordAuditEntries(tx, actor, ledger.AuditEntry{
		Action: auditActionShortage, StoreID: &transfer.ToStore, RefType: api.DocumentTypeTransfer, RefID: transfer.ID,
		Details: map[string]any{"transfer_number": transfer.Number, "unit_count": shortage},
	})
}
