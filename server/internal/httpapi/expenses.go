package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"sizerun.app/server/api"
	"sizerun.app/server/internal/expense"
)

func (s *Server) ListExpenses(c *gin.Context, params api.ListExpensesParams) {
	serveQuery(s, c, params, expense.ListExpenses)
}

func (s *Server) CreateExpense(c *gin.Context) {
	var request api.CreateExpenseRequest
	if !bindJSON(c, &request) {
		return
	}
	created, isCreated, err := expense.CreateExpense(s.getDB(c), getActor(c), request)
	if isCreated && err == nil {
		s.publishEvent(c, api.DocumentTypeExpense, created.ID, &created.StoreID)
	}
	renderResult(c, getCreateStatus(isCreated), created, err)
}

func (s *Server) GetExpense(c *gin.Context, id api.ID) {
	found, err := expense.GetExpense(s.getDB(c), getActor(c), id)
	renderResult(c, http.StatusOK, found, err)
}

func (s *Server) UpdateExpense(c *gin.Context, id api.ID) {
	var request api.UpdateExpenseRequest
	if !bindJSON(c, &request) {
		return
	}
	updated, err := expense.UpdateExpense(s.getDB(c), getActor(c), id, request)
	if err == nil {
		s.publishEvent(c, api.DocumentTypeExpense, id, &updated.StoreID)
	}
	renderResult(c, http.StatusOK, updated, err)
}

func (s *Server) DeleteExpense(c *gin.Context, id api.ID) {
	storeID, err := expense.DeleteExpense(s.getDB(c), getActor(c), id)
	if err == nil {
		s.publishEvent(c, api.DocumentTypeExpense, id, &storeID)
	}
	renderResult(c, http.StatusNoContent, nil, err)
}

func (s *Server) ListExpenseCategories(c *gin.Context, params api.ListExpenseCategoriesParams) {
	list, err := expense.ListCategories(s.getDB(c), getActor(c), params.Store)
	renderResult(c, http.StatusOK, list, err)
}
