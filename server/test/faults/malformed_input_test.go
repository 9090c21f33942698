package faults

import (
	"fmt"
	"maps"
	"net/http"
	"net/url"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"sizerun.app/server/test/apitest"
)

// TestMalformedInputNeverCausesAServerError derives its requests from the contract, so a new route
// or field is covered without a change here.
func TestMalformedInputNeverCausesAServerError(t *testing.T) {
	for path, pathItem := range apitest.Contract.Paths.Map() {
		for method, operation := range pathItem.Operations() {
			if len(operation.Parameters) == 0 && operation.RequestBody == nil {
				continue
			}
			t.Run(operation.OperationID, func(t *testing.T) {
				t.Parallel()
				shop := newStockedShop(apitest.NewServer(t))
				probe := routeProbe{sampler{createDocuments(shop)}, shop, method, path, operation}
				probe.sendParameterSamples()
				probe.sendBodySamples()
			})
		}
	}
}

// createDocuments returns an ID for each name under which the contract refers to a document.
func createDocuments(shop stockedShop) map[string]uuid.UUID {
	create := func(path string, body apitest.JSON) uuid.UUID {
		return apitest.Decode[struct{ ID uuid.UUID }](shop.Post(path, body)).ID
	}
	storeID, variantID, lineID := shop.Store.ID, shop.product.Variants[0].ID, uuid.New()
	lines := []apitest.JSON{{"id": lineID, "variant_id": variantID, "qty": 1000, "qty_ordered": 1000, "unit_price": "50"}}
	sale := shop.buildSale(1000)
	sale["lines"] = lines

	ids := map[string]uuid.UUID{
		"store": storeID, "from_store": storeID, "product": shop.product.ID, "variant": variantID, "line": lineID,
		"customer": shop.customer.ID, "order": create("/orders", sale),
		"to_store": create("/stores", apitest.JSON{"name": "High Street"}),
		"supplier": create("/suppliers", apitest.JSON{"name": "Harbour Knits", "opening_balance": "1000"}),
		"expense": create("/expenses", apitest.JSON{
			"client_uuid": uuid.New(), "store_id": storeID, "amount": "1", "category": "Rent", "date": "2027-01-15",
		}),
	}
	ids["purchase"] = create("/purchases", apitest.JSON{"store_id": storeID, "supplier_id": ids["supplier"], "status": "ordered", "lines": lines})
	ids["transfer"] = create("/transfers", apitest.JSON{
		"client_uuid": uuid.New(), "from_store": storeID, "to_store": ids["to_store"], "status": "sent", "lines": lines,
	})
	return ids
}

// routeProbe sends one operation every sample of each of its inputs.
type routeProbe struct {
	sampler
	shop         stockedShop
	method, path string
	operation    *openapi3.Operation
}

func (p routeProbe) getBodySchema() *openapi3.Schema {
	if p.operation.RequestBody == nil || p.operation.RequestBody.Value.Content.Get("application/json") == nil {
		return nil
	}
	return p.operation.RequestBody.Value.Content.Get("application/json").Schema.Value
}

// buildURL gives each required parameter a valid value, unless overrides has one for it.
func (p routeProbe) buildURL(overrides map[string]any) string {
	values := map[string]any{}
	for _, parameter := range p.operation.Parameters {
		if name := parameter.Value.Name; parameter.Value.In == openapi3.ParameterInPath {
			values[name] = p.buildValidValue(strings.Split(p.path, "/")[1], parameter.Value.Schema.Value)
		} else if parameter.Value.Required {
			values[name] = p.buildValidValue(name, parameter.Value.Schema.Value)
		}
	}
	maps.Copy(values, overrides)
	path, query := p.path, url.Values{}
	for name, value := range values {
		if placeholder := "{" + name + "}"; strings.Contains(path, placeholder) {
			path = strings.Replace(path, placeholder, url.PathEscape(fmt.Sprint(value)), 1)
		} else {
			query.Set(name, fmt.Sprint(value))
		}
	}
	return path + "?" + query.Encode()
}

func (p routeProbe) checkResponse(response *apitest.Response, input sample) {
	description := fmt.Sprintf("%.300s answered with %.300s", fmt.Sprint(input.value), response.Body)
	assert.Less(p.shop.T, response.Status, http.StatusInternalServerError, description)
	if input.isMalformed {
		assert.GreaterOrEqual(p.shop.T, response.Status, http.StatusBadRequest, description)
	}
}

func (p routeProbe) sendParameterSamples() {
	for _, parameter := range p.operation.Parameters {
		for _, input := range p.buildSamples(parameter.Value.Name, parameter.Value.Schema.Value) {
			if input.value == "" && parameter.Value.In == openapi3.ParameterInPath {
				continue // That URL belongs to no route.
			}
			var body any
			if schema := p.getBodySchema(); schema != nil {
				body = p.buildValidValue("", schema)
			}
			requestURL := p.buildURL(map[string]any{parameter.Value.Name: input.value})
			p.checkResponse(p.shop.Send(p.method, requestURL, body), sample{requestURL, input.isMalformed})
		}
	}
}

func (p routeProbe) sendBodySamples() {
	if p.operation.RequestBody == nil {
		return
	}
	for _, content := range []string{`{"truncated`, strings.Repeat("[", 100_000), `"` + strings.Repeat("a", 3<<20) + `"`} {
		p.checkResponse(p.shop.SendBytes(p.method, p.buildURL(nil), "application/json", []byte(content)), sample{content, true})
	}
	schema := p.getBodySchema()
	if schema == nil {
		garbage := []byte("PK\x03\x04\x00\xff not a file")
		p.checkResponse(p.shop.Upload(p.buildURL(nil), "file", garbage, map[string]string{"store_id": p.shop.Store.ID.String()}), sample{garbage, true})
		return
	}
	for _, input := range p.buildSamples("", schema) {
		p.checkResponse(p.shop.Send(p.method, p.buildURL(nil), input.value), input)
	}
}
