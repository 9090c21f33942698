package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"sizerun.app/server/api"
	"sizerun.app/server/internal/account"
)

func (s *Server) SignUp(c *gin.Context) {
	var request api.SignUpRequest
	if !bindJSON(c, &request) || !s.checkRateLimit(c, signUpLimit, getClientNetwork(c)) {
		return
	}
	session, err := account.SignUp(s.getDB(c), s.getTokenSigner(), request, s.getTime())
	if err == nil && session.Member != nil {
		s.publishMemberJoined(*session.Member)
	}
	renderResult(c, http.StatusCreated, session, err)
}

func (s *Server) SignIn(c *gin.Context) {
	var request api.SignInRequest
	if !bindJSON(c, &request) {
		return
	}
	identifier, err := account.ParseLoginIdentifier(request.LoginIdentifier, request.Region)
	if !checkResult(c, err) || !s.checkRateLimit(c, clientFailureLimit, getClientNetwork(c)) ||
		!s.checkRateLimit(c, passwordFailureLimit, identifier.Value) {
		return
	}
	session, err := account.SignIn(s.getDB(c), s.getTokenSigner(), identifier, request.Password, s.getTime())
	if err == nil {
		s.limiter.Refund(c.Request.Context(), clientFailureLimit, getClientNetwork(c))
		s.limiter.Refund(c.Request.Context(), passwordFailureLimit, identifier.Value)
	}
	renderResult(c, http.StatusOK, session, err)
}

func (s *Server) SignOut(c *gin.Context) {
	err := account.SignOut(s.getDB(c), getActor(c))
	if err == nil {
		s.Broker.RequestReauthentication(getActor(c).BusinessID)
	}
	renderResult(c, http.StatusNoContent, nil, err)
}

func (s *Server) RefreshToken(c *gin.Context) {
	token, err := account.RefreshToken(s.getDB(c), s.getTokenSigner(), getActor(c))
	renderResult(c, http.StatusOK, token, err)
}

func (s *Server) GetProfile(c *gin.Context) {
	profile, err := account.GetProfile(s.getDB(c), getActor(c))
	renderResult(c, http.StatusOK, profile, err)
}

func (s *Server) UpdateUser(c *gin.Context) {
	var request api.UpdateUserRequest
	if !bindJSON(c, &request) {
		return
	}
	user, err := account.UpdateUser(s.getDB(c), getActor(c), request)
	if err == nil {
		s.publishEvent(c, api.DocumentTypeMember, getActor(c).MemberID, nil)
	}
	renderResult(c, http.StatusOK, user, err)
}
