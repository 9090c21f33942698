package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"sizerun.app/server/api"
	"sizerun.app/server/internal/purchasing"
)

func (s *Server) ListPurchases(c *gin.Context, params api.ListPurchasesParams) {
	serveQuery(s, c, params, purchasing.ListPurchases)
}

func (s *Server) GetPurchase(c *gin.Context, id api.ID) {
	purchase, err := purchasing.GetPurchase(s.getDB(c), getActor(c), id)
	renderResult(c, http.StatusOK, purchase, err)
}

func (s *Server) CreatePurchase(c *gin.Context) {
	var request api.CreatePurchaseRequest
	if !bindJSON(c, &request) {
		return
	}
	purchase, isCreated, err := purchasing.CreatePurchase(s.getDB(c), getActor(c), request)
	s.renderPurchaseChange(c, getCreateStatus(isCreated), purchase, err)
}

func (s *Server) UpdatePurchase(c *gin.Context, id api.ID) {
	var request api.UpdatePurchaseRequest
	if !bindJSON(c, &request) {
		return
	}
	purchase, err := purchasing.UpdatePurchase(s.getDB(c), getActor(c), id, request)
	s.renderPurchaseChange(c, http.StatusOK, purchase, err)
}

func (s *Server) OrderPurchase(c *gin.Context, id api.ID) {
	purchase, err := purchasing.OrderPurchase(s.getDB(c), getActor(c), id)
	s.renderPurchaseChange(c, http.StatusOK, purchase, err)
}

func (s *Server) ReceivePurchase(c *gin.Context, id api.ID) {
	var request api.ReceivePurchaseRequest
	if !bindJSON(c, &request) {
		return
	}
	purchase, err := purchasing.ReceivePurchase(s.getDB(c), getActor(c), id, request)
	s.renderPurchaseChange(c, http.StatusOK, purchase, err)
}

func (s *Server) ReturnPurchase(c *gin.Context, id api.ID) {
	var request api.ReturnPurchaseRequest
	if !bindJSON(c, &request) {
		return
	}
	purchase, err := purchasing.ReturnPurchase(s.getDB(c), getActor(c), id, request)
	s.renderPurchaseChange(c, http.StatusOK, purchase, err)
}

func (s *Server) ClosePurchase(c *gin.Context, id api.ID) {
	purchase, err := purchasing.ClosePurchase(s.getDB(c), getActor(c), id)
	s.renderPurchaseChange(c, http.StatusOK, purchase, err)
}

func (s *Server) CancelPurchase(c *gin.Context, id api.ID) {
	purchase, err := purchasing.CancelPurchase(s.getDB(c), getActor(c), id)
	s.renderPurchaseChange(c, http.StatusOK, purchase, err)
}

func (s *Server) ListProductCosts(c *gin.Context) {
	var request api.ListProductCostsRequest
	if !bindJSON(c, &request) {
		return
	}
	costs, err := purchasing.ListProductCosts(s.getDB(c), getActor(c), request)
	renderResult(c, http.StatusOK, costs, err)
}

func (s *Server) ListCostOffers(c *gin.Context) {
	var request api.ListCostOffersRequest
	if !bindJSON(c, &request) {
		return
	}
	offers, err := purchasing.ListCostOffers(s.getDB(c), getActor(c), request)
	renderResult(c, http.StatusOK, offers, err)
}

func (s *Server) ListRestockSuggestions(c *gin.Context, params api.ListRestockSuggestionsParams) {
	serveQuery(s, c, params, purchasing.ListRestockSuggestions)
}

func (s *Server) CountRestockSuggestions(c *gin.Context, params api.CountRestockSuggestionsParams) {
	count, err := purchasing.CountRestockSuggestions(s.getDB(c), getActor(c), params.Store)
	renderResult(c, http.StatusOK, count, err)
}

// renderPurchaseChange publishes a successful change to the order's store, and renders the result.
func (s *Server) renderPurchaseChange(c *gin.Context, status int, purchase api.Purchase, err error) {
	if err == nil {
		s.publishEvent(c, api.DocumentTypePurchase, purchase.ID, &purchase.StoreID)
	}
	renderResult(c, status, purchase, err)
}
