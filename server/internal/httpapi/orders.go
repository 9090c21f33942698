package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"sizerun.app/server/api"
	"sizerun.app/server/internal/sales"
)

func (s *Server) CreateOrder(c *gin.Context) {
	var request api.CreateOrderRequest
	if !bindJSON(c, &request) {
		return
	}
	order, isCreated, err := sales.CreateOrder(s.getDB(c), getActor(c), request)
	if isCreated && err == nil {
		s.publishOrderEvents(c, order)
	}
	renderResult(c, getCreateStatus(isCreated), order, err)
}

func (s *Server) ListOrders(c *gin.Context, params api.ListOrdersParams) {
	serveQuery(s, c, params, sales.ListOrders)
}

func (s *Server) GetOrder(c *gin.Context, id api.ID) {
	order, err := sales.GetOrder(s.getDB(c), getActor(c), id)
	renderResult(c, http.StatusOK, order, err)
}

func (s *Server) AddOrderPayment(c *gin.Context, id api.ID) {
	var request api.AddOrderPaymentRequest
	if !bindJSON(c, &request) {
		return
	}
	order, isCreated, err := sales.AddOrderPayment(s.getDB(c), getActor(c), id, request)
	if isCreated && err == nil {
		s.publishOrderEvents(c, order)
	}
	renderResult(c, getCreateStatus(isCreated), order, err)
}

func (s *Server) PreviewReturn(c *gin.Context, id api.ID) {
	var request api.PreviewReturnRequest
	if !bindJSON(c, &request) {
		return
	}
	preview, err := sales.PreviewReturn(s.getDB(c), getActor(c), id, request)
	renderResult(c, http.StatusOK, preview, err)
}

func (s *Server) CreateReturn(c *gin.Context, id api.ID) {
	var request api.CreateReturnRequest
	if !bindJSON(c, &request) {
		return
	}
	order, isCreated, err := sales.CreateReturn(s.getDB(c), getActor(c), id, request)
	if isCreated && err == nil {
		s.publishOrderEvents(c, order)
	}
	renderResult(c, getCreateStatus(isCreated), order, err)
}

func (s *Server) CreateExchange(c *gin.Context, id api.ID) {
	var request api.CreateExchangeRequest
	if !bindJSON(c, &request) {
		return
	}
	order, isCreated, err := sales.CreateExchange(s.getDB(c), getActor(c), id, request)
	if isCreated && err == nil {
		s.publishOrderEvents(c, order)
	}
	renderResult(c, getCreateStatus(isCreated), order, err)
}

func (s *Server) PreviewOrderVoid(c *gin.Context, id api.ID) {
	preview, err := sales.PreviewOrderVoid(s.getDB(c), getActor(c), id)
	renderResult(c, http.StatusOK, preview, err)
}

func (s *Server) VoidOrder(c *gin.Context, id api.ID) {
	var request api.VoidOrderRequest
	if !bindJSON(c, &request) {
		return
	}
	order, err := sales.VoidOrder(s.getDB(c), getActor(c), id, request)
	if err == nil {
		s.publishOrderEvents(c, order)
	}
	renderResult(c, http.StatusOK, order, err)
}

func (s *Server) ListLastPrices(c *gin.Context, id api.ID) {
	prices, err := sales.ListLastPrices(s.getDB(c), getActor(c), id)
	renderResult(c, http.StatusOK, prices, err)
}

// publishOrderEvents also names the customer, whose balance every store shows.
func (s *Server) publishOrderEvents(c *gin.Context, order api.Order) {
	s.publishEvent(c, api.DocumentTypeOrder, order.ID, &order.StoreID)
	if order.CustomerID != nil {
		s.publishEvent(c, api.DocumentTypeCustomer, *order.CustomerID, nil)
	}
}
