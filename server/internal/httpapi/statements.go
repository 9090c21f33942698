package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"sizerun.app/server/api"
	"sizerun.app/server/internal/customer"
)

func (s *Server) ListCustomerEntries(c *gin.Context, id api.ID, params api.ListCustomerEntriesParams) {
	if !bindParams(c, params) {
		return
	}
	list, err := customer.ListEntries(s.getDB(c), getActor(c), id, params)
	renderResult(c, http.StatusOK, list, err)
}

func (s *Server) GetCustomerAgeing(c *gin.Context, id api.ID) {
	ageing, err := customer.GetAgeing(s.getDB(c), getActor(c), id)
	renderResult(c, http.StatusOK, ageing, err)
}

func (s *Server) GetCustomerStatement(c *gin.Context, id api.ID, params api.GetCustomerStatementParams) {
	if !bindParams(c, params) {
		return
	}
	statement, err := customer.GetStatement(s.getDB(c), getActor(c), id, params)
	renderResult(c, http.StatusOK, statement, err)
}

func (s *Server) ListDebtorStatements(c *gin.Context, params api.ListDebtorStatementsParams) {
	serveQuery(s, c, params, customer.ListDebtorStatements)
}

func (s *Server) GetDebtSummary(c *gin.Context) {
	summary, err := customer.GetDebtSummary(s.getDB(c), getActor(c))
	renderResult(c, http.StatusOK, summary, err)
}
