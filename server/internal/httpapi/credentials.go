package httpapi

import (
	"context"
	"net/http"

	"github.com/gin-gonic/gin"

	"sizerun.app/server/api"
	"sizerun.app/server/internal/account"
)

func (s *Server) SendResetCode(c *gin.Context) {
	var request api.SendResetCodeRequest
	if !bindJSON(c, &request) {
		return
	}
	identifier, err := account.ParseLoginIdentifier(request.LoginIdentifier, request.Region)
	if !checkResult(c, err) || !s.checkRateLimit(c, clientResetLimit, getClientNetwork(c)) ||
		!s.checkRateLimit(c, resetCodeLimit, identifier.Value) {
		return
	}
	err = account.SendResetCode(s.getDB(c), s.outbox, identifier, request.Language, s.getTime())
	renderResult(c, http.StatusNoContent, nil, err)
}

func (s *Server) ResetPassword(c *gin.Context) {
	var request api.ResetPasswordRequest
	if !bindJSON(c, &request) {
		return
	}
	identifier, err := account.ParseLoginIdentifier(request.LoginIdentifier, request.Region)
	if !checkResult(c, err) || !s.checkRateLimit(c, clientFailureLimit, getClientNetwork(c)) ||
		!s.checkRateLimit(c, codeAttemptLimit, identifier.Value) {
		return
	}
	session, err := account.ResetPassword(s.getDB(c), s.getTokenSigner(), identifier, request, s.getTime())
	if err == nil && session.Member != nil {
		s.Broker.RequestReauthentication(session.Member.BusinessID)
	}
	renderResult(c, http.StatusOK, session, err)
}

func (s *Server) ChangePassword(c *gin.Context) {
	var request api.ChangePasswordRequest
	if !bindJSON(c, &request) || !s.checkPassword(c, request.Password) {
		return
	}
	err := account.ChangePassword(s.getDB(c), getActor(c), request.NewPassword)
	if err == nil {
		s.Broker.RequestReauthentication(getActor(c).BusinessID)
	}
	renderResult(c, http.StatusNoContent, nil, err)
}

func (s *Server) SetRecoveryEmail(c *gin.Context) {
	var request api.SetRecoveryEmailRequest
	if !bindJSON(c, &request) || !s.checkPassword(c, request.Password) {
		return
	}
	user, err := account.SetRecoveryEmail(s.getDB(c), getActor(c), request.RecoveryEmail)
	renderResult(c, http.StatusOK, user, err)
}

func (s *Server) DeleteAccount(c *gin.Context) {
	var request api.DeleteAccountRequest
	if !bindJSON(c, &request) || !s.checkPassword(c, request.Password) {
		return
	}
	// Deleting a large business can outlast the connection, and a rollback would fail every retry too.
	db := s.DB.WithContext(context.WithoutCancel(c.Request.Context()))
	photoPaths, err := account.DeleteAccount(db, getActor(c), request)
	if err == nil {
		s.publishEvent(c, api.DocumentTypeMember, getActor(c).MemberID, nil)
		s.getPhotoStorage().Remove(photoPaths...)
	}
	renderResult(c, http.StatusNoContent, nil, err)
}

// checkPassword confirms a sensitive change, since a shop's devices are left signed in.
func (s *Server) checkPassword(c *gin.Context, password string) bool {
	subject := getActor(c).UserID.String()
	if !s.checkRateLimit(c, passwordFailureLimit, subject) || !checkResult(c, account.VerifyPassword(s.getDB(c), getActor(c), password)) {
		return false
	}
	s.limiter.Refund(c.Request.Context(), passwordFailureLimit, subject)
	return true
}
