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

func (s *Server) GetProduct(c *gin.Context, id api.ID) {
	product, err := catalog.GetProduct(s.getDB(c), getActor(c), id)
	renderResult(c, http.StatusOK, product, err)
}

func (s *Server) ListProducts(c *gin.Context, params api.ListProductsParams) {
	serveQuery(s, c, params, catalog.ListProducts)
}

func (s *Server) UpdateProduct(c *gin.Context, id api.ID) {
	var request api.UpdateProductRequest
	if !bindJSON(c, &request) {
		return
	}
	product, err := catalog.UpdateProduct(s.getDB(c), s.getPhotoStorage(), getActor(c), id, request)
	s.renderProductChange(c, id, product, err)
}

func (s *Server) DeleteProduct(c *gin.Context, id api.ID) {
	deletion, err := catalog.DeleteProduct(s.getDB(c), s.getPhotoStorage(), getActor(c), id)
	s.renderProductChange(c, id, deletion, err)
}

func (s *Server) GenerateProductBarcodes(c *gin.Context, id api.ID) {
	product, err := catalog.GenerateProductBarcodes(s.getDB(c), getActor(c), id)
	s.renderProductChange(c, id, product, err)
}

func (s *Server) renderProductChange(c *gin.Context, productID uuid.UUID, body any, err error) {
	if err == nil {
		s.publishEvent(c, api.DocumentTypeProduct, productID, nil)
	}
	renderResult(c, http.StatusOK, body, err)
}

func (s *Server) ListProductSales(c *gin.Context, params api.ListProductSalesParams) {
	sales, err := catalog.ListProductSales(s.getDB(c), getActor(c), params.Store)
	renderResult(c, http.StatusOK, sales, err)
}

func (s *Server) ListProductChanges(c *gin.Context, params api.ListProductChangesParams) {
	if !bindParams(c, params) {
		return
	}
	changes, err := catalog.ListProductChanges(s.getDB(c), getActor(c), params.Cursor)
	renderResult(c, http.StatusOK, changes, err)
}
