package httpapi

import (
	"fmt"
	"log/slog"
	"net/http"
	"runtime/debug"
	"time"

	"github.com/gin-contrib/cors"
	"github.com/gin-gonic/gin"

	"sizerun.app/server/api"
	"sizerun.app/server/internal/apperror"
)

func init() { gin.SetMode(gin.ReleaseMode) }

// NewRouter returns the handler for every route of the contract.
func NewRouter(server *Server) (*gin.Engine, error) {
	policies, err := loadRoutePolicies()
	if err != nil {
		return nil, err
	}
	router := gin.New()
	if err := router.SetTrustedProxies(server.Config.TrustedProxies); err != nil {
		return nil, fmt.Errorf("TRUSTED_PROXIES: %w", err)
	}
	router.Use(logRequest, gin.CustomRecoveryWithWriter(nil, renderPanic), setCommonHeaders)
	if len(server.Config.AllowedOrigins) > 0 {
		router.Use(cors.New(cors.Config{
			AllowOrigins:  server.Config.AllowedOrigins,
			AllowMethods:  []string{http.MethodGet, http.MethodPost, http.MethodPut, http.MethodPatch, http.MethodDelete},
			AllowHeaders:  []string{"Authorization", "Content-Type", "Accept-Language"},
			ExposeHeaders: []string{"Date", "Content-Disposition", "Retry-After"},
			MaxAge:        time.Hour,
		}))
	}
	router.NoRoute(func(c *gin.Context) { renderError(c, apperror.NotFound("route", c.Request.URL.Path)) })

	api.RegisterHandlersWithOptions(router.Group("", server.enforceRoutePolicy(policies)), server, api.GinServerOptions{
		ErrorHandler: func(c *gin.Context, err error, _ int) {
			renderError(c, apperror.New(api.ErrorCodeInvalidRequest, "%v", err))
		},
	})
	return router, nil
}

func setCommonHeaders(c *gin.Context) {
	c.Header("X-Content-Type-Options", "nosniff")
	c.Header("Cache-Control", "no-store")
}

// logRequest records the route pattern and not the URL, which can hold search text.
func logRequest(c *gin.Context) {
	startTime := time.Now()
	c.Next()
	attributes := []slog.Attr{
		slog.String("method", c.Request.Method),
		slog.String("route", c.FullPath()),
		slog.Int("status", c.Writer.Status()),
		slog.Int64("duration_ms", time.Since(startTime).Milliseconds()),
	}
	if hiddenError := c.Errors.Last(); hiddenError != nil {
		attributes = append(attributes, slog.String("error", hiddenError.Error()))
	}
	level := slog.LevelInfo
	if c.Writer.Status() >= http.StatusInternalServerError {
		level = slog.LevelError
	}
	slog.LogAttrs(c.Request.Context(), level, "request", attributes...)
}

func renderPanic(c *gin.Context, recovered any) {
	renderError(c, fmt.Errorf("panic: %v\n%s", recovered, debug.Stack()))
}
