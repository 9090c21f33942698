package test

import (
	"bytes"
	"fmt"
	"net/http"
	"regexp"
	"strings"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"

	"sizerun.app/server/api"
	"sizerun.app/server/internal/authz"
	"sizerun.app/server/test/apitest"
)

// costPattern matches the cost of {product}, what derives from it once {order} has sold 2 of its 10
// units at 50.00, and any field that is named for a cost.
var costPattern = regexp.MustCompile(`37\.13|74\.26|25\.74|297\.04|371\.3|"\w*(cost|profit|value)\w*":`)

// readResponseText returns a response's body, or the cells of a spreadsheet.
func readResponseText(t *testing.T, response *apitest.Response) string {
	t.Helper()
	if !strings.Contains(response.Header.Get("Content-Type"), "spreadsheet") {
		return string(response.Body)
	}
	workbook, err := excelize.OpenReader(bytes.NewReader(response.Body))
	require.NoError(t, err)
	return fmt.Sprint(lo.Map(workbook.GetSheetList(), func(sheet string, _ int) [][]string { return lo.Must(workbook.GetRows(sheet)) }))
}

func addMemberWithoutViewCost(shop accessShop) staffMember {
	permissions := lo.Without(authz.AllPermissions, api.PermissionViewCost)
	return shop.addStoreMember(api.RoleManager, permissions)
}

func TestNoReadRevealsACostWithoutViewCost(t *testing.T) {
	t.Parallel()
	shop := newAccessShop(t)
	member, records := addMemberWithoutViewCost(shop), shop.newRecordSet()
	shop.Patch("/products/"+records.resolve("{product}"), apitest.JSON{"cost": "1"})
	shop.Patch("/products/"+records.resolve("{product}"), apitest.JSON{"cost": "37.13"})
	records.resolve("{order}")
	require.Contains(t, string(shop.Get("/reports/daily?date=2027-01-15").Body), "25.74", "the owner sees the profit")

	for _, route := range getRouteCasesFrom(levelUser) {
		if strings.HasPrefix(route.request.line, http.MethodGet) {
			assert.NotRegexp(t, costPattern, readResponseText(t, route.request.send(member.Client, records.resolve)), route.request.line)
		}
	}
}

func TestNoRouteRevealsACostOfFreshRecordsWithoutViewCost(t *testing.T) {
	t.Parallel()
	shop := newAccessShop(t)
	member := addMemberWithoutViewCost(shop)

	for _, route := range getRouteCasesFrom(levelMember) {
		response := route.request.send(member.Client, shop.newRecordSet().resolve)
		assert.NotRegexp(t, costPattern, readResponseText(t, response), route.request.line)
	}
}

func TestEventsHoldNothingButIDs(t *testing.T) {
	t.Parallel()
	shop := newAccessShop(t)
	records := shop.newRecordSet()
	stream := addMemberWithoutViewCost(shop).OpenEvents()

	records.createEveryRecord()
	marker := publishMarker(shop.Shop)

	// ReadEvent fails on any field but the kind, the ID and the store's ID.
	for event := stream.ReadEvent(); event != marker; event = stream.ReadEvent() {
		assert.True(t, event.Kind.Valid())
	}
}

func TestRenameWithoutViewCostKeepsTheCost(t *testing.T) {
	t.Parallel()
	shop := apitest.NewShop(t)
	product := createProduct(shop, apitest.JSON{"cost": "37.13"})

	addManagerWithout(shop, api.PermissionViewCost).Patch("/products/"+product.ID.String(), apitest.JSON{"name": "Renamed"}).
		RequireStatus(http.StatusOK)

	assert.Equal(t, "37.13", getProduct(shop, product.ID).Cost.String())
}
