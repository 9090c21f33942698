package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"sizerun.app/server/api"
	"sizerun.app/server/internal/account"
)

func (s *Server) CreateBusiness(c *gin.Context) {
	var request api.CreateBusinessRequest
	if !bindJSON(c, &request) {
		return
	}
	business, err := account.CreateBusiness(s.getDB(c), getActor(c), request)
	renderResult(c, http.StatusCreated, business, err)
}

func (s *Server) GetBusiness(c *gin.Context, id api.ID) {
	business, err := account.GetBusiness(s.getDB(c), getActor(c), id)
	renderResult(c, http.StatusOK, business, err)
}

func (s *Server) UpdateBusiness(c *gin.Context, id api.ID) {
	var request api.UpdateBusinessRequest
	if !bindJSON(c, &request) {
		return
	}
	business, err := account.UpdateBusiness(s.getDB(c), getActor(c), id, request)
	if err == nil {
		// Devices read the business together with its stores.
		s.publishEvent(c, api.DocumentTypeStore, id, nil)
	}
	renderResult(c, http.StatusOK, business, err)
}

func (s *Server) ListStores(c *gin.Context) {
	stores, err := account.ListStores(s.getDB(c), getActor(c))
	renderResult(c, http.StatusOK, stores, err)
}

func (s *Server) GetStore(c *gin.Context, id api.ID) {
	store, err := account.GetStore(s.getDB(c), getActor(c), id)
	renderResult(c, http.StatusOK, store, err)
}

func (s *Server) CreateStore(c *gin.Context) {
	var request api.CreateStoreRequest
	if !bindJSON(c, &request) {
		return
	}
	store, err := account.CreateStore(s.getDB(c), getActor(c), request)
	if err == nil {
		s.publishEvent(c, api.DocumentTypeStore, store.ID, &store.ID)
	}
	renderResult(c, http.StatusCreated, store, err)
}

func (s *Server) UpdateStore(c *gin.Context, id api.ID) {
	var request api.UpdateStoreRequest
	if !bindJSON(c, &request) {
		return
	}
	store, err := account.UpdateStore(s.getDB(c), getActor(c), id, request)
	if err == nil {
		s.publishEvent(c, api.DocumentTypeStore, id, &id)
	}
	renderResult(c, http.StatusOK, store, err)
}
