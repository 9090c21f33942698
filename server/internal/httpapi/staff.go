package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"sizerun.app/server/api"
	"sizerun.app/server/internal/account"
)

func (s *Server) ListMemberNames(c *gin.Context) {
	members, err := account.ListMemberNames(s.getDB(c), getActor(c))
	renderResult(c, http.StatusOK, members, err)
}

func (s *Server) ListStaff(c *gin.Context, params api.ListStaffParams) {
	serveQuery(s, c, params, account.ListStaff)
}

func (s *Server) GetStaffMember(c *gin.Context, id api.ID) {
	member, err := account.GetStaffMember(s.getDB(c), getActor(c), id)
	renderResult(c, http.StatusOK, member, err)
}

func (s *Server) UpdateStaffMember(c *gin.Context, id api.ID) {
	var request api.UpdateStaffMemberRequest
	if !bindJSON(c, &request) {
		return
	}
	member, err := account.UpdateStaffMember(s.getDB(c), getActor(c), id, request)
	if err == nil {
		s.publishEvent(c, api.DocumentTypeMember, id, nil)
	}
	renderResult(c, http.StatusOK, member, err)
}

func (s *Server) ListInvites(c *gin.Context, params api.ListInvitesParams) {
	serveQuery(s, c, params, account.ListInvites)
}

func (s *Server) CreateInvite(c *gin.Context) {
	var request api.CreateInviteRequest
	if !bindJSON(c, &request) || !s.checkRateLimit(c, inviteLimit, getActor(c).BusinessID.String()) {
		return
	}
	invite, err := account.CreateInvite(s.getDB(c), s.outbox, getActor(c), request)
	if err == nil {
		s.publishEvent(c, api.DocumentTypeMember, invite.ID, nil)
	}
	renderResult(c, http.StatusCreated, invite, err)
}

func (s *Server) RevokeInvite(c *gin.Context, id api.ID) {
	err := account.RevokeInvite(s.getDB(c), getActor(c), id)
	if err == nil {
		s.publishEvent(c, api.DocumentTypeMember, id, nil)
	}
	renderResult(c, http.StatusNoContent, nil, err)
}

func (s *Server) AcceptInvite(c *gin.Context) {
	var request api.AcceptInviteRequest
	if !bindJSON(c, &request) || !s.checkRateLimit(c, codeAttemptLimit, getActor(c).UserID.String()) {
		return
	}
	member, err := account.AcceptInvite(s.getDB(c), getActor(c), request)
	if err == nil {
		s.publishMemberJoined(member)
	}
	renderResult(c, http.StatusOK, member, err)
}

func (s *Server) IssueResetCode(c *gin.Context, id api.ID) {
	code, err := account.IssueMemberResetCode(s.getDB(c), getActor(c), id)
	renderResult(c, http.StatusCreated, code, err)
}

// publishMemberJoined stands in for publishEvent, since the request's actor was not yet a member.
func (s *Server) publishMemberJoined(member api.Member) {
	s.Broker.Publish(member.BusinessID, api.Event{Kind: api.DocumentTypeMember, ID: member.ID})
}
