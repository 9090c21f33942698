package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"sizerun.app/server/api"
	"sizerun.app/server/internal/catalog"
)

func (s *Server) CreateProduct(c *gin.Context) {
	var request api.CreateProductRequest
	if !bindJSON(c, &request) {
		return
	}
	product, isCreated, err := catalog.CreateProduct(s.getDB(c), getActor(c), request)
	if isCreated {
		s.publishEvent(c, api.DocumentTypeProduct, product.ID, nil)
	}
	renderResult(c, getCreateStatus(isCreated), product, err)
}

func (s *Server) GetProduct(c *gin.Context, id uuid.UUID) {
	product, err := catalog.GetProduct(s.getDB(c), getActor(c), id)
	renderResult(c, http.StatusOK, product, err)
}

func (s *Server) ListProductChanges(c *gin.Context, params api.ListProductChangesParams) {
	if !bindParams(c, params) {
		return
	}
	changes, err := catalog.ListProductChanges(s.getDB(c), getActor(c), params.Cursor)
	renderResult(c, http.StatusOK, changes, err)
}
