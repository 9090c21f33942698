package sales

import (
	"github.com/google/uuid"
	"github.com/samber/lo"

	"sizerun.app/server/api"
	"sizerun.app/server/internal/apperror"
	"sizerun.app/server/internal/authz"
	"sizerun.app/server/internal/database"
	"sizerun.app/server/internal/money"
)

// returnedTotal is how much of one sold line has been returned, in positive numbers.
type returnedTotal struct {
	Qty    int
	Amount money.Amount
}

// sumReturns returns the totals by the ID of the sold line.
func sumReturns(lines []lineRow) map[uuid.UUID]returnedTotal {
	totals := map[uuid.UUID]returnedTotal{}
	for _, line := range lines {
		if line.ReturnedLineID != nil {
			total := totals[*line.ReturnedLineID]
			totals[*line.ReturnedLineID] = returnedTotal{Qty: total.Qty - line.Qty, Amount: total.Amount.Sub(line.Amount)}
		}
	}
	return totals
}

func getSoldLines(lines []lineRow) []lineRow {
	return lo.Filter(lines, func(line lineRow, _ int) bool { return line.ReturnedLineID == nil })
}

// buildReturnLines returns a negative line for each request, or a refusal that lists every line
// with too few units left to return. orderLines includes the earlier returns.
func buildReturnLines(actor authz.Actor, returnID uuid.UUID, orderLines []lineRow, requests []api.ReturnLineRequest) ([]lineRow, error) {
	soldLinesByID := lo.KeyBy(getSoldLines(orderLines), func(line lineRow) uuid.UUID { return line.ID })
	returnedByLineID := sumReturns(orderLines)
	var returnLines []lineRow
	var failures []api.ErrorDetail
	for index, request := range requests {
		soldLine, isFound := soldLinesByID[request.LineID]
		if !isFound {
			return nil, apperror.NotFound("sold line", request.LineID)
		}
		returned := returnedByLineID[soldLine.ID]
		if availableQty := soldLine.Qty - returned.Qty; request.Qty > availableQty {
			failures = append(failures, api.ErrorDetail{LineID: &soldLine.ID, AvailableQty: &availableQty})
			continue
		}

		// Rounding the cumulative value makes all returns of a line add up to exactly its amount.
		cumulativeValue := actor.Currency.Divide(soldLine.Amount.Mul(returned.Qty+request.Qty), soldLine.Qty)
		line := soldLine
		line.ID, line.LineIndex = database.NewID(), len(orderLines)+index
		line.ReturnedLineID, line.ReturnID = &soldLine.ID, &returnID
		line.Qty, line.Amount = -request.Qty, returned.Amount.Sub(cumulativeValue)
		line.Discount = line.UnitPrice.Mul(line.Qty).Sub(line.Amount)
		line.OccurredAt, line.CreatedBy = actor.RequestTime, actor.MemberID
		returnLines = append(returnLines, line)
	}
	if len(failures) > 0 {
		return nil, apperror.New(api.ErrorCodeReturnQtyExceeded, "%d line(s) exceed the units left to return", len(failures)).
			WithDetails(failures...)
	}
	return returnLines, nil
}

func countUnits(lines []lineRow) int {
	return lo.SumBy(lines, func(line lineRow) int { return line.Qty })
}
