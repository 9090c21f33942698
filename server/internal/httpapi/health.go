package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"sizerun.app/server/api"
)

func (s *Server) GetHealth(c *gin.Context) {
	c.JSON(http.StatusOK, api.Health{Status: "ok"})
}

func (s *Server) GetReadiness(c *gin.Context) {
	renderResult(c, http.StatusOK, api.Health{Status: "ok"}, s.getDB(c).Exec("SELECT 1").Error)
}
