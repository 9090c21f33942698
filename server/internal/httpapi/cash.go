package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"sizerun.app/server/api"
	"sizerun.app/server/internal/cash"
)

func (s *Server) ListCashEntries(c *gin.Context, params api.ListCashEntriesParams) {
	serveQuery(s, c, params, cash.ListEntries)
}

func (s *Server) CreateCashEntry(c *gin.Context) {
	var request api.CreateCashEntryRequest
	if !bindJSON(c, &request) {
		return
	}
	entry, isCreated, err := cash.CreateManualEntry(s.getDB(c), getActor(c), request)
	if isCreated && err == nil {
		s.publishEvent(c, api.DocumentTypeCashEntry, entry.ID, &entry.StoreID)
	}
	renderResult(c, getCreateStatus(isCreated), entry, err)
}

func (s *Server) GetCashSummary(c *gin.Context, params api.GetCashSummaryParams) {
	serveQuery(s, c, params, cash.GetSummary)
}

func (s *Server) GetCashDrawer(c *gin.Context, params api.GetCashDrawerParams) {
	drawer, err := cash.GetDrawer(s.getDB(c), getActor(c), params.Store)
	renderResult(c, http.StatusOK, drawer, err)
}

func (s *Server) ListDayCloses(c *gin.Context, params api.ListDayClosesParams) {
	serveQuery(s, c, params, cash.ListDayCloses)
}

func (s *Server) CreateDayClose(c *gin.Context) {
	var request api.CreateDayCloseRequest
	if !bindJSON(c, &request) {
		return
	}
	dayClose, isCreated, err := cash.CreateDayClose(s.getDB(c), getActor(c), request)
	if isCreated && err == nil {
		s.publishEvent(c, api.DocumentTypeDayClose, dayClose.ID, &dayClose.StoreID)
	}
	renderResult(c, getCreateStatus(isCreated), dayClose, err)
}
