package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"sizerun.app/server/api"
	"sizerun.app/server/internal/account"
)

func (s *Server) SignUp(c *gin.Context) {
	var request api.SignUpRequest
	if !bindJSON(c, &request) {
		return
	}
	session, err := account.SignUp(s.getDB(c), s.getTokenSigner(), request, s.getTime())
	renderResult(c, http.StatusCreated, session, err)
}

func (s *Server) CreateBusiness(c *gin.Context) {
	var request api.CreateBusinessRequest
	if !bindJSON(c, &request) {
		return
	}
	business, err := account.CreateBusiness(s.getDB(c), getActor(c), request)
	renderResult(c, http.StatusCreated, business, err)
}
