package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"sizerun.app/server/api"
	"sizerun.app/server/internal/customer"
)

func (s *Server) ListCustomers(c *gin.Context, params api.ListCustomersParams) {
	serveQuery(s, c, params, customer.ListCustomers)
}

func (s *Server) CreateCustomer(c *gin.Context) {
	var request api.CreateCustomerRequest
	if !bindJSON(c, &request) {
		return
	}
	created, isCreated, err := customer.CreateCustomer(s.getDB(c), getActor(c), request)
	if isCreated && err == nil {
		s.publishEvent(c, api.DocumentTypeCustomer, created.ID, nil)
	}
	renderResult(c, getCreateStatus(isCreated), created, err)
}

func (s *Server) GetCustomer(c *gin.Context, id api.ID) {
	found, err := customer.GetCustomer(s.getDB(c), getActor(c), id)
	renderResult(c, http.StatusOK, found, err)
}

func (s *Server) UpdateCustomer(c *gin.Context, id api.ID) {
	var request api.UpdateCustomerRequest
	if !bindJSON(c, &request) {
		return
	}
	updated, err := customer.UpdateCustomer(s.getDB(c), getActor(c), id, request)
	if err == nil {
		s.publishEvent(c, api.DocumentTypeCustomer, id, nil)
	}
	renderResult(c, http.StatusOK, updated, err)
}

func (s *Server) SyncCustomers(c *gin.Context, params api.SyncCustomersParams) {
	if !bindParams(c, params) {
		return
	}
	changes, err := customer.SyncCustomers(s.getDB(c), getActor(c), params.Cursor)
	renderResult(c, http.StatusOK, changes, err)
}
