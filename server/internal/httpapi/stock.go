package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"sizerun.app/server/api"
	"sizerun.app/server/internal/catalog"
)

func (s *Server) CreateStockAdjustment(c *gin.Context) {
	var request api.CreateStockAdjustmentRequest
	if !bindJSON(c, &request) {
		return
	}
	adjustment, isCreated, err := catalog.CreateStockAdjustment(s.getDB(c), getActor(c), request)
	if isCreated {
		s.publishEvent(c, api.DocumentTypeAdjustment, adjustment.ID, &request.StoreID)
	}
	renderResult(c, getCreateStatus(isCreated), adjustment, err)
}

func (s *Server) ListStockLevels(c *gin.Context, params api.ListStockLevelsParams) {
	serveQuery(s, c, params, catalog.ListStockLevels)
}

func (s *Server) ListStockLevelChanges(c *gin.Context, params api.ListStockLevelChangesParams) {
	serveQuery(s, c, params, catalog.ListStockLevelChanges)
}

func (s *Server) ListStockMoves(c *gin.Context, params api.ListStockMovesParams) {
	serveQuery(s, c, params, catalog.ListStockMoves)
}

func (s *Server) GetProductStock(c *gin.Context, id api.ID) {
	stock, err := catalog.GetProductStock(s.getDB(c), getActor(c), id)
	renderResult(c, http.StatusOK, stock, err)
}

func (s *Server) ListStockHistory(c *gin.Context, id api.ID, params api.ListStockHistoryParams) {
	if !bindParams(c, params) {
		return
	}
	history, err := catalog.ListStockHistory(s.getDB(c), getActor(c), id, params)
	renderResult(c, http.StatusOK, history, err)
}
