package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"sizerun.app/server/api"
	"sizerun.app/server/internal/account"
)

func (s *Server) CreateFeedback(c *gin.Context) {
	var request api.CreateFeedbackRequest
	if !bindJSON(c, &request) || !s.checkRateLimit(c, feedbackLimit, getActor(c).UserID.String()) {
		return
	}
	feedback, err := account.CreateFeedback(s.getDB(c), s.outbox, s.Config.SupportEmail, getActor(c), request)
	renderResult(c, http.StatusCreated, feedback, err)
}
