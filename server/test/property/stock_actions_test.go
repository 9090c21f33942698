package property

import (
	"fmt"
	"net/http"

	"github.com/google/uuid"

	"sizerun.app/server/api"
	"sizerun.app/server/internal/money"
	"sizerun.app/server/test/apitest"
)

// receiveGoods orders one variant and receives all or part of it.
func (s *simulation) receiveGoods() {
	key, lineID := stockKey{pickItem(s, s.storeIDs), pickItem(s, s.variants).id}, uuid.New()
	qty, unitCost := 1+s.random.IntN(20), 1+s.random.Int64N(3000)
	purchase := apitest.Decode[api.Purchase](s.shop.Post("/purchases", apitest.JSON{
		"store_id": key.storeID, "supplier_id": s.supplierID, "status": "ordered",
		"lines": []apitest.JSON{{"id": lineID, "variant_id": key.variantID, "qty_ordered": 20, "unit_cost": money.FromCents(unitCost)}},
	}))
	s.postTwice(fmt.Sprintf("/purchases/%s/receive", purchase.ID), apitest.JSON{
		"client_uuid": uuid.New(), "lines": []apitest.JSON{{"line_id": lineID, "qty": qty}},
	}).RequireStatus(http.StatusOK)
	s.stock[key] += qty
	s.supplierBalance += int64(qty) * unitCost
}

func (s *simulation) paySupplier() {
	storeID, amount := pickItem(s, s.storeIDs), s.pickPayment(s.supplierBalance)
	response := s.postTwice(fmt.Sprintf("/suppliers/%s/payments", s.supplierID), apitest.JSON{
		"client_uuid": uuid.New(), "store_id": storeID, "amount": money.FromCents(amount), "method": s.pickMethod(),
	})
	if amount > s.supplierBalance {
		response.RequireError(http.StatusConflict, api.ErrorCodeOverpayment)
		return
	}
	response.RequireStatus(http.StatusOK)
	s.supplierBalance -= amount
	s.recordCash(storeID, api.CashEntryKindSupplierPayment, -amount)
}

func (s *simulation) sendTransfer() {
	sourceIndex, sent := s.random.IntN(2), transfer{lineID: uuid.New(), variant: pickItem(s, s.variants), qty: 1 + s.random.IntN(8)}
	source := stockKey{s.storeIDs[sourceIndex], sent.variant.id}
	sent.destination = stockKey{s.storeIDs[1-sourceIndex], sent.variant.id}
	sent.id = apitest.Decode[api.Transfer](s.shop.Post("/transfers", apitest.JSON{
		"from_store": source.storeID, "to_store": sent.destination.storeID,
		"lines": []apitest.JSON{{"id": sent.lineID, "variant_id": sent.variant.id, "qty": sent.qty}},
	})).ID

	response := s.postTwice(fmt.Sprintf("/transfers/%s/send", sent.id), nil)
	if sent.qty > s.stock[source] {
		response.RequireError(http.StatusConflict, api.ErrorCodeInsufficientStock)
		return
	}
	response.RequireStatus(http.StatusOK)
	s.stock[source] -= sent.qty
	s.transfers = append(s.transfers, sent)
}

func (s *simulation) receiveTransfer() {
	if len(s.transfers) == 0 {
		return
	}
	received := takeItem(s, &s.transfers)
	qty := received.qty - s.random.IntN(2)
	s.postTwice(fmt.Sprintf("/transfers/%s/receive", received.id), apitest.JSON{
		"lines": []apitest.JSON{{"line_id": received.lineID, "qty": qty}},
	}).RequireStatus(http.StatusOK)
	s.stock[received.destination] += qty
}

// countStock counts one variant into the store's open stocktake, while trade goes on.
func (s *simulation) countStock() {
	key, counted := stockKey{pickItem(s, s.storeIDs), pickItem(s, s.variants).id}, s.random.IntN(20)
	if s.stocktakes[key.storeID] == nil {
		started := apitest.Decode[struct{ ID uuid.UUID }](s.shop.Post("/stocktakes", apitest.JSON{"store_id": key.storeID}))
		s.stocktakes[key.storeID] = &stocktake{id: started.ID, deltas: map[stockKey]int{}}
	}
	open := s.stocktakes[key.storeID]
	s.shop.Patch(fmt.Sprintf("/stocktakes/%s/lines", open.id), apitest.JSON{
		"lines": []apitest.JSON{{"variant_id": key.variantID, "counted": counted}},
	}).RequireStatus(http.StatusOK)
	open.deltas[key] = counted - s.stock[key]
}

func (s *simulation) postStocktake() {
	storeID := pickItem(s, s.storeIDs)
	open := s.stocktakes[storeID]
	if open == nil {
		return
	}
	s.postTwice(fmt.Sprintf("/stocktakes/%s/post", open.id), nil).RequireStatus(http.StatusOK)
	for key, delta := range open.deltas {
		s.stock[key] += delta
	}
	delete(s.stocktakes, storeID)
}
