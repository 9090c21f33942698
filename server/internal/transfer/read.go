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
	"sizerun.app/server/internal/model"
)

type transferRow struct {
	model.Transfer
	FromStoreName  string
	ToStoreName    string
	CreatedByName  string
	SentByName     *string
	ReceivedByName *string
	Qty            int
	Shortage       int
}

type transferLineRow struct {
	model.TransferLine
	ProductCode string
	ProductName string
	Color       string
	Size        string
}

var transferKeyset = database.Keyset[transferRow]{
	Columns: []string{"created_at", "id"}, IsDescending: true,
	GetKey: func(row transferRow) []any { return []any{row.CreatedAt, row.ID} },
}

func selectTransfers(db *gorm.DB, actor authz.Actor) *gorm.DB {
	return db.Table("transfers").Where("business_id = ?", actor.BusinessID).Select("transfers.*",
		"(SELECT name FROM stores WHERE id = from_store) AS from_store_name",
		"(SELECT name FROM stores WHERE id = to_store) AS to_store_name",
		database.SelectMemberName("transfers.created_by", "created_by_name"),
		database.SelectMemberName("sent_by", "sent_by_name"),
		database.SelectMemberName("received_by", "received_by_name"),
		"(SELECT sum(qty) FROM transfer_lines WHERE transfer_id = transfers.id) AS qty",
		"(SELECT coalesce(sum(qty - qty_received), 0) FROM transfer_lines WHERE transfer_id = transfers.id) AS shortage")
}

// ListTransfers returns a page of the transfers from or to a store, newest first.
func ListTransfers(db *gorm.DB, actor authz.Actor, params api.ListTransfersParams) (api.TransferList, error) {
	storeIDs, err := actor.GetStoreIDs(params.Store)
	if err != nil {
		return api.TransferList{}, err
	}
	query := selectTransfers(db, actor)
	switch lo.FromPtr(params.Direction) {
	case api.TransferDirectionIncoming:
		query = query.Where("to_store = ANY(?)", storeIDs)
	case api.TransferDirectionOutgoing:
		query = query.Where("from_store = ANY(?)", storeIDs)
	default:
		query = query.Where("(from_store = ANY(?) OR to_store = ANY(?))", storeIDs, storeIDs)
	}
	if params.Status != nil {
		query = query.Where("status = ?", *params.Status)
	}
	rows, nextCursor, err := database.ListPage(query, transferKeyset, params.Limit, params.Cursor)
	items := lo.Map(rows, func(row transferRow, _ int) api.TransferSummary {
		return api.TransferSummary{
			ID: row.ID, Number: row.Number, Status: row.Status, Qty: row.Qty, Shortage: row.Shortage,
			FromStore: row.FromStore, FromStoreName: row.FromStoreName, ToStore: row.ToStore, ToStoreName: row.ToStoreName,
			CreatedAt: row.CreatedAt, SentAt: row.SentAt, ReceivedAt: row.ReceivedAt,
		}
	})
	return api.TransferList{Items: items, NextCursor: nextCursor}, err
}

// CountIncomingTransfers counts the sent transfers to storeID, or to every accessible store when it is nil.
func CountIncomingTransfers(db *gorm.DB, actor authz.Actor, storeID *uuid.UUID) (api.IncomingTransferCount, error) {
	var count api.IncomingTransferCount
	storeIDs, err := actor.GetStoreIDs(storeID)
	if err != nil {
		return count, err
	}
	err = db.Raw(`SELECT count(*) AS transfer_count FROM transfers WHERE to_store = ANY(?) AND status = 'sent'`, storeIDs).Scan(&count).Error
	return count, err
}

// GetTransfer returns a transfer to a member with access to its source or its destination.
func GetTransfer(db *gorm.DB, actor authz.Actor, transferID uuid.UUID) (api.Transfer, error) {
	row, err := database.TakeRow[transferRow](selectTransfers(db, actor).Where("id = ?", transferID), "transfer", transferID)
	if err != nil {
		return api.Transfer{}, err
	}
	if !actor.CanAccessStore(row.FromStore) && !actor.CanAccessStore(row.ToStore) {
		return api.Transfer{}, apperror.Forbidden("member has no access to either store of transfer %s", transferID)
	}
	lines, err := listTransferLines(db, transferID)
	return api.Transfer{
		ID: row.ID, Number: row.Number, Status: row.Status, Qty: row.Qty, Shortage: row.Shortage, Note: row.Note, Lines: lines,
		FromStore: row.FromStore, FromStoreName: row.FromStoreName, ToStore: row.ToStore, ToStoreName: row.ToStoreName,
		CreatedAt: row.CreatedAt, SentAt: row.SentAt, ReceivedAt: row.ReceivedAt,
		CreatedByName: row.CreatedByName, SentByName: row.SentByName, ReceivedByName: row.ReceivedByName,
	}, err
}

func listTransferLines(db *gorm.DB, transferID uuid.UUID) ([]api.TransferLine, error) {
	var rows []transferLineRow
	err := db.Raw(`
		SELECT line.*, products.code AS product_code, products.name AS product_name, variants.color, variants.size
		FROM transfer_lines AS line
		JOIN variants ON variants.id = line.variant_id
		JOIN products ON products.id = line.product_id
		WHERE line.transfer_id = ? ORDER BY line.line_index`, transferID).Scan(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("list transfer lines: %w", err)
	}
	return lo.Map(rows, func(row transferLineRow, _ int) api.TransferLine {
		return api.TransferLine{
			ID: row.ID, TransferID: row.TransferID, ProductID: row.ProductID, ProductCode: row.ProductCode, ProductName: row.ProductName,
			VariantID: row.VariantID, Color: row.Color, Size: row.Size,
			Qty: row.Qty, QtyReceived: row.QtyReceived, Shortage: getShortage(row.TransferLine),
		}
	}), nil
}
