package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"sizerun.app/server/api"
	"sizerun.app/server/internal/purchasing"
)

func (s *Server) ListSuppliers(c *gin.Context, params api.ListSuppliersParams) {
	serveQuery(s, c, params, purchasing.ListSuppliers)
}

func (s *Server) GetSupplier(c *gin.Context, id api.ID) {
	supplier, err := purchasing.GetSupplier(s.getDB(c), getActor(c), id)
	renderResult(c, http.StatusOK, supplier, err)
}

func (s *Server) CreateSupplier(c *gin.Context) {
	var request api.CreateSupplierRequest
	if !bindJSON(c, &request) {
		return
	}
	supplier, isCreated, err := purchasing.CreateSupplier(s.getDB(c), getActor(c), request)
	if err == nil {
		s.publishEvent(c, api.DocumentTypeSupplier, supplier.ID, nil)
	}
	renderResult(c, getCreateStatus(isCreated), supplier, err)
}

func (s *Server) UpdateSupplier(c *gin.Context, id api.ID) {
	var request api.UpdateSupplierRequest
	if !bindJSON(c, &request) {
		return
	}
	supplier, err := purchasing.UpdateSupplier(s.getDB(c), getActor(c), id, request)
	if err == nil {
		s.publishEvent(c, api.DocumentTypeSupplier, id, nil)
	}
	renderResult(c, http.StatusOK, supplier, err)
}

func (s *Server) DeleteSupplier(c *gin.Context, id api.ID) {
	err := purchasing.DeleteSupplier(s.getDB(c), getActor(c), id)
	if err == nil {
		s.publishEvent(c, api.DocumentTypeSupplier, id, nil)
	}
	renderResult(c, http.StatusNoContent, nil, err)
}

func (s *Server) ListSupplierEntries(c *gin.Context, id api.ID, params api.ListSupplierEntriesParams) {
	if !bindParams(c, params) {
		return
	}
	entries, err := purchasing.ListSupplierEntries(s.getDB(c), getActor(c), id, params)
	renderResult(c, http.StatusOK, entries, err)
}

func (s *Server) CreateSupplierPayment(c *gin.Context, id api.ID) {
	var request api.CreateSupplierPaymentRequest
	if !bindJSON(c, &request) {
		return
	}
	payment, isCreated, err := purchasing.CreateSupplierPayment(s.getDB(c), getActor(c), id, request)
	if err == nil {
		s.publishEvent(c, api.DocumentTypeSupplier, id, nil)
	}
	renderResult(c, getCreateStatus(isCreated), payment, err)
}
