package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"sizerun.app/server/api"
	"sizerun.app/server/internal/transfer"
)

func (s *Server) ListTransfers(c *gin.Context, params api.ListTransfersParams) {
	serveQuery(s, c, params, transfer.ListTransfers)
}

func (s *Server) CountIncomingTransfers(c *gin.Context, params api.CountIncomingTransfersParams) {
	count, err := transfer.CountIncomingTransfers(s.getDB(c), getActor(c), params.Store)
	renderResult(c, http.StatusOK, count, err)
}

func (s *Server) GetTransfer(c *gin.Context, id api.ID) {
	response, err := transfer.GetTransfer(s.getDB(c), getActor(c), id)
	renderResult(c, http.StatusOK, response, err)
}

func (s *Server) CreateTransfer(c *gin.Context) {
	var request api.CreateTransferRequest
	if !bindJSON(c, &request) {
		return
	}
	response, isCreated, err := transfer.CreateTransfer(s.getDB(c), getActor(c), request)
	s.renderTransferChange(c, getCreateStatus(isCreated), response, err)
}

func (s *Server) UpdateTransfer(c *gin.Context, id api.ID) {
	var request api.UpdateTransferRequest
	if !bindJSON(c, &request) {
		return
	}
	response, err := transfer.UpdateTransfer(s.getDB(c), getActor(c), id, request)
	s.renderTransferChange(c, http.StatusOK, response, err)
}

func (s *Server) SendTransfer(c *gin.Context, id api.ID) {
	response, err := transfer.SendTransfer(s.getDB(c), getActor(c), id)
	s.renderTransferChange(c, http.StatusOK, response, err)
}

func (s *Server) ReceiveTransfer(c *gin.Context, id api.ID) {
	var request api.ReceiveTransferRequest
	if !bindJSON(c, &request) {
		return
	}
	response, err := transfer.ReceiveTransfer(s.getDB(c), getActor(c), id, request)
	s.renderTransferChange(c, http.StatusOK, response, err)
}

func (s *Server) CancelTransfer(c *gin.Context, id api.ID) {
	response, err := transfer.CancelTransfer(s.getDB(c), getActor(c), id)
	s.renderTransferChange(c, http.StatusOK, response, err)
}

// renderTransferChange publishes a successful change to both stores, and renders the result.
func (s *Server) renderTransferChange(c *gin.Context, status int, response api.Transfer, err error) {
	if err == nil {
		s.publishEvent(c, api.DocumentTypeTransfer, response.ID, &response.FromStore)
		s.publishEvent(c, api.DocumentTypeTransfer, response.ID, &response.ToStore)
	}
	renderResult(c, status, response, err)
}
