package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"sizerun.app/server/api"
	"sizerun.app/server/internal/stocktake"
)

func (s *Server) ListStocktakes(c *gin.Context, params api.ListStocktakesParams) {
	serveQuery(s, c, params, stocktake.ListStocktakes)
}

func (s *Server) GetStocktake(c *gin.Context, id api.ID) {
	response, err := stocktake.GetStocktake(s.getDB(c), getActor(c), id)
	renderResult(c, http.StatusOK, response, err)
}

func (s *Server) GetStocktakeTotals(c *gin.Context, id api.ID) {
	totals, err := stocktake.GetStocktakeTotals(s.getDB(c), getActor(c), id)
	renderResult(c, http.StatusOK, totals, err)
}

func (s *Server) ListStocktakeLines(c *gin.Context, id api.ID, params api.ListStocktakeLinesParams) {
	if !bindParams(c, params) {
		return
	}
	lines, err := stocktake.ListStocktakeLines(s.getDB(c), getActor(c), id, params)
	renderResult(c, http.StatusOK, lines, err)
}

func (s *Server) ListCountChanges(c *gin.Context, id api.ID, params api.ListCountChangesParams) {
	if !bindParams(c, params) {
		return
	}
	changes, err := stocktake.ListCountChanges(s.getDB(c), getActor(c), id, params)
	renderResult(c, http.StatusOK, changes, err)
}

func (s *Server) StartStocktake(c *gin.Context) {
	var request api.StartStocktakeRequest
	if !bindJSON(c, &request) {
		return
	}
	response, isCreated, err := stocktake.StartStocktake(s.getDB(c), getActor(c), request)
	s.renderStocktakeChange(c, getCreateStatus(isCreated), response, err)
}

func (s *Server) RecordCounts(c *gin.Context, id api.ID) {
	var request api.RecordCountsRequest
	if !bindJSON(c, &request) {
		return
	}
	response, err := stocktake.RecordCounts(s.getDB(c), getActor(c), id, request)
	s.renderStocktakeChange(c, http.StatusOK, response, err)
}

func (s *Server) ZeroUncountedLines(c *gin.Context, id api.ID) {
	response, err := stocktake.ZeroUncountedLines(s.getDB(c), getActor(c), id)
	s.renderStocktakeChange(c, http.StatusOK, response, err)
}

func (s *Server) PostStocktake(c *gin.Context, id api.ID) {
	response, err := stocktake.PostStocktake(s.getDB(c), getActor(c), id)
	s.renderStocktakeChange(c, http.StatusOK, response, err)
}

func (s *Server) CancelStocktake(c *gin.Context, id api.ID) {
	response, err := stocktake.CancelStocktake(s.getDB(c), getActor(c), id)
	s.renderStocktakeChange(c, http.StatusOK, response, err)
}

// renderStocktakeChange publishes a successful change, and renders the result.
func (s *Server) renderStocktakeChange(c *gin.Context, status int, response api.Stocktake, err error) {
	if err == nil {
		s.publishEvent(c, api.DocumentTypeStocktake, response.ID, &response.StoreID)
	}
	renderResult(c, status, response, err)
}
