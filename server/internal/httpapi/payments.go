package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"sizerun.app/server/api"
	"sizerun.app/server/internal/sales"
)

func (s *Server) CreateDebtPayment(c *gin.Context, id api.ID) {
	var request api.CreateDebtPaymentRequest
	if !bindJSON(c, &request) {
		return
	}
	payment, isCreated, err := sales.CreateDebtPayment(s.getDB(c), getActor(c), id, request)
	if isCreated && err == nil {
		s.publishPaymentEvents(c, payment)
	}
	renderResult(c, getCreateStatus(isCreated), payment, err)
}

func (s *Server) CreateWriteOff(c *gin.Context, id api.ID) {
	var request api.CreateWriteOffRequest
	if !bindJSON(c, &request) {
		return
	}
	payment, isCreated, err := sales.CreateWriteOff(s.getDB(c), getActor(c), id, request)
	if isCreated && err == nil {
		s.publishPaymentEvents(c, payment)
	}
	renderResult(c, getCreateStatus(isCreated), payment, err)
}

func (s *Server) ListPayments(c *gin.Context, params api.ListPaymentsParams) {
	serveQuery(s, c, params, sales.ListPayments)
}

func (s *Server) GetPayment(c *gin.Context, id api.ID) {
	payment, err := sales.GetPayment(s.getDB(c), getActor(c), id)
	renderResult(c, http.StatusOK, payment, err)
}

func (s *Server) VoidPayment(c *gin.Context, id api.ID) {
	var request api.VoidPaymentRequest
	if !bindJSON(c, &request) {
		return
	}
	payment, err := sales.VoidPayment(s.getDB(c), getActor(c), id, request)
	if err == nil {
		s.publishPaymentEvents(c, payment)
	}
	renderResult(c, http.StatusOK, payment, err)
}

// publishPaymentEvents also names the customer, whose balance every store shows.
func (s *Server) publishPaymentEvents(c *gin.Context, payment api.Payment) {
	s.publishEvent(c, api.DocumentTypePayment, payment.ID, payment.StoreID)
	s.publishEvent(c, api.DocumentTypeCustomer, *payment.CustomerID, nil)
}
