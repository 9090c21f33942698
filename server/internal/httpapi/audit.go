package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"sizerun.app/server/api"
	"sizerun.app/server/internal/audit"
)

func (s *Server) ListAuditEntries(c *gin.Context, params api.ListAuditEntriesParams) {
	serveQuery(s, c, params, audit.ListEntries)
}

func (s *Server) ReportRejectedRequest(c *gin.Context) {
	var report api.ReportRejectedRequest
	if !bindJSON(c, &report) {
		return
	}
	renderResult(c, http.StatusNoContent, nil, audit.RecordRejectedRequest(s.getDB(c), getActor(c), report))
}
