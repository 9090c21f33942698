package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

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
	if !bindParams(c, params) {
		return
	}
	levels, err := catalog.ListStockLevels(s.getDB(c), getActor(c), params)
	renderResult(c, http.StatusOK, levels, err)
}

func (s *Server) ListStockLevelChanges(c *gin.Context, params api.ListStockLevelChangesParams) {
	if !bindParams(c, params) {
		return
	}
	changes, err := catalog.ListStockLevelChanges(s.getDB(c), getActor(c), params)
	renderResult(c, http.StatusOK, changes, err)
}

func (s *Server) ListStockMoves(c *gin.Context, params api.ListStockMovesParams) {
	if !bindParams(c, params) {
		return
	}
	moves, err := catalog.ListStockMoves(s.getDB(c), getActor(c), params)
	renderResult(c, http.StatusOK, moves, err)
}

func (s *Server) GetProductStock(c *gin.Context, id uuid.UUID) {
	stock, err := catalog.GetProductStock(s.getDB(c), getActor(c), id)
	renderResult(c, http.StatusOK, stock, err)
}

func (s *Server) ListStockHistory(c *gin.Context, id uuid.UUID, params api.ListStockHistoryParams) {
	if !bindParams(c, params) {
		return
	}
	history, err := catalog.ListStockHistory(s.getDB(c), getActor(c), id, params)
	renderResult(c, http.StatusOK, history, err)
}
